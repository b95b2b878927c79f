from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import or_

from triveni.activity.models import Action, Activity, RecordType
from triveni.activity.schemas import ActivityQuery, FieldChange
from triveni.activity.visibility import select_visible_activities
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import Change
from triveni.leads.models import Lead
from triveni.leads.visibility import select_visible_leads

NEWEST_FIRST = SortOrder(Activity.created_at, Activity.id, descending=True)


@dataclass(frozen=True)
class Subject:
    """The record that an activity entry is about. The fields are those of `Activity`."""

    record_type: RecordType
    record_id: UUID
    title: str | None
    amount: Decimal | None = None
    lead_id: UUID | None = None
    customer_id: UUID | None = None
    invoice_id: UUID | None = None
    expense_id: UUID | None = None


def log_activity(
    context: CompanyContext, action: Action, subject: Subject, changes: Mapping[str, Change] | None = None
) -> None:
    field_changes = [
        FieldChange(field=to_camel(name), old_value=change.old_value, new_value=change.new_value)
        for name, change in (changes or {}).items()
    ]
    context.session.add(
        Activity(
            **vars(subject),
            company_id=context.company.id,
            actor_id=context.user_id,
            created_at=context.now,
            action=action,
            changes=[change.model_dump(mode="json") for change in field_changes],
        )
    )


def log_update(context: CompanyContext, subject: Subject, changes: Mapping[str, Change]) -> None:
    if changes:
        log_activity(context, Action.UPDATED, subject, changes)


def list_activities(context: CompanyContext, query: ActivityQuery) -> RowPage[Activity]:
    """Return one record's timeline or, for an admin, the company's audit log."""
    if not (query.lead_id or query.customer_id or query.invoice_id or query.expense_id):
        context.require_permission(Permission.COMPANY_MANAGE)
    equality_filters = query.model_dump(exclude={"limit", "cursor", "customer_id"}, exclude_none=True)
    activities = select_visible_activities(context).filter_by(**equality_filters)
    if query.customer_id:
        # Entries stay on a lead after conversion, so a customer's timeline includes those of its leads.
        customer_leads = select_visible_leads(context).where(Lead.customer_id == query.customer_id)
        lead_ids = context.session.scalars(customer_leads.with_only_columns(Lead.id)).all()
        activities = activities.where(or_(Activity.customer_id == query.customer_id, Activity.lead_id.in_(lead_ids)))
    return fetch_page(context.session, activities, NEWEST_FIRST, query)
