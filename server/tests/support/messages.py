import json
from contextlib import contextmanager
from uuid import uuid4

from tests.support.member import read_json
from tests.support.records import create_customer
from triveni.gateways.signed_http import SIGNATURE_HEADER, sign_body

CUSTOMER_PHONE = "+919000000005"


def create_consenting_customer(member, **fields):
    return create_customer(
        member, **{"email": "sunita@example.com", "consentChannels": ["chat", "email", "sms"]} | fields
    )


def post_message(member, customer, **fields):
    return member.post("messages", **{"customerId": customer["id"], "channel": "chat", "body": "Hello"} | fields)


def deliver_message(member, customer, **fields):
    """Send a message, run its delivery job and return it as it then is."""
    message = read_json(post_message(member, customer, **fields))
    member.server.run_outbox_jobs()
    return get_message(member, message)


def get_message(member, message):
    [stored_message] = [item for item in member.get_json("messages")["items"] if item["id"] == message["id"]]
    return stored_message


def find_template_id(member, purpose, language="en"):
    [template] = [
        item
        for item in member.get_json("templates")["items"]
        if (item["purpose"], item["language"], item["isBuiltIn"]) == (purpose, language, True)
    ]
    return template["id"]


def build_callback_request(settings, *events):
    body = json.dumps({"events": events}).encode()
    return {
        "content": body,
        "headers": {SIGNATURE_HEADER: sign_body(settings.messenger_secret.get_secret_value(), body)},
    }


def post_callbacks(server, *events):
    return read_json(
        server.client.post("/gateway/messenger", **build_callback_request(server.runtime.settings, *events))
    )


def build_status_event(message, status, **fields):
    return {
        "type": "status",
        "companyId": message["companyId"],
        "messageId": message["id"],
        "providerId": message["providerId"],
        "status": status,
    } | fields


def build_inbound_event(member, body="Hi", **fields):
    return {
        "type": "inbound",
        "companyId": member.company_id,
        "providerId": uuid4().hex,
        "channel": "chat",
        "from": CUSTOMER_PHONE,
        "body": body,
    } | fields


def receive_message(member, body="Hi", **fields):
    assert post_callbacks(member.server, build_inbound_event(member, body, **fields)) == {"invalidIndexes": []}


def create_socket_path(member):
    return f"/ws?token={read_json(member.post('/auth/socket-token'))['token']}"


@contextmanager
def open_socket(member):
    with member.server.client.websocket_connect(create_socket_path(member)) as socket:
        assert socket.receive_json()["type"] == "ready"
        yield socket


def receive_event(socket, event_type):
    """Return the next event of `event_type`, skipping others. A heartbeat means that none came in time."""
    while (event := socket.receive_json())["type"] != event_type:
        assert event["type"] != "ready", f"no {event_type} event arrived"
    return event
