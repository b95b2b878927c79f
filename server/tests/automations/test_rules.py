from uuid import uuid4

import pytest

from tests.automations.builders import (
    build_condition,
    build_send_action,
    create_rule,
    list_outcomes,
    list_runs,
    post_rule,
    run_automations,
)
from tests.support.member import read_field_errors
from tests.support.records import create_custom_field, create_customer, create_lead
from tests.support.roles import list_permitted_roles
from tests.support.work import create_ticket


@pytest.mark.parametrize(
    ("field", "operator", "value", "expected_outcome"),
    [
        ("lead_source", "equals", "facebook", "done"),
        ("lead_source", "not_equals", "facebook", "condition_not_met"),
        ("lead_value", "greater_than", "9000", "done"),
        ("lead_value", "less_than", "50000", "condition_not_met"),
        ("lead_note", "contains", "LAPTOP", "done"),
        ("lead_source_name", "not_equals", "IndiaMART", "done"),
        ("lead_source_name", "is_set", None, "condition_not_met"),
        ("lead_assignee", "is_empty", None, "condition_not_met"),
    ],
)
def test_condition_on_a_built_in_field(admin, field, operator, value, expected_outcome):
    rule = create_rule(admin, conditions=[build_condition(field, operator, value)])

    create_lead(admin, source="facebook", value="50000", note="Wants 4 laptops")
    run_automations(admin)

    assert list_outcomes(admin, rule) == [expected_outcome]


@pytest.mark.parametrize(
    ("field_type", "stored_value", "value", "expected_outcome"),
    [
        ("number", "10", "9", "done"),
        ("number", "0", "-1", "done"),
        ("date", "2026-01-31", "2026-02-01", "condition_not_met"),
    ],
)
def test_custom_field_is_compared_by_its_type(admin, field_type, stored_value, value, expected_outcome):
    field = create_custom_field(admin, type=field_type)
    rule = create_rule(admin, conditions=[build_condition(field["id"], "greater_than", value)])

    create_lead(admin, custom={field["id"]: stored_value})
    run_automations(admin)

    assert list_outcomes(admin, rule) == [expected_outcome]


def test_log_names_the_first_unmet_condition_on_the_records_customer(admin):
    field = create_custom_field(admin, entity="customer")
    conditions = [build_condition(field["id"], "equals", "gold"), build_condition("customer_tags", "contains", "vip")]
    rule = create_rule(admin, "ticket_created", conditions=conditions)

    create_ticket(admin, customerId=create_customer(admin, tags=["ex-vip"], custom={field["id"]: "Gold"})["id"])
    run_automations(admin)

    assert list_runs(admin, rule)[0]["steps"][0]["unmetCondition"] == conditions[1]


def test_condition_on_a_removed_custom_field_is_not_met(admin):
    field = create_custom_field(admin)
    rule = create_rule(admin, conditions=[build_condition(field["id"], "is_empty")])
    admin.delete(f"custom-fields/{field['id']}")

    create_lead(admin)
    run_automations(admin)

    assert list_outcomes(admin, rule) == ["condition_not_met"]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"conditions": [build_condition("policy_type", "equals", "motor")]}, {"conditions.0.field": "invalid"}),
        ({"conditions": [build_condition("lead_value", "contains", "1")]}, {"conditions.0.operator": "invalid"}),
        ({"conditions": [build_condition("lead_value", "equals", "many")]}, {"conditions.0.value": "invalid"}),
        ({"conditions": [build_condition("lead_source", "equals")]}, {"conditions.0.value": "required"}),
        ({"actions": [{"type": "add_tag", "tag": "vip"}]}, {"actions.0.type": "invalid"}),
        ({"actions": [{"type": "assign", "userId": str(uuid4())}]}, {"actions.0.userId": "member_invalid"}),
    ],
)
def test_rule_that_cannot_run_is_refused(admin, fields, expected_errors):
    assert read_field_errors(post_rule(admin, **fields)) == expected_errors


def test_template_of_another_company_is_refused(server, admin):
    action = build_send_action(server.create_company())

    assert read_field_errors(post_rule(admin, actions=[action])) == {"actions.0.templateId": "template_unsuitable"}


def test_only_admins_create_rules(admin):
    assert list_permitted_roles(admin, post_rule) == ["admin"]


def test_only_admins_read_the_run_log(admin):
    path = f"automations/{create_rule(admin)['id']}/runs"

    assert list_permitted_roles(admin, lambda member: member.get(path)) == ["admin"]
