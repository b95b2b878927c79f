import pytest

from tests.rental.builders import (
    create_asset,
    create_challan,
    post_action,
    post_asset,
    post_billing,
    post_challan,
)
from tests.support.records import pick_fields
from tests.support.roles import ALL_ROLES, list_permitted_roles

WRITERS = ["admin", "manager", "agent"]
BILLERS = ["admin", "manager", "agent", "accountant"]

# Each request takes the member, a new challan and an available asset.
CASES = {
    "read assets": (lambda member, *_: member.get("assets"), ALL_ROLES),
    "read challan": (lambda member, challan, _: member.get(f"challans/{challan['id']}"), ALL_ROLES),
    "read pending billing": (lambda member, *_: member.get("pending-billing"), ALL_ROLES),
    "create asset": (lambda member, *_: post_asset(member), WRITERS),
    "update asset": (lambda member, _, asset: member.patch(f"assets/{asset['id']}", status="repair"), WRITERS),
    "delete asset": (lambda member, _, asset: member.delete(f"assets/{asset['id']}"), ["admin", "manager"]),
    "create challan": (lambda member, _, asset: post_challan(member, [asset]), WRITERS),
    "cancel challan": (lambda member, challan, _: member.post(f"challans/{challan['id']}/cancel"), WRITERS),
    "return": (lambda member, challan, _: post_action(member, challan, "return", "2026-06-10"), WRITERS),
    "bill": (lambda member, challan, _: post_billing(member, challan), BILLERS),
    "bill all": (lambda member, *_: member.post("billing-runs", periodEnd="2026-06-30"), BILLERS),
    "export one customer": (
        lambda member, challan, _: member.get("report-tables/equipment/export", customerId=challan["customerId"]),
        ALL_ROLES,
    ),
    "export all": (lambda member, *_: member.get("report-tables/equipment/export"), ["admin", "manager", "accountant"]),
}


@pytest.mark.parametrize(("send_request", "expected_roles"), CASES.values(), ids=CASES)
def test_action_is_limited_to_its_roles(admin, send_request, expected_roles):
    roles = list_permitted_roles(admin, lambda member: send_request(member, create_challan(admin), create_asset(admin)))

    assert roles == expected_roles


@pytest.fixture
def limited_agent(server, admin):
    admin.patch("", limitsAgentCustomers=True)
    return server.add_member(admin, "agent")


@pytest.mark.parametrize("path", ["challans", "pending-billing", "report-tables/equipment", "assets/{}/rentals"])
def test_limited_agent_sees_no_rentals_of_other_customers(limited_agent, challan, path):
    assert limited_agent.get_json(path.format(challan["lines"][0]["assetId"]))["items"] == []


def test_limited_agents_total_leaves_out_other_customers(limited_agent, challan):
    assert limited_agent.get_json("pending-billing/totals") == {"amount": "0.00", "customerCount": 0}


def test_limited_agent_cannot_list_the_invoices_of_another_customers_challan(limited_agent, challan):
    assert limited_agent.get(f"challans/{challan['id']}/invoices").status_code == 404


def test_limited_agent_sees_that_an_asset_is_rented_but_not_to_whom(limited_agent, challan):
    [asset] = limited_agent.get_json("assets")["items"]

    assert pick_fields(asset, "status", "rental") == ("rented", None)
