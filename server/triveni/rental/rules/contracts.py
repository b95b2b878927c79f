"""Divides a contract term into months, and its amount between the months and the lines."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_DOWN, Decimal

from dateutil.relativedelta import relativedelta

from triveni.core.money import PAISA, round_money


@dataclass(frozen=True)
class ContractShare:
    """What one line pays for each month of one term. `end_date` is the term's last day."""

    start_date: dt.date
    end_date: dt.date
    monthly_amount: Decimal
    last_month_amount: Decimal


def add_months(date: dt.date, month_count: int) -> dt.date:
    return date + relativedelta(months=month_count)


def get_month_index(start_date: dt.date, date: dt.date) -> int:
    """Return the zero-based index of the month, counted from `start_date`, that contains `date`."""
    index = (date.year - start_date.year) * 12 + date.month - start_date.month
    return index if add_months(start_date, index) <= date else index - 1


def divide_by_rates(amount: Decimal, rates: Sequence[Decimal]) -> list[Decimal]:
    """Divide in proportion to `rates`, or equally if all are zero. The last part takes the remainder."""
    weights = rates if any(rates) else [Decimal(1)] * len(rates)
    total_weight = sum(weights)
    parts, remainder = [], amount
    for weight in weights[:-1]:
        parts.append(min(round_money(amount * weight / total_weight), remainder))
        remainder -= parts[-1]
    return [*parts, remainder]


def calculate_shares(
    start_date: dt.date, end_date: dt.date, amount: Decimal, rates: Sequence[Decimal]
) -> list[ContractShare]:
    """Return one share for each of `rates`."""
    earlier_month_count = get_month_index(start_date, end_date)
    exact_amount = amount / (earlier_month_count + 1)
    monthly_amount = round_money(exact_amount)
    if monthly_amount * earlier_month_count > amount:
        monthly_amount = exact_amount.quantize(PAISA, ROUND_DOWN)
    last_month_amount = amount - monthly_amount * earlier_month_count
    parts = zip(divide_by_rates(monthly_amount, rates), divide_by_rates(last_month_amount, rates), strict=True)
    return [ContractShare(start_date, end_date, *amounts) for amounts in parts]
