from triveni.auth.identities import erase_user
from triveni.auth.models import User
from triveni.auth.passwords import check_current_password
from triveni.companies.context import build_member_context
from triveni.companies.memberships import list_other_active_roles, list_user_memberships, update_membership
from triveni.core.context import Context
from triveni.team.invitations import revoke_known_invitations
from triveni.team.members import lock_team, require_other_admin
from triveni.team.schemas import AccountDeletion


def delete_account(context: Context, user: User, payload: AccountDeletion) -> None:
    """Erase the user's identity. A company with no other member closes; its books are kept, as GST law requires."""
    check_current_password(user, payload.current_password)
    for membership in list_user_memberships(context, user.id):
        member_context = build_member_context(context, membership)
        lock_team(member_context)
        if list_other_active_roles(context, membership):
            require_other_admin(member_context, membership)
        revoke_known_invitations(member_context, membership)
        update_membership(membership, {"active": False})
    erase_user(context, user)
