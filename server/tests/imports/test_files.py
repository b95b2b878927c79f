import datetime as dt
import io
import sys
import zipfile
from pathlib import Path

import pytest

from tests.imports.builders import (
    CONTACT_ROW,
    POLICY_ROW,
    build_xlsx,
    create_workbook,
    get_counts,
    get_only_item,
    import_file,
    list_problems,
    post_file,
    save_workbook,
    upload_file,
)
from tests.support.member import read_field_errors, read_json
from tests.support.records import pick_fields

HEADERS = ["Sr. No.", "NAME OF INSURED", "Mobile No.", "Policy #", "Insurance Co.", "type", "Expiry Dt", "Premium (₹)"]
CELLS = ["1", "सुनीता देशपांडे", "9000000005", "00104", "Go Digit", "MOTOR", "31-Mar-27", "₹1,25,000/-"]
TYPED_CELLS = [1, "सुनीता देशपांडे", 9000000005, "00104", "Go Digit", "Motor", dt.date(2027, 3, 31), 125000]


def join_rows(delimiter, cells=CELLS):
    return f"Renewals, March\r\n\r\n{delimiter.join(HEADERS)}\r\n{delimiter * 7}\r\n{delimiter.join(cells)}\r\n"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(join_rows(",", [f'"{cell}"' for cell in CELLS]).encode("utf-8-sig"), id="byte order mark"),
        pytest.param(join_rows(";").encode(), id="semicolons"),
        pytest.param(join_rows("\t").encode("utf-16"), id="tabs in UTF-16"),
        pytest.param(build_xlsx(Data=[["Renewals"], [], [None, *HEADERS], [], [None, *TYPED_CELLS]]), id="xlsx"),
        pytest.param(build_xlsx(Help=[["Fill in the next sheet"]], Data=[HEADERS, CELLS]), id="second sheet"),
        pytest.param((Path(__file__).parent / "samples/policies.xls").read_bytes(), id="xls"),
    ],
)
def test_file_as_people_save_it_gives_the_same_policy(admin, content):
    import_file(admin, "policies", content)

    policy = get_only_item(admin, "policies")
    assert pick_fields(policy, "customerName", "customerPhone") == ("सुनीता देशपांडे", "+919000000005")
    assert pick_fields(policy, "policyNo", "insurer", "type") == ("00104", "Go Digit", "motor")
    assert pick_fields(policy, "endDate", "premium") == ("2027-03-31", "125000.00")


@pytest.mark.parametrize(
    "content",
    [b"\nTitle\nName,Phone\n\nRohan,12\n", build_xlsx(A=[[], ["Title"], ["Name", "Phone"], [], ["Rohan", 12]])],
    ids=["csv", "xlsx"],
)
def test_row_number_is_the_one_that_excel_shows(admin, content):
    assert list_problems(import_file(admin, "customers", content)) == [(5, "phone", "phone_invalid")]


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252", "utf-16"])
def test_single_character_outside_ascii_is_kept(admin, encoding):
    import_file(admin, "customers", "Name,Phone\r\nD\u2019Souza,9000000001\r\n".encode(encoding))

    assert get_only_item(admin, "customers")["name"] == "D\u2019Souza"


@pytest.mark.parametrize(("options", "expected"), [({}, "2026-07-05"), ({"readsMonthFirst": True}, "2026-05-07")])
def test_option_decides_the_order_of_ambiguous_dates(admin, options, expected):
    import_file(admin, "policies", [POLICY_ROW | {"Expiry": "05/07/2026"}], **options)

    assert get_only_item(admin, "policies")["endDate"] == expected


def test_ambiguous_dates_follow_a_column_that_is_month_first(admin):
    import_file(admin, "policies", [POLICY_ROW | {"Start": "8/1/2025", "Expiry": "7/31/2026"}])

    assert get_only_item(admin, "policies")["startDate"] == "2025-08-01"


def test_policy_number_beyond_excels_precision_is_refused(admin):
    cells = [*TYPED_CELLS[:3], 1.23456789012345e19, *TYPED_CELLS[4:]]

    record = import_file(admin, "policies", build_xlsx(Data=[HEADERS, cells]))

    assert list_problems(record) == [(2, "policyNo", "number_destroyed")]


