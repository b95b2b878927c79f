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


def get_progress(run):
    return run["customerCount"], run["waitingCount"], run["failedCount"], run["amount"]


def test_new_run_has_every_customer_waiting(admin, challans):
    assert get_progress(start_run(admin)) == (3, 3, 0, "0.00")


def test_finished_run_counts_its_refusals_and_sums_its_invoices(server, admin, challans):
    run = start_run(admin)
    generate_invoice(admin, challans[1])

    server.run_outbox_jobs()

    assert get_progress(read_json(admin.get(f"billing-runs/{run['id']}"))) == (3, 0, 1, "6000.00")


def test_run_items_continue_on_the_next_page(admin, challans):
    path = f"billing-runs/{start_run(admin)['id']}/items"
    cursor = read_json(admin.get(path, limit=2))["nextCursor"]

    assert admin.list_values(path, "customerName", cursor=cursor) == ["C"]


def test_another_member_cannot_list_the_items_of_a_run(server, admin, challans):
    manager = server.add_member(admin, "manager")

    assert manager.get(f"billing-runs/{start_run(admin)['id']}/items").status_code == 404


def test_run_bills_only_the_selected_customers(server, admin, challans):
    start_run(admin, customerIds=[challans[0]["customerId"], challans[2]["customerId"]])

    server.run_outbox_jobs()

    assert admin.list_values("pending-billing", "customerName") == ["B"]


def test_refusal_for_one_customer_stops_no_other(server, admin, challans):
    run = start_run(admin)
    generate_invoice(admin, challans[1])

    server.run_outbox_jobs()

    items = read_json(admin.get(f"billing-runs/{run['id']}/items"))["items"]
    assert [(item["customerName"], item["errorCode"], item["amount"]) for item in items] == [
        ("B", "nothing_to_bill", None),
        ("A", None, "3000.00"),
        ("C", None, "3000.00"),
    ]


def test_run_of_a_deactivated_member_bills_nothing(server, admin, challans):
    accountant = server.add_member(admin, "accountant")
    start_run(accountant)
    update_member(admin, accountant, active=False)

    server.run_outbox_jobs()

    assert admin.list_values("invoices", "id") == []
