from sqlalchemy import Select, select

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.expenses.models import Expense


def select_visible_expenses(context: CompanyContext, *, deleted: bool = False) -> Select[Expense]:
    expenses = select(Expense).where(Expense.company_id == context.company.id, Expense.match_deleted(deleted))
    if context.has_permission(Permission.EXPENSE_ACCESS_ALL):
        return expenses
    return expenses.where(Expense.created_by_id == context.user_id)
