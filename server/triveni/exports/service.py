from collections.abc import Iterator
from typing import IO
from uuid import UUID, uuid4

from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import NotFoundError
from triveni.core.outbox import JobQueue, enqueue_job
from triveni.core.pagination import PageQuery, RowPage, SortOrder, fetch_page
from triveni.core.rate_limiter import RateLimiter
from triveni.core.records import CreateResult, find_replay, get_record
from triveni.exports.list_workbook import load_listed_dataset, parse_list_query
from triveni.exports.models import Export, ExportKind, ExportStatus
from triveni.exports.schemas import ExportCreate
from triveni.exports.visibility import select_visible_exports
from triveni.gateways.protocols import FileStorage
from triveni.records.models import RecordType

WRITE_EXPORT_JOB = "exports.write_export"
NEWEST_FIRST = SortOrder(Export.created_at, Export.id, descending=True)
CHUNK_BYTE_COUNT = 256 * 1024


def list_exports(context: CompanyContext, query: PageQuery) -> RowPage[Export]:
    context.require_permission(Permission.BULK_EXPORT)
    return fetch_page(context.session, select_visible_exports(context), NEWEST_FIRST, query)


def get_export(context: CompanyContext, export_id: UUID) -> Export:
    return get_record(context, select_visible_exports(context), export_id)


def prepare_company_export(context: CompanyContext, rate_limiter: RateLimiter) -> Export:
    context.require_permission(Permission.COMPANY_MANAGE)
    rate_limiter.count_attempt(context.settings.full_export_limit_per_company, f"full_export:{context.company_id}")
    return Export(query={}, labels={}, file_name=f"triveni-{context.today}.zip")


def prepare_list_export(context: CompanyContext, rate_limiter: RateLimiter, payload: ExportCreate) -> Export:
    query = parse_list_query(payload.kind, payload.query)
    # Refuses now what the job would refuse later.
    load_listed_dataset(context, payload.kind, query)
    rate_limiter.count_attempt(context.settings.export_limit_per_user, f"export:{context.user_id}")
    return Export(
        query=query.model_dump(mode="json"),
        labels={key: labels.model_dump() for key, labels in payload.labels.items()},
        file_name=f"{payload.kind.replace('_', '-')}-{context.today}.xlsx",
    )


def create_export(context: CompanyContext, rate_limiter: RateLimiter, payload: ExportCreate) -> CreateResult[Export]:
    context.require_permission(Permission.BULK_EXPORT)
    if replay := find_replay(context, select_visible_exports(context), payload.id):
        return replay
    if payload.kind == ExportKind.COMPANY:
        export = prepare_company_export(context, rate_limiter)
    else:
        export = prepare_list_export(context, rate_limiter, payload)
    export.id, export.kind, export.role = payload.id or uuid4(), payload.kind, context.role
    context.insert_record(export)
    log_activity(context, Action.EXPORTED, Subject(RecordType.COMPANY, context.company_id, export.file_name))
    enqueue_job(context, WRITE_EXPORT_JOB, {"id": str(export.id)}, queue=JobQueue.EXPORTS)
    return CreateResult(export)


def read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        while chunk := file.read(CHUNK_BYTE_COUNT):
            yield chunk


def open_content(storage: FileStorage, export: Export) -> Iterator[bytes]:
    if export.status != ExportStatus.READY:
        raise NotFoundError(f"Export id={export.id} has status={export.status} and no file")
    try:
        return read_chunks(storage.open_file(export.storage_key, "rb"))
    except FileNotFoundError:
        # Backups leave export files out, so a restored row has none.
        raise NotFoundError(f"the file of Export id={export.id} no longer exists") from None
