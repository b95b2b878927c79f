import datetime as dt
from typing import Any
from uuid import UUID

from pydantic import Field

from triveni.core.schemas import CreateSchema, Label, Name, Schema
from triveni.datasets.schemas import FieldKey
from triveni.exports.models import ExportKind, ExportStatus


class ColumnLabels(Schema):
    title: Name
    values: dict[Label, Name] = Field(default_factory=dict, max_length=100)


class ExportCreate(CreateSchema):
    kind: ExportKind
    query: dict[str, Any] = Field(default_factory=dict, description="The query parameters of the list's own route.")
    labels: dict[FieldKey, ColumnLabels] = Field(
        default_factory=dict,
        max_length=200,
        description="Translations by field key. The default is the key and the stored values.",
    )


class ExportRead(Schema):
    id: UUID
    kind: ExportKind
    status: ExportStatus
    file_name: str
    content_type: str
    row_count: int | None
    byte_count: int | None
    created_at: dt.datetime
