import hmac
import json
from uuid import uuid4

import pytest

from dev.isolation import find_free_port
from tests.support.http_server import run_http_server
from tests.support.records import pick_fields
from triveni.gateways.http_messenger import HttpMessenger
from triveni.gateways.http_push_gateway import HttpPushGateway
from triveni.gateways.protocols import CompanyEnvelope, PermanentDeliveryError, PushPayload, TemporaryDeliveryError
from triveni.gateways.signed_http import SignedHttpClient

ENVELOPE = CompanyEnvelope(message_id=uuid4(), company_id=uuid4(), company_name="Kulkarni Associates")
RECEIPT = b'{"providerId": "p-1"}'


def send_message(url, timeout_seconds=10):
    return HttpMessenger(SignedHttpClient(url, "secret", timeout_seconds)).send(
        "chat", "+919000000005", "नमस्ते", ENVELOPE
    )


def test_messenger_posts_the_message_and_returns_the_provider_id():
    with run_http_server(200, RECEIPT) as gateway:
        provider_id = send_message(gateway.url)

    assert provider_id == "p-1"
    assert json.loads(gateway.requests[0][1]) == {
        "channel": "chat",
        "to": "+919000000005",
        "body": "नमस्ते",
        "messageId": str(ENVELOPE.message_id),
        "companyId": str(ENVELOPE.company_id),
        "companyName": "Kulkarni Associates",
    }


def test_request_is_signed():
    with run_http_server(200, RECEIPT) as gateway:
        send_message(gateway.url)

    [(headers, body)] = gateway.requests
    assert headers["X-Triveni-Signature"] == f"sha256={hmac.new(b'secret', body, 'sha256').hexdigest()}"


def test_message_id_is_the_idempotency_key():
    with run_http_server(200, RECEIPT) as gateway:
        send_message(gateway.url)

    assert gateway.requests[0][0]["Idempotency-Key"] == str(ENVELOPE.message_id)


def test_only_a_repeat_of_the_same_code_has_the_same_idempotency_key():
    with run_http_server(200, RECEIPT) as gateway:
        for code in ("111111", "111111", "222222"):
            HttpMessenger(SignedHttpClient(gateway.url, "secret")).send("sms", "+919000000005", code)

    first_key, repeated_key, other_key = (headers["Idempotency-Key"] for headers, _ in gateway.requests)
    assert first_key == repeated_key != other_key


@pytest.mark.parametrize("status", [429, 503])
def test_overloaded_gateway_is_a_temporary_failure(status):
    with run_http_server(status) as gateway, pytest.raises(TemporaryDeliveryError):
        send_message(gateway.url)


def test_timeout_is_a_temporary_failure():
    with run_http_server(None) as gateway, pytest.raises(TemporaryDeliveryError, match="Timeout"):
        send_message(gateway.url, timeout_seconds=0.05)


def test_refused_connection_is_a_temporary_failure():
    with pytest.raises(TemporaryDeliveryError):
        send_message(f"http://127.0.0.1:{find_free_port()}")


def test_refusal_is_permanent_and_has_the_gateways_reason():
    with (
        run_http_server(422, b'{"reason": "template_required"}') as gateway,
        pytest.raises(PermanentDeliveryError) as raised,
    ):
        send_message(gateway.url)

    assert raised.value.reason == "template_required"


def test_success_without_a_provider_id_is_not_reported_as_sent():
    with run_http_server(200, b"<html>") as gateway, pytest.raises(PermanentDeliveryError):
        send_message(gateway.url)


def test_push_gateway_posts_the_user_and_payload():
    user_id = uuid4()
    payload = PushPayload(
        notification_id=uuid4(), company_id=uuid4(), tokens=[], title="New message", body="Sunita", data={}
    )

    with run_http_server(204) as gateway:
        HttpPushGateway(SignedHttpClient(gateway.url, "secret")).notify(user_id, payload)

    assert pick_fields(json.loads(gateway.requests[0][1]), "action", "userId", "title") == (
        "notify",
        str(user_id),
        "New message",
    )
