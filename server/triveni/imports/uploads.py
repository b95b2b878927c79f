"""Stores the rows of an uploaded sheet, and previews what they would become."""

from collections import Counter
from uuid import UUID

from triveni.companies.context import CompanyContext
from triveni.core.bulk_copy import copy_rows
from triveni.core.errors import ConflictError, ErrorCode, NotFoundError
from triveni.core.records import get_record, lock_record
from triveni.core.uploads import Upload
from triveni.imports.evaluation import RowResult, evaluate_rows
from triveni.imports.fields import list_fields
from triveni.imports.files.sheets import SheetRow
from triveni.imports.files.tables import read_table
from triveni.imports.headers import suggest_mapping, suggest_options
from triveni.imports.models import Import, ImportBatch, ImportEntity, ImportStatus, RowOutcome
from triveni.imports.plans import apply_settings, load_plan, require_import_permission
from triveni.imports.schemas import ImportPreview, ImportSettings, PreviewRow
from triveni.imports.visibility import select_visible_imports

BATCH_ROW_COUNT = 1000
PREVIEW_ROW_COUNT = 3


def create_import(
    context: CompanyContext, entity: ImportEntity, upload: Upload, sheet_name: str | None = None
) -> Import:
    require_import_permission(context, entity)
    fields = list_fields(context, entity)
    table = read_table(upload.content, fields, sheet_name)
    mapping = suggest_mapping(fields, table.columns)
    record = Import(
        entity=entity,
        status=ImportStatus.PREVIEW,
        file_name=upload.file_name,
        sheet_name=table.sheet_name,
        other_sheet_names=table.other_sheet_names,
        workbook=upload.content if table.other_sheet_names else None,
        columns=[column.model_dump(mode="json") for column in table.columns],
        mapping=mapping,
        options=suggest_options(mapping, table.columns).model_dump(mode="json"),
        row_count=len(table.rows),
    )
    context.insert_record(record)
    batches = [
        {
            "import_id": record.id,
            "company_id": record.company_id,
            "batch_index": batch_index,
            "pending_rows": table.rows[start_index : start_index + BATCH_ROW_COUNT],
        }
        for batch_index, start_index in enumerate(range(0, len(table.rows), BATCH_ROW_COUNT))
    ]
    copy_rows(context.session, ImportBatch, batches)
    return record


def open_other_sheet(context: CompanyContext, import_id: UUID, sheet_name: str) -> Import:
    """Start a new import from the same workbook. It replaces `import_id` if that is still a preview."""
    record = lock_record(context, select_visible_imports(context), import_id)
    # The other sheets were never imported, so only the member who uploaded them may read them.
    if record.workbook is None or record.created_by_id != context.user_id:
        raise NotFoundError(f"Import id={import_id} has no stored workbook of the caller")
    new_record = create_import(context, record.entity, Upload(record.file_name, record.workbook), sheet_name)
    if record.status == ImportStatus.PREVIEW:
        context.session.delete(record)
    return new_record


def require_preview(record: Import) -> None:
    if record.status != ImportStatus.PREVIEW:
        raise ConflictError(ErrorCode.IMPORT_STARTED, f"Import id={record.id} has status={record.status}")


def update_import(context: CompanyContext, import_id: UUID, settings: ImportSettings) -> Import:
    record = lock_record(context, select_visible_imports(context), import_id)
    require_preview(record)
    apply_settings(context, record, settings)
    return record


def discard_import(context: CompanyContext, import_id: UUID) -> None:
    record = lock_record(context, select_visible_imports(context), import_id)
    require_preview(record)
    context.session.delete(record)


def build_preview_row(result: RowResult) -> PreviewRow:
    values = result.values if result.outcome == RowOutcome.CREATED else {}
    return PreviewRow(
        row_number=result.row.number,
        outcome=result.outcome,
        cells=result.row.cells,
        problems=result.problems,
        values={key: ", ".join(value) if isinstance(value, list) else str(value) for key, value in values.items()},
    )


def preview_import(context: CompanyContext, import_id: UUID) -> ImportPreview:
    record = get_record(context, select_visible_imports(context), import_id)
    require_preview(record)
    plan = load_plan(context, record)
    first_batch = context.session.get_one(ImportBatch, (import_id, 0))
    results, _ = evaluate_rows(context, plan, [SheetRow(*row) for row in first_batch.pending_rows or []])
    counts: Counter[RowOutcome] = Counter()
    rows = []
    for result in results:
        counts[result.outcome] += 1
        if counts[result.outcome] <= PREVIEW_ROW_COUNT:
            rows.append(build_preview_row(result))
    return ImportPreview(
        checked_count=len(results),
        created_count=counts[RowOutcome.CREATED],
        skipped_count=counts[RowOutcome.SKIPPED],
        refused_count=counts[RowOutcome.REFUSED],
        rows=rows,
    )
