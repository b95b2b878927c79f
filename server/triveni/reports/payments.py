"""The payments report: invoice payments, advances, deposits, refunds and commission."""

from typing import Any

from sqlalchemy import Select, Subquery, select, union_all

from triveni.billing.models import AdvanceKind
from triveni.billing.receipts import list_receipt_sources, sum_receipts
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.pagination import build_page, select_page
from triveni.ledger.models import EntryAction
from triveni.records.models import RecordType
from triveni.reports.schemas import ReportQuery, ReportRow, ReportTable
from triveni.reports.tables import build_cells, build_column, build_figures, build_sort_order, resolve_period

SORT_KEYS = ("date", "created_at", "id")
RECORD_TYPES_BY_KIND = {
    RecordType.PAYMENT: RecordType.PAYMENT,
    AdvanceKind.ADVANCE: RecordType.ADVANCE,
    AdvanceKind.DEPOSIT: RecordType.ADVANCE,
    RecordType.COMMISSION: RecordType.POLICY,
}
PAYMENT_COLUMNS = [
    build_column("date", "date", "section"),
    build_column("party", "text", "title"),
    build_column("entry", "term"),
    build_column("invoice", "text"),
    build_column("mode", "term", "footnote"),
    build_column("reference", "text", "export_only"),
    build_column("tds", "money"),
    build_column("amount", "money", "amount"),
    # A column of its own, so that each column of an export sums to its figure.
    build_column("deposit", "money", "amount"),
]


def build_receipt_row(receipt: Any) -> ReportRow:
    is_deposit = receipt.kind == AdvanceKind.DEPOSIT
    cells = build_cells(
        receipt.date,
        receipt.party_name,
        f"{receipt.kind}_{EntryAction.REFUNDED}" if receipt.amount < 0 else receipt.kind,
        receipt.invoice_number,
        receipt.mode,
        receipt.ref,
        receipt.tds_amount or None,
        None if is_deposit else receipt.amount,
        receipt.amount if is_deposit else None,
    )
    return ReportRow(cells=cells, record_type=RECORD_TYPES_BY_KIND[receipt.kind], record_id=receipt.record_id)


def select_receipt_page(receipts: Subquery, query: ReportQuery) -> Select[Any]:
    return select_page(select(receipts), build_sort_order(receipts, *SORT_KEYS), query)


def build_payment_report(context: CompanyContext, query: ReportQuery) -> ReportTable:
    context.require_permission(Permission.BOOKS_MANAGE)
    sources = list_receipt_sources(context, *resolve_period(context, query))
    # Each table is paged by its own index first. PostgreSQL would otherwise sort the whole union.
    receipts = union_all(*(select_receipt_page(source, query) for source in sources)).subquery()
    rows = context.session.execute(select_receipt_page(receipts, query)).all()
    page = build_page(rows, build_sort_order(receipts, *SORT_KEYS), query)
    totals = sum_receipts(context, sources)
    figures = {"received": totals.received, "tds": totals.tds}
    if totals.deposits:
        figures["net_deposits"] = totals.deposits
    return ReportTable(
        figures=build_figures(figures),
        breakdown=sorted(build_figures(totals.received_by_mode), key=lambda figure: figure.amount, reverse=True),
        columns=PAYMENT_COLUMNS,
        items=[build_receipt_row(receipt) for receipt in page.items],
        next_cursor=page.next_cursor,
    )
