import pytest

from tests.billing.builders import (
    create_credit_note,
    get_amount_due,
    post_credit_note,
    post_refund,
)
from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import (
    build_line,
    get_balances,
    issue_invoice,
    pick_fields,
    post_payment,
)
from tests.support.server import run_concurrently


@pytest.fixture
def invoice(admin):
    return issue_invoice(admin)


def test_credit_note_reduces_the_amount_due_with_its_tax(admin, invoice):
    note = create_credit_note(admin, invoice, "250")

    assert pick_fields(note, "number", "cgst", "total") == ("CN/26-27/0001", "22.50", "295.00")
    assert get_amount_due(admin, invoice) == "885.00"


@pytest.mark.parametrize("rounds_total", [False, True])
def test_partial_credits_add_up_to_the_invoice(admin, rounds_total):
    read_json(admin.patch("", roundsTotal=rounds_total))
    invoice = issue_invoice(admin, lines=[build_line(rate="100.50")])

    for _ in range(3):
        create_credit_note(admin, invoice, "33.50")

    assert get_balances(admin) == {}


def test_credit_above_the_uncredited_value_is_refused(admin, invoice):
    create_credit_note(admin, invoice, "600")

    assert read_field_errors(post_credit_note(admin, invoice, "400.01")) == {"lines.0.amount": "credit_too_large"}


def test_repeated_line_is_refused(admin, invoice):
    response = post_credit_note(admin, invoice, None, lines=[{"lineIndex": 0, "amount": "600"}] * 2)

    assert read_field_errors(response) == {"lines.1.lineIndex": "invalid"}


def test_concurrent_credit_notes_never_exceed_the_invoice(admin, invoice):
    statuses = run_concurrently(lambda _: post_credit_note(admin, invoice, "400").status_code, range(5))

    assert sorted(statuses) == [201, 201, 422, 422, 422]


def test_credit_note_cannot_precede_its_invoice(admin, invoice):
    assert read_field_errors(post_credit_note(admin, invoice, "1", date="2026-06-14")) == {"date": "date_too_early"}


def test_excess_over_the_amount_due_becomes_an_advance(admin, invoice):
    post_payment(admin, invoice, "1000")

    create_credit_note(admin, invoice, "500")

    assert admin.list_values("advances", "balance") == ["410.00"]


def test_credited_invoice_cannot_be_cancelled(admin, invoice):
    create_credit_note(admin, invoice, "1")

    assert read_error(admin.post(f"invoices/{invoice['id']}/cancel")) == (409, "invoice_has_credit_notes")


def test_cancelling_a_credit_note_restores_the_amount_due(admin, invoice):
    admin.post(f"credit-notes/{create_credit_note(admin, invoice, '1000')['id']}/cancel")

    assert get_amount_due(admin, invoice) == "1180.00"


def test_credit_note_whose_excess_was_refunded_cannot_be_cancelled(admin, invoice):
    post_payment(admin, invoice, "1180")
    note = create_credit_note(admin, invoice, "500")
    post_refund(admin, admin.get_json("advances")["items"][0], "1")

    assert read_error(admin.post(f"credit-notes/{note['id']}/cancel")) == (409, "advance_in_use")


def test_customers_billed_amount_is_net_of_credit_notes(admin, invoice):
    create_credit_note(admin, invoice, "250")

    assert admin.get_json(f"customers/{invoice['customerId']}/overview")["billedAmount"] == "885.00"
