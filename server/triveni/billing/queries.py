import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, select, union_all
from sqlalchemy.orm import selectinload

from triveni.billing.models import AMOUNT_DUE, UNPAID_STATUSES, Invoice, Payment
from triveni.billing.schemas import Dues, InvoiceQuery, InvoiceSort, PaymentQuery
from triveni.billing.visibility import (
    select_visible_invoices,
    select_visible_invoices_and_quotes,
    select_visible_payments,
)
from triveni.companies.context import CompanyContext
from triveni.core.money import ZERO
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import get_record, lock_record
from triveni.core.text_search import match_search_results, match_search_text
from triveni.customers.models import Customer
from triveni.leads.models import Lead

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


def match_invoice_search(
    context: CompanyContext, invoice_id: SQLColumnExpression[UUID], search_text: str
) -> ColumnElement[bool]:
    """Match by number, customer or lead. A union, unlike OR, lets each branch use its own index."""
    invoice_ids = select(Invoice.id).where(Invoice.company_id == context.company.id)
    matching_ids = union_all(
        invoice_ids.where(Invoice.number.icontains(search_text, autoescape=True)),
        invoice_ids.join(Customer).where(match_search_text(Customer.search_text, search_text)),
        invoice_ids.join(Lead).where(match_search_text(Lead.search_text, search_text)),
    )
    return match_search_results(context.session, invoice_id, matching_ids)


def select_listed_invoices(context: CompanyContext, query: InvoiceQuery) -> Select[Invoice]:
    invoices = select_invoices_with_lines(context).where(Invoice.kind == query.kind)
    if query.lead_id:
        invoices = invoices.where(Invoice.lead_id == query.lead_id)
    if query.q:
        invoices = invoices.where(match_invoice_search(context, Invoice.id, query.q))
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


def sum_payments(context: CompanyContext, start_date: dt.date, end_date: dt.date) -> Decimal:
    payments = select_visible_payments(context).where(
        Payment.date.between(start_date, end_date), Payment.reversed_at.is_(None)
    )
    return context.session.scalar(payments.with_only_columns(func.sum(Payment.amount))) or ZERO
