"""The team's shared inbox. A message that one member has read is read for all."""

from collections import Counter
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, select, union_all
from sqlalchemy.orm import joinedload

from triveni.companies.context import CompanyContext
from triveni.core.pagination import Page, SortOrder, count_rows, fetch_page
from triveni.core.text_search import match_search_results, match_search_text
from triveni.customers.models import Customer
from triveni.leads.models import Lead
from triveni.messaging.models import Conversation, Direction, Message, MessageStatus
from triveni.messaging.queries import list_thread_conversation_ids
from triveni.messaging.schemas import ContactReference, ConversationQuery, ConversationRead
from triveni.messaging.statuses import set_status
from triveni.messaging.visibility import select_visible_messages
from triveni.notifications.inbox import MAX_UNREAD_COUNT, mark_record_read
from triveni.notifications.models import NotificationKind
from triveni.notifications.schemas import UnreadCount

RECENT_FIRST = SortOrder(Conversation.last_message_at, Conversation.id, descending=True)


def select_unread_messages(context: CompanyContext) -> Select[Message]:
    return select_visible_messages(context).where(
        Message.direction == Direction.IN, Message.status == MessageStatus.DELIVERED
    )


def select_last_message_id(context: CompanyContext) -> ScalarSelect[UUID]:
    """Return a subquery for the newest message of the enclosing query's conversation that the member can see."""
    return (
        select_visible_messages(context)
        .with_only_columns(Message.id)
        .where(Message.conversation_id == Conversation.id, Message.campaign_id.is_(None))
        .order_by(Message.created_at.desc(), Message.sequence.desc())
        .limit(1)
        .scalar_subquery()
    )


def select_conversations(context: CompanyContext, query: ConversationQuery) -> Select[Conversation]:
    company_conversations = select(Conversation).where(
        Conversation.company_id == context.company.id, Conversation.last_message_at.is_not(None)
    )
    conversations = company_conversations.where(select_last_message_id(context).is_not(None))
    if query.q:
        conversation_ids = company_conversations.with_only_columns(Conversation.id).correlate(None)
        matches = [
            conversation_ids.join(model).where(match_search_text(model.search_text, query.q))
            for model in (Customer, Lead)
        ]
        conversations = conversations.where(match_search_results(context.session, Conversation.id, union_all(*matches)))
    if query.unread:
        conversations = conversations.where(
            Conversation.id.in_(select_unread_messages(context).with_only_columns(Message.conversation_id))
        )
    return conversations


def list_conversations(context: CompanyContext, query: ConversationQuery) -> Page[ConversationRead]:
    page = fetch_page(context.session, select_conversations(context, query), RECENT_FIRST, query)
    page_ids = [conversation.id for conversation in page.items]
    last_message_ids = context.session.scalars(
        select(select_last_message_id(context)).where(Conversation.id.in_(page_ids))
    ).all()
    last_messages = context.session.scalars(
        select(Message).where(Message.id.in_(last_message_ids)).options(joinedload(Message.attachment))
    )
    last_message_by_conversation = {message.conversation_id: message for message in last_messages}
    unread_counts = Counter(
        context.session.scalars(
            select_unread_messages(context)
            .with_only_columns(Message.conversation_id)
            .where(Message.conversation_id.in_(page_ids))
        )
    )
    items = [
        ConversationRead(
            id=conversation.id,
            customer_id=conversation.customer_id,
            lead_id=conversation.lead_id,
            contact_name=conversation.contact_name,
            last_message=last_message_by_conversation[conversation.id],
            unread_count=unread_counts[conversation.id],
        )
        for conversation in page.items
        # A contact can be reassigned or deleted between the statements above.
        if conversation.id in last_message_by_conversation
    ]
    return Page(items=items, next_cursor=page.next_cursor)


def count_unread_conversations(context: CompanyContext) -> UnreadCount:
    conversation_ids = select_unread_messages(context).with_only_columns(Message.conversation_id).distinct()
    return UnreadCount(count=count_rows(context.session, conversation_ids.limit(MAX_UNREAD_COUNT)))


def mark_thread_read(context: CompanyContext, reference: ContactReference) -> None:
    unread_messages = select_unread_messages(context).where(
        Message.conversation_id.in_(list_thread_conversation_ids(context, reference))
    )
    for message in context.session.scalars(unread_messages).all():
        set_status(context, message, MessageStatus.READ)
    mark_record_read(context, NotificationKind.MESSAGE_RECEIVED, reference.customer_id or reference.lead_id)
