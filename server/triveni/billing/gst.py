"""GST arithmetic. The app's preview is tested against the same cases, in `tests/cases/gst.json`."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import Protocol

from triveni.core.money import ZERO, round_money


def is_service_code(hsn_sac: str | None) -> bool:
    """Codes of chapter 99 are services (SAC); all others are goods (HSN)."""
    return hsn_sac is not None and hsn_sac.startswith("99")


class PricedLine(Protocol):
    @property
    def qty(self) -> Decimal: ...
    @property
    def rate(self) -> Decimal: ...
    @property
    def discount(self) -> Decimal: ...
    @property
    def gst_pct(self) -> Decimal: ...


@dataclass(frozen=True)
class TaxGroup:
    """The tax on all lines with one rate."""

    gst_pct: Decimal
    taxable: Decimal
    cgst: Decimal = ZERO
    sgst: Decimal = ZERO
    igst: Decimal = ZERO


@dataclass(frozen=True)
class Totals:
    tax_groups: list[TaxGroup]
    taxable: Decimal
    cgst: Decimal
    sgst: Decimal
    igst: Decimal
    round_off: Decimal
    total: Decimal


def parse_tax_groups(stored_groups: Iterable[dict[str, str]]) -> list[TaxGroup]:
    return [TaxGroup(**{name: Decimal(value) for name, value in group.items()}) for group in stored_groups]


def calculate_line_amount(line: PricedLine) -> Decimal:
    return round_money(line.qty * line.rate) - line.discount


def calculate_tax_group(gst_pct: Decimal, taxable: Decimal, is_intra_state: bool) -> TaxGroup:
    if is_intra_state:
        half_tax = round_money(taxable * gst_pct / 200)
        return TaxGroup(gst_pct, taxable, cgst=half_tax, sgst=half_tax)
    return TaxGroup(gst_pct, taxable, igst=round_money(taxable * gst_pct / 100))


def calculate_totals(lines: Iterable[PricedLine], *, is_intra_state: bool, rounds_total: bool) -> Totals:
    taxable_by_rate: dict[Decimal, Decimal] = defaultdict(lambda: ZERO)
    for line in lines:
        taxable_by_rate[line.gst_pct] += calculate_line_amount(line)
    groups = [calculate_tax_group(rate, taxable, is_intra_state) for rate, taxable in sorted(taxable_by_rate.items())]
    return sum_tax_groups(groups, rounds_total=rounds_total)


def sum_tax_groups(groups: list[TaxGroup], *, rounds_total: bool = False) -> Totals:
    taxable = sum((group.taxable for group in groups), ZERO)
    cgst = sum((group.cgst for group in groups), ZERO)
    sgst = sum((group.sgst for group in groups), ZERO)
    igst = sum((group.igst for group in groups), ZERO)
    exact_total = taxable + cgst + sgst + igst
    total = round_money(exact_total.quantize(Decimal(1), ROUND_HALF_UP)) if rounds_total else exact_total
    return Totals(groups, taxable, cgst, sgst, igst, round_off=total - exact_total, total=total)


def calculate_incremental_tax(gst_pct: Decimal, taxable: Decimal, earlier: Totals, is_intra_state: bool) -> TaxGroup:
    """Return the tax on the cumulative value less the tax in `earlier`, so that the parts add up to the whole."""
    cumulative = calculate_tax_group(gst_pct, earlier.taxable + taxable, is_intra_state)
    # After a cancellation the remaining parts can carry a paisa more than the tax on their sum.
    half_tax = max(cumulative.cgst - earlier.cgst, ZERO)
    return TaxGroup(gst_pct, taxable, half_tax, half_tax, max(cumulative.igst - earlier.igst, ZERO))
