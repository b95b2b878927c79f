import datetime as dt
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import func, select

from triveni.companies.book_lock import require_open_period
from triveni.companies.context import CompanyContext
from triveni.core.bulk_copy import copy_rows
from triveni.core.money import ZERO
from triveni.ledger.models import EntryAction, LedgerEntry
from triveni.records.models import RecordType


@dataclass(frozen=True)
class Posting:
    """A negative debit is stored as a credit, and the reverse."""

    account: str
    debit: Decimal = ZERO
    credit: Decimal = ZERO
    customer_id: UUID | None = None


@dataclass(frozen=True)
class Transaction:
    source_type: RecordType
    source_id: UUID
    date: dt.date
    postings: Iterable[Posting]
    action: EntryAction | None = None


def build_entry_rows(company_id: UUID, transaction: Transaction) -> list[dict[str, object]]:
    transaction_id = uuid4()
    return [
        {
            "company_id": company_id,
            "transaction_id": transaction_id,
            "date": transaction.date,
            "account": posting.account,
            "customer_id": posting.customer_id,
            "debit": max(posting.debit - posting.credit, ZERO),
            "credit": max(posting.credit - posting.debit, ZERO),
            "source_type": transaction.source_type,
            "source_id": transaction.source_id,
            "action": transaction.action,
        }
        for posting in transaction.postings
        if posting.debit != posting.credit
    ]


def post_transactions(context: CompanyContext, transactions: Sequence[Transaction]) -> None:
    """Every posting goes through here, so the lock date holds for all of them."""
    rows: list[dict[str, object]] = []
    for transaction in transactions:
        require_open_period(context.company, transaction.date)
        rows += build_entry_rows(context.company_id, transaction)
    # The balance trigger runs per statement, and COPY sends all rows in one.
    copy_rows(context.session, LedgerEntry, rows)


def post_transaction(
    context: CompanyContext, source_type: RecordType, source_id: UUID, date: dt.date, postings: Iterable[Posting]
) -> None:
    """Append one balanced transaction. Postings of zero are left out."""
    post_transactions(context, [Transaction(source_type, source_id, date, postings)])


def reverse_postings(context: CompanyContext, source_type: RecordType, source_id: UUID) -> None:
    """Append the entries that bring the source's effect to zero on every date that it posted to."""
    balances = context.session.execute(
        select(
            LedgerEntry.date,
            LedgerEntry.account,
            LedgerEntry.customer_id,
            func.sum(LedgerEntry.debit - LedgerEntry.credit),
        )
        .filter_by(company_id=context.company_id, source_type=source_type, source_id=source_id)
        .group_by(LedgerEntry.date, LedgerEntry.account, LedgerEntry.customer_id)
    )
    postings_by_date: dict[dt.date, list[Posting]] = defaultdict(list)
    for date, account, customer_id, net_debit in balances:
        if net_debit:
            postings_by_date[date].append(Posting(account, credit=net_debit, customer_id=customer_id))
    reversals = [
        Transaction(source_type, source_id, date, postings, EntryAction.REVERSED)
        for date, postings in postings_by_date.items()
    ]
    post_transactions(context, reversals)
