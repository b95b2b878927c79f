"""The parts from which reports build a `ReportTable`."""

import datetime as dt
from collections.abc import Mapping
from decimal import Decimal
from typing import Any, NamedTuple

from sqlalchemy import Subquery

from triveni.billing.numbering import get_financial_year_start
from triveni.companies.context import CompanyContext
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.pagination import SortOrder
from triveni.reports.schemas import CellPosition, CellType, PeriodQuery, ReportColumn, ReportFigure


class Period(NamedTuple):
    start_date: dt.date
    end_date: dt.date


def resolve_period(context: CompanyContext, query: PeriodQuery) -> Period:
    end_date = query.end_date or context.today
    start_date = query.start_date or get_financial_year_start(end_date)
    if end_date < start_date:
        raise InvalidInputError(
            {"endDate": FieldErrorCode.END_DATE_TOO_EARLY}, f"endDate={end_date} is before startDate={start_date}"
        )
    return Period(start_date, end_date)


def build_column(term: str, cell_type: CellType, position: CellPosition = "detail") -> ReportColumn:
    return ReportColumn(term=term, type=cell_type, position=position)


def build_cells(*values: object) -> list[str | None]:
    return [None if value is None else str(value) for value in values]


def build_figures(amounts_by_term: Mapping[str, Decimal]) -> list[ReportFigure]:
    return [ReportFigure(term=term, amount=amount) for term, amount in amounts_by_term.items()]


def build_sort_order(rows: Subquery, *column_names: str, descending: bool = False) -> SortOrder:
    columns: list[Any] = [rows.c[name] for name in column_names]
    return SortOrder(*columns, descending=descending)
