from typing import Annotated
from uuid import UUID

from pydantic import Field

from triveni.core.schemas import Instant, Schema
from triveni.notifications.models import NotificationKind
from triveni.records.models import RecordType

# iOS keeps at most 64 scheduled notifications per app.
MAX_REMINDER_COUNT = 60


class ReminderTime(Schema):
    record_id: UUID
    remind_at: Instant

    @property
    def deduplication_key(self) -> str:
        return f"reminder:{self.record_id}:{int(self.remind_at.timestamp())}"


class UpcomingReminder(ReminderTime):
    kind: NotificationKind
    record_type: RecordType
    title: str


class UpcomingReminders(Schema):
    items: list[UpcomingReminder]
    muted_kinds: list[NotificationKind]


class DeviceSchedule(Schema):
    reminders: Annotated[list[ReminderTime], Field(max_length=MAX_REMINDER_COUNT)]
