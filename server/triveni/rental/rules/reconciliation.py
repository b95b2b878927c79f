"""Compares what a line owes with what it was billed."""

import datetime as dt
from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple

from triveni.core.money import ZERO
from triveni.rental.rules.cycles import ONE_DAY, Charge, Cycle, Tariff, get_cycle, list_billable_cycles


class Credit(NamedTuple):
    """The final days of the billed charge at `billed_index`, which are not owed any more."""

    billed_index: int
    charge: Charge


class Reconciliation(NamedTuple):
    charges: list[Charge]
    credits: list[Credit]
    # The first day that is still unbilled after `charges`. None if the line has no such day.
    next_unbilled_day: dt.date | None

    @property
    def is_pending(self) -> bool:
        return bool(self.charges or self.credits)

    @property
    def amount(self) -> Decimal:
        charged_amount = sum((charge.amount for charge in self.charges), ZERO)
        return charged_amount - sum(credit.charge.amount for credit in self.credits)


def find_owed_cycle(tariff: Tariff, charge: Charge) -> Cycle | None:
    """Return the cycle of `charge`, or None if the line has ended before it or a new term has repriced it."""
    if charge.first_day > tariff.last_day:
        return None
    cycle = get_cycle(tariff, charge.first_day)
    return cycle if (cycle.basis, cycle.first_day) == (charge.basis, charge.cycle_first_day) else None


def split_off_days(cycle: Cycle, charge: Charge, first_day: dt.date) -> Charge:
    """Return the part of `charge` from `first_day`. The earlier part is left with exactly its price."""
    if first_day <= charge.first_day:
        return charge
    earlier_part = cycle.build_charge(charge.first_day, first_day - ONE_DAY)
    return charge._replace(first_day=first_day, amount=charge.amount - earlier_part.amount)


def reassign_charge(tariff: Tariff, charge: Charge) -> Charge:
    """Return the same days and amount as a charge of the line with `tariff`."""
    priced_charge = get_cycle(tariff, charge.first_day).build_charge(charge.first_day, charge.last_day)
    return priced_charge.add_rounding(charge.amount - priced_charge.amount)


def list_credits(tariff: Tariff, billed: Sequence[Charge]) -> list[Credit]:
    credits = []
    for index, charge in enumerate(billed):
        if not charge.day_count:
            continue
        cycle = find_owed_cycle(tariff, charge)
        if cycle is None:
            credits.append(Credit(index, charge))
        elif charge.last_day > cycle.last_day:
            credits.append(Credit(index, split_off_days(cycle, charge, cycle.last_day + ONE_DAY)))
    return [credit for credit in credits if credit.charge.amount > 0]


def list_unbilled_charges(cycle: Cycle, from_date: dt.date, billed: Sequence[Charge]) -> list[Charge]:
    """Return one charge for each gap between the cycle's billed charges, which must be in date order."""
    charges = []
    day = max(from_date, cycle.first_day)
    for charge in billed:
        if charge.day_count and (charge.basis, charge.cycle_first_day) == (cycle.basis, cycle.first_day):
            gap_end = min(charge.first_day - ONE_DAY, cycle.last_day)
            if day <= gap_end:
                charges.append(cycle.build_charge(day, gap_end))
            day = max(day, charge.last_day + ONE_DAY)
    if day <= cycle.last_day:
        charges.append(cycle.build_charge(day, cycle.last_day))
    return [charge for charge in charges if charge.amount]


def build_rounding_charge(source: Charge, amount: Decimal) -> Charge:
    return source._replace(first_day=source.last_day + ONE_DAY, amount=amount, rounding=amount)


def settle_rounding(result: Reconciliation, billed: Sequence[Charge]) -> None:
    """Add the paise that replacements left to the line's next document. Only an ended line gets one for them."""
    credited_indexes = {credit.billed_index for credit in result.credits}
    kept = {index: charge for index, charge in enumerate(billed) if index not in credited_indexes}
    excess = sum((charge.rounding for charge in kept.values()), ZERO)
    if not excess:
        return
    if result.charges and result.charges[0].amount > excess:
        result.charges[0] = result.charges[0].add_rounding(-excess)
    elif result.credits and 0 < -excess < result.credits[0].charge.amount:
        billed_index, charge = result.credits[0]
        result.credits[0] = Credit(billed_index, charge.add_rounding(excess))
    elif result.next_unbilled_day is None:
        billed_index = max(kept, key=lambda index: kept[index].amount)
        if excess > 0:
            result.credits.append(Credit(billed_index, build_rounding_charge(kept[billed_index], excess)))
        else:
            result.charges.append(build_rounding_charge(kept[billed_index], -excess))


def reconcile_line(tariff: Tariff, billed: Sequence[Charge], from_date: dt.date, period_end: dt.date) -> Reconciliation:
    """`billed` has, in date order, the charges that reach `from_date` and all those with a `rounding`."""
    from_date = max(from_date, tariff.first_billable_day)
    cycles = list_billable_cycles(tariff, from_date, max([period_end, *(charge.last_day for charge in billed)]))
    next_day = cycles[-1].last_day + ONE_DAY if cycles else from_date
    result = Reconciliation(
        charges=[charge for cycle in cycles for charge in list_unbilled_charges(cycle, from_date, billed)],
        credits=list_credits(tariff, billed),
        next_unbilled_day=next_day if next_day <= tariff.last_day else None,
    )
    settle_rounding(result, billed)
    return result
