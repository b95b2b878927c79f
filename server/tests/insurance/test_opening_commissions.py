"""Commissions that were received before Triveni."""

import pytest

from tests.support.insurance import create_life_policy, create_policy, post_policy, post_premium, post_receipt
from tests.support.member import read_error, read_json
from tests.support.records import get_balances
from tests.support.roles import list_permitted_roles


@pytest.fixture
def policy(admin):
    """A life policy from 2024, whose first commission of 1,500 has been received."""
    return create_life_policy(admin, isCommissionReceived=True, renewalCommissionPct="5")


def list_outstanding_amounts(admin):
    return admin.list_values("commissions/outstanding", "outstanding")


def post_opening_receipt(member, commission_ids):
    return member.post("commissions/opening-receipts", commissionIds=commission_ids)


def test_old_policy_is_owed_its_commission_unless_the_request_says_otherwise(admin):
    create_life_policy(admin)

    assert list_outstanding_amounts(admin) == ["1500.00"]


def test_opening_commission_is_not_outstanding(admin, policy):
    assert list_outstanding_amounts(admin) == []


def test_later_instalment_is_still_owed(admin, policy):
    read_json(post_premium(admin, policy))

    assert list_outstanding_amounts(admin) == ["500.00"]


@pytest.mark.parametrize(("start_date", "expected_status"), [("2025-06-14", 201), ("2025-06-15", 403)])
def test_agent_marks_a_commission_only_after_the_first_year(server, admin, start_date, expected_status):
    response = post_policy(server.add_member(admin, "agent"), startDate=start_date, isCommissionReceived=True)

    assert response.status_code == expected_status


def test_corrected_premium_stays_received_in_full(admin, policy):
    read_json(admin.patch(f"policies/{policy['id']}", premium="20000"))

    assert admin.list_values("commissions", "receivedAmount") == ["3000.00"]


def test_later_start_date_makes_the_commission_outstanding(admin, policy):
    read_json(admin.patch(f"policies/{policy['id']}", startDate="2026-03-25"))

    assert list_outstanding_amounts(admin) == ["1500.00"]


def test_reversal_makes_the_commission_outstanding(admin, policy):
    admin.post(f"commissions/{admin.list_values('commissions', 'id')[0]}/reverse-receipt")

    assert list_outstanding_amounts(admin) == ["1500.00"]


def test_policy_with_an_opening_commission_can_be_deleted(admin, policy):
    assert admin.delete(f"policies/{policy['id']}").is_success


def test_opening_receipt_settles_a_commission_without_postings(admin):
    create_policy(admin)

    post_opening_receipt(admin, admin.list_values("commissions", "id"))

    assert (list_outstanding_amounts(admin), get_balances(admin)) == ([], {})


def test_opening_receipt_cannot_hide_a_shortfall(admin):
    create_policy(admin)
    post_receipt(admin, amount="1000")

    response = post_opening_receipt(admin, admin.list_values("commissions", "id"))

    assert read_error(response) == (409, "commission_received")


def test_roles_that_record_opening_receipts(admin):
    create_policy(admin)
    commission_ids = admin.list_values("commissions", "id")

    roles = list_permitted_roles(admin, lambda member: post_opening_receipt(member, commission_ids))

    assert roles == ["admin", "manager", "accountant"]
