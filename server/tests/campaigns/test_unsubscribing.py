from urllib.parse import urlsplit

import pytest
from aiosmtplib.email import flatten_message

from tests.support.campaigns import list_recipients, send_campaign
from tests.support.insurance import create_policy, run_scheduled_job
from tests.support.messages import create_consenting_customer, deliver_message, find_template_id
from tests.support.records import issue_invoice
from tests.support.work import link_to
from triveni.gateways.smtp_mailer import SmtpMailer


@pytest.fixture
def customer(admin):
    return create_consenting_customer(admin, dob="1980-06-15")


@pytest.fixture
def email(server, admin, customer):
    send_campaign(admin, channel="email")
    return server.mailer.messages.pop()


@pytest.fixture
def path(email):
    return urlsplit(email.envelope.unsubscribe_url).path


@pytest.fixture
def unsubscribed_customer(server, customer, path):
    assert server.client.post(path, data={"List-Unsubscribe": "One-Click"}).status_code == 200
    return customer


def test_email_ends_with_the_link(email):
    assert email.body.endswith(f"unsubscribe here:\n{email.envelope.unsubscribe_url}")


def test_one_click_headers_are_transmitted_unfolded(settings, email):
    content = flatten_message(SmtpMailer(settings).build_message(email.to, "Offer", email.body, email.envelope))

    assert [line for line in content.decode().splitlines() if line.startswith("List-")] == [
        f"List-Unsubscribe: <{email.envelope.unsubscribe_url}>",
        "List-Unsubscribe-Post: List-Unsubscribe=One-Click",
    ]


def test_opening_the_link_does_not_unsubscribe(server, admin, path):
    assert "Stop offers and greetings?" in server.client.get(path).text
    assert send_campaign(admin)["counts"]["sent"] == 1


@pytest.mark.parametrize("channel", ["email", "chat"])
def test_unsubscribing_stops_campaigns(admin, unsubscribed_customer, channel):
    assert admin.list_values("campaigns/audience", "name", channel=channel, group="missing_consent") == [
        "Sunita Deshpande"
    ]


def test_unsubscribed_contact_is_listed_as_skipped(admin, unsubscribed_customer):
    create_consenting_customer(admin, email="other@example.com")

    assert list_recipients(admin, send_campaign(admin, channel="email"), "skipped", "state") == ["unsubscribed"]


def test_unsubscribing_stops_birthday_wishes(server, admin, unsubscribed_customer):
    create_consenting_customer(admin, phone="9000000006", email="other@example.com", dob="1980-06-15")

    run_scheduled_job(server, "send_birthday_wishes")
    server.run_outbox_jobs()

    assert [
        message.to for message in server.messenger.messages if str(message.envelope.company_id) == admin.company_id
    ] == ["+919000000006"]


def test_unsubscribing_does_not_stop_renewal_reminders(server, admin, unsubscribed_customer):
    create_policy(admin, customerId=unsubscribed_customer["id"])

    run_scheduled_job(server)
    server.run_outbox_jobs()

    reminders = [message for message in admin.get_json("messages")["items"] if message["recordType"] == "policy"]
    assert sorted((message["channel"], message["status"]) for message in reminders) == [
        ("chat", "sent"),
        ("email", "sent"),
    ]


def test_unsubscribing_does_not_stop_invoices(admin, unsubscribed_customer):
    invoice = issue_invoice(admin, customerId=unsubscribed_customer["id"])
    fields = {"channel": "email", "templateId": find_template_id(admin, "invoice")} | link_to("invoice", invoice)

    assert deliver_message(admin, unsubscribed_customer, **fields)["status"] == "sent"


def test_subscribing_again_restores_campaigns(server, admin, unsubscribed_customer, path):
    server.client.post(path.replace("/unsubscribe/", "/resubscribe/"))

    assert send_campaign(admin)["counts"]["sent"] == 1


@pytest.mark.parametrize(
    ("action", "expected_title"), [("unsubscribe", "You are unsubscribed"), ("resubscribe", "You are subscribed again")]
)
def test_page_confirms_the_choice(server, path, action, expected_title):
    response = server.client.post(path.replace("unsubscribe", action))

    assert f"<h1>{expected_title}</h1>" in response.text


@pytest.mark.parametrize("removed_length", [1, 40])
def test_truncated_link_is_refused(server, path, removed_length):
    assert server.client.post(path[:-removed_length]).status_code == 404
