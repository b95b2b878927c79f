import pytest

from tests.support.member import read_json
from tests.support.records import create_expense, create_lead, issue_invoice, pick_fields, post_payment


def list_events(member, **query):
    return [pick_fields(entry, "recordType", "action") for entry in member.get_json("activities", **query)["items"]]


def convert_new_lead(member):
    return read_json(member.post(f"leads/{create_lead(member)['id']}/convert"))


def test_update_logs_the_actor_and_the_changed_values(admin):
    lead = create_lead(admin)
    admin.patch(f"leads/{lead['id']}", stage="qualified", name=lead["name"])

    entry = admin.get_json("activities", recordType="lead", recordId=lead["id"])["items"][0]

    assert entry["actorName"] == "Asha Kulkarni"
    assert entry["changes"] == [{"field": "stage", "oldValue": "new", "newValue": "qualified"}]


def test_update_without_a_change_logs_nothing(admin):
    lead = create_lead(admin)
    admin.patch(f"leads/{lead['id']}", stage="new")

    assert list_events(admin, recordType="lead", recordId=lead["id"]) == [("lead", "created")]


def test_customer_timeline_includes_its_leads_invoices_and_payments(admin):
    customer_id = convert_new_lead(admin)["customerId"]
    post_payment(admin, issue_invoice(admin, customerId=customer_id), "500")

    assert list_events(admin, recordType="customer", recordId=customer_id) == [
        ("payment", "created"),
        ("invoice", "issued"),
        ("lead", "converted"),
        ("customer", "created"),
        ("lead", "created"),
    ]


def test_customer_timeline_hides_another_members_lead_from_an_agent(server, admin):
    customer_id = convert_new_lead(admin)["customerId"]

    assert list_events(server.add_member(admin, "agent"), recordType="customer", recordId=customer_id) == [
        ("customer", "created")
    ]


@pytest.mark.parametrize(("record_type", "create_record"), [("lead", create_lead), ("expense", create_expense)])
def test_agent_cannot_read_the_timeline_of_another_members_record(server, admin, record_type, create_record):
    agent = server.add_member(admin, "agent")

    assert agent.get("activities", recordType=record_type, recordId=create_record(admin)["id"]).status_code == 404
