import pytest

from tests.rental.builders import create_challan
from tests.support.records import MAHARASHTRA_GSTIN


@pytest.fixture
def admin(server):
    return server.create_company(gstin=MAHARASHTRA_GSTIN)


@pytest.fixture
def challan(admin):
    return create_challan(admin)
