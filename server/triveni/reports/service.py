"""Serves each report as a page, as a whole table for a spreadsheet, and as a printable document."""

from collections.abc import Callable

from fastapi.responses import HTMLResponse

from triveni.billing.documents.layout import Heading
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode
from triveni.core.formatting import format_date
from triveni.reports.dues import build_dues_report
from triveni.reports.expenses import build_expense_report
from triveni.reports.financial_statements import build_balance_sheet, build_profit_and_loss, build_trial_balance
from triveni.reports.gst_summary import build_gst_summary
from triveni.reports.ledgers import build_ledger, build_statement
from triveni.reports.payments import build_payment_report
from triveni.reports.printing import format_term, render_table
from triveni.reports.rentals import build_equipment_report, build_pending_billing_report
from triveni.reports.schemas import ReportFilter, ReportName, ReportQuery, ReportTable
from triveni.reports.tables import resolve_period

MAX_EXPORTED_ROW_COUNT = 20_000
MAX_PRINTED_ROW_COUNT = 3_000

REPORT_BUILDERS: dict[ReportName, Callable[[CompanyContext, ReportQuery], ReportTable]] = {
    ReportName.BALANCE_SHEET: build_balance_sheet,
    ReportName.DUES: build_dues_report,
    ReportName.EQUIPMENT: build_equipment_report,
    ReportName.EXPENSES: build_expense_report,
    ReportName.GST_SUMMARY: build_gst_summary,
    ReportName.LEDGER: build_ledger,
    ReportName.PAYMENTS: build_payment_report,
    ReportName.PENDING_BILLING: build_pending_billing_report,
    ReportName.PROFIT_AND_LOSS: build_profit_and_loss,
    ReportName.STATEMENT: build_statement,
    ReportName.TRIAL_BALANCE: build_trial_balance,
}


def build_whole_report(
    context: CompanyContext, name: ReportName, report_filter: ReportFilter, max_row_count: int
) -> ReportTable:
    # One customer's statement or equipment is not a bulk export.
    if name != ReportName.STATEMENT and not (name == ReportName.EQUIPMENT and report_filter.customer_id):
        context.require_permission(Permission.BOOKS_MANAGE)
    query = ReportQuery(**report_filter.model_dump()).model_copy(update={"limit": max_row_count})
    table = REPORT_BUILDERS[name](context, query)
    if table.next_cursor or len(table.items) > max_row_count:
        raise ConflictError(ErrorCode.REPORT_TOO_LARGE, f"report name={name} exceeds max_row_count={max_row_count}")
    return table


def describe_period(context: CompanyContext, name: ReportName, report_filter: ReportFilter) -> str:
    period = resolve_period(context, report_filter)
    if name == ReportName.DUES:
        return f"As of {format_date(context.today)}"
    if name == ReportName.PENDING_BILLING:
        return f"Up to {format_date(period.end_date)}"
    if name == ReportName.BALANCE_SHEET:
        return f"As of {format_date(period.end_date)}"
    return f"{format_date(period.start_date)} to {format_date(period.end_date)}"


def render_report(context: CompanyContext, name: ReportName, report_filter: ReportFilter) -> HTMLResponse:
    table = build_whole_report(context, name, report_filter, MAX_PRINTED_ROW_COUNT)
    title = format_term(name)
    if name == ReportName.LEDGER and report_filter.account:
        title = f"{title}: {format_term(report_filter.account)}"
    return render_table(context.company, Heading(title, describe_period(context, name, report_filter)), table)
