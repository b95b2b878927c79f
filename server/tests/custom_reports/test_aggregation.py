import datetime as dt
from decimal import Decimal

import pytest

from tests.custom_reports.builders import get_values_by_key, list_groups, request_report
from tests.support.datasets import create_records_of_every_type
from tests.support.member import read_field_errors, read_json
from tests.support.records import (
    create_custom_field,
    create_customer,
    create_expense,
    create_lead,
    issue_invoice,
    pick_fields,
    post_payment,
)
from triveni.custom_reports import aggregation
from triveni.datasets.periods import resolve_period

EXPENSES_BY_CATEGORY = {"dataset": "expenses", "groupBy": "category", "aggregate": "sum", "valueField": "amount"}


def test_groups_are_sorted_by_value(admin):
    for category, amount in [("travel", "100.10"), ("travel", "200.20"), ("rent", "900")]:
        create_expense(admin, category=category, amount=amount)

    assert list_groups(admin, **EXPENSES_BY_CATEGORY) == [("rent", "900.00"), ("travel", "300.30")]


def test_average_ignores_records_without_a_value(admin):
    for value in ["100", "201", None]:
        create_lead(admin, value=value)

    assert list_groups(admin, aggregate="average", valueField="value") == [("new", "150.50")]


def test_overall_average_is_weighted_by_record(admin):
    for category, amount in [("travel", "100"), ("travel", "100"), ("rent", "700")]:
        create_expense(admin, category=category, amount=amount)

    assert read_json(request_report(admin, **EXPENSES_BY_CATEGORY | {"aggregate": "average"}))["value"] == "300.00"


def test_totals_include_groups_past_the_limit(admin, monkeypatch):
    monkeypatch.setattr(aggregation, "MAX_GROUP_COUNT", 1)
    create_expense(admin, category="travel", amount="100")
    create_expense(admin, category="rent", amount="700")

    result = read_json(request_report(admin, **EXPENSES_BY_CATEGORY))

    assert (len(result["groups"]), *pick_fields(result, "groupCount", "recordCount", "value")) == (1, 2, 2, "800.00")


def test_spellings_that_differ_in_case_form_one_group(admin):
    for city in ["Pune", "pune", None]:
        create_customer(admin, city=city)

    assert list_groups(admin, dataset="customers", groupBy="city") == [("Pune", "2"), (None, "1")]


def test_customers_with_the_same_name_form_separate_groups(admin):
    issue_invoice(admin)
    issue_invoice(admin)

    assert list_groups(admin, dataset="invoices", groupBy="customerId") == [("Sunita Deshpande", "1")] * 2


@pytest.mark.parametrize(("time", "expected_month"), [("2026-06-30T23:59", "2026-06"), ("2026-07-01T00:01", "2026-07")])
def test_months_and_periods_use_the_company_time_zone(server, admin, time, expected_month):
    server.clock.set_time(f"{time}+05:30")
    admin.refresh_session()
    create_lead(admin)

    assert get_values_by_key(admin, groupBy="createdAt", period="thisMonth") == {expected_month: "1"}


@pytest.mark.parametrize(
    ("field_type", "value", "expected_key"),
    [("text", "Gold", "gold"), ("select", "Gold", "gold"), ("number", "2.5", "2.5"), ("date", "2027-03-31", "2027-03")],
)
def test_grouping_by_a_custom_field(admin, field_type, value, expected_key):
    field = create_custom_field(admin, type=field_type, options=["Gold"])
    create_lead(admin, custom={field["id"]: value})
    create_lead(admin)

    assert get_values_by_key(admin, groupBy=field["id"]) == {expected_key: "1", "": "1"}


def test_sum_of_a_custom_number(admin):
    field = create_custom_field(admin, type="number")
    for value in ["2.5", "-1"]:
        create_lead(admin, custom={field["id"]: value})

    assert list_groups(admin, aggregate="sum", valueField=field["id"]) == [("new", "1.5")]


