"""A messenger gateway that records messages and reports on them through the real, signed callback route."""

import logging
import threading
import time
from typing import Any
from uuid import uuid4

from dev.inbox import Inbox, InboxMessage
from triveni.core.channels import Channel
from triveni.gateways.protocols import CompanyEnvelope, DeliveryError
from triveni.gateways.signed_http import SignedHttpClient
from triveni.messaging.models import MessageStatus

# A message that contains this is reported as failed.
FAILURE_MARKER = "#fail"
REPORT_INTERVAL_SECONDS = 1
MAX_REPORT_ATTEMPT_COUNT = 5

logger = logging.getLogger(__name__)


def list_reported_statuses(channel: Channel, body: str) -> list[MessageStatus]:
    if FAILURE_MARKER in body:
        return [MessageStatus.FAILED]
    return [MessageStatus.DELIVERED, MessageStatus.READ] if channel == Channel.CHAT else [MessageStatus.DELIVERED]


class FakeMessenger:
    def __init__(self, inbox: Inbox, callback_client: SignedHttpClient) -> None:
        self.inbox = inbox
        self.callback_client = callback_client

    def send(self, channel: Channel, to: str, body: str, envelope: CompanyEnvelope | None = None) -> str:
        message = InboxMessage(channel=channel, to=to, body=body)
        self.inbox.add_message(message)
        if envelope:
            event = {
                "type": "status",
                "companyId": str(envelope.company_id),
                "messageId": str(envelope.message_id),
                "providerId": message.provider_id,
            }
            for index, status in enumerate(list_reported_statuses(channel, body), start=1):
                timer = threading.Timer(index * REPORT_INTERVAL_SECONDS, self.post_event, [event | {"status": status}])
                timer.daemon = True
                timer.start()
        return message.provider_id

    def post_event(self, event: dict[str, Any]) -> None:
        # The worker can start before the API does.
        for _ in range(MAX_REPORT_ATTEMPT_COUNT):
            try:
                self.callback_client.post_json({"events": [event]}, uuid4())
                return
            except DeliveryError:
                time.sleep(REPORT_INTERVAL_SECONDS)
        logger.warning("the status callback for messageId=%s failed", event["messageId"])
