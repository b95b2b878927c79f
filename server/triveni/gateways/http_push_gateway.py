from uuid import UUID, uuid4

from triveni.gateways.protocols import PushPayload, PushToken
from triveni.gateways.signed_http import SignedHttpClient


class HttpPushGateway:
    def __init__(self, client: SignedHttpClient) -> None:
        self.client = client

    def register(self, token: PushToken) -> None:
        self.client.post_json({"action": "register"} | token.model_dump(mode="json", by_alias=True), uuid4())

    def notify(self, user_id: UUID, payload: PushPayload) -> None:
        details = payload.model_dump(mode="json", by_alias=True)
        self.client.post_json({"action": "notify", "userId": str(user_id)} | details, payload.notification_id)
