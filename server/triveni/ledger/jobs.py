from sqlalchemy import delete, func, insert, select, true, tuple_

from triveni.ledger.models import DailyTotal
from triveni.runtime.resources import Runtime


def merge_daily_totals(runtime: Runtime) -> None:
    """Replace the rows of each account and date with their sum. One statement, so no reader sees half of it."""
    key_columns = [DailyTotal.company_id, DailyTotal.account, DailyTotal.date]
    unmerged_keys = select(*key_columns).where(~DailyTotal.is_merged).correlate(None)
    deleted_rows = delete(DailyTotal).where(tuple_(*key_columns).in_(unmerged_keys)).returning(DailyTotal).cte()
    deleted_keys = [deleted_rows.c.company_id, deleted_rows.c.account, deleted_rows.c.date]
    merged_rows = select(*deleted_keys, func.sum(deleted_rows.c.net_debit), true()).group_by(*deleted_keys)
    with runtime.begin_transaction() as context:
        context.acquire_lock("daily_totals")
        context.session.execute(
            insert(DailyTotal).from_select([*key_columns, DailyTotal.net_debit, DailyTotal.is_merged], merged_rows)
        )
