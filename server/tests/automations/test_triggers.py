import pytest

from tests.automations.builders import create_rule, list_outcomes, list_runs, run_automations
from tests.support.campaigns import set_time
from tests.support.insurance import create_policy
from tests.support.member import read_json
from tests.support.messages import receive_message
from tests.support.records import create_customer, create_lead, issue_invoice
from tests.support.server import run_concurrently
from tests.support.work import create_ticket
from triveni.automations.jobs import start_run


@pytest.mark.parametrize(
    ("trigger", "create_record"),
    [
        ("lead_created", create_lead),
        ("lead_created", receive_message),
        ("ticket_created", create_ticket),
        ("policy_due", create_policy),
    ],
)
def test_new_record_fires_the_rule_once(admin, trigger, create_record):
    create_rule(admin, trigger)
    create_record(admin)

    run_automations(admin)
    run_automations(admin, "2026-06-16T10:00")

    assert admin.list_values("tasks", "title") == ["Call back"]


def test_job_that_runs_several_times_at_once_has_one_effect(server, admin):
    payload = {"automation_id": create_rule(admin)["id"], "record_id": create_lead(admin)["id"]}

    def run_handler(_):
        with server.runtime.begin_transaction() as context:
            start_run(context, server.runtime.gateways, payload)

    run_concurrently(run_handler, range(3))

    assert admin.list_values("tasks", "title") == ["Call back"]


@pytest.mark.parametrize("trigger", ["lead_created", "ticket_created", "policy_due", "birthday", "invoice_overdue"])
def test_new_rule_does_not_fire_for_old_records(admin, trigger):
    for create_record in (create_lead, create_ticket, create_policy):
        create_record(admin)
    create_customer(admin, dob="1980-06-16")
    issue_invoice(admin, dueDate="2026-06-15")
    set_time(admin, "2026-06-16T10:00")

    rule = create_rule(admin, trigger)
    run_automations(admin)
    run_automations(admin, "2026-06-17T10:00")

    assert list_runs(admin, rule) == []


def test_enabling_a_rule_again_ignores_the_events_in_between(admin):
    rule = create_rule(admin, "invoice_overdue", enabled=False)
    issue_invoice(admin, dueDate="2026-06-16")
    later_invoice = issue_invoice(admin, dueDate="2026-06-18")
    run_automations(admin, "2026-06-18T10:00")

    read_json(admin.patch(f"automations/{rule['id']}", enabled=True))
    run_automations(admin, "2026-06-19T10:00")

    assert [run["recordId"] for run in list_runs(admin, rule)] == [later_invoice["id"]]


@pytest.mark.parametrize(
    ("local_time", "expected_outcomes"),
    [
        ("2026-06-27T10:00", []),
        ("2026-06-28T08:59", []),
        ("2026-06-28T09:00", ["done"]),
        ("2026-07-01T10:00", ["done"]),
    ],
)
def test_policy_rule_fires_from_the_morning_of_its_day(admin, local_time, expected_outcomes):
    create_policy(admin, endDate="2026-07-05")
    rule = create_rule(admin, "policy_due", daysBeforeExpiry=7)

    run_automations(admin, local_time)

    assert list_outcomes(admin, rule) == expected_outcomes


def test_policy_with_paused_reminders_fires_nothing(admin):
    rule = create_rule(admin, "policy_due")
    read_json(admin.patch(f"policies/{create_policy(admin)['id']}", remindersPaused=True))

    run_automations(admin)

    assert list_runs(admin, rule) == []


@pytest.mark.parametrize(("due_date", "expected_outcomes"), [("2026-06-15", []), ("2026-06-16", ["done"])])
def test_opening_invoice_fires_only_if_it_was_not_yet_due_when_entered(admin, due_date, expected_outcomes):
    rule = create_rule(admin, "invoice_overdue")
    fields = {"number": "OLD-1", "date": "2026-05-01", "dueDate": due_date, "amount": "500"}
    read_json(admin.post("opening-invoices", customerId=create_customer(admin)["id"], **fields))

    run_automations(admin, "2026-06-17T10:00")

    assert list_outcomes(admin, rule) == expected_outcomes


def test_birthday_fires_for_customers_entered_before_that_day(admin):
    rule = create_rule(admin, "birthday")
    create_customer(admin, name="Earlier", dob="1980-06-16")
    create_customer(admin, name="Other day", dob="1980-06-17")
    set_time(admin, "2026-06-16T10:00")
    create_customer(admin, name="Entered today", dob="1980-06-16")

    run_automations(admin)
    run_automations(admin)

    assert [run["recordTitle"] for run in list_runs(admin, rule)] == ["Earlier"]
