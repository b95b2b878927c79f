import datetime as dt
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Index,
    ScalarSelect,
    SQLColumnExpression,
    Text,
    UniqueConstraint,
    Uuid,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute, Mapped, column_property, mapped_column

from triveni.core.database import CompanyRecord, DeletableRecord, build_company_foreign_key
from triveni.insurance.models import select_related_value
from triveni.leads.models import Lead, LeadSource


class CaptureKind(StrEnum):
    INDIAMART = auto()
    JUSTDIAL = auto()
    META = auto()
    WEBHOOK = auto()
    WEB_FORM = auto()


class LeadDeliveryStatus(StrEnum):
    PENDING = auto()
    CREATED = auto()
    FAILED = auto()


class CaptureErrorCode(StrEnum):
    UNREADABLE = auto()
    CONTACT_MISSING = auto()
    SIGNATURE_INVALID = auto()
    TOKEN_REFUSED = auto()
    FETCH_FAILED = auto()
    GRAPH_URL_MISSING = auto()


# The errors that do not lie in the payload.
RETRYABLE_ERROR_CODES = (
    CaptureErrorCode.TOKEN_REFUSED,
    CaptureErrorCode.FETCH_FAILED,
    CaptureErrorCode.GRAPH_URL_MISSING,
)


class LeadDelivery(CompanyRecord):
    """One payload as it arrived, and what became of it."""

    __tablename__ = "lead_deliveries"
    __table_args__ = (
        build_company_foreign_key("source_id", "lead_sources", ondelete="CASCADE"),
        # The payload holds the lead's personal data, so it is purged with the lead.
        build_company_foreign_key("lead_id", "leads", ondelete="CASCADE"),
        UniqueConstraint("source_id", "external_id"),
        CheckConstraint("(status = 'created') = (lead_id IS NOT NULL)", name="result"),
        Index(None, "source_id", "created_at", "id"),
        Index("ix_lead_deliveries_errors", "source_id", "created_at", postgresql_where=text("error_code IS NOT NULL")),
        Index(None, "source_id", "payload_hash"),
        Index(None, "lead_id"),
    )

    source_id: Mapped[UUID]
    external_id: Mapped[str | None]
    payload: Mapped[str]
    payload_hash: Mapped[str]
    status: Mapped[LeadDeliveryStatus]
    error_code: Mapped[CaptureErrorCode | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    lead_id: Mapped[UUID | None] = mapped_column()

    lead_name: Mapped[str | None] = column_property(select_related_value(Lead.name, lead_id))

    @property
    def can_retry(self) -> bool:
        return self.status == LeadDeliveryStatus.FAILED and self.error_code in RETRYABLE_ERROR_CODES


def select_last_delivery(
    column: InstrumentedAttribute[Any], source_id: SQLColumnExpression[UUID], *conditions: ColumnElement[bool]
) -> ScalarSelect[Any]:
    deliveries = select(column).where(LeadDelivery.source_id == source_id, *conditions).correlate_except(LeadDelivery)
    return deliveries.order_by(LeadDelivery.created_at.desc()).limit(1).scalar_subquery()


class CaptureSource(DeletableRecord):
    """An address at which leads arrive."""

    __tablename__ = "lead_sources"
    __table_args__ = (UniqueConstraint("id", "company_id"), Index(None, "company_id", "created_at", "id"))

    # Declared again so that the column properties can refer to it.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    kind: Mapped[CaptureKind]
    name: Mapped[str]
    # The `source` of the leads that it creates.
    source: Mapped[LeadSource]
    enabled: Mapped[bool]
    url_token: Mapped[str] = mapped_column(unique=True)
    # The members who take its leads in turn.
    assignee_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    assigned_count: Mapped[int] = mapped_column(default=0)
    # The form's questions after name and phone: `email`, `note` or a custom field's id.
    form_fields: Mapped[list[str]] = mapped_column(ARRAY(Text))
    form_intro: Mapped[str | None]
    encrypted_page_token: Mapped[bytes | None]
    encrypted_app_secret: Mapped[bytes | None]

    last_delivery_at: Mapped[dt.datetime | None] = column_property(select_last_delivery(LeadDelivery.created_at, id))
    last_error_at: Mapped[dt.datetime | None] = column_property(
        select_last_delivery(LeadDelivery.created_at, id, LeadDelivery.error_code.is_not(None))
    )
    last_error_code: Mapped[CaptureErrorCode | None] = column_property(
        select_last_delivery(LeadDelivery.error_code, id, LeadDelivery.error_code.is_not(None))
    )

    @property
    def has_page_token(self) -> bool:
        return self.encrypted_page_token is not None

    @property
    def has_app_secret(self) -> bool:
        return self.encrypted_app_secret is not None
