from collections.abc import Callable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from triveni.activity.service import Subject, log_update
from triveni.auth.models import User
from triveni.companies.context import CompanyContext
from triveni.companies.memberships import list_other_active_roles, update_membership
from triveni.companies.models import Membership, Role
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode, NotFoundError
from triveni.core.live_events import publish_event
from triveni.insurance.policies import reassign_policies
from triveni.leads.service import reassign_open_leads
from triveni.records.models import RecordType
from triveni.tasks.service import reassign_open_tasks
from triveni.team.invitations import revoke_known_invitations
from triveni.team.schemas import MemberUpdate
from triveni.tickets.service import reassign_open_tickets

# Each moves one kind of open work from the first user to the second.
REASSIGN_FUNCTIONS: list[Callable[[CompanyContext, UUID, UUID], None]] = [
    reassign_open_leads,
    reassign_policies,
    # After leads and policies, whose new owner decides who can see their tasks.
    reassign_open_tasks,
    reassign_open_tickets,
]


def describe_member(membership: Membership, user: User) -> Subject:
    return Subject(RecordType.MEMBER, membership.id, user.name)


def lock_team(context: CompanyContext) -> None:
    """Two admins who remove each other at once must not leave the company without one."""
    context.acquire_lock(f"team:{context.company_id}")


def require_other_admin(context: CompanyContext, membership: Membership) -> None:
    if Role.ADMIN not in list_other_active_roles(context, membership):
        raise ConflictError(ErrorCode.LAST_ADMIN, f"company id={membership.company_id} would have no active admin")


def get_member(context: CompanyContext, membership_id: UUID) -> Membership:
    members = select(Membership).filter_by(company_id=context.company_id, id=membership_id)
    membership = context.session.scalar(members.options(joinedload(Membership.user)))
    if membership is None or membership.user.is_erased:
        raise NotFoundError(f"Membership id={membership_id} does not exist")
    return membership


def update_member(context: CompanyContext, membership_id: UUID, payload: MemberUpdate) -> Membership:
    context.require_permission(Permission.COMPANY_MANAGE)
    lock_team(context)
    membership = get_member(context, membership_id)
    is_demotion = membership.role == Role.ADMIN and payload.role not in (None, Role.ADMIN)
    if membership.active and (payload.active is False or is_demotion):
        require_other_admin(context, membership)
        revoke_known_invitations(context, membership)
    changes = update_membership(membership, payload.model_dump(include={"role", "active"}, exclude_unset=True))
    log_update(context, describe_member(membership, membership.user), changes)
    if not membership.active:
        # The member's sockets find the membership gone and close.
        publish_event(context, context.company_id, None, [], membership.user_id)
    if payload.reassign_to_id:
        for reassign_work in REASSIGN_FUNCTIONS:
            reassign_work(context, membership.user_id, payload.reassign_to_id)
    return membership
