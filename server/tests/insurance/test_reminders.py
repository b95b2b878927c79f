import datetime as dt
from uuid import UUID

import pytest
from sqlalchemy import select

from tests.support.insurance import create_life_policy, create_policy, post_premium, post_renewal, run_scheduled_job
from tests.support.member import read_json
from tests.support.messages import create_consenting_customer
from tests.support.records import create_customer, pick_fields
from tests.support.server import run_concurrently
from triveni.insurance.models import Policy
from triveni.messaging.models import Message

EXPIRY_DATE = dt.date(2026, 7, 30)


def simulate_days(admin, skipped_days=()):
    """Run the job twice a day from 45 days before expiry to 35 after. Both results are in days until expiry."""
    policy_id = UUID(create_policy(admin, endDate=EXPIRY_DATE.isoformat())["id"])
    server, first_day_by_status = admin.server, {}
    for day in (day for day in range(45, -36, -1) if day not in skipped_days):
        server.clock.set_time(f"{EXPIRY_DATE - dt.timedelta(days=day)}T09:00:00+05:30")
        run_scheduled_job(server)
        run_scheduled_job(server)
        [(status,)] = server.execute_statement(select(Policy.status).filter_by(id=policy_id))
        first_day_by_status.setdefault(status, day)
    messages = server.execute_statement(
        select(Message.channel, Message.created_at).filter_by(record_id=policy_id).order_by(Message.created_at)
    )
    days_by_channel = {}
    for channel, created_at in messages:
        days_by_channel.setdefault(channel, []).append((EXPIRY_DATE - created_at.date()).days)
    return first_day_by_status, days_by_channel


def test_doubled_runs_give_each_status_on_its_day_and_each_stage_once(admin):
    first_day_by_status, days_by_channel = simulate_days(admin)

    assert first_day_by_status == {"active": 45, "due": 30, "expired": -1, "lapsed": -31}
    assert days_by_channel == {"chat": [30, 15, 7, 1], "email": [30, 15, 7, 1]}


def test_skipped_runs_catch_up_with_only_the_current_stage(admin):
    first_day_by_status, days_by_channel = simulate_days(admin, skipped_days={30, 29, *range(6, 16), 1, -1})

    assert first_day_by_status == {"active": 45, "due": 28, "expired": -2, "lapsed": -31}
    assert days_by_channel == {"chat": [28, 5, 0], "email": [28, 5, 0]}


def list_message_channels(admin):
    return sorted(
        channel
        for (channel,) in admin.server.execute_statement(
            select(Message.channel).filter_by(company_id=UUID(admin.company_id))
        )
    )


def test_concurrent_runs_send_once(server, admin):
    create_policy(admin)

    run_concurrently(run_scheduled_job, [server] * 4)

    assert list_message_channels(admin) == ["chat", "email"]


@pytest.mark.parametrize("time", ["08:59", "21:00"])
@pytest.mark.parametrize("job_name", ["process_policies", "send_birthday_wishes"])
def test_nothing_is_sent_at_night(server, admin, time, job_name):
    create_policy(admin, customerId=create_consenting_customer(admin, dob="1980-06-16")["id"])
    server.clock.set_time(f"2026-06-16T{time}:00+05:30")

    run_scheduled_job(server, job_name)

    assert list_message_channels(admin) == []


@pytest.mark.parametrize(
    "stop_reminders",
    [
        pytest.param(post_renewal, id="renewed"),
        pytest.param(
            lambda admin, policy: admin.patch(f"policies/{policy['id']}", notRenewingReason="Sold"), id="not renewing"
        ),
        pytest.param(lambda admin, policy: admin.patch(f"policies/{policy['id']}", remindersPaused=True), id="paused"),
        pytest.param(lambda admin, policy: admin.delete(f"policies/{policy['id']}"), id="deleted"),
        pytest.param(
            lambda admin, policy: admin.patch("insurance-settings", sendsRenewalReminders=False), id="switched off"
        ),
    ],
)
def test_stopped_policy_gets_no_reminder(server, admin, stop_reminders):
    stop_reminders(admin, create_policy(admin))

    run_scheduled_job(server)

    assert list_message_channels(admin) == []


