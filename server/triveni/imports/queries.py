from uuid import UUID

from sqlalchemy import select

from triveni.companies.context import CompanyContext
from triveni.core.pagination import PageQuery, RowPage, SortOrder, fetch_page
from triveni.core.records import get_record
from triveni.imports.models import Import, UnimportedRow
from triveni.imports.plans import load_plan
from triveni.imports.schemas import ImportRead, ImportRowQuery, ImportSummary
from triveni.imports.visibility import select_visible_imports

NEWEST_FIRST = SortOrder(Import.created_at, Import.id, descending=True)
SHEET_ORDER = SortOrder(UnimportedRow.row_number)


def list_imports(context: CompanyContext, query: PageQuery) -> RowPage[Import]:
    return fetch_page(context.session, select_visible_imports(context), NEWEST_FIRST, query)


def get_import(context: CompanyContext, import_id: UUID) -> Import:
    return get_record(context, select_visible_imports(context), import_id)


def list_unimported_rows(context: CompanyContext, record: Import, query: ImportRowQuery) -> RowPage[UnimportedRow]:
    rows = select(UnimportedRow).filter_by(import_id=record.id, outcome=query.outcome)
    return fetch_page(context.session, rows, SHEET_ORDER, query)


def describe_import(context: CompanyContext, record: Import) -> ImportRead:
    plan = load_plan(context, record)
    details = {
        "missing_fields": plan.list_missing_keys(),
        "can_open_sheets": record.has_workbook and record.created_by_id == context.user_id,
        "errors": list_unimported_rows(context, record, ImportRowQuery()).items,
    }
    return ImportRead.model_validate(ImportSummary.model_validate(record).model_dump() | vars(plan) | details)
