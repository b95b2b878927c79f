import pytest

from tests.support.insurance import run_scheduled_job
from tests.support.records import create_lead
from tests.support.work import create_task

REMINDER_TIME = "2026-06-15T10:05:00+05:30"


def run_job_after(server, minutes):
    server.clock.advance_time(minutes=minutes)
    run_scheduled_job(server, "send_due_reminders")
    server.run_outbox_jobs()


def report_schedule(member, *records):
    reminders = [{"recordId": record["id"], "remindAt": REMINDER_TIME} for record in records]
    assert member.request("PUT", "/me/device-reminders", json={"reminders": reminders}).status_code == 204


def list_push_titles(admin):
    return [payload.title for payload in admin.server.push.payloads if str(payload.company_id) == admin.company_id]


@pytest.fixture
def lead(admin):
    admin.request("PUT", "/me/push-token", json={"token": admin.user_id, "platform": "android"})
    return create_lead(admin, nextFollowUp=REMINDER_TIME)


def test_no_reminder_is_sent_early(server, admin, lead):
    run_job_after(server, minutes=4)

    assert admin.list_values("notifications", "kind") == []


def test_repeated_runs_push_once(server, admin, lead):
    run_job_after(server, minutes=5)
    run_job_after(server, minutes=1)

    assert list_push_titles(admin) == ["Time to follow up"]


def test_rescheduled_follow_up_is_reminded_again(server, admin, lead):
    run_job_after(server, minutes=5)
    admin.patch(f"leads/{lead['id']}", nextFollowUp="2026-06-15T10:08:00+05:30")
    run_job_after(server, minutes=5)

    assert admin.list_values("notifications", "kind") == ["follow_up_due", "follow_up_due"]


def test_lost_lead_gets_no_reminder(server, admin, lead):
    admin.patch(f"leads/{lead['id']}", stage="lost")
    run_job_after(server, minutes=5)

    assert admin.list_values("notifications", "kind") == []


def test_only_open_tasks_are_reminded(server, admin):
    create_task(admin, title="Open", remindAt=REMINDER_TIME)
    create_task(admin, title="Done", remindAt=REMINDER_TIME, status="done")
    run_job_after(server, minutes=5)

    assert admin.list_values("notifications", "title") == ["Open"]


def test_phone_that_scheduled_the_reminder_gets_an_inbox_entry_but_no_push(server, admin, lead):
    report_schedule(admin, lead)
    run_job_after(server, minutes=5)

    assert (admin.list_values("notifications", "kind"), list_push_titles(admin)) == (["follow_up_due"], [])


def test_dropping_a_shown_reminder_from_the_schedule_causes_no_push(server, admin, lead):
    report_schedule(admin, lead)
    server.clock.advance_time(minutes=5)
    report_schedule(admin)
    run_job_after(server, minutes=1)

    assert list_push_titles(admin) == []


def test_reminder_that_the_phone_cancelled_is_pushed(server, admin, lead):
    report_schedule(admin, lead)
    report_schedule(admin)
    run_job_after(server, minutes=5)

    assert list_push_titles(admin) == ["Time to follow up"]


def test_reminder_that_syncs_after_its_time_is_not_repeated(server, admin):
    create_task(admin, remindAt="2026-06-15T09:00:00+05:30")
    run_job_after(server, minutes=1)

    assert admin.list_values("notifications", "kind") == []


def test_upcoming_reminders_are_the_members_own_in_time_order(server, admin, lead):
    create_task(admin, title="Sooner", remindAt="2026-06-15T10:01:00+05:30")
    create_task(server.add_member(admin, "agent"), title="Another member's", remindAt=REMINDER_TIME)

    assert admin.list_values("upcoming-reminders", "title") == ["Sooner", "Rohan Mehta"]
