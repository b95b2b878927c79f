import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.api import create_dev_api
from dev.isolation import create_isolated_environment
from tests.support.server import Server
from tests.support.sync import build_mutation, sync_mutations


@pytest.fixture
def empty_server():
    with create_isolated_environment() as environment, TestClient(create_dev_api(environment)) as client:
        yield Server(client, client.app.state.runtime)


def test_large_batch_analyzes_the_table_that_it_fills(empty_server):
    admin = empty_server.create_company()
    payload = {"name": "Sunita Deshpande", "phone": "9000000001"}

    sync_mutations(admin, *(build_mutation(admin, "customer.create", payload) for _ in range(200)))

    assert empty_server.execute_statement(text("SELECT reltuples FROM pg_class WHERE relname = 'customers'")) == [
        (200,)
    ]
