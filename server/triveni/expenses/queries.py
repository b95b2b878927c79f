from uuid import UUID

from sqlalchemy import Select, func

from triveni.companies.context import CompanyContext
from triveni.core.money import ZERO
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import get_record
from triveni.core.text_search import match_search_text
from triveni.expenses.models import Expense
from triveni.expenses.schemas import DayTotal, ExpenseFilter, ExpenseQuery, ExpenseSort, ExpenseTotals
from triveni.expenses.visibility import select_visible_expenses

SORT_ORDERS = {
    ExpenseSort.NEWEST: SortOrder(Expense.date, Expense.created_at, Expense.id, descending=True),
    ExpenseSort.OLDEST: SortOrder(Expense.date, Expense.created_at, Expense.id),
}


def select_filtered_expenses(context: CompanyContext, query: ExpenseFilter) -> Select[Expense]:
    expenses = select_visible_expenses(context)
    if query.q:
        expenses = expenses.where(match_search_text(Expense.search_text, query.q))
    if query.category:
        expenses = expenses.where(func.lower(Expense.category).in_([name.lower() for name in query.category]))
    if query.start_date:
        expenses = expenses.where(Expense.date >= query.start_date)
    if query.end_date:
        expenses = expenses.where(Expense.date <= query.end_date)
    return expenses


def get_expense(context: CompanyContext, expense_id: UUID) -> Expense:
    return get_record(context, select_visible_expenses(context), expense_id)


def list_expenses(context: CompanyContext, query: ExpenseQuery) -> RowPage[Expense]:
    return fetch_page(context.session, select_filtered_expenses(context, query), SORT_ORDERS[query.sort], query)


def sum_expenses(context: CompanyContext, query: ExpenseFilter) -> ExpenseTotals:
    days = context.session.execute(
        select_filtered_expenses(context, query)
        .with_only_columns(
            Expense.date, func.sum(Expense.amount).label("amount"), func.sum(Expense.gst_amount).label("gst_amount")
        )
        .group_by(Expense.date)
        .order_by(Expense.date)
    ).all()
    return ExpenseTotals(
        amount=sum((day.amount for day in days), ZERO),
        gst_amount=sum((day.gst_amount for day in days), ZERO),
        days=[DayTotal.model_validate(day) for day in days],
    )
