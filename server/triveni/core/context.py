import datetime as dt
from dataclasses import dataclass

from sqlalchemy import text
from sqlalchemy.orm import Session

from triveni.core.settings import Settings

ACQUIRE_LOCK = text("SELECT pg_advisory_xact_lock(hashtextextended(:key, 0))")


@dataclass(frozen=True)
class Context:
    """One transaction. `now` is read from the clock once, when the transaction begins."""

    session: Session
    settings: Settings
    now: dt.datetime

    def acquire_lock(self, key: str) -> None:
        """Serialize the transactions that use `key`, for cases where no row exists yet to lock."""
        self.session.execute(ACQUIRE_LOCK, {"key": key})
