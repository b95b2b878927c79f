"""Converts between stored rows and the values of the pricing rules."""

import datetime as dt
from typing import Any

from pydantic import TypeAdapter

from triveni.companies.context import CompanyContext
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.rental.rules.contracts import ContractShare
from triveni.rental.rules.cycles import Charge, Tariff

SHARES_ADAPTER = TypeAdapter(tuple[ContractShare, ...])
# Bounds the number of months that one request can make the server calculate.
MAX_DATE_DISTANCE = dt.timedelta(days=3660)


def check_date_distance(context: CompanyContext, field_path: str, date: dt.date) -> None:
    if abs(date - context.today) > MAX_DATE_DISTANCE:
        raise InvalidInputError(
            {field_path: FieldErrorCode.DATE_TOO_FAR}, f"{field_path}={date} is more than 10 years from today"
        )


def serialize_share(share: ContractShare) -> dict[str, str]:
    return {name: str(value) for name, value in vars(share).items()}


def build_open_tariff(line: Any) -> Tariff:
    """Ignores the end of `line`, which is a `ChallanLine` or a result row with its columns."""
    shares = SHARES_ADAPTER.validate_python(line.contract_shares) if line.contract_shares else ()
    return Tariff(line.basis, line.rate, line.start_date, dt.date.max, shares, line.opening_billed_up_to)


def build_tariff(line: Any) -> Tariff:
    tariff = build_open_tariff(line)
    return tariff.end_on(line.end_date, line.end_reason) if line.end_date else tariff


def read_charge(row: Any) -> Charge:
    """`row` is a `RentalCharge`, or a result row with its columns."""
    return Charge(*(getattr(row, name) for name in Charge._fields))
