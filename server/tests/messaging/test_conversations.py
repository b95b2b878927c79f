from tests.support.insurance import create_policy
from tests.support.member import read_field_errors, read_json
from tests.support.messages import (
    CUSTOMER_PHONE,
    build_status_event,
    create_consenting_customer,
    deliver_message,
    post_callbacks,
    post_message,
    receive_message,
)
from tests.support.records import create_customer, create_lead


def test_conversation_shows_its_last_message_and_unread_count(admin):
    create_customer(admin)
    receive_message(admin, "First")
    receive_message(admin, "Second")

    [conversation] = admin.get_json("conversations")["items"]

    assert (conversation["contactName"], conversation["lastMessage"]["body"], conversation["unreadCount"]) == (
        "Sunita Deshpande",
        "Second",
        2,
    )


def test_unread_message_stays_the_preview_after_an_outbound_one(admin):
    customer = create_consenting_customer(admin)
    receive_message(admin, "Question")

    read_json(post_message(admin, customer, body="Reminder"))

    assert [message["body"] for message in admin.list_values("conversations", "lastMessage")] == ["Question"]


def test_opening_a_thread_clears_only_its_unread_count(admin):
    customer = create_customer(admin)
    receive_message(admin)
    receive_message(admin, **{"from": "9000000009", "senderName": "Imran"})

    admin.post("conversations/read", customerId=customer["id"])

    assert admin.list_values("conversations", "contactName", unread=True) == ["Imran"]
    assert admin.get_json("conversations/unread-count") == {"count": 1}


def test_conversations_are_searched_by_contact(admin):
    receive_message(admin, senderName="Kavita")
    receive_message(admin, **{"from": "9000000009", "senderName": "Imran"})

    assert admin.list_values("conversations", "contactName", q="imr") == ["Imran"]


def test_agent_sees_no_conversation_of_another_members_lead(server, admin):
    create_lead(admin, phone=CUSTOMER_PHONE)
    receive_message(admin)
    agent = server.add_member(admin, "agent")

    assert (agent.list_values("conversations", "id"), agent.list_values("messages", "id")) == ([], [])


def test_message_about_a_hidden_record_is_not_the_preview(server, admin):
    customer = create_consenting_customer(admin)
    post_message(admin, customer, body="Visible")
    policy = create_policy(admin, customerId=customer["id"])
    read_json(post_message(admin, customer, body="Hidden", recordType="policy", recordId=policy["id"]))

    [last_message] = server.add_member(admin, "agent").list_values("conversations", "lastMessage")

    assert last_message["body"] == "Visible"


def test_message_about_an_unsupported_type_of_record_is_refused(admin):
    response = post_message(
        admin, create_consenting_customer(admin), recordType="lead", recordId=create_lead(admin)["id"]
    )

    assert read_field_errors(response) == {"recordType": "invalid"}


def test_conversations_are_paged_newest_first(server, admin):
    for phone, name in [("9000000008", "Kavita"), ("9000000009", "Imran")]:
        receive_message(admin, **{"from": phone, "senderName": name})
        server.clock.advance_time(minutes=1)

    cursor = admin.get_json("conversations", limit=1)["nextCursor"]

    assert admin.list_values("conversations", "contactName", cursor=cursor) == ["Kavita"]


def test_customer_thread_includes_the_messages_of_its_lead(admin):
    lead = create_lead(admin, phone=CUSTOMER_PHONE)
    receive_message(admin, "Before")
    customer_id = read_json(admin.post(f"leads/{lead['id']}/convert"))["customerId"]
    receive_message(admin, "After")

    assert admin.list_values("messages", "body", customerId=customer_id) == ["After", "Before"]


def test_since_returns_new_messages_and_status_changes(server, admin):
    customer = create_consenting_customer(admin)
    deliver_message(admin, customer, body="Unchanged")
    changed_message = deliver_message(admin, customer, body="Changed")
    server.clock.advance_time(minutes=2)
    post_callbacks(server, build_status_event(changed_message, "read"))
    receive_message(admin, "New")

    assert admin.list_values("messages", "body", since="2026-06-15T10:01:00+05:30") == ["New", "Changed"]
