"""Settles credits with one credit note against each invoice that billed the days."""

import datetime as dt
from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from triveni.billing.credit_notes.queries import list_active_credit_notes, list_uncredited_lines
from triveni.billing.credit_notes.schemas import CreditNoteCreate, CreditNoteLineWrite
from triveni.billing.credit_notes.service import issue_credit_note
from triveni.billing.queries import lock_invoice
from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_ids
from triveni.core.formatting import format_date
from triveni.core.money import ZERO
from triveni.rental.invoicing.charges import split_stored_charge
from triveni.rental.invoicing.pending import PendingLine
from triveni.rental.models import RentalCharge
from triveni.rental.rules.cycles import Charge

MAX_REASON_LENGTH = 200


class StoredCredit(NamedTuple):
    row: RentalCharge
    charge: Charge
    serial: str


def describe_credits(credits: Sequence[StoredCredit]) -> str:
    first_days: dict[str, dt.date] = {}
    for credit in credits:
        first_days.setdefault(credit.serial, credit.charge.first_day)
    reason = "Rent reversed: " + ", ".join(f"{serial} from {format_date(day)}" for serial, day in first_days.items())
    return reason if len(reason) <= MAX_REASON_LENGTH else f"Rent reversed for {len(first_days)} assets"


def credit_invoice(context: CompanyContext, invoice_id: UUID, credits: Sequence[StoredCredit]) -> Decimal:
    """Return the taxable value credited, which earlier credit notes on the same lines can limit."""
    amounts: dict[int, Decimal] = defaultdict(Decimal)
    for credit in credits:
        amounts[credit.row.invoice_line_index] += credit.charge.amount
    lines = [
        CreditNoteLineWrite(line_index=line.line_index, amount=amount)
        for line in list_uncredited_lines(context, invoice_id)
        if (amount := min(amounts[line.line_index], line.amount))
    ]
    if lines:
        payload = CreditNoteCreate(invoice_id=invoice_id, lines=lines, reason=describe_credits(credits))
        note = issue_credit_note(context, payload).record
    else:
        notes = list_active_credit_notes(context, invoice_id)
        note = next(note for note in notes if any(amounts[line.line_index] for line in note.lines))
    for credit in credits:
        split_stored_charge(context, credit.row, credit.charge).credit_note_id = note.id
    return sum((line.amount for line in lines), ZERO)


def issue_credits(context: CompanyContext, pending_lines: Sequence[PendingLine]) -> dict[UUID, Decimal]:
    """Return the taxable value credited on each invoice."""
    credits_by_row_id = {
        pending.billed_rows[billed_index].id: (charge, pending.line.serial)
        for pending in pending_lines
        for billed_index, charge in pending.result.credits
    }
    rows = select(RentalCharge).where(match_ids(RentalCharge.id, credits_by_row_id)).order_by(RentalCharge.first_day)
    credits_by_invoice = defaultdict(list)
    for row in context.session.scalars(rows):
        credits_by_invoice[row.invoice_id].append(StoredCredit(row, *credits_by_row_id[row.id]))
    # Every invoice is locked before the number series, as a single credit note does, so the two cannot deadlock.
    for invoice_id in credits_by_invoice:
        lock_invoice(context, invoice_id)
    return {
        invoice_id: credit_invoice(context, invoice_id, credits) for invoice_id, credits in credits_by_invoice.items()
    }
