import pytest

from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import (
    build_line,
    create_customer,
    create_draft,
    get_balances,
    issue_invoice,
    pick_fields,
    post_draft,
)

TAX_FIELDS = ("cgst", "sgst", "igst", "total")


def test_customer_in_the_company_state_pays_cgst_and_sgst(admin):
    assert pick_fields(create_draft(admin), *TAX_FIELDS) == ("90.00", "90.00", "0.00", "1180.00")


def test_customer_in_another_state_pays_igst(admin):
    draft = create_draft(admin, customerId=create_customer(admin, stateCode="29")["id"])

    assert pick_fields(draft, *TAX_FIELDS) == ("0.00", "0.00", "180.00", "1180.00")


def test_place_of_supply_overrides_the_customer_state(admin):
    assert create_draft(admin, placeOfSupply="29")["igst"] == "180.00"


def test_draft_has_no_number(admin):
    assert pick_fields(create_draft(admin), "status", "number") == ("draft", None)


def test_draft_posts_nothing(admin):
    create_draft(admin)

    assert get_balances(admin) == {}


def test_date_defaults_to_today_in_the_company_time_zone(server):
    server.clock.set_time("2026-03-31T19:00:00+00:00")

    assert create_draft(server.create_company())["date"] == "2026-04-01"


@pytest.mark.parametrize(
    ("line_fields", "expected_errors"),
    [
        ({"gstPct": "15"}, {"lines.0.gstPct": "gst_rate_not_allowed"}),
        ({"gstPct": "40"}, {"lines.0.gstPct": "gst_rate_not_allowed"}),
        ({"qty": "0"}, {"lines.0.qty": "invalid"}),
        ({"rate": "-1"}, {"lines.0.rate": "invalid"}),
        ({"rate": "NaN"}, {"lines.0.rate": "invalid"}),
        ({"rate": "1.005"}, {"lines.0.rate": "amount_invalid"}),
        ({"discount": "1000.01"}, {"lines.0.discount": "discount_too_large"}),
        ({"qty": "999999999", "rate": "999999999999"}, {"lines": "total_too_large"}),
    ],
)
def test_invalid_line_is_refused(admin, line_fields, expected_errors):
    assert read_field_errors(post_draft(admin, lines=[build_line(**line_fields)])) == expected_errors


def test_more_than_2000_lines_are_refused(admin):
    assert read_field_errors(post_draft(admin, lines=[build_line()] * 2001)) == {"lines": "too_long"}


def test_due_date_before_the_date_is_refused(admin):
    assert read_field_errors(post_draft(admin, dueDate="2026-06-14")) == {"dueDate": "due_date_too_early"}


def test_hsn_keeps_leading_zeros(admin):
    assert create_draft(admin, lines=[build_line(hsnSac="0401")])["lines"][0]["hsnSac"] == "0401"


def test_new_lines_replace_the_stored_lines(admin):
    draft = create_draft(admin, lines=[build_line(), build_line()])

    admin.patch(f"invoices/{draft['id']}", lines=[build_line(rate="500")])

    stored_draft = admin.get_json(f"invoices/{draft['id']}")
    assert ([line["rate"] for line in stored_draft["lines"]], stored_draft["total"]) == (["500.00"], "590.00")


def test_new_customer_changes_the_place_of_supply(admin):
    customer = create_customer(admin, name="Nimbus Labs", stateCode="29")

    draft = read_json(admin.patch(f"invoices/{create_draft(admin)['id']}", customerId=customer["id"]))

    assert pick_fields(draft, "customerName", "placeOfSupply", "igst") == ("Nimbus Labs", "29", "180.00")


def test_issued_invoice_cannot_be_edited(admin):
    assert read_error(admin.patch(f"invoices/{issue_invoice(admin)['id']}", notes="Changed")) == (
        409,
        "invoice_not_draft",
    )


@pytest.mark.parametrize("query", [{"q": "nimbus"}, {"q": "inv/26-27/0002"}, {"dueBy": "2026-06-20"}])
def test_list_filters_select_the_matching_invoice(admin, query):
    issue_invoice(admin)
    issue_invoice(admin, customerId=create_customer(admin, name="Nimbus Labs")["id"], dueDate="2026-06-20")

    assert admin.list_values("invoices", "customerName", **query) == ["Nimbus Labs"]
