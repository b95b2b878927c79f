"""A temporary environment for tests and benchmarks, which shares no data with `npm run dev`."""

import secrets
import socket
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from redis import Redis
from sqlalchemy import make_url

from dev.environment import DevEnvironment
from dev.services import drop_database, prepare_services


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def delete_redis_keys(environment: DevEnvironment) -> None:
    with Redis.from_url(environment.redis_url) as redis:
        for key in redis.scan_iter(f"{environment.redis_key_prefix}:*", count=1000):
            redis.delete(key)


@contextmanager
def create_isolated_environment() -> Iterator[DevEnvironment]:
    name = f"triveni_test_{secrets.token_hex(6)}"
    database_url = make_url(DevEnvironment().database_url).set(database=name)
    with tempfile.TemporaryDirectory(prefix=name) as state_directory:
        environment = DevEnvironment(
            database_url=database_url.render_as_string(hide_password=False),
            redis_key_prefix=name,
            api_host="127.0.0.1",
            api_port=find_free_port(),
            smtp_sink_port=find_free_port(),
            dev_state_directory=Path(state_directory),
        )
        prepare_services(environment)
        try:
            yield environment
        finally:
            drop_database(environment.database_url)
            delete_redis_keys(environment)
