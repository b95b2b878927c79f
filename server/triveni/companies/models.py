import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from triveni.auth.models import User
from triveni.core.database import Record


class Mode(StrEnum):
    SALES = auto()
    INSURANCE = auto()
    RENTAL = auto()


class Role(StrEnum):
    ADMIN = auto()
    MANAGER = auto()
    AGENT = auto()
    ACCOUNTANT = auto()
    SUPPORT = auto()


class Workspace(Record):
    __tablename__ = "workspaces"

    name: Mapped[str]


class Company(Record):
    __tablename__ = "companies"

    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id"), index=True)
    name: Mapped[str]
    gstin: Mapped[str | None]
    state_code: Mapped[str]
    address: Mapped[str | None]
    modes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    time_zone: Mapped[str] = mapped_column(default="Asia/Kolkata")
    gst_rates: Mapped[list[Decimal]] = mapped_column(ARRAY(Numeric(5, 2)))
    invoice_prefix: Mapped[str] = mapped_column(default="INV")
    rounds_total: Mapped[bool] = mapped_column(default=False)
    locked_through_date: Mapped[dt.date | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    bank_name: Mapped[str | None]
    bank_account_no: Mapped[str | None]
    bank_ifsc: Mapped[str | None]
    upi_id: Mapped[str | None]
    default_terms: Mapped[str | None]
    # The language of automatic messages.
    message_language: Mapped[str] = mapped_column(default="en")
    sms_sender_id: Mapped[str | None]
    dlt_entity_id: Mapped[str | None]
    logo_png: Mapped[bytes | None] = mapped_column(deferred=True)
    # Limits agents to the customers that they created or serve, and to those customers' records.
    limits_agent_customers: Mapped[bool] = mapped_column(default=False)


class Membership(Record):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("user_id", "company_id"),)

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)

    company: Mapped[Company] = relationship(lazy="raise")
    user: Mapped[User] = relationship(lazy="raise")
