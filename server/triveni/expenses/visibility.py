from sqlalchemy import Select

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.records import select_company_rows
from triveni.expenses.models import Expense


def select_visible_expenses(context: CompanyContext, *, deleted: bool = False) -> Select[Expense]:
    expenses = select_company_rows(Expense, context.company_id, deleted)
    if context.has_permission(Permission.EXPENSE_ACCESS_ALL):
        return expenses
    return expenses.where(Expense.created_by_id == context.user_id)
