"""Describes the records that ledger entries were posted from."""

from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, Text, cast, func, literal, null, select, union_all

from triveni.billing.models import Advance, CreditNote, Invoice, Payment
from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_ids
from triveni.expenses.models import Expense
from triveni.insurance.models import Commission, Policy
from triveni.ledger.models import Journal
from triveni.records.models import RecordType


class EntrySource(NamedTuple):
    term: str
    reference: str | None = None
    party_name: str | None = None
    # The record that the entry opens.
    record_type: RecordType | None = None
    record_id: UUID | None = None


def select_source(
    record_type: RecordType, record_id: SQLColumnExpression[UUID], *particulars: SQLColumnExpression[Any]
) -> Select[*tuple[Any, ...]]:
    return select(record_id, literal(record_type.value), *particulars, literal(record_type.value), record_id)


# Each selects a source's id, then the fields of `EntrySource`.
SOURCE_SELECTS: dict[RecordType, Select[*tuple[Any, ...]]] = {
    RecordType.INVOICE: select_source(RecordType.INVOICE, Invoice.id, Invoice.number, Invoice.customer_name),
    RecordType.PAYMENT: select_source(RecordType.PAYMENT, Payment.id, Payment.invoice_number, Payment.customer_name),
    RecordType.CREDIT_NOTE: select_source(
        RecordType.CREDIT_NOTE, CreditNote.id, CreditNote.number, Invoice.customer_name
    ).join_from(CreditNote, Invoice),
    RecordType.EXPENSE: select_source(
        RecordType.EXPENSE, Expense.id, func.coalesce(Expense.bill_no, Expense.note), Expense.supplier_name
    ),
    RecordType.JOURNAL: select_source(RecordType.JOURNAL, Journal.id, Journal.note, null()),
    RecordType.ADVANCE: select(
        Advance.id,
        cast(Advance.kind, Text),
        Advance.ref,
        Advance.customer_name,
        literal(RecordType.ADVANCE.value),
        Advance.id,
    ),
    # A commission has no screen, so its entries open its policy.
    RecordType.COMMISSION: select(
        Commission.id,
        literal(RecordType.COMMISSION.value),
        Policy.policy_no,
        Policy.insurer,
        literal(RecordType.POLICY.value),
        Policy.id,
    ).join_from(Commission, Policy),
}


def load_entry_sources(
    context: CompanyContext, references: Sequence[tuple[RecordType, UUID]]
) -> dict[UUID, EntrySource]:
    """A purged record, such as a deleted expense, keeps its entries and is absent from the result."""
    statements = []
    for source_type in sorted({source_type for source_type, _ in references}):
        sources = SOURCE_SELECTS[source_type]
        source_ids = {source_id for reference_type, source_id in references if reference_type == source_type}
        statements.append(sources.where(match_ids(sources.selected_columns[0], source_ids)))
    if not statements:
        return {}
    return {source_id: EntrySource(*fields) for source_id, *fields in context.session.execute(union_all(*statements))}
