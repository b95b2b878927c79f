from uuid import UUID

from sqlalchemy import select

from tests.billing.builders import post_journal
from tests.support.member import read_json
from triveni.ledger.jobs import merge_daily_totals
from triveni.ledger.models import DailyTotal


def test_merging_leaves_one_row_for_an_account_and_date(server, admin):
    post_journal(admin)
    merge_daily_totals(server.runtime)
    post_journal(admin)

    merge_daily_totals(server.runtime)

    bank_totals = select(DailyTotal.net_debit).filter_by(company_id=UUID(admin.company_id), account="bank")
    assert [net_debit for (net_debit,) in server.execute_statement(bank_totals)] == [10000]


def test_balance_sheet_includes_merged_and_unmerged_postings(server, admin):
    post_journal(admin)
    merge_daily_totals(server.runtime)
    post_journal(admin)

    assert read_json(admin.get("reports/balance-sheet"))["totalAssets"] == "10000.00"
