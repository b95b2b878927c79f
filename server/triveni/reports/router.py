from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute
from triveni.core.schemas import Date
from triveni.reports import service
from triveni.reports.financial_statements import calculate_balance_sheet
from triveni.reports.gstr1.workbook import build_gstr1_workbook
from triveni.reports.schemas import (
    BalanceSheet,
    Gstr1Workbook,
    PeriodQuery,
    ReportFilter,
    ReportName,
    ReportQuery,
    ReportTable,
)

router = APIRouter(prefix=COMPANY_PATH, tags=["reports"], route_class=CompanyRoute)


@router.get("/reports/balance-sheet")
def get_balance_sheet(
    context: CompanyContext, as_of: Annotated[Date | None, Query(alias="asOf")] = None
) -> BalanceSheet:
    return calculate_balance_sheet(context, as_of or context.today)


@router.get("/reports/gstr1")
def get_gstr1_workbook(context: CompanyContext, query: Annotated[PeriodQuery, Query()]) -> Gstr1Workbook:
    return build_gstr1_workbook(context, query)


@router.get("/report-tables/{name}")
def get_report_table(context: CompanyContext, name: ReportName, query: Annotated[ReportQuery, Query()]) -> ReportTable:
    return service.REPORT_BUILDERS[name](context, query)


@router.get("/report-tables/{name}/export")
def export_report_table(
    context: CompanyContext, name: ReportName, query: Annotated[ReportFilter, Query()]
) -> ReportTable:
    return service.build_whole_report(context, name, query, service.MAX_EXPORTED_ROW_COUNT)


@router.get("/report-tables/{name}/document", response_class=HTMLResponse)
def get_report_document(
    context: CompanyContext, name: ReportName, query: Annotated[ReportFilter, Query()]
) -> HTMLResponse:
    return service.render_report(context, name, query)
