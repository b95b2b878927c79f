"""Keyset pagination. A cursor holds the sort values of the last row of the previous page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Select, Tuple, func, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.schemas import OptionalShortText, Schema, constrain_text

ItemT = TypeVar("ItemT")


class PageQuery(Schema):
    limit: int = Field(default=50, ge=1, le=200)
    cursor: Annotated[str, constrain_text(2000)] | None = None


class SearchQuery(PageQuery):
    q: OptionalShortText = None


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


class SortOrder:
    """An ordering by non-null columns, the last of which is unique."""

    def __init__(self, *columns: InstrumentedAttribute[Any], descending: bool = False) -> None:
        self.columns = columns
        self.descending = descending
        self.clauses = [column.desc() if descending else column.asc() for column in columns]
        self.sort_key = tuple_(*columns)
        cursor_type: Any = tuple.__class_getitem__(tuple(column.type.python_type for column in columns))
        self.cursor_adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(cursor_type)

    def match_rows_after(self, last_values: Tuple | tuple[Any, ...]) -> ColumnElement[bool]:
        return self.sort_key < last_values if self.descending else self.sort_key > last_values

    def encode_cursor(self, row: object) -> str:
        values = tuple(getattr(row, column.key) for column in self.columns)
        return base64.urlsafe_b64encode(self.cursor_adapter.dump_json(values)).decode()

    def decode_cursor(self, cursor: str) -> tuple[Any, ...]:
        error = InvalidInputError({"cursor": FieldErrorCode.INVALID}, "cursor is not a nextCursor of this list")
        try:
            values = self.cursor_adapter.validate_json(base64.urlsafe_b64decode(cursor))
        except ValueError:
            raise error from None
        if any("\x00" in str(value) for value in values):
            raise error
        return values


def select_page(statement: Select[ItemT], order: SortOrder, query: PageQuery) -> Select[ItemT]:
    """Select one row more than the page holds, which shows whether there is a next page."""
    if query.cursor:
        statement = statement.where(order.match_rows_after(order.decode_cursor(query.cursor)))
    return statement.order_by(*order.clauses).limit(query.limit + 1)


def build_page(rows: Sequence[ItemT], order: SortOrder, query: PageQuery) -> RowPage[ItemT]:
    items = rows[: query.limit]
    return RowPage(items, order.encode_cursor(items[-1]) if len(rows) > query.limit else None)


def fetch_page(session: Session, statement: Select[ItemT], order: SortOrder, query: PageQuery) -> RowPage[ItemT]:
    return build_page(session.scalars(select_page(statement, order, query)).all(), order, query)


def count_rows(session: Session, statement: Select[Any]) -> int:
    return session.execute(select(func.count()).select_from(statement.subquery())).scalar_one()
