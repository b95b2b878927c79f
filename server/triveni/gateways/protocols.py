"""The server's interfaces to the outside world. An entry point supplies their implementations."""

import datetime as dt
from dataclasses import dataclass
from typing import Protocol

from triveni.core.channels import Channel


class TemporaryDeliveryError(Exception):
    """The gateway did not take the message, and a later attempt may succeed."""


class PermanentDeliveryError(Exception):
    """The gateway refused the message, and would refuse it again."""


class Clock(Protocol):
    def get_current_time(self) -> dt.datetime: ...


class Mailer(Protocol):
    def send(self, to: str, subject: str, body: str) -> None: ...


class Messenger(Protocol):
    def send(self, channel: Channel, to: str, body: str) -> str:
        """Return the provider's id of the message."""


class FileStorage(Protocol):
    def write_file(self, key: str, content: bytes) -> None: ...
    def read_file(self, key: str) -> bytes: ...
    def delete_file(self, key: str) -> None: ...


@dataclass(frozen=True)
class Gateways:
    clock: Clock
    file_storage: FileStorage
    mailer: Mailer
    # None when the operator has configured no SMS and chat gateway.
    messenger: Messenger | None
