import pytest
from sqlalchemy import delete, update

from triveni.companies.models import Company
from triveni.insurance.models import Policy


@pytest.fixture
def admin(server):
    """The jobs visit every company of the shared database, so those of earlier tests are taken out of their way."""
    server.execute_statement(delete(Policy).returning(Policy.id))
    server.execute_statement(update(Company).values(modes=["sales"]).returning(Company.id))
    return server.create_company()
