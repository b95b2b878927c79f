"""The trial balance, the profit and loss statement and the balance sheet."""

import datetime as dt
from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import ColumnElement, func, select

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.money import ZERO
from triveni.ledger.chart import (
    AccountType,
    convert_to_balance,
    get_account_type,
    is_known_account,
    is_profit_and_loss_account,
    sort_accounts,
)
from triveni.ledger.models import DailyTotal
from triveni.reports.schemas import AccountBalance, BalanceSheet, ReportQuery, ReportRow, ReportTable
from triveni.reports.tables import build_cells, build_column, build_figures, resolve_period

PROFIT_TO_DATE = "profit_to_date"
BALANCE_COLUMNS = [build_column("account", "term", "title"), build_column("amount", "money", "amount")]
TRIAL_BALANCE_COLUMNS = [
    build_column("account", "term", "title"),
    build_column("debit", "money", "amount"),
    build_column("credit", "money", "amount"),
]


def sum_net_debits(context: CompanyContext, *conditions: ColumnElement[bool]) -> dict[str, Decimal]:
    """Return each account's debits less its credits in the chart's order, leaving out accounts at zero."""
    context.require_permission(Permission.BOOKS_MANAGE)
    rows = context.session.execute(
        select(DailyTotal.account, func.sum(DailyTotal.net_debit))
        .where(DailyTotal.company_id == context.company_id, *conditions)
        .group_by(DailyTotal.account)
    )
    net_debits = {account: net_debit for account, net_debit in rows if net_debit}
    return {account: net_debits[account] for account in sort_accounts(net_debits)}


def list_balances(context: CompanyContext, condition: ColumnElement[bool]) -> list[AccountBalance]:
    return [
        AccountBalance(account=account, type=get_account_type(account), balance=convert_to_balance(account, net_debit))
        for account, net_debit in sum_net_debits(context, condition).items()
    ]


def sum_balances(balances: Sequence[AccountBalance], account_type: AccountType) -> Decimal:
    return sum((item.balance for item in balances if item.type == account_type), ZERO)


def build_balance_rows(balances: Sequence[AccountBalance], *account_types: AccountType) -> list[ReportRow]:
    rows = []
    for account_type in account_types:
        rows += [
            ReportRow(
                cells=build_cells(item.account, item.balance),
                section=account_type,
                account=item.account if is_known_account(item.account) else None,
            )
            for item in balances
            if item.type == account_type
        ]
        total_cells = build_cells("total", sum_balances(balances, account_type))
        rows.append(ReportRow(cells=total_cells, section=account_type, is_total=True))
    return rows


def calculate_balance_sheet(context: CompanyContext, as_of: dt.date) -> BalanceSheet:
    balances = list_balances(context, DailyTotal.date <= as_of)
    accounts = [item for item in balances if not is_profit_and_loss_account(item.account)]
    if profit := sum_balances(balances, AccountType.INCOME) - sum_balances(balances, AccountType.EXPENSES):
        accounts.append(AccountBalance(account=PROFIT_TO_DATE, type=AccountType.EQUITY, balance=profit))
    return BalanceSheet(
        as_of=as_of,
        total_assets=sum_balances(accounts, AccountType.ASSETS),
        total_liabilities=sum_balances(accounts, AccountType.LIABILITIES),
        total_equity=sum_balances(accounts, AccountType.EQUITY),
        accounts=accounts,
    )


def build_balance_sheet(context: CompanyContext, query: ReportQuery) -> ReportTable:
    sheet = calculate_balance_sheet(context, resolve_period(context, query).end_date)
    totals = {"assets": sheet.total_assets, "liabilities": sheet.total_liabilities, "equity": sheet.total_equity}
    rows = build_balance_rows(sheet.accounts, AccountType.ASSETS, AccountType.LIABILITIES, AccountType.EQUITY)
    return ReportTable(
        figures=build_figures(totals), columns=BALANCE_COLUMNS, items=rows if sheet.accounts else [], next_cursor=None
    )


def build_profit_and_loss(context: CompanyContext, query: ReportQuery) -> ReportTable:
    balances = list_balances(context, DailyTotal.date.between(*resolve_period(context, query)))
    income, expenses = sum_balances(balances, AccountType.INCOME), sum_balances(balances, AccountType.EXPENSES)
    result_term = "net_profit" if income >= expenses else "net_loss"
    result = abs(income - expenses)
    rows = build_balance_rows(balances, AccountType.INCOME, AccountType.EXPENSES)
    rows.append(ReportRow(cells=build_cells(result_term, result), section="result", is_total=True))
    return ReportTable(
        figures=build_figures({"income": income, "expenses": expenses, result_term: result}),
        columns=BALANCE_COLUMNS,
        items=rows if any(is_profit_and_loss_account(item.account) for item in balances) else [],
        next_cursor=None,
    )


def build_trial_balance(context: CompanyContext, query: ReportQuery) -> ReportTable:
    """Income and expenses cover the period, with earlier profit on one row. Other accounts are cumulative."""
    period = resolve_period(context, query)
    net_debits = sum_net_debits(context, DailyTotal.date <= period.end_date)
    earlier_loss = ZERO
    for account, net_debit in sum_net_debits(context, DailyTotal.date < period.start_date).items():
        if is_profit_and_loss_account(account):
            net_debits[account] = net_debits.get(account, ZERO) - net_debit
            earlier_loss += net_debit
    rows = [
        ReportRow(
            cells=build_side_cells(account, net_debits[account]), section=get_account_type(account), account=account
        )
        for account in sort_accounts(net_debits)
        if net_debits[account]
    ]
    if earlier_loss:
        rows.append(
            ReportRow(cells=build_side_cells("profit_brought_forward", earlier_loss), section="earlier_periods")
        )
    amounts = [*net_debits.values(), earlier_loss]
    debit_total = sum((amount for amount in amounts if amount > 0), ZERO)
    credit_total = sum((-amount for amount in amounts if amount < 0), ZERO)
    if rows:
        total_cells = [build_side_cells("total_debit", debit_total), build_side_cells("total_credit", -credit_total)]
        rows += [ReportRow(cells=cells, section="total", is_total=True) for cells in total_cells]
    totals = {"total_debit": debit_total, "total_credit": credit_total}
    return ReportTable(figures=build_figures(totals), columns=TRIAL_BALANCE_COLUMNS, items=rows, next_cursor=None)


def build_side_cells(term: str, net_debit: Decimal) -> list[str | None]:
    return build_cells(term, net_debit, None) if net_debit > 0 else build_cells(term, None, -net_debit)
