"""How a feature tells the automations, which are a higher layer, that a record was created."""

from uuid import UUID

from sqlalchemy import bindparam, select

from triveni.automations.models import Automation, AutomationTrigger
from triveni.companies.context import CompanyContext
from triveni.core.outbox import enqueue_job

START_RUN_JOB = "automations.start_run"

# Every new lead runs this statement, so it is built once and bypasses the ORM.
SELECT_ACTIVE_IDS = select(Automation.id).where(
    Automation.company_id == bindparam("company_id"),
    Automation.trigger == bindparam("trigger"),
    Automation.match_active(),
)


def trigger_automations(context: CompanyContext, trigger: AutomationTrigger, record_id: UUID) -> None:
    """Write one job per rule, so that a failing rule affects neither the others nor this transaction."""
    parameters = {"company_id": context.company_id, "trigger": trigger}
    for automation_id in context.session.connection().scalars(SELECT_ACTIVE_IDS, parameters).all():
        enqueue_job(context, START_RUN_JOB, {"automation_id": str(automation_id), "record_id": str(record_id)})
