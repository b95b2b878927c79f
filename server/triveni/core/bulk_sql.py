from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, Uuid, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY


def match_ids(column: SQLColumnExpression[UUID | None], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `IN` with one array parameter, because a statement takes at most 65,535 parameters."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def match_texts(column: SQLColumnExpression[str | None], texts: Iterable[str]) -> ColumnElement[bool]:
    return column == any_(literal(list(texts), ARRAY(Text)))
