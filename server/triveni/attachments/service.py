import mimetypes
from pathlib import PurePath
from uuid import UUID

from sqlalchemy import or_, select

from triveni.activity.deletion import DeletionPolicy
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity
from triveni.attachments.models import Attachment
from triveni.attachments.schemas import AttachmentCreate, AttachmentQuery
from triveni.attachments.visibility import select_visible_attachments
from triveni.companies.context import CompanyContext
from triveni.core.context import Context
from triveni.core.outbox import enqueue_job
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import CreateResult, find_replay, get_record
from triveni.core.uploads import Upload
from triveni.gateways.protocols import FileStorage
from triveni.records.models import RecordType
from triveni.records.visibility import require_visible_record, require_writable_record

DELETE_FILE_JOB = "attachments.delete_file"
NEWEST_FIRST = SortOrder(Attachment.created_at, Attachment.id, descending=True)


def describe_attachment(attachment: Attachment) -> Subject:
    return Subject(
        RecordType.ATTACHMENT,
        attachment.id,
        attachment.file_name,
        parent_type=attachment.record_type,
        parent_id=attachment.record_id,
    )


def list_attachments(context: CompanyContext, query: AttachmentQuery) -> RowPage[Attachment]:
    require_visible_record(context, query.record_type, query.record_id)
    attachments = select_visible_attachments(context).filter_by(
        record_type=query.record_type, record_id=query.record_id
    )
    return fetch_page(context.session, attachments, NEWEST_FIRST, query)


def get_attachment(context: CompanyContext, attachment_id: UUID) -> Attachment:
    return get_record(context, select_visible_attachments(context), attachment_id)


def create_attachment(
    context: CompanyContext, storage: FileStorage, payload: AttachmentCreate, upload: Upload
) -> CreateResult[Attachment]:
    require_writable_record(context, payload.record_type, payload.record_id)
    if replay := find_replay(context, select_visible_attachments(context), payload.id):
        return replay
    attachment = Attachment(
        id=payload.id,
        record_type=payload.record_type,
        record_id=payload.record_id,
        file_name=upload.file_name,
        content_type=mimetypes.guess_type(f"file{PurePath(upload.file_name).suffix}")[0] or "application/octet-stream",
        byte_count=len(upload.content),
    )
    context.insert_record(attachment)
    # The file is written before the commit, so a stored row always has its file.
    storage.write_file(attachment.storage_key, upload.content)
    log_activity(context, Action.CREATED, describe_attachment(attachment))
    return CreateResult(attachment)


def purge_attachments(context: Context, record_id: UUID) -> None:
    """Remove the files of a record that is being purged, which may itself be an attachment."""
    for attachment in context.session.scalars(
        select(Attachment).where(or_(Attachment.record_id == record_id, Attachment.id == record_id))
    ):
        enqueue_job(context, DELETE_FILE_JOB, {"key": attachment.storage_key})
        context.session.delete(attachment)


ATTACHMENT_DELETION = DeletionPolicy(
    model=Attachment, select_rows=select_visible_attachments, describe=describe_attachment
)
