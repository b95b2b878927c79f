import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, Select, select
from sqlalchemy.orm import Mapped, mapped_column

from triveni.core.database import Base


class DeviceReminder(Base):
    """A reminder that a phone shows by itself, so the server sends that phone no push for it."""

    __tablename__ = "device_reminders"

    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    deduplication_key: Mapped[str] = mapped_column(primary_key=True)
    remind_at: Mapped[dt.datetime]


def select_reminded_session_ids(deduplication_key: str | None) -> Select[UUID]:
    return select(DeviceReminder.device_session_id).filter_by(deduplication_key=deduplication_key)
