import pytest

from tests.rental.builders import (
    create_challan,
    generate_invoice,
)
from tests.support.member import read_json
from tests.support.records import create_customer, update_member


@pytest.fixture
def challans(admin):
    return [create_challan(admin, customerId=create_customer(admin, name=name)["id"]) for name in "ABC"]


def start_run(member, **fields):
    return read_json(member.post("billing-runs", periodEnd="2026-06-30", **fields))


def test_run_reports_its_progress(server, admin, challans):
    path = f"billing-runs/{start_run(admin)['id']}"
    assert admin.list_values(path, "isDone") == [False] * 3

    server.run_outbox_jobs()

    assert admin.list_values(path, "amount") == ["3000.00"] * 3


def test_run_bills_only_the_selected_customers(server, admin, challans):
    start_run(admin, customerIds=[challans[0]["customerId"], challans[2]["customerId"]])

    server.run_outbox_jobs()

    assert admin.list_values("pending-billing", "customerName") == ["B"]


def test_refusal_for_one_customer_stops_no_other(server, admin, challans):
    run = start_run(admin)
    generate_invoice(admin, challans[1])

    server.run_outbox_jobs()

    assert admin.list_values(f"billing-runs/{run['id']}", "errorCode") == [None, "nothing_to_bill", None]


def test_run_of_a_deactivated_member_bills_nothing(server, admin, challans):
    accountant = server.add_member(admin, "accountant")
    start_run(accountant)
    update_member(admin, accountant, active=False)

    server.run_outbox_jobs()

    assert admin.list_values("invoices", "id") == []
