from types import SimpleNamespace

import pytest

from tests.billing.builders import (
    create_credit_note,
    post_advance,
    post_application,
    post_credit_note,
    post_journal,
    post_opening_invoice,
    post_refund,
)
from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import (
    create_draft,
    create_expense,
    issue_invoice,
    post_expense,
    post_payment,
)

POSTING_REQUESTS = {
    "issue": lambda admin, _: admin.post(f"invoices/{create_draft(admin)['id']}/issue"),
    "cancel": lambda admin, books: admin.post(f"invoices/{books.unpaid_invoice['id']}/cancel"),
    "pay": lambda admin, books: post_payment(admin, books.invoice, "1"),
    "reverse payment": lambda admin, books: admin.post(f"payments/{books.payment['id']}/reverse"),
    "credit": lambda admin, books: post_credit_note(admin, books.invoice, "1"),
    "cancel credit note": lambda admin, books: admin.post(f"credit-notes/{books.note['id']}/cancel"),
    "advance": lambda admin, books: post_advance(admin, books.invoice["customerId"]),
    "apply": lambda admin, books: post_application(admin, books.advance, books.invoice, "1"),
    "refund": lambda admin, books: post_refund(admin, books.advance, "1"),
    "opening invoice": lambda admin, _: post_opening_invoice(admin),
    "journal": lambda admin, _: post_journal(admin),
    "expense": lambda admin, _: post_expense(admin),
    "move expense": lambda admin, books: admin.patch(f"expenses/{books.expense['id']}", date="2026-06-16"),
    "delete expense": lambda admin, books: admin.delete(f"expenses/{books.expense['id']}"),
}


@pytest.fixture
def locked_books(admin):
    invoice = issue_invoice(admin)
    books = SimpleNamespace(
        invoice=invoice,
        unpaid_invoice=issue_invoice(admin),
        payment=read_json(post_payment(admin, invoice, "100")),
        note=create_credit_note(admin, invoice, "100"),
        advance=read_json(post_advance(admin, invoice["customerId"])),
        expense=create_expense(admin),
    )
    read_json(admin.patch("book-lock", lockedThroughDate="2026-06-15"))
    return books


@pytest.mark.parametrize("send_request", POSTING_REQUESTS.values(), ids=POSTING_REQUESTS)
def test_posting_in_a_locked_period_is_refused(admin, locked_books, send_request):
    assert read_error(send_request(admin, locked_books)) == (409, "books_locked")


def test_locked_invoice_takes_a_later_credit_note(admin, locked_books):
    assert post_credit_note(admin, locked_books.invoice, "1", date="2026-06-16").status_code == 201


def test_lock_date_cannot_be_in_the_future(admin):
    assert read_field_errors(admin.patch("book-lock", lockedThroughDate="2026-06-16")) == {
        "lockedThroughDate": "date_in_future"
    }
