import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from triveni.campaigns.schemas import CampaignStatsEvent
from triveni.core.channels import Channel
from triveni.core.error_responses import ErrorBody
from triveni.core.schemas import EventSchema, Schema
from triveni.leads.schemas import LeadAssignedEvent
from triveni.messaging.schemas import MessageCreate, MessageNewEvent, MessageRead, MessageStatusEvent
from triveni.notifications.schemas import NotificationNewEvent


class SocketToken(Schema):
    token: str


class MessageSendEvent(MessageCreate):
    """`clientId` becomes the message's id, so sending the event again sends no second message."""

    type: Literal["message.send"]
    client_id: UUID
    channel: Channel = Channel.CHAT


class MessageAckEvent(EventSchema):
    """Has the stored message with status 200, or the status and error that `POST /messages` would give."""

    type: Literal["message.ack"] = "message.ack"
    client_id: UUID | None
    status: int = 200
    message: MessageRead | None = None
    error: ErrorBody | None = None


class ReadyEvent(EventSchema):
    """The first event, repeated as a heartbeat. After a reconnect, fetch the messages since the last `since`."""

    type: Literal["ready"] = "ready"
    since: dt.datetime


ServerEvent = Annotated[
    CampaignStatsEvent
    | LeadAssignedEvent
    | MessageAckEvent
    | MessageNewEvent
    | MessageStatusEvent
    | NotificationNewEvent
    | ReadyEvent,
    Field(discriminator="type"),
]


class SocketProtocol(Schema):
    """The JSON frames of `/ws`."""

    client_event: MessageSendEvent
    server_event: ServerEvent
