from uuid import uuid4

import pytest
from sqlalchemy import select, text

from triveni.core.engine import create_database_engine
from triveni.customers.models import Customer

# psycopg prepares a statement after five executions.
EXECUTION_COUNT = 6


@pytest.fixture
def connection(environment):
    engine = create_database_engine(environment.database_url)
    with engine.connect() as connection:
        yield connection
    engine.dispose()


def count_prepared_statements(connection):
    return connection.scalar(text("SELECT count(*) FROM pg_prepared_statements"))


def test_each_company_has_its_own_prepared_statement(connection):
    for company_id in [uuid4(), uuid4()] * EXECUTION_COUNT:
        connection.execute(select(Customer.id).filter_by(company_id=company_id))

    assert count_prepared_statements(connection) == 2


def test_records_of_one_company_share_a_prepared_statement(connection):
    company_id = uuid4()

    for _ in range(EXECUTION_COUNT):
        connection.execute(select(Customer.id).filter_by(company_id=company_id, id=uuid4()))

    assert count_prepared_statements(connection) == 1


def test_company_id_that_is_not_a_uuid_never_reaches_the_sql(connection):
    statement = text("SELECT id FROM customers WHERE company_id = :company_id")

    with pytest.raises(ValueError, match="UUID"):
        connection.execute(statement, {"company_id": "Asha's shop"})
