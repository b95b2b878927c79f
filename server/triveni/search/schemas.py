from uuid import UUID

from pydantic import Field

from triveni.core.schemas import OptionalShortText, Schema
from triveni.records.models import RecordType


class GlobalSearchQuery(Schema):
    q: OptionalShortText = None
    type: RecordType | None = None
    limit: int = Field(default=10, ge=1, le=200, description="The most results of each type.")


class SearchResult(Schema):
    type: RecordType
    id: UUID
    title: str
    detail: str | None = None


class SearchResults(Schema):
    """`truncatedTypes` are the types that have more than `limit` matches."""

    items: list[SearchResult]
    truncated_types: list[RecordType]
