from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from triveni.core.bulk_copy import copy_rows
from triveni.insurance.models import InsuranceSettings


def test_constraint_violation_raises_the_exception_of_an_insert(server):
    with pytest.raises(IntegrityError, match="foreign key"), server.runtime.begin_transaction() as context:
        copy_rows(context.session, InsuranceSettings, [{"company_id": uuid4()}])
