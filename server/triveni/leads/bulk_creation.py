"""Creates many leads at once, with no event or notification. `schedule_follow_ups` starts their reminders."""

from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import Select, update

from triveni.activity.bulk_logging import copy_logged_records
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.bulk_copy import build_untracked_record
from triveni.customers.consent import ConsentSource
from triveni.customers.contacts import initialize_contact
from triveni.leads.models import Lead, LeadStage
from triveni.leads.schemas import LeadCreate
from triveni.leads.service import check_assignee, describe_lead


def build_lead(context: CompanyContext, payload: LeadCreate, custom_values: dict[str, str]) -> Lead:
    lead = build_untracked_record(Lead, **vars(payload) | {"id": uuid4(), "custom": custom_values})
    initialize_contact(context, lead, payload, ConsentSource.IMPORT)
    if lead.stage != LeadStage.LOST:
        lead.lost_reason = None
    return lead


def insert_leads(context: CompanyContext, leads: Sequence[Lead]) -> None:
    context.require_permission(Permission.LEAD_ACCESS)
    for assignee_id in {lead.assignee_id for lead in leads}:
        check_assignee(context, assignee_id)
    copy_logged_records(context, leads, describe_lead)


def schedule_follow_ups(context: CompanyContext, leads: Select[Lead]) -> None:
    lead_ids = leads.with_only_columns(Lead.id).correlate(None)
    statement = update(Lead).where(Lead.id.in_(lead_ids)).values(pending_reminder_at=Lead.next_follow_up)
    context.session.execute(statement.execution_options(synchronize_session=False))