def test_merged_customer_cells_apply_to_each_of_their_rows(admin):
    workbook = create_workbook(
        Data=[[], [None, *HEADERS], [None, *TYPED_CELLS], [None, 2, None, None, "00105", *TYPED_CELLS[4:]]]
    )
    workbook["Data"].merge_cells("C3:C4")
    workbook["Data"].merge_cells("D3:D4")

    record = import_file(admin, "policies", save_workbook(workbook))

    assert (record["createdCount"], record["newCustomerCount"]) == (2, 1)


def test_repeated_header_and_total_are_listed_as_skipped(admin):
    record = import_file(admin, "customers", b"Name,Phone\nRohan,9000000001\nName,Phone\nTotal,\n")

    assert admin.list_values(f"imports/{record['id']}/rows", "rowNumber", outcome="skipped") == [3, 4]


def test_row_shifted_by_an_unquoted_comma_is_refused(admin):
    record = import_file(admin, "leads", b"Name,Phone,Budget\nRohan,9000000001,1,25,000\n")

    assert list_problems(record) == [(2, None, "extra_cells")]


def test_file_without_a_header_keeps_its_first_row(admin):
    record = upload_file(admin, "customers", b"Rohan,9000000001\nAnita,9000000002\n")

    assert (record["rowCount"], record["mapping"]) == (2, {})


def test_other_sheet_is_imported_without_another_upload(admin):
    content = build_xlsx(
        April=[["Name", "Phone"], ["Rohan", 9000000001]], May=[["Name", "Phone"], ["Anita", 9000000002]]
    )
    first = import_file(admin, "customers", content)

    second = read_json(admin.post(f"imports/{first['id']}/sheets", sheetName=first["otherSheetNames"][0]))

    assert (second["sheetName"], second["columns"][0]["samples"]) == ("May", ["Anita"])


def test_only_the_last_digits_of_an_aadhaar_number_are_kept(admin):
    record = import_file(admin, "customers", [{"Name": "Rohan", "Phone": "12", "Aadhar No": "2345 6789 0123"}])

    assert record["errors"][0]["cells"] == ["Rohan", "12", "XXXXXXXX0123"]


def test_invisible_characters_are_ignored(admin):
    record = import_file(admin, "customers", [CONTACT_ROW | {"Phone": "\u202a+91\xa090000 00001\u202c"}])

    assert get_counts(record) == (1, 0, 0)


@pytest.mark.parametrize(
    ("content", "code"),
    [
        pytest.param(b"Name,Phone\n", "sheet_empty", id="header only"),
        pytest.param(b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", "sheet_invalid", id="image"),
        pytest.param(b"<html><table></table></html>", "sheet_invalid", id="web page"),
        pytest.param(build_xlsx(Data=[HEADERS])[:-50], "sheet_invalid", id="truncated xlsx"),
        pytest.param(b"\xd0\xcf\x11\xe0" + bytes(600), "sheet_invalid", id="damaged xls"),
        pytest.param(b'Name,Phone\n"Rohan,1\nAnita,2\n', "sheet_quote_invalid", id="unclosed quote"),
        pytest.param(b"Name,Phone\n" + b"A,1\n" * 50_001, "too_many_rows", id="50,001 rows"),
        pytest.param((b"Name,Phone" + b",a" * 199 + b"\n") * 2, "sheet_too_large", id="201 columns"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(admin, content, code):
    assert read_field_errors(post_file(admin, "customers", content)) == {"file": code}


def test_workbook_that_unpacks_past_the_limit_is_refused(admin):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(151 * 1024 * 1024))

    assert read_field_errors(post_file(admin, "customers", output.getvalue())) == {"file": "sheet_too_large"}


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux limits the parser's memory")
@pytest.mark.parametrize("last_cell", ["CL1048576", "XFD1048576"])
def test_workbook_that_spans_millions_of_empty_cells_is_refused(admin, last_cell):
    workbook = create_workbook(Data=[["Name", "Phone"]])
    workbook["Data"][last_cell] = "x"

    assert read_field_errors(post_file(admin, "customers", save_workbook(workbook))) == {"file": "sheet_too_large"}
