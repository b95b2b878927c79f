from urllib.parse import urlsplit

import pytest

from tests.automations.builders import (
    DAY_MINUTES,
    TASK_ACTION,
    build_condition,
    build_send_action,
    create_rule,
    list_outcomes,
    list_runs,
    run_automations,
)
from tests.support.campaigns import send_campaign, set_time
from tests.support.insurance import create_policy, post_renewal
from tests.support.member import read_json
from tests.support.messages import create_consenting_customer
from tests.support.records import create_customer, create_lead, issue_invoice, post_payment, update_member
from tests.support.work import create_ticket
from triveni.automations import actions
from triveni.tasks.service import create_task

DELAYED_TASK_ACTION = TASK_ACTION | {"delayMinutes": 60}


@pytest.fixture
def chase_rule(admin):
    reminder = build_send_action(admin, "payment_reminder")
    return create_rule(admin, "invoice_overdue", actions=[reminder, reminder | {"delayMinutes": 6 * DAY_MINUTES}])


@pytest.fixture
def invoice(admin):
    return issue_invoice(admin, customerId=create_consenting_customer(admin)["id"], dueDate="2026-06-15")


def test_invoice_is_chased_1_and_7_days_after_its_due_date(server, admin, chase_rule, invoice):
    message_counts = []
    for day in (15, 16, 21, 22, 23):
        run_automations(admin, f"2026-06-{day}T11:00")
        message_counts.append(len(server.messenger.messages))

    assert message_counts == [0, 1, 1, 2, 2]


def test_paid_invoice_is_not_chased_again(admin, chase_rule, invoice):
    run_automations(admin, "2026-06-16T11:00")

    read_json(post_payment(admin, invoice, invoice["total"]))
    run_automations(admin, "2026-06-22T11:00")

    assert list_outcomes(admin, chase_rule) == ["done", "invoice_settled"]


def test_message_uses_the_first_channel_with_consent(server, admin):
    create_rule(admin, "ticket_created", actions=[build_send_action(admin, "ticket")])

    create_ticket(admin, customerId=create_consenting_customer(admin, consentChannels=["email"])["id"])
    run_automations(admin)

    assert "Its number is TKT-0001." in server.mailer.messages[-1].body


@pytest.mark.parametrize(("channel", "expected_reason"), [("chat", "no_consent"), ("email", "no_address")])
def test_log_says_why_a_message_was_not_sent(admin, channel, expected_reason):
    rule = create_rule(admin, actions=[build_send_action(admin, channel=channel)])

    create_lead(admin)
    run_automations(admin)

    assert list_outcomes(admin, rule) == [expected_reason]


def test_birthday_rule_sends_nothing_to_an_unsubscribed_customer(server, admin):
    rule = create_rule(admin, "birthday", actions=[build_send_action(admin)])
    create_consenting_customer(admin, dob="1980-06-16")
    send_campaign(admin, channel="email")
    server.client.post(urlsplit(server.mailer.messages[-1].envelope.unsubscribe_url).path)

    run_automations(admin, "2026-06-16T10:00")

    assert list_outcomes(admin, rule) == ["unsubscribed"]


def test_delayed_message_waits_for_the_morning(admin):
    rule = create_rule(admin, actions=[build_send_action(admin, delayMinutes=60)])
    set_time(admin, "2026-06-15T20:30")

    create_lead(admin)
    run_automations(admin)

    assert list_runs(admin, rule)[0]["steps"][0]["at"] == "2026-06-16T03:30:00Z"


@pytest.mark.parametrize(
    ("trigger", "create_record"),
    [("lead_created", create_lead), ("policy_due", create_policy), ("ticket_created", create_ticket)],
)
def test_task_goes_to_the_member_whom_an_earlier_action_assigned(server, admin, trigger, create_record):
    agent = server.add_member(admin, "agent")
    create_rule(admin, trigger, actions=[{"type": "assign", "userId": agent.user_id}, TASK_ACTION])

    create_record(admin)
    run_automations(admin)

    assert agent.list_values("tasks", "assigneeId") == [agent.user_id]


@pytest.mark.parametrize(
    ("next_follow_up", "expected_time"),
    [(None, "2026-06-15T05:30:01Z"), ("2026-06-20T05:30:00Z", "2026-06-20T05:30:00Z")],
)
def test_follow_up_is_set_unless_the_lead_has_one(admin, next_follow_up, expected_time):
    create_rule(admin, actions=[{"type": "create_follow_up", "dueInMinutes": 60}])

    create_lead(admin, nextFollowUp=next_follow_up)
    run_automations(admin)

    assert admin.list_values("leads", "nextFollowUp") == [expected_time]


