"""The printed form of a `ReportTable`."""

import datetime as dt
from collections.abc import Callable

from fastapi.responses import HTMLResponse

from triveni.billing.documents.formats import format_amount, format_quantity
from triveni.billing.documents.layout import Heading, render_document
from triveni.companies.models import Company
from triveni.core.formatting import format_date
from triveni.ledger.chart import EXPENSE_ACCOUNT_PREFIX
from triveni.reports.schemas import CellType, ReportTable

ACRONYMS = {"cgst", "sgst", "igst", "gst", "gstin", "tds", "upi", "hsn"}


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
