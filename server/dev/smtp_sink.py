import email
import email.policy
from collections.abc import Iterator
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.environment import DevEnvironment
from dev.inbox import Inbox, InboxMessage
from triveni.core.channels import Channel


class InboxHandler:
    def __init__(self, inbox: Inbox) -> None:
        self.inbox = inbox

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
        text_part = message.get_body(preferencelist=("plain",))
        body = text_part.get_content().strip() if text_part else ""
        for recipient in envelope.rcpt_tos:
            self.inbox.add_message(
                InboxMessage(channel=Channel.EMAIL, to=recipient, subject=message["Subject"], body=body)
            )
        return "250 OK"


@contextmanager
def run_smtp_sink(environment: DevEnvironment) -> Iterator[None]:
    controller = Controller(InboxHandler(Inbox(environment)), hostname="127.0.0.1", port=environment.smtp_sink_port)
    controller.start()
    try:
        yield
    finally:
        controller.stop()
