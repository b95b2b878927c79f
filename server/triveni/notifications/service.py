from uuid import UUID

from sqlalchemy import delete, select

from triveni.companies.context import CompanyContext
from triveni.core.context import Context
from triveni.core.live_events import RecordReference, publish_event
from triveni.core.outbox import enqueue_job
from triveni.notifications.models import MutedNotification, Notification, NotificationKind
from triveni.notifications.schemas import NotificationNewEvent, NotificationRead

PUSH_NOTIFICATION_JOB = "notifications.push"


def is_duplicate(context: CompanyContext, user_id: UUID, deduplication_key: str) -> bool:
    context.acquire_lock(f"notifications:{user_id}")
    return (
        context.session.scalar(select(Notification.id).filter_by(user_id=user_id, deduplication_key=deduplication_key))
        is not None
    )


def notify_user(
    context: CompanyContext,
    user_id: UUID,
    kind: NotificationKind,
    record: RecordReference,
    title: str,
    deduplication_key: str | None = None,
) -> None:
    """Add to the user's inbox and push it, once per `deduplication_key`, unless they caused or muted it."""
    is_own_action = user_id == context.user_id and not context.is_automatic
    if is_own_action or context.session.get(MutedNotification, (user_id, context.company.id, kind)) is not None:
        return
    if deduplication_key and is_duplicate(context, user_id, deduplication_key):
        return
    notification = Notification(
        **record.model_dump(), user_id=user_id, kind=kind, title=title, deduplication_key=deduplication_key
    )
    context.insert_record(notification)
    event = NotificationNewEvent(notification=NotificationRead.model_validate(notification))
    publish_event(context, context.company.id, event, [record], user_id)
    enqueue_job(context, PUSH_NOTIFICATION_JOB, {"id": str(notification.id)})


def purge_notifications(context: Context, record_id: UUID) -> None:
    context.session.execute(delete(Notification).filter_by(record_id=record_id))
