"""The price of any days of a challan line. It does not depend on when or in how many parts they are billed."""

import calendar
import datetime as dt
from decimal import Decimal
from typing import NamedTuple

from triveni.core.money import ZERO, round_money
from triveni.rental.models import Basis, ChallanActionKind
from triveni.rental.rules.contracts import ContractShare, add_months, get_month_index

ONE_DAY = dt.timedelta(days=1)
MAX_CYCLE_DAY_COUNT = 31


def count_days(first_day: dt.date, last_day: dt.date) -> int:
    return (last_day - first_day).days + 1


class Tariff(NamedTuple):
    """Everything that decides what a line owes. `last_day` is `date.max` while the asset is out."""

    basis: Basis
    rate: Decimal
    first_day: dt.date
    last_day: dt.date = dt.date.max
    shares: tuple[ContractShare, ...] = ()
    opening_billed_up_to: dt.date | None = None

    @property
    def first_billable_day(self) -> dt.date:
        return max(self.first_day, self.opening_billed_up_to + ONE_DAY) if self.opening_billed_up_to else self.first_day

    def end_on(self, end_date: dt.date, reason: ChallanActionKind | None) -> "Tariff":
        """`end_date` is not billed, except that a return on a contract's last day completes the contract."""
        completes_contract = reason == ChallanActionKind.RETURN and self.shares and self.shares[-1].end_date == end_date
        return self._replace(last_day=end_date if completes_contract else end_date - ONE_DAY)


class Charge(NamedTuple):
    """Consecutive days of one cycle. A charge without days only settles `rounding`."""

    basis: Basis
    rate: Decimal
    rate_day_count: int
    cycle_first_day: dt.date
    first_day: dt.date
    last_day: dt.date
    amount: Decimal
    # `amount` less the price of the days. A replacement that keeps a billed sum can leave a paisa here.
    rounding: Decimal = ZERO

    @property
    def day_count(self) -> int:
        return count_days(self.first_day, self.last_day)

    def add_rounding(self, amount: Decimal) -> "Charge":
        return self._replace(amount=self.amount + amount, rounding=self.rounding + amount)


class Cycle(NamedTuple):
    """A line's days in one calendar month or contract month. Amounts are rounded per cycle."""

    basis: Basis
    rate: Decimal
    # The number of days that `rate` pays for.
    rate_day_count: int
    month_start: dt.date
    first_day: dt.date
    last_day: dt.date

    def calculate_amount_through(self, day: dt.date) -> Decimal:
        return round_money(self.rate * count_days(self.first_day, day) / self.rate_day_count)

    def build_charge(self, first_day: dt.date, last_day: dt.date) -> Charge:
        # A difference of two running totals, so that the parts of a cycle add up to the whole.
        amount = self.calculate_amount_through(last_day) - self.calculate_amount_through(first_day - ONE_DAY)
        return Charge(self.basis, self.rate, self.rate_day_count, self.first_day, first_day, last_day, amount)


def get_contract_cycle(tariff: Tariff, share: ContractShare, day: dt.date) -> Cycle:
    month_index = get_month_index(share.start_date, day)
    month_start = add_months(share.start_date, month_index)
    month_end = min(add_months(share.start_date, month_index + 1) - ONE_DAY, share.end_date)
    rate = share.last_month_amount if month_end == share.end_date else share.monthly_amount
    first_day, last_day = max(month_start, tariff.first_day), min(month_end, tariff.last_day)
    return Cycle(Basis.CONTRACT, rate, count_days(month_start, month_end), month_start, first_day, last_day)


def get_cycle(tariff: Tariff, day: dt.date) -> Cycle:
    """Return the cycle that contains `day`, which must be a day of the line."""
    month_day_count = calendar.monthrange(day.year, day.month)[1]
    month_start = day.replace(day=1)
    first_day, last_day = max(month_start, tariff.first_day), min(day.replace(day=month_day_count), tariff.last_day)
    for share in tariff.shares:
        if share.end_date < day:
            first_day = max(first_day, share.end_date + ONE_DAY)
        elif day < share.start_date:
            last_day = min(last_day, share.start_date - ONE_DAY)
        else:
            return get_contract_cycle(tariff, share, day)
    if tariff.basis == Basis.DAILY:
        return Cycle(Basis.DAILY, tariff.rate, 1, month_start, first_day, last_day)
    return Cycle(Basis.MONTHLY, tariff.rate, month_day_count, month_start, first_day, last_day)


def list_billable_cycles(tariff: Tariff, from_date: dt.date, period_end: dt.date) -> list[Cycle]:
    """Return the cycles from the one with `from_date`, cut at `period_end`. A contract month is never cut."""
    cycles = []
    day = max(from_date, tariff.first_billable_day)
    while day <= tariff.last_day:
        cycle = get_cycle(tariff, day)
        is_contract = cycle.basis == Basis.CONTRACT
        if (cycle.month_start if is_contract else day) > period_end:
            break
        if not is_contract and cycle.last_day > period_end:
            cycle = cycle._replace(last_day=period_end)
        cycles.append(cycle)
        day = cycle.last_day + ONE_DAY
    return cycles
