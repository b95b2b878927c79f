import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from triveni.core.database import Base, CompanyRecord
from triveni.records.models import RecordType


class NotificationKind(StrEnum):
    AUTOMATION_ALERT = auto()
    FOLLOW_UP_DUE = auto()
    LEAD_ASSIGNED = auto()
    MESSAGE_FAILED = auto()
    MESSAGE_RECEIVED = auto()
    POLICY_EXPIRING = auto()
    PREMIUM_DUE = auto()
    TASK_ASSIGNED = auto()
    TASK_DUE = auto()
    TICKET_ASSIGNED = auto()


class Notification(CompanyRecord):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "deduplication_key"),
        Index(None, "user_id", "company_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", "company_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "record_id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    record_type: Mapped[RecordType]
    record_id: Mapped[UUID]
    # Names the record. The app words the rest from `kind`, in the user's language.
    title: Mapped[str]
    deduplication_key: Mapped[str | None]
    read_at: Mapped[dt.datetime | None]


class MutedNotification(Base):
    __tablename__ = "muted_notifications"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)


class PushDevice(Base):
    """The row goes with its session, so signing out or revoking the session unregisters the token."""

    __tablename__ = "push_devices"

    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[str]
    language: Mapped[str]
