from sqlalchemy import Select, select

from triveni.companies.context import CompanyContext
from triveni.notifications.models import Notification
from triveni.records.visibility import match_visible_record


def select_visible_notifications(context: CompanyContext) -> Select[Notification]:
    return select(Notification).where(
        Notification.company_id == context.company_id,
        Notification.user_id == context.user_id,
        match_visible_record(context, Notification.record_type, Notification.record_id),
    )
