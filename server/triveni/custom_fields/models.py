from enum import StrEnum, auto

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from triveni.core.database import DeletableRecord


class CustomEntity(StrEnum):
    LEAD = auto()
    CUSTOMER = auto()
    POLICY = auto()
    ASSET = auto()
    TICKET = auto()


class CustomFieldType(StrEnum):
    TEXT = auto()
    NUMBER = auto()
    DATE = auto()
    SELECT = auto()


class CustomField(DeletableRecord):
    __tablename__ = "custom_fields"
    __table_args__ = (Index(None, "company_id", "entity"),)

    entity: Mapped[CustomEntity]
    label: Mapped[str]
    type: Mapped[CustomFieldType]
    options: Mapped[list[str]] = mapped_column(ARRAY(Text))
    required: Mapped[bool]
    sort_index: Mapped[int]


class CustomizableRecord(DeletableRecord):
    __abstract__ = True

    # Maps a custom field's id to its value as text. The values of a removed field stay.
    custom: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict, server_default="{}")
