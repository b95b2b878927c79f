import datetime as dt
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from triveni.core.channels import Channel
from triveni.core.database import Base, DeletableRecord, build_company_foreign_key, build_trash_index


class CampaignStatus(StrEnum):
    DRAFT = auto()
    SCHEDULED = auto()
    RUNNING = auto()
    DONE = auto()


class StopReason(StrEnum):
    """Why a campaign ended before it had reached everyone."""

    CANCELLED = auto()
    CHANNEL_NOT_CONNECTED = auto()
    OWNER_INACTIVE = auto()
    TEMPLATE_DELETED = auto()


class RecipientState(StrEnum):
    PENDING = auto()
    # From here on, the message's status tells the outcome.
    MESSAGED = auto()
    NO_ADDRESS = auto()
    NO_CONSENT = auto()
    UNSUBSCRIBED = auto()
    # The contact left the segment, or was deleted, while the campaign ran.
    UNMATCHED = auto()
    CANCELLED = auto()


class Campaign(DeletableRecord):
    __tablename__ = "campaigns"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        build_company_foreign_key("template_id", "message_templates"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "next_batch_at", postgresql_where=text("next_batch_at IS NOT NULL")),
        build_trash_index(),
    )

    name: Mapped[str]
    channel: Mapped[Channel]
    segment: Mapped[dict[str, Any]] = mapped_column(JSONB)
    template_id: Mapped[UUID]
    status: Mapped[CampaignStatus]
    stop_reason: Mapped[StopReason | None]
    scheduled_at: Mapped[dt.datetime | None]
    # When the scheduler next dispatches a batch. None while no recipient is waiting.
    next_batch_at: Mapped[dt.datetime | None]
    # A `CampaignCounts`, stored so that lists read no recipient. None until the first batch stores the recipients.
    counts: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    @property
    def has_started(self) -> bool:
        return self.status in (CampaignStatus.RUNNING, CampaignStatus.DONE)


class CampaignRecipient(Base):
    """A contact who was in the segment when the campaign started."""

    __tablename__ = "campaign_recipients"
    __table_args__ = (
        build_company_foreign_key("campaign_id", "campaigns", ondelete="CASCADE"),
        build_company_foreign_key("customer_id", "customers", ondelete="CASCADE"),
        build_company_foreign_key("lead_id", "leads", ondelete="CASCADE"),
        build_company_foreign_key("message_id", "messages", ondelete="SET NULL (message_id)"),
        CheckConstraint("num_nonnulls(lead_id, customer_id) = 1", name="one_contact"),
        Index(None, "customer_id", "campaign_id", unique=True, postgresql_where=text("customer_id IS NOT NULL")),
        Index(None, "lead_id", "campaign_id", unique=True, postgresql_where=text("lead_id IS NOT NULL")),
        Index(None, "message_id", postgresql_where=text("message_id IS NOT NULL")),
        Index(None, "campaign_id", "state", "name", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    campaign_id: Mapped[UUID]
    customer_id: Mapped[UUID | None]
    lead_id: Mapped[UUID | None]
    name: Mapped[str]
    state: Mapped[RecipientState]
    message_id: Mapped[UUID | None]

    @property
    def contact_id(self) -> UUID | None:
        return self.customer_id or self.lead_id
