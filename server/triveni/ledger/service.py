import datetime as dt
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import func, insert, select

from triveni.companies.context import CompanyContext
from triveni.core.money import ZERO
from triveni.ledger.models import LedgerEntry
from triveni.records.models import RecordType

# The balance trigger runs per statement. RETURNING and render_nulls make SQLAlchemy send all rows in one.
INSERT_ENTRIES = insert(LedgerEntry).returning(LedgerEntry.id).execution_options(render_nulls=True)


@dataclass(frozen=True)
class Posting:
    """A negative debit is stored as a credit, and the reverse."""

    account: str
    debit: Decimal = ZERO
    credit: Decimal = ZERO
    customer_id: UUID | None = None


def post_transaction(
    context: CompanyContext, source_type: RecordType, source_id: UUID, date: dt.date, postings: Iterable[Posting]
) -> None:
    """Append one balanced transaction. Postings of zero are left out."""
    transaction_id = uuid4()
    rows = [
        {
            "company_id": context.company.id,
            "transaction_id": transaction_id,
            "date": date,
            "account": posting.account,
            "customer_id": posting.customer_id,
            "debit": max(posting.debit - posting.credit, ZERO),
            "credit": max(posting.credit - posting.debit, ZERO),
            "source_type": source_type,
            "source_id": source_id,
        }
        for posting in postings
        if posting.debit != posting.credit
    ]
    if rows:
        context.session.execute(INSERT_ENTRIES, rows)


def reverse_postings(context: CompanyContext, source_type: RecordType, source_id: UUID) -> None:
    """Append the entries that bring the source's effect to zero on every date that it posted to."""
    balances = context.session.execute(
        select(
            LedgerEntry.date,
            LedgerEntry.account,
            LedgerEntry.customer_id,
            func.sum(LedgerEntry.debit - LedgerEntry.credit),
        )
        .filter_by(company_id=context.company.id, source_type=source_type, source_id=source_id)
        .group_by(LedgerEntry.date, LedgerEntry.account, LedgerEntry.customer_id)
    )
    postings_by_date: dict[dt.date, list[Posting]] = defaultdict(list)
    for date, account, customer_id, net_debit in balances:
        postings_by_date[date].append(Posting(account, credit=net_debit, customer_id=customer_id))
    for date, postings in postings_by_date.items():
        post_transaction(context, source_type, source_id, date, postings)
