"""Loads the invoices and credit notes of a GSTR-1 period in one shape."""

import datetime as dt
from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, select

from triveni.billing.gst import TaxGroup, parse_tax_groups
from triveni.billing.models import CreditNote, CreditNoteLine, Invoice, InvoiceLine, InvoiceStatus, Unit
from triveni.billing.visibility import select_visible_credit_notes, select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.core.errors import ConflictError, ErrorCode
from triveni.core.pagination import count_rows
from triveni.reports.tables import Period

MAX_DOCUMENT_COUNT = 30_000
# An inter-state invoice above this total, to an unregistered buyer, is reported by itself.
B2CL_THRESHOLD = Decimal(100_000)


class SupplyLine(NamedTuple):
    desc: str
    hsn_sac: str | None
    unit: Unit | None
    qty: Decimal
    gst_pct: Decimal
    amount: Decimal


@dataclass(frozen=True)
class Supply:
    """An invoice or a credit note. A credit note takes its buyer and its place of supply from its invoice."""

    number: str
    date: dt.date
    total: Decimal
    is_cancelled: bool
    buyer_name: str
    buyer_gstin: str | None
    place_of_supply: str
    is_intra_state: bool
    invoice_total: Decimal
    is_credit_note: bool
    tax_groups: list[TaxGroup]
    lines: list[SupplyLine]

    @property
    def sign(self) -> int:
        return -1 if self.is_credit_note else 1

    @property
    def sheet_name(self) -> str:
        """The sheet that reports the taxed lines."""
        if self.buyer_gstin:
            return "cdnr" if self.is_credit_note else "b2b,sez,de"
        if not self.is_intra_state and self.invoice_total > B2CL_THRESHOLD:
            return "cdnur" if self.is_credit_note else "b2cl"
        return "b2cs"


INVOICE_COLUMNS = (
    Invoice.buyer["name"].astext.label("buyer_name"),
    Invoice.buyer["gstin"].astext.label("buyer_gstin"),
    Invoice.place_of_supply,
    (Invoice.seller["state_code"].astext == Invoice.place_of_supply).label("is_intra_state"),
    Invoice.total.label("invoice_total"),
)


def load_supply_lines(
    context: CompanyContext, document_ids: Select[UUID], is_credit_note: bool
) -> dict[UUID, list[SupplyLine]]:
    model = CreditNoteLine if is_credit_note else InvoiceLine
    parent_id = CreditNoteLine.credit_note_id if is_credit_note else InvoiceLine.invoice_id
    statement = select(parent_id, model.desc, model.hsn_sac, model.unit, model.qty, model.gst_pct, model.amount)
    lines = defaultdict(list)
    for document_id, *values in context.session.execute(
        statement.where(parent_id.in_(document_ids)).order_by(model.line_index)
    ):
        lines[document_id].append(SupplyLine._make(values))
    return lines


def load_documents(context: CompanyContext, documents: Select[Any], *, is_credit_note: bool) -> list[Supply]:
    model = CreditNote if is_credit_note else Invoice
    is_cancelled = CreditNote.cancelled_at.is_not(None) if is_credit_note else Invoice.status == InvoiceStatus.CANCELLED
    document_ids = documents.with_only_columns(model.id)
    if count_rows(context.session, document_ids) > MAX_DOCUMENT_COUNT:
        raise ConflictError(ErrorCode.REPORT_TOO_LARGE, f"period exceeds max_document_count={MAX_DOCUMENT_COUNT}")
    statement = documents.with_only_columns(
        model.id,
        model.tax_groups,
        model.number,
        model.date,
        model.total,
        is_cancelled.label("is_cancelled"),
        *INVOICE_COLUMNS,
    )
    rows = context.session.execute(statement.order_by(model.date, model.number)).mappings().all()
    # Read after the documents, so that one issued between the two statements cannot lack its lines.
    lines = load_supply_lines(context, document_ids, is_credit_note)
    supplies = []
    for row in rows:
        fields: dict[str, Any] = dict(row) | {"tax_groups": parse_tax_groups(row["tax_groups"])}
        document_lines = lines[fields.pop("id")]
        supplies.append(Supply(**fields, lines=document_lines, is_credit_note=is_credit_note))
    return supplies


def load_supplies(context: CompanyContext, period: Period) -> list[Supply]:
    invoices = select_visible_invoices(context).where(
        Invoice.date.between(*period), Invoice.status != InvoiceStatus.DRAFT, ~Invoice.is_opening
    )
    notes = (
        select_visible_credit_notes(context).join(Invoice).where(CreditNote.date.between(*period), ~Invoice.is_opening)
    )
    return load_documents(context, invoices, is_credit_note=False) + load_documents(context, notes, is_credit_note=True)
