from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from triveni.companies.context import CompanyContext, build_member_context
from triveni.companies.models import Membership, Role
from triveni.core.context import Context


def find_system_context(context: Context, company_id: UUID) -> CompanyContext | None:
    """Return the context in which jobs and callbacks act: the oldest admin's, marked as automatic.

    It is None for an unknown company, and for one that closed when its last member deleted their account.
    """
    admin = context.session.scalar(
        select(Membership)
        .filter_by(company_id=company_id, role=Role.ADMIN, active=True)
        .options(joinedload(Membership.company))
        .order_by(Membership.created_at)
        .limit(1)
    )
    return replace(build_member_context(context, admin), is_automatic=True) if admin else None
