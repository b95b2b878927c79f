"""The team's shared inbox. A message that one member has read is read for all."""

from typing import Any

from sqlalchemy import Select, and_, func, or_, select, true
from sqlalchemy.orm import joinedload

from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_ids
from triveni.core.pagination import Page, SortOrder, build_page, count_rows, select_page
from triveni.customers.search import match_customer_or_lead_search
from triveni.customers.visibility import match_permitted_customer
from triveni.messaging.models import Conversation, Direction, Message, MessageStatus
from triveni.messaging.queries import NEWEST_FIRST, list_thread_conversation_ids
from triveni.messaging.schemas import ContactReference, ConversationQuery, ConversationRead
from triveni.messaging.statuses import set_status
from triveni.messaging.visibility import select_visible_messages
from triveni.notifications.inbox import MAX_UNREAD_COUNT, mark_record_read
from triveni.notifications.models import NotificationKind
from triveni.notifications.schemas import UnreadCount

RECENT_FIRST = SortOrder(Conversation.last_message_at, Conversation.id, descending=True)
IS_UNREAD = and_(Message.direction == Direction.IN, Message.status == MessageStatus.DELIVERED)


def select_unread_messages(context: CompanyContext) -> Select[Message]:
    return select_visible_messages(context).where(IS_UNREAD)


def select_conversation_rows(context: CompanyContext, query: ConversationQuery) -> Select[Any]:
    """Select the conversations in which the member can see a message, with the ids of the last and the unread ones."""
    visible_messages = select_visible_messages(context)
    thread_messages = visible_messages.where(Message.conversation_id == Conversation.id).correlate(Conversation)
    last_message = (
        thread_messages.with_only_columns(Message.id)
        .where(Message.campaign_id.is_(None))
        .order_by(*NEWEST_FIRST.clauses)
        .limit(1)
        .lateral()
    )
    message_ids = func.array_agg(Message.id).aggregate_order_by(*NEWEST_FIRST.clauses)
    rows: Select[Any] = (
        select(Conversation.id)
        .add_columns(
            Conversation.last_message_at,
            Conversation.customer_id,
            Conversation.lead_id,
            Conversation.contact_name.label("contact_name"),
            last_message.c.id.label("last_message_id"),
            thread_messages.with_only_columns(message_ids).where(IS_UNREAD).label("unread_ids"),
        )
        .join_from(Conversation, last_message, true())
        .where(Conversation.company_id == context.company_id, Conversation.last_message_at.is_not(None))
        # Implied by `last_message`, but tested once for a conversation and not for each of its messages.
        .where(or_(Conversation.lead_id.is_not(None), match_permitted_customer(context, Conversation.customer_id)))
    )
    if query.q:
        rows = rows.where(
            match_customer_or_lead_search(context, Conversation.customer_id, Conversation.lead_id, query.q)
        )
    if query.unread:
        unread_conversation_ids = visible_messages.with_only_columns(Message.conversation_id).where(IS_UNREAD)
        rows = rows.where(Conversation.id.in_(unread_conversation_ids))
    return rows


def list_conversations(context: CompanyContext, query: ConversationQuery) -> Page[ConversationRead]:
    rows = context.session.execute(select_page(select_conversation_rows(context, query), RECENT_FIRST, query)).all()
    page = build_page(rows, RECENT_FIRST, query)
    # An automatic reminder must not hide the question that it follows.
    preview_ids = [row.unread_ids[0] if row.unread_ids else row.last_message_id for row in page.items]
    previews = select(Message).where(match_ids(Message.id, preview_ids)).options(joinedload(Message.attachment))
    messages_by_id = {message.id: message for message in context.session.scalars(previews)}
    items = [
        ConversationRead(
            **row._asdict(), last_message=messages_by_id[preview_id], unread_count=len(row.unread_ids or [])
        )
        for row, preview_id in zip(page.items, preview_ids, strict=True)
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
