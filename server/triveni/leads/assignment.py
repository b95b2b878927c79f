from triveni.companies.context import CompanyContext
from triveni.core.live_events import RecordReference, publish_event
from triveni.leads.models import Lead
from triveni.leads.schemas import LeadAssignedEvent
from triveni.notifications.models import NotificationKind
from triveni.notifications.service import notify_user
from triveni.records.models import RecordType


def announce_assignment(context: CompanyContext, lead: Lead, other_lead_count: int = 0) -> None:
    """Update the open lists of those who can see the lead, and notify its assignee."""
    record = RecordReference(record_type=RecordType.LEAD, record_id=lead.id)
    event = LeadAssignedEvent(company_id=lead.company_id, lead_id=lead.id, assignee_id=lead.assignee_id)
    publish_event(context, lead.company_id, event, [record])
    if lead.assignee_id:
        title = f"{lead.name} +{other_lead_count}" if other_lead_count else lead.name
        notify_user(context, lead.assignee_id, NotificationKind.LEAD_ASSIGNED, record, title)
