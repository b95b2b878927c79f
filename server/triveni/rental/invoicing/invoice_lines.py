"""Turns charges into invoice lines. Assets of one model with the same days and price share a line."""

import textwrap
from collections import defaultdict
from collections.abc import Iterator, Sequence
from decimal import Decimal
from typing import Any, NamedTuple

from triveni.billing.models import Unit
from triveni.billing.schemas import InvoiceLineWrite
from triveni.companies.models import Company
from triveni.core.formatting import format_date, format_rupees
from triveni.core.money import ZERO
from triveni.rental.assets.categories import get_default_sac
from triveni.rental.invoicing.pending import PendingLine
from triveni.rental.models import Basis
from triveni.rental.rules.cycles import Charge

DEFAULT_RENTAL_GST_PCT = Decimal(18)
MAX_DESCRIPTION_LENGTH = 500


class LineKey(NamedTuple):
    model: str
    sac: str
    gst_pct: Decimal
    charge: Charge


class ChargeGroup(NamedTuple):
    invoice_line: InvoiceLineWrite
    charge: Charge
    # The result rows of the challan lines that share the invoice line.
    challan_lines: Sequence[Any]


def describe_charge(charge: Charge) -> str:
    if not charge.day_count:
        return "Rounding after a replacement"
    period = f"{format_date(charge.first_day)} to {format_date(charge.last_day)}"
    rate = format_rupees(charge.rate)
    if charge.basis == Basis.DAILY:
        return f"{period}, {charge.day_count} {'day' if charge.day_count == 1 else 'days'} at {rate} a day"
    unit = "contract month" if charge.basis == Basis.CONTRACT else "month"
    if charge.day_count == charge.rate_day_count:
        return f"{period}, 1 {unit}"
    return f"{period}, {charge.day_count} of {charge.rate_day_count} days at {rate} a {unit}"


def split_by_serial_length(lines: Sequence[Any], max_length: int) -> list[list[Any]]:
    """Split `lines` so that each part's serials, joined by commas, fit in `max_length` characters."""
    parts: list[list[Any]] = [[]]
    length = 0
    for line in lines:
        if length + len(line.serial) > max_length:
            parts.append([])
            length = 0
        parts[-1].append(line)
        length += len(line.serial) + len(", ")
    return parts


def build_groups(key: LineKey, lines: Sequence[Any]) -> Iterator[ChargeGroup]:
    heading = f"Rent: {key.model}\n{describe_charge(key.charge)}\nSerial: "
    for part in split_by_serial_length(lines, MAX_DESCRIPTION_LENGTH - len(heading)):
        invoice_line = InvoiceLineWrite(
            desc=heading + ", ".join(line.serial for line in part),
            hsn_sac=key.sac,
            qty=len(part),
            unit=Unit.NOS,
            rate=key.charge.amount,
            gst_pct=key.gst_pct,
        )
        yield ChargeGroup(invoice_line, key.charge, part)


def describe_challans(groups: Sequence[ChargeGroup]) -> str:
    numbers = sorted({line.number for group in groups for line in group.challan_lines})
    return textwrap.shorten(
        f"Delivery challan: {', '.join(numbers)}", MAX_DESCRIPTION_LENGTH, placeholder=" and others"
    )


def group_charges(company: Company, pending_lines: Sequence[PendingLine]) -> list[ChargeGroup]:
    default_gst_pct = DEFAULT_RENTAL_GST_PCT if company.gstin else ZERO
    lines_by_key = defaultdict(list)
    for pending in pending_lines:
        line = pending.line
        sac = line.sac or get_default_sac(line.category)
        gst_pct = default_gst_pct if line.gst_pct is None else line.gst_pct
        for charge in pending.result.charges:
            lines_by_key[LineKey(line.model, sac, gst_pct, charge)].append(line)
    return [group for key, lines in lines_by_key.items() for group in build_groups(key, lines)]
