"""Creates, changes, renews and deletes policies."""

import datetime as dt
from uuid import UUID

from sqlalchemy import and_, or_, select, update

from triveni.activity.deletion import DeletionPolicy
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.companies.context import CompanyContext
from triveni.companies.memberships import require_permitted_member
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError
from triveni.core.money import ZERO
from triveni.core.records import CreateResult, apply_changes, find_replay
from triveni.custom_fields.models import CustomEntity
from triveni.custom_fields.values import build_custom_values, update_custom_values
from triveni.customers.service import retain_customer
from triveni.insurance.commissions.earning import add_first_commission, require_not_received, update_commissions
from triveni.insurance.models import CLOSED_CLAIM_STATUSES, Claim, Commission, Policy, PolicyStatus
from triveni.insurance.premiums.service import iterate_due_dates, load_paid_dates, update_next_premium_date
from triveni.insurance.queries import lock_policy
from triveni.insurance.rules import (
    DUE_DAY_COUNT,
    GRACE_DAY_COUNT,
    calculate_status,
    find_next_premium_date,
    is_past_first_year,
)
from triveni.insurance.schemas import PolicyCreate, PolicyRenewal, PolicyUpdate
from triveni.insurance.visibility import select_visible_policies
from triveni.records.models import RecordType
from triveni.records.task_transfer import transfer_open_tasks
from triveni.tasks.models import Task

# What a renewal takes from the renewed policy. Amounts that change every year are left out.
INHERITED_FIELD_NAMES = (
    "customer_id",
    "agent_id",
    "type",
    "insurer",
    "plan_name",
    "sum_insured",
    "commission_pct",
    "vehicle_no",
    "third_party_commission_pct",
    "premium_frequency",
    "renewal_commission_pct",
    "custom",
)


def describe_policy(policy: Policy) -> Subject:
    return Subject(RecordType.POLICY, policy.id, policy.policy_no, policy.premium, customer_id=policy.customer_id)


def check_agent(context: CompanyContext, agent_id: UUID) -> None:
    if agent_id != context.user_id:
        context.require_permission(Permission.POLICY_READ_ALL)
        require_permitted_member(context, "agentId", agent_id, Permission.POLICY_WRITE)


def check_terms(policy: Policy) -> None:
    if policy.end_date < policy.start_date:
        raise InvalidInputError(
            {"endDate": FieldErrorCode.END_DATE_TOO_EARLY},
            f"endDate={policy.end_date} is before startDate={policy.start_date}",
        )
    if (policy.third_party_premium or ZERO) > policy.premium:
        raise InvalidInputError(
            {"thirdPartyPremium": FieldErrorCode.EXCEEDS_PREMIUM},
            f"thirdPartyPremium={policy.third_party_premium} exceeds premium={policy.premium}",
        )


def require_not_renewed(policy: Policy) -> None:
    if policy.status == PolicyStatus.RENEWED:
        raise ConflictError(ErrorCode.POLICY_ALREADY_RENEWED, f"policy id={policy.id} already has a renewal")


def mark_renewed(context: CompanyContext, old_policy: Policy, start_date: dt.date) -> None:
    """`old_policy` must be locked, so that two concurrent renewals cannot both succeed."""
    require_not_renewed(old_policy)
    if start_date <= old_policy.start_date:
        raise InvalidInputError(
            {"startDate": FieldErrorCode.RENEWAL_TOO_EARLY},
            f"startDate={start_date} is not after the renewed policy's startDate={old_policy.start_date}",
        )
    old_policy.status = PolicyStatus.RENEWED
    old_policy.not_renewing_reason = None
    log_activity(context, Action.RENEWED, describe_policy(old_policy))


def initialize_schedule(policy: Policy, today: dt.date) -> None:
    policy.status = calculate_status(policy.end_date, today)
    policy.premiums_paid_through = policy.premiums_paid_through or today - dt.timedelta(days=1)
    due_dates = iterate_due_dates(policy, from_month=policy.premiums_paid_through)
    policy.next_premium_date = find_next_premium_date(due_dates, policy.premiums_paid_through)


def insert_policy(context: CompanyContext, policy: Policy, *, is_commission_received: bool = False) -> None:
    check_terms(policy)
    retain_customer(context, policy.customer_id)
    if policy.renewed_from_id:
        mark_renewed(context, lock_policy(context, policy.renewed_from_id), policy.start_date)
    initialize_schedule(policy, context.today)
    context.insert_record(policy)
    add_first_commission(context, policy, is_opening=is_commission_received)
    log_activity(context, Action.CREATED, describe_policy(policy))


def create_policy(context: CompanyContext, payload: PolicyCreate) -> CreateResult[Policy]:
    context.require_permission(Permission.POLICY_WRITE)
    if replay := find_replay(context, select_visible_policies(context), payload.id):
        return replay
    if payload.is_commission_received and not is_past_first_year(payload.start_date, context.today):
        context.require_permission(Permission.COMMISSION_MANAGE)
    policy = Policy(**payload.model_dump(exclude={"is_commission_received"}))
    policy.custom = build_custom_values(context, CustomEntity.POLICY, payload.custom)
    policy.agent_id = payload.agent_id or context.user_id
    check_agent(context, policy.agent_id)
    insert_policy(context, policy, is_commission_received=payload.is_commission_received)
    return CreateResult(policy)


