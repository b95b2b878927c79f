from uuid import uuid4

from tests.support.records import create_lead
from tests.support.roles import list_permitted_roles


def test_bulk_assignment_moves_every_lead_with_one_notification(server, admin):
    agent = server.add_member(admin, "agent")
    lead_ids = [create_lead(admin, name=name)["id"] for name in ("Amit", "Bina")]

    admin.post("leads/assign", ids=lead_ids, assigneeId=agent.user_id)

    assert agent.list_values("leads", "name", sort="name") == ["Amit", "Bina"]
    assert agent.list_values("notifications", "title") == ["Amit +1"]


def test_one_unknown_lead_refuses_the_whole_assignment(admin):
    response = admin.post("leads/assign", ids=[create_lead(admin)["id"], str(uuid4())], assigneeId=None)

    assert (response.status_code, admin.list_values("leads", "id", unassigned=True)) == (404, [])


def test_only_admins_and_managers_assign_in_bulk(admin):
    lead = create_lead(admin)

    roles = list_permitted_roles(admin, lambda member: member.post("leads/assign", ids=[lead["id"]], assigneeId=None))

    assert roles == ["admin", "manager"]
