"""Turns a stored delivery into an assigned lead."""

import datetime as dt
from uuid import UUID

from sqlalchemy import select

from triveni.companies.context import CompanyContext
from triveni.companies.models import Membership, Role
from triveni.companies.permissions import PERMISSIONS_BY_ROLE, Permission
from triveni.companies.system_context import find_system_context
from triveni.core.channels import Channel
from triveni.core.context import Context
from triveni.core.live_events import RecordReference
from triveni.customers.consent import ConsentSource, grant_consent
from triveni.lead_capture.deliveries import queue_delivery
from triveni.lead_capture.form import parse_form_enquiry
from triveni.lead_capture.meta import fetch_graph_lead, parse_graph_lead
from triveni.lead_capture.models import CaptureErrorCode, CaptureKind, CaptureSource, LeadDelivery, LeadDeliveryStatus
from triveni.lead_capture.payloads import CaptureError, Enquiry, parse_enquiry
from triveni.leads.models import Lead
from triveni.leads.service import capture_lead
from triveni.notifications.models import NotificationKind
from triveni.notifications.recipients import list_user_ids_by_role
from triveni.notifications.service import notify_user
from triveni.records.models import RecordType

MAX_ATTEMPT_COUNT = 6
FIRST_RETRY_DELAY = dt.timedelta(minutes=1)


def choose_assignee(context: CompanyContext, source: CaptureSource) -> UUID | None:
    """Take the source's members in turn, skipping those who can no longer take a lead."""
    # The row lock gives concurrent deliveries consecutive turns.
    context.session.refresh(source, ["assignee_ids", "assigned_count"], with_for_update={"key_share": True})
    members = context.session.execute(
        select(Membership.user_id, Membership.role).filter_by(company_id=context.company_id, active=True)
    )
    permitted_ids = {user_id for user_id, role in members if Permission.LEAD_ACCESS in PERMISSIONS_BY_ROLE[role]}
    candidate_ids = [user_id for user_id in source.assignee_ids if user_id in permitted_ids]
    if not candidate_ids:
        return None
    assignee_id = candidate_ids[source.assigned_count % len(candidate_ids)]
    source.assigned_count += 1
    return assignee_id


def read_enquiry(context: CompanyContext, source: CaptureSource, delivery: LeadDelivery) -> Enquiry:
    if source.kind == CaptureKind.WEB_FORM:
        return parse_form_enquiry(delivery.payload)
    if source.kind != CaptureKind.META:
        return parse_enquiry(source.kind, delivery.payload)
    if delivery.external_id is None:
        raise CaptureError(CaptureErrorCode.UNREADABLE)
    # The answers replace the notification, so that an admin can read them if they make no lead.
    delivery.payload = fetch_graph_lead(context.settings, source, delivery.external_id)
    return parse_graph_lead(delivery.payload)


def create_enquiry_lead(context: CompanyContext, source: CaptureSource, enquiry: Enquiry) -> Lead:
    lead = Lead(
        name=enquiry.name,
        phone=enquiry.phone,
        email=enquiry.email,
        note=enquiry.note,
        custom=enquiry.custom,
        source=enquiry.source or source.source,
        source_name=None if enquiry.source else source.name,
        assignee_id=choose_assignee(context, source),
    )
    capture_lead(context, lead)
    for channel in Channel:
        if enquiry.has_consent and lead.get_address(channel):
            grant_consent(context, lead, channel, ConsentSource.FORM)
    if lead.assignee_id is None:
        record = RecordReference(record_type=RecordType.LEAD, record_id=lead.id)
        for user_id in list_user_ids_by_role(context, [Role.ADMIN, Role.MANAGER]):
            notify_user(context, user_id, NotificationKind.LEAD_ASSIGNED, record, lead.name)
    return lead


def record_capture_failure(context: CompanyContext, delivery: LeadDelivery, code: CaptureErrorCode) -> None:
    delivery.error_code = code
    if code == CaptureErrorCode.FETCH_FAILED and delivery.attempt_count < MAX_ATTEMPT_COUNT:
        queue_delivery(context, delivery, FIRST_RETRY_DELAY * 2 ** (delivery.attempt_count - 1))
    else:
        delivery.status = LeadDeliveryStatus.FAILED


def process_delivery(context: Context, delivery_id: UUID) -> None:
    """Running it again changes nothing, because only a pending delivery is taken."""
    pending_deliveries = select(LeadDelivery).filter_by(id=delivery_id, status=LeadDeliveryStatus.PENDING)
    delivery = context.session.scalar(pending_deliveries.with_for_update(of=LeadDelivery))
    company_context = find_system_context(context, delivery.company_id) if delivery else None
    if delivery is None or company_context is None:
        return
    source = context.session.get_one(CaptureSource, delivery.source_id)
    delivery.attempt_count += 1
    try:
        enquiry = read_enquiry(company_context, source, delivery)
    except CaptureError as error:
        record_capture_failure(company_context, delivery, error.code)
        return
    delivery.lead_id = create_enquiry_lead(company_context, source, enquiry).id
    delivery.status = LeadDeliveryStatus.CREATED
    delivery.error_code = None
