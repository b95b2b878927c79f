"""The transport of the operator's gateways: JSON signed with HMAC-SHA256, in both directions."""

import hmac
import json
from typing import Any

import httpx2
from pydantic import ValidationError

from triveni.core.schemas import Schema
from triveni.gateways.protocols import PermanentDeliveryError, TemporaryDeliveryError

SIGNATURE_HEADER = "X-Triveni-Signature"
RETRYABLE_CLIENT_STATUSES = {408, 429}


class GatewayReply(Schema):
    provider_id: str = ""
    reason: str = ""


def sign_body(secret: str, body: bytes) -> str:
    return f"sha256={hmac.digest(secret.encode(), body, 'sha256').hex()}"


def parse_reply(body: bytes) -> GatewayReply:
    try:
        return GatewayReply.model_validate_json(body)
    except ValidationError:
        return GatewayReply()


class SignedHttpClient:
    def __init__(self, url: str, secret: str, timeout_seconds: float = 10) -> None:
        self.url = url
        self.secret = secret
        self.client = httpx2.Client(timeout=timeout_seconds)

    def post_json(self, payload: dict[str, Any], idempotency_key: object) -> GatewayReply:
        body = json.dumps(payload).encode()
        headers = {
            "Content-Type": "application/json",
            "Idempotency-Key": str(idempotency_key),
            SIGNATURE_HEADER: sign_body(self.secret, body),
        }
        try:
            response = self.client.post(self.url, content=body, headers=headers)
        except httpx2.TransportError as error:
            raise TemporaryDeliveryError(f"gateway request failed: {type(error).__name__}") from error
        if response.is_server_error or response.status_code in RETRYABLE_CLIENT_STATUSES:
            raise TemporaryDeliveryError(f"gateway answered status={response.status_code}")
        reply = parse_reply(response.content)
        if not response.is_success:
            raise PermanentDeliveryError(f"gateway answered status={response.status_code}", reply.reason)
        return reply
