import datetime as dt

import pytest

from tests.exports.builders import export_rows
from tests.support.datasets import create_records_of_every_type
from tests.support.member import read_field_errors, read_json
from tests.support.records import create_custom_field, create_lead, issue_invoice, post_payment
from triveni.exports.list_sources import LIST_SOURCES

# kind: the list's path, a query, and the number of records of `create_records_of_every_type` that it selects.
LIST_CASES = {
    "leads": ("leads", {"stage": ["new"]}, 1),
    "customers": ("customers", {"sort": "newest"}, 8),
    "policies": ("policies", {"type": ["motor"]}, 2),
    "renewals": ("renewals", {"group": ["expired"]}, 1),
    "premiums_due": ("premiums-due", {}, 1),
    "claims": ("claims", {"status": ["filed"]}, 1),
    "assets": ("assets", {"status": ["rented"]}, 1),
    "challans": ("challans", {"status": ["open"]}, 1),
    "invoices": ("invoices", {"status": ["draft", "partial"]}, 2),
    "quotes": ("invoices", {"kind": "quote"}, 1),
    "payments": ("payments", {"startDate": "2026-06-01"}, 1),
    "expenses": ("expenses", {"category": ["travel"]}, 1),
    "tasks": ("tasks", {"done": False}, 1),
    "tickets": ("tickets", {"status": ["open"]}, 1),
}


def test_every_export_has_as_many_rows_as_its_list(admin):
    create_records_of_every_type(admin)

    for kind in LIST_SOURCES:
        path, query, expected_count = LIST_CASES[kind]
        assert (
            len(export_rows(admin, kind, query=query)) == len(admin.list_values(path, "id", **query)) == expected_count
        ), kind


def test_every_export_applies_the_search(admin):
    create_records_of_every_type(admin)

    assert [kind for kind in LIST_SOURCES if export_rows(admin, kind, query={"q": "no such text"})] == []


def test_export_keeps_the_order_and_ignores_the_page_size(admin):
    for name in ["Bela", "Anil", "Chitra"]:
        create_lead(admin, name=name)

    assert [row["name"] for row in export_rows(admin, "leads", query={"sort": "name", "limit": 1})] == [
        "Anil",
        "Bela",
        "Chitra",
    ]


def test_custom_fields_are_columns_and_filters(admin):
    field = create_custom_field(admin, label="Seats", type="number")
    create_lead(admin, custom={field["id"]: "12"})
    create_lead(admin, custom={field["id"]: "3"})

    assert [row["Seats"] for row in export_rows(admin, "leads", query={"custom": [f"{field['id']}:12"]})] == [12]


def test_labels_translate_titles_and_values(admin):
    create_lead(admin)

    [row] = export_rows(admin, "leads", labels={"stage": {"title": "स्टेज", "values": {"new": "नई"}}})

    assert row["स्टेज"] == "नई"


def test_members_are_named(admin):
    create_lead(admin, assigneeId=admin.user_id)

    assert export_rows(admin, "leads")[0]["assigneeId"] == "Asha Kulkarni"


def test_times_are_in_the_company_time_zone(admin):
    create_lead(admin)

    assert export_rows(admin, "leads")[0]["createdAt"] == dt.datetime.fromisoformat("2026-06-15T10:00")


def test_reversed_payment_is_marked(admin):
    payment = read_json(post_payment(admin, issue_invoice(admin), "100"))
    read_json(admin.post(f"payments/{payment['id']}/reverse"))

    assert export_rows(admin, "payments")[0]["reversedAt"].date() == dt.date(2026, 6, 15)


def test_export_of_a_report_group(admin):
    create_lead(admin, name="Anil", source="facebook")
    create_lead(admin, name="Bela")

    rows = export_rows(admin, "report_records", query={"dataset": "leads", "filters": ["source:is:facebook"]})

    assert [row["name"] for row in rows] == ["Anil"]


@pytest.mark.parametrize(
    ("kind", "query", "expected_path"),
    [("leads", {"stage": ["unknown"]}, "query.stage.0"), ("report_records", {}, "query.dataset")],
)
def test_invalid_query_is_refused_before_the_job(admin, kind, query, expected_path):
    assert read_field_errors(admin.post("exports", kind=kind, query=query)) == {expected_path: "invalid"}
