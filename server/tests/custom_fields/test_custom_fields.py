import pytest

from tests.support.member import read_field_errors, read_json
from tests.support.records import create_custom_field, create_customer, create_lead


def post_lead(member, custom):
    return member.post("leads", name="Rohan", phone="9000000001", custom=custom)


@pytest.mark.parametrize(
    ("field_type", "value", "expected"),
    [
        ("text", " 007 ", "007"),
        ("number", "1200.50", "1200.5"),
        ("number", 1200, "1200"),
        ("date", "2026-06-15", "2026-06-15"),
        ("select", "Gold", "Gold"),
    ],
)
def test_valid_value_is_stored_in_normal_form(admin, field_type, value, expected):
    field_id = create_custom_field(admin, type=field_type, options=["Gold"])["id"]

    assert create_lead(admin, custom={field_id: value})["custom"] == {field_id: expected}


@pytest.mark.parametrize(
    ("field_type", "value"), [("number", "many"), ("number", "1e999"), ("date", "31/03/2027"), ("select", "Tin")]
)
def test_value_of_the_wrong_type_is_refused(admin, field_type, value):
    field_id = create_custom_field(admin, type=field_type, options=["Gold"])["id"]

    assert read_field_errors(post_lead(admin, {field_id: value})) == {f"custom.{field_id}": "invalid"}


def test_field_of_another_entity_is_refused(admin):
    field_id = create_custom_field(admin, entity="customer")["id"]

    assert read_field_errors(post_lead(admin, {field_id: "A"})) == {f"custom.{field_id}": "invalid"}


def test_new_record_needs_a_required_field(admin):
    field_id = create_custom_field(admin, required=True)["id"]

    assert read_field_errors(post_lead(admin, {field_id: " "})) == {f"custom.{field_id}": "required"}


def test_required_value_cannot_be_cleared(admin):
    field_id = create_custom_field(admin, required=True)["id"]
    lead = create_lead(admin, custom={field_id: "A"})

    assert admin.patch(f"leads/{lead['id']}", custom={field_id: None}).status_code == 422


def test_newly_required_field_does_not_block_other_edits(admin):
    lead, other_field_id = create_lead(admin), create_custom_field(admin, label="Other")["id"]
    create_custom_field(admin, required=True)

    assert admin.patch(f"leads/{lead['id']}", stage="contacted", custom={other_field_id: "A"}).status_code == 200


def test_required_customer_field_does_not_block_conversion(admin):
    create_custom_field(admin, entity="customer", required=True)

    assert admin.post(f"leads/{create_lead(admin)['id']}/convert").status_code == 200


def test_patch_changes_only_the_values_sent(admin):
    first_id, second_id = (create_custom_field(admin, entity="customer", label=label)["id"] for label in "AB")
    customer = create_customer(admin, custom={first_id: "1", second_id: "2"})

    assert read_json(admin.patch(f"customers/{customer['id']}", custom={second_id: None}))["custom"] == {first_id: "1"}


def test_removed_field_keeps_its_values_through_an_edit(admin):
    removed_id, other_id = (create_custom_field(admin, label=label)["id"] for label in "AB")
    lead = create_lead(admin, custom={removed_id: "1"})
    assert admin.delete(f"custom-fields/{removed_id}").is_success

    assert read_json(admin.patch(f"leads/{lead['id']}", custom={other_id: "2"}))["custom"] == {
        removed_id: "1",
        other_id: "2",
    }


def test_write_queued_before_a_field_was_removed_still_applies(admin):
    field_id = create_custom_field(admin)["id"]
    admin.delete(f"custom-fields/{field_id}")

    assert create_lead(admin, custom={field_id: "1"})["custom"] == {field_id: "1"}


def test_removed_field_is_no_longer_required(admin):
    admin.delete(f"custom-fields/{create_custom_field(admin, required=True)['id']}")

    assert post_lead(admin, {}).status_code == 201


def test_stored_value_of_a_removed_option_can_be_sent_again(admin):
    field_id = create_custom_field(admin, type="select", options=["Gold"])["id"]
    lead = create_lead(admin, custom={field_id: "Gold"})
    admin.patch(f"custom-fields/{field_id}", options=["Silver"])

    assert admin.patch(f"leads/{lead['id']}", custom=lead["custom"]).status_code == 200


@pytest.mark.parametrize(("field_type", "filter_value"), [("text", "20"), ("number", "120.0")])
def test_list_is_filtered_by_a_custom_value(admin, field_type, filter_value):
    field_id = create_custom_field(admin, type=field_type)["id"]
    create_lead(admin, name="Match", custom={field_id: "120"})
    create_lead(admin, name="Other", custom={field_id: "7"})

    assert admin.list_values("leads", "name", custom=f"{field_id}:{filter_value}") == ["Match"]


def test_fields_are_listed_in_the_chosen_order(admin):
    first_id, second_id = (create_custom_field(admin, label=label)["id"] for label in "AB")

    admin.request("PUT", "custom-fields/order", json={"entity": "lead", "ids": [second_id, first_id]})

    assert admin.list_values("custom-fields", "label") == ["B", "A"]


def test_repeated_label_is_refused(admin):
    create_custom_field(admin, label="Tier")

    assert read_field_errors(admin.post("custom-fields", entity="lead", label="TIER", type="text")) == {
        "label": "duplicate"
    }
