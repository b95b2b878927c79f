"""An account's ledger and a customer's statement: entries with a running balance."""

import datetime as dt
from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, null, select
from sqlalchemy.orm import aliased

from triveni.billing.models import Advance, CreditNote, Invoice, Payment
from triveni.billing.schemas import Party
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.money import ZERO
from triveni.core.pagination import SortOrder, fetch_page
from triveni.customers.service import get_customer
from triveni.expenses.models import Expense
from triveni.insurance.models import Commission, Policy
from triveni.ledger.chart import convert_to_balance, is_known_account
from triveni.ledger.models import Account, DailyTotal, Journal, LedgerEntry
from triveni.records.models import RecordType
from triveni.reports.schemas import ReportFigure, ReportQuery, ReportRow, ReportTable
from triveni.reports.tables import build_cells, build_column, build_figures, resolve_period

ENTRY_SORT_ORDER = SortOrder(LedgerEntry.date, LedgerEntry.id)
STATEMENT_ACCOUNTS = [Account.RECEIVABLES, Account.CUSTOMER_ADVANCES]
LEDGER_COLUMNS = [
    build_column("date", "date"),
    build_column("entry", "term", "title"),
    build_column("particulars", "text"),
    build_column("debit", "money", "amount"),
    build_column("credit", "money", "amount"),
    build_column("balance", "money", "footnote"),
]

# Each selects a source record's id, its reference and the other party's name.
SOURCE_SELECTS: dict[RecordType, Select[UUID, Any, Any]] = {
    RecordType.ADVANCE: select(Advance.id, Advance.ref, Advance.customer_name),
    RecordType.CREDIT_NOTE: select(CreditNote.id, CreditNote.number, Invoice.customer_name).join_from(
        CreditNote, Invoice
    ),
    RecordType.EXPENSE: select(Expense.id, func.coalesce(Expense.bill_no, Expense.note), Expense.supplier_name),
    RecordType.INVOICE: select(Invoice.id, Invoice.number, Invoice.customer_name),
    RecordType.COMMISSION: select(Commission.id, Policy.policy_no, Policy.insurer).join_from(Commission, Policy),
    RecordType.JOURNAL: select(Journal.id, Journal.note, null()),
    RecordType.PAYMENT: select(Payment.id, Payment.invoice_number, Payment.customer_name),
}


def load_particulars(context: CompanyContext, entries: Sequence[LedgerEntry], includes_party: bool) -> dict[UUID, str]:
    particulars = {}
    for source_type, sources in SOURCE_SELECTS.items():
        source_ids = {entry.source_id for entry in entries if entry.source_type == source_type}
        for source_id, reference, party_name in context.session.execute(
            sources.where(sources.selected_columns.id.in_(source_ids))
        ):
            particulars[source_id] = " · ".join(filter(None, [reference, party_name if includes_party else None]))
    return particulars


def load_policy_ids(context: CompanyContext, entries: Sequence[LedgerEntry]) -> dict[UUID, UUID]:
    """Map commission ids to policy ids. A commission has no screen, so its entries link to its policy."""
    commission_ids = {entry.source_id for entry in entries if entry.source_type == RecordType.COMMISSION}
    commissions = select(Commission.id, Commission.policy_id).where(Commission.id.in_(commission_ids))
    return {row.id: row.policy_id for row in context.session.execute(commissions)}


def sum_entries(context: CompanyContext, entries: Select[LedgerEntry], account: str) -> Decimal:
    net_debit = func.sum(LedgerEntry.debit) - func.sum(LedgerEntry.credit)
    return convert_to_balance(account, context.session.scalar(entries.with_only_columns(net_debit)) or ZERO)


def sum_account_before(context: CompanyContext, account: str, date: dt.date) -> Decimal:
    totals = select(func.sum(DailyTotal.net_debit)).filter_by(company_id=context.company.id, account=account)
    return convert_to_balance(account, context.session.scalar(totals.where(DailyTotal.date < date)) or ZERO)


