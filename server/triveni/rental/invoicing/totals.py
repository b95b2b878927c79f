"""Sums pending billing. Lines with the same terms are grouped in SQL, and each group is priced once."""

import datetime as dt
from decimal import Decimal
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, select

from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_ids
from triveni.core.money import ZERO
from triveni.rental.invoicing.pending import (
    load_reopened_rows,
    match_adjusted_line,
    reconcile_lines,
    select_unsettled_lines,
)
from triveni.rental.models import Challan, ChallanLine
from triveni.rental.rules.cycles import MAX_CYCLE_DAY_COUNT, Tariff
from triveni.rental.rules.reconciliation import reconcile_line
from triveni.rental.tariffs import build_tariff

# The columns that differ most often come first, which shortens the comparisons of the sort that groups them.
TERM_COLUMNS: tuple[Any, ...] = (
    ChallanLine.unsettled_from,
    ChallanLine.rate,
    ChallanLine.basis,
    ChallanLine.contract_shares,
    # Every start before the first unsettled cycle gives the same price.
    func.greatest(ChallanLine.start_date, ChallanLine.unsettled_from - MAX_CYCLE_DAY_COUNT).label("start_date"),
    ChallanLine.end_date,
    ChallanLine.end_reason,
    ChallanLine.opening_billed_up_to,
)


class LineGroup(NamedTuple):
    line_amount: Decimal
    # One item per line.
    customer_ids: list[UUID]


class PendingTotal(NamedTuple):
    amount: Decimal
    customer_ids: set[UUID]


def select_line_groups(context: CompanyContext, *conditions: ColumnElement[bool]) -> Select[Any]:
    """An adjusted line is a group by itself, and only such a group has an `adjusted_line_id`."""
    reopened_line_ids = load_reopened_rows(context).keys()
    adjusted_line_id = case((match_adjusted_line(reopened_line_ids), ChallanLine.id))
    lines = (
        select_unsettled_lines(context, reopened_line_ids)
        .where(*conditions)
        .with_only_columns(Challan.customer_id, *TERM_COLUMNS, adjusted_line_id.label("adjusted_line_id"))
        .subquery()
    )
    customer_id, *key_columns = lines.c
    return select(func.array_agg(customer_id).label("customer_ids"), *key_columns).group_by(*key_columns)


# Every member's Home prices the same terms all day.
@lru_cache(maxsize=4096)
def price_unbilled_days(tariff: Tariff, from_date: dt.date, period_end: dt.date) -> Decimal:
    return reconcile_line(tariff, [], from_date, period_end).amount


def list_pending_groups(
    context: CompanyContext, period_end: dt.date, *conditions: ColumnElement[bool]
) -> list[LineGroup]:
    groups, adjusted_line_ids = [], []
    for row in context.session.execute(select_line_groups(context, *conditions)):
        if row.adjusted_line_id:
            adjusted_line_ids.append(row.adjusted_line_id)
        elif amount := price_unbilled_days(build_tariff(row), row.unsettled_from, period_end):
            groups.append(LineGroup(amount, row.customer_ids))
    if adjusted_line_ids:
        for line, *_, result in reconcile_lines(context, period_end, match_ids(ChallanLine.id, adjusted_line_ids)):
            if result.is_pending:
                groups.append(LineGroup(result.amount, [line.customer_id]))
    return groups


def sum_pending_billing(context: CompanyContext, period_end: dt.date, *conditions: ColumnElement[bool]) -> PendingTotal:
    """Sum the visible lines that match `conditions`."""
    groups = list_pending_groups(context, period_end, *conditions)
    return PendingTotal(
        amount=sum((group.line_amount * len(group.customer_ids) for group in groups), ZERO),
        customer_ids={customer_id for group in groups for customer_id in group.customer_ids},
    )
