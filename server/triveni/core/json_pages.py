"""Pages whose items PostgreSQL encodes as JSON, which is faster than building ORM objects and schemas."""

from functools import cache, lru_cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Numeric,
    Select,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    tuple_,
)
from sqlalchemy.dialects import postgresql
from sqlalchemy.orm import Session

from triveni.core.pagination import PageQuery, RowPage, SortOrder, build_page
from triveni.core.records import get_selected_model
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


# Keyed by the identity of `statement`. A list with no filter passes the same one in every request.
@lru_cache(maxsize=128)
def select_json_rows(
    statement: Select[Any], order: SortOrder, json_object: ColumnElement[Any], has_cursor: bool
) -> Select[*tuple[Any, ...]]:
    if has_cursor:
        last_values = tuple_(*(bindparam(f"last_{column.key}", type_=column.type) for column in order.columns))
        statement = statement.where(order.match_rows_after(last_values))
    table_name = get_selected_model(statement).__tablename__
    rows: Select[Any] = statement.with_only_columns(literal_column(f"{table_name}.*"), maintain_column_froms=True)
    # Only the page is encoded, not every row that is sorted. `json_object` refers to the subquery by `table_name`.
    page_rows = rows.order_by(*order.clauses).limit(bindparam("row_count")).subquery(table_name)
    sort_columns = [literal_column(column.key, column.type) for column in order.columns]
    sort_clauses = [column.desc() if order.descending else column.asc() for column in sort_columns]
    return select(cast(json_object, Text), *sort_columns).select_from(page_rows).order_by(*sort_clauses)


def fetch_json_page(
    session: Session, statement: Select[Any], order: SortOrder, query: PageQuery, json_object: ColumnElement[Any]
) -> RowPage[str]:
    parameters = {"row_count": query.limit + 1}
    if query.cursor:
        last_values = zip(order.columns, order.decode_cursor(query.cursor), strict=True)
        parameters |= {f"last_{column.key}": value for column, value in last_values}
    json_rows = select_json_rows(statement, order, json_object, bool(query.cursor))
    page = build_page(session.connection().execute(json_rows, parameters).all(), order, query)
    return RowPage([row[0] for row in page.items], page.next_cursor)


def encode_json_page(page: RowPage[str], **other_fields: object) -> str:
    """Return the JSON of a `Page`, with `other_fields` added."""
    members = to_json({"nextCursor": page.next_cursor, **other_fields}).decode()[1:-1]
    return f'{{"items":[{",".join(page.items)}],{members}}}'
