from urllib.parse import urlsplit

import pytest

from tests.billing.builders import (
    create_credit_note,
)
from tests.support.member import read_json
from tests.support.messages import create_consenting_customer, find_template_id
from tests.support.records import (
    create_draft,
    issue_invoice,
    pick_fields,
    post_payment,
)
from tests.support.server import run_concurrently


@pytest.fixture
def invoice(admin):
    """An overdue invoice of a customer who has agreed to messages."""
    return issue_invoice(admin, customerId=create_consenting_customer(admin)["id"], date="2026-05-01")


def get_link_path(member, record):
    return urlsplit(member.get_json(f"document-links/{record['id']}")["url"]).path


def send_reminders(member):
    return pick_fields(
        read_json(member.post("payment-reminders")), "sentCount", "alreadyRemindedCount", "unreachableCount"
    )


def test_link_opens_the_document_without_signing_in(server, admin, invoice):
    assert "INV/26-27/0001" in server.client.get(get_link_path(admin, invoice)).text


def test_revoking_replaces_the_link(server, admin, invoice):
    old_path = get_link_path(admin, invoice)

    admin.post(f"document-links/{invoice['id']}/revoke")

    assert [server.client.get(path).status_code for path in (old_path, get_link_path(admin, invoice))] == [404, 200]


@pytest.mark.parametrize("ending", ["", "AAAAAAAA", "é"])
def test_link_with_a_wrong_signature_shows_nothing(server, admin, invoice, ending):
    assert server.client.get(get_link_path(admin, invoice)[:-8] + ending).status_code == 404


def test_draft_has_no_link(admin):
    assert admin.get(f"document-links/{create_draft(admin)['id']}").status_code == 404


@pytest.mark.parametrize(
    ("record_type", "purpose"),
    [
        ("invoice", "invoice"),
        ("invoice", "payment_reminder"),
        ("quote", "document"),
        ("payment", "document"),
        ("credit_note", "document"),
    ],
)
def test_message_preview_carries_the_link(admin, invoice, record_type, purpose):
    record = {
        "invoice": invoice,
        "quote": issue_invoice(admin, kind="quote", customerId=invoice["customerId"]),
        "payment": read_json(post_payment(admin, invoice, "1")),
        "credit_note": create_credit_note(admin, invoice, "1"),
    }[record_type]
    target = {"customerId": invoice["customerId"], "recordType": record_type, "recordId": record["id"]}

    preview = admin.post("messages/preview", channel="sms", templateId=find_template_id(admin, purpose), **target)

    assert read_json(preview)["body"].endswith(get_link_path(admin, record))


def test_reminders_go_only_to_overdue_invoices_of_consenting_customers(admin, invoice):
    issue_invoice(admin, customerId=invoice["customerId"])
    issue_invoice(admin, date="2026-05-01")

    assert send_reminders(admin) == (1, 0, 1)


def test_invoice_is_reminded_once_a_day(admin, invoice):
    assert sorted(run_concurrently(lambda _: send_reminders(admin), range(2))) == [(0, 1, 0), (1, 0, 0)]
