import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKeyConstraint, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from triveni.auth.models import User
from triveni.core.database import DeletableRecord, build_company_foreign_key, build_trash_index
from triveni.core.text_search import build_search_index
from triveni.customers.models import Customer
from triveni.insurance.models import select_related_value
from triveni.leads.models import Lead
from triveni.records.models import RecordType


class Priority(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()


class TaskStatus(StrEnum):
    TODO = auto()
    DOING = auto()
    DONE = auto()


class Project(DeletableRecord):
    __tablename__ = "projects"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        Index(None, "company_id", "created_at", "id"),
        build_trash_index(),
    )

    name: Mapped[str]
    note: Mapped[str | None]
    due_date: Mapped[dt.date | None]


class Task(DeletableRecord):
    __tablename__ = "tasks"
    __table_args__ = (
        build_company_foreign_key("project_id", "projects", ondelete="SET NULL (project_id)"),
        build_company_foreign_key("customer_id", "customers", ondelete="CASCADE"),
        build_company_foreign_key("lead_id", "leads", ondelete="CASCADE"),
        build_company_foreign_key("policy_id", "policies", ondelete="CASCADE"),
        ForeignKeyConstraint(["assignee_id", "company_id"], ["memberships.user_id", "memberships.company_id"]),
        CheckConstraint("(status = 'done') = (completed_at IS NOT NULL)", name="completion"),
        CheckConstraint("(record_type IS NULL) = (record_id IS NULL)", name="link"),
        Index(None, "company_id", "sort_due", "id", postgresql_where=text("completed_at IS NULL")),
        Index(None, "company_id", "assignee_id", "sort_due", "id", postgresql_where=text("completed_at IS NULL")),
        Index(
            "ix_tasks_follow_ups",
            "company_id",
            "assignee_id",
            "sort_due",
            "id",
            postgresql_where=text("completed_at IS NULL AND is_follow_up"),
        ),
        Index(None, "company_id", "completed_at", "id", postgresql_where=text("completed_at IS NOT NULL")),
        *(
            Index(None, name, postgresql_where=text(f"{name} IS NOT NULL"))
            for name in ("project_id", "record_id", "customer_id", "lead_id", "policy_id", "pending_reminder_at")
        ),
        build_search_index(),
        build_trash_index(),
    )

    title: Mapped[str]
    note: Mapped[str | None]
    priority: Mapped[Priority]
    status: Mapped[TaskStatus]
    assignee_id: Mapped[UUID] = mapped_column()
    project_id: Mapped[UUID | None] = mapped_column()
    due_at: Mapped[dt.datetime | None]
    completed_at: Mapped[dt.datetime | None]
    remind_at: Mapped[dt.datetime | None]
    # Equals `remind_at` until the reminder has been sent.
    pending_reminder_at: Mapped[dt.datetime | None]
    # A call to make about the linked record. Logging that call completes the task.
    is_follow_up: Mapped[bool]

    record_type: Mapped[RecordType | None]
    record_id: Mapped[UUID | None]
    # These four are the fields of `RecordLink`.
    record_title: Mapped[str | None]
    customer_id: Mapped[UUID | None] = mapped_column()
    lead_id: Mapped[UUID | None] = mapped_column()
    policy_id: Mapped[UUID | None]

    # Keyset pagination needs a non-null sort column. A task without a due date sorts last.
    sort_due: Mapped[dt.datetime] = mapped_column(
        Computed("coalesce(due_at, '9000-01-01 00:00:00+00')", persisted=True)
    )
    search_text: Mapped[str] = mapped_column(Computed("lower(title)", persisted=True), deferred=True)

    assignee_name: Mapped[str] = column_property(select_related_value(User.name, assignee_id))
    project_name: Mapped[str | None] = column_property(
        select_related_value(Project.name, project_id).where(Project.deleted_at.is_(None))
    )
    contact_name: Mapped[str | None] = column_property(
        func.coalesce(select_related_value(Customer.name, customer_id), select_related_value(Lead.name, lead_id))
    )
    contact_phone: Mapped[str | None] = column_property(
        func.coalesce(select_related_value(Customer.phone, customer_id), select_related_value(Lead.phone, lead_id))
    )
