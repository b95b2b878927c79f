import pytest

from tests.support.member import read_error, read_field_errors, read_json
from tests.support.messages import (
    CUSTOMER_PHONE,
    create_consenting_customer,
    deliver_message,
    post_message,
)
from tests.support.records import create_lead, pick_fields, upload_attachment
from tests.support.roles import ALL_ROLES, list_permitted_roles
from triveni.gateways.protocols import PermanentDeliveryError, TemporaryDeliveryError


@pytest.fixture
def customer(admin):
    return create_consenting_customer(admin)


def test_message_is_queued_until_the_worker_runs(server, admin, customer):
    assert read_json(post_message(admin, customer))["status"] == "queued"
    assert server.messenger.messages == []


def test_gateway_gets_the_message_with_its_id_and_company(server, admin, customer):
    message = deliver_message(admin, customer)

    [sent] = server.messenger.messages
    assert (sent.to, sent.body, str(sent.envelope.message_id), str(sent.envelope.company_id)) == (
        CUSTOMER_PHONE,
        "Hello",
        message["id"],
        admin.company_id,
    )
    assert pick_fields(message, "status", "providerId") == ("sent", "provider-1")


def test_email_carries_the_company_name_and_reply_address(server, admin, customer):
    admin.patch("", email="office@example.com")

    deliver_message(admin, customer, channel="email")

    [sent] = server.mailer.messages
    assert (sent.envelope.company_name, sent.envelope.reply_email) == ("Kulkarni Associates", "office@example.com")


def test_attachment_reaches_the_gateway(server, admin, customer):
    attachment = read_json(upload_attachment(admin, "customer", customer, content=b"bill"))

    deliver_message(admin, customer, body=None, attachmentId=attachment["id"])

    assert server.messenger.messages[0].envelope.attachment.content == b"bill"


def test_file_of_a_hidden_lead_cannot_be_sent(server, admin, customer):
    attachment = read_json(upload_attachment(admin, "lead", create_lead(admin)))

    assert post_message(server.add_member(admin, "agent"), customer, attachmentId=attachment["id"]).status_code == 404


def test_empty_message_is_refused(admin, customer):
    assert read_field_errors(post_message(admin, customer, body=" ")) == {"body": "required"}


def test_every_role_chats_with_customers(admin, customer):
    assert list_permitted_roles(admin, lambda member: post_message(member, customer)) == ALL_ROLES


@pytest.mark.parametrize(("failure_count", "expected"), [(4, ("sent", None)), (5, ("failed", "gateway_unavailable"))])
def test_temporary_failure_gets_five_attempts(server, admin, customer, failure_count, expected):
    server.messenger.scripted_errors = [TemporaryDeliveryError()] * failure_count

    assert pick_fields(deliver_message(admin, customer), "status", "failureReason") == expected


def test_gateway_refusal_fails_the_message_with_its_reason(server, admin, customer):
    server.messenger.scripted_errors = [PermanentDeliveryError(reason="template_required")]

    assert pick_fields(deliver_message(admin, customer), "status", "failureReason") == ("failed", "template_required")


def test_repeated_retry_sends_a_failed_message_once(server, admin, customer):
    server.messenger.scripted_errors = [PermanentDeliveryError()]
    message = deliver_message(admin, customer)

    for _ in range(2):
        admin.post(f"messages/{message['id']}/retry")
        server.run_outbox_jobs()

    assert len(server.messenger.messages) == 1


def test_channel_without_a_gateway_refuses_messages(server, admin, customer):
    server.override_settings(messenger_url=None)

    assert read_error(post_message(admin, customer)) == (409, "channel_not_connected")


def test_manual_message_is_an_activity_and_not_a_message(admin, customer):
    admin.post("manual-messages", customerId=customer["id"], channel="sms")

    assert admin.list_values("activities", "action", recordType="customer", recordId=customer["id"])[0] == "messaged"
    assert admin.list_values("messages", "id") == []


def test_channel_test_goes_to_the_callers_own_address(server, admin):
    admin.post("channels/test", channel="email")

    assert [message.to for message in server.mailer.messages] == [admin.email]


def test_channel_test_reports_a_gateway_failure(server, admin):
    server.mailer.scripted_errors = [TemporaryDeliveryError()]

    assert read_error(admin.post("channels/test", channel="email")) == (409, "delivery_failed")


def test_only_admins_test_a_channel(admin):
    assert list_permitted_roles(admin, lambda member: member.post("channels/test", channel="email")) == ["admin"]
