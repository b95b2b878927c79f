import pytest

from tests.support.insurance import create_policy, post_claim, post_policy, post_premium, post_receipt, post_renewal
from tests.support.member import read_json
from tests.support.records import update_member
from tests.support.roles import ALL_ROLES, list_permitted_roles


@pytest.mark.parametrize(
    "send_request",
    [
        post_renewal,
        post_premium,
        post_claim,
        lambda member, policy: member.patch(f"policies/{policy['id']}", note="A"),
        lambda member, policy: member.delete(f"policies/{policy['id']}"),
        lambda member, policy: member.post("policy-reminders", policyIds=[policy["id"]]),
    ],
)
def test_only_admins_and_managers_change_another_members_policy(admin, send_request):
    assert list_permitted_roles(admin, lambda member: send_request(member, create_policy(admin))) == [
        "admin",
        "manager",
    ]


def test_roles_that_create_policies(admin):
    assert list_permitted_roles(admin, post_policy) == ["admin", "manager", "agent"]


@pytest.mark.parametrize("path", ["policies", "renewals", "claims", "premium-payments"])
def test_every_role_but_agent_lists_another_members_records(server, admin, path):
    policy = create_policy(admin)
    read_json(post_claim(admin, policy))
    read_json(post_premium(admin, policy))

    assert [role for role in ALL_ROLES if not server.add_member(admin, role).list_values(path, "id")] == ["agent"]


@pytest.mark.parametrize("path", ["claims", "premium-payments", "commissions"])
def test_records_of_a_deleted_policy_are_not_listed(admin, path):
    kept_policy, deleted_policy = create_policy(admin), create_policy(admin)
    for policy in (kept_policy, deleted_policy):
        read_json(post_claim(admin, policy))
        read_json(post_premium(admin, policy))

    admin.delete(f"policies/{deleted_policy['id']}")

    assert admin.list_values(path, "policyId") == [kept_policy["id"]]


def test_roles_that_read_commissions(admin):
    assert list_permitted_roles(admin, lambda member: member.get("commissions")) == [
        "admin",
        "manager",
        "agent",
        "accountant",
    ]


def test_agent_sees_only_their_own_commissions(server, admin):
    agent = server.add_member(admin, "agent")
    create_policy(admin)
    create_policy(agent, policyNo="OWN")

    assert agent.list_values("commissions", "policyNo") == ["OWN"]


def test_roles_that_record_receipts(admin):
    def send_request(member):
        return post_receipt(
            member, commissionIds=admin.list_values("commissions", "id", policyId=create_policy(admin)["id"])
        )

    assert list_permitted_roles(admin, send_request) == ["admin", "manager", "accountant"]


def test_agent_cannot_give_a_policy_to_another_member(server, admin):
    assert post_policy(server.add_member(admin, "agent"), agentId=admin.user_id).status_code == 403


def test_limited_agent_serves_the_customers_of_their_policies(server, admin):
    agent = server.add_member(admin, "agent")
    read_json(admin.patch("", limitsAgentCustomers=True))
    create_policy(admin)
    policy = create_policy(admin, agentId=agent.user_id)

    assert agent.list_values("customers", "id") == [policy["customerId"]]


def test_reassignment_moves_policies_and_not_commissions(server, admin):
    agent = server.add_member(admin, "agent")
    create_policy(agent)

    read_json(update_member(admin, agent, active=False, reassignToId=admin.user_id))

    assert admin.list_values("policies", "agentId") == [admin.user_id]
    assert admin.list_values("commissions", "agentId") == [agent.user_id]
