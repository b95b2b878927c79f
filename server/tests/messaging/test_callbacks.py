import itertools

import pytest

from tests.support.member import read_error
from tests.support.messages import (
    CUSTOMER_PHONE,
    build_callback_request,
    build_inbound_event,
    build_status_event,
    create_consenting_customer,
    deliver_message,
    get_message,
    post_callbacks,
    receive_message,
)
from tests.support.records import create_customer, pick_fields
from tests.support.server import run_concurrently


@pytest.fixture
def message(admin):
    return deliver_message(admin, create_consenting_customer(admin))


@pytest.mark.parametrize("statuses", list(itertools.permutations(["failed", "delivered", "read"])))
def test_repeated_callbacks_in_any_order_end_in_read(server, admin, message, statuses):
    post_callbacks(server, *(build_status_event(message, status) for status in [*statuses, *statuses, "sent"]))

    assert pick_fields(get_message(admin, message), "status", "failureReason") == ("read", None)


def test_failure_callback_stores_its_reason(server, admin, message):
    post_callbacks(
        server, build_status_event(message, "failed", reason="address_invalid"), build_status_event(message, "sent")
    )

    assert pick_fields(get_message(admin, message), "status", "failureReason") == ("failed", "address_invalid")


def test_repeated_failure_of_an_earlier_attempt_does_not_fail_the_retry(server, admin, message):
    failure_event = build_status_event(message, "failed")
    post_callbacks(server, failure_event)
    admin.post(f"messages/{message['id']}/retry")
    server.run_outbox_jobs()

    post_callbacks(server, failure_event)

    assert get_message(admin, message)["status"] == "sent"


def test_status_under_another_company_id_changes_nothing(server, admin, message):
    post_callbacks(server, build_status_event(message, "read", companyId=server.create_company().company_id))

    assert get_message(admin, message)["status"] == "sent"


@pytest.mark.parametrize("headers", [{}, {"X-Triveni-Signature": "sha256=00"}])
def test_wrong_signature_is_refused(server, admin, headers):
    request = build_callback_request(server.runtime.settings, build_inbound_event(admin)) | {"headers": headers}

    assert read_error(server.client.post("/gateway/messenger", **request)) == (401, "invalid_signature")
    assert admin.list_values("messages", "id") == []


def test_invalid_event_does_not_lose_the_rest_of_its_batch(server, admin):
    receipt = post_callbacks(server, {"type": "inbound"}, build_inbound_event(admin, "Kept"))

    assert (receipt["invalidIndexes"], admin.list_values("messages", "body")) == ([0], ["Kept"])


def test_repeated_inbound_event_is_stored_once(server, admin):
    event = build_inbound_event(admin)

    post_callbacks(server, event, event)

    assert admin.list_values("messages", "body") == ["Hi"]


def test_concurrent_messages_from_an_unknown_sender_create_one_lead(admin):
    run_concurrently(lambda _: receive_message(admin, senderName="Imran"), range(6))

    [lead] = admin.get_json("leads")["items"]
    assert pick_fields(lead, "name", "source", "phone") == ("Imran", "messenger", CUSTOMER_PHONE)


def test_sender_without_a_phone_can_be_answered(server, admin):
    receive_message(admin, **{"from": None, "senderId": "IN.opaque"})

    admin.post("messages", leadId=admin.list_values("leads", "id")[0], channel="chat", body="Hello")
    server.run_outbox_jobs()

    assert server.messenger.messages[0].to == "IN.opaque"


def test_reply_from_a_shared_phone_goes_to_the_customer_last_written_to(server, admin):
    create_customer(admin, name="Older")
    server.clock.advance_time(minutes=1)
    addressee = create_consenting_customer(admin)
    deliver_message(admin, addressee)

    receive_message(admin)

    assert admin.list_values("messages", "direction", customerId=addressee["id"]) == ["in", "out"]
