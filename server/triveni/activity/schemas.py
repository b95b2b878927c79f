import datetime as dt
from decimal import Decimal
from typing import Any
from uuid import UUID

from triveni.activity.models import Action
from triveni.core.pagination import PageQuery
from triveni.core.schemas import Schema
from triveni.records.models import RecordType


class ActivityQuery(PageQuery):
    """With `recordType` and `recordId`, one record's timeline. Without `recordId`, the audit log."""

    record_id: UUID | None = None
    actor_id: UUID | None = None
    record_type: RecordType | None = None


class FieldChange(Schema):
    field: str
    old_value: Any
    new_value: Any


class ActivityRead(Schema):
    id: int
    created_at: dt.datetime
    actor_id: UUID | None
    actor_name: str | None
    action: Action
    record_type: RecordType
    record_id: UUID
    title: str | None
    amount: Decimal | None
    changes: list[FieldChange]
