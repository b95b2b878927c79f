import datetime as dt


def get_pending_reminder_time(remind_at: dt.datetime | None, now: dt.datetime) -> dt.datetime | None:
    """A time that passed before it reached the server gets no reminder: the offline phone has already shown one."""
    return remind_at if remind_at and remind_at >= now else None
