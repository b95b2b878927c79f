import pytest

from tests.support.member import read_error
from tests.support.records import create_lead, update_member
from tests.support.server import PASSWORD, run_concurrently


def test_role_change_applies_to_the_next_request(server, admin):
    member = server.add_member(admin, "manager")

    update_member(admin, member, role="support")

    assert member.get("leads").status_code == 403


def test_deactivation_applies_to_the_next_request(server, admin):
    agent = server.add_member(admin, "agent")

    update_member(admin, agent, active=False)

    assert read_error(agent.get("customers")) == (403, "membership_required")


@pytest.mark.parametrize("change", [{"active": False}, {"role": "manager"}])
def test_last_admin_cannot_step_down(admin, change):
    assert read_error(update_member(admin, admin, **change)) == (409, "last_admin")


def test_admins_who_step_down_concurrently_leave_one(server, admin):
    admins = [admin, *(server.add_member(admin, "admin") for _ in range(3))]

    statuses = run_concurrently(lambda member: update_member(member, member, role="agent").status_code, admins)

    assert sorted(statuses) == [200, 200, 200, 409]


def test_reassignment_moves_only_open_leads(server, admin):
    agent, successor = server.add_member(admin, "agent"), server.add_member(admin, "agent")
    create_lead(agent, name="Open")
    create_lead(agent, name="Won", stage="won")

    update_member(admin, agent, active=False, reassignToId=successor.user_id)

    assert successor.list_values("leads", "name") == ["Open"]


def test_reassignment_to_a_role_without_leads_refuses_the_deactivation(server, admin):
    agent, accountant = server.add_member(admin, "agent"), server.add_member(admin, "accountant")
    create_lead(agent)

    response = update_member(admin, agent, active=False, reassignToId=accountant.user_id)

    assert (response.status_code, agent.get("leads").status_code) == (422, 200)


def test_account_deletion_requires_the_password(admin):
    assert admin.post("/me/deletion", currentPassword="incorrect").status_code == 422


def test_account_deletion_ends_the_session(admin):
    admin.post("/me/deletion", currentPassword=PASSWORD)

    assert admin.get("/me").status_code == 401


def test_account_deletion_erases_the_name_and_addresses(server, admin):
    server.add_member(admin, "agent").post("/me/deletion", currentPassword=PASSWORD)

    assert {"name": "Former member", "email": None, "phone": None} in admin.list_values("members", "user")


def test_last_admin_of_a_team_cannot_delete_their_account(server, admin):
    server.add_member(admin, "agent")

    assert read_error(admin.post("/me/deletion", currentPassword=PASSWORD)) == (409, "last_admin")
