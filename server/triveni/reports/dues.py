"""Today's dues per customer, by days overdue."""

import datetime as dt

from sqlalchemy import ColumnElement, func, select, true

from triveni.billing.models import AMOUNT_DUE, UNPAID_STATUSES, Invoice
from triveni.billing.visibility import select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.core.money import ZERO
from triveni.core.pagination import build_page, select_page
from triveni.customers.models import Customer
from triveni.records.models import RecordType
from triveni.reports.schemas import ReportQuery, ReportRow, ReportTable
from triveni.reports.tables import build_cells, build_column, build_figures, build_sort_order

SORT_KEYS = ("total", "customer_id")


def build_ageing_conditions(today: dt.date) -> dict[str, ColumnElement[bool]]:
    def match_overdue_days(min_days: int, max_days: int) -> ColumnElement[bool]:
        return Invoice.due_date.between(today - dt.timedelta(max_days), today - dt.timedelta(min_days))

    return {
        "not_yet_due": Invoice.due_date >= today,
        "1_to_30_days": match_overdue_days(1, 30),
        "31_to_60_days": match_overdue_days(31, 60),
        "61_to_90_days": match_overdue_days(61, 90),
        "over_90_days": Invoice.due_date < today - dt.timedelta(90),
    }


def build_dues_report(context: CompanyContext, query: ReportQuery) -> ReportTable:
    invoices = select_visible_invoices(context).where(Invoice.status.in_(UNPAID_STATUSES))
    conditions = build_ageing_conditions(context.today)
    ageing = invoices.with_only_columns(
        *(func.sum(AMOUNT_DUE).filter(condition).label(term) for term, condition in conditions.items())
    )
    amounts_by_age = {term: amount or ZERO for term, amount in context.session.execute(ageing).one()._asdict().items()}
    total = sum(amounts_by_age.values(), ZERO)

    dues = (
        invoices.with_only_columns(Invoice.customer_id, func.sum(AMOUNT_DUE).label("total"))
        .group_by(Invoice.customer_id)
        .subquery()
    )
    # Only the page's customers are named and aged.
    page_dues = select_page(select(dues), build_sort_order(dues, *SORT_KEYS, descending=True), query).subquery()
    page_ageing = ageing.where(Invoice.customer_id == page_dues.c.customer_id).lateral()
    order = build_sort_order(page_dues, *SORT_KEYS, descending=True)
    rows = context.session.execute(
        select(Customer.name, page_dues.c.customer_id, *page_ageing.c, page_dues.c.total)
        .join_from(page_dues, Customer, Customer.id == page_dues.c.customer_id)
        .join(page_ageing, true())
        .order_by(*order.clauses)
    ).all()
    page = build_page(rows, order, query)
    return ReportTable(
        figures=build_figures({"to_collect": total, "overdue": total - amounts_by_age["not_yet_due"]}),
        breakdown=build_figures(amounts_by_age) if total else [],
        columns=[
            build_column("customer", "text", "title"),
            *(build_column(term, "money") for term in conditions),
            build_column("total", "money", "amount"),
        ],
        items=[
            ReportRow(cells=build_cells(name, *amounts), record_type=RecordType.CUSTOMER, record_id=customer_id)
            for name, customer_id, *amounts in page.items
        ],
        next_cursor=page.next_cursor,
    )
