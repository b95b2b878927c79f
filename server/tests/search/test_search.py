import pytest

from tests.rental.builders import create_asset, create_challan
from tests.support.insurance import create_policy, post_claim
from tests.support.records import create_customer, create_lead, issue_invoice, pick_fields
from tests.support.work import create_task, create_ticket


@pytest.mark.parametrize(
    ("search_text", "expected"),
    [
        ("ROHAN  mehta", ("lead", "Rohan Mehta")),
        ("rohanmehta", ("lead", "Rohan Mehta")),
        ("765 432", ("lead", "Rohan Mehta")),
        ("098765-43210", ("lead", "Rohan Mehta")),
        ("सुनीता", ("customer", "सुनीता देशपांडे")),
        ("og 24-1901", ("policy", "OG/24/1901")),
        ("og241901", ("policy", "OG/24/1901")),
        ("mh-12-ab 1234", ("policy", "OG/24/1901")),
        ("clm/20931", ("claim", "CLM/20931")),
        ("clm20931", ("claim", "CLM/20931")),
        ("inv26270001", ("invoice", "INV/26-27/0001")),
        ("inv / 26-27 / 0001", ("invoice", "INV/26-27/0001")),
        ("pf 3k-99", ("asset", "PF3K99")),
        ("dc 26-27 0001", ("challan", "DC/26-27/0001")),
        ("tkt 0001", ("ticket", "Printer jams")),
        ("contract", ("task", "Send the contract")),
    ],
)
def test_search_ignores_case_and_spacing(admin, search_text, expected):
    customer_id = create_customer(admin, name="सुनीता देशपांडे")["id"]
    create_lead(admin, phone="9876543210")
    policy = create_policy(admin, customerId=customer_id, policyNo="OG/24/1901", vehicleNo="MH12AB1234")
    post_claim(admin, policy, claimNo="CLM/20931")
    issue_invoice(admin, customerId=customer_id)
    create_ticket(admin, customerId=customer_id)
    create_task(admin)
    create_challan(admin, [create_asset(admin, serial="PF3K99")], customerId=customer_id)

    items = admin.get_json("search", q=search_text)["items"]

    assert [pick_fields(item, "type", "title") for item in items] == [expected]


@pytest.mark.parametrize("search_text", ["%", "_", "\\", " "])
def test_wildcards_and_blank_text_match_nothing(admin, search_text):
    create_lead(admin)

    assert admin.list_values("search", "id", q=search_text) == []


def test_closest_match_is_kept_when_a_type_is_truncated(admin):
    for name in ("Ramesh Kumar", "Ram", "Sitaram Rao"):
        create_customer(admin, name=name)

    results = admin.get_json("search", q="ram", limit=1)

    assert (results["items"][0]["title"], results["truncatedTypes"]) == ("Ram", ["customer"])


def test_deleted_record_is_not_found(admin):
    admin.delete(f"leads/{create_lead(admin)['id']}")

    assert admin.list_values("search", "id", q="rohan") == []


def test_agent_finds_only_the_claims_of_their_own_policies(server, admin):
    agent = server.add_member(admin, "agent")
    post_claim(admin, create_policy(admin, policyNo="A1"), claimNo="CLM-1")
    post_claim(agent, create_policy(agent, policyNo="A2"), claimNo="CLM-2")

    assert agent.list_values("search", "title", q="clm") == ["CLM-2"]


def test_a_word_does_not_match_across_two_names(admin):
    create_customer(admin, name="Pooja Shah")

    assert admin.get_json("search", q="asha")["items"] == []


@pytest.mark.parametrize(("record_type", "expected_types"), [("lead", ["lead"]), ("expense", [])])
def test_type_limits_the_results(admin, record_type, expected_types):
    create_customer(admin, name="Rohan Mehta")
    create_lead(admin, name="Rohan Mehta")

    assert admin.list_values("search", "type", q="rohan", type=record_type) == expected_types
