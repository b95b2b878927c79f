import datetime as dt
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from triveni.campaigns.models import CampaignStatus, RecipientState, StopReason
from triveni.core.channels import Channel
from triveni.core.pagination import PageQuery, SearchQuery
from triveni.core.schemas import OMITTED, CreateSchema, EventSchema, Instant, Label, Schema
from triveni.insurance.models import PolicyType
from triveni.leads.models import LeadStage
from triveni.messaging.models import FailureReason, MessageStatus
from triveni.messaging.schemas import ContactReference

PolicyTypes = Annotated[list[PolicyType], Field(max_length=len(PolicyType))]


class ContactType(StrEnum):
    CUSTOMER = auto()
    LEAD = auto()


class Segment(Schema):
    """A contact must match every filter that is set, and any value of a list. Only `leadStages` applies to leads."""

    contact_type: ContactType = ContactType.CUSTOMER
    lead_stages: Annotated[list[LeadStage], Field(max_length=len(LeadStage))] = Field(default_factory=list)
    tags: Annotated[list[Label], Field(max_length=30)] = Field(default_factory=list)
    held_policy_types: PolicyTypes = Field(default_factory=list)
    missing_policy_types: PolicyTypes = Field(default_factory=list, description="The customer holds none of these.")
    birthday_month: Annotated[int, Field(ge=1, le=12)] | None = None
    renewal_within_days: Annotated[int, Field(ge=1, le=365)] | None = None


class SegmentWrite(Segment, extra="forbid"):
    """An unknown filter is refused, because ignoring it would widen the audience."""


class AudienceTarget(Schema):
    channel: Channel
    campaign_id: UUID | None = Field(default=None, description="Use the contacts of this campaign's creator.")


class AudienceRequest(AudienceTarget):
    segment: SegmentWrite


class AudiencePreview(Schema):
    recipient_count: int
    missing_consent_count: int = Field(description="Includes contacts who have sent STOP or unsubscribed.")
    missing_address_count: int


class AudienceGroup(StrEnum):
    RECIPIENTS = auto()
    MISSING_CONSENT = auto()
    MISSING_ADDRESS = auto()


class AudienceQuery(PageQuery, AudienceTarget, Segment):
    group: AudienceGroup


class AudienceContact(Schema):
    id: UUID
    name: str
    phone: str | None
    email: str | None


class CampaignCreate(CreateSchema):
    name: Label
    channel: Channel
    segment: SegmentWrite
    template_id: UUID


class CampaignUpdate(Schema):
    name: Label = OMITTED
    channel: Channel = OMITTED
    segment: SegmentWrite = OMITTED
    template_id: UUID = OMITTED


class CampaignSchedule(Schema):
    scheduled_at: Instant | None = Field(default=None, description="Null sends now.")


class CampaignTest(Schema):
    channel: Channel
    template_id: UUID


class RecipientGroup(StrEnum):
    WAITING = auto()
    SENT = auto()
    DELIVERED = auto()
    READ = auto()
    FAILED = auto()
    SKIPPED = auto()


class CampaignCounts(Schema):
    """`sent` includes `delivered`, which includes `read`. A status that the channel cannot report is null."""

    waiting: int
    sent: int
    delivered: int | None
    read: int | None
    failed: int
    skipped: int


class CampaignRead(Schema):
    id: UUID
    created_at: dt.datetime
    created_by_id: UUID
    name: str
    channel: Channel
    segment: Segment
    template_id: UUID
    status: CampaignStatus
    stop_reason: StopReason | None
    scheduled_at: dt.datetime | None
    counts: CampaignCounts | None


class CampaignQuery(SearchQuery):
    status: CampaignStatus | None = None


class CampaignStatsEvent(EventSchema):
    type: Literal["campaign.stats"] = "campaign.stats"
    company_id: UUID
    campaign_id: UUID
    status: CampaignStatus
    stop_reason: StopReason | None
    counts: CampaignCounts


class RecipientQuery(PageQuery):
    group: RecipientGroup = RecipientGroup.SENT


class RecipientRead(ContactReference):
    id: UUID
    name: str
    state: RecipientState
    message_status: MessageStatus | None = None
    failure_reason: FailureReason | None = None
    updated_at: dt.datetime | None = None
