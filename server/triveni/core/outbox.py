"""Work that must follow a commit. PostgreSQL holds the job; Celery only carries its id."""

import datetime as dt
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, Session, mapped_column

from triveni.core.context import Context
from triveni.core.database import Record

LEASE_DURATION = dt.timedelta(seconds=30)


class JobQueue(StrEnum):
    """Workers take from the queues in turn, so a one-time code never waits behind a mass mailing."""

    DEFAULT = auto()
    BULK = auto()
    EXPORTS = auto()


class OutboxJob(Record):
    __tablename__ = "outbox_jobs"

    kind: Mapped[str]
    queue: Mapped[JobQueue]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    failure_count: Mapped[int] = mapped_column(default=0)
    # The sweep dispatches the job again if its row still exists at this time.
    lease_expires_at: Mapped[dt.datetime] = mapped_column(index=True)


def get_enqueued_jobs(session: Session) -> dict[UUID, JobQueue]:
    """Return the mutable mapping of the jobs to dispatch after `session` commits."""
    queues_by_job_id: dict[UUID, JobQueue] = session.info.setdefault("enqueued_jobs", {})
    return queues_by_job_id


def enqueue_job(
    context: Context,
    kind: str,
    payload: dict[str, Any],
    delay: dt.timedelta | None = None,
    queue: JobQueue = JobQueue.DEFAULT,
) -> None:
    """Run the job after the commit or, with `delay`, at the first sweep after that time."""
    job = OutboxJob(
        id=uuid4(),
        kind=kind,
        queue=queue,
        payload=payload,
        created_at=context.now,
        lease_expires_at=context.now + (delay or LEASE_DURATION),
    )
    context.session.add(job)
    if not delay:
        get_enqueued_jobs(context.session)[job.id] = queue
