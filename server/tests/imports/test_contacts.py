from tests.imports.builders import CONTACT_ROW, get_counts, get_only_item, import_file, list_problems
from tests.support.records import create_custom_field, create_customer, pick_fields


def test_existing_customer_is_skipped_whatever_the_spelling(admin):
    create_customer(admin, name="Rohan Mehta", phone="9000000001")

    record = import_file(admin, "customers", [{"Name": "MR. ROHAN  MEHTA", "Phone": "+91 90000-00001"}])

    assert get_counts(record) == (0, 1, 0)


def test_family_members_who_share_a_phone_are_both_created(admin):
    assert get_counts(import_file(admin, "customers", [CONTACT_ROW, CONTACT_ROW | {"Name": "Anita Mehta"}])) == (
        2,
        0,
        0,
    )


def test_every_problem_of_a_row_is_reported(admin):
    record = import_file(admin, "customers", [{"Name": "", "Phone": "9.87654E+09", "State": "Atlantis"}])

    assert list_problems(record) == [
        (2, "phone", "number_destroyed"),
        (2, "stateCode", "state_invalid"),
        (2, "name", "required"),
    ]


def test_state_comes_from_the_cell_then_the_gstin_then_the_default(admin):
    rows = [
        CONTACT_ROW | {"Name": "A", "State": "Goa"},
        CONTACT_ROW | {"Name": "B", "GSTIN": "27aakfk4821m1zy"},
        CONTACT_ROW | {"Name": "C"},
    ]

    import_file(admin, "customers", rows, stateCode="29")

    assert admin.list_values("customers", "stateCode") == ["30", "27", "29"]


def test_gstin_of_another_state_is_refused_as_in_the_form(admin):
    record = import_file(admin, "customers", [CONTACT_ROW | {"State": "Goa", "GSTIN": "27AAKFK4821M1ZY"}])

    assert list_problems(record) == [(2, "gstin", "gstin_state_mismatch")]


def test_first_and_last_name_are_joined(admin):
    import_file(admin, "customers", [{"First Name": "Ramesh", "Surname": "Ram", "Phone": "9000000001"}])

    assert get_only_item(admin, "customers")["name"] == "Ramesh Ram"


def test_second_phone_is_kept_in_the_note(admin):
    import_file(admin, "customers", [CONTACT_ROW | {"Phone": "9000000001 / 9000000002"}])

    assert pick_fields(get_only_item(admin, "customers"), "phone", "note") == (
        "+919000000001",
        "9000000001 / 9000000002",
    )


def test_no_consent_is_recorded_by_default(admin):
    import_file(admin, "customers", [CONTACT_ROW])

    assert get_only_item(admin, "customers")["consentChannels"] == []


def test_confirmed_consent_is_recorded_on_new_customers_only(admin):
    create_customer(admin, name="Anita", phone="9000000002")

    import_file(admin, "customers", [{"Name": "Anita", "Phone": "9000000002"}, CONTACT_ROW], consentChannels=["chat"])

    assert admin.list_values("customers", "consentChannels") == [[], ["chat"]]


def test_columns_fill_custom_fields(admin):
    tier = create_custom_field(admin, label="Tier", type="select", options=["Gold", "Silver"])
    visit = create_custom_field(admin, label="Site visit", type="date")
    area = create_custom_field(admin, label="Area", type="number")

    import_file(admin, "leads", [CONTACT_ROW | {"TIER": "gold", "Site Visit Dt": "31-Mar-27", "Area": "1,200"}])

    assert get_only_item(admin, "leads")["custom"] == {
        tier["id"]: "Gold",
        visit["id"]: "2027-03-31",
        area["id"]: "1200",
    }


def test_required_custom_field_must_be_filled(admin):
    field = create_custom_field(admin, required=True)

    assert list_problems(import_file(admin, "leads", [CONTACT_ROW])) == [(2, f"custom.{field['id']}", "required")]


def test_lead_takes_its_source_stage_and_follow_up(admin):
    import_file(
        admin, "leads", [CONTACT_ROW | {"Source": "IndiaMART", "Status": "Quote sent", "Follow up": "20/06/26"}]
    )

    lead = get_only_item(admin, "leads")
    assert pick_fields(lead, "source", "sourceName", "stage") == ("directory", "IndiaMART", "proposal")
    assert lead["nextFollowUp"] == "2026-06-20T05:30:00Z"


def test_lead_is_assigned_by_first_name_without_a_notification(server, admin):
    agent = server.add_member(admin, "agent", name="Vikram Joshi")

    import_file(admin, "leads", [CONTACT_ROW | {"Assigned To": "vikram"}])

    assert get_only_item(agent, "leads")["assigneeId"] == agent.user_id
    assert agent.get_json("notifications")["items"] == []


def test_unknown_agent_is_refused(admin):
    record = import_file(admin, "leads", [CONTACT_ROW | {"Agent": "Suresh"}])

    assert list_problems(record) == [(2, "agentId", "member_unknown")]
