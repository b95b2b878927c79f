"""Creates many policies at once. Their reminders stay paused until `resume_reminders`."""

import datetime as dt
from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import Select, update

from triveni.activity.bulk_logging import copy_logged_records
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.bulk_copy import build_untracked_record, copy_rows
from triveni.insurance.commissions.earning import build_first_commission_values
from triveni.insurance.models import Commission, Policy
from triveni.insurance.policies import check_agent, check_terms, describe_policy, initialize_schedule
from triveni.insurance.schemas import PolicyCreate


def build_policy(context: CompanyContext, payload: PolicyCreate, custom_values: dict[str, str]) -> Policy:
    values = vars(payload) | {"id": uuid4(), "custom": custom_values, "reminders_paused": True}
    policy = build_untracked_record(Policy, **values)
    check_terms(policy)
    initialize_schedule(policy, context.today)
    return policy


def build_commission_row(
    context: CompanyContext, policy: Policy, received_through: dt.date | None
) -> dict[str, object]:
    is_opening = received_through is not None and policy.start_date <= received_through
    return build_first_commission_values(policy, is_opening=is_opening) | {
        "company_id": context.company_id,
        "created_by_id": context.user_id,
        "created_at": context.now,
        "policy_id": policy.id,
        "agent_id": policy.agent_id,
        "insurer": policy.insurer,
    }


def insert_policies(context: CompanyContext, policies: Sequence[Policy], settled_up_to: dt.date | None) -> None:
    """Commissions through `settled_up_to` are marked as received, if the member may record receipts."""
    context.require_permission(Permission.POLICY_WRITE)
    for agent_id in {policy.agent_id for policy in policies}:
        check_agent(context, agent_id)
    received_through = settled_up_to if context.has_permission(Permission.COMMISSION_MANAGE) else None
    copy_logged_records(context, policies, describe_policy)
    copy_rows(
        context.session, Commission, [build_commission_row(context, policy, received_through) for policy in policies]
    )


def resume_reminders(context: CompanyContext, policies: Select[Policy]) -> None:
    policy_ids = policies.with_only_columns(Policy.id).correlate(None)
    statement = update(Policy).where(Policy.id.in_(policy_ids)).values(reminders_paused=False)
    context.session.execute(statement.execution_options(synchronize_session=False))
