from sqlalchemy import Select, select

from triveni.companies.context import CompanyContext
from triveni.notifications.models import Notification
from triveni.records.visibility import is_record_visible


def select_visible_notifications(context: CompanyContext) -> Select[Notification]:
    return select(Notification).where(
        Notification.company_id == context.company.id,
        Notification.user_id == context.user_id,
        is_record_visible(context, Notification.record_type, Notification.record_id),
    )
