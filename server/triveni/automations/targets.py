"""A run's record as it is now, and whether the event still holds for it."""

from dataclasses import dataclass
from uuid import UUID

from triveni.automations.models import AutomationRun
from triveni.automations.schemas import StepReason
from triveni.billing.models import UNPAID_STATUSES, Invoice
from triveni.companies.context import CompanyContext
from triveni.core.errors import NotFoundError
from triveni.core.records import get_record, lock_record
from triveni.customers.models import Contact, Customer
from triveni.customers.visibility import select_visible_customers
from triveni.insurance.models import Policy, PolicyStatus
from triveni.leads.models import OPEN_STAGES, Lead
from triveni.records.models import RecordType
from triveni.records.visibility import VISIBLE_ROW_SELECTORS
from triveni.tickets.models import UNRESOLVED_STATUSES, Ticket


@dataclass(frozen=True)
class Target:
    record_type: RecordType
    record: Lead | Policy | Customer | Invoice | Ticket
    contact: Contact

    @property
    def owner_id(self) -> UUID | None:
        if isinstance(self.record, Lead | Ticket):
            return self.record.assignee_id
        return self.record.agent_id if isinstance(self.record, Policy) else self.record.created_by_id


def lock_target(context: CompanyContext, run: AutomationRun) -> Target | None:
    """Return None if the record or its customer has been deleted."""
    try:
        record = lock_record(context, VISIBLE_ROW_SELECTORS[run.record_type](context), run.record_id)
        contact = get_record(context, select_visible_customers(context), run.customer_id) if run.customer_id else record
    except NotFoundError:
        return None
    return Target(run.record_type, record, contact)


def find_obsolete_reason(run: AutomationRun, target: Target) -> StepReason | None:
    match target.record:
        case Lead() as lead if lead.stage not in OPEN_STAGES:
            return StepReason.LEAD_CLOSED
        case Ticket() as ticket if ticket.status not in UNRESOLVED_STATUSES:
            return StepReason.TICKET_RESOLVED
        case Invoice() as invoice if invoice.status not in UNPAID_STATUSES:
            return StepReason.INVOICE_SETTLED
        case Policy() as policy if policy.status == PolicyStatus.RENEWED or policy.not_renewing_reason:
            return StepReason.POLICY_CLOSED
        case Policy() as policy if policy.reminders_paused:
            return StepReason.REMINDERS_PAUSED
        case Policy() as policy if policy.end_date != run.event_date:
            return StepReason.DATE_CHANGED
    return None
