from uuid import UUID, uuid4

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from tests.rental.builders import (
    CONTRACT_FIELDS,
    apply_action,
    create_asset,
    create_challan,
    list_asset_statuses,
    post_challan,
)
from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import create_customer, get_balances
from tests.support.server import run_concurrently
from triveni.rental.models import ChallanLine


def test_challan_marks_its_assets_rented(admin, challan):
    assert list_asset_statuses(admin, challan) == ["rented"]


def test_challans_are_numbered_per_financial_year(admin):
    numbers = [create_challan(admin, date=date)["number"] for date in ("2026-04-01", "2026-03-31", "2026-06-01")]

    assert numbers == ["DC/26-27/0001", "DC/25-26/0001", "DC/26-27/0002"]


def test_rented_asset_refuses_the_whole_challan_by_serial(admin):
    rented, available = create_asset(admin, serial="PF3K92"), create_asset(admin)
    create_challan(admin, [rented])

    response = post_challan(admin, [available, rented])

    assert response.json() == {
        "code": "asset_already_rented",
        "message": "Asset already rented: serial=PF3K92",
        "fields": {"lines.1.assetId": "asset_already_rented"},
    }
    assert admin.get_json(f"assets/{available['id']}")["status"] == "available"


def test_asset_cannot_be_on_one_challan_twice(admin):
    assert read_error(post_challan(admin, [create_asset(admin)] * 2)) == (409, "asset_already_rented")


def test_concurrent_challans_for_one_asset_leave_one(admin):
    asset = create_asset(admin)

    statuses = run_concurrently(lambda _: post_challan(admin, [asset]).status_code, range(6))

    assert sorted(statuses) == [201] + [409] * 5
    assert admin.list_values("challans", "number") == ["DC/26-27/0001"]


def test_repeated_challan_is_created_once(admin):
    asset, fields = create_asset(admin), {"id": str(uuid4())}

    assert [post_challan(admin, [asset], **fields).status_code for _ in range(2)] == [201, 200]


@pytest.mark.parametrize(("date", "expected_status"), [("2026-05-01", 409), ("2026-06-09", 409), ("2026-06-10", 201)])
def test_returned_asset_is_free_from_its_return_date(admin, date, expected_status):
    asset = create_asset(admin)
    apply_action(admin, create_challan(admin, [asset]), "return", "2026-06-10")

    assert post_challan(admin, [asset], date=date).status_code == expected_status


def test_database_refuses_overlapping_periods(server, admin):
    asset = create_asset(admin)
    first = apply_action(admin, create_challan(admin, [asset]), "return", "2026-06-10")
    create_challan(admin, [asset], date="2026-06-10")

    with pytest.raises(IntegrityError, match="ex_challan_lines_period"):
        server.execute_statement(update(ChallanLine).filter_by(challan_id=UUID(first["id"])).values(end_date=None))


@pytest.mark.parametrize("status", ["repair", "retired"])
def test_asset_out_of_service_cannot_be_issued(admin, status):
    asset = read_json(admin.patch(f"assets/{create_asset(admin)['id']}", status=status))

    assert read_error(post_challan(admin, [asset])) == (409, "asset_unavailable")


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"basis": "contract"}, {"contractEnd": "required"}),
        (CONTRACT_FIELDS | {"contractAmount": None}, {"contractAmount": "required"}),
        (CONTRACT_FIELDS | {"contractEnd": "2026-01-14"}, {"contractEnd": "date_too_early"}),
        ({"date": "1990-01-01"}, {"date": "date_too_far"}),
        ({"gstPct": "7"}, {"gstPct": "gst_rate_not_allowed"}),
    ],
)
def test_invalid_challan_names_its_field(admin, fields, expected_errors):
    assert read_field_errors(post_challan(admin, **fields)) == expected_errors


def test_deposit_is_posted_as_money_held(admin):
    create_challan(admin, deposit={"amount": "5000", "mode": "upi"})

    assert get_balances(admin) == {"bank": "5000.00", "deposits": "-5000.00"}


@pytest.mark.parametrize("search_text", ["0001", "dc26270001", "DC-26/27 0001", "sunita", "pf3k92"])
def test_search_finds_a_challan_by_number_customer_or_serial(admin, search_text):
    create_challan(admin, [create_asset(admin, serial="PF-3K92")])
    create_challan(admin, [create_asset(admin, serial="Z")], customerId=create_customer(admin, name="Other")["id"])

    assert admin.list_values("challans", "number", q=search_text) == ["DC/26-27/0001"]


def test_customer_with_unbilled_rent_cannot_be_deleted(admin, challan):
    apply_action(admin, challan, "return", "2026-06-10")

    assert read_error(admin.delete(f"customers/{challan['customerId']}")) == (409, "customer_has_rentals")


def test_customer_can_be_deleted_after_a_same_day_return(admin, challan):
    apply_action(admin, challan, "return", "2026-06-01")

    assert admin.delete(f"customers/{challan['customerId']}").is_success
