"""The date through which the books are closed to postings and cancellations."""

import datetime as dt

from triveni.companies.context import CompanyContext
from triveni.companies.models import Company
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError
from triveni.core.records import Change, apply_changes


def require_open_period(company: Company, date: dt.date) -> None:
    if company.locked_through_date and date <= company.locked_through_date:
        raise ConflictError(
            ErrorCode.BOOKS_LOCKED, f"date={date} is not after lockedThroughDate={company.locked_through_date}"
        )


def set_lock_date(context: CompanyContext, date: dt.date | None) -> dict[str, Change]:
    context.require_permission(Permission.BOOKS_LOCK)
    if date and date > context.today:
        raise InvalidInputError(
            {"lockedThroughDate": FieldErrorCode.DATE_IN_FUTURE},
            f"lockedThroughDate={date} is after today={context.today}",
        )
    return apply_changes(context.company, {"locked_through_date": date})
