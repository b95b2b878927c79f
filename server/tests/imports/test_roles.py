import pytest

from tests.imports.builders import (
    CONTACT_ROW,
    POLICY_ROW,
    ROWS_BY_ENTITY,
    finish_import,
    get_only_item,
    import_file,
    list_problems,
    post_file,
    start_import,
    upload_file,
)
from tests.support.member import read_error
from tests.support.records import pick_fields, update_member
from tests.support.roles import ALL_ROLES, list_permitted_roles

FIELD_ROLES = ["admin", "manager", "agent"]


@pytest.mark.parametrize(
    ("entity", "expected_roles"),
    [
        ("customers", ALL_ROLES),
        ("leads", FIELD_ROLES),
        ("policies", FIELD_ROLES),
        ("assets", FIELD_ROLES),
        ("rentals", FIELD_ROLES),
        ("opening_invoices", ["admin", "manager", "accountant"]),
    ],
)
def test_roles_import_what_they_may_create(admin, entity, expected_roles):
    assert (
        list_permitted_roles(admin, lambda member: post_file(member, entity, [ROWS_BY_ENTITY[entity]]))
        == expected_roles
    )


def test_only_admins_and_managers_read_another_members_rows(admin):
    record = import_file(admin, "customers", [CONTACT_ROW])

    assert list_permitted_roles(admin, lambda member: member.get(f"imports/{record['id']}/rows")) == [
        "admin",
        "manager",
    ]


def test_agent_cannot_name_another_agent_in_a_row(server, admin):
    record = import_file(server.add_member(admin, "agent"), "policies", [POLICY_ROW | {"Agent": "Asha Kulkarni"}])

    assert list_problems(record) == [(2, "agentId", "member_not_allowed")]


def test_agent_cannot_make_another_agent_the_default(server, admin):
    agent = server.add_member(admin, "agent")
    record = upload_file(agent, "leads", [CONTACT_ROW])

    response = agent.post(f"imports/{record['id']}/commit", options={"agentId": admin.user_id})

    assert read_error(response) == (403, "permission_denied")


def test_agents_settled_date_records_no_commission_receipt(server, admin):
    import_file(server.add_member(admin, "agent"), "policies", [POLICY_ROW], settledUpTo="2026-03-31")

    assert get_only_item(admin, "commissions")["received"] is False


def test_import_stops_when_its_member_loses_the_permission(server, admin):
    agent = server.add_member(admin, "agent")
    record = start_import(agent, "leads", [CONTACT_ROW])

    update_member(admin, agent, role="support")

    assert pick_fields(finish_import(admin, record), "status", "failureCode", "createdCount") == (
        "failed",
        "permission_denied",
        0,
    )
