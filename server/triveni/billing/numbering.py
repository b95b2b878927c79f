"""Document numbers such as `INV/26-27/0001`: consecutive per company, kind and financial year."""

import datetime as dt
import re
from collections.abc import Iterable

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from triveni.billing.models import DocumentCounter
from triveni.companies.context import CompanyContext
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError

# Rule 46(b) of the CGST Rules.
MAX_NUMBER_LENGTH = 16
FINANCIAL_YEAR_START_MONTH = 4


def get_financial_year(date: dt.date) -> int:
    """Return the calendar year in which the financial year of `date` starts."""
    return date.year if date.month >= FINANCIAL_YEAR_START_MONTH else date.year - 1


def get_financial_year_start(date: dt.date) -> dt.date:
    return dt.date(get_financial_year(date), FINANCIAL_YEAR_START_MONTH, 1)


def format_counter(counter: int) -> str:
    return f"{counter:04d}"


def format_number(prefix: str, financial_year: int, counter: int) -> str:
    number = f"{prefix}/{financial_year % 100:02d}-{(financial_year + 1) % 100:02d}/{format_counter(counter)}"
    if len(number) > MAX_NUMBER_LENGTH:
        raise ConflictError(ErrorCode.NUMBER_TOO_LONG, f"number={number} exceeds {MAX_NUMBER_LENGTH} characters")
    return number


def allocate_numbers(context: CompanyContext, kind: str, prefix: str, date: dt.date, count: int) -> list[str]:
    """The counter row stays locked until the transaction ends, and a rollback returns the number."""
    financial_year = get_financial_year(date)
    last_counter = context.session.execute(
        insert(DocumentCounter)
        .values(company_id=context.company_id, kind=kind, financial_year=financial_year, last_number=count)
        .on_conflict_do_update(
            constraint="pk_document_counters", set_={"last_number": DocumentCounter.last_number + count}
        )
        .returning(DocumentCounter.last_number)
    ).scalar_one()
    counters = range(last_counter - count + 1, last_counter + 1)
    return [format_number(prefix, financial_year, counter) for counter in counters]


def allocate_number(context: CompanyContext, kind: str, prefix: str, date: dt.date) -> str:
    return allocate_numbers(context, kind, prefix, date, count=1)[0]


def load_last_counters(context: CompanyContext) -> dict[str, int]:
    """Map each kind to its last counter in the current financial year. An unused series is absent."""
    counters = select(DocumentCounter.kind, DocumentCounter.last_number).filter_by(
        company_id=context.company_id, financial_year=get_financial_year(context.today)
    )
    return dict(context.session.execute(counters).all())


def raise_next_counter(context: CompanyContext, kind: str, next_counter: int, field_name: str) -> None:
    """Skip ahead in the current financial year, for a business that has already issued numbers elsewhere."""
    last_number = next_counter - 1
    stored_number = context.session.scalar(
        insert(DocumentCounter)
        .values(
            company_id=context.company_id,
            kind=kind,
            financial_year=get_financial_year(context.today),
            last_number=last_number,
        )
        .on_conflict_do_update(
            constraint="pk_document_counters",
            set_={"last_number": last_number},
            where=DocumentCounter.last_number <= last_number,
        )
        .returning(DocumentCounter.last_number)
    )
    if stored_number is None:
        raise InvalidInputError(
            {field_name: FieldErrorCode.NUMBER_TOO_LOW}, f"{field_name}={next_counter} is below the current one"
        )


def reserve_numbers(context: CompanyContext, kind: str, prefix: str, numbers: Iterable[str]) -> None:
    """Move the counters past those of `numbers` that have this series' format, so that none is issued again."""
    last_numbers: dict[int, int] = {}
    for number in numbers:
        match = re.fullmatch(rf"{re.escape(prefix)}/([0-9]{{2}})-[0-9]{{2}}/([0-9]{{4,}})", number)
        if match and len(number) <= MAX_NUMBER_LENGTH:
            financial_year = 2000 + int(match[1])
            last_numbers[financial_year] = max(last_numbers.get(financial_year, 0), int(match[2]))
    for financial_year, last_number in sorted(last_numbers.items()):
        context.session.execute(
            insert(DocumentCounter)
            .values(company_id=context.company_id, kind=kind, financial_year=financial_year, last_number=last_number)
            .on_conflict_do_update(
                constraint="pk_document_counters",
                set_={"last_number": func.greatest(DocumentCounter.last_number, last_number)},
            )
        )


def check_prefix_length(prefix: str, counter: int) -> None:
    try:
        format_number(prefix, financial_year=0, counter=counter)
    except ConflictError as error:
        raise InvalidInputError({"invoicePrefix": FieldErrorCode.TOO_LONG}, error.message) from None
