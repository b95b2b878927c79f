from sqlalchemy import Select, func, select

from triveni.activity.models import Activity
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.records.visibility import match_visible_record


def select_visible_activities(context: CompanyContext) -> Select[Activity]:
    """An entry is as visible as its record's parent or, without one, its record.

    An admin also sees the entries of deleted records."""
    activities = select(Activity).where(Activity.company_id == context.company_id)
    if context.has_permission(Permission.COMPANY_MANAGE):
        return activities
    owner_type = func.coalesce(Activity.parent_type, Activity.record_type)
    owner_id = func.coalesce(Activity.parent_id, Activity.record_id)
    return activities.where(match_visible_record(context, owner_type, owner_id))
