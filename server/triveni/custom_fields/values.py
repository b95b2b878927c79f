"""Validates, stores and filters the custom values of a record."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, bindparam, select

from triveni.companies.context import CompanyContext
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.records import Change
from triveni.core.schemas import Date
from triveni.custom_fields.models import CustomEntity, CustomField, CustomFieldType, CustomizableRecord

NUMBER_ADAPTER: TypeAdapter[Decimal] = TypeAdapter(Annotated[Decimal, Field(max_digits=20, decimal_places=4)])
DATE_ADAPTER: TypeAdapter[Date] = TypeAdapter(Date)


def build_value_error(field_id: UUID | str, code: FieldErrorCode, reason: str) -> InvalidInputError:
    return InvalidInputError({f"custom.{field_id}": code}, f"custom.{field_id}: {reason}")


def normalize_value(field: CustomField, value: str) -> str:
    """Return the one spelling in which equal values are stored, so that a filter can compare text."""
    try:
        if field.type == CustomFieldType.NUMBER:
            return f"{NUMBER_ADAPTER.validate_python(value).normalize():f}"
        if field.type == CustomFieldType.DATE:
            return DATE_ADAPTER.validate_python(value).isoformat()
    except ValidationError:
        raise build_value_error(field.id, FieldErrorCode.INVALID, f"{value!r} is not a {field.type}") from None
    if field.type == CustomFieldType.SELECT and value not in field.options:
        raise build_value_error(field.id, FieldErrorCode.INVALID, f"{value!r} is not an option of {field.label!r}")
    return value


# Most writes run this statement, so it is built once.
SELECT_ENTITY_FIELDS = select(CustomField).filter_by(company_id=bindparam("company_id"), entity=bindparam("entity"))


def load_fields_by_id(context: CompanyContext, entity: CustomEntity) -> dict[str, CustomField]:
    """Include removed fields, so that a write queued before the removal still applies whole."""
    fields = context.session.scalars(SELECT_ENTITY_FIELDS, {"company_id": context.company_id, "entity": entity})
    return {str(field.id): field for field in fields}


def merge_values(
    fields: Mapping[str, CustomField], stored_values: Mapping[str, str], new_values: Mapping[UUID, str | None]
) -> dict[str, str]:
    merged_values = dict(stored_values)
    for field_uuid, value in new_values.items():
        field_id = str(field_uuid)
        if field_id not in fields:
            raise build_value_error(field_id, FieldErrorCode.INVALID, "no such custom field")
        # An unchanged value passes even if the definition has changed since it was stored.
        if value == stored_values.get(field_id):
            continue
        if value is None:
            check_optional(fields[field_id])
            del merged_values[field_id]
        else:
            merged_values[field_id] = normalize_value(fields[field_id], value)
    return merged_values


def check_optional(field: CustomField) -> None:
    if field.required and field.deleted_at is None:
        raise build_value_error(field.id, FieldErrorCode.REQUIRED, f"{field.label!r} is required")


def build_custom_values(
    context: CompanyContext, entity: CustomEntity, values: Mapping[UUID, str | None]
) -> dict[str, str]:
    """Return the stored form of a new record's values, which must include every required field."""
    fields = load_fields_by_id(context, entity)
    stored_values = merge_values(fields, {}, values)
    for field_id, field in fields.items():
        if field_id not in stored_values:
            check_optional(field)
    return stored_values


def update_custom_values(
    context: CompanyContext, entity: CustomEntity, record: CustomizableRecord, values: Mapping[UUID, str | None]
) -> dict[str, Change]:
    """Only the values that change are checked, so a newly required field does not block other edits."""
    if not values:
        return {}
    fields = load_fields_by_id(context, entity)
    old_values, record.custom = record.custom, merge_values(fields, record.custom, values)
    return {
        f"custom:{field.label}": Change(old_values.get(field_id), record.custom.get(field_id))
        for field_id, field in fields.items()
        if old_values.get(field_id) != record.custom.get(field_id)
    }


def match_custom_filters(
    context: CompanyContext, entity: CustomEntity, model: type[CustomizableRecord], filters: Sequence[str]
) -> list[ColumnElement[bool]]:
    """Each filter is `<field id>:<value>`. Text matches by substring, and other types by equality."""
    fields = load_fields_by_id(context, entity) if filters else {}
    conditions = []
    for custom_filter in filters:
        field_id, _, value = custom_filter.partition(":")
        if field_id not in fields:
            raise build_value_error(field_id, FieldErrorCode.INVALID, "no such custom field")
        stored_value = model.custom[field_id].astext
        if fields[field_id].type == CustomFieldType.TEXT:
            conditions.append(stored_value.icontains(value, autoescape=True))
        else:
            conditions.append(stored_value == normalize_value(fields[field_id], value))
    return conditions
