import datetime as dt

from dateutil.relativedelta import relativedelta

from triveni.billing.numbering import get_financial_year_start
from triveni.datasets.schemas import RelativePeriod


def resolve_period(period: RelativePeriod, today: dt.date) -> tuple[dt.date, dt.date]:
    """Return the first and last day of `period`."""
    month_start = today.replace(day=1)
    quarter_start = month_start - relativedelta(months=(today.month - 1) % 3)
    year_start = get_financial_year_start(today)
    start_date, month_count = {
        RelativePeriod.THIS_MONTH: (month_start, 1),
        RelativePeriod.LAST_MONTH: (month_start - relativedelta(months=1), 1),
        RelativePeriod.THIS_QUARTER: (quarter_start, 3),
        RelativePeriod.LAST_QUARTER: (quarter_start - relativedelta(months=3), 3),
        RelativePeriod.THIS_FINANCIAL_YEAR: (year_start, 12),
        RelativePeriod.LAST_FINANCIAL_YEAR: (year_start - relativedelta(months=12), 12),
        RelativePeriod.LAST_12_MONTHS: (month_start - relativedelta(months=11), 12),
    }[period]
    return start_date, start_date + relativedelta(months=month_count, days=-1)
