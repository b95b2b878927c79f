from uuid import UUID

from triveni.activity.deletion import DeletionPolicy
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.companies.context import CompanyContext
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.records import CreateResult, apply_changes, find_replay, lock_record
from triveni.expenses.models import Expense
from triveni.expenses.postings import POSTED_FIELD_NAMES, build_expense_postings, calculate_input_credit
from triveni.expenses.schemas import ExpenseCreate, ExpenseUpdate
from triveni.expenses.visibility import select_visible_expenses
from triveni.ledger.service import post_transaction, reverse_postings
from triveni.records.models import RecordType


def describe_expense(expense: Expense) -> Subject:
    return Subject(RecordType.EXPENSE, expense.id, expense.category, expense.amount)


def check_gst_amount(expense: Expense) -> None:
    if expense.gst_amount >= expense.amount:
        raise InvalidInputError(
            {"gstAmount": FieldErrorCode.GST_AMOUNT_TOO_LARGE},
            f"gstAmount={expense.gst_amount} is not less than amount={expense.amount}",
        )


def post_expense(context: CompanyContext, expense: Expense) -> None:
    postings = build_expense_postings(context.company, expense)
    post_transaction(context, RecordType.EXPENSE, expense.id, expense.date, postings)


def reverse_expense(context: CompanyContext, expense: Expense) -> None:
    reverse_postings(context, RecordType.EXPENSE, expense.id)


def repost_expense(context: CompanyContext, expense: Expense) -> None:
    expense.input_credit = calculate_input_credit(context.company, expense)
    reverse_expense(context, expense)
    post_expense(context, expense)


def create_expense(context: CompanyContext, payload: ExpenseCreate) -> CreateResult[Expense]:
    if replay := find_replay(context, select_visible_expenses(context), payload.id):
        return replay
    expense = Expense(**payload.model_dump())
    check_gst_amount(expense)
    expense.input_credit = calculate_input_credit(context.company, expense)
    context.insert_record(expense)
    post_expense(context, expense)
    log_activity(context, Action.CREATED, describe_expense(expense))
    return CreateResult(expense)


def update_expense(context: CompanyContext, expense_id: UUID, payload: ExpenseUpdate) -> Expense:
    expense = lock_record(context, select_visible_expenses(context), expense_id)
    changes = apply_changes(expense, payload.model_dump(exclude_unset=True))
    check_gst_amount(expense)
    if changes.keys() & POSTED_FIELD_NAMES:
        repost_expense(context, expense)
    log_update(context, describe_expense(expense), changes)
    return expense


EXPENSE_DELETION = DeletionPolicy(
    model=Expense,
    select_rows=select_visible_expenses,
    describe=describe_expense,
    on_delete=reverse_expense,
    on_restore=repost_expense,
)
