from uuid import uuid4

import pytest

from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import create_draft, get_balances, issue_invoice, pick_fields, post_payment
from tests.support.server import run_concurrently


@pytest.fixture
def invoice(admin):
    return issue_invoice(admin)


def get_settlement(member, invoice):
    return pick_fields(member.get_json(f"invoices/{invoice['id']}"), "status", "amountDue")


def test_part_payment_leaves_the_rest_due(admin, invoice):
    post_payment(admin, invoice, "500")

    assert get_settlement(admin, invoice) == ("partial", "680.00")


def test_payments_that_reach_the_total_settle_the_invoice(admin, invoice):
    post_payment(admin, invoice, "500")
    post_payment(admin, invoice, 680)

    assert get_settlement(admin, invoice) == ("paid", "0.00")


def test_payment_on_a_paid_invoice_is_an_overpayment(admin, invoice):
    post_payment(admin, invoice, "1180")

    assert read_error(post_payment(admin, invoice, "1")) == (409, "overpayment")


def test_concurrent_payments_never_exceed_the_total(admin, invoice):
    statuses = run_concurrently(lambda _: post_payment(admin, invoice, "500").status_code, range(10))

    assert sorted(statuses) == [201] * 2 + [409] * 8
    assert get_settlement(admin, invoice) == ("partial", "180.00")


def test_repeated_payment_is_counted_once(admin, invoice):
    payment_id = str(uuid4())

    statuses = [post_payment(admin, invoice, "500", id=payment_id).status_code for _ in range(2)]

    assert statuses == [201, 200]
    assert get_settlement(admin, invoice) == ("partial", "680.00")


def test_payment_of_zero_is_refused(admin, invoice):
    assert read_field_errors(post_payment(admin, invoice, "0")) == {"amount": "amount_invalid"}


def test_draft_takes_no_payment(admin):
    assert read_error(post_payment(admin, create_draft(admin), "1")) == (409, "invoice_not_issued")


def test_tds_counts_towards_settlement(admin, invoice):
    post_payment(admin, invoice, "1080", tdsAmount="100")

    assert get_settlement(admin, invoice) == ("paid", "0.00")


@pytest.mark.parametrize(("mode", "expected_account"), [("cash", "cash"), ("upi", "bank"), ("cheque", "bank")])
def test_payment_posts_to_the_account_of_its_mode(admin, invoice, mode, expected_account):
    post_payment(admin, invoice, "400", tdsAmount="100", mode=mode)

    assert pick_fields(get_balances(admin), expected_account, "tds_receivable", "receivables") == (
        "400.00",
        "100.00",
        "680.00",
    )


def test_repeated_reversal_restores_the_amount_due_once(admin, invoice):
    post_payment(admin, invoice, "600")
    payment = read_json(post_payment(admin, invoice, "500"))

    run_concurrently(lambda _: read_json(admin.post(f"payments/{payment['id']}/reverse")), range(4))

    assert get_settlement(admin, invoice) == ("partial", "580.00")
    assert get_balances(admin)["receivables"] == "580.00"
