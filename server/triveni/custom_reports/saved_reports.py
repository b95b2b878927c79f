from uuid import UUID

from sqlalchemy import func

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode, ForbiddenError
from triveni.core.pagination import count_rows
from triveni.core.records import CreateResult, apply_changes, find_replay, lock_record
from triveni.custom_reports.aggregation import select_groups
from triveni.custom_reports.models import SavedReport
from triveni.custom_reports.schemas import ReportDefinition, SavedReportCreate, SavedReportRead, SavedReportUpdate
from triveni.custom_reports.visibility import select_visible_saved_reports

MAX_REPORT_COUNT_PER_MEMBER = 50


def can_edit_report(context: CompanyContext, report: SavedReport) -> bool:
    return report.created_by_id == context.user_id or context.has_permission(Permission.RECORD_DELETE)


def read_report(context: CompanyContext, report: SavedReport) -> SavedReportRead:
    return SavedReportRead(
        id=report.id,
        name=report.name,
        definition=report.definition,
        is_shared=report.is_shared,
        is_editable=can_edit_report(context, report),
    )


def list_reports(context: CompanyContext) -> list[SavedReportRead]:
    reports = select_visible_saved_reports(context).order_by(func.lower(SavedReport.name), SavedReport.id)
    return [read_report(context, report) for report in context.session.scalars(reports)]


def check_definition(context: CompanyContext, definition: ReportDefinition) -> None:
    """Building the statement checks the permission and every field, without running it."""
    select_groups(context, definition)


def create_report(context: CompanyContext, payload: SavedReportCreate) -> CreateResult[SavedReport]:
    reports = select_visible_saved_reports(context)
    if replay := find_replay(context, reports, payload.id):
        return replay
    check_definition(context, payload.definition)
    if count_rows(context.session, reports.filter_by(created_by_id=context.user_id)) >= MAX_REPORT_COUNT_PER_MEMBER:
        raise ConflictError(ErrorCode.LIMIT_REACHED, f"a member can save at most {MAX_REPORT_COUNT_PER_MEMBER} reports")
    report = SavedReport(id=payload.id, **payload.model_dump(mode="json", exclude={"id"}))
    context.insert_record(report)
    return CreateResult(report)


def lock_editable_report(context: CompanyContext, report_id: UUID) -> SavedReport:
    report = lock_record(context, select_visible_saved_reports(context), report_id)
    if not can_edit_report(context, report):
        raise ForbiddenError(ErrorCode.PERMISSION_DENIED, f"role={context.role} cannot change another member's report")
    return report


def update_report(context: CompanyContext, report_id: UUID, payload: SavedReportUpdate) -> SavedReport:
    report = lock_editable_report(context, report_id)
    if payload.definition:
        check_definition(context, payload.definition)
    apply_changes(report, payload.model_dump(mode="json", exclude_unset=True))
    return report


def delete_report(context: CompanyContext, report_id: UUID) -> None:
    context.session.delete(lock_editable_report(context, report_id))
