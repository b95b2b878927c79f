import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from triveni.auth.schemas import Language
from triveni.core.schemas import EventSchema, Schema, constrain_text
from triveni.notifications.models import NotificationKind
from triveni.records.models import RecordType


class NotificationRead(Schema):
    id: UUID
    company_id: UUID
    created_at: dt.datetime
    kind: NotificationKind
    record_type: RecordType
    record_id: UUID
    title: str
    read_at: dt.datetime | None


class NotificationNewEvent(EventSchema):
    type: Literal["notification.new"] = "notification.new"
    notification: NotificationRead


class UnreadCount(Schema):
    """Counting stops at 100."""

    count: int


class ReadMarker(Schema):
    """Without `ids`, every notification is marked."""

    ids: Annotated[list[UUID], Field(max_length=200)] | None = None


class NotificationPreferences(Schema):
    muted_kinds: list[NotificationKind]


class PushRegistration(Schema):
    token: Annotated[str, constrain_text(500, min_length=1)]
    platform: Literal["android", "ios"]
    language: Language = "en"
