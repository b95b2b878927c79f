from triveni.activity.models import Action
from triveni.activity.service import log_activity
from triveni.auth.models import User
from triveni.companies.context import build_member_context
from triveni.companies.memberships import add_membership, find_membership, update_membership
from triveni.companies.models import Company, Membership
from triveni.core.context import Context
from triveni.core.errors import ApiError, ConflictError, ErrorCode
from triveni.team.invitations import find_invitation
from triveni.team.members import describe_member


def accept_invitation(context: Context, user: User, code: str) -> Membership:
    invalid_code_error = ApiError(
        404, ErrorCode.INVITATION_INVALID, "code is unknown, expired, revoked or already used"
    )
    invitation = find_invitation(context, code)
    if invitation is None:
        raise invalid_code_error
    context.acquire_lock(f"membership:{invitation.company_id}:{user.id}")
    membership = find_membership(context, invitation.company_id, user.id)
    if membership and membership.active and invitation.accepted_by_id == user.id:
        # A repeat of a request whose response was lost.
        return membership
    if invitation.accepted_by_id:
        raise invalid_code_error
    if membership and membership.active:
        raise ConflictError(ErrorCode.ALREADY_MEMBER, f"user id={user.id} is already a member of the company")

    invitation.accepted_by_id = user.id
    if membership:
        update_membership(membership, {"active": True, "role": invitation.role})
    else:
        membership = add_membership(
            context, context.session.get_one(Company, invitation.company_id), user.id, invitation.role
        )
    log_activity(build_member_context(context, membership), Action.CREATED, describe_member(membership, user))
    return membership
