"""What is left to credit on an invoice, and the tax of a credit note."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal

from triveni.billing.credit_notes.schemas import CreditNoteLineRead, CreditNoteLineWrite
from triveni.billing.gst import Totals, calculate_incremental_tax, parse_tax_groups, sum_tax_groups
from triveni.billing.models import CreditNote, CreditNoteLine, Invoice
from triveni.billing.schemas import Party
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.money import ZERO


def calculate_uncredited_lines(invoice: Invoice, earlier_notes: Sequence[CreditNote]) -> list[CreditNoteLineRead]:
    lines = [CreditNoteLineRead.model_validate(line) for line in invoice.lines]
    for note in earlier_notes:
        for credited_line in note.lines:
            lines[credited_line.line_index].amount -= credited_line.amount
            lines[credited_line.line_index].qty -= credited_line.qty
    return lines


def build_credit_lines(
    requested_lines: Sequence[CreditNoteLineWrite], uncredited_lines: Sequence[CreditNoteLineRead]
) -> list[CreditNoteLine]:
    available_lines = {line.line_index: line for line in uncredited_lines}
    lines = []
    for index, requested in enumerate(requested_lines):
        available = available_lines.pop(requested.line_index, None)
        if available is None:
            raise InvalidInputError(
                {f"lines.{index}.lineIndex": FieldErrorCode.INVALID},
                f"lineIndex={requested.line_index} is repeated or is not a line of the invoice",
            )
        qty = requested.qty or (available.qty if requested.amount == available.amount else ZERO)
        check_credit_limit(f"lines.{index}.amount", requested.amount, available.amount)
        check_credit_limit(f"lines.{index}.qty", qty, available.qty)
        lines.append(CreditNoteLine(**available.model_dump() | {"amount": requested.amount, "qty": qty}))
    return lines


def check_credit_limit(field_path: str, value: Decimal, uncredited_value: Decimal) -> None:
    if value > uncredited_value:
        raise InvalidInputError(
            {field_path: FieldErrorCode.CREDIT_TOO_LARGE},
            f"{field_path}={value} exceeds uncredited_value={uncredited_value}",
        )


def calculate_credit_totals(
    invoice: Invoice, earlier_notes: Sequence[CreditNote], lines: Sequence[CreditNoteLine]
) -> Totals:
    is_intra_state = Party.model_validate(invoice.seller).state_code == invoice.place_of_supply
    earlier_groups = [group for note in earlier_notes for group in parse_tax_groups(note.tax_groups)]
    groups = []
    for rate in sorted({line.gst_pct for line in lines}):
        taxable = sum((line.amount for line in lines if line.gst_pct == rate), ZERO)
        earlier = sum_tax_groups([group for group in earlier_groups if group.gst_pct == rate])
        groups.append(calculate_incremental_tax(rate, taxable, earlier, is_intra_state))
    totals = sum_tax_groups(groups)

    # The last note takes the invoice's round-off, and no note takes the credits past the invoice's total.
    uncredited_total = invoice.total - sum(note.total for note in earlier_notes)
    is_last_note = totals.taxable + sum(note.taxable for note in earlier_notes) == invoice.taxable
    total = uncredited_total if is_last_note else min(totals.total, uncredited_total)
    return replace(totals, total=total, round_off=total - totals.total)
