"""Imports one batch per job. A batch's records, counts and next job commit together, so a killed job loses nothing."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from triveni.companies.context import CompanyContext, build_member_context
from triveni.companies.memberships import find_membership
from triveni.core.bulk_copy import copy_rows
from triveni.core.context import Context
from triveni.core.errors import ApiError, ErrorCode, FieldErrorCode, ForbiddenError, InvalidInputError
from triveni.core.outbox import enqueue_job
from triveni.core.records import lock_record
from triveni.imports.evaluation import RowResult, evaluate_rows
from triveni.imports.files.sheets import SheetRow
from triveni.imports.importers.customer_linking import is_linked_by_name
from triveni.imports.models import Import, ImportBatch, ImportReminderStatus, ImportStatus, RowOutcome, UnimportedRow
from triveni.imports.plans import apply_settings, load_plan, require_import_permission
from triveni.imports.schemas import ImportSettings
from triveni.imports.statistics import refresh_statistics
from triveni.imports.visibility import select_visible_imports

IMPORT_BATCH_JOB = "imports.import_batch"


def enqueue_next_batch(context: Context, record: Import) -> None:
    enqueue_job(context, IMPORT_BATCH_JOB, {"id": str(record.id)})


def commit_import(context: CompanyContext, import_id: UUID, settings: ImportSettings) -> Import:
    """Start a preview, or continue a failed import with its stored settings. A repeated request has no effect."""
    record = lock_record(context, select_visible_imports(context), import_id)
    if record.status == ImportStatus.PREVIEW:
        plan = apply_settings(context, record, settings)
        if missing_keys := plan.list_missing_keys():
            raise InvalidInputError(
                {f"mapping.{key}": FieldErrorCode.REQUIRED for key in missing_keys},
                f"fields={missing_keys} have neither a column nor a default",
            )
    if record.status in (ImportStatus.PREVIEW, ImportStatus.FAILED) and not record.is_purged:
        record.status, record.failure_code = ImportStatus.RUNNING, None
        enqueue_next_batch(context, record)
    return record


def find_pending_batch(context: Context, record: Import) -> ImportBatch | None:
    batches = select(ImportBatch).where(ImportBatch.import_id == record.id, ImportBatch.pending_rows.is_not(None))
    return context.session.scalar(batches.order_by(ImportBatch.is_deferred, ImportBatch.batch_index).limit(1))


def store_results(context: Context, record: Import, results: Sequence[RowResult]) -> None:
    counts = Counter(result.outcome for result in results)
    record.created_count += counts[RowOutcome.CREATED]
    record.skipped_count += counts[RowOutcome.SKIPPED]
    record.refused_count += counts[RowOutcome.REFUSED]
    unimported_rows = [
        {
            "import_id": record.id,
            "company_id": record.company_id,
            "outcome": result.outcome,
            "row_number": result.row.number,
            "cells": result.row.cells,
            "problems": [problem.model_dump(mode="json") for problem in result.problems],
        }
        for result in results
        if result.outcome != RowOutcome.CREATED
    ]
    copy_rows(context.session, UnimportedRow, unimported_rows)


def import_batch(context: CompanyContext, record: Import, batch: ImportBatch) -> None:
    require_import_permission(context, record.entity)
    # Without the lock, two imports of one file would each find no existing record and both create it.
    context.acquire_lock(f"imports:{record.company_id}")
    refresh_statistics(context, record.entity, batch.batch_index)
    plan = load_plan(context, record)
    rows: list[SheetRow] = []
    deferred_rows: list[SheetRow] = []
    for row in (SheetRow(*row) for row in batch.pending_rows or []):
        is_deferred = not batch.is_deferred and is_linked_by_name(plan, row)
        (deferred_rows if is_deferred else rows).append(row)
    results, importer = evaluate_rows(context, plan, rows)
    insertion = importer.insert_records()
    if held_ids := insertion.list_held_ids():
        batch.held_record_ids = [*batch.held_record_ids, *held_ids]
        record.reminder_status = ImportReminderStatus.HELD
    batch.pending_rows, batch.is_deferred = deferred_rows or None, True
    record.new_customer_count += len(insertion.new_customers)
    store_results(context, record, results)


def load_uploader_context(context: Context, record: Import) -> CompanyContext:
    """The job acts as the member who uploaded the file, with the role that they have now."""
    membership = find_membership(context, record.company_id, record.created_by_id)
    if membership is None or not membership.active:
        raise ForbiddenError(ErrorCode.MEMBERSHIP_REQUIRED, f"userId={record.created_by_id} is not an active member")
    return build_member_context(context, membership)


def advance_import(context: Context, import_id: UUID) -> None:
    record = context.session.get_one(Import, import_id, with_for_update={"key_share": True, "of": Import})
    if record.status != ImportStatus.RUNNING:
        return
    if batch := find_pending_batch(context, record):
        try:
            with context.session.begin_nested():
                import_batch(load_uploader_context(context, record), record, batch)
        except ApiError as error:
            record.status, record.failure_code = ImportStatus.FAILED, error.code
            return
    if batch and record.created_count + record.skipped_count + record.refused_count < record.row_count:
        enqueue_next_batch(context, record)
    else:
        record.status = ImportStatus.DONE
