"""Runs outbox jobs and re-dispatches those that were lost or failed."""

import logging
from collections.abc import Callable, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select

from triveni.core.context import Context
from triveni.core.live_events import get_pending_envelopes
from triveni.core.outbox import LEASE_DURATION, OutboxJob, get_enqueued_jobs
from triveni.gateways.protocols import Gateways, PermanentDeliveryError
from triveni.runtime.resources import Runtime

JobHandler = Callable[[Context, Gateways, dict[str, Any]], None]

MAX_FAILURE_COUNT = 8
SWEEP_BATCH_SIZE = 1000

logger = logging.getLogger(__name__)


def run_job(runtime: Runtime, handlers: Mapping[str, JobHandler], job_id: UUID) -> None:
    """Run the job and delete its row in one transaction. A job that is finished or running elsewhere is skipped."""
    with runtime.begin_transaction() as context:
        job = context.session.scalar(select(OutboxJob).where(OutboxJob.id == job_id).with_for_update(skip_locked=True))
        if job is None:
            return
        try:
            with context.session.begin_nested():
                handlers[job.kind](context, runtime.gateways, job.payload)
        except Exception as error:
            # The handler's writes were rolled back, so its events must not be published.
            get_pending_envelopes(context.session).clear()
            job.failure_count += 1
            logger.exception("job id=%s kind=%s failed, failure_count=%d", job.id, job.kind, job.failure_count)
            if job.failure_count < MAX_FAILURE_COUNT and not isinstance(error, PermanentDeliveryError):
                job.lease_expires_at = context.now + LEASE_DURATION * 2 ** (job.failure_count - 1)
                return
        context.session.delete(job)


def sweep_outbox(runtime: Runtime) -> None:
    with runtime.begin_transaction() as context:
        expired_jobs = context.session.scalars(
            select(OutboxJob)
            .where(OutboxJob.lease_expires_at <= context.now)
            .order_by(OutboxJob.lease_expires_at)
            .limit(SWEEP_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        for job in expired_jobs:
            job.lease_expires_at = context.now + LEASE_DURATION
            get_enqueued_jobs(context.session)[job.id] = job.queue
