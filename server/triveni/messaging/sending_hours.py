import datetime as dt

from triveni.companies.context import CompanyContext
from triveni.core.channels import Channel

# Indian operators bar promotional SMS from 21:00 to 10:00.
PROMOTIONAL_SMS_HOURS = range(10, 21)


def find_time_within_hours(context: CompanyContext, hours: range, earliest_time: dt.datetime) -> dt.datetime:
    """Return the first time from `earliest_time` whose hour, in the company's time zone, is in `hours`."""
    local_time = earliest_time.astimezone(context.time_zone)
    if local_time.hour in hours:
        return earliest_time
    date = local_time.date() + dt.timedelta(days=0 if local_time.hour < hours.start else 1)
    return dt.datetime.combine(date, dt.time(hours.start), context.time_zone).astimezone(dt.UTC)


def find_promotion_time(context: CompanyContext, channel: Channel, earliest_time: dt.datetime) -> dt.datetime:
    """Return the first time from `earliest_time` at which `channel` may carry a promotional message."""
    if channel != Channel.SMS:
        return earliest_time
    return find_time_within_hours(context, PROMOTIONAL_SMS_HOURS, earliest_time)
