from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page
from triveni.custom_reports import aggregation, catalog, drill_down, saved_reports
from triveni.custom_reports.schemas import (
    ReportCatalog,
    ReportDefinition,
    ReportRecord,
    ReportRecordQuery,
    ReportResult,
    SavedReportCreate,
    SavedReportList,
    SavedReportRead,
    SavedReportUpdate,
)

router = APIRouter(prefix=COMPANY_PATH, tags=["custom reports"], route_class=CompanyRoute)


@router.get("/report-catalog")
def get_report_catalog(context: CompanyContext) -> ReportCatalog:
    return catalog.build_catalog(context)


@router.get("/report-result")
def compute_report(context: CompanyContext, definition: Annotated[ReportDefinition, Query()]) -> ReportResult:
    return aggregation.compute_report(context, definition)


@router.get("/report-records")
def list_report_records(context: CompanyContext, query: Annotated[ReportRecordQuery, Query()]) -> Page[ReportRecord]:
    return drill_down.list_report_records(context, query)


@router.get("/saved-reports")
def list_saved_reports(context: CompanyContext) -> SavedReportList:
    return SavedReportList(items=saved_reports.list_reports(context))


@router.post("/saved-reports", status_code=201)
def create_saved_report(context: CompanyContext, payload: SavedReportCreate, response: Response) -> SavedReportRead:
    result = saved_reports.create_report(context, payload)
    response.status_code = result.status
    return saved_reports.read_report(context, result.record)


@router.patch("/saved-reports/{id}")
def update_saved_report(context: CompanyContext, report_id: RecordId, payload: SavedReportUpdate) -> SavedReportRead:
    return saved_reports.read_report(context, saved_reports.update_report(context, report_id, payload))


@router.delete("/saved-reports/{id}", status_code=204)
def delete_saved_report(context: CompanyContext, report_id: RecordId) -> None:
    saved_reports.delete_report(context, report_id)
