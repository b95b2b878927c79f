import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Computed, ForeignKeyConstraint, Index, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from triveni.auth.models import User
from triveni.core.database import build_company_foreign_key, build_summary_index
from triveni.core.text_search import build_compact_name_column
from triveni.customers.models import CONTACT_SEARCH_SQL, Contact, build_contact_constraints


class LeadSource(StrEnum):
    FACEBOOK = auto()
    INSTAGRAM = auto()
    LINKEDIN = auto()
    DIRECTORY = auto()
    MESSENGER = auto()
    MANUAL = auto()


class LeadStage(StrEnum):
    NEW = auto()
    CONTACTED = auto()
    QUALIFIED = auto()
    PROPOSAL = auto()
    WON = auto()
    LOST = auto()


OPEN_STAGES = (LeadStage.NEW, LeadStage.CONTACTED, LeadStage.QUALIFIED, LeadStage.PROPOSAL)


class Lead(Contact):
    __tablename__ = "leads"
    __table_args__ = (
        *build_contact_constraints(),
        build_company_foreign_key("customer_id", "customers", ondelete="SET NULL (customer_id)"),
        ForeignKeyConstraint(["assignee_id", "company_id"], ["memberships.user_id", "memberships.company_id"]),
        Index(None, "company_id", "stage", "created_at", "id"),
        Index(None, "company_id", "assignee_id", "created_at", "id"),
        Index(None, "company_id", "sort_value", "id"),
        Index(None, "company_id", "sort_follow_up", "id"),
        Index(None, "customer_id"),
        build_summary_index("ix_leads_pipeline", ["stage"], ["value"]),
        build_summary_index("ix_leads_served_customers", ["assignee_id", "customer_id"], [], "customer_id IS NOT NULL"),
        Index(None, "pending_reminder_at", postgresql_where=text("pending_reminder_at IS NOT NULL")),
    )

    source: Mapped[LeadSource]
    # The name of the integration that the lead arrived through, such as IndiaMART.
    source_name: Mapped[str | None]
    stage: Mapped[LeadStage]
    lost_reason: Mapped[str | None]
    assignee_id: Mapped[UUID | None] = mapped_column()
    value: Mapped[Decimal | None]
    next_follow_up: Mapped[dt.datetime | None]
    # Equals `next_follow_up` until the reminder has been sent.
    pending_reminder_at: Mapped[dt.datetime | None]
    customer_id: Mapped[UUID | None]

    # Keyset pagination needs non-null sort columns. A missing value sorts last.
    sort_value: Mapped[Decimal] = mapped_column(Computed("coalesce(value, 0)", persisted=True))
    sort_follow_up: Mapped[dt.datetime] = mapped_column(
        Computed("coalesce(next_follow_up, '9000-01-01 00:00:00+00')", persisted=True)
    )
    compact_name: Mapped[str] = build_compact_name_column()
    search_text: Mapped[str] = mapped_column(Computed(f"lower({CONTACT_SEARCH_SQL})", persisted=True), deferred=True)

    assignee_name: Mapped[str | None] = column_property(
        select(User.name).where(User.id == assignee_id).scalar_subquery()
    )
