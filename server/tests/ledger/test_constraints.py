import datetime as dt
from uuid import UUID, uuid4

import pytest
from sqlalchemy import delete, insert, update
from sqlalchemy.exc import IntegrityError

from tests.support.records import issue_invoice
from triveni.ledger.models import LedgerEntry


def test_database_refuses_an_unbalanced_transaction(server, admin):
    unbalanced_entry = insert(LedgerEntry).values(
        company_id=UUID(admin.company_id),
        transaction_id=uuid4(),
        date=dt.date(2026, 6, 15),
        account="cash",
        debit=1,
        credit=0,
        source_type="payment",
        source_id=uuid4(),
    )

    with pytest.raises(IntegrityError, match="is not balanced"):
        server.execute_statement(unbalanced_entry)


@pytest.mark.parametrize("statement", [update(LedgerEntry).values(account="cash"), delete(LedgerEntry)])
def test_database_refuses_to_change_an_entry(server, admin, statement):
    issue_invoice(admin)

    with pytest.raises(IntegrityError, match="append-only"):
        server.execute_statement(statement)
