"""Stores what arrives. A job creates the lead afterwards, so the sender gets its answer at once."""

import datetime as dt
from uuid import UUID

from sqlalchemy import select

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.companies.system_context import find_system_context
from triveni.core.context import Context
from triveni.core.outbox import enqueue_job
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import lock_record
from triveni.core.signing import hash_text
from triveni.lead_capture.models import (
    RETRYABLE_ERROR_CODES,
    CaptureErrorCode,
    CaptureSource,
    LeadDelivery,
    LeadDeliveryStatus,
)
from triveni.lead_capture.schemas import LeadDeliveryQuery
from triveni.lead_capture.visibility import select_visible_deliveries

PROCESS_DELIVERY_JOB = "lead_capture.process_delivery"
NEWEST_FIRST = SortOrder(LeadDelivery.created_at, LeadDelivery.id, descending=True)
# Without an external id, an identical payload within this time is a redelivery.
REDELIVERY_WINDOW = dt.timedelta(hours=24)


def decode_payload(body: bytes) -> str:
    # PostgreSQL cannot store the NUL character.
    return body.decode("utf-8-sig", errors="replace").replace("\x00", "")


def find_open_source(context: Context, url_token: str) -> tuple[CompanyContext, CaptureSource] | None:
    """Return the enabled source with `url_token`, and the context in which its company receives leads."""
    if not url_token.isalnum():
        return None
    source = context.session.scalar(select(CaptureSource).filter_by(url_token=url_token, enabled=True, deleted_at=None))
    company_context = find_system_context(context, source.company_id) if source else None
    return (company_context, source) if source and company_context else None


def is_redelivery(context: CompanyContext, delivery: LeadDelivery) -> bool:
    context.acquire_lock(f"lead_deliveries:{delivery.source_id}")
    earlier_ids = select(LeadDelivery.id).filter_by(source_id=delivery.source_id, external_id=delivery.external_id)
    if delivery.external_id is None:
        earlier_ids = earlier_ids.where(
            LeadDelivery.payload_hash == delivery.payload_hash,
            LeadDelivery.created_at > context.now - REDELIVERY_WINDOW,
        )
    return context.session.scalar(earlier_ids.limit(1)) is not None


def queue_delivery(context: Context, delivery: LeadDelivery, delay: dt.timedelta | None = None) -> None:
    delivery.status = LeadDeliveryStatus.PENDING
    enqueue_job(context, PROCESS_DELIVERY_JOB, {"id": str(delivery.id)}, delay)


def store_delivery(
    context: CompanyContext,
    source: CaptureSource,
    payload: str,
    external_id: str | None = None,
    error_code: CaptureErrorCode | None = None,
) -> LeadDelivery | None:
    """Return None for a redelivery. A payload with an `error_code` is kept but not processed."""
    delivery = LeadDelivery(
        source_id=source.id,
        external_id=external_id,
        payload=payload,
        payload_hash=hash_text(payload),
        status=LeadDeliveryStatus.FAILED if error_code else LeadDeliveryStatus.PENDING,
        error_code=error_code,
    )
    if is_redelivery(context, delivery):
        return None
    context.insert_record(delivery)
    if error_code is None:
        queue_delivery(context, delivery)
    return delivery


def list_deliveries(context: CompanyContext, source: CaptureSource, query: LeadDeliveryQuery) -> RowPage[LeadDelivery]:
    deliveries = select_visible_deliveries(context).filter_by(source_id=source.id)
    if query.status:
        deliveries = deliveries.filter_by(status=query.status)
    return fetch_page(context.session, deliveries, NEWEST_FIRST, query)


def retry_delivery(context: CompanyContext, delivery_id: UUID) -> LeadDelivery:
    """A delivery that cannot be retried is returned unchanged."""
    context.require_permission(Permission.COMPANY_MANAGE)
    delivery = lock_record(context, select_visible_deliveries(context), delivery_id)
    if delivery.can_retry:
        queue_delivery(context, delivery)
    return delivery


def retry_failed_deliveries(context: CompanyContext, source: CaptureSource) -> None:
    deliveries = (
        select(LeadDelivery)
        .filter_by(source_id=source.id, status=LeadDeliveryStatus.FAILED)
        .where(LeadDelivery.error_code.in_(RETRYABLE_ERROR_CODES))
    )
    for delivery in context.session.scalars(deliveries.with_for_update(of=LeadDelivery)).all():
        queue_delivery(context, delivery)
