import datetime as dt

from dev.environment import DevEnvironment
from dev.inbox import Inbox, InboxMessage
from triveni.core.channels import Channel
from triveni.gateways.file_storage import UrlFileStorage
from triveni.gateways.protocols import Gateways
from triveni.gateways.smtp_mailer import SmtpMailer


class AdjustableClock:
    """The system time plus an offset. The offset is a file, so that the API and the worker agree."""

    def __init__(self, environment: DevEnvironment) -> None:
        self.offset_path = environment.get_state_path("clock_offset_seconds")

    def get_current_time(self) -> dt.datetime:
        offset_seconds = float(self.offset_path.read_text()) if self.offset_path.exists() else 0
        return dt.datetime.now(dt.UTC) + dt.timedelta(seconds=offset_seconds)

    def set_current_time(self, now: dt.datetime) -> None:
        temporary_path = self.offset_path.with_suffix(".tmp")
        temporary_path.write_text(str((now - dt.datetime.now(dt.UTC)).total_seconds()))
        temporary_path.replace(self.offset_path)


class FakeMessenger:
    def __init__(self, inbox: Inbox) -> None:
        self.inbox = inbox

    def send(self, channel: Channel, to: str, body: str) -> str:
        message = InboxMessage(channel=channel, to=to, body=body)
        self.inbox.add_message(message)
        return message.provider_id


def build_dev_gateways(environment: DevEnvironment) -> Gateways:
    return Gateways(
        clock=AdjustableClock(environment),
        mailer=SmtpMailer(environment.build_settings()),
        file_storage=UrlFileStorage(environment.build_settings().file_storage_url),
        messenger=FakeMessenger(Inbox(environment)),
    )
