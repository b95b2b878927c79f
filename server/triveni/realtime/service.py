"""The database work of a socket. Each function runs in its own transaction."""

from typing import Any
from uuid import UUID

from sqlalchemy import select

from triveni.auth.sessions import get_session_user
from triveni.auth.tokens import AccessClaims
from triveni.companies.context import CompanyContext, load_company_context
from triveni.companies.memberships import list_user_memberships
from triveni.core.bulk_sql import match_ids
from triveni.core.context import Context
from triveni.core.errors import NotFoundError
from triveni.core.live_events import LiveEnvelope, RecordReference
from triveni.core.records import get_selected_model
from triveni.customers.models import Customer
from triveni.leads.models import Lead
from triveni.messaging.schemas import MessageCreate, MessageRead
from triveni.messaging.sending import send_message
from triveni.realtime.schemas import MessageSendEvent
from triveni.records.visibility import VISIBLE_ROW_SELECTORS


def list_company_ids(context: Context, claims: AccessClaims) -> list[UUID]:
    user = get_session_user(context, claims)
    return [membership.company_id for membership in list_user_memberships(context, user.id)]


def find_visible_records(context: CompanyContext, records: list[RecordReference]) -> set[RecordReference]:
    visible_records: set[RecordReference] = set()
    for record_type in {record.record_type for record in records} & VISIBLE_ROW_SELECTORS.keys():
        rows = VISIBLE_ROW_SELECTORS[record_type](context)
        id_column = get_selected_model(rows).id
        rows = rows.where(match_ids(id_column, {record.record_id for record in records}))
        visible_records.update(
            RecordReference(record_type=record_type, record_id=record_id)
            for record_id in context.session.scalars(rows.with_only_columns(id_column))
        )
    return visible_records


def list_visible_events(context: Context, claims: AccessClaims, envelopes: list[LiveEnvelope]) -> list[dict[str, Any]]:
    """Raise if the session or a membership has ended, which closes the socket."""
    events: list[dict[str, Any]] = []
    for company_id in {envelope.company_id for envelope in envelopes}:
        company_envelopes = [envelope for envelope in envelopes if envelope.company_id == company_id]
        records = [record for envelope in company_envelopes for record in envelope.records]
        visible_records = find_visible_records(load_company_context(context, claims, company_id), records)
        events += [
            envelope.event
            for envelope in company_envelopes
            if envelope.event and visible_records.issuperset(envelope.records)
        ]
    return events


def send_socket_message(context: Context, claims: AccessClaims, event: MessageSendEvent) -> MessageRead:
    """A socket serves all of the user's companies, so the contact decides which one sends."""
    model, contact_id = (Lead, event.lead_id) if event.lead_id else (Customer, event.customer_id)
    company_id = context.session.scalar(
        select(model.company_id).where(model.id == contact_id, model.company_id.in_(list_company_ids(context, claims)))
    )
    if company_id is None:
        raise NotFoundError(f"{model.__name__} id={contact_id} does not exist or is not visible")
    payload = MessageCreate(**event.model_dump(exclude={"id", "type", "client_id"}), id=event.client_id)
    return MessageRead.model_validate(send_message(load_company_context(context, claims, company_id), payload).record)
