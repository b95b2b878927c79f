"""A dataset is one record type as a flat table, which reports group and exports write."""

import datetime as dt
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Select, SQLColumnExpression, Text, case, cast, func, select

from triveni.auth.models import User
from triveni.companies.context import CompanyContext
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.pagination import SortOrder
from triveni.custom_fields.models import CustomEntity
from triveni.customers.models import Customer
from triveni.datasets.schemas import FieldType, Vocabulary
from triveni.records.models import RecordType

Expression = SQLColumnExpression[Any]

SUMMABLE_TYPES = (FieldType.MONEY, FieldType.NUMBER)
REFERENCED_MODELS: dict[FieldType, type[User | Customer]] = {FieldType.MEMBER: User, FieldType.CUSTOMER: Customer}


@dataclass(frozen=True)
class DatasetField:
    key: str
    value: Expression
    type: FieldType = FieldType.TEXT
    is_groupable: bool = False
    vocabulary: Vocabulary | None = None
    # Set for a custom field. The app translates the keys of the others.
    label: str | None = None

    def build_group_key(self, value: Expression) -> ColumnElement[str]:
        """Return the text that equal values share: the month of a date, and otherwise the value in lower case."""
        key = func.to_char(value, "YYYY-MM") if self.type == FieldType.DATE else func.lower(cast(value, Text))
        return func.coalesce(key, "")

    def build_display_value(self, value: Expression) -> Expression:
        """Return the name of the member or customer that `value` refers to, and any other value unchanged."""
        if model := REFERENCED_MODELS.get(self.type):
            return select(model.name).where(model.id == value).correlate_except(model).scalar_subquery()
        return value


@dataclass(frozen=True)
class Dataset:
    # The member's visible records that count in a report.
    rows: Select[Any]
    order: SortOrder
    fields: list[DatasetField]
    # The record that a row opens, and how a list shows the row.
    record_type: RecordType
    record_id: SQLColumnExpression[UUID]
    title: Expression
    subtitle: Expression
    custom_entity: CustomEntity | None = None

    def get_field(self, key: str, parameter_name: str) -> DatasetField:
        for field in self.fields:
            if field.key == key:
                return field
        raise build_field_error(parameter_name, key, "is not a field of the dataset")

    def list_fields(self, field_type: FieldType) -> list[DatasetField]:
        return [field for field in self.fields if field.type == field_type]


def build_field_error(parameter_name: str, key: str, reason: str) -> InvalidInputError:
    return InvalidInputError({parameter_name: FieldErrorCode.INVALID}, f"{parameter_name}: field={key!r} {reason}")


def define_text(key: str, value: Expression) -> DatasetField:
    return DatasetField(key, value)


def define_category(key: str, value: Expression, vocabulary: Vocabulary | None = None) -> DatasetField:
    return DatasetField(key, cast(value, Text), is_groupable=True, vocabulary=vocabulary)


def define_member(key: str, user_id: Expression) -> DatasetField:
    return DatasetField(key, user_id, FieldType.MEMBER, is_groupable=True)


def define_customer(customer_id: Expression) -> DatasetField:
    return DatasetField("customerId", customer_id, FieldType.CUSTOMER, is_groupable=True)


def define_date(key: str, date: Expression) -> DatasetField:
    return DatasetField(key, date, FieldType.DATE, is_groupable=True)


def define_instant(context: CompanyContext, key: str, instant: Expression) -> DatasetField:
    return define_date(key, convert_to_local_time(context, instant))


def define_money(key: str, amount: Expression) -> DatasetField:
    return DatasetField(key, amount, FieldType.MONEY)


def define_number(key: str, value: Expression) -> DatasetField:
    return DatasetField(key, value, FieldType.NUMBER)


def define_rate(key: str, condition: ColumnElement[bool]) -> DatasetField:
    return DatasetField(key, case((condition, 100), else_=0), FieldType.RATE)


def convert_to_local_time(context: CompanyContext, instant: Expression) -> ColumnElement[dt.datetime]:
    return func.timezone(context.company.time_zone, instant, type_=DateTime())