def test_agent_gets_one_alert_per_stage(server, admin):
    agent = server.add_member(admin, "agent")
    create_policy(agent)

    run_scheduled_job(server)
    run_scheduled_job(server)

    assert agent.list_values("notifications", "kind") == ["policy_expiring"]


def test_instalment_reminder_names_the_amount_with_gst_and_the_date(server, admin):
    create_life_policy(admin, premiumGst="225")

    run_scheduled_job(server)

    assert (
        "₹10,225 on your Go Digit policy D104582231 is due on 25 Jun 2026" in admin.list_values("messages", "body")[0]
    )


def test_paid_instalment_gets_no_reminder(server, admin):
    read_json(post_premium(admin, create_life_policy(admin)))

    run_scheduled_job(server)

    assert list_message_channels(admin) == []


def test_customer_without_consent_is_shown_as_unreachable(admin):
    create_policy(admin, customerId=create_customer(admin)["id"])

    assert admin.list_values("renewals", "unreachableReason") == ["no_consent"]


def test_consent_given_during_a_stage_gets_that_stage(server, admin):
    customer = create_customer(admin)
    create_policy(admin, customerId=customer["id"])
    run_scheduled_job(server)
    read_json(admin.patch(f"customers/{customer['id']}", consentChannels=["chat"]))

    run_scheduled_job(server)

    assert list_message_channels(admin) == ["chat"]


def test_renewal_row_shows_its_last_reminders_status(server, admin):
    create_policy(admin)

    run_scheduled_job(server)
    server.run_outbox_jobs()

    assert admin.list_values("renewals", "lastReminder")[0]["status"] == "sent"


def test_bulk_reminder_counts_the_customers_that_it_cannot_reach(admin):
    policy_ids = [create_policy(admin)["id"], create_policy(admin, customerId=create_customer(admin)["id"])["id"]]

    assert pick_fields(
        read_json(admin.post("policy-reminders", policyIds=policy_ids)), "sentCount", "skippedCount"
    ) == (1, 1)


def test_requested_reminder_is_not_repeated_by_a_retry_or_by_the_job(server, admin):
    policy_ids = [create_policy(admin)["id"]]

    read_json(admin.post("policy-reminders", policyIds=policy_ids))
    read_json(admin.post("policy-reminders", policyIds=policy_ids))
    run_scheduled_job(server)

    assert list_message_channels(admin) == ["chat", "email"]


def test_chat_only_customer_is_unreachable_without_a_gateway(server, admin):
    server.override_settings(messenger_url=None)
    create_policy(admin, customerId=create_customer(admin, consentChannels=["chat"])["id"])

    assert admin.list_values("renewals", "unreachableReason") == ["no_gateway"]


def test_phone_queue_moves_on_once_a_reminder_is_recorded(server, admin):
    server.override_settings(messenger_url=None)
    later_policy = create_policy(admin)
    create_policy(admin, endDate="2026-06-20")

    admin.post("phone-reminders", **admin.get_json("phone-reminders")["nextReminder"])

    queue = admin.get_json("phone-reminders")
    assert (queue["count"], queue["nextReminder"]["policyId"]) == (1, later_policy["id"])


def test_birthday_wish_goes_out_once_at_nine(server, admin):
    create_consenting_customer(admin, dob="1980-06-16")
    create_consenting_customer(admin, dob="1980-06-17")
    server.clock.set_time("2026-06-16T09:00:00+05:30")

    run_scheduled_job(server, "send_birthday_wishes")
    run_scheduled_job(server, "send_birthday_wishes")

    assert list_message_channels(admin) == ["chat"]


def test_birthday_wishes_can_be_switched_off(server, admin):
    create_consenting_customer(admin, dob="1980-06-15")
    read_json(admin.patch("insurance-settings", sendsBirthdayWishes=False))

    run_scheduled_job(server, "send_birthday_wishes")

    assert list_message_channels(admin) == []
