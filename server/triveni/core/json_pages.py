"""Pages whose items PostgreSQL encodes as JSON, which is faster than building ORM objects and schemas."""

from functools import cache, lru_cache
from typing import Any, NamedTuple

from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Numeric,
    Select,
    Text,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    tuple_,
)
from sqlalchemy.dialects import postgresql
from sqlalchemy.orm import Session

from triveni.core.pagination import PageQuery, RowPage, SearchQuery, SortOrder, build_page
from triveni.core.records import get_selected_model
from triveni.core.schemas import Schema
from triveni.core.text_search import build_search_patterns, match_search_patterns

PAGING_FIELD_NAMES = {"limit", "cursor", "sort"}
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
    columns = [
        format_json_value(getattr(model, name)).label(field.alias) for name, field in schema.model_fields.items()
    ]
    # As text, the expression is one node of each statement's cache key instead of dozens.
    sql = str(select(*columns).compile(dialect=postgresql.dialect()))  # type: ignore[no-untyped-call]
    select_clause = sql.rpartition("FROM")[0]
    return literal_column(f"(SELECT row_to_json(item) FROM ({select_clause}) AS item)")


class PageShape(NamedTuple):
    """The parts of a request that change the statement, and not only its parameters."""

    row_count: int
    has_cursor: bool
    is_filtered: bool
    search_pattern_names: tuple[str, ...]


# Keyed by the identity of `statement`. A list with no filter but a search passes the same one in every request.
@lru_cache(maxsize=128)
def select_json_page(
    statement: Select[Any], order: SortOrder, json_object: ColumnElement[Any], shape: PageShape
) -> Select[*tuple[Any, ...]]:
    model = get_selected_model(statement)
    rows = statement.order_by(*order.clauses)
    if shape.has_cursor:
        last_values = tuple_(*(bindparam(f"last_{column.key}", type_=column.type) for column in order.columns))
        rows = rows.where(order.match_rows_after(last_values))
    if shape.search_pattern_names:
        rows = rows.where(
            match_search_patterns(model.search_text, {name: bindparam(name) for name in shape.search_pattern_names})
        )
    columns = (cast(json_object, Text), *order.columns)
    if not shape.is_filtered:
        # A literal limit lets PostgreSQL reuse its plan. A filter's best plan depends on the filter's value.
        return rows.with_only_columns(*columns).limit(literal_column(f"{shape.row_count:d}"))
    # An index alone can give the ids, and only the page is encoded, not every row that is sorted.
    page_ids = func.array(rows.with_only_columns(model.id).limit(shape.row_count).correlate(None).scalar_subquery())
    return select(*columns).where(model.id == any_(page_ids)).order_by(*order.clauses)


def fetch_json_page(
    session: Session, statement: Select[Any], order: SortOrder, query: PageQuery, json_object: ColumnElement[Any]
) -> RowPage[str]:
    """Also applies the `q` of a `SearchQuery`, to the model's `search_text`."""
    patterns = build_search_patterns(query.q) if isinstance(query, SearchQuery) and query.q else {}
    parameters = dict(patterns)
    if query.cursor:
        last_values = zip(order.columns, order.decode_cursor(query.cursor), strict=True)
        parameters |= {f"last_{column.key}": value for column, value in last_values}
    is_filtered = not query.model_fields_set <= PAGING_FIELD_NAMES
    shape = PageShape(query.limit + 1, bool(query.cursor), is_filtered, tuple(patterns))
    json_page = select_json_page(statement, order, json_object, shape)
    page = build_page(session.connection().execute(json_page, parameters).all(), order, query)
    return RowPage([row[0] for row in page.items], page.next_cursor)


def encode_json_page(page: RowPage[str], **other_fields: object) -> str:
    """Return the JSON of a `Page`, with `other_fields` added."""
    members = to_json({"nextCursor": page.next_cursor, **other_fields}).decode()[1:-1]
    return f'{{"items":[{",".join(page.items)}],{members}}}'
