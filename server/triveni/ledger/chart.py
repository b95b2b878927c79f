"""The chart of accounts."""

from collections.abc import Iterable
from decimal import Decimal
from enum import StrEnum, auto

from triveni.core.money import ZERO
from triveni.ledger.models import Account

EXPENSE_ACCOUNT_PREFIX = "expense:"


class AccountType(StrEnum):
    ASSETS = auto()
    LIABILITIES = auto()
    EQUITY = auto()
    INCOME = auto()
    EXPENSES = auto()


ACCOUNTS_BY_TYPE = {
    AccountType.ASSETS: [
        Account.CASH,
        Account.BANK,
        Account.RECEIVABLES,
        Account.TDS_RECEIVABLE,
        Account.INPUT_CGST,
        Account.INPUT_SGST,
        Account.INPUT_IGST,
        Account.FIXED_ASSETS,
    ],
    AccountType.LIABILITIES: [
        Account.OUTPUT_CGST,
        Account.OUTPUT_SGST,
        Account.OUTPUT_IGST,
        Account.CUSTOMER_ADVANCES,
        Account.DEPOSITS,
        Account.PAYABLES,
        Account.LOANS,
    ],
    AccountType.EQUITY: [Account.CAPITAL, Account.DRAWINGS, Account.OPENING_EQUITY],
    AccountType.INCOME: [
        Account.SALES,
        Account.RENTAL_INCOME,
        Account.COMMISSION_INCOME,
        Account.OTHER_INCOME,
        Account.ROUND_OFF,
    ],
    AccountType.EXPENSES: [Account.DEPRECIATION],
}
TYPES_BY_ACCOUNT: dict[str, AccountType] = {
    account: account_type for account_type, accounts in ACCOUNTS_BY_TYPE.items() for account in accounts
}

# Each of these equals the sum of its records, so only those records may post to it.
CUSTOMER_ACCOUNTS = {Account.RECEIVABLES, Account.CUSTOMER_ADVANCES, Account.DEPOSITS}


def get_expense_account(category: str) -> str:
    return EXPENSE_ACCOUNT_PREFIX + category.lower()


def is_known_account(account: str) -> bool:
    return account in TYPES_BY_ACCOUNT or (
        account.startswith(EXPENSE_ACCOUNT_PREFIX) and account != EXPENSE_ACCOUNT_PREFIX
    )


def get_account_type(account: str) -> AccountType:
    return AccountType.EXPENSES if account.startswith(EXPENSE_ACCOUNT_PREFIX) else TYPES_BY_ACCOUNT[account]


def is_profit_and_loss_account(account: str) -> bool:
    return get_account_type(account) in (AccountType.INCOME, AccountType.EXPENSES)


def convert_to_balance(account: str, net_debit: Decimal) -> Decimal:
    """A balance is positive on the account's normal side: debit for assets and expenses, otherwise credit."""
    return net_debit if get_account_type(account) in (AccountType.ASSETS, AccountType.EXPENSES) else ZERO - net_debit


def sort_accounts(accounts: Iterable[str]) -> list[str]:
    """Return the fixed accounts in the chart's order, then the expense categories by name."""
    names = set(accounts)
    return [account for account in TYPES_BY_ACCOUNT if account in names] + sorted(names - TYPES_BY_ACCOUNT.keys())
