"""Sums the lines of a period's invoices and credit notes. One statement serves every sheet, so they always agree."""

import datetime as dt
from decimal import Decimal
from typing import Any, NamedTuple

from sqlalchemy import Numeric, Select, case, column, func, literal, select, union_all

from triveni.billing.models import (
    ISSUED_STATUSES,
    CreditNote,
    CreditNoteLine,
    Invoice,
    InvoiceLine,
    Unit,
)
from triveni.billing.proration import prorate_over_rows
from triveni.billing.visibility import select_visible_credit_notes, select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.core.errors import ConflictError, ErrorCode
from triveni.reports.tables import Period

MAX_SUPPLY_COUNT = 50_000
# An inter-state invoice above this total, to an unregistered buyer, is reported by itself.
B2CL_THRESHOLD = Decimal(100_000)

BUYER_GSTIN = Invoice.buyer["gstin"].astext
IS_INTRA_STATE = Invoice.seller["state_code"].astext == Invoice.place_of_supply
IS_ITEMIZED = BUYER_GSTIN.is_not(None) | (~IS_INTRA_STATE & (Invoice.total > B2CL_THRESHOLD))


class Supply(NamedTuple):
    """The sum of the lines that share every field up to `gst_pct`. A credit note's amounts are negative."""

    # These four are None for the documents that `b2cs` reports in total.
    number: str | None
    date: dt.date | None
    total: Decimal | None
    buyer_name: str | None
    buyer_gstin: str | None
    is_credit_note: bool
    place_of_supply: str
    is_intra_state: bool
    hsn_sac: str | None
    unit: Unit | None
    gst_pct: Decimal
    desc: str
    line_count: int
    qty: Decimal
    taxable: Decimal
    # CGST, which equals SGST, within the state. Otherwise IGST.
    component_tax: Decimal

    @property
    def sheet_name(self) -> str:
        if not self.gst_pct:
            return "exemp"
        if self.number is None:
            return "b2cs"
        if self.buyer_gstin:
            return "cdnr" if self.is_credit_note else "b2b,sez,de"
        return "cdnur" if self.is_credit_note else "b2cl"


def select_lines(documents: Select[Any], *, is_credit_note: bool) -> Select[*tuple[Any, ...]]:
    """A credit note takes its buyer and its place of supply from its invoice."""
    document = CreditNote if is_credit_note else Invoice
    line = CreditNoteLine if is_credit_note else InvoiceLine
    sign = -1 if is_credit_note else 1
    tax_groups = (
        func.jsonb_to_recordset(document.tax_groups)
        .table_valued(*(column(name, Numeric) for name in ("gst_pct", "cgst", "igst")))
        .render_derived(with_types=True)
    )
    # A document rounds its tax per rate, so a line's tax is a share of its rate's.
    component_tax = prorate_over_rows(
        tax_groups.c.cgst + tax_groups.c.igst,
        line.amount,
        partition_by=[document.id, line.gst_pct],
        order_by=line.line_index,
    )
    return (
        documents.join_from(document, line)
        .join_from(line, tax_groups, tax_groups.c.gst_pct == line.gst_pct)
        .where(~Invoice.is_opening)
        .with_only_columns(
            case((IS_ITEMIZED, document.number)).label("number"),
            case((IS_ITEMIZED, document.date)).label("date"),
            case((IS_ITEMIZED, document.total)).label("total"),
            case((IS_ITEMIZED, Invoice.buyer["name"].astext)).label("buyer_name"),
            BUYER_GSTIN.label("buyer_gstin"),
            literal(is_credit_note).label("is_credit_note"),
            Invoice.place_of_supply,
            IS_INTRA_STATE.label("is_intra_state"),
            line.hsn_sac,
            line.unit,
            line.gst_pct,
            line.desc,
            (sign * line.qty).label("qty"),
            (sign * line.amount).label("taxable"),
            (sign * component_tax).label("component_tax"),
        )
    )


def load_supplies(context: CompanyContext, period: Period) -> list[Supply]:
    invoices = select_visible_invoices(context).where(
        Invoice.date.between(*period), Invoice.status.in_(ISSUED_STATUSES)
    )
    notes = select_visible_credit_notes(context).where(
        CreditNote.date.between(*period), CreditNote.cancelled_at.is_(None)
    )
    lines = union_all(
        select_lines(invoices, is_credit_note=False), select_lines(notes.join(Invoice), is_credit_note=True)
    ).subquery()
    *keys, desc, qty, taxable, component_tax = lines.c
    rows = context.session.execute(
        select(*keys, func.min(desc), func.count(), func.sum(qty), func.sum(taxable), func.sum(component_tax))
        .group_by(*keys)
        .order_by(lines.c.date, lines.c.number, lines.c.gst_pct)
        .limit(MAX_SUPPLY_COUNT + 1)
    ).all()
    if len(rows) > MAX_SUPPLY_COUNT:
        raise ConflictError(ErrorCode.REPORT_TOO_LARGE, f"period exceeds max_supply_count={MAX_SUPPLY_COUNT}")
    return [Supply._make(row) for row in rows]
