"""Document numbers such as `INV/26-27/0001`: consecutive per company, kind and financial year."""

import datetime as dt

from sqlalchemy.dialects.postgresql import insert

from triveni.billing.models import DocumentCounter
from triveni.companies.context import CompanyContext
from triveni.core.errors import ConflictError, ErrorCode

# Rule 46(b) of the CGST Rules.
MAX_NUMBER_LENGTH = 16
FINANCIAL_YEAR_START_MONTH = 4


def get_financial_year(date: dt.date) -> int:
    """Return the calendar year in which the financial year of `date` starts."""
    return date.year if date.month >= FINANCIAL_YEAR_START_MONTH else date.year - 1


def format_number(prefix: str, financial_year: int, counter: int) -> str:
    number = f"{prefix}/{financial_year % 100:02d}-{(financial_year + 1) % 100:02d}/{counter:04d}"
    if len(number) > MAX_NUMBER_LENGTH:
        raise ConflictError(ErrorCode.NUMBER_TOO_LONG, f"number={number} exceeds {MAX_NUMBER_LENGTH} characters")
    return number


def allocate_number(context: CompanyContext, kind: str, prefix: str, date: dt.date) -> str:
    """The counter row stays locked until the transaction ends, and a rollback returns the number."""
    financial_year = get_financial_year(date)
    counter = context.session.execute(
        insert(DocumentCounter)
        .values(company_id=context.company.id, kind=kind, financial_year=financial_year, last_number=1)
        .on_conflict_do_update(constraint="pk_document_counters", set_={"last_number": DocumentCounter.last_number + 1})
        .returning(DocumentCounter.last_number)
    ).scalar_one()
    return format_number(prefix, financial_year, counter)
