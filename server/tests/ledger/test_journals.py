import pytest

from tests.billing.builders import (
    post_journal,
)
from tests.support.member import read_field_errors, read_json
from tests.support.records import (
    get_balances,
)


def test_journal_posts_as_entered(admin):
    post_journal(admin)

    assert get_balances(admin) == {"bank": "5000.00", "capital": "-5000.00"}


def test_unbalanced_journal_is_refused(admin):
    assert read_field_errors(post_journal(admin, lines=[{"account": "bank", "debit": "1"}])) == {
        "lines": "journal_unbalanced"
    }


def test_opening_balances_put_their_difference_in_opening_equity(admin):
    post_journal(
        admin, kind="opening", lines=[{"account": "bank", "debit": "900"}, {"account": "loans", "credit": "200"}]
    )

    assert get_balances(admin)["opening_equity"] == "-700.00"


@pytest.mark.parametrize("account", ["receivables", "customer_advances", "deposits", "unknown", "expense:"])
def test_journal_cannot_post_to_a_customer_account_or_an_unknown_one(admin, account):
    response = post_journal(admin, lines=[{"account": account, "debit": "1"}, {"account": "bank", "credit": "1"}])

    assert read_field_errors(response) == {"lines.0.account": "account_not_allowed"}


def test_reversed_journal_leaves_no_balance(admin):
    admin.post(f"journals/{read_json(post_journal(admin))['id']}/reverse")

    assert get_balances(admin) == {}
