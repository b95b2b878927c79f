import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, select, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column

from triveni.auth.models import User
from triveni.core.database import Base
from triveni.records.models import RecordType


class Action(StrEnum):
    APPLIED = auto()
    CALLED = auto()
    CANCELLED = auto()
    COMPLETED = auto()
    CONVERTED = auto()
    CREATED = auto()
    DELETED = auto()
    EXTENDED = auto()
    ISSUED = auto()
    LINK_REVOKED = auto()
    MESSAGED = auto()
    NOTED = auto()
    RECEIVED = auto()
    REFUNDED = auto()
    RENEWED = auto()
    REPLACED = auto()
    REOPENED = auto()
    RESOLVED = auto()
    RESTORED = auto()
    EXPORTED = auto()
    RETURNED = auto()
    REVERSED = auto()
    UNDONE = auto()
    UPDATED = auto()
    UPGRADED = auto()


class Activity(Base):
    """Who did what to which record."""

    __tablename__ = "activities"
    __table_args__ = (
        Index(None, "company_id", "created_at", "id"),
        Index(None, "record_id"),
        Index(None, "parent_id", postgresql_where=text("parent_id IS NOT NULL")),
        Index(None, "customer_id", postgresql_where=text("customer_id IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    # None for what a job or callback did.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[dt.datetime]
    action: Mapped[Action]
    record_type: Mapped[RecordType]
    record_id: Mapped[UUID]
    # The record's name or number, and its amount, at the time of the action.
    title: Mapped[str | None]
    amount: Mapped[Decimal | None]
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)

    # The other timelines that show this entry, such as those of a payment's invoice and customer.
    parent_type: Mapped[RecordType | None]
    parent_id: Mapped[UUID | None]
    customer_id: Mapped[UUID | None]

    actor_name: Mapped[str | None] = column_property(select(User.name).where(User.id == actor_id).scalar_subquery())
