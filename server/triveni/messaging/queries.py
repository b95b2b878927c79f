from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import joinedload

from triveni.companies.context import CompanyContext
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.leads.models import Lead
from triveni.messaging.models import Conversation, Message
from triveni.messaging.schemas import ContactReference, MessageQuery
from triveni.messaging.threads import get_contact
from triveni.messaging.visibility import select_visible_messages

NEWEST_FIRST = SortOrder(Message.created_at, Message.sequence, descending=True)


def select_messages_with_attachment(context: CompanyContext) -> Select[Message]:
    return select_visible_messages(context).options(joinedload(Message.attachment))


def list_thread_conversation_ids(context: CompanyContext, reference: ContactReference) -> Sequence[UUID]:
    """Messages stay on a lead after conversion, so a customer's thread includes the conversations of its leads."""
    contact = get_contact(context, reference)
    lead_ids = [contact.id, *context.session.scalars(select(Lead.id).filter_by(customer_id=contact.id))]
    return context.session.scalars(
        select(Conversation.id).where(or_(Conversation.customer_id == contact.id, Conversation.lead_id.in_(lead_ids)))
    ).all()


def list_messages(context: CompanyContext, query: MessageQuery) -> RowPage[Message]:
    messages = select_messages_with_attachment(context)
    if query.customer_id or query.lead_id:
        messages = messages.where(Message.conversation_id.in_(list_thread_conversation_ids(context, query)))
    elif query.since:
        # This is a socket's catch-up, and sockets get no campaign messages.
        messages = messages.where(Message.campaign_id.is_(None))
    if query.since:
        messages = messages.where(Message.updated_at >= query.since)
    return fetch_page(context.session, messages, NEWEST_FIRST, query)
