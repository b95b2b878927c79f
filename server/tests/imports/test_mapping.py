import pytest

from tests.imports.builders import CONTACT_ROW, POLICY_ROW, finish_import, get_only_item, upload_file
from tests.support.member import read_field_errors, read_json
from triveni.imports.fields import FIELDS_BY_ENTITY
from triveni.imports.files.tables import describe_column
from triveni.imports.headers import suggest_mapping


def suggest_headers(entity, row):
    columns = [describe_column(header, [cell]) for header, cell in row.items()]
    return {key: columns[index].header for key, index in suggest_mapping(FIELDS_BY_ENTITY[entity], columns).items()}


@pytest.mark.parametrize(
    ("header", "key"),
    [
        ("Mobile No.", "phone"),
        ("मोबाइल नंबर", "phone"),
        ("Expiry Dt", "endDate"),
        ("DATE OF EXPIRY", "endDate"),
        ("policy_number", "policyNo"),
        ("Net Premum", "premium"),
        ("D.O.B.", "dob"),
    ],
)
def test_header_suggests_its_field(header, key):
    assert suggest_headers("policies", {header: "12"}) == {key: header}


@pytest.mark.parametrize("header", ["Nominee Name", "Agent Mobile", "OD Premium", "Row in your file"])
def test_header_of_something_else_suggests_nothing(header):
    assert suggest_headers("policies", {header: "12"}) == {}


def test_net_premium_is_preferred_to_gross():
    assert suggest_headers("policies", {"Gross Premium": "118", "Net Premium": "100"}) == {"premium": "Net Premium"}


@pytest.mark.parametrize(("cell", "key"), [("15", "commissionPct"), ("1500", "commissionAmount")])
def test_commission_column_is_a_rate_or_an_amount_by_its_values(cell, key):
    assert suggest_headers("policies", {"Commission": cell}) == {key: "Commission"}


def test_row_counter_is_not_a_serial_number():
    assert suggest_headers("assets", {"Serial No": "1", "Asset Tag": "PF3K92"}) == {"serial": "Asset Tag"}


def test_commit_takes_the_users_mapping(admin):
    record = upload_file(admin, "customers", [{"Who": "Rohan Mehta", "Reach": "9000000001"}])

    finish_import(admin, read_json(admin.post(f"imports/{record['id']}/commit", mapping={"name": 0, "phone": 1})))

    assert get_only_item(admin, "customers")["name"] == "Rohan Mehta"


def test_commit_needs_no_body(admin):
    record = upload_file(admin, "customers", [CONTACT_ROW])

    assert read_json(admin.request("POST", f"imports/{record['id']}/commit"))["status"] == "running"


@pytest.mark.parametrize(
    ("mapping", "expected"),
    [({"phone": 1}, {"mapping.name": "required"}), ({"name": 0, "phone": 2}, {"mapping.phone": "invalid"})],
)
def test_unusable_mapping_is_refused(admin, mapping, expected):
    record = upload_file(admin, "customers", [CONTACT_ROW])

    assert read_field_errors(admin.post(f"imports/{record['id']}/commit", mapping=mapping)) == expected


def test_preview_shows_the_outcome_and_creates_nothing(admin):
    record = upload_file(admin, "policies", [POLICY_ROW, POLICY_ROW, POLICY_ROW | {"Premium": "ten"}])

    read_json(admin.patch(f"imports/{record['id']}", options={"commissionPct": "12.5"}))
    preview = admin.get_json(f"imports/{record['id']}/preview")

    assert [row["outcome"] for row in preview["rows"]] == ["created", "skipped", "refused"]
    assert preview["rows"][0]["values"]["commissionPct"] == "12.50"
    assert admin.list_values("customers", "id") == []
