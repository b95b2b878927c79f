import pytest

from tests.support.messages import CUSTOMER_PHONE, create_consenting_customer, deliver_message, receive_message
from tests.support.records import create_lead
from tests.support.roles import ALL_ROLES
from tests.support.work import create_ticket
from triveni.gateways.protocols import PermanentDeliveryError
from triveni.notifications.headlines import HEADLINES
from triveni.notifications.models import NotificationKind


@pytest.fixture
def agent(server, admin):
    return server.add_member(admin, "agent")


def register_token(member, token, language="en"):
    assert member.request(
        "PUT", "/me/push-token", json={"token": token, "platform": "android", "language": language}
    ).is_success


def assign_lead(admin, agent, **fields):
    lead = create_lead(admin, assigneeId=agent.user_id, **fields)
    admin.server.run_outbox_jobs()
    return lead


def test_every_kind_has_a_headline():
    assert set(HEADLINES) == set(NotificationKind)


def test_assignee_is_notified(admin, agent):
    assign_lead(admin, agent)

    assert agent.list_values("notifications", "title") == ["Rohan Mehta"]


def test_own_action_causes_no_notification(agent):
    create_lead(agent)

    assert agent.list_values("notifications", "id") == []


def test_muted_kind_causes_no_notification(admin, agent):
    agent.request("PUT", "notification-preferences", json={"mutedKinds": ["lead_assigned"]})

    assign_lead(admin, agent)

    assert agent.list_values("notifications", "id") == []


def test_notification_disappears_with_access_to_its_record(admin, agent):
    admin.patch(f"leads/{assign_lead(admin, agent)['id']}", assigneeId=admin.user_id)

    assert (agent.list_values("notifications", "id"), agent.get_json("notifications/unread-count")) == (
        [],
        {"count": 0},
    )


def test_marking_one_as_read_lowers_the_unread_count(admin, agent):
    assign_lead(admin, agent)
    assign_lead(admin, agent)

    agent.post("notifications/read", ids=agent.list_values("notifications", "id")[:1])

    assert agent.get_json("notifications/unread-count") == {"count": 1}


def test_reply_notifies_the_member_who_last_wrote(admin, agent):
    deliver_message(agent, create_consenting_customer(admin))

    receive_message(admin)

    assert (agent.list_values("notifications", "kind"), admin.list_values("notifications", "kind")) == (
        ["message_received"],
        [],
    )


def test_reply_also_notifies_the_assignee_of_an_unresolved_ticket(server, admin, agent):
    support = server.add_member(admin, "support")
    customer = create_consenting_customer(admin)
    create_ticket(support, customerId=customer["id"], assigneeId=support.user_id)
    deliver_message(agent, customer)

    receive_message(admin)

    assert [member.list_values("notifications", "kind") for member in (support, agent)] == [["message_received"]] * 2


def list_notified_roles(admin, cause_notification):
    members = {role: admin.server.add_member(admin, role) for role in ALL_ROLES}
    cause_notification()
    return [role for role, member in members.items() if member.list_values("notifications", "kind")]


def test_unknown_sender_is_announced_to_admins_and_managers(admin):
    assert list_notified_roles(admin, lambda: receive_message(admin)) == ["admin", "manager"]


def test_customer_whom_no_one_has_written_to_is_also_announced_to_support(admin):
    create_consenting_customer(admin)

    assert list_notified_roles(admin, lambda: receive_message(admin)) == ["admin", "manager", "support"]


def test_reply_goes_to_the_admin_if_the_last_author_has_lost_the_lead(admin, agent):
    lead = create_lead(agent, phone=CUSTOMER_PHONE, consentChannels=["chat"])
    agent.post("messages", leadId=lead["id"], channel="chat", body="Hello")
    admin.patch(f"leads/{lead['id']}", assigneeId=None)

    receive_message(admin)

    assert admin.list_values("notifications", "kind") == ["message_received"]


def test_failed_message_notifies_its_author(server, agent):
    server.messenger.scripted_errors = [PermanentDeliveryError()]

    deliver_message(agent, create_consenting_customer(agent))

    assert agent.list_values("notifications", "kind") == ["message_failed"]


def test_token_is_registered_with_the_gateway(server, agent):
    register_token(agent, agent.user_id)

    server.run_outbox_jobs()

    assert [registration.token for registration in server.push.tokens] == [agent.user_id]


def test_push_is_in_the_devices_language_and_links_to_the_record(server, admin, agent):
    register_token(agent, agent.user_id, language="hi")

    lead = assign_lead(admin, agent)

    [push] = server.push.payloads
    assert (push.title, push.body, push.data["recordId"]) == ("आपके लिए नई लीड", "Rohan Mehta", lead["id"])


def test_sign_out_unregisters_the_token(server, admin, agent):
    register_token(agent, agent.user_id)
    server.post("/auth/logout", refreshToken=agent.session["refreshToken"])

    assign_lead(admin, agent)

    assert server.push.payloads == []


def test_token_moves_to_the_phones_next_user(server, admin, agent):
    register_token(agent, agent.user_id)
    register_token(admin, agent.user_id)

    assign_lead(admin, agent)

    assert server.push.payloads == []
