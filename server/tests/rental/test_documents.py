import pytest

from tests.rental.builders import (
    apply_action,
    create_asset,
    create_challan,
)


def test_challan_prints_the_serial_hsn_and_accessories(admin):
    line = {"assetId": create_asset(admin, serial="PF3K92")["id"], "accessories": ["Charger", "<b>Bag"]}

    html = admin.get(f"challans/{create_challan(admin, lines=[line])['id']}/document").text

    assert [text for text in ("DC/26-27/0001", "PF3K92", "8471", "Charger, &lt;b&gt;Bag") if text not in html] == []


@pytest.mark.parametrize(("value", "expects_note"), [("50000", False), ("50000.01", True)])
def test_challan_notes_a_value_above_50000(admin, value, expects_note):
    challan = create_challan(admin, [create_asset(admin, declaredValue=value)])

    assert ("an e-way bill may be required" in admin.get(f"challans/{challan['id']}/document").text) == expects_note


def test_eway_bill_number_can_be_added_later(admin, challan):
    admin.patch(f"challans/{challan['id']}", ewayBillNo="181000609270")

    assert "181000609270" in admin.get(f"challans/{challan['id']}/document").text


def test_replacement_note_lists_both_assets_and_what_is_missing(admin):
    line = {"assetId": create_asset(admin, serial="OLD1")["id"], "accessories": ["Charger", "Bag"]}
    fields = {"newAssetId": create_asset(admin, serial="NEW1")["id"], "missingAccessories": ["Bag"]}
    challan = apply_action(admin, create_challan(admin, lines=[line]), "replace", "2026-06-10", **fields)

    html = admin.get(f"challan-actions/{challan['actions'][0]['id']}/document").text

    assert [text for text in ("Replacement Note", "OLD1", "NEW1", '"Missing">Bag<') if text not in html] == []


def test_equipment_report_lists_one_customers_assets(admin, challan):
    own_challan = create_challan(admin, [create_asset(admin, serial="PF3K92")])

    [row] = admin.get_json("report-tables/equipment/export", customerId=own_challan["customerId"])["items"]

    assert row["cells"][:4] == ["ThinkPad E14", "PF3K92", "Sunita Deshpande", "DC/26-27/0002"]


def test_equipment_report_keeps_the_order_of_the_challan(admin):
    serials = [f"A{index}" for index in range(6)]
    create_challan(admin, [create_asset(admin, serial=serial) for serial in serials])

    assert [cells[1] for cells in admin.list_values("report-tables/equipment", "cells")] == serials


def test_equipment_report_leaves_out_returns_before_its_period(admin, challan):
    apply_action(admin, challan, "return", "2026-06-05")

    assert admin.get_json("report-tables/equipment", startDate="2026-06-06")["items"] == []


@pytest.mark.parametrize("name", ["equipment", "pending_billing"])
def test_report_prints_the_serials(admin, name):
    create_challan(admin, [create_asset(admin, serial="PF3K92")])

    assert "PF3K92" in admin.get(f"report-tables/{name}/document").text
