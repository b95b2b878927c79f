import pytest

from tests.billing.builders import (
    post_advance,
    post_application,
    post_credit_note,
    post_journal,
    post_opening_invoice,
    post_refund,
)
from tests.support.member import read_json
from tests.support.records import (
    issue_invoice,
)
from tests.support.roles import ALL_ROLES, list_permitted_roles

BOOKKEEPERS = ["admin", "manager", "accountant"]
WRITERS = ["admin", "manager", "agent", "accountant"]

# Each request takes the member, an invoice and an advance.
CASES = {
    "credit note": (lambda member, invoice, _: post_credit_note(member, invoice, "1"), BOOKKEEPERS),
    "advance": (lambda member, invoice, _: post_advance(member, invoice["customerId"]), WRITERS),
    "apply": (lambda member, invoice, advance: post_application(member, advance, invoice, "1"), WRITERS),
    "refund": (lambda member, _, advance: post_refund(member, advance, "1"), BOOKKEEPERS),
    "revoke link": (lambda member, invoice, _: member.post(f"document-links/{invoice['id']}/revoke"), WRITERS),
    "remind": (lambda member, *_: member.post("payment-reminders"), WRITERS),
    "opening invoice": (lambda member, *_: post_opening_invoice(member, number=member.user_id), BOOKKEEPERS),
    "journal": (lambda member, *_: post_journal(member), BOOKKEEPERS),
    "lock": (lambda member, *_: member.patch("book-lock", lockedThroughDate="2026-03-31"), ["admin", "accountant"]),
    "dues": (lambda member, *_: member.get("report-tables/dues"), ALL_ROLES),
}


@pytest.mark.parametrize(("send_request", "expected_roles"), CASES.values(), ids=CASES)
def test_action_is_limited_to_its_roles(admin, send_request, expected_roles):
    invoice = issue_invoice(admin)
    advance = read_json(post_advance(admin, invoice["customerId"]))

    assert list_permitted_roles(admin, lambda member: send_request(member, invoice, advance)) == expected_roles


@pytest.mark.parametrize(
    "path",
    [
        "reports/balance-sheet",
        "reports/gstr1",
        "report-tables/dues/export",
        "report-tables/expenses",
        "report-tables/gst_summary",
        "report-tables/ledger",
        "report-tables/payments",
        "report-tables/profit_and_loss",
        "report-tables/trial_balance",
    ],
)
def test_books_are_limited_to_bookkeepers(admin, path):
    assert list_permitted_roles(admin, lambda member: member.get(path, account="bank")) == BOOKKEEPERS
