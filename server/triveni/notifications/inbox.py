from uuid import UUID

from sqlalchemy import Update, delete, select, update

from triveni.companies.context import CompanyContext
from triveni.core.pagination import PageQuery, RowPage, SortOrder, count_rows, fetch_page
from triveni.notifications.models import MutedNotification, Notification, NotificationKind
from triveni.notifications.schemas import NotificationPreferences, ReadMarker, UnreadCount
from triveni.notifications.visibility import select_visible_notifications

NEWEST_FIRST = SortOrder(Notification.created_at, Notification.id, descending=True)
MAX_UNREAD_COUNT = 100


def list_notifications(context: CompanyContext, query: PageQuery) -> RowPage[Notification]:
    return fetch_page(context.session, select_visible_notifications(context), NEWEST_FIRST, query)


def count_unread(context: CompanyContext) -> UnreadCount:
    unread_notifications = select_visible_notifications(context).filter_by(read_at=None)
    return UnreadCount(count=count_rows(context.session, unread_notifications.limit(MAX_UNREAD_COUNT)))


def build_read_update(context: CompanyContext) -> Update:
    return (
        update(Notification)
        .filter_by(company_id=context.company_id, user_id=context.user_id, read_at=None)
        .values(read_at=context.now)
    )


def mark_read(context: CompanyContext, marker: ReadMarker) -> None:
    statement = build_read_update(context)
    context.session.execute(statement if marker.ids is None else statement.where(Notification.id.in_(marker.ids)))


def mark_record_read(context: CompanyContext, kind: NotificationKind, record_id: UUID | None) -> None:
    context.session.execute(build_read_update(context).filter_by(kind=kind, record_id=record_id))


def get_preferences(context: CompanyContext) -> NotificationPreferences:
    muted_kinds = select(MutedNotification.kind).filter_by(company_id=context.company_id, user_id=context.user_id)
    return NotificationPreferences(muted_kinds=sorted(context.session.scalars(muted_kinds)))


def set_preferences(context: CompanyContext, preferences: NotificationPreferences) -> None:
    member = {"company_id": context.company_id, "user_id": context.user_id}
    context.acquire_lock(f"notification_preferences:{context.user_id}")
    context.session.execute(delete(MutedNotification).filter_by(**member))
    context.session.add_all(MutedNotification(**member, kind=kind) for kind in set(preferences.muted_kinds))
