import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import selectinload

from triveni.billing.models import AMOUNT_DUE, UNPAID_STATUSES, Invoice, Payment
from triveni.billing.receipts import list_receipt_sources, sum_receipts
from triveni.billing.schemas import Dues, InvoiceQuery, InvoiceSort, PaymentQuery
from triveni.billing.search import build_invoice_search, match_invoice_search
from triveni.billing.visibility import (
    select_visible_invoices,
    select_visible_invoices_and_quotes,
    select_visible_payments,
)
from triveni.companies.context import CompanyContext
from triveni.core.money import ZERO
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import get_record, lock_record

INVOICE_SORT_ORDERS = {
    InvoiceSort.NEWEST: SortOrder(Invoice.date, Invoice.created_at, Invoice.id, descending=True),
    InvoiceSort.DUE_DATE: SortOrder(Invoice.due_date, Invoice.id),
}
PAYMENT_SORT_ORDER = SortOrder(Payment.date, Payment.created_at, Payment.id, descending=True)


def select_invoices_with_lines(context: CompanyContext) -> Select[Invoice]:
    return select_visible_invoices_and_quotes(context).options(selectinload(Invoice.lines))


def get_invoice(context: CompanyContext, invoice_id: UUID) -> Invoice:
    return get_record(context, select_invoices_with_lines(context), invoice_id)


def lock_invoice(context: CompanyContext, invoice_id: UUID) -> Invoice:
    return lock_record(context, select_invoices_with_lines(context), invoice_id)


def select_listed_invoices(context: CompanyContext, query: InvoiceQuery) -> Select[Invoice]:
    invoices = select_invoices_with_lines(context).where(Invoice.kind == query.kind)
    if query.lead_id:
        invoices = invoices.where(Invoice.lead_id == query.lead_id)
    if query.q:
        invoices = invoices.where(build_invoice_search(context, query.kind, query.q).condition)
    if query.status:
        invoices = invoices.where(Invoice.status.in_(query.status))
    if query.customer_id:
        invoices = invoices.where(Invoice.customer_id == query.customer_id)
    if query.due_by:
        invoices = invoices.where(Invoice.status.in_(UNPAID_STATUSES), Invoice.due_date <= query.due_by)
    return invoices


def list_invoices(context: CompanyContext, query: InvoiceQuery) -> RowPage[Invoice]:
    return fetch_page(context.session, select_listed_invoices(context, query), INVOICE_SORT_ORDERS[query.sort], query)


def get_payment(context: CompanyContext, payment_id: UUID) -> Payment:
    return get_record(context, select_visible_payments(context), payment_id)


def select_listed_payments(context: CompanyContext, query: PaymentQuery) -> Select[Payment]:
    payments = select_visible_payments(context)
    if query.q:
        payments = payments.where(match_invoice_search(context, Payment.invoice_id, query.q))
    if query.customer_id:
        payments = payments.where(Payment.invoice_id.in_(select(Invoice.id).filter_by(customer_id=query.customer_id)))
    if query.invoice_id:
        payments = payments.where(Payment.invoice_id == query.invoice_id)
    if query.start_date:
        payments = payments.where(Payment.date >= query.start_date)
    if query.end_date:
        payments = payments.where(Payment.date <= query.end_date)
    return payments


def list_payments(context: CompanyContext, query: PaymentQuery) -> RowPage[Payment]:
    return fetch_page(context.session, select_listed_payments(context, query), PAYMENT_SORT_ORDER, query)


def summarize_dues(context: CompanyContext, customer_id: UUID | None = None) -> Dues:
    invoices = select_visible_invoices(context).where(Invoice.status.in_(UNPAID_STATUSES))
    if customer_id:
        invoices = invoices.where(Invoice.customer_id == customer_id)
    amount_due = func.sum(AMOUNT_DUE)
    invoice_count, amount, overdue_amount = context.session.execute(
        invoices.with_only_columns(func.count(), amount_due, amount_due.filter(Invoice.due_date < context.today))
    ).one()
    return Dues(invoice_count=invoice_count, amount=amount or ZERO, overdue_amount=overdue_amount or ZERO)


def sum_money_received(context: CompanyContext, start_date: dt.date, end_date: dt.date) -> Decimal:
    """Return the invoice payments, advances and commission received, less refunds."""
    return sum_receipts(context, list_receipt_sources(context, start_date, end_date)).received
