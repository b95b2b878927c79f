import datetime as dt
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from triveni.attachments.schemas import AttachmentRead
from triveni.auth.schemas import Language
from triveni.core.addresses import Identifier
from triveni.core.channels import Channel
from triveni.core.pagination import PageQuery, SearchQuery
from triveni.core.schemas import (
    OMITTED,
    BlankAsNone,
    CreateSchema,
    EventSchema,
    Instant,
    Label,
    Name,
    OptionalShortText,
    Schema,
    constrain_text,
)
from triveni.customers.consent import ConsentState
from triveni.messaging.models import Direction, FailureReason, MessageStatus, TemplatePurpose
from triveni.records.models import RecordType

MAX_BODY_LENGTH = 4096

Body = Annotated[str, constrain_text(MAX_BODY_LENGTH, min_length=1)]


class ContactReference(Schema):
    """Names a customer or a lead."""

    customer_id: UUID | None = None
    lead_id: UUID | None = None


class ContactChannel(ContactReference):
    channel: Channel


class MessageTarget(ContactChannel):
    """`recordType` and `recordId` name what the message is about, which also fills a template's variables."""

    record_type: RecordType | None = None
    record_id: UUID | None = None


class MessageCreate(MessageTarget, CreateSchema):
    body: Annotated[Body | None, BlankAsNone] = None
    template_id: UUID | None = None
    subject: OptionalShortText = None
    attachment_id: UUID | None = None


class MessageContent(Schema):
    subject: str | None
    body: str


class MessageRead(ContactReference):
    id: UUID
    company_id: UUID
    at: dt.datetime
    channel: Channel
    direction: Direction
    subject: str | None = None
    body: str
    template_id: UUID | None = None
    attachment: AttachmentRead | None = None
    record_type: RecordType | None = None
    record_id: UUID | None = None
    status: MessageStatus
    failure_reason: FailureReason | None = None
    provider_id: str | None = None


class MessageQuery(PageQuery, ContactReference):
    since: Instant | None = Field(default=None, description="Only messages that were created or changed since then.")


class MessageNewEvent(EventSchema):
    type: Literal["message.new"] = "message.new"
    message: MessageRead


class MessageStatusEvent(EventSchema):
    type: Literal["message.status"] = "message.status"
    company_id: UUID
    message_id: UUID
    status: MessageStatus
    failure_reason: FailureReason | None


class ConversationQuery(SearchQuery):
    unread: bool = False


class ConversationRead(ContactReference):
    id: UUID
    contact_name: str
    last_message: MessageRead = Field(description="The newest unread message, if there is one.")
    unread_count: int


class ChannelState(Schema):
    channel: Channel
    is_connected: bool
    consent: ConsentState | None = Field(description="Null unless the request names a contact.")


class ChannelTest(Schema):
    channel: Channel


class TemplateFields(Schema):
    subject: OptionalShortText = None
    chat_template_name: OptionalShortText = None
    dlt_template_id: OptionalShortText = None


class TemplateCreate(TemplateFields, CreateSchema):
    name: Label
    body: Body
    purpose: TemplatePurpose = TemplatePurpose.GENERAL
    language: Language = "en"


class TemplateUpdate(TemplateFields):
    name: Label = OMITTED
    body: Body = OMITTED


class TemplateRead(TemplateFields):
    id: UUID
    name: str
    purpose: TemplatePurpose
    language: Language
    body: str
    is_built_in: bool


class TemplateVariable(Schema):
    name: str
    example: str
    purposes: list[TemplatePurpose]


class StatusCallback(Schema):
    type: Literal["status"]
    company_id: UUID
    message_id: UUID
    provider_id: Name
    status: MessageStatus
    reason: str = ""


class InboundCallback(Schema):
    """`from` is the sender's phone or email. A chat sender who hides their phone has only `senderId`."""

    type: Literal["inbound"]
    company_id: UUID
    provider_id: Name
    channel: Channel
    sender_address: Annotated[Identifier | None, BlankAsNone, Field(alias="from")] = None
    sender_id: OptionalShortText = None
    sender_name: OptionalShortText = None
    body: Annotated[str, constrain_text(100_000)]


GatewayEvent = Annotated[StatusCallback | InboundCallback, Field(discriminator="type")]


class CallbackBatch(Schema):
    events: Annotated[list[Any], Field(max_length=200)]


class CallbackReceipt(Schema):
    """Sending these events again cannot succeed. Every other event has been stored."""

    invalid_indexes: list[int]
