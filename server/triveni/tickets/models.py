import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, column_property, mapped_column

from triveni.auth.models import User
from triveni.core.database import Base, build_company_foreign_key, build_trash_index
from triveni.core.text_search import build_search_index
from triveni.custom_fields.models import CustomizableRecord
from triveni.customers.models import Customer
from triveni.insurance.models import select_related_value
from triveni.records.models import RecordType
from triveni.tasks.models import Priority


class TicketStatus(StrEnum):
    OPEN = auto()
    PENDING = auto()
    RESOLVED = auto()
    CLOSED = auto()


UNRESOLVED_STATUSES = (TicketStatus.OPEN, TicketStatus.PENDING)


class Ticket(CustomizableRecord):
    __tablename__ = "tickets"
    __table_args__ = (
        UniqueConstraint("company_id", "number"),
        build_company_foreign_key("customer_id", "customers", ondelete="CASCADE"),
        ForeignKeyConstraint(["assignee_id", "company_id"], ["memberships.user_id", "memberships.company_id"]),
        CheckConstraint("(status IN ('open', 'pending')) = (resolved_at IS NULL)", name="resolution"),
        CheckConstraint("(record_type IS NULL) = (record_id IS NULL)", name="link"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "status", "created_at", "id"),
        Index(None, "company_id", "assignee_id", "created_at", "id"),
        Index(None, "customer_id"),
        build_search_index(),
        build_trash_index(),
    )

    number: Mapped[str]
    customer_id: Mapped[UUID] = mapped_column()
    subject: Mapped[str]
    note: Mapped[str | None]
    priority: Mapped[Priority]
    status: Mapped[TicketStatus]
    assignee_id: Mapped[UUID | None] = mapped_column()
    resolved_at: Mapped[dt.datetime | None]
    reopen_count: Mapped[int] = mapped_column(default=0)

    record_type: Mapped[RecordType | None]
    record_id: Mapped[UUID | None]
    record_title: Mapped[str | None]

    search_text: Mapped[str] = mapped_column(
        Computed("lower(number || ' ' || replace(number, '-', '') || ' ' || subject)", persisted=True), deferred=True
    )
    customer_name: Mapped[str] = column_property(select_related_value(Customer.name, customer_id))
    customer_phone: Mapped[str | None] = column_property(select_related_value(Customer.phone, customer_id))
    assignee_name: Mapped[str | None] = column_property(select_related_value(User.name, assignee_id))


class TicketCounter(Base):
    """Outlives purged tickets, so that a number is never reused."""

    __tablename__ = "ticket_counters"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    last_number: Mapped[int]
