import datetime as dt
from uuid import UUID

from fastapi import UploadFile

from triveni.core.pagination import PageQuery
from triveni.core.schemas import CreateSchema, Schema
from triveni.records.models import RecordType


class AttachmentCreate(CreateSchema):
    record_type: RecordType
    record_id: UUID


class AttachmentForm(AttachmentCreate):
    file: UploadFile


class AttachmentQuery(PageQuery):
    record_type: RecordType
    record_id: UUID


class AttachmentRead(Schema):
    id: UUID
    created_at: dt.datetime
    record_type: RecordType
    record_id: UUID
    file_name: str
    content_type: str
    byte_count: int
