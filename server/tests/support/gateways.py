import datetime as dt
from typing import NamedTuple


class FrozenClock:
    def __init__(self):
        self.set_time("2026-06-15T10:00:00+05:30")

    def get_current_time(self):
        return self.now

    def set_time(self, iso_time):
        self.now = dt.datetime.fromisoformat(iso_time).astimezone(dt.UTC)

    def advance_time(self, **duration):
        self.now += dt.timedelta(**duration)


class SentMessage(NamedTuple):
    channel: str
    to: str
    body: str
    envelope: object


class RecordingGateway:
    """Records what is sent. Each exception in `scripted_errors` is raised once, in order."""

    def __init__(self):
        self.messages = []
        self.scripted_errors = []

    def record_message(self, message):
        if self.scripted_errors:
            raise self.scripted_errors.pop(0)
        self.messages.append(message)


class RecordingMailer(RecordingGateway):
    def send(self, to, subject, body, envelope=None):
        self.record_message(SentMessage("email", to, body, envelope))


class RecordingMessenger(RecordingGateway):
    def send(self, channel, to, body, envelope=None):
        self.record_message(SentMessage(channel, to, body, envelope))
        return f"provider-{len(self.messages)}"


class RecordingPushGateway:
    def __init__(self):
        self.tokens = []
        self.payloads = []

    def register(self, token):
        self.tokens.append(token)

    def notify(self, user_id, payload):
        self.payloads.append(payload)
