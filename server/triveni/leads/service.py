from uuid import UUID

from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.companies.context import CompanyContext
from triveni.companies.memberships import is_permitted_member
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError
from triveni.core.records import CreateResult, apply_changes, find_replay, lock_record
from triveni.customers.contacts import CONTACT_FIELD_NAMES, initialize_contact, update_contact
from triveni.leads.models import Lead, LeadStage
from triveni.leads.schemas import LeadCreate, LeadUpdate
from triveni.leads.visibility import select_visible_leads
from triveni.records.models import RecordType


def describe_lead(lead: Lead) -> Subject:
    return Subject(RecordType.LEAD, lead.id, lead.name)


def lock_lead(context: CompanyContext, lead_id: UUID) -> Lead:
    context.require_permission(Permission.LEAD_ACCESS)
    return lock_record(context, select_visible_leads(context), lead_id)


def check_assignee(context: CompanyContext, assignee_id: UUID | None) -> None:
    if assignee_id == context.user_id:
        return
    context.require_permission(Permission.LEAD_ACCESS_ALL)
    if assignee_id and not is_permitted_member(context, assignee_id, Permission.LEAD_ACCESS):
        raise InvalidInputError(
            {"assigneeId": FieldErrorCode.MEMBER_INVALID},
            f"assigneeId={assignee_id} is not an active member with access to leads",
        )


def create_lead(context: CompanyContext, payload: LeadCreate) -> CreateResult[Lead]:
    context.require_permission(Permission.LEAD_ACCESS)
    if replay := find_replay(context, select_visible_leads(context), payload.id):
        return replay
    lead = Lead(**payload.model_dump(exclude=CONTACT_FIELD_NAMES))
    initialize_contact(context, lead, payload)
    if "assignee_id" not in payload.model_fields_set:
        lead.assignee_id = context.user_id
    check_assignee(context, lead.assignee_id)
    context.insert_record(lead)
    log_activity(context, Action.CREATED, describe_lead(lead))
    return CreateResult(lead)


def update_lead(context: CompanyContext, lead_id: UUID, payload: LeadUpdate) -> Lead:
    lead = lock_lead(context, lead_id)
    values = payload.model_dump(exclude=CONTACT_FIELD_NAMES, exclude_unset=True)
    if "assignee_id" in values and payload.assignee_id != lead.assignee_id:
        check_assignee(context, payload.assignee_id)
    if "stage" in values and lead.customer_id and payload.stage != LeadStage.WON:
        raise ConflictError(
            ErrorCode.LEAD_CONVERTED, f"converted lead id={lead.id} cannot move to stage={payload.stage}"
        )
    changes = apply_changes(lead, values) | update_contact(context, lead, payload)
    log_update(context, describe_lead(lead), changes)
    # The flush expires `assignee_name`, so that the response has the new assignee's.
    context.session.flush()
    return lead
