import logging
from collections.abc import Mapping
from uuid import UUID

from celery import Celery
from kombu import Queue
from kombu.exceptions import OperationalError

from triveni.core.outbox import JobQueue
from triveni.core.settings import Settings

RUN_JOB_TASK = "outbox.run_job"

logger = logging.getLogger(__name__)


def create_broker_client(settings: Settings) -> Celery:
    celery = Celery("triveni", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": 1,
            "socket_timeout": 5,
            # A request must not wait for Redis to return: the sweep dispatches its jobs later.
            "max_retries": 0,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_default_queue=JobQueue.DEFAULT.value,
        task_queues=[Queue(queue.value, routing_key=queue.value) for queue in JobQueue],
        task_ignore_result=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
    )
    return celery


def dispatch_jobs(celery: Celery, queues_by_job_id: Mapping[UUID, JobQueue]) -> None:
    try:
        for job_id, queue in queues_by_job_id.items():
            celery.send_task(RUN_JOB_TASK, args=(str(job_id),), queue=queue.value)
    except OperationalError:
        logger.warning("Redis is unreachable; the outbox sweep will dispatch the jobs")
