from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import selectinload

from triveni.billing.credit_notes.calculation import calculate_uncredited_lines
from triveni.billing.credit_notes.schemas import CreditNoteLineRead, CreditNoteQuery
from triveni.billing.models import CreditNote
from triveni.billing.queries import get_invoice
from triveni.billing.search import match_invoice_search
from triveni.billing.visibility import select_visible_credit_notes
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import get_record
from triveni.core.text_search import match_words_or_identifier

CREDIT_NOTE_SORT_ORDER = SortOrder(CreditNote.date, CreditNote.created_at, CreditNote.id, descending=True)


def select_credit_notes_with_lines(context: CompanyContext) -> Select[CreditNote]:
    context.require_permission(Permission.BOOKS_MANAGE)
    return select_visible_credit_notes(context).options(
        selectinload(CreditNote.lines), selectinload(CreditNote.invoice)
    )


def get_credit_note(context: CompanyContext, note_id: UUID) -> CreditNote:
    return get_record(context, select_credit_notes_with_lines(context), note_id)


def list_credit_notes(context: CompanyContext, query: CreditNoteQuery) -> RowPage[CreditNote]:
    notes = select_credit_notes_with_lines(context)
    if query.q:
        has_number = match_words_or_identifier(CreditNote.search_text, query.q)
        notes = notes.where(has_number | match_invoice_search(context, CreditNote.invoice_id, query.q))
    if query.invoice_id:
        notes = notes.where(CreditNote.invoice_id == query.invoice_id)
    return fetch_page(context.session, notes, CREDIT_NOTE_SORT_ORDER, query)


def list_active_credit_notes(context: CompanyContext, invoice_id: UUID) -> Sequence[CreditNote]:
    notes = select_credit_notes_with_lines(context).filter_by(invoice_id=invoice_id, cancelled_at=None)
    return context.session.scalars(notes).all()


def list_uncredited_lines(context: CompanyContext, invoice_id: UUID) -> list[CreditNoteLineRead]:
    return calculate_uncredited_lines(get_invoice(context, invoice_id), list_active_credit_notes(context, invoice_id))
