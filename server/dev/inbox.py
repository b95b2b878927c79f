"""What the dev server has sent. It is a file, so that the API, the worker and the SMTP sink share it."""

import datetime as dt
from uuid import uuid4

from pydantic import Field

from dev.environment import DevEnvironment
from triveni.core.schemas import Schema


class InboxMessage(Schema):
    provider_id: str = Field(default_factory=lambda: uuid4().hex)
    sent_at: dt.datetime = Field(default_factory=lambda: dt.datetime.now(dt.UTC))
    channel: str
    to: str
    subject: str | None = None
    body: str


class Inbox:
    def __init__(self, environment: DevEnvironment) -> None:
        self.path = environment.get_state_path("inbox.jsonl")
        self.path.touch()

    def add_message(self, message: InboxMessage) -> None:
        with self.path.open("ab", buffering=0) as file:
            file.write(message.model_dump_json().encode() + b"\n")

    def list_messages(self, to: str | None = None) -> list[InboxMessage]:
        """Return the messages, newest first."""
        messages = [InboxMessage.model_validate_json(line) for line in self.path.read_bytes().splitlines()]
        return [message for message in reversed(messages) if to in (None, message.to)]
