"""The database work of a socket. Each function runs in its own transaction."""

from uuid import UUID

from sqlalchemy import select

from triveni.auth.sessions import get_session_user
from triveni.auth.tokens import AccessClaims
from triveni.companies.context import load_company_context
from triveni.companies.memberships import list_user_memberships
from triveni.core.context import Context
from triveni.core.errors import NotFoundError
from triveni.core.live_events import LiveEnvelope
from triveni.customers.models import Customer
from triveni.leads.models import Lead
from triveni.messaging.schemas import MessageCreate, MessageRead
from triveni.messaging.sending import send_message
from triveni.realtime.schemas import MessageSendEvent
from triveni.records.visibility import require_visible_record


def list_company_ids(context: Context, claims: AccessClaims) -> list[UUID]:
    user = get_session_user(context, claims)
    return [membership.company_id for membership in list_user_memberships(context, user.id)]


def can_see_event(context: Context, claims: AccessClaims, envelope: LiveEnvelope) -> bool:
    """Raise if the session or the membership has ended, which closes the socket."""
    company_context = load_company_context(context, claims, envelope.company_id)
    try:
        for record in envelope.records:
            require_visible_record(company_context, record.record_type, record.record_id)
    except NotFoundError:
        return False
    return True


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
