"""The equipment that customers had during a period, and the rent that is not billed yet."""

from decimal import Decimal

from sqlalchemy import Select, func, or_
from sqlalchemy.orm import joinedload, selectinload

from triveni.billing.schemas import Party
from triveni.companies.context import CompanyContext
from triveni.core.money import ZERO
from triveni.core.pagination import SortOrder, fetch_page
from triveni.customers.service import get_customer
from triveni.records.models import RecordType
from triveni.rental.invoicing.queries import list_pending_billing
from triveni.rental.invoicing.schemas import PendingBillingQuery, PendingCharge
from triveni.rental.models import Asset, Basis, Challan, ChallanActionKind, ChallanLine, ChallanStatus
from triveni.rental.visibility import select_visible_lines
from triveni.reports.schemas import ReportQuery, ReportRow, ReportTable
from triveni.reports.tables import build_cells, build_column, build_figures, resolve_period

DELIVERY_ORDER = SortOrder(ChallanLine.start_date, ChallanLine.challan_id, ChallanLine.line_index)
END_TERMS = {
    ChallanActionKind.RETURN: "returned",
    ChallanActionKind.REPLACE: "replaced",
    ChallanActionKind.UPGRADE: "upgraded",
}


def build_equipment_row(line: ChallanLine) -> ReportRow:
    cells = build_cells(
        line.asset.model,
        line.asset.serial,
        line.challan.customer_name,
        line.challan.number,
        ", ".join(line.accessories) or None,
        line.start_date,
        line.end_date,
        END_TERMS[line.end_reason] if line.end_reason else "on_rent",
        line.basis,
        line.rate,
    )
    return ReportRow(cells=cells, record_type=RecordType.CHALLAN, record_id=line.challan_id)


def sum_open_lines(context: CompanyContext, lines: Select[ChallanLine]) -> dict[str, Decimal]:
    monthly_rent, equipment_value = context.session.execute(
        lines.join(ChallanLine.asset)
        .where(ChallanLine.end_date.is_(None))
        .with_only_columns(
            func.sum(ChallanLine.rate).filter(ChallanLine.basis == Basis.MONTHLY), func.sum(Asset.declared_value)
        )
    ).one()
    return {"monthly_rent": monthly_rent or ZERO, "value_on_rent": equipment_value or ZERO}


def build_equipment_report(context: CompanyContext, query: ReportQuery) -> ReportTable:
    period = resolve_period(context, query)
    customer = get_customer(context, query.customer_id) if query.customer_id else None
    lines = select_visible_lines(context).where(
        Challan.status != ChallanStatus.CANCELLED,
        ChallanLine.start_date <= period.end_date,
        or_(ChallanLine.end_date.is_(None), ChallanLine.end_date >= period.start_date),
    )
    if customer:
        lines = lines.where(Challan.customer_id == customer.id)
    loaded_lines = lines.options(joinedload(ChallanLine.asset, innerjoin=True), selectinload(ChallanLine.challan))
    page = fetch_page(context.session, loaded_lines, DELIVERY_ORDER, query)
    return ReportTable(
        party=Party.model_validate(customer) if customer else None,
        figures=build_figures(sum_open_lines(context, lines)),
        columns=[
            build_column("model", "text", "title"),
            build_column("serial", "text", "title"),
            build_column("customer", "text", "export_only" if customer else "detail"),
            build_column("challan", "text", "detail" if customer else "export_only"),
            build_column("accessories", "text", "export_only"),
            build_column("delivered_on", "date"),
            build_column("returned_on", "date", "export_only"),
            build_column("status", "term"),
            build_column("basis", "term", "footnote"),
            build_column("rate", "money", "amount"),
        ],
        items=[build_equipment_row(line) for line in page.items],
        next_cursor=page.next_cursor,
    )


def build_pending_row(customer_name: str, charge: PendingCharge) -> ReportRow:
    cells = build_cells(
        customer_name,
        charge.challan_number,
        charge.model,
        charge.serial,
        charge.first_day,
        charge.last_day,
        charge.day_count,
        charge.basis,
        charge.rate,
        charge.amount,
    )
    return ReportRow(cells=cells, record_type=RecordType.CHALLAN, record_id=charge.challan_id)


def build_pending_billing_report(context: CompanyContext, query: ReportQuery) -> ReportTable:
    """`endDate` is the last day to bill. A page has the charges of `limit` customers."""
    billing_query = PendingBillingQuery(
        period_end=resolve_period(context, query).end_date, customer_id=query.customer_id, cursor=query.cursor
    )
    billing = list_pending_billing(context, billing_query.model_copy(update={"limit": query.limit}))
    return ReportTable(
        figures=build_figures({"not_billed_yet": billing.amount}),
        columns=[
            build_column("customer", "text", "title"),
            *(build_column(term, "text") for term in ("challan", "model", "serial")),
            build_column("first_day", "date"),
            build_column("last_day", "date"),
            build_column("days", "number"),
            build_column("basis", "term"),
            build_column("rate", "money"),
            build_column("amount", "money", "amount"),
        ],
        items=[build_pending_row(item.customer_name, charge) for item in billing.items for charge in item.charges],
        next_cursor=billing.next_cursor,
    )
