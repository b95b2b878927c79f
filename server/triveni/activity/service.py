from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, delete, insert, or_

from triveni.activity.models import Action, Activity
from triveni.activity.schemas import ActivityQuery, FieldChange
from triveni.activity.visibility import select_visible_activities
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.context import Context
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import Change
from triveni.leads.models import Lead
from triveni.leads.visibility import select_visible_leads
from triveni.records.models import RecordType
from triveni.records.visibility import require_visible_record

NEWEST_FIRST = SortOrder(Activity.created_at, Activity.id, descending=True)
# Every write runs this statement, so it is built once and bypasses the ORM.
INSERT_ACTIVITY = insert(Activity).inline()


@dataclass(frozen=True)
class Subject:
    """The record that an activity entry is about. The fields are those of `Activity`."""

    record_type: RecordType
    record_id: UUID
    title: str | None
    amount: Decimal | None = None
    parent_type: RecordType | None = None
    parent_id: UUID | None = None
    customer_id: UUID | None = None


def format_field_name(name: str) -> str:
    """A custom field is named `custom:<label>`, which keeps the user's spelling."""
    return name if name.startswith("custom:") else to_camel(name)


def log_activity(
    context: CompanyContext, action: Action, subject: Subject, changes: Mapping[str, Change] | None = None
) -> None:
    field_changes = [
        FieldChange(field=format_field_name(name), old_value=change.old_value, new_value=change.new_value)
        for name, change in (changes or {}).items()
    ]
    values = vars(subject) | {
        "company_id": context.company_id,
        "actor_id": None if context.is_automatic else context.user_id,
        "created_at": context.now,
        "action": action,
        "changes": [change.model_dump(mode="json") for change in field_changes],
    }
    context.session.connection().execute(INSERT_ACTIVITY, values)


def log_update(context: CompanyContext, subject: Subject, changes: Mapping[str, Change]) -> None:
    if changes:
        log_activity(context, Action.UPDATED, subject, changes)


def match_timeline(context: CompanyContext, record_type: RecordType, record_id: UUID) -> ColumnElement[bool]:
    require_visible_record(context, record_type, record_id)
    record_ids = [record_id]
    if record_type == RecordType.CUSTOMER:
        # Entries stay on a lead after conversion, so a customer's timeline includes those of its leads.
        customer_leads = select_visible_leads(context).where(Lead.customer_id == record_id)
        record_ids += context.session.scalars(customer_leads.with_only_columns(Lead.id))
    return or_(
        Activity.record_id.in_(record_ids), Activity.parent_id.in_(record_ids), Activity.customer_id == record_id
    )


def list_activities(context: CompanyContext, query: ActivityQuery) -> RowPage[Activity]:
    activities = select_visible_activities(context)
    if query.record_type and query.record_id:
        activities = activities.where(match_timeline(context, query.record_type, query.record_id))
    else:
        context.require_permission(Permission.COMPANY_MANAGE)
        activities = activities.filter_by(**query.model_dump(include={"record_type", "record_id"}, exclude_none=True))
    if query.actor_id:
        activities = activities.where(Activity.actor_id == query.actor_id)
    return fetch_page(context.session, activities, NEWEST_FIRST, query)


def purge_activities(context: Context, record_id: UUID) -> None:
    context.session.execute(
        delete(Activity).where(or_(Activity.record_id == record_id, Activity.parent_id == record_id))
    )
