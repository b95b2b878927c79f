import pytest

from tests.billing.builders import create_credit_note, post_advance, post_application, post_refund
from tests.reports.builders import get_figures, list_cells, list_second_page_cells
from tests.support.insurance import create_policy, post_receipt
from tests.support.member import read_json
from tests.support.records import issue_invoice, post_payment


@pytest.fixture
def invoice(admin):
    return issue_invoice(admin)


@pytest.fixture
def advance(admin, invoice):
    return read_json(post_advance(admin, invoice["customerId"], mode="cash"))


def test_reversed_payment_is_left_out(admin, invoice):
    post_payment(admin, invoice, "400", tdsAmount="20")
    admin.post(f"payments/{read_json(post_payment(admin, invoice, '300'))['id']}/reverse")

    assert get_figures(admin, "payments") == {"received": "400.00", "tds": "20.00"}


def test_advance_counts_under_its_mode(admin, invoice, advance):
    post_payment(admin, invoice, "100")

    assert get_figures(admin, "payments", "breakdown") == {"cash": "500.00", "upi": "100.00"}


def test_applied_advance_is_counted_once(admin, invoice, advance):
    read_json(post_application(admin, advance, invoice, "500"))

    assert get_figures(admin, "payments")["received"] == "500.00"


def test_reversed_advance_is_left_out(admin, advance):
    read_json(admin.post(f"advances/{advance['id']}/reverse"))

    assert list_cells(admin, "payments") == []


def test_refund_counts_in_the_period_of_its_own_date(admin, invoice):
    post_refund(admin, read_json(post_advance(admin, invoice["customerId"], date="2026-05-01")), "200")

    assert list_cells(admin, "payments", startDate="2026-06-01") == [
        ["2026-06-15", "Sunita Deshpande", "advance_refunded", None, "upi", None, None, "-200.00", None]
    ]


def test_excess_of_a_credit_note_is_not_received_again(admin, invoice):
    post_payment(admin, invoice, "1180")

    create_credit_note(admin, invoice, "500")

    assert get_figures(admin, "payments")["received"] == "1180.00"


def test_deposits_are_stated_apart_and_net_of_refunds(admin, invoice):
    post_refund(admin, read_json(post_advance(admin, invoice["customerId"], kind="deposit")), "200")

    assert get_figures(admin, "payments") == {"received": "0.00", "tds": "0.00", "net_deposits": "300.00"}


def test_payments_and_advances_are_paged_together_by_date(admin, invoice):
    post_payment(admin, invoice, "3", date="2026-06-03")
    post_advance(admin, invoice["customerId"], amount="2", date="2026-06-02")
    post_payment(admin, invoice, "1", date="2026-06-01")

    assert [cells[-2] for cells in list_second_page_cells(admin, "payments")] == ["2.00", "3.00"]


def test_received_this_month_counts_advances_and_not_deposits(admin, invoice, advance):
    post_payment(admin, invoice, "100")
    post_advance(admin, invoice["customerId"], kind="deposit")

    assert admin.get_json("dashboard")["receivedThisMonth"] == "600.00"


def test_commission_is_listed_under_its_insurer(admin):
    create_policy(admin)

    post_receipt(admin, tdsAmount="30")

    assert list_cells(admin, "payments") == [
        ["2026-06-15", "Go Digit", "commission", None, "bank", "D104582231", "30.00", "1470.00", None]
    ]


def test_reversed_commission_is_left_out(admin):
    create_policy(admin)
    post_receipt(admin)

    admin.post(f"commissions/{admin.list_values('commissions', 'id')[0]}/reverse-receipt")

    assert list_cells(admin, "payments") == []


@pytest.mark.parametrize(
    ("role", "expected_amount"), [("accountant", "1500.00"), ("agent", "0.00"), ("support", "0.00")]
)
def test_only_bookkeepers_see_commission_in_the_months_total(server, admin, role, expected_amount):
    create_policy(admin)
    post_receipt(admin)

    assert server.add_member(admin, role).get_json("dashboard")["receivedThisMonth"] == expected_amount
