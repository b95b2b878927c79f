from uuid import uuid4

from triveni.core.channels import Channel
from triveni.gateways.protocols import CompanyEnvelope, PermanentDeliveryError
from triveni.gateways.signed_http import SignedHttpClient


class HttpMessenger:
    """Sends SMS and chat messages through the operator's gateway. `docs/integrations.md` has the protocol."""

    def __init__(self, client: SignedHttpClient) -> None:
        self.client = client

    def send(self, channel: Channel, to: str, body: str, envelope: CompanyEnvelope | None = None) -> str:
        details = envelope.model_dump(mode="json", by_alias=True, exclude_none=True) if envelope else {}
        idempotency_key = str(envelope.message_id if envelope else uuid4())
        if envelope and envelope.retry_count:
            idempotency_key += f":{envelope.retry_count}"
        reply = self.client.post_json({"channel": channel, "to": to, "body": body} | details, idempotency_key)
        if not reply.provider_id:
            raise PermanentDeliveryError("gateway response has no providerId")
        return reply.provider_id
