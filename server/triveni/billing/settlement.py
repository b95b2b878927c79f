"""The statuses that an invoice has between issue and cancellation."""

import datetime as dt
from decimal import Decimal

from triveni.billing.models import ISSUED_STATUSES, Invoice, InvoiceStatus
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError


def get_settlement_status(invoice: Invoice) -> InvoiceStatus:
    if invoice.paid + invoice.credited == invoice.total:
        return InvoiceStatus.PAID
    return InvoiceStatus.PARTIAL if invoice.paid > 0 else InvoiceStatus.ISSUED


def add_settled_amount(invoice: Invoice, amount: Decimal) -> None:
    invoice.paid += amount
    invoice.status = get_settlement_status(invoice)


def add_credited_amount(invoice: Invoice, amount: Decimal) -> None:
    invoice.credited += amount
    invoice.status = get_settlement_status(invoice)


def require_amount_due(invoice: Invoice, settled_amount: Decimal) -> None:
    require_issued(invoice)
    if settled_amount > invoice.amount_due:
        raise ConflictError(
            ErrorCode.OVERPAYMENT, f"settled_amount={settled_amount} exceeds amount_due={invoice.amount_due}"
        )


def check_settlement_date(date: dt.date, min_date: dt.date) -> None:
    if date < min_date:
        raise InvalidInputError({"date": FieldErrorCode.DATE_TOO_EARLY}, f"date={date} is before min_date={min_date}")


def is_issued(invoice: Invoice) -> bool:
    return invoice.status in ISSUED_STATUSES


def require_issued(invoice: Invoice) -> None:
    if not is_issued(invoice):
        raise ConflictError(ErrorCode.INVOICE_NOT_ISSUED, f"invoice id={invoice.id} has status={invoice.status}")
