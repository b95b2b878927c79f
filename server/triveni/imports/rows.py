"""Converts the cells of a row to typed values."""

import datetime as dt
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cache, partial
from typing import Any

from pydantic_core import PydanticCustomError

from triveni.companies.context import CompanyContext
from triveni.core.addresses import normalize_email
from triveni.core.errors import FieldErrorCode
from triveni.core.gstin import normalize_gstin
from triveni.imports.cells import numbers
from triveni.imports.cells.choices import parse_choice, parse_state
from triveni.imports.cells.dates import parse_instant
from triveni.imports.cells.members import MemberDirectory
from triveni.imports.cells.text import build_text_key, check_text_intact, is_blank, split_list
from triveni.imports.fields import ImportField, list_missing_keys
from triveni.imports.files.sheets import SheetRow
from triveni.imports.models import ImportEntity, RowOutcome
from triveni.imports.problems import CellError, RefusedRowError, RowError, RowProblem, RowReason, SkippedRowError
from triveni.imports.schemas import CellKind, DateOrder, ImportColumn, ImportOptions

# Maps a field's key to its value. A blank cell has no entry.
RowValues = dict[str, Any]
CellParser = Callable[[str], Any]

DEFAULT_FOLLOW_UP_HOUR = 11
TOTAL_LABELS = {"total", "totals", "subtotal", "grandtotal", "कुल", "योग", "कुलयोग"}


@dataclass(frozen=True)
class ImportPlan:
    """How the rows of one sheet are to be read."""

    entity: ImportEntity
    fields: Sequence[ImportField]
    columns: Sequence[ImportColumn]
    mapping: dict[str, int]
    options: ImportOptions

    def list_default_keys(self) -> set[str]:
        return set(self.options.model_dump(by_alias=True, exclude_none=True))

    def list_missing_keys(self) -> list[str]:
        return list_missing_keys(self.entity, self.mapping.keys() | self.list_default_keys())


def parse_text(text: str) -> str:
    numbers.check_digits_intact(text)
    return text


PARSERS_BY_KIND: dict[CellKind, CellParser] = {
    CellKind.TEXT: parse_text,
    CellKind.IDENTIFIER: numbers.parse_identifier,
    CellKind.PHONE: numbers.parse_phone,
    CellKind.EMAIL: normalize_email,
    CellKind.GSTIN: lambda text: normalize_gstin(text.replace(" ", "")),
    CellKind.STATE: parse_state,
    CellKind.MONEY: numbers.parse_money,
    CellKind.NUMBER: numbers.parse_number,
    CellKind.LIST: split_list,
}


def fill_follow_up_hour(instant: dt.datetime) -> dt.datetime:
    return instant if instant.hour or instant.minute else instant.replace(hour=DEFAULT_FOLLOW_UP_HOUR)


def build_date_parser(context: CompanyContext, plan: ImportPlan, field: ImportField, order: DateOrder) -> CellParser:
    if order == DateOrder.AMBIGUOUS:
        order = DateOrder.MONTH_FIRST if plan.options.reads_month_first else DateOrder.DAY_FIRST
    max_year = context.today.year + field.max_years_ahead
    read_instant = partial(parse_instant, order=order, max_year=max_year, time_zone=context.time_zone)
    if field.key == "nextFollowUp":
        return lambda text: fill_follow_up_hour(read_instant(text))
    return lambda text: read_instant(text).date()


def build_parser(context: CompanyContext, plan: ImportPlan, field: ImportField) -> CellParser:
    column = plan.columns[plan.mapping[field.key]]
    match field.kind:
        case CellKind.DATE:
            return build_date_parser(context, plan, field, column.date_order)
        case CellKind.PERCENTAGE:
            return partial(numbers.parse_percentage, column=column, reads_fractions=plan.options.reads_fractions)
        case CellKind.CHOICE:
            return partial(parse_choice, choices=field.choices or {}, matches_words=field.matches_words)
        case CellKind.MEMBER:
            return MemberDirectory(context, plan.entity).parse_member
    return PARSERS_BY_KIND[field.kind]


def parse_cell(parser: CellParser, text: str) -> Any:
    if is_blank(text):
        return None
    check_text_intact(text)
    try:
        return parser(text)
    except PydanticCustomError as error:
        raise CellError(FieldErrorCode(error.type)) from None


class RowReader:
    def __init__(self, context: CompanyContext, plan: ImportPlan) -> None:
        self.plan = plan
        self.default_keys = plan.list_default_keys()
        self.parsers = {
            field.key: cache(partial(parse_cell, build_parser(context, plan, field)))
            for field in plan.fields
            if field.key in plan.mapping
        }

    def is_repeated_header(self, row: SheetRow) -> bool:
        return all(row.get_cell(index) == column.header for index, column in enumerate(self.plan.columns))

    def read_row(self, row: SheetRow) -> RowValues:
        """Raise a `RowError` that lists every cell that is unreadable or missing."""
        if any(row.cells[len(self.plan.columns) :]):
            raise RefusedRowError(None, RowReason.EXTRA_CELLS)
        if self.is_repeated_header(row):
            raise SkippedRowError(RowReason.NOT_A_RECORD)
        values: RowValues = {}
        codes: dict[str, RowReason | FieldErrorCode] = {}
        for key, parser in self.parsers.items():
            try:
                if (value := parser(row.get_cell(self.plan.mapping[key]))) is not None:
                    values[key] = value
            except CellError as error:
                codes[key] = error.code
        for key in list_missing_keys(self.plan.entity, {*values, *codes, *self.default_keys}):
            codes[key] = FieldErrorCode.CONTACT_REQUIRED if key == "phone" else FieldErrorCode.REQUIRED
        if codes and build_text_key(next(filter(None, row.cells))) in TOTAL_LABELS:
            raise SkippedRowError(RowReason.NOT_A_RECORD)
        if codes:
            raise RowError(RowOutcome.REFUSED, [RowProblem(field=key, code=code) for key, code in codes.items()])
        self.combine_contact_cells(row, values)
        return values

    def combine_contact_cells(self, row: SheetRow, values: RowValues) -> None:
        """Join the parts of the name, and keep a cell with several phone numbers in the note."""
        first_name, last_name = values.pop("firstName", ""), values.pop("lastName", "")
        if name := values.get("name", first_name):
            values["name"] = name if name.endswith(f" {last_name}") else f"{name} {last_name}".strip()
        phone_text = row.get_cell(self.plan.mapping["phone"]) if "phone" in values else ""
        if any(numbers.split_phones(phone_text)[1:]):
            values["note"] = "\n".join(filter(None, [values.get("note"), phone_text]))
