import datetime as dt
import logging
from typing import Any
from uuid import UUID

from sqlalchemy import select

from triveni.automations.events import DATED_EVENT_SELECTORS, insert_runs, select_creation_event
from triveni.automations.models import Automation, AutomationRun
from triveni.automations.runs import advance_run
from triveni.companies.system_context import find_system_context
from triveni.core.context import Context
from triveni.core.outbox import JobQueue, enqueue_job
from triveni.gateways.protocols import Gateways
from triveni.insurance.rules import SENDING_HOURS
from triveni.records.automation_events import START_RUN_JOB
from triveni.runtime.resources import Runtime

CONTINUE_RUN_JOB = "automations.continue_run"
DISPATCH_BATCH_SIZE = 500
# A run whose job has not succeeded within this time is dispatched again.
DISPATCH_TIMEOUT = dt.timedelta(hours=2)

logger = logging.getLogger(__name__)


def start_run(context: Context, gateways: Gateways, payload: dict[str, Any]) -> None:
    automation = context.session.get_one(Automation, UUID(payload["automation_id"]))
    if company_context := find_system_context(context, automation.company_id):
        event = select_creation_event(company_context, automation, UUID(payload["record_id"]))
        for run_id in insert_runs(company_context, automation, event):
            advance_run(company_context, context.session.get_one(AutomationRun, run_id))


def continue_run(context: Context, gateways: Gateways, payload: dict[str, Any]) -> None:
    run = context.session.get(AutomationRun, UUID(payload["id"]), with_for_update=True)
    if run is None:
        return
    if company_context := find_system_context(context, run.company_id):
        advance_run(company_context, run)
    else:
        run.next_step_at = None


def dispatch_due_runs(runtime: Runtime) -> None:
    with runtime.begin_transaction() as context:
        due_runs = context.session.scalars(
            select(AutomationRun)
            .where(AutomationRun.next_step_at <= context.now)
            .order_by(AutomationRun.next_step_at)
            .limit(DISPATCH_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        for run in due_runs:
            run.next_step_at = context.now + DISPATCH_TIMEOUT
            enqueue_job(context, CONTINUE_RUN_JOB, {"id": str(run.id)}, queue=JobQueue.BULK)


def insert_dated_runs(context: Context, automation_id: UUID) -> None:
    automation = context.session.get_one(Automation, automation_id)
    company_context = find_system_context(context, automation.company_id)
    if company_context and context.now.astimezone(company_context.time_zone).hour in SENDING_HOURS:
        insert_runs(company_context, automation, DATED_EVENT_SELECTORS[automation.trigger](company_context, automation))


def start_dated_runs(runtime: Runtime) -> None:
    """Between 09:00 and 21:00, store a run for each due policy, birthday and overdue invoice that has none."""
    with runtime.begin_transaction() as context:
        automation_ids = context.session.scalars(
            select(Automation.id).where(Automation.match_active(), Automation.trigger.in_(DATED_EVENT_SELECTORS))
        ).all()
    for automation_id in automation_ids:
        try:
            with runtime.begin_transaction() as context:
                insert_dated_runs(context, automation_id)
        except Exception:
            logger.exception("automation id=%s failed to start its runs", automation_id)


JOB_HANDLERS = {START_RUN_JOB: start_run, CONTINUE_RUN_JOB: continue_run}
