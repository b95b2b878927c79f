import pytest

from tests.imports.builders import POLICY_ROW, get_counts, get_only_item, import_file, list_problems
from tests.support.insurance import create_policy
from tests.support.records import create_customer, get_balances, pick_fields

LIFE_ROW = POLICY_ROW | {"Type": "Life", "Start": "25/03/2024", "Expiry": "25/03/2044", "Mode": "Qly"}
RENEWAL_ROW = POLICY_ROW | {"Expiry": "05/07/2027"}


def get_statuses(member):
    return {policy["endDate"]: policy["status"] for policy in member.get_json("policies")["items"]}


def test_imported_policy_equals_one_entered_in_the_form(server, admin):
    expected = create_policy(server.create_company(), policyNo="D104", remindersPaused=True)

    import_file(admin, "policies", [POLICY_ROW], commissionPct="15")

    policy = get_only_item(admin, "policies")
    assert {name for name in policy if policy[name] != expected[name]} == {"id", "customerId", "agentId"}


def test_missing_start_and_commission_take_their_defaults(admin):
    import_file(admin, "policies", [POLICY_ROW])

    assert pick_fields(get_only_item(admin, "policies"), "startDate", "commissionPct") == ("2025-07-06", "0.00")


def test_user_sets_the_defaults(admin):
    row = POLICY_ROW | {"Insurer": "", "Type": ""}

    import_file(admin, "policies", [row], insurer="LIC", type="life", termMonthCount=24)

    assert pick_fields(get_only_item(admin, "policies"), "insurer", "type", "startDate") == (
        "LIC",
        "life",
        "2024-07-06",
    )


def test_default_term_does_not_put_a_start_years_ahead(admin):
    assert list_problems(import_file(admin, "policies", [LIFE_ROW | {"Start": ""}])) == [(2, "startDate", "required")]


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({}, ("10000.00", "1800.00")),
        ({"GST": "1000"}, ("10800.00", "1000.00")),
        ({"Type": "Health"}, ("10000.00", "1800.00")),
        ({"Type": "Health", "Expiry": "31/03/2027"}, ("11800.00", None)),
    ],
)
def test_gst_is_taken_out_of_a_premium_that_includes_it(admin, cells, expected):
    import_file(admin, "policies", [POLICY_ROW | {"Premium": "11800"} | cells], premiumIncludesGst=True)

    assert pick_fields(get_only_item(admin, "policies"), "premium", "premiumGst") == expected


def test_commission_amount_gives_the_rate(admin):
    import_file(admin, "policies", [POLICY_ROW | {"Commission": "1,250"}])

    assert get_only_item(admin, "commissions")["amount"] == "1250.00"


def test_commissions_through_the_settled_date_are_received_without_postings(admin):
    rows = [POLICY_ROW, POLICY_ROW | {"Policy No": "D2", "Expiry": "30/04/2027"}]

    import_file(admin, "policies", rows, commissionPct="10", settledUpTo="2026-03-31")

    commissions = admin.get_json("commissions")["items"]
    assert {item["policyNo"]: item["received"] for item in commissions} == {"D104": True, "D2": False}
    assert get_balances(admin) == {}


def test_first_instalment_after_the_settled_date_is_due(admin):
    import_file(admin, "policies", [LIFE_ROW], settledUpTo="2026-01-31")

    assert get_only_item(admin, "policies")["nextPremiumDate"] == "2026-03-25"


def test_policy_links_the_customer_with_its_phone_and_name(admin):
    create_customer(admin, name="Anil Deshpande")
    customer = create_customer(admin)

    import_file(admin, "policies", [POLICY_ROW | {"Name": "Smt. Sunita Deshpande"}])

    assert get_only_item(admin, "policies")["customerId"] == customer["id"]


@pytest.mark.usefixtures("one_row_batches")
def test_row_without_a_phone_links_the_customer_of_a_later_row(admin):
    record = import_file(admin, "policies", [POLICY_ROW | {"Mobile": "", "Policy No": "D1"}, POLICY_ROW])

    assert (record["createdCount"], record["newCustomerCount"]) == (2, 1)


def test_row_without_a_phone_is_refused_if_two_customers_have_its_name(admin):
    create_customer(admin)
    create_customer(admin, phone="9000000006")

    record = import_file(admin, "policies", [POLICY_ROW | {"Mobile": ""}])

    assert list_problems(record) == [(2, "name", "customer_ambiguous")]


def test_refused_policy_creates_no_customer(admin):
    record = import_file(admin, "policies", [POLICY_ROW | {"Start": "01/08/2026"}])

    assert list_problems(record) == [(2, "endDate", "end_date_too_early")]
    assert admin.list_values("customers", "id") == []


def test_number_of_another_customers_policy_is_refused(admin):
    record = import_file(admin, "policies", [POLICY_ROW, POLICY_ROW | {"Name": "Rohan Mehta"}])

    assert list_problems(record) == [(3, "policyNo", "duplicate")]


def test_fleet_policy_keeps_a_row_for_each_vehicle(admin):
    rows = [POLICY_ROW | {"Vehicle No": vehicle_no} for vehicle_no in ("MH12AB1234", "MH12AB1235")]

    assert get_counts(import_file(admin, "policies", rows)) == (2, 0, 0)


@pytest.mark.usefixtures("one_row_batches")
@pytest.mark.parametrize("rows", [[POLICY_ROW, RENEWAL_ROW], [RENEWAL_ROW, POLICY_ROW]])
def test_renewal_is_linked_in_either_row_order(admin, rows):
    import_file(admin, "policies", rows)

    assert get_statuses(admin) == {"2026-07-05": "renewed", "2027-07-05": "active"}


def test_renewals_are_not_linked_if_the_user_declines(admin):
    import_file(admin, "policies", [POLICY_ROW, RENEWAL_ROW], linksRenewals=False)

    assert get_statuses(admin)["2026-07-05"] == "due"


def test_overlapping_second_policy_does_not_end_the_first(admin):
    import_file(admin, "policies", [POLICY_ROW, POLICY_ROW | {"Policy No": "D2", "Expiry": "31/05/2027"}])

    assert get_statuses(admin)["2026-07-05"] == "due"
