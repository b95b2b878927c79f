"""An agent finds nothing of another agent's leads or policies in the views that combine records."""

from tests.support.insurance import create_policy
from tests.support.member import read_json
from tests.support.records import create_customer, create_lead
from tests.support.work import create_note, create_task, link_to

PATHS = [
    "search?q=secret",
    "today",
    "today/counts",
    "dashboard",
    "notifications",
    "upcoming-reminders",
    "customers/{customer_id}/overview",
    "activities?recordType=customer&recordId={customer_id}",
    "notes?recordType=customer&recordId={customer_id}",
    "tasks?customerId={customer_id}",
    "leads?customerId={customer_id}",
    "policies?customerId={customer_id}",
    "messages?customerId={customer_id}",
]


def read_views(member, customer):
    return {path: read_json(member.request("GET", path.format(customer_id=customer["id"]))) for path in PATHS}


def create_private_records(admin, owner, customer):
    due_at = "2026-06-15T16:00:00+05:30"
    lead = create_lead(
        admin,
        name="Secret lead",
        phone=customer["phone"],
        assigneeId=owner.user_id,
        nextFollowUp=due_at,
        consentChannels=["chat"],
    )
    policy = create_policy(owner, customerId=customer["id"], policyNo="SECRET-1", endDate="2026-06-16")
    read_json(owner.post("messages", leadId=lead["id"], channel="chat", body="Secret message"))
    for record_type, record in [("lead", lead), ("policy", policy)]:
        create_note(owner, record_type, record, body="Secret note")
        create_task(owner, title="Secret task", dueAt=due_at, **link_to(record_type, record))
    read_json(owner.post(f"leads/{lead['id']}/convert"))


def test_no_view_of_another_agent_changes(server, admin):
    customer, other_agent = create_customer(admin), server.add_member(admin, "agent")
    views_before = read_views(other_agent, customer)

    create_private_records(admin, server.add_member(admin, "agent"), customer)

    assert read_views(other_agent, customer) == views_before


def test_every_view_of_the_owner_changes(server, admin):
    customer, owner = create_customer(admin), server.add_member(admin, "agent")
    views_before = read_views(owner, customer)

    create_private_records(admin, owner, customer)

    assert [path for path, view in read_views(owner, customer).items() if view == views_before[path]] == []
