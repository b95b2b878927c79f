"""An account's ledger and a customer's statement: entries with a running balance."""

import datetime as dt
from collections.abc import Callable
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Subquery, func, select

from triveni.billing.schemas import Party
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.money import ZERO
from triveni.core.pagination import build_page, select_page
from triveni.customers.service import get_customer
from triveni.ledger.chart import convert_to_balance, is_known_account, is_profit_and_loss_account
from triveni.ledger.models import Account, DailyTotal, LedgerEntry
from triveni.reports.entry_sources import EntrySource, load_entry_sources
from triveni.reports.schemas import ReportQuery, ReportRow, ReportTable
from triveni.reports.tables import build_cells, build_column, build_figures, build_sort_order, resolve_period

NET_DEBIT = LedgerEntry.debit - LedgerEntry.credit
TRANSACTION_COLUMNS = (LedgerEntry.date, LedgerEntry.source_type, LedgerEntry.source_id, LedgerEntry.action)
STATEMENT_ACCOUNTS = [Account.RECEIVABLES, Account.CUSTOMER_ADVANCES]
LEDGER_COLUMNS = [
    build_column("date", "date", "section"),
    build_column("entry", "term", "title"),
    build_column("particulars", "text"),
    build_column("debit", "money", "amount"),
    build_column("credit", "money", "amount"),
    build_column("balance", "money", "footnote"),
]


def sum_entries(context: CompanyContext, entries: Subquery, *conditions: ColumnElement[bool]) -> Decimal:
    return context.session.scalar(select(func.sum(entries.c.net_debit)).where(*conditions)) or ZERO


def build_entry_row(entry: Any, source: EntrySource, balance: Decimal, *, includes_party: bool) -> ReportRow:
    cells = build_cells(
        entry.date,
        f"{source.term}_{entry.action}" if entry.action else source.term,
        " · ".join(filter(None, [source.reference, source.party_name if includes_party else None])),
        entry.net_debit if entry.net_debit > 0 else None,
        -entry.net_debit if entry.net_debit < 0 else None,
        balance,
    )
    return ReportRow(cells=cells, record_type=source.record_type, record_id=source.record_id)


def build_entry_table(
    context: CompanyContext,
    query: ReportQuery,
    account: str,
    entries: Subquery,
    sum_before: Callable[[dt.date], Decimal],
    party: Party | None = None,
) -> ReportTable:
    """`sum_before` returns the net debit brought forward to a date. Balances take the sign of `account`."""
    period = resolve_period(context, query)
    order = build_sort_order(entries, "date", "id")
    statement = select_page(select(entries).where(entries.c.date.between(*period)), order, query)
    page = build_page(context.session.execute(statement).all(), order, query)
    net_debit = sum_before(period.start_date)
    balances = {
        "opening_balance": convert_to_balance(account, net_debit),
        "closing_balance": convert_to_balance(account, sum_before(period.end_date + dt.timedelta(days=1))),
    }
    if query.cursor:
        last_date, last_id = order.decode_cursor(query.cursor)
        same_day_total = sum_entries(context, entries, entries.c.date == last_date, entries.c.id <= last_id)
        net_debit = sum_before(last_date) + same_day_total
    sources = load_entry_sources(context, [(entry.source_type, entry.source_id) for entry in page.items])
    rows = []
    for entry in page.items:
        net_debit += entry.net_debit
        balance = convert_to_balance(account, net_debit)
        source = sources.get(entry.source_id, EntrySource(entry.source_type))
        rows.append(build_entry_row(entry, source, balance, includes_party=party is None))
    return ReportTable(
        party=party, figures=build_figures(balances), columns=LEDGER_COLUMNS, items=rows, next_cursor=page.next_cursor
    )


def build_ledger(context: CompanyContext, query: ReportQuery) -> ReportTable:
    """An income or expense account opens the period at zero, so it closes at its figure in profit and loss."""
    context.require_permission(Permission.BOOKS_MANAGE)
    account = query.account
    if not account or not is_known_account(account):
        raise InvalidInputError({"account": FieldErrorCode.INVALID}, f"account={account} is not in the chart")
    entries = select(LedgerEntry.id, *TRANSACTION_COLUMNS, NET_DEBIT.label("net_debit")).where(
        LedgerEntry.company_id == context.company_id, LedgerEntry.account == account
    )
    total = select(func.sum(DailyTotal.net_debit)).filter_by(company_id=context.company_id, account=account)
    if is_profit_and_loss_account(account):
        total = total.where(DailyTotal.date >= resolve_period(context, query).start_date)

    def sum_before(date: dt.date) -> Decimal:
        return context.session.scalar(total.where(DailyTotal.date < date)) or ZERO

    return build_entry_table(context, query, account, entries.subquery(), sum_before)


def build_statement(context: CompanyContext, query: ReportQuery) -> ReportTable:
    """The balance is the customer's dues less their advances. Security deposits are stated separately."""
    if query.customer_id is None:
        raise InvalidInputError({"customerId": FieldErrorCode.REQUIRED}, "customerId is required for a statement")
    customer = get_customer(context, query.customer_id)
    is_customer_entry = (LedgerEntry.company_id == context.company_id) & (LedgerEntry.customer_id == customer.id)
    # One row per transaction. Applying an advance moves money between the two accounts, and sums to zero.
    entries = (
        select(func.min(LedgerEntry.id).label("id"), *TRANSACTION_COLUMNS, func.sum(NET_DEBIT).label("net_debit"))
        .where(is_customer_entry, LedgerEntry.account.in_(STATEMENT_ACCOUNTS))
        .group_by(LedgerEntry.transaction_id, *TRANSACTION_COLUMNS)
        .having(func.sum(NET_DEBIT) != 0)
        .subquery()
    )

    def sum_before(date: dt.date) -> Decimal:
        return sum_entries(context, entries, entries.c.date < date)

    table = build_entry_table(context, query, Account.RECEIVABLES, entries, sum_before, Party.model_validate(customer))
    net_debits = context.session.execute(
        select(LedgerEntry.account, func.sum(NET_DEBIT))
        .where(is_customer_entry, LedgerEntry.date <= resolve_period(context, query).end_date)
        .group_by(LedgerEntry.account)
    )
    balances = {account: convert_to_balance(account, net_debit) for account, net_debit in net_debits if net_debit}
    if Account.DEPOSITS in balances:
        table.figures += build_figures({Account.DEPOSITS: balances[Account.DEPOSITS]})
    if advance_balance := balances.get(Account.CUSTOMER_ADVANCES):
        # Reconciles the closing balance with the dues, which count only invoices.
        parts = {"unpaid_invoices": balances.get(Account.RECEIVABLES, ZERO), "less_advances": advance_balance}
        table.breakdown = build_figures(parts)
    return table
