import pytest

from tests.rental.builders import (
    CONTRACT_FIELDS,
    apply_action,
    create_challan,
    generate_invoice,
    list_asset_statuses,
    list_pending_amounts,
    post_extension,
    post_undo,
)
from tests.support.member import read_error, read_json


def test_cancelled_challan_frees_its_assets_and_bills_nothing(admin, challan):
    read_json(admin.post(f"challans/{challan['id']}/cancel"))

    assert list_asset_statuses(admin, challan) == ["available"]
    assert list_pending_amounts(admin) == []


def test_billed_challan_cannot_be_cancelled(admin, challan):
    generate_invoice(admin, challan)

    assert read_error(admin.post(f"challans/{challan['id']}/cancel")) == (409, "rental_billed")


def test_billed_challan_is_reported_as_invoiced(admin, challan):
    generate_invoice(admin, challan)

    assert admin.list_values("challans", "isInvoiced") == [True]


def test_challan_of_a_cancelled_invoice_is_not_reported_as_invoiced(admin, challan):
    read_json(admin.post(f"invoices/{generate_invoice(admin, challan)['id']}/cancel"))

    assert admin.list_values("challans", "isInvoiced") == [False]


def test_challan_can_be_cancelled_after_its_invoice(admin, challan):
    admin.post(f"invoices/{generate_invoice(admin, challan)['id']}/cancel")

    read_json(admin.post(f"challans/{challan['id']}/cancel"))

    assert list_pending_amounts(admin) == []


@pytest.mark.parametrize("kind", ["return", "replace", "upgrade"])
def test_undo_restores_the_challan(admin, challan, kind):
    changed = apply_action(admin, challan, kind, "2026-06-10", assetStatus="repair")

    assert read_json(post_undo(admin, changed)) == challan
    assert list_pending_amounts(admin) == ["3000.00"]


def test_undoing_a_swap_restores_both_assets(admin, challan):
    swapped = apply_action(admin, challan, "replace", "2026-06-10", assetStatus="repair")

    post_undo(admin, swapped)

    assert list_asset_statuses(admin, swapped) == ["rented", "available"]


def test_undoing_a_replacement_gives_the_billed_days_back(admin, challan):
    generate_invoice(admin, challan)

    read_json(post_undo(admin, apply_action(admin, challan, "replace", "2026-06-10")))

    assert list_pending_amounts(admin) == []


def test_invoiced_replacement_cannot_be_undone(admin, challan):
    swapped = apply_action(admin, challan, "replace", "2026-06-10")
    generate_invoice(admin, challan)

    assert read_error(post_undo(admin, swapped)) == (409, "rental_billed")


def test_credited_return_cannot_be_undone(admin, challan):
    generate_invoice(admin, challan)
    returned = apply_action(admin, challan, "return", "2026-06-10")
    generate_invoice(admin, challan)

    assert read_error(post_undo(admin, returned)) == (409, "rental_billed")


def test_return_cannot_be_undone_once_the_asset_is_out_again(admin, challan):
    returned = apply_action(admin, challan, "return", "2026-06-10")
    create_challan(admin, [{"id": challan["lines"][0]["assetId"]}], date="2026-06-12")

    assert read_error(post_undo(admin, returned)) == (409, "asset_already_rented")


def test_swap_cannot_be_undone_before_the_return_that_followed_it(admin, challan):
    returned = apply_action(admin, apply_action(admin, challan, "replace", "2026-06-10"), "return", "2026-06-12")

    assert read_error(post_undo(admin, returned, action_index=0)) == (409, "later_action_exists")


def test_undoing_an_extension_restores_the_contract(admin):
    contract = create_challan(admin, **CONTRACT_FIELDS)
    extended = read_json(post_extension(admin, contract, "2026-09-14", "5000"))

    assert read_json(post_undo(admin, extended)) == contract


def test_billed_extension_cannot_be_undone(admin):
    extended = read_json(post_extension(admin, create_challan(admin, **CONTRACT_FIELDS), "2026-09-14", "5000"))
    generate_invoice(admin, extended, "2026-07-15")

    assert read_error(post_undo(admin, extended)) == (409, "rental_billed")
