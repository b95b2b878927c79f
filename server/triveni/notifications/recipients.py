from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from triveni.companies.context import CompanyContext
from triveni.companies.models import Membership, Role


def list_user_ids_by_role(context: CompanyContext, roles: Sequence[Role]) -> Sequence[UUID]:
    """Return the active members with one of `roles`, for an event that has no responsible member."""
    user_ids = select(Membership.user_id).filter_by(company_id=context.company_id, active=True)
    return context.session.scalars(user_ids.where(Membership.role.in_(roles))).all()
