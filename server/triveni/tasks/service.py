from uuid import UUID

from triveni.activity.deletion import DeletionPolicy, OwnerRule
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.live_events import RecordReference
from triveni.core.records import CreateResult, apply_changes, find_replay, lock_record
from triveni.notifications.models import NotificationKind
from triveni.notifications.reminder_times import get_pending_reminder_time
from triveni.notifications.service import notify_user
from triveni.records.links import check_assignee_access, get_assignee_context, get_link
from triveni.records.models import RecordType
from triveni.tasks.models import Task, TaskStatus
from triveni.tasks.projects import get_project
from triveni.tasks.queries import select_open_tasks
from triveni.tasks.schemas import TaskCreate, TaskUpdate
from triveni.tasks.visibility import select_visible_tasks


def describe_task(task: Task) -> Subject:
    return Subject(
        RecordType.TASK,
        task.id,
        task.title,
        parent_type=task.record_type,
        parent_id=task.record_id,
        customer_id=task.customer_id,
    )


def notify_assignee(context: CompanyContext, task: Task) -> None:
    record = RecordReference(record_type=RecordType.TASK, record_id=task.id)
    notify_user(context, task.assignee_id, NotificationKind.TASK_ASSIGNED, record, task.title)


def apply_task_rules(context: CompanyContext, task: Task, changed_names: set[str]) -> None:
    """Check the fields in `changed_names` and set the columns that follow from them."""
    if changed_names & {"record_type", "record_id"}:
        apply_changes(task, get_link(context, task.record_type, task.record_id)._asdict())
    if changed_names & {"record_id", "assignee_id"}:
        check_assignee_access(context, task.assignee_id, task.record_type, task.record_id)
    if "project_id" in changed_names and task.project_id:
        get_project(context, task.project_id)
    if "status" in changed_names:
        task.completed_at = context.now if task.status == TaskStatus.DONE else None
    if "remind_at" in changed_names:
        task.pending_reminder_at = get_pending_reminder_time(task.remind_at, context.now)


def create_task(context: CompanyContext, payload: TaskCreate) -> CreateResult[Task]:
    if replay := find_replay(context, select_visible_tasks(context), payload.id):
        return replay
    task = Task(**payload.model_dump())
    task.assignee_id = payload.assignee_id or context.user_id
    apply_task_rules(context, task, set(TaskCreate.model_fields))
    context.insert_record(task)
    log_activity(context, Action.CREATED, describe_task(task))
    notify_assignee(context, task)
    return CreateResult(task)


def update_task(context: CompanyContext, task_id: UUID, payload: TaskUpdate) -> Task:
    task = lock_record(context, select_visible_tasks(context), task_id)
    # The row satisfies its constraints only once the rules have run.
    with context.session.no_autoflush:
        changes = apply_changes(task, payload.model_dump(exclude_unset=True))
        apply_task_rules(context, task, set(changes))
    if "status" in changes and task.status == TaskStatus.DONE:
        log_activity(context, Action.COMPLETED, describe_task(task), changes)
    else:
        log_update(context, describe_task(task), changes)
    if "assignee_id" in changes:
        notify_assignee(context, task)
    # The flush expires the assignee's and project's names, so that the response has the new ones.
    context.session.flush()
    return task


def complete_follow_up_tasks(context: CompanyContext, record_id: UUID) -> None:
    """Complete the member's own open follow-ups on the record."""
    follow_ups = select_open_tasks(context).filter_by(
        record_id=record_id, is_follow_up=True, assignee_id=context.user_id
    )
    for task_id in context.session.scalars(follow_ups.with_only_columns(Task.id).order_by(Task.id)).all():
        update_task(context, task_id, TaskUpdate(status=TaskStatus.DONE))


def reassign_open_tasks(context: CompanyContext, old_assignee_id: UUID, new_assignee_id: UUID) -> None:
    """A task that `new_assignee_id` cannot see goes to the caller, so that none is left without an assignee."""
    open_tasks = select_open_tasks(context).filter_by(assignee_id=old_assignee_id)
    tasks = context.session.scalars(open_tasks.with_for_update(of=Task, key_share=True)).all()
    if not tasks:
        return
    successor_tasks = select_open_tasks(get_assignee_context(context, "reassignToId", new_assignee_id))
    visible_ids = set(
        context.session.scalars(successor_tasks.filter_by(assignee_id=old_assignee_id).with_only_columns(Task.id))
    )
    for task in tasks:
        assignee_id = new_assignee_id if task.id in visible_ids else context.user_id
        log_update(context, describe_task(task), apply_changes(task, {"assignee_id": assignee_id}))
    # One notification, not a push for every task.
    notify_assignee(context, next((task for task in tasks if task.id in visible_ids), tasks[0]))


TASK_DELETION = DeletionPolicy(
    model=Task,
    select_rows=select_visible_tasks,
    describe=describe_task,
    owner_rule=OwnerRule(Permission.TASK_DELETE_OWN, lambda context: Task.created_by_id == context.user_id),
)