def renew_policy(context: CompanyContext, policy_id: UUID, payload: PolicyRenewal) -> CreateResult[Policy]:
    old_policy = lock_policy(context, policy_id)
    if replay := find_replay(context, select_visible_policies(context), payload.id):
        return replay
    inherited_values = {name: getattr(old_policy, name) for name in INHERITED_FIELD_NAMES}
    policy = Policy(**inherited_values | payload.model_dump(exclude_none=True), renewed_from_id=old_policy.id)
    insert_policy(context, policy)
    return CreateResult(policy)


def update_policy(context: CompanyContext, policy_id: UUID, payload: PolicyUpdate) -> Policy:
    policy = lock_policy(context, policy_id)
    if payload.agent_id not in (None, policy.agent_id):
        check_agent(context, payload.agent_id)
        transfer_open_tasks(context, Task.policy_id == policy.id, policy.agent_id, payload.agent_id)
    if payload.customer_id not in (None, policy.customer_id):
        retain_customer(context, payload.customer_id)
    changes = apply_changes(policy, payload.model_dump(exclude={"custom"}, exclude_unset=True))
    check_terms(policy)
    changes |= update_custom_values(context, CustomEntity.POLICY, policy, payload.custom)
    if policy.status != PolicyStatus.RENEWED:
        policy.status = calculate_status(policy.end_date, context.today)
    update_next_premium_date(policy, load_paid_dates(context, policy))
    update_commissions(context, policy, changes.keys())
    log_update(context, describe_policy(policy), changes)
    # The flush expires the computed columns, so that the response has their new values.
    context.session.flush()
    return policy


def update_policy_statuses(context: CompanyContext) -> None:
    """Apply `calculate_status` to the company's policies, in one statement per status."""
    due_end_date = context.today + dt.timedelta(days=DUE_DAY_COUNT)
    grace_start_date = context.today - dt.timedelta(days=GRACE_DAY_COUNT)
    conditions = {
        PolicyStatus.ACTIVE: Policy.end_date > due_end_date,
        PolicyStatus.DUE: Policy.end_date.between(context.today, due_end_date),
        PolicyStatus.EXPIRED: and_(Policy.end_date >= grace_start_date, Policy.end_date < context.today),
        PolicyStatus.LAPSED: Policy.end_date < grace_start_date,
    }
    for status, condition in conditions.items():
        stale_policies = update(Policy).where(
            Policy.company_id == context.company_id, Policy.status.in_(conditions.keys() - {status}), condition
        )
        context.session.execute(stale_policies.values(status=status).execution_options(synchronize_session=False))


def reassign_policies(context: CompanyContext, old_agent_id: UUID, new_agent_id: UUID) -> None:
    """Commissions stay with the member who earned them, and so do renewed policies without an open claim."""
    has_open_claim = (
        select(Claim.id).where(Claim.policy_id == Policy.id, Claim.status.not_in(CLOSED_CLAIM_STATUSES)).exists()
    )
    open_policies = select_visible_policies(context).where(
        Policy.agent_id == old_agent_id, or_(Policy.status != PolicyStatus.RENEWED, has_open_claim)
    )
    policies = context.session.scalars(open_policies.with_for_update(of=Policy, key_share=True)).all()
    if policies:
        require_permitted_member(context, "reassignToId", new_agent_id, Permission.POLICY_WRITE)
    for policy in policies:
        log_update(context, describe_policy(policy), apply_changes(policy, {"agent_id": new_agent_id}))


def lock_renewed_policy(context: CompanyContext, renewal: Policy) -> Policy | None:
    policies = select_visible_policies(context).where(Policy.id == renewal.renewed_from_id)
    return context.session.scalar(policies.with_for_update(of=Policy, key_share=True))


def prepare_policy_deletion(context: CompanyContext, policy: Policy) -> None:
    require_not_renewed(policy)
    for commission in context.session.scalars(
        select(Commission).where(Commission.policy_id == policy.id).with_for_update(of=Commission)
    ):
        if not commission.is_opening:
            require_not_received(commission)
    if old_policy := lock_renewed_policy(context, policy):
        old_policy.status = calculate_status(old_policy.end_date, context.today)


def prepare_policy_restoration(context: CompanyContext, policy: Policy) -> None:
    retain_customer(context, policy.customer_id)
    if old_policy := lock_renewed_policy(context, policy):
        mark_renewed(context, old_policy, policy.start_date)
    else:
        policy.renewed_from_id = None


POLICY_DELETION = DeletionPolicy(
    model=Policy,
    select_rows=select_visible_policies,
    describe=describe_policy,
    on_delete=prepare_policy_deletion,
    on_restore=prepare_policy_restoration,
)
