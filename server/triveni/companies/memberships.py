from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from triveni.companies.context import CompanyContext
from triveni.companies.models import Company, Membership, Role
from triveni.companies.permissions import PERMISSIONS_BY_ROLE, Permission
from triveni.core.context import Context
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.pagination import PageQuery, RowPage, SortOrder, fetch_page
from triveni.core.records import Change, apply_changes

JOIN_ORDER = SortOrder(Membership.created_at, Membership.id)


def add_membership(context: Context, company: Company, user_id: UUID, role: Role) -> Membership:
    membership = Membership(company=company, user_id=user_id, role=role, created_at=context.now)
    context.session.add(membership)
    context.session.flush()
    return membership


def update_membership(membership: Membership, values: dict[str, Any]) -> dict[str, Change]:
    return apply_changes(membership, values)


def find_membership(context: Context, company_id: UUID, user_id: UUID) -> Membership | None:
    memberships = select(Membership).filter_by(company_id=company_id, user_id=user_id)
    return context.session.scalar(memberships.options(joinedload(Membership.company)))


def list_other_active_roles(context: Context, membership: Membership) -> Sequence[Role]:
    roles = select(Membership.role).filter_by(company_id=membership.company_id, active=True)
    return context.session.scalars(roles.where(Membership.id != membership.id)).all()


def list_user_memberships(context: Context, user_id: UUID) -> Sequence[Membership]:
    return context.session.scalars(
        select(Membership)
        .where(Membership.user_id == user_id, Membership.active)
        .options(joinedload(Membership.company), joinedload(Membership.user))
        .order_by(*JOIN_ORDER.columns)
    ).all()


def list_members(context: CompanyContext, query: PageQuery) -> RowPage[Membership]:
    members = select(Membership).where(Membership.company_id == context.company_id)
    return fetch_page(context.session, members.options(joinedload(Membership.user)), JOIN_ORDER, query)


def require_permitted_member(
    context: CompanyContext, field_name: str, user_id: UUID, permission: Permission | None = None
) -> None:
    """Refuse the request field `field_name` unless `user_id` is an active member, with `permission` if one is given."""
    role = context.session.scalar(
        select(Membership.role).filter_by(company_id=context.company_id, user_id=user_id, active=True)
    )
    if role is None or (permission and permission not in PERMISSIONS_BY_ROLE[role]):
        raise InvalidInputError(
            {field_name: FieldErrorCode.MEMBER_INVALID},
            f"{field_name}={user_id} is not an active member with permission={permission}",
        )
