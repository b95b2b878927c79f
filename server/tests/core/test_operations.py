import json
import logging

import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from dev.isolation import find_free_port
from tests.support.records import pick_fields
from triveni.core.engine import create_database_engine
from triveni.core.json_logging import JsonFormatter


@pytest.fixture
def json_log(caplog):
    caplog.set_level(logging.INFO, "triveni")
    caplog.handler.setFormatter(JsonFormatter())
    return caplog


def test_request_log_has_the_route_template_and_the_response_id(server, json_log):
    response = server.client.get("/join/SECRETCODE?q=Sunita")

    assert pick_fields(json.loads(json_log.text), "route", "status", "requestId") == (
        "/join/{code}",
        404,
        response.headers["X-Request-Id"],
    )
    assert "SECRETCODE" not in json_log.text
    assert "Sunita" not in json_log.text


def test_logged_exception_has_its_type_but_not_its_message(json_log):
    logging.getLogger("triveni").error("failed", exc_info=ValueError("sunita@example.com"))

    assert json.loads(json_log.text)["exception"] == "ValueError"
    assert "sunita" not in json_log.text


def test_server_without_postgresql_is_not_ready(server, settings):
    server.override_settings(database_url=f"postgresql://127.0.0.1:{find_free_port()}/absent")
    response = server.client.get("/ready")
    server.override_settings(database_url=settings.database_url)

    assert (response.status_code, response.json()) == (503, {"database": False, "redis": True})


def test_server_without_redis_is_ready(server):
    server.override_settings(redis_url=f"redis://127.0.0.1:{find_free_port()}")

    response = server.client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": False})


def test_statement_past_the_timeout_is_cancelled(settings):
    engine = create_database_engine(settings.database_url, statement_timeout_seconds=0.05)

    with engine.connect() as connection, pytest.raises(OperationalError, match="statement timeout"):
        connection.execute(select(func.pg_sleep(30)))
    engine.dispose()


def test_pooled_connection_that_postgresql_closed_is_replaced(server, settings, admin):
    [(backend_id,)] = server.execute_statement(select(func.pg_backend_pid()))
    other_engine = create_database_engine(settings.database_url)
    with other_engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(backend_id, 10_000)))
    other_engine.dispose()

    assert admin.get("customers").status_code == 200
