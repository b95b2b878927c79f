import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, select, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column

from triveni.auth.models import User
from triveni.core.database import Base, build_company_foreign_key


class RecordType(StrEnum):
    LEAD = auto()
    CUSTOMER = auto()
    INVOICE = auto()
    PAYMENT = auto()
    EXPENSE = auto()


class Action(StrEnum):
    CREATED = auto()
    UPDATED = auto()
    CONVERTED = auto()
    ISSUED = auto()
    CANCELLED = auto()
    REVERSED = auto()


def build_timeline_index(column_name: str) -> Index:
    return Index(None, column_name, "created_at", "id", postgresql_where=text(f"{column_name} IS NOT NULL"))


class Activity(Base):
    """Who did what to which record."""

    __tablename__ = "activities"
    __table_args__ = (
        build_company_foreign_key("lead_id", "leads", ondelete="CASCADE"),
        build_company_foreign_key("customer_id", "customers", ondelete="CASCADE"),
        build_company_foreign_key("invoice_id", "invoices", ondelete="CASCADE"),
        build_company_foreign_key("expense_id", "expenses", ondelete="CASCADE"),
        Index(None, "company_id", "created_at", "id"),
        build_timeline_index("lead_id"),
        build_timeline_index("customer_id"),
        build_timeline_index("invoice_id"),
        build_timeline_index("expense_id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[dt.datetime]
    action: Mapped[Action]
    record_type: Mapped[RecordType]
    record_id: Mapped[UUID]
    # The record's name or number, and its amount, at the time of the action.
    title: Mapped[str | None]
    amount: Mapped[Decimal | None]
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)

    # The timelines that show this entry. It is visible only to members who can see all of them.
    lead_id: Mapped[UUID | None]
    customer_id: Mapped[UUID | None]
    invoice_id: Mapped[UUID | None]
    expense_id: Mapped[UUID | None]

    actor_name: Mapped[str] = column_property(select(User.name).where(User.id == actor_id).scalar_subquery())
