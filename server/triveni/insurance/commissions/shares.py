from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from triveni.activity.service import Subject, log_update
from triveni.auth.models import User
from triveni.companies.context import CompanyContext
from triveni.companies.memberships import find_membership
from triveni.companies.permissions import Permission
from triveni.core.errors import NotFoundError
from triveni.core.records import apply_changes
from triveni.insurance.commissions.schemas import ShareUpdate
from triveni.insurance.models import CommissionShare
from triveni.records.models import RecordType


def set_commission_share(context: CompanyContext, agent_id: UUID, payload: ShareUpdate) -> None:
    context.require_permission(Permission.COMPANY_MANAGE)
    membership = find_membership(context, context.company_id, agent_id)
    if membership is None:
        raise NotFoundError(f"user id={agent_id} is not a member")
    key = {"company_id": context.company_id, "agent_id": agent_id}
    context.session.execute(insert(CommissionShare).values(key).on_conflict_do_nothing())
    changes = apply_changes(context.session.get_one(CommissionShare, key), payload.model_dump())
    log_update(
        context, Subject(RecordType.MEMBER, membership.id, context.session.get_one(User, agent_id).name), changes
    )
