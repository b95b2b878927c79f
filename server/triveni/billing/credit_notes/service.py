from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity
from triveni.billing.advances.queries import lock_advance
from triveni.billing.advances.service import void_advance
from triveni.billing.credit_notes.calculation import (
    build_credit_lines,
    calculate_credit_totals,
    calculate_uncredited_lines,
)
from triveni.billing.credit_notes.queries import list_active_credit_notes, select_credit_notes_with_lines
from triveni.billing.credit_notes.schemas import CreditNoteCreate
from triveni.billing.drafts import store_totals
from triveni.billing.models import Advance, AdvanceKind, CreditNote, Invoice
from triveni.billing.numbering import allocate_number
from triveni.billing.settlement import add_credited_amount, check_settlement_date, require_issued
from triveni.billing.visibility import select_visible_invoices
from triveni.companies.book_lock import require_open_period
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.money import ZERO
from triveni.core.records import CreateResult, find_replay, lock_record
from triveni.ledger.models import Account
from triveni.ledger.service import Posting, post_transaction, reverse_postings
from triveni.records.models import RecordType

CREDIT_NOTE_PREFIX = "CN"


def describe_credit_note(note: CreditNote, invoice: Invoice) -> Subject:
    return Subject(
        RecordType.CREDIT_NOTE,
        note.id,
        note.number,
        note.total,
        customer_id=invoice.customer_id,
        parent_type=RecordType.INVOICE,
        parent_id=invoice.id,
    )


def build_credit_note_postings(note: CreditNote, invoice: Invoice) -> list[Posting]:
    return [
        Posting(invoice.income_account, debit=note.taxable),
        Posting(Account.OUTPUT_CGST, debit=note.cgst),
        Posting(Account.OUTPUT_SGST, debit=note.sgst),
        Posting(Account.OUTPUT_IGST, debit=note.igst),
        Posting(Account.ROUND_OFF, debit=note.round_off),
        Posting(Account.RECEIVABLES, credit=note.total - note.excess, customer_id=invoice.customer_id),
        Posting(Account.CUSTOMER_ADVANCES, credit=note.excess, customer_id=invoice.customer_id),
    ]


def build_credit_note(context: CompanyContext, invoice: Invoice, payload: CreditNoteCreate) -> CreditNote:
    date = payload.date or max(context.today, invoice.date)
    check_settlement_date(date, invoice.date)
    earlier_notes = list_active_credit_notes(context, invoice.id)
    lines = build_credit_lines(payload.lines, calculate_uncredited_lines(invoice, earlier_notes))
    note = CreditNote(
        id=payload.id, invoice_id=invoice.id, invoice=invoice, date=date, reason=payload.reason, lines=lines
    )
    store_totals(note, calculate_credit_totals(invoice, earlier_notes, lines))
    note.excess = max(note.total - invoice.amount_due, ZERO)
    return note


def build_excess_advance(note: CreditNote, invoice: Invoice) -> Advance:
    return Advance(
        customer_id=invoice.customer_id,
        credit_note_id=note.id,
        kind=AdvanceKind.ADVANCE,
        amount=note.excess,
        balance=note.excess,
        date=note.date,
        ref=note.number,
    )


def issue_credit_note(context: CompanyContext, payload: CreditNoteCreate) -> CreateResult[CreditNote]:
    context.require_permission(Permission.BOOKS_MANAGE)
    if replay := find_replay(context, select_credit_notes_with_lines(context), payload.id):
        return replay
    # The row lock serializes concurrent credit notes, so their sum cannot exceed the invoice.
    invoice = lock_record(
        context, select_visible_invoices(context).options(selectinload(Invoice.lines)), payload.invoice_id
    )
    require_issued(invoice)
    note = build_credit_note(context, invoice, payload)
    note.number = allocate_number(context, RecordType.CREDIT_NOTE, CREDIT_NOTE_PREFIX, note.date)
    add_credited_amount(invoice, note.total - note.excess)
    context.insert_record(note)
    if note.excess:
        context.insert_record(build_excess_advance(note, invoice))
    post_transaction(context, RecordType.CREDIT_NOTE, note.id, note.date, build_credit_note_postings(note, invoice))
    log_activity(context, Action.ISSUED, describe_credit_note(note, invoice))
    return CreateResult(note)


def cancel_credit_note(context: CompanyContext, note_id: UUID) -> CreditNote:
    """Reverse the note on its own date. Cancelling again changes nothing."""
    context.require_permission(Permission.BOOKS_MANAGE)
    note = lock_record(context, select_credit_notes_with_lines(context), note_id)
    if note.cancelled_at:
        return note
    require_open_period(context.company, note.date)
    invoice = lock_record(context, select_visible_invoices(context), note.invoice_id)
    if advance_id := context.session.scalar(select(Advance.id).filter_by(credit_note_id=note.id)):
        void_advance(context, lock_advance(context, advance_id))
    note.cancelled_at = context.now
    add_credited_amount(invoice, note.excess - note.total)
    reverse_postings(context, RecordType.CREDIT_NOTE, note.id)
    log_activity(context, Action.CANCELLED, describe_credit_note(note, invoice))
    return note
