import pytest

from tests.support.insurance import create_life_policy, create_policy, post_premium, post_renewal, reload_policy
from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import create_customer, get_balances, pick_fields
from tests.support.server import run_concurrently
from tests.support.sync import build_mutation, sync_statuses


@pytest.mark.parametrize(
    ("end_date", "status", "group"),
    [
        ("2026-07-15", "due", "within_30_days"),
        ("2026-06-23", "due", "within_30_days"),
        ("2026-06-22", "due", "within_7_days"),
        ("2026-06-15", "due", "within_7_days"),
        ("2026-06-14", "expired", "expired"),
        ("2026-05-16", "expired", "expired"),
        ("2026-05-15", "lapsed", "lapsed"),
    ],
)
def test_saved_policy_has_its_status_and_renewal_group(admin, end_date, status, group):
    create_policy(admin, endDate=end_date)

    assert admin.list_values("renewals", "status", group=group) == [status]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"endDate": "2025-07-05"}, {"endDate": "end_date_too_early"}),
        ({"thirdPartyPremium": "10001"}, {"thirdPartyPremium": "exceeds_premium"}),
    ],
)
def test_inconsistent_terms_are_refused(admin, fields, expected):
    assert read_field_errors(admin.patch(f"policies/{create_policy(admin)['id']}", **fields)) == expected


def test_changed_end_date_changes_the_status(admin):
    assert read_json(admin.patch(f"policies/{create_policy(admin)['id']}", endDate="2026-07-16"))["status"] == "active"


@pytest.mark.parametrize("search_text", ["0045/88", "004588", "mh 12 ab", "MH-12-AB-1234", "farhan"])
def test_search_finds_number_vehicle_and_customer(admin, search_text):
    create_policy(admin)
    create_policy(
        admin,
        customerId=create_customer(admin, name="Farhan Qureshi")["id"],
        policyNo="0045/88",
        vehicleNo="MH 12 AB 1234",
    )

    assert admin.list_values("policies", "policyNo", q=search_text) == ["0045/88"]


def test_search_for_a_common_term_finds_every_match(admin, monkeypatch):
    monkeypatch.setattr("triveni.core.text_search.MAX_RARE_MATCH_COUNT", 1)
    for policy_no, name in enumerate(["Asha Patil", "Ravi Jain", "Dev Patil", "Om Patil"]):
        create_policy(admin, customerId=create_customer(admin, name=name)["id"], policyNo=f"P{policy_no}")

    assert sorted(admin.list_values("policies", "policyNo", q="patil")) == ["P0", "P2", "P3"]


def test_renewal_inherits_the_cover(admin):
    policy = create_policy(admin, vehicleNo="MH12AB1234")

    renewal = read_json(post_renewal(admin, policy))

    assert pick_fields(renewal, "renewedFromId", "vehicleNo", "commissionPct") == (policy["id"], "MH12AB1234", "15.00")


def test_chain_lists_earlier_and_later_terms(admin):
    renewal = read_json(post_renewal(admin, create_policy(admin)))
    read_json(post_renewal(admin, renewal, startDate="2027-07-06", endDate="2028-07-05"))

    assert admin.list_values(f"policies/{renewal['id']}/chain", "status") == ["active", "renewed", "renewed"]


def test_concurrent_renewals_create_one_policy(admin):
    responses = run_concurrently(lambda policy: post_renewal(admin, policy), [create_policy(admin)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_deleting_a_renewal_reopens_the_old_policy(admin):
    policy = create_policy(admin)

    admin.delete(f"policies/{read_json(post_renewal(admin, policy))['id']}")

    assert admin.list_values("renewals", "id") == [policy["id"]]


def test_replaced_renewal_cannot_be_restored(admin):
    policy = create_policy(admin)
    path = f"policies/{read_json(post_renewal(admin, policy))['id']}"
    admin.delete(path)
    read_json(post_renewal(admin, policy))

    assert read_error(admin.post(f"{path}/restore")) == (409, "policy_already_renewed")


def test_not_renewing_takes_a_policy_off_renewals(admin):
    read_json(admin.patch(f"policies/{create_policy(admin)['id']}", notRenewingReason="Sold"))

    assert admin.list_values("renewals", "id") == []


def test_customer_with_a_live_policy_cannot_be_deleted(admin):
    assert read_error(admin.delete(f"customers/{create_policy(admin)['customerId']}")) == (409, "customer_has_policies")


def test_repeated_number_is_reported_whatever_its_punctuation(admin):
    policy = create_policy(admin, policyNo="AB/0012-34")

    assert admin.get_json("policies/suggestions", policyNo="ab 001234")["duplicatePolicy"]["id"] == policy["id"]


@pytest.mark.parametrize(
    ("query", "is_suggested"),
    [
        ({"vehicleNo": "MH-12-AB-1234"}, True),
        ({"customerName": "SUNITA R DESHPANDE", "type": "motor"}, True),
        ({"customerName": "Sunita Deshpande", "type": "health"}, False),
        ({"customerName": "Anil Sunita Deshpande", "type": "motor"}, False),
        ({"customerName": "Sunita Deshpande", "type": "motor", "vehicleNo": "MH12ZZ9999"}, False),
        ({"vehicleNo": "MH12AB1234", "startDate": "2027-01-01"}, False),
    ],
)
def test_renewed_policy_is_suggested_by_vehicle_or_by_customer_and_type(admin, query, is_suggested):
    create_policy(admin, vehicleNo="MH12AB1234")

    suggestions = admin.get_json("policies/suggestions", **{"startDate": "2026-07-06"} | query)

    assert (suggestions["renewedPolicy"] is not None) == is_suggested


def test_paying_an_instalment_moves_the_due_date(admin):
    policy = create_life_policy(admin)

    read_json(post_premium(admin, policy))

    assert (policy["nextPremiumDate"], reload_policy(admin, policy)["nextPremiumDate"]) == ("2026-06-25", "2026-09-25")


def test_queued_instalment_payment_is_applied(admin):
    payload = {"amount": "10000", "date": "2026-06-15", "mode": "upi", "dueDate": "2026-06-25", "ref": None}
    mutation = build_mutation(admin, "premium_payment.create", payload | {"policyId": create_life_policy(admin)["id"]})

    assert sync_statuses(admin, mutation) == [201]


def test_instalment_is_paid_once(admin):
    policy = create_life_policy(admin)
    read_json(post_premium(admin, policy))

    assert read_error(post_premium(admin, policy, dueDate="2026-06-25")) == (409, "instalment_already_paid")


def test_part_of_an_instalment_is_refused(admin):
    assert read_field_errors(post_premium(admin, create_life_policy(admin), amount="9999")) == {
        "amount": "below_instalment"
    }


def test_deleting_a_payment_reopens_its_instalment(admin):
    admin.delete(f"premium-payments/{read_json(post_premium(admin, create_life_policy(admin)))['id']}")

    assert admin.list_values("premiums-due", "nextPremiumDate") == ["2026-06-25"]


def test_premium_payment_posts_nothing(admin):
    read_json(post_premium(admin, create_policy(admin)))

    assert get_balances(admin) == {}
