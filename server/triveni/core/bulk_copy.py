"""Inserts many rows with COPY, which is faster than batched INSERT statements."""

from collections.abc import Mapping, Sequence
from typing import Any, TypeVar, cast

import psycopg
from psycopg import sql
from sqlalchemy import Column, ColumnDefault, Dialect, Table
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from triveni.core.database import Base

ModelT = TypeVar("ModelT", bound=Base)


def build_untracked_record(model: type[ModelT], /, **values: object) -> ModelT:
    """Like `model(**values)` without change tracking, which is most of its cost. Never add the result to a session."""
    record = model()
    vars(record).update(values)
    return record


def list_column_values(column: Column[Any], rows: Sequence[Mapping[str, Any]], dialect: Dialect) -> list[Any]:
    """Apply the column's default and type conversion, as an INSERT through SQLAlchemy would."""
    values = [row.get(column.name) for row in rows]
    if isinstance(default := column.default, ColumnDefault):
        get_default = default.arg if default.is_callable else lambda _: default.arg
        values = [get_default(None) if value is None else value for value in values]
    if convert_value := column.type.dialect_impl(dialect).bind_processor(dialect):
        values = [None if value is None else convert_value(value) for value in values]
    return values


def copy_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Each row maps column names to values. A failure raises the SQLAlchemy exception that an INSERT would."""
    if not rows:
        return
    session.flush()
    connection = session.connection()
    table = cast(Table, model.__table__)
    given_names = set().union(*rows)
    columns = [column for column in table.c if column.name in given_names or column.default is not None]
    values_by_column = [list_column_values(column, rows, connection.dialect) for column in columns]
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table.name), sql.SQL(", ").join(sql.Identifier(column.name) for column in columns)
    )
    driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
    try:
        with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
            for values in zip(*values_by_column, strict=True):
                copy.write_row(values)
    except psycopg.Error as error:
        raise DBAPIError.instance(statement.as_string(), None, error, psycopg.Error) from error
