"""Issuing and cancelling invoices. Both can be repeated safely after a lost response."""

from uuid import UUID

from triveni.activity.models import Action
from triveni.activity.service import log_activity
from triveni.billing.drafts import describe_invoice, recalculate_draft, require_draft
from triveni.billing.models import Invoice, InvoiceStatus
from triveni.billing.numbering import allocate_number
from triveni.billing.queries import lock_invoice
from triveni.billing.schemas import Party
from triveni.billing.settlement import get_settlement_status, is_issued, require_issued
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode
from triveni.customers.service import retain_customer
from triveni.ledger.models import Account
from triveni.ledger.service import Posting, post_transaction, reverse_postings
from triveni.records.models import RecordType


def build_invoice_postings(invoice: Invoice) -> list[Posting]:
    return [
        Posting(Account.RECEIVABLES, debit=invoice.total, customer_id=invoice.customer_id),
        Posting(Account.SALES, credit=invoice.taxable),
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
    customer = retain_customer(context, invoice.customer_id)
    recalculate_draft(context.company, invoice)
    invoice.number = allocate_number(context, invoice.kind, context.company.invoice_prefix, invoice.date)
    invoice.status = get_settlement_status(invoice.total, invoice.paid)
    invoice.seller = Party.model_validate(context.company).model_dump()
    invoice.buyer = Party.model_validate(customer).model_dump()
    post_transaction(context, RecordType.INVOICE, invoice.id, invoice.date, build_invoice_postings(invoice))
    log_activity(context, Action.ISSUED, describe_invoice(invoice))
    return invoice


def cancel_invoice(context: CompanyContext, invoice_id: UUID) -> Invoice:
    context.require_permission(Permission.BOOKS_MANAGE)
    invoice = lock_invoice(context, invoice_id)
    if invoice.status == InvoiceStatus.CANCELLED:
        return invoice
    require_issued(invoice)
    if invoice.paid > 0:
        raise ConflictError(ErrorCode.INVOICE_HAS_PAYMENTS, f"invoice id={invoice.id} has paid={invoice.paid}")
    invoice.status = InvoiceStatus.CANCELLED
    reverse_postings(context, RecordType.INVOICE, invoice.id)
    log_activity(context, Action.CANCELLED, describe_invoice(invoice))
    return invoice