def test_follow_up_on_a_policy_is_a_task(admin):
    create_rule(admin, "policy_due", actions=[{"type": "create_follow_up"}])

    create_policy(admin)
    run_automations(admin)

    assert admin.list_values("tasks", "isFollowUp") == [True]


def test_tag_is_added_once_and_keeps_the_others(admin):
    create_rule(admin, "ticket_created", actions=[{"type": "add_tag", "tag": "support"}])
    customer = create_customer(admin, tags=["vip"])

    create_ticket(admin, customerId=customer["id"])
    create_ticket(admin, customerId=customer["id"])
    run_automations(admin)

    assert admin.list_values("customers", "tags") == [["vip", "support"]]


@pytest.mark.parametrize(("role", "expected_titles"), [("manager", ["Rule · Rohan Mehta"]), ("agent", [])])
def test_only_a_member_who_can_see_the_record_is_notified(server, admin, role, expected_titles):
    member = server.add_member(admin, role)
    create_rule(admin, actions=[{"type": "notify_user", "userId": member.user_id}])

    create_lead(admin)
    run_automations(admin)

    assert member.list_values("notifications", "title") == expected_titles


def test_action_for_a_deactivated_member_fails_and_the_next_one_runs(server, admin):
    agent = server.add_member(admin, "agent")
    rule = create_rule(admin, actions=[{"type": "assign", "userId": agent.user_id}, TASK_ACTION])
    read_json(update_member(admin, agent, active=False))

    create_lead(admin)
    run_automations(admin)

    assert list_outcomes(admin, rule) == ["member_unavailable", "done"]


def test_crashing_action_is_rolled_back_and_stops_no_other_rule(admin, monkeypatch):
    def create_task_and_raise(context, payload):
        create_task(context, payload)
        raise RuntimeError("scripted failure")

    monkeypatch.setattr(actions, "create_task", create_task_and_raise)
    rules = [create_rule(admin), create_rule(admin, actions=[{"type": "create_follow_up"}])]

    create_lead(admin)
    run_automations(admin)

    assert [list_outcomes(admin, rule) for rule in rules] == [["internal_error"], ["done"]]
    assert admin.list_values("tasks", "title") == []


@pytest.mark.parametrize(
    ("method", "collection", "body", "expected_outcome"),
    [
        ("PATCH", "leads", {"note": "Called"}, "done"),
        ("PATCH", "leads", {"stage": "contacted"}, "condition_not_met"),
        ("PATCH", "leads", {"stage": "lost"}, "lead_closed"),
        ("DELETE", "leads", None, "record_deleted"),
        ("PATCH", "automations", {"name": "Renamed", "actions": [DELAYED_TASK_ACTION]}, "done"),
        ("PATCH", "automations", {"actions": [TASK_ACTION]}, "rule_changed"),
        ("PATCH", "automations", {"enabled": False}, "rule_disabled"),
    ],
)
def test_delayed_action_checks_its_record_and_rule_again(admin, method, collection, body, expected_outcome):
    rule = create_rule(
        admin, conditions=[build_condition("lead_stage", "equals", "new")], actions=[DELAYED_TASK_ACTION]
    )
    records = {"automations": rule, "leads": create_lead(admin)}
    run_automations(admin)

    assert admin.request(method, f"{collection}/{records[collection]['id']}", json=body).is_success
    run_automations(admin, "2026-06-15T12:00")

    assert list_outcomes(admin, rule) == [expected_outcome]


def test_deleted_rule_performs_no_waiting_action(admin):
    rule = create_rule(admin, actions=[TASK_ACTION, DELAYED_TASK_ACTION])
    create_lead(admin)
    run_automations(admin)

    admin.delete(f"automations/{rule['id']}")
    run_automations(admin, "2026-06-15T12:00")

    assert admin.list_values("tasks", "title") == ["Call back"]


def test_delayed_action_skips_a_renewed_policy(admin):
    rule = create_rule(admin, "policy_due", actions=[DELAYED_TASK_ACTION])
    policy = create_policy(admin)
    run_automations(admin)

    read_json(post_renewal(admin, policy))
    run_automations(admin, "2026-06-15T12:00")

    assert list_outcomes(admin, rule) == ["policy_closed"]
