import pytest
from sqlalchemy import update

from triveni.campaigns.models import Campaign


@pytest.fixture(autouse=True)
def isolated_scheduler(server):
    """The scheduler serves every company, so earlier tests' campaigns are taken off it."""
    server.execute_statement(update(Campaign).values(next_batch_at=None).returning(Campaign.id))
