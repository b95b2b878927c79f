"""Finds what is unbilled. Its cost grows with the number of unsettled lines, and not with their history."""

import datetime as dt
from collections import defaultdict
from collections.abc import Collection, Sequence
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, or_, select, union_all, update

from triveni.billing.models import CreditNote, Invoice, InvoiceStatus
from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_ids
from triveni.customers.models import Customer
from triveni.rental.invoicing.charges import load_billed_rows
from triveni.rental.models import HAS_ROUNDING, Asset, Challan, ChallanLine, RentalCharge
from triveni.rental.rules.reconciliation import Reconciliation, reconcile_line
from triveni.rental.tariffs import build_tariff, read_charge
from triveni.rental.visibility import select_visible_lines

LINE_COLUMNS: tuple[Any, ...] = (
    ChallanLine.id,
    ChallanLine.challan_id,
    ChallanLine.basis,
    ChallanLine.rate,
    ChallanLine.contract_shares,
    ChallanLine.start_date,
    ChallanLine.end_date,
    ChallanLine.end_reason,
    ChallanLine.opening_billed_up_to,
    ChallanLine.unsettled_from,
    Challan.customer_id,
    Challan.number,
    Challan.contract_end,
    Challan.gst_pct,
    Asset.category,
    Asset.model,
    Asset.serial,
    Asset.sac,
)
SELECT_CHARGE_STARTS = select(RentalCharge.id, RentalCharge.line_id, RentalCharge.first_day)
SELECT_REOPENED_CHARGES = union_all(
    SELECT_CHARGE_STARTS.join(Invoice).where(
        Invoice.company_id == bindparam("company_id"), Invoice.status == InvoiceStatus.CANCELLED
    ),
    SELECT_CHARGE_STARTS.join(CreditNote).where(
        CreditNote.company_id == bindparam("company_id"), CreditNote.cancelled_at.is_not(None)
    ),
)


class PendingLine(NamedTuple):
    # A result row with `LINE_COLUMNS`.
    line: Any
    # The `RentalCharge` rows that `Credit.billed_index` refers to.
    billed_rows: Sequence[Any]
    # The line's charges whose invoice or credit note was cancelled since it was last billed.
    reopened_charge_ids: Sequence[UUID]
    result: Reconciliation


def load_reopened_rows(context: CompanyContext) -> dict[UUID, list[Any]]:
    """Map line ids to their charges on cancelled documents. `billing` cancels without telling this package."""
    rows_by_line = defaultdict(list)
    for row in context.session.execute(SELECT_REOPENED_CHARGES, {"company_id": context.company_id}):
        rows_by_line[row.line_id].append(row)
    return rows_by_line


def select_unsettled_lines(context: CompanyContext, reopened_line_ids: Collection[UUID]) -> Select[ChallanLine]:
    return select_visible_lines(context).where(
        or_(ChallanLine.unsettled_from.is_not(None), match_ids(ChallanLine.id, reopened_line_ids))
    )


def match_adjusted_line(reopened_line_ids: Collection[UUID]) -> ColumnElement[bool]:
    """Match the lines whose result depends on their stored charges, and not on their terms alone."""
    charged_line_id = select(RentalCharge.line_id).where(RentalCharge.line_id == ChallanLine.id).limit(1)
    # The planner takes an equality to be rare, as these lines are. It would take EXISTS to match half of all lines.
    return or_(
        match_ids(ChallanLine.id, reopened_line_ids),
        ChallanLine.id == charged_line_id.where(HAS_ROUNDING).scalar_subquery(),
        ChallanLine.id == charged_line_id.where(RentalCharge.last_day >= ChallanLine.unsettled_from).scalar_subquery(),
    )


def reconcile_lines(
    context: CompanyContext, period_end: dt.date, *conditions: ColumnElement[bool]
) -> list[PendingLine]:
    """Reconcile the visible unsettled lines that match `conditions`."""
    reopened_rows = load_reopened_rows(context)
    lines = context.session.execute(
        select_unsettled_lines(context, reopened_rows.keys())
        .join(Asset, Asset.id == ChallanLine.asset_id)
        .join(Customer, Customer.id == Challan.customer_id)
        .where(Customer.deleted_at.is_(None), *conditions)
        .with_only_columns(*LINE_COLUMNS)
        .order_by(Challan.date, Challan.number, ChallanLine.line_index)
    ).all()
    from_dates = {line.id: line.unsettled_from or dt.date.max for line in lines}
    for line_id in from_dates.keys() & reopened_rows.keys():
        from_dates[line_id] = min(from_dates[line_id], *(row.first_day for row in reopened_rows[line_id]))
    billed_rows = load_billed_rows(context, from_dates)
    # Assets that went out together at one rate have the same result, so they share one calculation.
    reconcile_cached = cache(reconcile_line)
    pending_lines = []
    for line, (line_id, from_date) in zip(lines, from_dates.items(), strict=True):
        rows = billed_rows.get(line_id, [])
        result = reconcile_cached(build_tariff(line), tuple(map(read_charge, rows)), from_date, period_end)
        pending_lines.append(PendingLine(line, rows, [row.id for row in reopened_rows.get(line_id, [])], result))
    return pending_lines


def close_settled_lines(context: CompanyContext, challan_id: UUID, date: dt.date) -> None:
    """Stop tracking the challan's lines that ended by `date` with nothing to bill or credit."""
    settled_ids = [
        pending.line.id
        for pending in reconcile_lines(context, date, Challan.id == challan_id, ChallanLine.end_date <= date)
        if not pending.result.is_pending and pending.result.next_unbilled_day is None
    ]
    if settled_ids:
        context.session.execute(
            update(ChallanLine).where(match_ids(ChallanLine.id, settled_ids)).values(unsettled_from=None)
        )
