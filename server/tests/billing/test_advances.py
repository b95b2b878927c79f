from uuid import uuid4

import pytest

from tests.billing.builders import (
    get_amount_due,
    post_advance,
    post_application,
    post_refund,
)
from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import (
    create_customer,
    get_balances,
    issue_invoice,
    post_payment,
)
from tests.support.server import run_concurrently


@pytest.fixture
def invoice(admin):
    return issue_invoice(admin)


@pytest.fixture
def advance(admin, invoice):
    return read_json(post_advance(admin, invoice["customerId"]))


def test_deposit_posts_to_its_own_account(admin):
    post_advance(admin, create_customer(admin)["id"], kind="deposit")

    assert get_balances(admin) == {"bank": "500.00", "deposits": "-500.00"}


def test_applying_reduces_the_balance_and_the_amount_due(admin, advance, invoice):
    assert read_json(post_application(admin, advance, invoice, "300"))["balance"] == "200.00"
    assert get_amount_due(admin, invoice) == "880.00"


def test_repeated_application_is_counted_once(admin, advance, invoice):
    allocation_id = str(uuid4())

    for _ in range(2):
        read_json(post_application(admin, advance, invoice, "100", id=allocation_id))

    assert get_amount_due(admin, invoice) == "1080.00"


def test_advance_cannot_settle_another_customers_invoice(admin, advance):
    assert read_field_errors(post_application(admin, advance, issue_invoice(admin), "1")) == {"invoiceId": "invalid"}


def test_application_above_the_amount_due_is_an_overpayment(admin, advance, invoice):
    post_payment(admin, invoice, "1000")

    assert read_error(post_application(admin, advance, invoice, "181")) == (409, "overpayment")


def test_concurrent_refunds_never_exceed_the_balance(admin, advance):
    statuses = run_concurrently(lambda _: post_refund(admin, advance, "200").status_code, range(4))

    assert sorted(statuses) == [200, 200, 409, 409]


def test_reversing_an_application_restores_both_sides(admin, advance, invoice):
    [allocation] = read_json(post_application(admin, advance, invoice, "300"))["allocations"]

    assert read_json(admin.post(f"advance-allocations/{allocation['id']}/reverse"))["balance"] == "500.00"
    assert get_amount_due(admin, invoice) == "1180.00"


def test_used_advance_cannot_be_reversed(admin, advance):
    post_refund(admin, advance, "1")

    assert read_error(admin.post(f"advances/{advance['id']}/reverse")) == (409, "advance_in_use")


@pytest.mark.parametrize("kind", ["advance", "deposit"])
def test_customers_timeline_names_the_kind(server, admin, kind):
    customer_id = create_customer(admin)["id"]
    post_advance(admin, customer_id, kind=kind)
    agent = server.add_member(admin, "agent")

    record_types = agent.list_values("activities", "recordType", recordType="customer", recordId=customer_id)

    assert set(record_types) == {"customer", kind}
