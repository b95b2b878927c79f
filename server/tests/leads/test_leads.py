import pytest

from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import create_lead, pick_fields


def test_new_lead_is_assigned_to_its_creator(admin):
    assert pick_fields(create_lead(admin), "stage", "assigneeId", "assigneeName") == (
        "new",
        admin.user_id,
        "Asha Kulkarni",
    )


def test_reassignment_returns_the_new_assignee_name(server, admin):
    agent = server.add_member(admin, "agent", name="Vikram Joshi")

    lead = read_json(admin.patch(f"leads/{create_lead(admin)['id']}", assigneeId=agent.user_id))

    assert lead["assigneeName"] == "Vikram Joshi"


def test_agent_lists_only_assigned_leads(server, admin):
    agent = server.add_member(admin, "agent")
    create_lead(admin, name="Assigned", assigneeId=agent.user_id)
    create_lead(admin, name="Unassigned", assigneeId=None)
    create_lead(admin, name="Admin's")

    assert agent.list_values("leads", "name") == ["Assigned"]


def test_agent_cannot_read_another_members_lead(server, admin):
    assert server.add_member(admin, "agent").get(f"leads/{create_lead(admin)['id']}").status_code == 404


def test_agent_cannot_reassign_a_lead(server, admin):
    agent = server.add_member(admin, "agent")

    assert read_error(agent.patch(f"leads/{create_lead(agent)['id']}", assigneeId=admin.user_id)) == (
        403,
        "permission_denied",
    )


def test_lead_cannot_be_assigned_to_a_role_without_leads(server, admin):
    accountant = server.add_member(admin, "accountant")

    response = admin.patch(f"leads/{create_lead(admin)['id']}", assigneeId=accountant.user_id)

    assert read_field_errors(response) == {"assigneeId": "member_invalid"}


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"stage": ["new", "proposal"], "sort": "name"}, ["Anil", "Chetan"]),
        ({"source": "facebook"}, ["Bina"]),
        ({"sort": "value"}, ["Chetan", "Bina", "Anil"]),
        ({"sort": "follow_up"}, ["Bina", "Chetan", "Anil"]),
        ({"followUpDue": True}, ["Bina"]),
    ],
)
def test_list_filters_and_sorts(admin, query, expected_names):
    create_lead(admin, name="Anil")
    create_lead(
        admin, name="Bina", stage="contacted", source="facebook", value=5, nextFollowUp="2026-06-15T23:59:00+05:30"
    )
    create_lead(admin, name="Chetan", stage="proposal", value=10, nextFollowUp="2026-06-16T00:01:00+05:30")

    assert admin.list_values("leads", "name", **query) == expected_names
