import pytest

from tests.rental.builders import create_asset
from tests.support.insurance import create_policy
from tests.support.member import read_field_errors, read_json
from tests.support.records import create_custom_field, create_customer, pick_fields, update_member
from tests.support.roles import ALL_ROLES, list_permitted_roles
from tests.support.server import run_concurrently
from tests.support.work import create_ticket, link_to, post_ticket


def set_status(member, ticket, status):
    return read_json(member.patch(f"tickets/{ticket['id']}", status=status))


def test_concurrent_tickets_get_consecutive_numbers(admin):
    customer = create_customer(admin)

    tickets = run_concurrently(lambda _: create_ticket(admin, customerId=customer["id"]), range(3))

    assert sorted(ticket["number"] for ticket in tickets) == ["TKT-0001", "TKT-0002", "TKT-0003"]


def test_closing_keeps_the_time_of_resolution(server, admin):
    ticket = set_status(admin, create_ticket(admin), "resolved")
    server.clock.advance_time(minutes=5)

    assert set_status(admin, ticket, "closed")["resolvedAt"] == "2026-06-15T04:30:00Z"


def test_reopening_clears_the_resolution_and_is_counted(admin):
    ticket = set_status(admin, create_ticket(admin), "resolved")

    assert pick_fields(set_status(admin, ticket, "open"), "resolvedAt", "reopenCount") == (None, 1)


def test_linked_policy_is_left_out_for_an_agent_who_cannot_see_it(server, admin):
    policy = create_policy(admin)
    create_ticket(admin, customerId=policy["customerId"], **link_to("policy", policy))

    assert admin.list_values("tickets", "recordTitle") == ["D104582231"]
    assert server.add_member(admin, "agent").list_values("tickets", "recordTitle") == [None]


def test_another_customers_policy_is_refused(admin):
    assert read_field_errors(post_ticket(admin, **link_to("policy", create_policy(admin)))) == {"recordId": "invalid"}


def test_required_custom_field_is_enforced(admin):
    field = create_custom_field(admin, entity="ticket", required=True)

    assert read_field_errors(post_ticket(admin)) == {f"custom.{field['id']}": "required"}


@pytest.mark.parametrize(
    "query", [{"q": "jams"}, {"q": "tkt-0001"}, {"q": "sunita"}, {"priority": "high"}, {"status": "open"}]
)
def test_list_filters(admin, query):
    create_ticket(admin, priority="high")
    create_ticket(admin, customerId=create_customer(admin, name="Other")["id"], subject="Refund", status="closed")

    assert admin.list_values("tickets", "subject", **query) == ["Printer jams"]


def test_assignee_is_notified(server, admin):
    support = server.add_member(admin, "support")

    create_ticket(admin, assigneeId=support.user_id)

    assert support.list_values("notifications", "kind") == ["ticket_assigned"]


def test_dashboard_counts_open_and_pending_tickets(admin):
    for status in ("open", "pending", "resolved"):
        create_ticket(admin, status=status)

    assert pick_fields(admin.get_json("dashboard")["tickets"], "openCount", "oldestOpenAt") == (
        2,
        "2026-06-15T04:30:00Z",
    )


def test_deleted_customers_tickets_are_hidden(admin):
    admin.delete(f"customers/{create_ticket(admin)['customerId']}")

    assert admin.list_values("tickets", "id") == []


def test_limited_agent_sees_no_ticket_of_another_customer(server, admin):
    read_json(admin.patch("", limitsAgentCustomers=True))
    create_ticket(admin)

    assert server.add_member(admin, "agent").list_values("tickets", "id") == []


def test_every_role_creates_tickets(admin):
    assert list_permitted_roles(admin, post_ticket) == ALL_ROLES


def test_only_admins_and_managers_delete_tickets(admin):
    assert list_permitted_roles(admin, lambda member: member.delete(f"tickets/{create_ticket(member)['id']}")) == [
        "admin",
        "manager",
    ]


def test_deactivation_reassigns_unresolved_tickets_only(server, admin):
    support = server.add_member(admin, "support")
    create_ticket(support, subject="Waiting", status="pending")
    create_ticket(support, subject="Finished", status="resolved")

    read_json(update_member(admin, support, active=False, reassignToId=admin.user_id))

    assert admin.list_values("tickets", "subject", assigneeId=admin.user_id) == ["Waiting"]


def test_ticket_names_its_asset(admin):
    asset = create_asset(admin, model="LaserJet M404", serial="VNB311")

    assert create_ticket(admin, **link_to("asset", asset))["recordTitle"] == "LaserJet M404 · VNB311"
