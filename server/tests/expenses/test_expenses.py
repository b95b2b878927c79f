import pytest

from tests.support.member import read_field_errors
from tests.support.records import KARNATAKA_GSTIN, MAHARASHTRA_GSTIN, create_expense, get_balances, post_expense

TAX_BILL = {"gstAmount": "180", "supplierGstin": MAHARASHTRA_GSTIN, "billNo": "B-1"}
BALANCES_WITHOUT_CREDIT = {"expense:travel": "1180.00", "cash": "-1180.00"}


@pytest.fixture
def registered_admin(server):
    return server.create_company(gstin=MAHARASHTRA_GSTIN)


def test_bill_from_the_company_state_posts_input_cgst_and_sgst(registered_admin):
    create_expense(registered_admin, **TAX_BILL, mode="upi")

    assert get_balances(registered_admin) == {
        "expense:travel": "1000.00",
        "input_cgst": "90.00",
        "input_sgst": "90.00",
        "bank": "-1180.00",
    }


def test_bill_from_another_state_posts_input_igst(registered_admin):
    create_expense(registered_admin, **TAX_BILL | {"supplierGstin": KARNATAKA_GSTIN})

    assert get_balances(registered_admin)["input_igst"] == "180.00"


def test_odd_paisa_of_gst_stays_in_the_category(registered_admin):
    create_expense(registered_admin, **TAX_BILL | {"gstAmount": "180.01"})

    assert get_balances(registered_admin)["expense:travel"] == "1000.00"


@pytest.mark.parametrize("fields", [{"supplierGstin": None}, {"billNo": None}, {"claimsInputCredit": False}])
def test_ineligible_bill_gives_no_input_credit(registered_admin, fields):
    create_expense(registered_admin, **TAX_BILL | fields)

    assert get_balances(registered_admin) == BALANCES_WITHOUT_CREDIT


def test_company_without_gstin_gets_no_input_credit(admin):
    create_expense(admin, **TAX_BILL)

    assert get_balances(admin) == BALANCES_WITHOUT_CREDIT


def test_gst_amount_must_be_less_than_the_amount(admin):
    assert read_field_errors(post_expense(admin, gstAmount="1180")) == {"gstAmount": "gst_amount_too_large"}


def test_edits_replace_the_postings(admin):
    expense = create_expense(admin)

    admin.patch(f"expenses/{expense['id']}", amount="700")
    admin.patch(f"expenses/{expense['id']}", category="office", date="2026-06-01")

    assert get_balances(admin) == {"expense:office": "700.00", "cash": "-700.00"}


def test_totals_include_both_ends_of_the_date_range(admin):
    for date, amount in [
        ("2026-05-31", 1),
        ("2026-06-01", 10),
        ("2026-06-01", 20),
        ("2026-06-30", 100),
        ("2026-07-01", 1000),
    ]:
        create_expense(admin, date=date, amount=amount)

    totals = admin.get_json("expenses/totals", startDate="2026-06-01", endDate="2026-06-30")

    assert totals["amount"] == "130.00"
    assert totals["days"] == [{"date": "2026-06-01", "amount": "30.00"}, {"date": "2026-06-30", "amount": "100.00"}]


@pytest.mark.parametrize("query", [{"q": "toner"}, {"category": "office"}])
def test_list_filters_select_the_matching_expense(admin, query):
    create_expense(admin)
    create_expense(admin, category="Office", note="Paper and toner")

    assert admin.list_values("expenses", "category", **query) == ["Office"]
