import pytest

from tests.billing.builders import (
    post_journal,
)
from tests.reports.builders import get_figures, list_cells, list_second_page_cells
from tests.support.member import read_error, read_json
from tests.support.records import (
    KARNATAKA_GSTIN,
    MAHARASHTRA_GSTIN,
    build_line,
    create_customer,
    create_expense,
    issue_invoice,
    pick_fields,
    post_payment,
)
from triveni.reports.schemas import ReportName


def test_balance_sheet_counts_profit_up_to_its_date_as_equity(admin):
    issue_invoice(admin, date="2026-06-01")
    issue_invoice(admin, date="2026-06-02")

    sheet = admin.get_json("reports/balance-sheet", asOf="2026-06-01")

    assert pick_fields(sheet, "totalAssets", "totalLiabilities", "totalEquity") == ("1180.00", "180.00", "1000.00")


def test_expenses_above_income_are_a_net_loss(admin):
    issue_invoice(admin)
    create_expense(admin)

    assert get_figures(admin, "profit_and_loss") == {"income": "1000.00", "expenses": "1180.00", "net_loss": "180.00"}


def test_trial_balance_brings_earlier_profit_forward(admin):
    issue_invoice(admin, date="2026-03-31", lines=[build_line(gstPct="0")])

    assert list_cells(admin, "trial_balance") == [
        ["receivables", "1000.00", None],
        ["profit_brought_forward", None, "1000.00"],
        ["total_debit", "1000.00", None],
        ["total_credit", None, "1000.00"],
    ]


@pytest.mark.parametrize(
    ("due_date", "expected_bucket"),
    [
        ("2026-06-15", "not_yet_due"),
        ("2026-05-16", "1_to_30_days"),
        ("2026-05-15", "31_to_60_days"),
        ("2026-03-17", "61_to_90_days"),
        ("2026-03-16", "over_90_days"),
    ],
)
def test_dues_are_aged_from_the_due_date(admin, due_date, expected_bucket):
    issue_invoice(admin, date="2026-01-01", dueDate=due_date)

    assert get_figures(admin, "dues", "breakdown")[expected_bucket] == "1180.00"


def test_dues_are_paged_from_the_largest(admin):
    for rate in ("100", "300", "200"):
        issue_invoice(admin, lines=[build_line(rate=rate)])

    assert [cells[-1] for cells in list_second_page_cells(admin, "dues")] == ["236.00", "118.00"]


def test_gst_summary_sets_input_credit_against_output_tax(server):
    admin = server.create_company(gstin=MAHARASHTRA_GSTIN)
    issue_invoice(admin)
    create_expense(admin, gstAmount="50", supplierGstin=KARNATAKA_GSTIN, billNo="7")

    assert get_figures(admin, "gst_summary") == {"output_tax": "180.00", "input_credit": "50.00", "net_tax": "130.00"}


def test_paying_gst_does_not_reduce_the_periods_output_tax(admin):
    issue_invoice(admin)
    read_json(
        post_journal(admin, lines=[{"account": "output_cgst", "debit": "90"}, {"account": "bank", "credit": "90"}])
    )

    assert get_figures(admin, "gst_summary")["output_tax"] == "180.00"


def test_export_above_the_row_limit_is_refused_and_not_truncated(admin, monkeypatch):
    monkeypatch.setattr("triveni.reports.service.MAX_EXPORTED_ROW_COUNT", 1)
    create_expense(admin)
    create_expense(admin)

    assert read_error(admin.get("report-tables/expenses/export")) == (409, "report_too_large")


@pytest.mark.parametrize("name", ReportName)
def test_markup_stays_text_in_a_printed_report(admin, name):
    customer = create_customer(admin, name="<i>Asha")
    post_payment(admin, issue_invoice(admin, customerId=customer["id"]), "1")
    create_expense(admin, category="<i>")

    response = admin.get(f"report-tables/{name}/document", account="bank", customerId=customer["id"])

    assert response.status_code == 200
    assert "<i>" not in response.text
