"""Template values of invoices, quotations, credit notes and receipts."""

from uuid import UUID

from sqlalchemy import or_, select

from triveni.billing.models import Invoice, Payment
from triveni.billing.visibility import (
    select_visible_credit_notes,
    select_visible_invoices,
    select_visible_payments,
    select_visible_quotes,
)
from triveni.companies.context import CompanyContext
from triveni.core.document_links import build_document_url
from triveni.core.formatting import format_date, format_rupees
from triveni.core.records import get_record
from triveni.customers.models import Contact
from triveni.leads.models import Lead
from triveni.records.models import RecordType

DOCUMENT_NAMES = {
    RecordType.QUOTE: {"en": "Quotation {number}", "hi": "कोटेशन {number}"},
    RecordType.CREDIT_NOTE: {"en": "Credit note {number}", "hi": "क्रेडिट नोट {number}"},
    RecordType.PAYMENT: {"en": "Payment receipt ({number})", "hi": "भुगतान की रसीद ({number})"},
}


def format_document_name(record_type: RecordType, number: str | None, language: str) -> str:
    names = DOCUMENT_NAMES[record_type]
    return names.get(language, names["en"]).format(number=number)


def load_invoice_values(context: CompanyContext, contact: Contact, invoice_id: UUID, language: str) -> dict[str, str]:
    issued_invoices = select_visible_invoices(context).where(
        Invoice.customer_id == contact.id, Invoice.number.is_not(None)
    )
    invoice = get_record(context, issued_invoices, invoice_id)
    return {
        "invoice_number": invoice.number or "",
        "amount": format_rupees(invoice.total),
        "amount_due": format_rupees(invoice.amount_due),
        "due_date": format_date(invoice.due_date, language),
        "link": build_document_url(context.settings, invoice.id, invoice.link_version),
    }


def load_quote_values(context: CompanyContext, contact: Contact, quote_id: UUID, language: str) -> dict[str, str]:
    lead_ids = select(Lead.id).where(or_(Lead.id == contact.id, Lead.customer_id == contact.id))
    issued_quotes = select_visible_quotes(context).where(
        or_(Invoice.customer_id == contact.id, Invoice.lead_id.in_(lead_ids)), Invoice.number.is_not(None)
    )
    quote = get_record(context, issued_quotes, quote_id)
    return {
        "document": format_document_name(RecordType.QUOTE, quote.number, language),
        "amount": format_rupees(quote.total),
        "link": build_document_url(context.settings, quote.id, quote.link_version),
    }


def load_credit_note_values(context: CompanyContext, contact: Contact, note_id: UUID, language: str) -> dict[str, str]:
    notes = select_visible_credit_notes(context).join(Invoice).where(Invoice.customer_id == contact.id)
    note = get_record(context, notes, note_id)
    return {
        "document": format_document_name(RecordType.CREDIT_NOTE, note.number, language),
        "amount": format_rupees(note.total),
        "link": build_document_url(context.settings, note.id, note.link_version),
    }


def load_receipt_values(context: CompanyContext, contact: Contact, payment_id: UUID, language: str) -> dict[str, str]:
    invoice_ids = select(Invoice.id).where(Invoice.customer_id == contact.id)
    payment = get_record(
        context, select_visible_payments(context).where(Payment.invoice_id.in_(invoice_ids)), payment_id
    )
    return {
        "document": format_document_name(RecordType.PAYMENT, payment.invoice_number, language),
        "amount": format_rupees(payment.amount),
        "link": build_document_url(context.settings, payment.id, payment.link_version),
    }