@pytest.mark.parametrize(
    ("selection", "expected_keys"),
    [
        ({"filters": ["category:is:food", "category:is:rent"]}, ["rent", "food"]),
        ({"filters": ["amount:min:200", "amount:max:200"]}, ["travel"]),
        ({"filters": ["category:is:food", "amount:min:200"]}, []),
        ({"startDate": "2026-05-31", "endDate": "2026-06-01"}, ["travel", "food"]),
        ({"period": "lastMonth"}, ["food"]),
    ],
)
def test_selection(admin, selection, expected_keys):
    create_expense(admin, category="food", amount="100", date="2026-05-31")
    create_expense(admin, category="travel", amount="200", date="2026-06-01")
    create_expense(admin, category="rent", amount="300", date="2026-06-02")

    assert list(get_values_by_key(admin, **EXPENSES_BY_CATEGORY, **selection)) == expected_keys


def test_reversed_payment_does_not_count(admin):
    invoice = issue_invoice(admin)
    read_json(post_payment(admin, invoice, "100"))
    read_json(admin.post(f"payments/{read_json(post_payment(admin, invoice, '200'))['id']}/reverse"))

    assert list_groups(admin, dataset="payments", groupBy="mode", aggregate="sum", valueField="amount") == [
        ("upi", "100.00")
    ]


@pytest.mark.parametrize(
    ("period", "expected_dates"),
    [
        ("thisMonth", ("2028-02-01", "2028-02-29")),
        ("lastMonth", ("2028-01-01", "2028-01-31")),
        ("thisQuarter", ("2028-01-01", "2028-03-31")),
        ("lastQuarter", ("2027-10-01", "2027-12-31")),
        ("thisFinancialYear", ("2027-04-01", "2028-03-31")),
        ("lastFinancialYear", ("2026-04-01", "2027-03-31")),
        ("last12Months", ("2027-03-01", "2028-02-29")),
    ],
)
def test_relative_periods(period, expected_dates):
    assert tuple(map(str, resolve_period(period, dt.date(2028, 2, 10)))) == expected_dates


@pytest.mark.parametrize(
    ("definition", "expected_errors"),
    [
        ({"groupBy": "unknown"}, {"groupBy": "invalid"}),
        ({"groupBy": "phone"}, {"groupBy": "invalid"}),
        ({"aggregate": "sum"}, {"valueField": "required"}),
        ({"aggregate": "sum", "valueField": "conversionRate"}, {"valueField": "invalid"}),
        ({"dateField": "stage"}, {"dateField": "invalid"}),
        ({"filters": ["value:min:NaN"]}, {"filters": "invalid"}),
        ({"filters": ["stage:min:1"]}, {"filters": "invalid"}),
        ({"startDate": "2026-02-01", "endDate": "2026-01-01"}, {"endDate": "end_date_too_early"}),
    ],
)
def test_invalid_definition_is_refused(admin, definition, expected_errors):
    assert read_field_errors(request_report(admin, **definition)) == expected_errors


def list_catalog_fields(member):
    return [
        (dataset["name"], field)
        for dataset in member.get_json("report-catalog")["datasets"]
        for field in dataset["fields"]
    ]


def test_every_group_of_every_field_opens_its_own_records(admin):
    create_records_of_every_type(admin)

    for dataset, field in list_catalog_fields(admin):
        if field["isGroupable"]:
            groups = read_json(request_report(admin, dataset=dataset, groupBy=field["key"]))["groups"]
            assert groups, (dataset, field)
            for group in groups:
                ids = admin.list_values(
                    "report-records", "id", dataset=dataset, filters=f"{field['key']}:is:{group['key']}"
                )
                assert len(ids) == group["recordCount"], (dataset, field, group)


def test_every_sum_equals_the_sum_of_its_records(admin):
    create_records_of_every_type(admin)

    for dataset, field in list_catalog_fields(admin):
        if field["type"] in ("money", "number"):
            selection = {"dataset": dataset, "valueField": field["key"]}
            group_by = next(
                other["key"] for name, other in list_catalog_fields(admin) if name == dataset and other["isGroupable"]
            )
            total = read_json(request_report(admin, groupBy=group_by, aggregate="sum", **selection))["value"]
            values = admin.list_values("report-records", "value", **selection)
            assert Decimal(total) == sum(Decimal(value or 0) for value in values), selection


def test_records_are_paged(admin):
    for date in ["2026-06-01", "2026-06-02", "2026-06-03"]:
        create_expense(admin, date=date)
    cursor = admin.get_json("report-records", dataset="expenses", limit=2)["nextCursor"]

    assert admin.list_values("report-records", "date", dataset="expenses", cursor=cursor) == ["2026-06-01"]
