import datetime as dt
from uuid import UUID

from pydantic import Field

from triveni.core.pagination import SearchQuery
from triveni.core.schemas import OMITTED, CreateSchema, Date, Instant, Name, OptionalLongText, Schema
from triveni.records.models import RecordType
from triveni.tasks.models import Priority, TaskStatus


class TaskFields(Schema):
    note: OptionalLongText = None
    priority: Priority = Priority.MEDIUM
    status: TaskStatus = TaskStatus.TODO
    due_at: Instant | None = None
    remind_at: Instant | None = None
    project_id: UUID | None = None
    record_type: RecordType | None = None
    record_id: UUID | None = None


class TaskCreate(TaskFields, CreateSchema):
    """`assigneeId` defaults to the caller."""

    title: Name
    assignee_id: UUID | None = None
    is_follow_up: bool = False


class TaskUpdate(TaskFields):
    title: Name = OMITTED
    assignee_id: UUID = OMITTED


class TaskRead(Schema):
    id: UUID
    created_at: dt.datetime
    created_by_id: UUID
    title: str
    note: str | None = None
    priority: Priority
    status: TaskStatus
    is_follow_up: bool
    assignee_id: UUID
    assignee_name: str
    due_at: dt.datetime | None = None
    remind_at: dt.datetime | None = None
    completed_at: dt.datetime | None = None
    project_id: UUID | None = None
    project_name: str | None = None
    record_type: RecordType | None = None
    record_id: UUID | None = None
    record_title: str | None = None
    contact_name: str | None = None
    contact_phone: str | None = None


class TaskQuery(SearchQuery):
    done: bool = Field(default=False, description="Completed tasks, latest first, in place of open ones by due date.")
    priority: list[Priority] = Field(default_factory=list)
    assignee_id: UUID | None = None
    project_id: UUID | None = None
    record_id: UUID | None = None
    customer_id: UUID | None = Field(default=None, description="Includes the tasks of the customer's records.")


class ProjectFields(Schema):
    note: OptionalLongText = None
    due_date: Date | None = None


class ProjectCreate(ProjectFields, CreateSchema):
    name: Name


class ProjectUpdate(ProjectFields):
    name: Name = OMITTED


class ProjectRead(Schema):
    """The counts cover the tasks that the caller can see."""

    id: UUID
    created_at: dt.datetime
    name: str
    note: str | None = None
    due_date: dt.date | None = None
    task_count: int
    done_count: int
