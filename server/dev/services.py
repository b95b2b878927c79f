"""Checks PostgreSQL and Redis, and creates and migrates the database."""

import sys
from urllib.parse import urlsplit

from redis import AuthenticationError, Redis, RedisError
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError, ProgrammingError

from dev.environment import DevEnvironment
from triveni.core.engine import CONNECT_TIMEOUT_SECONDS, parse_database_url
from triveni.core.schema_migration import migrate_database


def connect_maintenance_database(database_url: str) -> Connection:
    engine = create_engine(
        parse_database_url(database_url).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    try:
        return engine.connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        if "FATAL" in reason or "password" in reason:
            problem, remedy = "refused the login", "Create a role (sudo -u postgres createuser --createdb $USER)"
        else:
            problem, remedy = "is unreachable", "Start PostgreSQL"
        sys.exit(f"PostgreSQL at {make_url(database_url)} {problem}: {reason}\n{remedy}, or set DATABASE_URL in .env.")


def quote_database_name(connection: Connection, database_url: str) -> str:
    name = make_url(database_url).database or sys.exit("DATABASE_URL has no database name. Append /triveni_dev to it.")
    return connection.dialect.identifier_preparer.quote_identifier(name)


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    url = make_url(database_url)
    with connect_maintenance_database(database_url) as connection:
        if connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": url.database}):
            return
        try:
            connection.execute(text(f"CREATE DATABASE {quote_database_name(connection, database_url)}"))
        except ProgrammingError as error:
            sys.exit(f"PostgreSQL at {url} refused: {error.orig}\nRun ALTER ROLE <role> CREATEDB as a superuser.")


def drop_database(database_url: str) -> None:
    with connect_maintenance_database(database_url) as connection:
        connection.execute(text(f"DROP DATABASE {quote_database_name(connection, database_url)} WITH (FORCE)"))


def check_redis(redis_url: str) -> None:
    url_parts = urlsplit(redis_url)
    address = url_parts.netloc.rpartition("@")[2] or url_parts.path
    try:
        with Redis.from_url(redis_url, socket_connect_timeout=2, socket_timeout=2) as redis:
            redis.ping()
    except AuthenticationError:
        sys.exit(f"Redis at {address} refused the login.\nPut its password in REDIS_URL in .env.")
    except RedisError as error:
        sys.exit(f"Redis at {address} is unreachable: {error}\nStart Redis, or set REDIS_URL in .env.")


def prepare_services(environment: DevEnvironment) -> None:
    """Exit with the cause and its remedy if a service cannot be used."""
    check_redis(environment.redis_url)
    create_database(environment.database_url)
    migrate_database(environment.database_url)
