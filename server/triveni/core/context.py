import datetime as dt
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from triveni.core.settings import Settings


@dataclass(frozen=True)
class Context:
    """One transaction. `now` is read from the clock once, when the transaction begins."""

    session: Session
    settings: Settings
    now: dt.datetime

    def acquire_lock(self, key: str) -> None:
        """Serialize the transactions that use `key`, for cases where no row exists yet to lock."""
        self.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
