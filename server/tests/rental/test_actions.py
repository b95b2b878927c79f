from uuid import uuid4

import pytest

from tests.rental.builders import (
    apply_action,
    create_asset,
    create_challan,
    generate_invoice,
    list_asset_statuses,
    list_pending_amounts,
    post_action,
)
from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import pick_fields


def test_return_stops_billing_before_the_return_date(admin, challan):
    apply_action(admin, challan, "return", "2026-06-16")

    assert list_pending_amounts(admin) == ["1500.00"]


def test_replacement_keeps_the_rate(admin, challan):
    apply_action(admin, challan, "replace", "2026-06-10")

    assert list_pending_amounts(admin) == ["900.00", "2100.00"]


@pytest.mark.parametrize(("rate", "expected_amount"), [(None, "4200.00"), ("4500", "3150.00")])
def test_upgrade_bills_the_new_rate_from_the_swap_date(admin, challan, rate, expected_amount):
    apply_action(admin, challan, "upgrade", "2026-06-10", rate=rate)

    assert list_pending_amounts(admin) == ["900.00", expected_amount]


def test_swap_sends_the_old_asset_to_repair(admin, challan):
    swapped = apply_action(admin, challan, "replace", "2026-06-10", assetStatus="repair")

    assert list_asset_statuses(admin, swapped) == ["repair", "rented"]


def test_rented_asset_cannot_be_the_replacement(admin, challan):
    response = post_action(admin, challan, "replace", "2026-06-10", newAssetId=challan["lines"][0]["assetId"])

    assert read_error(response) == (409, "asset_already_rented")


def test_return_before_the_start_is_refused(admin, challan):
    assert read_field_errors(post_action(admin, challan, "return", "2026-05-31")) == {"date": "before_rental_start"}


def test_line_is_returned_once(admin, challan):
    apply_action(admin, challan, "return", "2026-06-10")

    assert read_error(post_action(admin, challan, "return", "2026-06-11")) == (409, "rental_ended")


def test_repeated_swap_has_no_second_effect(admin, challan):
    action_id = str(uuid4())

    results = [apply_action(admin, challan, "replace", "2026-06-10", id=action_id) for _ in range(2)]

    assert results[0] == results[1]


def test_returning_every_line_closes_the_challan(admin):
    challan = create_challan(admin, [create_asset(admin), create_asset(admin)])
    lines = [{"lineId": line["id"]} for line in challan["lines"]]

    returned = read_json(admin.post(f"challans/{challan['id']}/return", date="2026-06-10", lines=lines))

    assert returned["status"] == "closed"
    assert list_asset_statuses(admin, challan) == ["available", "available"]


@pytest.mark.parametrize(
    ("kind", "expected_incoming", "expected_credit"),
    [("return", "0.00", "2100.00"), ("replace", "2100.00", "0.00"), ("upgrade", "4200.00", "2100.00")],
)
def test_preview_shows_the_effect_on_a_billed_month(admin, challan, kind, expected_incoming, expected_credit):
    generate_invoice(admin, challan)
    body = {"kind": kind, "date": "2026-06-10", "lineIds": [challan["lines"][0]["id"]], "rate": "6000"}

    preview = read_json(admin.post(f"challans/{challan['id']}/preview", **body))

    assert pick_fields(preview, "amountBefore", "outgoing") == ("3000.00", {"dayCount": 9, "amount": "900.00"})
    assert (preview["incoming"]["amount"], preview["creditAmount"]) == (expected_incoming, expected_credit)
