import datetime as dt
from uuid import UUID

from dev.environment import DevEnvironment
from dev.fake_messenger import FakeMessenger
from dev.inbox import Inbox, InboxMessage
from triveni.gateways.file_storage import UrlFileStorage
from triveni.gateways.protocols import Gateways, PushPayload, PushToken
from triveni.gateways.signed_http import SignedHttpClient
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


class FakePushGateway:
    """Logs to the dev inbox. The app's dev entry shows each notification as a local one."""

    def __init__(self, inbox: Inbox) -> None:
        self.inbox = inbox

    def register(self, token: PushToken) -> None:
        self.inbox.add_message(InboxMessage(channel="push", to=str(token.user_id), body="Device registered"))

    def notify(self, user_id: UUID, payload: PushPayload) -> None:
        self.inbox.add_message(InboxMessage(channel="push", to=str(user_id), subject=payload.title, body=payload.body))


def build_dev_gateways(environment: DevEnvironment) -> Gateways:
    settings, inbox = environment.build_settings(), Inbox(environment)
    callback_client = SignedHttpClient(
        f"http://127.0.0.1:{environment.api_port}/gateway/messenger", environment.load_secret_key()
    )
    return Gateways(
        clock=AdjustableClock(environment),
        file_storage=UrlFileStorage(settings.file_storage_url),
        mailer=SmtpMailer(settings),
        messenger=FakeMessenger(inbox, callback_client),
        push=FakePushGateway(inbox),
    )
