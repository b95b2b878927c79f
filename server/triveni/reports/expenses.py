from sqlalchemy import func

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.money import ZERO
from triveni.core.pagination import SortOrder, fetch_page
from triveni.expenses.models import Expense
from triveni.expenses.visibility import select_visible_expenses
from triveni.ledger.chart import get_expense_account
from triveni.records.models import RecordType
from triveni.reports.schemas import ReportQuery, ReportRow, ReportTable
from triveni.reports.tables import build_cells, build_column, build_figures, resolve_period

EXPENSE_COLUMNS = [
    build_column("date", "date", "section"),
    build_column("category", "term", "title"),
    build_column("particulars", "text"),
    build_column("supplier", "text"),
    build_column("gstin", "text", "export_only"),
    build_column("bill_number", "text", "export_only"),
    build_column("mode", "term", "footnote"),
    build_column("input_credit", "money", "export_only"),
    build_column("amount", "money", "amount"),
]
EXPENSE_DATE_ORDER = SortOrder(Expense.date, Expense.created_at, Expense.id)


def build_expense_report(context: CompanyContext, query: ReportQuery) -> ReportTable:
    context.require_permission(Permission.BOOKS_MANAGE)
    expenses = select_visible_expenses(context).where(Expense.date.between(*resolve_period(context, query)))
    category = func.lower(Expense.category)
    amount = func.sum(Expense.amount).label("amount")
    totals = expenses.with_only_columns(
        category.label("name"), amount, func.sum(Expense.input_credit).label("input_credit")
    )
    categories = context.session.execute(totals.group_by(category).order_by(amount.desc())).all()
    page = fetch_page(context.session, expenses, EXPENSE_DATE_ORDER, query)
    figures = {
        "spent": sum((row.amount for row in categories), ZERO),
        "input_credit": sum((row.input_credit for row in categories), ZERO),
    }
    return ReportTable(
        figures=build_figures(figures),
        breakdown=build_figures({get_expense_account(row.name): row.amount for row in categories}),
        columns=EXPENSE_COLUMNS,
        items=[build_expense_row(expense) for expense in page.items],
        next_cursor=page.next_cursor,
    )


def build_expense_row(expense: Expense) -> ReportRow:
    cells = build_cells(
        expense.date,
        get_expense_account(expense.category),
        expense.note,
        expense.supplier_name,
        expense.supplier_gstin,
        expense.bill_no,
        expense.mode,
        expense.input_credit or None,
        expense.amount,
    )
    return ReportRow(cells=cells, record_type=RecordType.EXPENSE, record_id=expense.id)
