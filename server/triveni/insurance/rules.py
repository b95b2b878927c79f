"""The insurance calculations. They use no session, so a bulk insert can call them for each row."""

import calendar
import datetime as dt
import itertools
import math
import re
from collections.abc import Collection, Iterable, Iterator, Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from dateutil.relativedelta import relativedelta

from triveni.core.money import ZERO, round_money
from triveni.insurance.models import Policy, PolicyStatus, PolicyType, PremiumFrequency

DUE_DAY_COUNT = 30
GRACE_DAY_COUNT = 30
REMINDER_STAGES = (1, 7, 15, 30)
SENDING_HOURS = range(9, 21)
RENEWAL_MATCH_WINDOW = dt.timedelta(days=60)
MONTH_COUNT_BY_FREQUENCY = {
    PremiumFrequency.YEARLY: 12,
    PremiumFrequency.HALF_YEARLY: 6,
    PremiumFrequency.QUARTERLY: 3,
    PremiumFrequency.MONTHLY: 1,
}


class NewCover(NamedTuple):
    """What is known of a policy that may be another one's renewal."""

    start_date: dt.date
    customer_id: UUID | None
    type: PolicyType | None
    vehicle_no: str | None


def compact_identifier(text: str) -> str:
    """Return a policy or vehicle number in the form in which it is compared: `MH12AB1234`."""
    return re.sub(r"[^A-Za-z0-9]", "", text).upper()


def calculate_status(end_date: dt.date, today: dt.date) -> PolicyStatus:
    """Return the status of a policy that has not been renewed."""
    days_until_expiry = (end_date - today).days
    if days_until_expiry > DUE_DAY_COUNT:
        return PolicyStatus.ACTIVE
    if days_until_expiry >= 0:
        return PolicyStatus.DUE
    return PolicyStatus.EXPIRED if days_until_expiry >= -GRACE_DAY_COUNT else PolicyStatus.LAPSED


def find_reminder_stage(due_date: dt.date, today: dt.date) -> int | None:
    return next((stage for stage in REMINDER_STAGES if 0 <= (due_date - today).days <= stage), None)


def calculate_commission(
    premium: Decimal,
    commission_pct: Decimal,
    third_party_premium: Decimal | None = None,
    third_party_commission_pct: Decimal | None = None,
) -> Decimal:
    if third_party_premium is None or third_party_commission_pct is None:
        return round_money(premium * commission_pct / 100)
    own_damage_premium = premium - third_party_premium
    return round_money((own_damage_premium * commission_pct + third_party_premium * third_party_commission_pct) / 100)


def is_past_first_year(start_date: dt.date, today: dt.date) -> bool:
    return start_date + relativedelta(years=1) < today


def iterate_instalment_dates(
    start_date: dt.date,
    end_date: dt.date,
    frequency: PremiumFrequency | None,
    last_premium_date: dt.date | None = None,
    from_month: dt.date = dt.date.min,
) -> Iterator[dt.date]:
    """Yield the due dates after the first premium. Each counts from `start_date`, so a month end does not drift.

    The dates in months before that of `from_month` are left out.
    """
    if frequency is None:
        return
    month_count = MONTH_COUNT_BY_FREQUENCY[frequency]
    skipped_month_count = (from_month.year - start_date.year) * 12 + from_month.month - start_date.month
    for index in itertools.count(max(math.ceil(skipped_month_count / month_count), 1)):
        due_date = start_date + relativedelta(months=index * month_count)
        if due_date >= end_date or due_date > (last_premium_date or end_date):
            return
        yield due_date


def find_next_premium_date(
    due_dates: Iterable[dt.date], paid_through: dt.date, paid_dates: Collection[dt.date | None] = ()
) -> dt.date | None:
    return next((due_date for due_date in due_dates if due_date > paid_through and due_date not in paid_dates), None)


def is_renewal_of(cover: NewCover, policy: Policy) -> bool:
    if cover.start_date <= policy.start_date or abs(cover.start_date - policy.end_date) > RENEWAL_MATCH_WINDOW:
        return False
    # A customer's second vehicle is not a renewal of the first.
    if cover.vehicle_no and policy.vehicle_no:
        return cover.vehicle_no == policy.vehicle_no
    return (cover.customer_id, cover.type) == (policy.customer_id, policy.type)


def find_renewed_policy(cover: NewCover, policies: Iterable[Policy]) -> Policy | None:
    """Return the unrenewed policy that `cover` follows: that of the same vehicle, then the one that ends nearest."""
    return min(
        (policy for policy in policies if policy.status != PolicyStatus.RENEWED and is_renewal_of(cover, policy)),
        key=lambda policy: (policy.vehicle_no != cover.vehicle_no, abs(cover.start_date - policy.end_date)),
        default=None,
    )


def list_greeted_days(today: dt.date) -> list[int]:
    """Return the days of this month whose birthdays are greeted today."""
    is_leap_day_missing = (today.month, today.day) == (2, 28) and not calendar.isleap(today.year)
    return [28, 29] if is_leap_day_missing else [today.day]


def allocate_amount(total: Decimal, weights: Sequence[Decimal]) -> list[Decimal]:
    """Split `total` in proportion to `weights`. Rounding the running sum makes the parts add up exactly."""
    running_weights = list(itertools.accumulate(weights if any(weights) else [Decimal(1)] * len(weights), initial=ZERO))
    running_totals = [round_money(total * weight / running_weights[-1]) for weight in running_weights]
    return [current - previous for previous, current in itertools.pairwise(running_totals)]
