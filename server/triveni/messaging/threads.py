"""Finds a message's contact and adds messages to its conversation."""

import datetime as dt
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from triveni.companies.context import CompanyContext
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.live_events import RecordReference, publish_event
from triveni.core.records import get_record
from triveni.customers.models import Contact
from triveni.customers.visibility import select_visible_customers
from triveni.leads.models import Lead
from triveni.leads.visibility import select_visible_leads
from triveni.messaging.models import Conversation, Message
from triveni.messaging.schemas import ContactReference, MessageNewEvent, MessageRead
from triveni.records.models import RecordType


def get_contact(context: CompanyContext, reference: ContactReference | Message) -> Contact:
    if reference.customer_id and not reference.lead_id:
        return get_record(context, select_visible_customers(context), reference.customer_id)
    if reference.lead_id and not reference.customer_id:
        return get_record(context, select_visible_leads(context), reference.lead_id)
    raise InvalidInputError({"customerId": FieldErrorCode.REQUIRED}, "exactly one of customerId and leadId is required")


def get_contact_reference(contact: Contact) -> RecordReference:
    return RecordReference(
        record_type=RecordType.LEAD if isinstance(contact, Lead) else RecordType.CUSTOMER, record_id=contact.id
    )


def list_message_records(message: Message) -> list[RecordReference]:
    """Return the records that a member must be able to see in order to see `message`."""
    records = [
        (RecordType.LEAD, message.lead_id),
        (RecordType.CUSTOMER, message.customer_id),
        (message.record_type, message.record_id),
    ]
    return [
        RecordReference(record_type=record_type, record_id=record_id) for record_type, record_id in records if record_id
    ]


def upsert_conversations(
    context: CompanyContext, contact_column: str, contact_ids: set[UUID], last_message_at: dt.datetime | None
) -> dict[UUID, UUID]:
    """Create or move up each contact's conversation, and map the contact's id to the conversation's."""
    fields = {
        "company_id": context.company_id,
        "created_by_id": context.user_id,
        "created_at": context.now,
        "last_message_at": last_message_at,
    }
    upsert = (
        insert(Conversation)
        # Sorted, so that concurrent senders lock the rows in one order.
        .values([fields | {"id": uuid4(), contact_column: contact_id} for contact_id in sorted(contact_ids)])
        .on_conflict_do_update(
            index_elements=[contact_column],
            set_={"last_message_at": func.greatest(Conversation.last_message_at, last_message_at)},
        )
        .returning(getattr(Conversation, contact_column), Conversation.id)
    )
    return dict(context.session.execute(upsert).all())


def append_messages(context: CompanyContext, messages: Sequence[Message]) -> None:
    """Each message has a `lead_id` or a `customer_id`. A campaign's messages are not announced to sockets."""
    announced_messages = [message for message in messages if message.campaign_id is None]
    last_message_at = context.now if announced_messages else None
    for contact_column in ("lead_id", "customer_id"):
        contact_ids = {
            message: getattr(message, contact_column) for message in messages if getattr(message, contact_column)
        }
        if contact_ids:
            conversation_ids = upsert_conversations(context, contact_column, set(contact_ids.values()), last_message_at)
            for message, contact_id in contact_ids.items():
                message.conversation_id = conversation_ids[contact_id]
    for message in messages:
        message.updated_at = context.now
        message.is_automatic = context.is_automatic
    context.insert_records(messages)
    for message in announced_messages:
        event = MessageNewEvent(message=MessageRead.model_validate(message))
        publish_event(context, context.company_id, event, list_message_records(message))


def address_message(message: Message, contact: Contact) -> None:
    if isinstance(contact, Lead):
        message.lead_id = contact.id
    else:
        message.customer_id = contact.id


def append_message(context: CompanyContext, contact: Contact, message: Message) -> None:
    address_message(message, contact)
    append_messages(context, [message])
