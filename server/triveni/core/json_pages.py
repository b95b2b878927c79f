"""Pages whose items PostgreSQL encodes as JSON, in a third of the time that ORM objects and schemas take."""

from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import ColumnElement, DateTime, Numeric, Select, Text, cast, func, literal_column, select
from sqlalchemy.dialects import postgresql
from sqlalchemy.orm import Session

from triveni.core.pagination import PageQuery, RowPage, SortOrder, build_page, select_page
from triveni.core.schemas import Schema

INSTANT_FORMAT: ColumnElement[str] = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'""")


def format_json_value(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Spell amounts and instants as Pydantic does. Connections are in UTC."""
    if isinstance(column.type, Numeric):
        return cast(column, Text)
    if isinstance(column.type, DateTime):
        return func.replace(func.to_char(column, INSTANT_FORMAT), literal_column("'.000000'"), literal_column("''"))
    return column


@cache
def build_json_object(model: type, schema: type[Schema]) -> ColumnElement[Any]:
    """Each field of `schema` must name a column of `model`."""
    arguments: list[ColumnElement[Any]] = []
    for name, field in schema.model_fields.items():
        arguments += [literal_column(f"'{field.alias}'"), format_json_value(getattr(model, name))]
    statement = select(func.json_build_object(*arguments).label("item"))
    # As text, the expression is one node of each statement's cache key instead of dozens.
    sql = str(statement.compile(dialect=postgresql.dialect()))  # type: ignore[no-untyped-call]
    return literal_column(sql.removeprefix("SELECT ").rpartition(" AS item")[0])


def fetch_json_page(
    session: Session, statement: Select[Any], order: SortOrder, query: PageQuery, json_object: ColumnElement[Any]
) -> RowPage[str]:
    json_rows = select_page(statement, order, query).with_only_columns(cast(json_object, Text), *order.columns)
    page = build_page(session.connection().execute(json_rows).all(), order, query)
    return RowPage([row[0] for row in page.items], page.next_cursor)


def encode_json_page(page: RowPage[str], **other_fields: object) -> str:
    """Return the JSON of a `Page`, with `other_fields` added."""
    members = to_json({"nextCursor": page.next_cursor, **other_fields}).decode()[1:-1]
    return f'{{"items":[{",".join(page.items)}],{members}}}'
