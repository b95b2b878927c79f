import datetime as dt


class SystemClock:
    def get_current_time(self) -> dt.datetime:
        return dt.datetime.now(dt.UTC)
