from uuid import uuid4

import pytest

from tests.support.member import read_error, read_json
from tests.support.messages import (
    create_consenting_customer,
    deliver_message,
    open_socket,
    post_message,
    receive_event,
    receive_message,
)
from tests.support.records import create_customer
from tests.support.sync import build_mutation, sync_statuses
from triveni.gateways.protocols import PermanentDeliveryError

CONSENT_MISSING = (409, "consent_missing")


def test_rest_route_refuses_a_channel_without_consent(admin):
    assert read_error(post_message(admin, create_customer(admin, consentChannels=["sms"]))) == CONSENT_MISSING


def test_sync_refuses_a_contact_without_consent(admin):
    payload = {"customerId": create_customer(admin)["id"], "channel": "chat", "body": "Hello"}

    assert sync_statuses(admin, build_mutation(admin, "message.create", payload)) == [409]


def test_socket_refuses_a_contact_without_consent(admin):
    with open_socket(admin) as socket:
        socket.send_json(
            {
                "type": "message.send",
                "customerId": create_customer(admin)["id"],
                "body": "Hello",
                "clientId": str(uuid4()),
            }
        )

        assert receive_event(socket, "message.ack")["error"]["code"] == "consent_missing"


def test_retry_is_refused_after_consent_is_withdrawn(server, admin):
    customer = create_consenting_customer(admin)
    server.messenger.scripted_errors = [PermanentDeliveryError()]
    message = deliver_message(admin, customer)
    admin.patch(f"customers/{customer['id']}", consentChannels=[])

    assert read_error(admin.post(f"messages/{message['id']}/retry")) == CONSENT_MISSING


@pytest.mark.parametrize(
    "withdraw_consent",
    [
        pytest.param(lambda admin, customer: admin.patch(f"customers/{customer['id']}", consentChannels=[]), id="form"),
        pytest.param(lambda admin, customer: receive_message(admin, "STOP"), id="stop"),
        pytest.param(lambda admin, customer: admin.delete(f"customers/{customer['id']}"), id="deletion"),
    ],
)
def test_queued_message_is_not_sent_after_consent_is_withdrawn(server, admin, withdraw_consent):
    customer = create_consenting_customer(admin)
    read_json(post_message(admin, customer))
    withdraw_consent(admin, customer)

    server.run_outbox_jobs()

    assert server.messenger.messages == []


def test_inbound_message_grants_consent_for_its_channel_only(admin):
    customer = create_customer(admin)

    receive_message(admin)

    assert admin.get_json(f"customers/{customer['id']}")["consentChannels"] == ["chat"]


def test_stop_leaves_other_channels_open(admin):
    customer = create_consenting_customer(admin)

    receive_message(admin, " stop. ")

    assert admin.list_values("channels", "consent", customerId=customer["id"]) == ["opted_out", "granted", "granted"]


@pytest.mark.parametrize("keyword", ["STOP", "Stop.", "बंद।"])
def test_stop_overrides_a_record_created_later(admin, keyword):
    receive_message(admin, keyword)

    assert read_error(post_message(admin, create_consenting_customer(admin))) == CONSENT_MISSING


def test_stop_overrides_a_later_inbound_message(admin):
    customer = create_consenting_customer(admin)
    receive_message(admin, "STOP")

    receive_message(admin, "One more question")

    assert read_error(post_message(admin, customer)) == CONSENT_MISSING


def test_stop_applies_to_one_company(server, admin):
    receive_message(server.create_company(), "STOP")

    assert post_message(admin, create_consenting_customer(admin)).status_code == 201


@pytest.mark.parametrize(
    "renew_consent",
    [
        pytest.param(lambda admin, customer: receive_message(admin, "START"), id="start"),
        pytest.param(
            lambda admin, customer: admin.patch(f"customers/{customer['id']}", consentChannels=["chat"]), id="form"
        ),
        pytest.param(
            lambda admin, customer: admin.post("consents", customerId=customer["id"], channel="chat"), id="thread"
        ),
    ],
)
def test_new_consent_ends_a_stop(admin, renew_consent):
    customer = create_consenting_customer(admin)
    receive_message(admin, "STOP")

    renew_consent(admin, customer)

    assert post_message(admin, customer).status_code == 201
