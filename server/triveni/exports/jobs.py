import logging
import shutil
import tempfile
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from triveni.companies.context import CompanyContext, build_member_context
from triveni.companies.models import Membership
from triveni.core.context import Context
from triveni.exports.company_archive import write_company_archive
from triveni.exports.list_workbook import write_list_workbook
from triveni.exports.models import EXPORT_LIFETIME, Export, ExportKind, ExportStatus
from triveni.exports.service import WRITE_EXPORT_JOB
from triveni.gateways.protocols import FileStorage, Gateways
from triveni.runtime.resources import Runtime

logger = logging.getLogger(__name__)


def store_export_file(context: CompanyContext, storage: FileStorage, export: Export) -> None:
    with tempfile.TemporaryFile() as file:
        if export.kind == ExportKind.COMPANY:
            export.row_count = write_company_archive(context, storage, file)
        else:
            export.row_count = write_list_workbook(context, export, file)
        export.byte_count = file.tell()
        file.seek(0)
        with storage.open_file(export.storage_key, "wb") as stored_file:
            shutil.copyfileobj(file, stored_file)
    export.status = ExportStatus.READY


def write_export(context: Context, gateways: Gateways, payload: dict[str, Any]) -> None:
    export = context.session.get(Export, UUID(payload["id"]), with_for_update=True)
    if export is None:
        return
    membership = context.session.scalar(
        select(Membership)
        .filter_by(company_id=export.company_id, user_id=export.created_by_id, role=export.role, active=True)
        .options(joinedload(Membership.company))
    )
    if membership is None:
        export.status = ExportStatus.FAILED
        return
    try:
        with context.session.begin_nested():
            store_export_file(build_member_context(context, membership), gateways.file_storage, export)
    except Exception:
        # The requester is waiting, so they are told at once and the outbox does not retry for an hour.
        logger.exception("export id=%s kind=%s failed", export.id, export.kind)
        export.status = ExportStatus.FAILED


def purge_expired_exports(runtime: Runtime) -> None:
    with runtime.begin_transaction() as context:
        expired_exports = select(Export).where(Export.created_at <= context.now - EXPORT_LIFETIME)
        for export in context.session.scalars(expired_exports.with_for_update(skip_locked=True)):
            runtime.gateways.file_storage.delete_file(export.storage_key)
            context.session.delete(export)


JOB_HANDLERS = {WRITE_EXPORT_JOB: write_export}
