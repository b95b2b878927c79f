"""Reads and splits the stored charges."""

import datetime as dt
from collections import defaultdict
from collections.abc import Mapping
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import CompoundSelect, Date, Uuid, bindparam, func, select, union
from sqlalchemy.dialects.postgresql import ARRAY

from triveni.companies.context import CompanyContext
from triveni.core.records import apply_changes
from triveni.rental.models import HAS_ROUNDING, IS_BILLED, ChallanLine, RentalCharge
from triveni.rental.rules.cycles import ONE_DAY, Charge
from triveni.rental.rules.reconciliation import find_owed_cycle, reassign_charge, split_off_days
from triveni.rental.tariffs import build_open_tariff, build_tariff, read_charge


@cache
def select_billed_rows() -> CompoundSelect[Any]:
    lines = (
        func.unnest(bindparam("line_ids", type_=ARRAY(Uuid)), bindparam("from_dates", type_=ARRAY(Date)))
        .table_valued("line_id", "from_date")
        .render_derived()
    )
    charges = (
        select(RentalCharge.__table__)
        .join(lines, lines.c.line_id == RentalCharge.line_id)
        .where(RentalCharge.company_id == bindparam("company_id"), IS_BILLED)
    )
    unsettled_charges = charges.where(
        RentalCharge.last_day >= lines.c.from_date, RentalCharge.last_day >= bindparam("earliest_from_date")
    )
    return union(unsettled_charges, charges.where(HAS_ROUNDING)).order_by("first_day", "last_day")


def load_billed_rows(context: CompanyContext, from_dates: Mapping[UUID, dt.date]) -> dict[UUID, list[Any]]:
    """Map each line id to its billed charges that reach its date in `from_dates` or have a `rounding`."""
    if not from_dates:
        return {}
    parameters = {
        "company_id": context.company_id,
        "line_ids": list(from_dates),
        "from_dates": list(from_dates.values()),
        "earliest_from_date": min(from_dates.values()),
    }
    rows_by_line = defaultdict(list)
    for row in context.session.execute(select_billed_rows(), parameters):
        rows_by_line[row.line_id].append(row)
    return rows_by_line


def split_stored_charge(context: CompanyContext, row: RentalCharge, final_part: Charge) -> RentalCharge:
    """Return a row that holds `final_part` alone. `row` keeps the rest, if there is any."""
    if final_part == read_charge(row):
        return row
    row.last_day = final_part.first_day - ONE_DAY
    row.amount -= final_part.amount
    row.rounding -= final_part.rounding
    new_row = RentalCharge(
        **final_part._asdict(),
        company_id=row.company_id,
        line_id=row.line_id,
        invoiced_line_id=row.invoiced_line_id,
        invoice_id=row.invoice_id,
        invoice_line_index=row.invoice_line_index,
    )
    context.session.add(new_row)
    return new_row


def transfer_charges(context: CompanyContext, source: ChallanLine, target: ChallanLine, from_date: dt.date) -> None:
    """Move the billed days from `from_date` to a line at the same price, keeping their sum and invoice."""
    source_tariff, target_tariff = build_tariff(source), build_open_tariff(target)
    rows = context.session.scalars(
        select(RentalCharge).where(RentalCharge.line_id == source.id, RentalCharge.last_day >= from_date, IS_BILLED)
    ).all()
    for row in rows:
        charge = read_charge(row)
        if cycle := find_owed_cycle(source_tariff, charge):
            moved_charge = split_off_days(cycle, charge, from_date)
            moved_row = split_stored_charge(context, row, moved_charge)
            apply_changes(moved_row, reassign_charge(target_tariff, moved_charge)._asdict() | {"line_id": target.id})
