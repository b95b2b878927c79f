"""The statuses that an invoice has between issue and cancellation."""

from decimal import Decimal

from triveni.billing.models import Invoice, InvoiceStatus
from triveni.core.errors import ConflictError, ErrorCode


def get_settlement_status(total: Decimal, paid: Decimal) -> InvoiceStatus:
    if paid == total:
        return InvoiceStatus.PAID
    return InvoiceStatus.PARTIAL if paid > 0 else InvoiceStatus.ISSUED


def is_issued(invoice: Invoice) -> bool:
    return invoice.status not in (InvoiceStatus.DRAFT, InvoiceStatus.CANCELLED)


def require_issued(invoice: Invoice) -> None:
    if not is_issued(invoice):
        raise ConflictError(ErrorCode.INVOICE_NOT_ISSUED, f"invoice id={invoice.id} has status={invoice.status}")
