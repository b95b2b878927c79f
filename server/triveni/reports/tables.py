"""The parts from which reports build a `ReportTable`, and its printed form."""

import datetime as dt
from collections.abc import Callable, Mapping
from decimal import Decimal
from typing import NamedTuple

from fastapi.responses import HTMLResponse

from triveni.billing.documents.formats import format_amount, format_quantity
from triveni.billing.documents.layout import Heading, render_document
from triveni.billing.numbering import FINANCIAL_YEAR_START_MONTH, get_financial_year
from triveni.companies.context import CompanyContext
from triveni.companies.models import Company
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.formatting import format_date
from triveni.ledger.chart import EXPENSE_ACCOUNT_PREFIX
from triveni.reports.schemas import CellPosition, CellType, PeriodQuery, ReportColumn, ReportFigure, ReportTable

ACRONYMS = {"cgst", "sgst", "igst", "gst", "gstin", "tds", "upi", "hsn"}


class Period(NamedTuple):
    start_date: dt.date
    end_date: dt.date


def resolve_period(context: CompanyContext, query: PeriodQuery) -> Period:
    end_date = query.end_date or context.today
    start_date = query.start_date or dt.date(get_financial_year(end_date), FINANCIAL_YEAR_START_MONTH, 1)
    if end_date < start_date:
        raise InvalidInputError(
            {"endDate": FieldErrorCode.DATE_TOO_EARLY}, f"endDate={end_date} is before startDate={start_date}"
        )
    return Period(start_date, end_date)


def build_column(term: str, cell_type: CellType, position: CellPosition = "detail") -> ReportColumn:
    return ReportColumn(term=term, type=cell_type, position=position)


def build_cells(*values: object) -> list[str | None]:
    return [None if value is None else str(value) for value in values]


def build_figures(amounts_by_term: Mapping[str, Decimal]) -> list[ReportFigure]:
    return [ReportFigure(term=term, amount=amount) for term, amount in amounts_by_term.items()]


def format_term(term: str) -> str:
    """Return the English label of `term`: `output_cgst` becomes `Output CGST`."""
    words = term.removeprefix(EXPENSE_ACCOUNT_PREFIX).split("_")
    label = " ".join(word.upper() if word in ACRONYMS else word for word in words)
    return label[:1].upper() + label[1:]


def format_cell(value: str | None, cell_type: CellType) -> str:
    formatters: dict[CellType, Callable[[str], str]] = {
        "text": str,
        "term": format_term,
        "date": lambda text: format_date(dt.date.fromisoformat(text)),
        "money": format_amount,
        "number": format_quantity,
    }
    return "" if value is None else formatters[cell_type](value)


def render_table(company: Company, heading: Heading, table: ReportTable) -> HTMLResponse:
    return render_document(
        company, "reports/templates/table.html", heading, table=table, format_term=format_term, format_cell=format_cell
    )
