from typing import Literal

from triveni.companies.context import CompanyContext
from triveni.companies.mutations import BaseMutation
from triveni.expenses.schemas import ExpenseCreate, ExpenseUpdate
from triveni.expenses.service import create_expense, update_expense


class ExpenseCreateMutation(BaseMutation):
    type: Literal["expense.create"]
    payload: ExpenseCreate

    def apply_write(self, context: CompanyContext) -> int:
        return create_expense(context, self.add_record_id(self.payload)).status


class ExpenseUpdateMutation(BaseMutation):
    type: Literal["expense.update"]
    payload: ExpenseUpdate

    def apply_write(self, context: CompanyContext) -> int:
        update_expense(context, self.record_id, self.payload)
        return 200


ExpenseMutation = ExpenseCreateMutation | ExpenseUpdateMutation
