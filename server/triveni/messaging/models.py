import datetime as dt
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint, func, select, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from triveni.attachments.models import Attachment
from triveni.core.channels import Channel
from triveni.core.database import Base, CompanyRecord, DeletableRecord, Record, build_company_foreign_key
from triveni.customers.models import Customer
from triveni.leads.models import Lead
from triveni.records.models import RecordType

# The types of record that a message can be about.
SUBJECT_RECORD_TYPES = (
    RecordType.CHALLAN,
    RecordType.CREDIT_NOTE,
    RecordType.INVOICE,
    RecordType.PAYMENT,
    RecordType.POLICY,
    RecordType.QUOTE,
    RecordType.TICKET,
)


class Direction(StrEnum):
    IN = auto()
    OUT = auto()


class MessageStatus(StrEnum):
    """An inbound message is `delivered` until a member opens its thread, and then `read`."""

    QUEUED = auto()
    SENT = auto()
    DELIVERED = auto()
    READ = auto()
    FAILED = auto()


class FailureReason(StrEnum):
    ADDRESS_INVALID = auto()
    CONSENT_MISSING = auto()
    GATEWAY_UNAVAILABLE = auto()
    REJECTED = auto()
    TEMPLATE_REQUIRED = auto()


class TemplatePurpose(StrEnum):
    GENERAL = auto()
    INVOICE = auto()
    PAYMENT_REMINDER = auto()
    DOCUMENT = auto()
    RENEWAL = auto()
    PREMIUM = auto()
    BIRTHDAY = auto()
    BIRTHDAY_MONTH = auto()
    CROSS_SELL = auto()
    TICKET = auto()


class MessageTemplate(DeletableRecord):
    __tablename__ = "message_templates"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        Index(None, "company_id", "name", "id"),
        Index(None, "company_id", "purpose", "language", unique=True, postgresql_where=text("is_built_in")),
    )

    name: Mapped[str]
    purpose: Mapped[TemplatePurpose]
    language: Mapped[str]
    subject: Mapped[str | None]
    body: Mapped[str]
    # The ids under which the text is registered with the chat provider and in DLT.
    chat_template_name: Mapped[str | None]
    dlt_template_id: Mapped[str | None]
    # Automatic messages use the built-in templates, which can be edited but not deleted.
    is_built_in: Mapped[bool] = mapped_column(default=False)


class Conversation(CompanyRecord):
    """The messages of one lead or one customer."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        build_company_foreign_key("lead_id", "leads", ondelete="CASCADE"),
        build_company_foreign_key("customer_id", "customers", ondelete="CASCADE"),
        CheckConstraint("num_nonnulls(lead_id, customer_id) = 1", name="one_contact"),
        Index(None, "company_id", "last_message_at", "id"),
    )

    lead_id: Mapped[UUID | None] = mapped_column(unique=True)
    customer_id: Mapped[UUID | None] = mapped_column(unique=True)
    # Campaign messages do not count, so that they do not bury the inbox. None while there is no other message.
    last_message_at: Mapped[dt.datetime | None]

    contact_name: Mapped[str] = column_property(
        func.coalesce(
            select(Customer.name).where(Customer.id == customer_id).correlate_except(Customer).scalar_subquery(),
            select(Lead.name).where(Lead.id == lead_id).correlate_except(Lead).scalar_subquery(),
        )
    )


class Message(CompanyRecord):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        build_company_foreign_key("conversation_id", "conversations", ondelete="CASCADE"),
        build_company_foreign_key("template_id", "message_templates"),
        build_company_foreign_key("attachment_id", "attachments", ondelete="SET NULL (attachment_id)"),
        build_company_foreign_key("campaign_id", "campaigns"),
        Index(None, "campaign_id", "status", postgresql_where=text("campaign_id IS NOT NULL")),
        Index(None, "conversation_id", "created_at", "sequence"),
        Index(None, "company_id", "created_at", "sequence"),
        Index(None, "company_id", "updated_at"),
        Index(None, "attachment_id", postgresql_where=text("attachment_id IS NOT NULL")),
        Index(None, "record_id", postgresql_where=text("record_id IS NOT NULL")),
        Index(
            "ix_messages_unread",
            "company_id",
            "conversation_id",
            postgresql_where=text("direction = 'in' AND status = 'delivered'"),
        ),
        Index(
            "uq_messages_inbound", "company_id", "provider_id", unique=True, postgresql_where=text("direction = 'in'")
        ),
    )

    # Orders the messages of one transaction, which share `created_at`.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    updated_at: Mapped[dt.datetime]
    conversation_id: Mapped[UUID]
    # Copies of the conversation's columns, which never change.
    lead_id: Mapped[UUID | None]
    customer_id: Mapped[UUID | None]
    # What the message is about, such as an invoice. The message is only as visible as that record.
    record_type: Mapped[RecordType | None]
    record_id: Mapped[UUID | None]

    channel: Mapped[Channel]
    direction: Mapped[Direction]
    subject: Mapped[str | None]
    body: Mapped[str]
    template_id: Mapped[UUID | None]
    registered_template: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    attachment_id: Mapped[UUID | None]
    is_automatic: Mapped[bool]
    campaign_id: Mapped[UUID | None]
    # An unsubscription stops a promotional message. As an SMS, it waits for the permitted hours.
    is_promotional: Mapped[bool] = mapped_column(default=False)

    status: Mapped[MessageStatus]
    failure_reason: Mapped[FailureReason | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # How often a user has sent the message again after it failed.
    retry_count: Mapped[int] = mapped_column(default=0)
    provider_id: Mapped[str | None]

    attachment: Mapped[Attachment | None] = relationship(lazy="raise", viewonly=True)

    @property
    def at(self) -> dt.datetime:
        return self.created_at


class CampaignStatusChange(Record):
    """Marks a campaign's counts as stale. Rows are only appended, so concurrent deliveries share no lock."""

    __tablename__ = "campaign_status_changes"
    __table_args__ = (build_company_foreign_key("campaign_id", "campaigns"),)

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    campaign_id: Mapped[UUID] = mapped_column(index=True)


class Unsubscription(Base):
    """Stops promotional messages, on every channel, to each lead and customer with this email address."""

    __tablename__ = "unsubscriptions"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    email: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[dt.datetime]
