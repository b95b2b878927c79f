"""The lists of policies to renew and of premiums to collect."""

import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, func, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from triveni.companies.context import CompanyContext
from triveni.core.money import ZERO
from triveni.core.pagination import Page, PageQuery, SortOrder, fetch_page
from triveni.insurance.models import LIVE_STATUSES, Policy, PolicyReminder, PolicyStatus, ReminderChannel, ReminderKind
from triveni.insurance.queries import select_filtered_policies
from triveni.insurance.reachability import find_unreachable_reason, load_consent_states
from triveni.insurance.rules import DUE_DAY_COUNT, GRACE_DAY_COUNT
from triveni.insurance.schemas import (
    DuePolicyQuery,
    LastReminder,
    PolicyFilter,
    PolicyRead,
    RenewalGroup,
    RenewalQuery,
    RenewalTotal,
)
from triveni.messaging.models import Message, MessageStatus

URGENT_DAY_COUNT = 7
DEFAULT_GROUPS = (RenewalGroup.EXPIRED, RenewalGroup.WITHIN_7_DAYS, RenewalGroup.WITHIN_30_DAYS)
# The first and last `daysUntilExpiry` of each group but the lapsed one, which has no first.
DAY_RANGES = {
    RenewalGroup.EXPIRED: (-GRACE_DAY_COUNT, -1),
    RenewalGroup.WITHIN_7_DAYS: (0, URGENT_DAY_COUNT),
    RenewalGroup.WITHIN_30_DAYS: (URGENT_DAY_COUNT + 1, DUE_DAY_COUNT),
}
DUE_DATE_COLUMNS: dict[ReminderKind, InstrumentedAttribute[Any]] = {
    ReminderKind.EXPIRY: Policy.end_date,
    ReminderKind.INSTALMENT: Policy.next_premium_date,
}
# Of one day's reminders, a row shows the one that got furthest. None is one opened in the phone's own messenger.
STATUS_RANKING = [
    MessageStatus.FAILED,
    MessageStatus.QUEUED,
    None,
    MessageStatus.SENT,
    MessageStatus.DELIVERED,
    MessageStatus.READ,
]


def match_remindable(kind: ReminderKind) -> ColumnElement[bool]:
    """Match the policies that are still to be renewed, or that still have an instalment to collect."""
    if kind == ReminderKind.EXPIRY:
        return and_(Policy.not_renewing_reason.is_(None), Policy.status != PolicyStatus.RENEWED)
    return and_(
        Policy.not_renewing_reason.is_(None), Policy.status.in_(LIVE_STATUSES), Policy.next_premium_date.is_not(None)
    )


def match_group(group: RenewalGroup, today: dt.date) -> ColumnElement[bool]:
    if group == RenewalGroup.LAPSED:
        return Policy.end_date < today - dt.timedelta(days=GRACE_DAY_COUNT)
    first_day, last_day = DAY_RANGES[group]
    return Policy.end_date.between(today + dt.timedelta(days=first_day), today + dt.timedelta(days=last_day))


def load_last_reminders(
    context: CompanyContext, policy_ids: list[UUID], kind: ReminderKind
) -> dict[UUID, LastReminder]:
    rows = context.session.execute(
        select(PolicyReminder.policy_id, PolicyReminder.created_at, Message.status)
        .join_from(PolicyReminder, Policy)
        .outerjoin(Message, Message.id == PolicyReminder.message_id)
        .where(
            PolicyReminder.policy_id.in_(policy_ids),
            PolicyReminder.kind == kind,
            PolicyReminder.due_date == DUE_DATE_COLUMNS[kind],
            PolicyReminder.channel != ReminderChannel.AGENT_ALERT,
        )
    )
    ranked_rows = sorted(
        rows, key=lambda row: (row.created_at.astimezone(context.time_zone).date(), STATUS_RANKING.index(row.status))
    )
    return {policy_id: LastReminder(at=created_at, status=status) for policy_id, created_at, status in ranked_rows}


def fetch_due_page(
    context: CompanyContext, policies: Select[Policy], kind: ReminderKind, query: PageQuery
) -> Page[PolicyRead]:
    page = Page[PolicyRead].model_validate(
        fetch_page(context.session, policies, SortOrder(DUE_DATE_COLUMNS[kind], Policy.id), query)
    )
    last_reminders = load_last_reminders(context, [policy.id for policy in page.items], kind)
    consent_states = load_consent_states(context, (policy.customer_id for policy in page.items))
    for policy in page.items:
        policy.last_reminder = last_reminders.get(policy.id)
        policy.unreachable_reason = find_unreachable_reason(context, consent_states[policy.customer_id])
    return page


def select_listed_renewals(context: CompanyContext, query: RenewalQuery) -> Select[Policy]:
    groups = query.group or DEFAULT_GROUPS
    policies = select_filtered_policies(context, query, query.q).where(
        match_remindable(ReminderKind.EXPIRY), or_(*(match_group(group, context.today) for group in groups))
    )
    if RenewalGroup.LAPSED not in groups:
        # Gives the index scan a lower bound, which an OR of ranges does not.
        policies = policies.where(~match_group(RenewalGroup.LAPSED, context.today))
    return policies


def list_renewals(context: CompanyContext, query: RenewalQuery) -> Page[PolicyRead]:
    return fetch_due_page(context, select_listed_renewals(context, query), ReminderKind.EXPIRY, query)


def summarize_renewals(context: CompanyContext, filters: PolicyFilter) -> list[RenewalTotal]:
    group_name = case(*((match_group(group, context.today), group.value) for group in RenewalGroup)).label("group_name")
    rows = context.session.execute(
        select_filtered_policies(context, filters)
        .where(
            match_remindable(ReminderKind.EXPIRY), Policy.end_date <= context.today + dt.timedelta(days=DUE_DAY_COUNT)
        )
        .with_only_columns(group_name, func.count(), func.sum(Policy.total_premium))
        .group_by("group_name")
    )
    totals = {group.value: RenewalTotal(group=group, count=0, total_premium=ZERO) for group in RenewalGroup}
    for group, count, total_premium in rows:
        totals[group] = RenewalTotal(group=group, count=count, total_premium=total_premium)
    return list(totals.values())


def match_premium_due(today: dt.date) -> ColumnElement[bool]:
    return and_(
        match_remindable(ReminderKind.INSTALMENT), Policy.next_premium_date <= today + dt.timedelta(days=DUE_DAY_COUNT)
    )


def select_listed_premiums_due(context: CompanyContext, query: DuePolicyQuery) -> Select[Policy]:
    return select_filtered_policies(context, query, query.q).where(match_premium_due(context.today))


def list_premiums_due(context: CompanyContext, query: DuePolicyQuery) -> Page[PolicyRead]:
    return fetch_due_page(context, select_listed_premiums_due(context, query), ReminderKind.INSTALMENT, query)
