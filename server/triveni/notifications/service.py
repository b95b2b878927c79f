from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select

from triveni.companies.context import CompanyContext
from triveni.core.context import Context
from triveni.core.live_events import RecordReference, publish_event
from triveni.core.outbox import enqueue_job
from triveni.notifications.models import MutedNotification, Notification, NotificationKind
from triveni.notifications.schemas import NotificationNewEvent, NotificationRead

PUSH_NOTIFICATION_JOB = "notifications.push"


class NotificationDraft(NamedTuple):
    record: RecordReference
    title: str
    deduplication_key: str | None = None


def load_used_keys(context: CompanyContext, user_id: UUID, drafts: Sequence[NotificationDraft]) -> set[str | None]:
    keys = [draft.deduplication_key for draft in drafts if draft.deduplication_key]
    if not keys:
        return set()
    context.acquire_lock(f"notifications:{user_id}")
    used_keys = select(Notification.deduplication_key).filter_by(user_id=user_id)
    return set(context.session.scalars(used_keys.where(Notification.deduplication_key.in_(keys))))


def send_notifications(
    context: CompanyContext, user_id: UUID, kind: NotificationKind, drafts: Sequence[NotificationDraft]
) -> None:
    """Add to the user's inbox and push, once per `deduplication_key`, unless they caused or muted it."""
    is_own_action = user_id == context.user_id and not context.is_automatic
    if is_own_action or context.session.get(MutedNotification, (user_id, context.company_id, kind)) is not None:
        return
    used_keys = load_used_keys(context, user_id, drafts)
    notifications = [
        Notification(**record.model_dump(), user_id=user_id, kind=kind, title=title, deduplication_key=key)
        for record, title, key in drafts
        if key not in used_keys
    ]
    context.insert_records(notifications)
    for notification in notifications:
        event = NotificationNewEvent(notification=NotificationRead.model_validate(notification))
        publish_event(context, context.company_id, event, [RecordReference.model_validate(notification)], user_id)
        enqueue_job(context, PUSH_NOTIFICATION_JOB, {"id": str(notification.id)})


def notify_user(
    context: CompanyContext,
    user_id: UUID,
    kind: NotificationKind,
    record: RecordReference,
    title: str,
    deduplication_key: str | None = None,
) -> None:
    send_notifications(context, user_id, kind, [NotificationDraft(record, title, deduplication_key)])


def purge_notifications(context: Context, record_id: UUID) -> None:
    context.session.execute(delete(Notification).filter_by(record_id=record_id))
