from tests.imports.builders import INVOICE_ROW, get_counts, get_only_item, import_file, list_problems
from tests.support.member import read_json
from tests.support.records import get_balances, pick_fields


def test_unpaid_invoice_is_receivable_and_not_income(admin):
    import_file(admin, "opening_invoices", [INVOICE_ROW | {"Amount": "11800"}])

    assert get_balances(admin) == {"receivables": "5000.00", "opening_equity": "-5000.00"}


def test_balance_is_calculated_from_total_and_paid(admin):
    import_file(admin, "opening_invoices", [INVOICE_ROW | {"Balance": "", "Amount": "11800", "Received": "1800"}])

    assert get_only_item(admin, "invoices")["total"] == "10000.00"


def test_blank_balance_does_not_become_the_whole_total(admin):
    record = import_file(admin, "opening_invoices", [INVOICE_ROW | {"Balance": "-", "Amount": "11800"}])

    assert list_problems(record) == [(2, "amount", "required")]


def test_paid_invoice_is_skipped(admin):
    assert get_counts(import_file(admin, "opening_invoices", [INVOICE_ROW | {"Balance": "0"}])) == (0, 1, 0)


def test_missing_dates_take_their_defaults(admin):
    import_file(admin, "opening_invoices", [INVOICE_ROW | {"Date": ""}], date="2026-03-31", dueDayCount=30)

    assert pick_fields(get_only_item(admin, "invoices"), "date", "dueDate") == ("2026-03-31", "2026-04-30")


def test_repeated_number_with_another_amount_is_refused(admin):
    record = import_file(admin, "opening_invoices", [INVOICE_ROW, INVOICE_ROW | {"Balance": "700"}])

    assert list_problems(record) == [(3, "number", "duplicate")]


def test_due_date_before_the_invoice_is_refused(admin):
    record = import_file(admin, "opening_invoices", [INVOICE_ROW | {"Due Date": "01/03/2026"}])

    assert list_problems(record) == [(2, "dueDate", "due_date_too_early")]


def test_invoice_in_a_locked_period_is_refused(admin):
    read_json(admin.patch("book-lock", lockedThroughDate="2026-03-31"))

    assert list_problems(import_file(admin, "opening_invoices", [INVOICE_ROW])) == [(2, "date", "books_locked")]
