from uuid import UUID

from sqlalchemy import delete

from tests.billing.builders import create_credit_note, post_advance, post_application, post_refund
from tests.reports.builders import get_figures, list_cells, list_second_page_cells
from tests.support.member import read_json
from tests.support.records import create_expense, issue_invoice, post_payment
from triveni.expenses.models import Expense


def list_entry_terms(member, account):
    return [cells[1] for cells in list_cells(member, "ledger", account=account)]


def test_running_balance_continues_across_pages_from_the_opening_balance(admin):
    for date in ("2026-03-01", "2026-05-01", "2026-05-01"):
        issue_invoice(admin, date=date)

    assert list_second_page_cells(admin, "ledger", account="receivables") == [
        ["2026-05-01", "invoice", "INV/26-27/0002 · Sunita Deshpande", "1180.00", None, "3540.00"]
    ]


def test_ledger_row_links_to_its_source(admin):
    expense = create_expense(admin)

    assert admin.list_values("report-tables/ledger", "recordId", account="cash") == [expense["id"]]


def test_statement_counts_an_applied_advance_once(admin):
    invoice = issue_invoice(admin)
    read_json(post_application(admin, read_json(post_advance(admin, invoice["customerId"])), invoice, "500"))

    assert [cells[-1] for cells in list_cells(admin, "statement", customerId=invoice["customerId"])] == [
        "1180.00",
        "680.00",
    ]


def test_income_ledger_closes_at_the_periods_income(admin):
    issue_invoice(admin, date="2026-03-31")
    issue_invoice(admin)

    assert get_figures(admin, "ledger", account="sales") == {"opening_balance": "0.00", "closing_balance": "1000.00"}


def test_entries_of_a_deposit_name_what_happened_to_it(admin):
    invoice = issue_invoice(admin)
    deposit = read_json(post_advance(admin, invoice["customerId"], kind="deposit"))
    [application] = read_json(post_application(admin, deposit, invoice, "100"))["allocations"]
    post_refund(admin, deposit, "100")
    admin.post(f"advance-allocations/{application['id']}/reverse")

    assert list_entry_terms(admin, "deposits") == ["deposit", "deposit_applied", "deposit_refunded", "deposit_restored"]


def test_reversing_entry_is_named_as_one(admin):
    payment = read_json(post_payment(admin, issue_invoice(admin), "100"))

    admin.post(f"payments/{payment['id']}/reverse")

    assert list_entry_terms(admin, "bank") == ["payment", "payment_reversed"]


def test_entries_of_a_purged_expense_stay_without_a_link(server, admin):
    expense = create_expense(admin)
    admin.delete(f"expenses/{expense['id']}")

    server.execute_statement(delete(Expense).filter_by(id=UUID(expense["id"])).returning(Expense.id))

    assert admin.list_values("report-tables/ledger", "recordId", account="cash") == [None, None]


def test_statement_has_one_row_for_a_credit_note_with_an_excess(admin):
    invoice = issue_invoice(admin)
    post_payment(admin, invoice, "1000")

    create_credit_note(admin, invoice, "500")

    assert list_cells(admin, "statement", customerId=invoice["customerId"])[2:] == [
        ["2026-06-15", "credit_note", "CN/26-27/0001", None, "590.00", "-410.00"]
    ]


def test_statement_balance_continues_on_its_second_page(admin):
    invoice = issue_invoice(admin)
    post_payment(admin, invoice, "1000")

    assert [cells[-1] for cells in list_second_page_cells(admin, "statement", customerId=invoice["customerId"])] == [
        "180.00"
    ]


def test_statement_reconciles_its_balance_with_the_dues(admin):
    customer_id = issue_invoice(admin)["customerId"]
    post_advance(admin, customer_id)

    assert get_figures(admin, "statement", "breakdown", customerId=customer_id) == {
        "unpaid_invoices": "1180.00",
        "less_advances": "500.00",
    }
