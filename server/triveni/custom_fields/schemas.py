from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from triveni.core.schemas import OMITTED, BlankAsNone, CreateSchema, Label, Schema, constrain_text
from triveni.custom_fields.models import CustomEntity, CustomFieldType

MAX_FIELD_COUNT_PER_ENTITY = 40


def remove_duplicates(options: list[str]) -> list[str]:
    return list(dict.fromkeys(options))


Options = Annotated[list[Label], Field(max_length=200), AfterValidator(remove_duplicates)]
CustomValue = Annotated[str, Field(coerce_numbers_to_str=True), constrain_text(2000)]
# Keyed by field id. A PATCH changes only the keys that it sends, and null clears a value.
CustomValues = dict[UUID, Annotated[CustomValue | None, BlankAsNone]]
CustomFilter = Annotated[str, StringConstraints(max_length=300, pattern=r"^[0-9a-f-]{36}:[^\x00]+$")]
CustomFilters = Annotated[
    list[CustomFilter], Field(max_length=MAX_FIELD_COUNT_PER_ENTITY, description="`<fieldId>:<value>`")
]


class CustomFieldCreate(CreateSchema):
    entity: CustomEntity
    label: Label
    type: CustomFieldType
    options: Options = Field(default_factory=list)
    required: bool = False


class CustomFieldUpdate(Schema):
    """The type cannot change, because stored values might not fit another."""

    label: Label = OMITTED
    options: Options = OMITTED
    required: bool = OMITTED


class CustomFieldOrder(Schema):
    entity: CustomEntity
    ids: Annotated[list[UUID], Field(max_length=200)]


class CustomFieldRead(Schema):
    id: UUID
    entity: CustomEntity
    label: str
    type: CustomFieldType
    options: list[str]
    required: bool
