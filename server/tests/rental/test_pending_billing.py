from tests.rental.builders import (
    CONTRACT_FIELDS,
    apply_action,
    create_asset,
    create_challan,
    generate_invoice,
    get_pending_totals,
    list_pending_amounts,
)
from tests.support.records import create_customer, pick_fields


def rent_to_new_customer(admin, name, monthly_rate="3000"):
    assets = [create_asset(admin, monthlyRate=monthly_rate)]
    return create_challan(admin, assets, customerId=create_customer(admin, name=name)["id"])


def test_total_counts_each_line_and_each_customer_once(admin, challan):
    create_challan(admin, [create_asset(admin), create_asset(admin)])

    assert get_pending_totals(admin) == {"amount": "9000.00", "customerCount": 2}


def test_total_can_be_limited_to_one_customer(admin, challan):
    create_challan(admin)

    assert get_pending_totals(admin, customerId=challan["customerId"]) == {"amount": "3000.00", "customerCount": 1}


def test_total_leaves_out_a_billed_customer(admin, challan):
    generate_invoice(admin, create_challan(admin))

    assert get_pending_totals(admin) == {"amount": "3000.00", "customerCount": 1}


def test_total_includes_the_days_of_a_cancelled_invoice(admin, challan):
    generate_invoice(admin, create_challan(admin))

    admin.post(f"invoices/{generate_invoice(admin, challan)['id']}/cancel")

    assert get_pending_totals(admin) == {"amount": "3000.00", "customerCount": 1}


def test_list_can_be_limited_to_one_customer(admin, challan):
    create_challan(admin)
    customer_id = challan["customerId"]

    assert admin.list_values("pending-billing", "customerId", customerId=customer_id) == [customer_id]


def test_customer_with_a_free_asset_takes_no_row_of_a_page(admin):
    for name, monthly_rate in [("A", "0"), ("B", "3000"), ("C", "3000")]:
        rent_to_new_customer(admin, name, monthly_rate)

    assert admin.list_values("pending-billing", "customerName", limit=2) == ["B", "C"]


def test_next_page_continues_in_name_order(admin):
    for name in "CAB":
        rent_to_new_customer(admin, name)
    cursor = admin.get_json("pending-billing", limit=1)["nextCursor"]

    assert admin.list_values("pending-billing", "customerName", cursor=cursor) == ["B", "C"]


def test_credit_for_days_after_the_period_end_is_listed(admin, challan):
    generate_invoice(admin, challan)
    apply_action(admin, challan, "return", "2026-06-11")

    assert list_pending_amounts(admin, "2026-05-31") == ["-2000.00"]


def test_line_that_starts_later_in_a_billable_contract_month_is_listed(admin):
    line = {"assetId": create_asset(admin)["id"], "startDate": "2026-03-01"}
    create_challan(admin, lines=[line], **CONTRACT_FIELDS)

    assert list_pending_amounts(admin, "2026-02-15") == ["1000.00"]


def test_summary_has_the_figures_of_home(admin, challan):
    summary = admin.get_json("rental-summary")

    assert pick_fields(summary, "pendingAmount", "pendingCustomerCount", "hasChallans") == ("3000.00", 1, True)
