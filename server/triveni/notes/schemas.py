import datetime as dt
from uuid import UUID

from triveni.core.pagination import PageQuery
from triveni.core.schemas import CreateSchema, OptionalLongText, Schema
from triveni.notes.models import CallOutcome
from triveni.records.models import RecordType


class NoteCreate(CreateSchema):
    """Needs `body`, `callOutcome` or both."""

    record_type: RecordType
    record_id: UUID
    body: OptionalLongText = None
    call_outcome: CallOutcome | None = None


class NoteRead(Schema):
    id: UUID
    created_at: dt.datetime
    author_name: str
    record_type: RecordType
    record_id: UUID
    body: str | None = None
    call_outcome: CallOutcome | None = None


class NoteQuery(PageQuery):
    record_type: RecordType
    record_id: UUID
