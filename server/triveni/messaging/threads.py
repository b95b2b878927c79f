"""Finds a message's contact and adds messages to its conversation."""

from uuid import uuid4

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


def append_message(context: CompanyContext, contact: Contact, message: Message) -> None:
    contact_column = "lead_id" if isinstance(contact, Lead) else "customer_id"
    setattr(message, contact_column, contact.id)
    message.conversation_id = context.session.execute(
        insert(Conversation)
        .values(
            id=uuid4(),
            company_id=context.company.id,
            created_by_id=context.user_id,
            created_at=context.now,
            last_message_at=context.now,
            **{contact_column: contact.id},
        )
        .on_conflict_do_update(
            index_elements=[contact_column],
            set_={"last_message_at": func.greatest(Conversation.last_message_at, context.now)},
        )
        .returning(Conversation.id)
    ).scalar_one()
    message.updated_at = context.now
    message.is_automatic = context.is_automatic
    context.insert_record(message)
    publish_event(
        context,
        context.company.id,
        MessageNewEvent(message=MessageRead.model_validate(message)),
        list_message_records(message),
    )
