"""Today's dues per customer, by days overdue."""

import datetime as dt
from typing import Any

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Bundle

from triveni.billing.models import AMOUNT_DUE, UNPAID_STATUSES, Invoice
from triveni.billing.visibility import select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.core.money import ZERO
from triveni.core.pagination import SortOrder, fetch_page
from triveni.customers.models import Customer
from triveni.records.models import RecordType
from triveni.reports.schemas import ReportQuery, ReportRow, ReportTable
from triveni.reports.tables import build_cells, build_column, build_figures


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
    buckets = [
        func.sum(AMOUNT_DUE).filter(condition).label(term)
        for term, condition in build_ageing_conditions(context.today).items()
    ]
    bucket_totals = context.session.execute(invoices.with_only_columns(*buckets)).mappings().one()
    ageing = {bucket.name: bucket_totals[bucket.name] or ZERO for bucket in buckets}
    total = sum(ageing.values(), ZERO)

    dues = (
        invoices.with_only_columns(Invoice.customer_id, *buckets, func.sum(AMOUNT_DUE).label("total"))
        .group_by(Invoice.customer_id)
        .subquery()
    )
    customer_dues: Select[Any] = select(Bundle("dues", Customer.name, *dues.c)).join_from(
        dues, Customer, Customer.id == dues.c.customer_id
    )
    sort_columns: list[Any] = [dues.c.total, dues.c.customer_id]
    page = fetch_page(context.session, customer_dues, SortOrder(*sort_columns, descending=True), query)
    return ReportTable(
        figures=build_figures({"to_collect": total, "overdue": total - ageing["not_yet_due"]}),
        breakdown=build_figures(ageing) if total else [],
        columns=[
            build_column("customer", "text", "title"),
            *(build_column(term, "money") for term in ageing),
            build_column("total", "money", "amount"),
        ],
        items=[
            ReportRow(cells=build_cells(name, *amounts), record_type=RecordType.CUSTOMER, record_id=customer_id)
            for name, customer_id, *amounts in page.items
        ],
        next_cursor=page.next_cursor,
    )
