import pytest
from sqlalchemy import delete

from triveni.automations.models import Automation


@pytest.fixture(autouse=True)
def isolated_scheduler(server):
    """The scheduler serves every company, so earlier tests' rules are removed."""
    server.execute_statement(delete(Automation).returning(Automation.id))
