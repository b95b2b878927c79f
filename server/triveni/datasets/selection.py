"""Turns a `RecordSelection` into conditions on its dataset's rows."""

import datetime as dt
from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from typing import Any

from dateutil.relativedelta import relativedelta
from pydantic import ValidationError
from sqlalchemy import ColumnElement, Date, Numeric, Select, cast, literal, or_

from triveni.companies.context import CompanyContext
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.custom_fields.values import NUMBER_ADAPTER
from triveni.datasets.fields import SUMMABLE_TYPES, Dataset, DatasetField, build_field_error
from triveni.datasets.periods import resolve_period
from triveni.datasets.schemas import FieldType, RecordSelection


def get_groupable_field(dataset: Dataset, key: str, parameter_name: str) -> DatasetField:
    field = dataset.get_field(key, parameter_name)
    if not field.is_groupable:
        raise build_field_error(parameter_name, key, "is not groupable")
    return field


def get_date_field(dataset: Dataset, selection: RecordSelection) -> DatasetField:
    if selection.date_field is None:
        return dataset.list_fields(FieldType.DATE)[0]
    field = dataset.get_field(selection.date_field, "dateField")
    if field.type != FieldType.DATE:
        raise build_field_error("dateField", field.key, "is not a date")
    return field


def match_bound(field: DatasetField, operator: str, text: str) -> ColumnElement[bool]:
    if field.type not in SUMMABLE_TYPES:
        raise build_field_error("filters", field.key, "is not numeric")
    try:
        bound = literal(NUMBER_ADAPTER.validate_python(text), Numeric())
    except ValidationError:
        raise build_field_error("filters", field.key, f"has {operator}={text!r}, which is not a number") from None
    return field.value >= bound if operator == "min" else field.value <= bound


def match_group(field: DatasetField, group_key: str) -> ColumnElement[bool]:
    if field.type == FieldType.DATE:
        # As a range, a month can use the date's index. The empty key is not a month.
        with suppress(ValueError):
            first_day = dt.date.fromisoformat(f"{group_key}-01")
            return cast(field.value, Date).between(first_day, first_day + relativedelta(day=31))
    return field.build_group_key(field.value) == group_key


def match_filters(dataset: Dataset, filters: Sequence[str]) -> list[ColumnElement[bool]]:
    conditions = []
    group_keys_by_field: dict[str, list[str]] = defaultdict(list)
    for record_filter in filters:
        key, operator, value = record_filter.split(":", 2)
        if operator == "is":
            group_keys_by_field[key].append(value)
        else:
            conditions.append(match_bound(dataset.get_field(key, "filters"), operator, value))
    for key, group_keys in group_keys_by_field.items():
        field = get_groupable_field(dataset, key, "filters")
        conditions.append(or_(*(match_group(field, group_key) for group_key in group_keys)))
    return conditions


def match_period(context: CompanyContext, dataset: Dataset, selection: RecordSelection) -> list[ColumnElement[bool]]:
    date = cast(get_date_field(dataset, selection).value, Date)
    if selection.period:
        return [date.between(*resolve_period(selection.period, context.today))]
    start_date, end_date = selection.start_date, selection.end_date
    if start_date and end_date and end_date < start_date:
        raise InvalidInputError(
            {"endDate": FieldErrorCode.END_DATE_TOO_EARLY}, f"endDate={end_date} is before startDate={start_date}"
        )
    conditions = []
    if start_date:
        conditions.append(date >= start_date)
    if end_date:
        conditions.append(date <= end_date)
    return conditions


def select_records(context: CompanyContext, dataset: Dataset, selection: RecordSelection) -> Select[Any]:
    return dataset.rows.where(*match_filters(dataset, selection.filters), *match_period(context, dataset, selection))
