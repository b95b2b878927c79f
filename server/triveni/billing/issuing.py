"""Issuing and cancelling invoices. Both can be repeated safely after a lost response."""

from uuid import UUID

from sqlalchemy import select

from triveni.activity.models import Action
from triveni.activity.service import log_activity
from triveni.billing.drafts import describe_invoice, recalculate_draft, reopen_source_quote, require_draft
from triveni.billing.models import Invoice, InvoiceKind, InvoiceStatus
from triveni.billing.numbering import allocate_number
from triveni.billing.queries import lock_invoice
from triveni.billing.schemas import Party
from triveni.billing.settlement import get_settlement_status, is_issued, require_issued
from triveni.billing.visibility import select_visible_credit_notes
from triveni.companies.book_lock import require_open_period
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.context import Context
from triveni.core.errors import ConflictError, ErrorCode
from triveni.customers.models import Customer
from triveni.customers.service import retain_customer
from triveni.ledger.models import Account
from triveni.ledger.service import Posting, post_transaction, reverse_postings
from triveni.records.models import RecordType

QUOTE_PREFIX = "QT"


def load_current_buyer(context: Context, invoice: Invoice) -> Party:
    if invoice.customer_id:
        return Party.model_validate(context.session.get_one(Customer, invoice.customer_id))
    return Party(name=invoice.customer_name, gstin=None, state_code=invoice.place_of_supply, address=None)


def build_invoice_postings(invoice: Invoice) -> list[Posting]:
    return [
        Posting(Account.RECEIVABLES, debit=invoice.total, customer_id=invoice.customer_id),
        Posting(invoice.income_account, credit=invoice.taxable),
        Posting(Account.OUTPUT_CGST, credit=invoice.cgst),
        Posting(Account.OUTPUT_SGST, credit=invoice.sgst),
        Posting(Account.OUTPUT_IGST, credit=invoice.igst),
        Posting(Account.ROUND_OFF, credit=invoice.round_off),
    ]


def issue_invoice(context: CompanyContext, invoice_id: UUID) -> Invoice:
    context.require_permission(Permission.INVOICE_WRITE)
    invoice = lock_invoice(context, invoice_id)
    if is_issued(invoice):
        return invoice
    require_draft(invoice)
    customer = retain_customer(context, invoice.customer_id) if invoice.customer_id else None
    buyer = Party.model_validate(customer) if customer else load_current_buyer(context, invoice)
    recalculate_draft(context.company, invoice)
    is_quote = invoice.kind == InvoiceKind.QUOTE
    prefix = QUOTE_PREFIX if is_quote else context.company.invoice_prefix
    invoice.number = allocate_number(context, invoice.kind, prefix, invoice.date)
    invoice.status = InvoiceStatus.ISSUED if is_quote else get_settlement_status(invoice)
    invoice.seller = Party.model_validate(context.company).model_dump()
    invoice.buyer = buyer.model_dump()
    if not is_quote:
        post_transaction(context, RecordType.INVOICE, invoice.id, invoice.date, build_invoice_postings(invoice))
    log_activity(context, Action.ISSUED, describe_invoice(invoice))
    return invoice


def require_cancellable(context: CompanyContext, invoice: Invoice) -> None:
    require_open_period(context.company, invoice.date)
    if invoice.paid > 0:
        raise ConflictError(ErrorCode.INVOICE_HAS_PAYMENTS, f"invoice id={invoice.id} has paid={invoice.paid}")
    credit_notes = select_visible_credit_notes(context).filter_by(invoice_id=invoice.id, cancelled_at=None)
    if context.session.scalar(select(credit_notes.exists())):
        raise ConflictError(ErrorCode.INVOICE_HAS_CREDIT_NOTES, f"invoice id={invoice.id} has credit notes")


def cancel_invoice(context: CompanyContext, invoice_id: UUID) -> Invoice:
    context.require_permission(Permission.BOOKS_MANAGE)
    invoice = lock_invoice(context, invoice_id)
    if invoice.status == InvoiceStatus.CANCELLED:
        return invoice
    require_issued(invoice)
    if invoice.kind == InvoiceKind.INVOICE:
        require_cancellable(context, invoice)
        reopen_source_quote(context, invoice)
    invoice.status = InvoiceStatus.CANCELLED
    reverse_postings(context, RecordType.INVOICE, invoice.id)
    log_activity(context, Action.CANCELLED, describe_invoice(invoice))
    return invoice
