from collections.abc import Sequence
from uuid import UUID

from triveni.activity.deletion import DeletionPolicy, OwnerRule
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.automations.models import AutomationTrigger
from triveni.companies.context import CompanyContext
from triveni.companies.memberships import require_permitted_member
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode, NotFoundError
from triveni.core.records import CreateResult, apply_changes, find_replay, lock_record
from triveni.custom_fields.models import CustomEntity
from triveni.custom_fields.values import build_custom_values, update_custom_values
from triveni.customers.contacts import CONTACT_FIELD_NAMES, initialize_contact, update_contact
from triveni.leads.assignment import announce_assignment
from triveni.leads.models import OPEN_STAGES, Lead, LeadStage
from triveni.leads.schemas import LeadAssignment, LeadCreate, LeadUpdate
from triveni.leads.visibility import select_visible_leads
from triveni.notifications.reminder_times import get_pending_reminder_time
from triveni.records.automation_events import trigger_automations
from triveni.records.models import RecordType
from triveni.records.task_transfer import transfer_open_tasks
from triveni.tasks.models import Task


def describe_lead(lead: Lead) -> Subject:
    return Subject(RecordType.LEAD, lead.id, lead.name)


def lock_lead(context: CompanyContext, lead_id: UUID) -> Lead:
    context.require_permission(Permission.LEAD_ACCESS)
    return lock_record(context, select_visible_leads(context), lead_id)


def check_assignee(context: CompanyContext, assignee_id: UUID | None) -> None:
    if assignee_id == context.user_id:
        return
    context.require_permission(Permission.LEAD_ACCESS_ALL)
    if assignee_id:
        require_permitted_member(context, "assigneeId", assignee_id, Permission.LEAD_ACCESS)


def insert_lead(context: CompanyContext, lead: Lead) -> None:
    lead.pending_reminder_at = get_pending_reminder_time(lead.next_follow_up, context.now)
    if lead.stage != LeadStage.LOST:
        lead.lost_reason = None
    context.insert_record(lead)
    log_activity(context, Action.CREATED, describe_lead(lead))
    trigger_automations(context, AutomationTrigger.LEAD_CREATED, lead.id)
    announce_assignment(context, lead)


def create_lead(context: CompanyContext, payload: LeadCreate) -> CreateResult[Lead]:
    context.require_permission(Permission.LEAD_ACCESS)
    if replay := find_replay(context, select_visible_leads(context), payload.id):
        return replay
    lead = Lead(**payload.model_dump(exclude=CONTACT_FIELD_NAMES))
    initialize_contact(context, lead, payload)
    lead.custom = build_custom_values(context, CustomEntity.LEAD, payload.custom)
    if "assignee_id" not in payload.model_fields_set:
        lead.assignee_id = context.user_id
    check_assignee(context, lead.assignee_id)
    insert_lead(context, lead)
    return CreateResult(lead)


def capture_lead(context: CompanyContext, lead: Lead) -> Lead:
    """Store a lead that arrived by itself. No one is there to fill required custom fields."""
    lead.stage = LeadStage.NEW
    lead.consents = {}
    lead.updated_at = context.now
    insert_lead(context, lead)
    return lead


def update_lead(context: CompanyContext, lead_id: UUID, payload: LeadUpdate) -> Lead:
    lead = lock_lead(context, lead_id)
    values = payload.model_dump(exclude=CONTACT_FIELD_NAMES, exclude_unset=True)
    if "assignee_id" in values and payload.assignee_id != lead.assignee_id:
        check_assignee(context, payload.assignee_id)
        transfer_open_tasks(context, Task.lead_id == lead.id, lead.assignee_id, payload.assignee_id)
    if "stage" in values and lead.customer_id and payload.stage != LeadStage.WON:
        raise ConflictError(
            ErrorCode.LEAD_CONVERTED, f"converted lead id={lead.id} cannot move to stage={payload.stage}"
        )
    if values.get("stage", lead.stage) != LeadStage.LOST:
        values["lost_reason"] = None
    changes = apply_changes(lead, values) | update_contact(context, lead, payload)
    changes |= update_custom_values(context, CustomEntity.LEAD, lead, payload.custom)
    log_update(context, describe_lead(lead), changes)
    if "next_follow_up" in changes:
        lead.pending_reminder_at = get_pending_reminder_time(lead.next_follow_up, context.now)
    if "source" in changes:
        lead.source_name = None
    if "assignee_id" in changes:
        announce_assignment(context, lead)
    # The flush expires `assignee_name`, so that the response has the new assignee's.
    context.session.flush()
    return lead


def move_leads(context: CompanyContext, leads: Sequence[Lead], assignee_id: UUID | None) -> None:
    moved_leads = [lead for lead in leads if lead.assignee_id != assignee_id]
    for lead in moved_leads:
        log_update(context, describe_lead(lead), apply_changes(lead, {"assignee_id": assignee_id}))
    if moved_leads:
        # One announcement refreshes the new assignee's list without a push for every lead.
        announce_assignment(context, moved_leads[0], other_lead_count=len(moved_leads) - 1)


def assign_leads(context: CompanyContext, payload: LeadAssignment) -> None:
    """One lead that is missing refuses the whole request."""
    context.require_permission(Permission.LEAD_ACCESS_ALL)
    check_assignee(context, payload.assignee_id)
    chosen_leads = select_visible_leads(context).where(Lead.id.in_(payload.ids)).order_by(Lead.sort_name, Lead.id)
    leads = context.session.scalars(chosen_leads.with_for_update(of=Lead, key_share=True)).all()
    if missing_ids := set(payload.ids) - {lead.id for lead in leads}:
        raise NotFoundError(f"Lead id={min(missing_ids)} does not exist or is not visible")
    for old_assignee_id in {lead.assignee_id for lead in leads} - {payload.assignee_id}:
        lead_ids = [lead.id for lead in leads if lead.assignee_id == old_assignee_id]
        transfer_open_tasks(context, Task.lead_id.in_(lead_ids), old_assignee_id, payload.assignee_id)
    move_leads(context, leads, payload.assignee_id)


def reassign_open_leads(context: CompanyContext, old_assignee_id: UUID, new_assignee_id: UUID) -> None:
    """Won and lost leads stay with the member who worked on them."""
    open_leads = select_visible_leads(context).where(Lead.assignee_id == old_assignee_id, Lead.stage.in_(OPEN_STAGES))
    leads = context.session.scalars(open_leads.with_for_update(of=Lead, key_share=True)).all()
    if leads:
        require_permitted_member(context, "reassignToId", new_assignee_id, Permission.LEAD_ACCESS)
    move_leads(context, leads, new_assignee_id)


LEAD_DELETION = DeletionPolicy(
    model=Lead,
    select_rows=select_visible_leads,
    describe=describe_lead,
    owner_rule=OwnerRule(Permission.RECORD_DELETE_OWN, lambda context: Lead.assignee_id == context.user_id),
)
