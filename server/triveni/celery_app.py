import datetime as dt
import gc
import logging
from collections.abc import Callable
from typing import NamedTuple
from uuid import UUID

from celery import Celery
from celery.signals import worker_init

from triveni.attachments import jobs as attachments_jobs
from triveni.auth import jobs as auth_jobs
from triveni.automations import jobs as automations_jobs
from triveni.backups import jobs as backups_jobs
from triveni.campaigns import jobs as campaigns_jobs
from triveni.core.settings import Settings
from triveni.exports import jobs as exports_jobs
from triveni.gateways.protocols import Gateways
from triveni.imports import jobs as imports_jobs
from triveni.insurance import jobs as insurance_jobs
from triveni.lead_capture import jobs as lead_capture_jobs
from triveni.ledger import jobs as ledger_jobs
from triveni.messaging import jobs as messaging_jobs
from triveni.notifications import jobs as notifications_jobs
from triveni.onboarding import jobs as onboarding_jobs
from triveni.reminders import jobs as reminders_jobs
from triveni.rental import jobs as rental_jobs
from triveni.runtime.broker import RUN_JOB_TASK
from triveni.runtime.job_runner import JobHandler, run_job, sweep_outbox
from triveni.runtime.resources import Runtime
from triveni.soft_deletion import jobs as soft_deletion_jobs
from triveni.team import jobs as team_jobs

RUN_SCHEDULED_JOB_TASK = "schedule.run_job"


class ScheduledJob(NamedTuple):
    """`function` selects its work by state, so a missed or repeated run is harmless."""

    function: Callable[[Runtime], None]
    interval: dt.timedelta


JOB_HANDLERS: dict[str, JobHandler] = {
    **attachments_jobs.JOB_HANDLERS,
    **auth_jobs.JOB_HANDLERS,
    **automations_jobs.JOB_HANDLERS,
    **campaigns_jobs.JOB_HANDLERS,
    **imports_jobs.JOB_HANDLERS,
    **lead_capture_jobs.JOB_HANDLERS,
    **messaging_jobs.JOB_HANDLERS,
    **notifications_jobs.JOB_HANDLERS,
    **exports_jobs.JOB_HANDLERS,
    **onboarding_jobs.JOB_HANDLERS,
    **rental_jobs.JOB_HANDLERS,
    **team_jobs.JOB_HANDLERS,
}

SCHEDULED_JOBS = {
    "create_nightly_backup": ScheduledJob(backups_jobs.create_nightly_backup, dt.timedelta(minutes=15)),
    "fail_stalled_imports": ScheduledJob(imports_jobs.fail_stalled_imports, dt.timedelta(minutes=5)),
    "purge_import_files": ScheduledJob(imports_jobs.purge_import_files, dt.timedelta(hours=1)),
    "merge_daily_totals": ScheduledJob(ledger_jobs.merge_daily_totals, dt.timedelta(minutes=5)),
    "process_policies": ScheduledJob(insurance_jobs.process_policies, dt.timedelta(minutes=5)),
    "send_birthday_wishes": ScheduledJob(insurance_jobs.send_birthday_wishes, dt.timedelta(minutes=5)),
    "send_due_reminders": ScheduledJob(reminders_jobs.send_due_reminders, dt.timedelta(seconds=30)),
    "start_dated_runs": ScheduledJob(automations_jobs.start_dated_runs, dt.timedelta(minutes=5)),
    "dispatch_due_runs": ScheduledJob(automations_jobs.dispatch_due_runs, dt.timedelta(seconds=30)),
    "advance_campaigns": ScheduledJob(campaigns_jobs.advance_campaigns, dt.timedelta(seconds=3)),
    "sweep_outbox": ScheduledJob(sweep_outbox, dt.timedelta(seconds=15)),
    "purge_expired_credentials": ScheduledJob(auth_jobs.purge_expired_credentials, dt.timedelta(hours=1)),
    "purge_expired_exports": ScheduledJob(exports_jobs.purge_expired_exports, dt.timedelta(hours=1)),
    "purge_deleted_records": ScheduledJob(soft_deletion_jobs.purge_deleted_records, dt.timedelta(hours=6)),
}


@worker_init.connect
def freeze_loaded_objects(**_: object) -> None:
    """Otherwise each full garbage collection during a large job scans every module, model and schema."""
    gc.freeze()


def create_celery(settings: Settings, gateways: Gateways) -> Celery:
    runtime = Runtime(settings, gateways, settings.job_statement_timeout_seconds)
    celery = runtime.celery

    @celery.task(name=RUN_JOB_TASK, shared=False)
    def run_outbox_job(job_id: str) -> None:
        run_job(runtime, JOB_HANDLERS, UUID(job_id))

    @celery.task(name=RUN_SCHEDULED_JOB_TASK, shared=False)
    def run_scheduled_job(name: str) -> None:
        try:
            SCHEDULED_JOBS[name].function(runtime)
        except Exception:
            # Celery's own report would include the exception's message, which can quote data.
            logging.getLogger(__name__).exception("scheduled job name=%s failed", name)

    celery.conf.beat_schedule = {
        name: {"task": RUN_SCHEDULED_JOB_TASK, "args": (name,), "schedule": job.interval}
        for name, job in SCHEDULED_JOBS.items()
    }
    return celery
