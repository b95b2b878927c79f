from uuid import uuid4

import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.messages import (
    CUSTOMER_PHONE,
    build_status_event,
    create_consenting_customer,
    create_socket_path,
    deliver_message,
    open_socket,
    post_callbacks,
    receive_event,
    receive_message,
)
from tests.support.records import create_lead, pick_fields, update_member
from triveni.auth.tokens import decode_access_token
from triveni.core.live_events import LiveEnvelope, get_event_channel
from triveni.realtime.service import list_visible_events


def is_refused(server, path):
    try:
        with server.client.websocket_connect(path):
            return False
    except WebSocketDisconnect:
        return True


def test_socket_token_is_single_use(server, admin):
    path = create_socket_path(admin)

    assert [is_refused(server, path), is_refused(server, path)] == [False, True]


def test_socket_token_expires_after_60_seconds(server, admin):
    path = create_socket_path(admin)
    server.clock.advance_time(seconds=60)

    assert is_refused(server, path)


def test_access_token_does_not_open_a_socket(server, admin):
    assert is_refused(server, f"/ws?token={admin.session['accessToken']}")


def test_repeated_send_is_acknowledged_twice_and_stored_once(admin):
    frame = {
        "type": "message.send",
        "customerId": create_consenting_customer(admin)["id"],
        "body": "Hello",
        "clientId": str(uuid4()),
    }

    with open_socket(admin) as socket:
        socket.send_json(frame)
        socket.send_json(frame)
        acknowledged_ids = [receive_event(socket, "message.ack")["message"]["id"] for _ in range(2)]

    assert acknowledged_ids == [frame["clientId"]] * 2
    assert admin.list_values("messages", "id") == [frame["clientId"]]


def test_malformed_frame_gets_an_error_ack(admin):
    with open_socket(admin) as socket:
        socket.send_text("{")

        assert receive_event(socket, "message.ack")["error"]["code"] == "invalid_input"


def test_status_callback_reaches_the_socket(server, admin):
    message = deliver_message(admin, create_consenting_customer(admin))

    with open_socket(admin) as socket:
        post_callbacks(server, build_status_event(message, "read"))

        assert pick_fields(receive_event(socket, "message.status"), "messageId", "status") == (message["id"], "read")


def test_agent_gets_no_event_of_another_members_lead(server, admin):
    agent = server.add_member(admin, "agent")

    with open_socket(agent) as socket:
        create_lead(admin, phone=CUSTOMER_PHONE)
        receive_message(admin)
        assigned_lead = create_lead(admin, assigneeId=agent.user_id)

        assert pick_fields(socket.receive_json(), "type", "leadId") == ("lead.assigned", assigned_lead["id"])


def test_events_checked_together_are_filtered_one_by_one(server, admin):
    agent = server.add_member(admin, "agent")
    claims = decode_access_token(server.runtime.settings, agent.session["accessToken"], server.clock.get_current_time())
    assignees_by_name = {"First": agent, "Hidden": admin, "Second": agent}
    envelopes = [
        LiveEnvelope(
            company_id=admin.company_id,
            user_id=None,
            records=[{"recordType": "lead", "recordId": create_lead(admin, assigneeId=assignee.user_id)["id"]}],
            event={"name": name},
        )
        for name, assignee in assignees_by_name.items()
    ]

    with server.runtime.begin_read() as context:
        assert list_visible_events(context, claims, envelopes) == [{"name": "First"}, {"name": "Second"}]


def test_deactivation_closes_the_members_socket(server, admin):
    agent = server.add_member(admin, "agent")

    with open_socket(agent) as socket:
        update_member(admin, agent, active=False)

        assert pick_fields(socket.receive(), "type", "code") == ("websocket.close", 1008)


def test_socket_closes_when_the_subscription_fails(server, admin):
    with open_socket(admin) as socket:
        server.runtime.redis.publish(get_event_channel(server.runtime.settings), "not an envelope")

        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()

    assert disconnect.value.code == 1013
