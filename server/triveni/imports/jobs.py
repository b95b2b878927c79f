import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy import Text, cast, delete, select, update

from triveni.core.context import Context
from triveni.core.errors import ErrorCode
from triveni.core.outbox import OutboxJob
from triveni.gateways.protocols import Gateways
from triveni.imports.models import Import, ImportBatch, ImportStatus, UnimportedRow
from triveni.imports.processing import IMPORT_BATCH_JOB, advance_import
from triveni.runtime.resources import Runtime

UPLOAD_RETENTION = dt.timedelta(days=1)
ROW_RETENTION = dt.timedelta(days=30)


def import_next_batch(context: Context, gateways: Gateways, payload: dict[str, Any]) -> None:
    advance_import(context, UUID(payload["id"]))


def fail_stalled_imports(runtime: Runtime) -> None:
    """Mark the imports whose job the outbox has given up on, so that the user can continue them."""
    jobs = select(OutboxJob.id).where(
        OutboxJob.kind == IMPORT_BATCH_JOB, OutboxJob.payload["id"].astext == cast(Import.id, Text)
    )
    stalled_imports = update(Import).where(Import.status == ImportStatus.RUNNING, ~jobs.exists())
    with runtime.begin_transaction() as context:
        context.session.execute(
            stalled_imports.values(status=ImportStatus.FAILED, failure_code=ErrorCode.INTERNAL_ERROR)
        )


def purge_import_files(runtime: Runtime) -> None:
    """Delete previews and workbooks after `UPLOAD_RETENTION`, and all other cells after `ROW_RETENTION`."""
    with runtime.begin_transaction() as context:
        session = context.session
        is_upload_expired = Import.created_at <= context.now - UPLOAD_RETENTION
        session.execute(delete(Import).where(is_upload_expired, Import.status == ImportStatus.PREVIEW))
        session.execute(update(Import).where(is_upload_expired, Import.has_workbook).values(workbook=None))
        expired_imports = update(Import).where(
            Import.created_at <= context.now - ROW_RETENTION, Import.status != ImportStatus.RUNNING, ~Import.is_purged
        )
        import_ids = session.scalars(expired_imports.values(is_purged=True, columns=[]).returning(Import.id)).all()
        session.execute(delete(UnimportedRow).where(UnimportedRow.import_id.in_(import_ids)))
        session.execute(update(ImportBatch).where(ImportBatch.import_id.in_(import_ids)).values(pending_rows=None))


JOB_HANDLERS = {IMPORT_BATCH_JOB: import_next_batch}
