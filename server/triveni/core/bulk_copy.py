"""Inserts many rows with COPY, which is several times faster than batched INSERT statements."""

from collections.abc import Sequence
from typing import Any, cast

import psycopg
from psycopg import sql
from sqlalchemy import Column, ColumnDefault, Table
from sqlalchemy.orm import Session

from triveni.core.database import Base


def get_column_value(record: Base, column: Column[Any]) -> Any:
    value = vars(record).get(column.name)
    if value is None and isinstance(column.default, ColumnDefault):
        return column.default.arg(None) if column.default.is_callable else column.default.arg
    return value


def copy_records(session: Session, records: Sequence[Base]) -> None:
    """Insert `records`, which are of one model and stay outside the session."""
    if not records:
        return
    session.flush()
    connection = session.connection()
    table = cast(Table, records[0].__table__)
    assigned_names = {name for record in records for name in vars(record)}
    columns = [column for column in table.c if column.name in assigned_names or column.default is not None]
    processors = [column.type.dialect_impl(connection.dialect).bind_processor(connection.dialect) for column in columns]
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table.name), sql.SQL(", ").join(sql.Identifier(column.name) for column in columns)
    )
    driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
    with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
        for record in records:
            values = (get_column_value(record, column) for column in columns)
            copy.write_row(
                [
                    processor(value) if processor and value is not None else value
                    for processor, value in zip(processors, values, strict=True)
                ]
            )
