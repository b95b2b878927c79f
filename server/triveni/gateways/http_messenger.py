from triveni.core.channels import Channel
from triveni.gateways.protocols import CompanyEnvelope, PermanentDeliveryError
from triveni.gateways.signed_http import SignedHttpClient, sign_body


class HttpMessenger:
    """Sends SMS and chat messages through the operator's gateway. `docs/integrations.md` has the protocol."""

    def __init__(self, client: SignedHttpClient) -> None:
        self.client = client

    def build_idempotency_key(self, to: str, body: str, envelope: CompanyEnvelope | None) -> str:
        if envelope is None:
            # The hash is keyed because `body` may hold a one-time code.
            return sign_body(self.client.secret, f"{to}:{body}".encode())
        return f"{envelope.message_id}:{envelope.retry_count}" if envelope.retry_count else str(envelope.message_id)

    def send(self, channel: Channel, to: str, body: str, envelope: CompanyEnvelope | None = None) -> str:
        details = envelope.model_dump(mode="json", by_alias=True, exclude_none=True) if envelope else {}
        idempotency_key = self.build_idempotency_key(to, body, envelope)
        reply = self.client.post_json({"channel": channel, "to": to, "body": body} | details, idempotency_key)
        if not reply.provider_id:
            raise PermanentDeliveryError("gateway response has no providerId")
        return reply.provider_id
