"""Links policies that were created in bulk to those that they renew, or that renew them."""

import datetime as dt
from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import aliased, load_only

from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_ids, match_texts
from triveni.insurance.models import Policy, PolicyType
from triveni.insurance.policies import mark_renewed
from triveni.insurance.rules import NewCover, find_renewed_policy
from triveni.insurance.visibility import select_visible_policies

# A second trip or life cover is a new policy.
RENEWABLE_TYPES = (PolicyType.MOTOR, PolicyType.HEALTH, PolicyType.WC)
# Among more policies of one customer and type, dates alone do not identify a renewal.
MAX_CANDIDATE_COUNT = 50
MAX_OVERLAP = dt.timedelta(days=1)


def match_having_related_policy() -> ColumnElement[bool]:
    other = aliased(Policy)
    other_ids = select(other.id).where(other.id != Policy.id)
    return or_(
        other_ids.where(other.customer_id == Policy.customer_id).exists(),
        other_ids.where(other.company_id == Policy.company_id, other.vehicle_no == Policy.vehicle_no).exists(),
    )


def lock_related_policies(context: CompanyContext, new_policies: Sequence[Policy]) -> Sequence[Policy]:
    """Return, oldest first, the policies of those customers and vehicles of `new_policies` that have several."""
    has_same_customer = match_ids(Policy.customer_id, {policy.customer_id for policy in new_policies})
    has_same_vehicle = match_texts(
        Policy.vehicle_no, {policy.vehicle_no for policy in new_policies if policy.vehicle_no}
    )
    columns = (
        *(Policy.customer_id, Policy.type, Policy.vehicle_no, Policy.start_date, Policy.end_date),
        *(Policy.status, Policy.renewed_from_id, Policy.policy_no, Policy.premium),
    )
    return context.session.scalars(
        select_visible_policies(context)
        .where(or_(has_same_customer, has_same_vehicle), Policy.type.in_(RENEWABLE_TYPES))
        .where(match_having_related_policy())
        .options(load_only(*columns, raiseload=True))
        .order_by(Policy.start_date, Policy.policy_no)
        .with_for_update(of=Policy, key_share=True)
    ).all()


def is_certain_renewal(policy: Policy, old_policy: Policy) -> bool:
    """No one confirms each link, and a wrong one would stop the reminders of a policy that is still running."""
    has_same_vehicle = policy.vehicle_no is not None and policy.vehicle_no == old_policy.vehicle_no
    return has_same_vehicle or policy.start_date >= old_policy.end_date - MAX_OVERLAP


def link_renewals(context: CompanyContext, new_policies: Sequence[Policy]) -> None:
    """`new_policies` must be inserted. Each link has one of them on at least one side."""
    new_ids = {policy.id for policy in new_policies}
    older_policies: dict[object, list[Policy]] = defaultdict(list)
    for policy in lock_related_policies(context, new_policies):
        groups = [older_policies[key] for key in (policy.vehicle_no, (policy.customer_id, policy.type)) if key]
        candidates = [
            candidate
            for group in groups
            if len(group) <= MAX_CANDIDATE_COUNT and policy.renewed_from_id is None
            for candidate in group
            if (policy.id in new_ids or candidate.id in new_ids) and is_certain_renewal(policy, candidate)
        ]
        cover = NewCover(policy.start_date, policy.customer_id, policy.type, policy.vehicle_no)
        if old_policy := find_renewed_policy(cover, candidates):
            mark_renewed(context, old_policy, policy.start_date)
            policy.renewed_from_id = old_policy.id
        for group in groups:
            group.append(policy)
