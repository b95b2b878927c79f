import datetime as dt
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, UniqueConstraint, and_, func, select, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from triveni.core.database import DeletableRecord, Record, build_company_foreign_key, build_trash_index
from triveni.records.models import RecordType


class AutomationTrigger(StrEnum):
    LEAD_CREATED = auto()
    POLICY_DUE = auto()
    BIRTHDAY = auto()
    INVOICE_OVERDUE = auto()
    TICKET_CREATED = auto()


class AutomationRun(Record):
    """What one rule did about one event. The unique constraint is what makes a rule run once per event."""

    __tablename__ = "automation_runs"
    __table_args__ = (
        UniqueConstraint("automation_id", "record_id", "event_date"),
        build_company_foreign_key("automation_id", "automations", ondelete="CASCADE"),
        build_company_foreign_key("customer_id", "customers", ondelete="CASCADE"),
        build_company_foreign_key("lead_id", "leads", ondelete="CASCADE"),
        Index(None, "automation_id", "created_at", "id"),
        *(
            Index(None, name, postgresql_where=text(f"{name} IS NOT NULL"))
            for name in ("customer_id", "lead_id", "next_step_at")
        ),
    )

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    automation_id: Mapped[UUID]
    record_type: Mapped[RecordType]
    record_id: Mapped[UUID]
    record_title: Mapped[str]
    # Tells one record's events apart: the date of its creation, expiry, birthday or payment due.
    event_date: Mapped[dt.date]
    # The record's contact. Purging it also purges the run.
    customer_id: Mapped[UUID | None]
    lead_id: Mapped[UUID | None]
    # One `RunStep` per action.
    steps: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # When the scheduler next dispatches the run. None once no step is waiting.
    next_step_at: Mapped[dt.datetime | None]


class Automation(DeletableRecord):
    __tablename__ = "automations"
    __table_args__ = (UniqueConstraint("id", "company_id"), Index(None, "company_id", "trigger"), build_trash_index())

    name: Mapped[str]
    trigger: Mapped[AutomationTrigger]
    # Only `policy_due` reads this.
    days_before_expiry: Mapped[int]
    conditions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    actions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    enabled: Mapped[bool]
    # Events from before this time do not fire the rule.
    enabled_at: Mapped[dt.datetime]
    # The app's key of the recipe that the rule was added from.
    recipe_key: Mapped[str | None]

    @declared_attr
    @classmethod
    def last_run_at(cls) -> Mapped[dt.datetime | None]:
        run_times = select(func.max(AutomationRun.created_at)).where(AutomationRun.automation_id == cls.id)
        return column_property(run_times.correlate_except(AutomationRun).scalar_subquery())

    @classmethod
    def match_active(cls) -> ColumnElement[bool]:
        return and_(cls.enabled, cls.match_deleted(False))
