from typing import Annotated

from fastapi import APIRouter, Form, Query

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page, PageQuery
from triveni.core.uploads import read_upload
from triveni.imports import processing, queries, reminders, uploads
from triveni.imports.schemas import (
    ImportForm,
    ImportPreview,
    ImportRead,
    ImportReminders,
    ImportRowQuery,
    ImportRowRead,
    ImportSettings,
    ImportSummary,
    SheetChoice,
)
from triveni.runtime.dependencies import RuntimeDep
from triveni.runtime.resources import Runtime

router = APIRouter(prefix=f"{COMPANY_PATH}/imports", tags=["imports"], route_class=CompanyRoute)


def limit_parsing_rate(context: CompanyContext, runtime: Runtime) -> None:
    runtime.rate_limiter.count_attempt(runtime.settings.import_limit_per_user, f"import:{context.user_id}")


@router.get("")
def list_imports(context: CompanyContext, query: Annotated[PageQuery, Query()]) -> Page[ImportSummary]:
    return Page[ImportSummary].model_validate(queries.list_imports(context, query))


@router.post("", status_code=201)
def create_import(
    context: CompanyContext, runtime: RuntimeDep, form: Annotated[ImportForm, Form(media_type="multipart/form-data")]
) -> ImportRead:
    """Read an xlsx, xls or CSV file and suggest a column mapping. No record is created before `/commit`."""
    limit_parsing_rate(context, runtime)
    return queries.describe_import(context, uploads.create_import(context, form.entity, read_upload(form.file)))


@router.get("/{id}")
def get_import(context: CompanyContext, import_id: RecordId) -> ImportRead:
    return queries.describe_import(context, queries.get_import(context, import_id))


@router.patch("/{id}")
def update_import(context: CompanyContext, import_id: RecordId, payload: ImportSettings) -> ImportRead:
    return queries.describe_import(context, uploads.update_import(context, import_id, payload))


@router.delete("/{id}", status_code=204)
def discard_import(context: CompanyContext, import_id: RecordId) -> None:
    """Delete an import that has not been committed."""
    uploads.discard_import(context, import_id)


@router.post("/{id}/sheets", status_code=201)
def open_import_sheet(
    context: CompanyContext, runtime: RuntimeDep, import_id: RecordId, payload: SheetChoice
) -> ImportRead:
    limit_parsing_rate(context, runtime)
    return queries.describe_import(context, uploads.open_other_sheet(context, import_id, payload.sheet_name))


@router.get("/{id}/preview")
def preview_import(context: CompanyContext, import_id: RecordId) -> ImportPreview:
    return uploads.preview_import(context, import_id)


@router.post("/{id}/commit")
def commit_import(context: CompanyContext, import_id: RecordId, payload: ImportSettings | None = None) -> ImportRead:
    """Import the rows in the background, or continue a failed import."""
    return queries.describe_import(context, processing.commit_import(context, import_id, payload or ImportSettings()))


@router.get("/{id}/rows")
def list_import_rows(
    context: CompanyContext, import_id: RecordId, query: Annotated[ImportRowQuery, Query()]
) -> Page[ImportRowRead]:
    """List the refused or the skipped rows."""
    rows = queries.list_unimported_rows(context, queries.get_import(context, import_id), query)
    return Page[ImportRowRead].model_validate(rows)


@router.get("/{id}/reminders")
def get_import_reminders(context: CompanyContext, import_id: RecordId) -> ImportReminders:
    return reminders.count_reminders(context, queries.get_import(context, import_id))


@router.post("/{id}/reminders")
def start_import_reminders(context: CompanyContext, import_id: RecordId) -> ImportRead:
    return queries.describe_import(context, reminders.start_reminders(context, import_id))
