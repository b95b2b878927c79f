from uuid import UUID

from sqlalchemy import select

from tests.imports.builders import CONTACT_ROW, POLICY_ROW, get_only_item, import_file, start_import
from tests.support.insurance import run_scheduled_job
from tests.support.member import read_error, read_json
from triveni.messaging.models import Message

ROWS = [
    POLICY_ROW | {"DOB": "15/06/1980", "Email": "sunita@example.com"},
    POLICY_ROW | {"Name": "Rohan Mehta", "Policy No": "D2", "Expiry": "31/12/2026"},
]


def import_policies(admin, rows=ROWS):
    return import_file(admin, "policies", rows, consentChannels=["chat", "email"])


def count_sent_messages(admin):
    run_scheduled_job(admin.server, "process_policies")
    run_scheduled_job(admin.server, "send_birthday_wishes")
    return len(admin.server.execute_statement(select(Message.id).filter_by(company_id=UUID(admin.company_id))))


def test_nothing_is_sent_before_the_user_agrees(admin):
    import_policies(admin)

    assert count_sent_messages(admin) == 0
    assert admin.get_json("notifications")["items"] == []


def test_counts_shown_are_what_is_then_sent(admin):
    path = f"imports/{import_policies(admin)['id']}/reminders"
    counts = admin.get_json(path)

    read_json(admin.post(path))

    assert counts == {
        "messageCount": 3,
        "automationRunCount": 0,
        "automationMessageCount": 0,
        "alertCount": 1,
        "policyCount": 2,
        "birthdayCount": 1,
        "followUpCount": 0,
    }
    assert count_sent_messages(admin) == 3
    assert len(admin.get_json("notifications")["items"]) == 1


def test_agreeing_starts_only_that_imports_reminders(admin):
    import_policies(admin, ROWS[:1])

    read_json(admin.post(f"imports/{import_policies(admin, ROWS[1:])['id']}/reminders"))

    assert count_sent_messages(admin) == 0


def test_repeated_request_keeps_a_later_pause(admin):
    path = f"imports/{import_policies(admin, ROWS[:1])['id']}/reminders"
    read_json(admin.post(path))
    read_json(admin.patch(f"policies/{get_only_item(admin, 'policies')['id']}", remindersPaused=True))

    read_json(admin.post(path))

    assert get_only_item(admin, "policies")["remindersPaused"] is True


def test_follow_up_reminder_waits_for_agreement(admin):
    record = import_file(admin, "leads", [CONTACT_ROW | {"Follow up": "20/06/2026"}])
    assert admin.get_json("upcoming-reminders")["items"] == []

    read_json(admin.post(f"imports/{record['id']}/reminders"))

    assert get_only_item(admin, "upcoming-reminders")["remindAt"] == "2026-06-20T05:30:00Z"


def test_reminders_cannot_start_while_their_number_is_unknown(admin):
    record = start_import(admin, "policies", ROWS)

    assert read_error(admin.post(f"imports/{record['id']}/reminders")) == (409, "import_unfinished")
