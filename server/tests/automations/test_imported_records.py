import pytest

from tests.automations.builders import DAY_MINUTES, build_send_action, create_rule, list_outcomes, run_automations
from tests.imports.builders import CONTACT_ROW, INVOICE_ROW, POLICY_ROW, get_only_item, import_file
from tests.support.campaigns import set_time
from tests.support.member import read_json
from tests.support.records import pick_fields

BIRTHDAY_ROW = CONTACT_ROW | {"DOB": "16/06/1980"}
BIRTHDAY_MORNING = "2026-06-16T10:00"


def start_reminders(member, record):
    read_json(member.post(f"imports/{record['id']}/reminders"))


def get_automation_counts(member, record):
    """Return the numbers of runs and of messages."""
    counts = member.get_json(f"imports/{record['id']}/reminders")
    return pick_fields(counts, "automationRunCount", "automationMessageCount")


def test_birthday_rule_skips_a_customer_whose_reminders_are_held(admin):
    rule = create_rule(admin, "birthday")
    import_file(admin, "customers", [BIRTHDAY_ROW])

    run_automations(admin, BIRTHDAY_MORNING)

    assert list_outcomes(admin, rule) == []


@pytest.mark.parametrize("mode", ["sales", "insurance", "rental"])
def test_starting_reminders_releases_birthdays_in_every_mode(server, mode):
    admin = server.create_company(modes=[mode])
    rule = create_rule(admin, "birthday")
    record = import_file(admin, "customers", [BIRTHDAY_ROW])
    assert record["reminderStatus"] == "held"
    assert admin.get_json(f"imports/{record['id']}/reminders")["birthdayCount"] == 1

    start_reminders(admin, record)
    run_automations(admin, BIRTHDAY_MORNING)

    assert list_outcomes(admin, rule) == ["done"]


def test_customer_who_is_restored_after_reminders_start_is_released(admin):
    rule = create_rule(admin, "birthday")
    record = import_file(admin, "customers", [BIRTHDAY_ROW])
    path = f"customers/{get_only_item(admin, 'customers')['id']}"
    assert admin.delete(path).is_success

    start_reminders(admin, record)
    assert admin.post(f"{path}/restore").is_success
    run_automations(admin, BIRTHDAY_MORNING)

    assert list_outcomes(admin, rule) == ["done"]


def test_counts_match_what_a_policy_rule_then_sends(admin):
    actions = [build_send_action(admin), build_send_action(admin, delayMinutes=DAY_MINUTES)]
    rule = create_rule(admin, "policy_due", actions=actions)
    rows = [POLICY_ROW, POLICY_ROW | {"Policy No": "D2", "Expiry": "31/12/2026"}]
    record = import_file(admin, "policies", rows, consentChannels=["chat"])
    counts = get_automation_counts(admin, record)

    start_reminders(admin, record)
    run_automations(admin)
    run_automations(admin, "2026-06-17T10:00")

    assert counts == (1, 2)
    assert list_outcomes(admin, rule) == ["done", "done"]


def test_counts_include_a_birthday_rule_without_insurance(server):
    admin = server.create_company(modes=["sales"])
    create_rule(admin, "birthday", actions=[build_send_action(admin)])
    record = import_file(admin, "customers", [BIRTHDAY_ROW])

    set_time(admin, BIRTHDAY_MORNING)

    assert get_automation_counts(admin, record) == (1, 1)


def test_counts_leave_out_a_disabled_rule(admin):
    create_rule(admin, "policy_due", enabled=False)

    assert get_automation_counts(admin, import_file(admin, "policies", [POLICY_ROW])) == (0, 0)


def test_counts_leave_out_the_records_of_another_import(admin):
    create_rule(admin, "policy_due")
    import_file(admin, "policies", [POLICY_ROW | {"Policy No": "D2"}])

    assert get_automation_counts(admin, import_file(admin, "policies", [POLICY_ROW])) == (1, 0)


def test_counts_include_a_rule_that_the_importing_agent_cannot_see(server, admin):
    create_rule(admin, "policy_due")
    agent = server.add_member(admin, "agent")

    assert get_automation_counts(agent, import_file(agent, "policies", [POLICY_ROW])) == (1, 0)


@pytest.mark.parametrize(
    ("cells", "expected_outcomes"),
    [
        pytest.param({}, [], id="already overdue"),
        pytest.param({"Date": ""}, [], id="dated the day of the import by default"),
        pytest.param({"Due Date": "16/06/2026"}, ["done"], id="falls due later"),
    ],
)
def test_overdue_rule_chases_only_an_invoice_that_falls_due_after_the_import(admin, cells, expected_outcomes):
    rule = create_rule(admin, "invoice_overdue")
    assert import_file(admin, "opening_invoices", [INVOICE_ROW | cells], date="2026-06-15")["createdCount"] == 1

    run_automations(admin, "2026-06-17T10:00")

    assert list_outcomes(admin, rule) == expected_outcomes
