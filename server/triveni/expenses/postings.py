"""How an expense is split between its category and input tax credit."""

from decimal import ROUND_DOWN, Decimal

from triveni.companies.models import Company
from triveni.core.money import PAISA, ZERO
from triveni.expenses.models import Expense
from triveni.ledger.chart import get_expense_account
from triveni.ledger.models import Account
from triveni.ledger.service import Posting

# A change to any other field leaves the ledger as it is.
POSTED_FIELD_NAMES = {
    "category",
    "amount",
    "gst_amount",
    "date",
    "mode",
    "supplier_gstin",
    "bill_no",
    "claims_input_credit",
}


def build_input_tax_postings(company: Company, expense: Expense) -> list[Posting]:
    if not (company.gstin and expense.supplier_gstin and expense.bill_no and expense.claims_input_credit):
        return []
    if expense.supplier_gstin[:2] != company.state_code:
        return [Posting(Account.INPUT_IGST, debit=expense.gst_amount)]
    # CGST always equals SGST, so an odd paisa stays in the category.
    half_tax = (expense.gst_amount / 2).quantize(PAISA, ROUND_DOWN)
    return [Posting(Account.INPUT_CGST, debit=half_tax), Posting(Account.INPUT_SGST, debit=half_tax)]


def calculate_input_credit(company: Company, expense: Expense) -> Decimal:
    return sum((posting.debit for posting in build_input_tax_postings(company, expense)), ZERO)


def build_expense_postings(company: Company, expense: Expense) -> list[Posting]:
    return [
        Posting(get_expense_account(expense.category), debit=expense.amount - calculate_input_credit(company, expense)),
        *build_input_tax_postings(company, expense),
        Posting(expense.mode.account, credit=expense.amount),
    ]
