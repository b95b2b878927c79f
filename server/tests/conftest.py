import secrets

import pytest
from fastapi.testclient import TestClient

from dev.isolation import create_isolated_environment
from tests.support.server import Server, build_test_gateways
from triveni.api import create_api
from triveni.auth.passwords import password_hasher
from triveni.core.engine import create_database_engine
from triveni.runtime.resources import Runtime

password_hasher.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def environment():
    with create_isolated_environment() as isolated_environment:
        yield isolated_environment


@pytest.fixture(scope="session")
def http_client(environment):
    with TestClient(create_api(environment.build_settings(), build_test_gateways(environment))) as client:
        yield client


@pytest.fixture
def settings(environment):
    """Each test has its own Redis key prefix, and so its own rate limits."""
    prefix = f"{environment.redis_key_prefix}:{secrets.token_hex(4)}"
    return environment.build_settings().model_copy(update={"redis_key_prefix": prefix})


@pytest.fixture(scope="session")
def engine(environment):
    """Shared by the tests, so that each statement is compiled once."""
    shared_engine = create_database_engine(environment.database_url, environment.build_settings().database_pool_size)
    yield shared_engine
    shared_engine.dispose()


@pytest.fixture
def server(environment, http_client, settings, engine):
    """The API with a new clock and new gateways. Tests share a database and each creates its own company."""
    runtime = Runtime(settings, build_test_gateways(environment))
    runtime.engine = engine
    test_server = Server(http_client, runtime)
    yield test_server
    test_server.close()
    # Connections left by concurrent requests would add up to PostgreSQL's limit across the workers.
    if engine.pool.checkedin() > 2:
        engine.dispose()


@pytest.fixture
def admin(server):
    """The admin of a new company in state 27."""
    return server.create_company()
