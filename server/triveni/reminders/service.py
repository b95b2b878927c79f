import datetime as dt
from collections.abc import Callable, Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, delete
from sqlalchemy.dialects.postgresql import insert

from triveni.auth.sessions import get_session_user
from triveni.auth.tokens import AccessClaims
from triveni.companies.context import CompanyContext
from triveni.core.context import Context
from triveni.core.live_events import RecordReference
from triveni.leads.models import Lead
from triveni.leads.queries import select_followed_leads
from triveni.notifications.inbox import get_preferences
from triveni.notifications.models import NotificationKind
from triveni.notifications.service import notify_user
from triveni.records.models import RecordType
from triveni.reminders.models import DeviceReminder
from triveni.reminders.schemas import MAX_REMINDER_COUNT, DeviceSchedule, UpcomingReminder, UpcomingReminders
from triveni.tasks.models import Task
from triveni.tasks.queries import select_open_tasks

# A phone whose clock is ahead drops a reminder from its schedule before the server has sent it.
MAX_CLOCK_SKEW = dt.timedelta(minutes=2)
DEVICE_REMINDER_RETENTION = dt.timedelta(days=7)


class ReminderSource(NamedTuple):
    kind: NotificationKind
    record_type: RecordType
    model: type[Lead] | type[Task]
    title: SQLColumnExpression[str]
    select_active_rows: Callable[[CompanyContext], Select[Any]]


REMINDER_SOURCES = [
    ReminderSource(NotificationKind.FOLLOW_UP_DUE, RecordType.LEAD, Lead, Lead.name, select_followed_leads),
    ReminderSource(NotificationKind.TASK_DUE, RecordType.TASK, Task, Task.title, select_open_tasks),
]


def select_reminder_rows(context: CompanyContext, source: ReminderSource) -> Select[Any, Any, Any, Any]:
    model = source.model
    rows = source.select_active_rows(context)
    return rows.with_only_columns(model.id, model.pending_reminder_at, source.title.label("title"), model.assignee_id)


def build_reminder(source: ReminderSource, row: Any) -> UpcomingReminder:
    return UpcomingReminder(
        kind=source.kind,
        record_type=source.record_type,
        record_id=row.id,
        remind_at=row.pending_reminder_at,
        title=row.title,
    )


def list_upcoming_reminders(context: CompanyContext) -> UpcomingReminders:
    """Return the member's next reminders, for their phone to schedule."""
    reminders = []
    for source in REMINDER_SOURCES:
        rows = context.session.execute(
            select_reminder_rows(context, source)
            .where(source.model.assignee_id == context.user_id, source.model.pending_reminder_at > context.now)
            .order_by(source.model.pending_reminder_at)
            .limit(MAX_REMINDER_COUNT)
        )
        reminders += [build_reminder(source, row) for row in rows]
    reminders.sort(key=lambda reminder: reminder.remind_at)
    return UpcomingReminders(items=reminders, muted_kinds=get_preferences(context).muted_kinds)


def send_reminders(context: CompanyContext, source: ReminderSource, record_ids: Sequence[UUID]) -> None:
    """Skip the records that are deleted, lost or done. An unassigned lead's reminder goes to `context.user_id`."""
    rows = select_reminder_rows(context, source).where(source.model.id.in_(record_ids))
    # `notify_user` locks each recipient, so a fixed order prevents a deadlock between workers.
    for row in context.session.execute(rows.order_by(source.model.assignee_id)).all():
        record = RecordReference(record_type=source.record_type, record_id=row.id)
        deduplication_key = build_reminder(source, row).deduplication_key
        notify_user(context, row.assignee_id or context.user_id, source.kind, record, row.title, deduplication_key)


def store_device_schedule(context: Context, claims: AccessClaims, schedule: DeviceSchedule) -> None:
    """Replace the device's future reminders. Those that it has already shown stay, so that no push repeats them."""
    get_session_user(context, claims)
    device = {"device_session_id": claims.device_session_id}
    is_shown = DeviceReminder.remind_at.between(context.now - DEVICE_REMINDER_RETENTION, context.now + MAX_CLOCK_SKEW)
    context.session.execute(delete(DeviceReminder).filter_by(**device).where(~is_shown))
    rows = [
        {**device, "deduplication_key": reminder.deduplication_key, "remind_at": reminder.remind_at}
        for reminder in schedule.reminders
    ]
    if rows:
        context.session.execute(insert(DeviceReminder).values(rows).on_conflict_do_nothing())
