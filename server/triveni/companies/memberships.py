from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from triveni.companies.context import CompanyContext
from triveni.companies.models import Company, Membership, Role
from triveni.companies.permissions import PERMISSIONS_BY_ROLE, Permission
from triveni.core.context import Context
from triveni.core.pagination import PageQuery, RowPage, SortOrder, fetch_page

JOIN_ORDER = SortOrder(Membership.created_at, Membership.id)


def add_membership(context: Context, company: Company, user_id: UUID, role: Role) -> Membership:
    membership = Membership(company=company, user_id=user_id, role=role, created_at=context.now)
    context.session.add(membership)
    context.session.flush()
    return membership


def list_user_memberships(context: Context, user_id: UUID) -> Sequence[Membership]:
    return context.session.scalars(
        select(Membership)
        .where(Membership.user_id == user_id, Membership.active)
        .options(joinedload(Membership.company))
        .order_by(*JOIN_ORDER.columns)
    ).all()


def list_members(context: CompanyContext, query: PageQuery) -> RowPage[Membership]:
    members = select(Membership).where(Membership.company_id == context.company.id)
    return fetch_page(context.session, members.options(joinedload(Membership.user)), JOIN_ORDER, query)


def is_permitted_member(context: CompanyContext, user_id: UUID, permission: Permission) -> bool:
    role = context.session.scalar(
        select(Membership.role).filter_by(company_id=context.company.id, user_id=user_id, active=True)
    )
    return role is not None and permission in PERMISSIONS_BY_ROLE[role]
