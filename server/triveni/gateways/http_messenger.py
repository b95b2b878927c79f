import hashlib
import hmac
import json

import httpx2
from pydantic import ValidationError

from triveni.core.channels import Channel
from triveni.core.schemas import Schema
from triveni.gateways.protocols import PermanentDeliveryError, TemporaryDeliveryError

SIGNATURE_HEADER = "X-Triveni-Signature"
RETRYABLE_CLIENT_STATUSES = {408, 429}


class GatewayReceipt(Schema):
    provider_id: str


class HttpMessenger:
    """Posts signed JSON to the operator's SMS and chat gateway."""

    def __init__(self, url: str, secret: str, timeout_seconds: float = 10) -> None:
        self.url = url
        self.secret = secret
        self.client = httpx2.Client(timeout=timeout_seconds)

    def send(self, channel: Channel, to: str, body: str) -> str:
        content = json.dumps({"channel": channel, "to": to, "body": body}).encode()
        signature = hmac.new(self.secret.encode(), content, hashlib.sha256).hexdigest()
        headers = {"Content-Type": "application/json", SIGNATURE_HEADER: f"sha256={signature}"}
        try:
            response = self.client.post(self.url, content=content, headers=headers)
        except httpx2.TransportError as error:
            raise TemporaryDeliveryError(f"gateway request failed: {type(error).__name__}") from error
        if response.is_server_error or response.status_code in RETRYABLE_CLIENT_STATUSES:
            raise TemporaryDeliveryError(f"gateway answered status={response.status_code}")
        if not response.is_success:
            raise PermanentDeliveryError(f"gateway answered status={response.status_code}")
        try:
            return GatewayReceipt.model_validate_json(response.content).provider_id
        except ValidationError:
            raise PermanentDeliveryError("gateway response has no providerId") from None
