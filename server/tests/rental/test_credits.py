import pytest

from tests.billing.builders import create_credit_note
from tests.rental.builders import (
    apply_action,
    create_asset,
    create_challan,
    generate_invoice,
    get_pending_totals,
    list_pending_amounts,
    list_pending_charges,
)
from tests.support.records import pick_fields


@pytest.fixture
def invoice(admin, challan):
    """June's invoice of 3,000, for an asset that then came back on 11 June."""
    june_invoice = generate_invoice(admin, challan)
    apply_action(admin, challan, "return", "2026-06-11")
    return june_invoice


@pytest.fixture
def twice_replaced(admin):
    """A billed month of 1,000 whose three lines are each priced at 333.33."""
    challan = create_challan(admin, [create_asset(admin, monthlyRate="1000")])
    generate_invoice(admin, challan)
    return apply_action(admin, apply_action(admin, challan, "replace", "2026-06-11"), "replace", "2026-06-21")


def test_return_inside_a_billed_period_leaves_a_credit(admin, invoice):
    [credit] = list_pending_charges(admin)

    assert pick_fields(credit, "amount", "creditedInvoiceId") == ("-2000.00", invoice["id"])


def test_generating_turns_the_credit_into_a_credit_note(admin, challan, invoice):
    credited_invoice = generate_invoice(admin, challan)

    assert pick_fields(credited_invoice, "id", "amountDue") == (invoice["id"], "1180.00")
    assert list_pending_amounts(admin) == []


def test_cancelling_the_credit_note_reopens_the_credit(admin, challan, invoice):
    generate_invoice(admin, challan)

    admin.post(f"credit-notes/{admin.list_values('credit-notes', 'id')[0]}/cancel")

    assert list_pending_amounts(admin) == ["-2000.00"]


@pytest.mark.parametrize("manual_amount", ["2500", "3000"])
def test_credit_is_limited_by_a_manual_credit_note(admin, challan, invoice, manual_amount):
    create_credit_note(admin, invoice, manual_amount)

    assert generate_invoice(admin, challan)["credited"] == "3540.00"
    assert list_pending_amounts(admin) == []


def test_agent_bills_the_charges_and_leaves_the_credit(server, admin, challan, invoice):
    create_challan(admin, customerId=challan["customerId"])

    generate_invoice(server.add_member(admin, "agent"), challan)

    assert list_pending_amounts(admin) == ["-2000.00"]


def test_replacements_inside_a_billed_month_need_no_document(admin, twice_replaced):
    assert list_pending_amounts(admin) == []


def test_paisa_left_by_replacements_is_taken_off_the_next_month(admin, twice_replaced):
    assert list_pending_amounts(admin, "2026-07-31") == ["999.99"]


def test_total_includes_a_paisa_that_an_earlier_invoice_could_not_settle(admin, twice_replaced):
    generate_invoice(admin, create_challan(admin, customerId=twice_replaced["customerId"]))

    assert get_pending_totals(admin, "2026-07-31")["amount"] == "3999.99"


def test_paisa_left_by_replacements_is_credited_when_the_line_ends(admin, twice_replaced):
    apply_action(admin, twice_replaced, "return", "2026-07-01")

    generate_invoice(admin, twice_replaced)

    assert admin.list_values("credit-notes", "taxable") == ["0.01"]
    assert list_pending_amounts(admin) == []
