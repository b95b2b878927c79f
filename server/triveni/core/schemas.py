"""The base schema and the field types that requests share."""

import datetime as dt
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

# The default of a PATCH field that may be left out but may not be null.
OMITTED: Any = None

MIN_YEAR = 1900
MAX_YEAR = 2199


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)


class EventSchema(Schema):
    """A WebSocket event from the server. Its `type` has a default and is still required in the generated client."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class CreateSchema(Schema):
    """A create request. Repeating one with the same `id` has no second effect."""

    id: UUID | None = None


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def check_year(value: dt.date) -> dt.date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        details = {"year": value.year, "min": MIN_YEAR, "max": MAX_YEAR}
        raise PydanticCustomError("date_invalid", "year={year} is outside {min}..{max}", details)
    return value


def constrain_text(max_length: int, min_length: int = 0) -> StringConstraints:
    # PostgreSQL cannot store the NUL character.
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$")


BlankAsNone = BeforeValidator(convert_blank_to_none)

Name = Annotated[str, constrain_text(200, min_length=1)]
Label = Annotated[str, constrain_text(60, min_length=1)]
OptionalShortText = Annotated[Annotated[str, constrain_text(200)] | None, BlankAsNone]
OptionalLongText = Annotated[Annotated[str, constrain_text(2000)] | None, BlankAsNone]
Date = Annotated[dt.date, AfterValidator(check_year)]
Instant = Annotated[AwareDatetime, AfterValidator(check_year)]