def build_entry_table(
    context: CompanyContext, query: ReportQuery, entries: Select[LedgerEntry], account: str, party: Party | None = None
) -> ReportTable:
    """Balances are positive on the normal side of `account`. With no `party`, `entries` are all of the account's."""

    def sum_before(date: dt.date) -> Decimal:
        if party is None:
            return sum_account_before(context, account, date)
        return sum_entries(context, entries.where(LedgerEntry.date < date), account)

    period = resolve_period(context, query)
    page = fetch_page(context.session, entries.where(LedgerEntry.date.between(*period)), ENTRY_SORT_ORDER, query)
    opening_balance = sum_before(period.start_date)
    closing_balance = sum_before(period.end_date + dt.timedelta(days=1))
    balance = opening_balance
    if query.cursor:
        last_date, last_id = ENTRY_SORT_ORDER.decode_cursor(query.cursor)
        same_day_entries = entries.where(LedgerEntry.date == last_date, LedgerEntry.id <= last_id)
        balance = sum_before(last_date) + sum_entries(context, same_day_entries, account)
    particulars = load_particulars(context, page.items, includes_party=party is None)
    policy_ids = load_policy_ids(context, page.items)
    rows = []
    for entry in page.items:
        balance += convert_to_balance(account, entry.debit - entry.credit)
        cells = build_cells(
            entry.date,
            entry.source_type,
            particulars.get(entry.source_id),
            entry.debit or None,
            entry.credit or None,
            balance,
        )
        if policy_id := policy_ids.get(entry.source_id):
            rows.append(ReportRow(cells=cells, record_type=RecordType.POLICY, record_id=policy_id))
        else:
            rows.append(ReportRow(cells=cells, record_type=entry.source_type, record_id=entry.source_id))
    figures = build_figures({"opening_balance": opening_balance, "closing_balance": closing_balance})
    return ReportTable(party=party, figures=figures, columns=LEDGER_COLUMNS, items=rows, next_cursor=page.next_cursor)


def build_ledger(context: CompanyContext, query: ReportQuery) -> ReportTable:
    context.require_permission(Permission.BOOKS_MANAGE)
    if not query.account or not is_known_account(query.account):
        raise InvalidInputError({"account": FieldErrorCode.INVALID}, f"account={query.account} is not in the chart")
    entries = select(LedgerEntry).filter_by(company_id=context.company.id, account=query.account)
    return build_entry_table(context, query, entries, query.account)


def match_internal_transfer() -> ColumnElement[bool]:
    """Applying an advance moves money between the statement's own accounts, and does not change its balance."""
    other_entry = aliased(LedgerEntry)
    return (
        select(other_entry.id)
        .where(
            other_entry.source_id == LedgerEntry.source_id,
            other_entry.transaction_id == LedgerEntry.transaction_id,
            other_entry.account.in_(STATEMENT_ACCOUNTS),
            other_entry.debit == LedgerEntry.credit,
            other_entry.credit == LedgerEntry.debit,
        )
        .exists()
    )


def build_statement(context: CompanyContext, query: ReportQuery) -> ReportTable:
    """The balance is the customer's dues less their advances. Security deposits are stated separately."""
    if query.customer_id is None:
        raise InvalidInputError({"customerId": FieldErrorCode.REQUIRED}, "customerId is required for a statement")
    customer = get_customer(context, query.customer_id)
    customer_entries = select(LedgerEntry).filter_by(company_id=context.company.id, customer_id=customer.id)
    entries = customer_entries.where(LedgerEntry.account.in_(STATEMENT_ACCOUNTS), ~match_internal_transfer())
    table = build_entry_table(context, query, entries, Account.RECEIVABLES, Party.model_validate(customer))
    deposit_entries = customer_entries.where(
        LedgerEntry.account == Account.DEPOSITS, LedgerEntry.date <= resolve_period(context, query).end_date
    )
    if deposit_balance := sum_entries(context, deposit_entries, Account.DEPOSITS):
        table.figures.append(ReportFigure(term=Account.DEPOSITS, amount=deposit_balance))
    return table
