from uuid import uuid4

import pytest

from tests.rental.builders import (
    ASSET_FIELDS,
    apply_action,
    create_asset,
    generate_invoice,
    post_asset,
)
from tests.support.member import read_error, read_field_errors
from tests.support.records import create_custom_field
from tests.support.sync import build_mutation, sync_statuses


def test_serial_is_unique_in_any_case(admin):
    create_asset(admin, serial="PF3K92")

    assert read_error(post_asset(admin, serial=" pf3k92 ")) == (409, "duplicate_serial")


def test_another_company_can_have_the_same_serial(server, admin):
    create_asset(admin, serial="PF3K92")

    assert post_asset(server.create_company(), serial="PF3K92").status_code == 201


def test_serial_cannot_be_changed_to_one_in_use(admin):
    create_asset(admin, serial="A1")

    assert read_error(admin.patch(f"assets/{create_asset(admin)['id']}", serial="a1")) == (409, "duplicate_serial")


def test_asset_cannot_be_restored_after_its_serial_was_reused(admin):
    asset = create_asset(admin, serial="A1")
    admin.delete(f"assets/{asset['id']}")
    create_asset(admin, serial="A1")

    assert read_error(admin.post(f"assets/{asset['id']}/restore")) == (409, "duplicate_serial")


def test_repeated_batch_creates_each_serial_once(admin):
    body = ASSET_FIELDS | {"id": str(uuid4()), "serials": ["007", "008"]}

    assert [admin.post("assets/batch", **body).status_code for _ in range(2)] == [201, 200]
    assert admin.list_values("assets", "serial") == ["007", "008"]


def test_one_duplicate_refuses_the_whole_batch(admin):
    response = admin.post("assets/batch", **ASSET_FIELDS, serials=["A1", "A2", "a1"])

    assert response.json()["fields"] == {"serials.2": "duplicate"}
    assert admin.list_values("assets", "serial") == []


@pytest.mark.parametrize(
    ("serial", "search_text"),
    [("PF-3K 92", "pf3k92"), ("PF3K92", "pf-3k-92"), ("IT/07.1", "it 071"), ("A1", "thinkpad")],
)
def test_search_finds_the_asset(admin, serial, search_text):
    create_asset(admin, serial=serial)
    create_asset(admin, serial="Z", model="Other")

    assert admin.list_values("assets", "serial", q=search_text) == [serial]


@pytest.mark.parametrize("query", [{"serial": "a1"}, {"category": "Printer"}, {"status": "repair"}])
def test_filter_leaves_out_other_assets(admin, query):
    admin.patch(f"assets/{create_asset(admin, serial='A1', category='printer')['id']}", status="repair")
    create_asset(admin, serial="A10")

    assert admin.list_values("assets", "serial", **query) == ["A1"]


def test_counts_follow_the_statuses(admin, challan):
    create_asset(admin, category="printer")

    counts = admin.get_json("assets/counts")

    assert counts == {"available": 1, "rented": 1, "repair": 0, "retired": 0, "categories": ["laptop", "printer"]}


def test_required_custom_field_is_enforced(admin):
    field = create_custom_field(admin, entity="asset", required=True)

    assert read_field_errors(post_asset(admin)) == {f"custom.{field['id']}": "required"}


def test_asset_is_created_and_updated_through_sync(admin):
    creation = build_mutation(admin, "asset.create", ASSET_FIELDS | {"serial": "A1"})
    change = build_mutation(admin, "asset.update", {"status": "repair"}, creation["recordId"])

    assert sync_statuses(admin, creation, change) == [201, 200]


def test_rented_asset_names_its_customer(admin, challan):
    assert admin.list_values("assets", "rental")[0]["customerName"] == "Sunita Deshpande"


def test_rented_asset_cannot_be_retired(admin, challan):
    response = admin.patch(f"assets/{challan['lines'][0]['assetId']}", status="retired")

    assert read_error(response) == (409, "asset_on_rent")


def test_rented_asset_cannot_be_deleted(admin, challan):
    assert read_error(admin.delete(f"assets/{challan['lines'][0]['assetId']}")) == (409, "asset_on_rent")


def test_rent_earned_is_net_of_credits(admin, challan):
    generate_invoice(admin, challan)
    apply_action(admin, challan, "return", "2026-06-11")
    generate_invoice(admin, challan)

    path = f"assets/{challan['lines'][0]['assetId']}"
    assert admin.get_json(f"{path}/earnings") == {"billedAmount": "1000.00"}
    assert admin.list_values(f"{path}/rentals", "billedAmount") == ["1000.00"]
