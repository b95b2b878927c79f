"""Connections to PostgreSQL."""

import re
import select
from typing import Any
from uuid import UUID

import psycopg
from pydantic_core import from_json
from sqlalchemy import URL, Engine, create_engine, event, make_url
from sqlalchemy.exc import DisconnectionError

CONNECT_TIMEOUT_SECONDS = 5
COMPANY_FILTER_PATTERN = re.compile(r"company_id = %\((\w+)\)s")
SESSION_SETTINGS = {
    "timezone": "UTC",
    # JIT compilation takes longer than any of this server's statements.
    "jit": "off",
    # The default of 4 is for spinning disks, and prefers table scans to indexes.
    "random_page_cost": "1.1",
    # The planner underestimates a search's matches, and would compare each row with all of them.
    "enable_material": "off",
}


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def discard_closed_connection(connection: psycopg.Connection, *_: object) -> None:
    """Does the job of `pool_pre_ping` without its round trip: an idle socket is readable only once it is closed."""
    poller = select.poll()
    poller.register(connection, select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("PostgreSQL closed the pooled connection")


def execute_with_company_literal(cursor: Any, sql: str, parameters: dict[str, Any], *_: object) -> bool:
    """Write the company's id into `sql`, so that each company has its own prepared statement.

    A shared one would be planned for the average company, and could be 100 times slower for a large one.
    """
    company_sql = COMPANY_FILTER_PATTERN.sub(lambda match: f"company_id = '{UUID(str(parameters[match[1]]))}'", sql)
    cursor.execute(company_sql, parameters)
    # Tells SQLAlchemy that the statement has been executed.
    return True


def create_database_engine(database_url: str, pool_size: int = 1, statement_timeout_seconds: float = 0) -> Engine:
    """A `statement_timeout_seconds` of 0 means no limit."""
    settings = SESSION_SETTINGS | {"statement_timeout": str(round(statement_timeout_seconds * 1000))}
    options = " ".join(f"-c {name}={value}" for name, value in settings.items())
    engine = create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_use_lifo=True,
        query_cache_size=1500,
        skip_autocommit_rollback=True,
        hide_parameters=True,
        # Several times faster than the standard library's, which was a fifth of a list request.
        json_deserializer=from_json,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "keepalives_idle": 60, "options": options},
    )
    event.listen(engine, "checkout", discard_closed_connection)
    event.listen(engine, "do_execute", execute_with_company_literal)
    return engine
