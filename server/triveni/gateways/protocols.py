"""The server's interfaces to the outside world. An entry point supplies their implementations."""

import datetime as dt
from dataclasses import dataclass
from typing import IO, Literal, Protocol
from uuid import UUID

from pydantic import ConfigDict

from triveni.core.channels import Channel
from triveni.core.schemas import Schema


class DeliveryError(Exception):
    """`reason` is a short code, such as `template_required`."""

    def __init__(self, message: str = "", reason: str = "") -> None:
        super().__init__(message)
        self.reason = reason


class TemporaryDeliveryError(DeliveryError):
    """The gateway did not take the message, and a later attempt may succeed."""


class PermanentDeliveryError(DeliveryError):
    """The gateway refused the message, and would refuse it again."""


class OutgoingFile(Schema):
    model_config = ConfigDict(ser_json_bytes="base64")

    file_name: str
    content_type: str
    content: bytes


class RegisteredTemplate(Schema):
    """A chat template's approved name, or an SMS template's DLT id."""

    name: str
    language: str
    parameters: list[str]


class CompanyEnvelope(Schema):
    """What accompanies a message that a company sends. Triveni's own messages, such as OTPs, have none."""

    message_id: UUID
    company_id: UUID
    company_name: str
    reply_email: str | None = None
    sms_sender_id: str | None = None
    dlt_entity_id: str | None = None
    template: RegisteredTemplate | None = None
    attachment: OutgoingFile | None = None
    unsubscribe_url: str | None = None
    # Set when a user has retried the failed message, which the gateway must not take for a repeated request.
    retry_count: int | None = None


class PushToken(Schema):
    user_id: UUID
    token: str
    platform: Literal["android", "ios"]


class PushPayload(Schema):
    notification_id: UUID
    company_id: UUID
    # The user's signed-in devices. A token that is absent here must not be notified.
    tokens: list[PushToken]
    title: str
    body: str
    data: dict[str, str]


class Clock(Protocol):
    def get_current_time(self) -> dt.datetime: ...


class Mailer(Protocol):
    def send(self, to: str, subject: str, body: str, envelope: CompanyEnvelope | None = None) -> None: ...


class Messenger(Protocol):
    def send(self, channel: Channel, to: str, body: str, envelope: CompanyEnvelope | None = None) -> str:
        """Return the provider's id of the message."""


class PushGateway(Protocol):
    def register(self, token: PushToken) -> None: ...
    def notify(self, user_id: UUID, payload: PushPayload) -> None: ...


class FileStorage(Protocol):
    def write_file(self, key: str, content: bytes) -> None: ...
    def read_file(self, key: str) -> bytes: ...
    def open_file(self, key: str, mode: Literal["rb", "wb"]) -> IO[bytes]: ...
    def delete_file(self, key: str) -> None: ...
    def list_keys(self) -> list[str]: ...


@dataclass(frozen=True)
class Gateways:
    clock: Clock
    file_storage: FileStorage
    mailer: Mailer
    # These are None when the operator has configured no such gateway.
    messenger: Messenger | None
    push: PushGateway | None
