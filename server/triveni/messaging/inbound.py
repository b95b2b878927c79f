from collections.abc import Sequence

from sqlalchemy import or_, select

from triveni.companies.context import CompanyContext
from triveni.core.addresses import is_email
from triveni.core.channels import Channel
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.customers.consent import (
    ConsentSource,
    grant_consent,
    is_opted_out,
    lift_opt_out,
    store_opt_out,
    withdraw_consent,
)
from triveni.customers.models import Contact, Customer
from triveni.leads.models import Lead, LeadSource
from triveni.leads.service import capture_lead
from triveni.messaging.inbound_alerts import announce_message
from triveni.messaging.models import Conversation, Direction, Message, MessageStatus
from triveni.messaging.schemas import InboundCallback
from triveni.messaging.threads import append_message

STOP_KEYWORDS = {"stop", "unsubscribe", "बंद"}
START_KEYWORDS = {"start", "शुरू"}


def get_sender_address(callback: InboundCallback) -> str:
    address = callback.sender_address
    if address and is_email(address) == (callback.channel == Channel.EMAIL):
        return address
    if not address and callback.sender_id and callback.channel == Channel.CHAT:
        return callback.sender_id
    raise InvalidInputError({"from": FieldErrorCode.INVALID}, f"from is not an address of channel={callback.channel}")


def lock_sender_contacts(context: CompanyContext, callback: InboundCallback) -> list[Contact]:
    """Return the sender's customers, then leads. A family may share a phone, so the last written to come first."""
    contacts: list[Contact] = []
    for model, conversation_column in [(Customer, Conversation.customer_id), (Lead, Conversation.lead_id)]:
        address_column = model.email if callback.channel == Channel.EMAIL else model.phone
        identifiers = [(address_column, callback.sender_address), (model.chat_id, callback.sender_id)]
        contacts += context.session.scalars(
            select(model)
            .outerjoin(Conversation, conversation_column == model.id)
            .where(
                model.company_id == context.company_id,
                model.deleted_at.is_(None),
                or_(*(column == value for column, value in identifiers if value)),
            )
            .order_by(Conversation.last_message_at.desc().nulls_last(), model.created_at)
            .with_for_update(of=model, key_share=True)
        )
    return contacts


def capture_sender(context: CompanyContext, callback: InboundCallback, address: str) -> Lead:
    lead = Lead(name=callback.sender_name or address, source=LeadSource.MESSENGER, chat_id=callback.sender_id)
    if callback.channel == Channel.EMAIL:
        lead.email = callback.sender_address
    else:
        lead.phone = callback.sender_address
    return capture_lead(context, lead)


def apply_keyword(
    context: CompanyContext, callback: InboundCallback, address: str, contacts: Sequence[Contact]
) -> None:
    """Apply STOP or START to the sender's address and to those at which their records are reached."""
    keyword = callback.body.strip(" .!।").casefold()
    addresses = {address, *filter(None, (contact.get_address(callback.channel) for contact in contacts))}
    if keyword in STOP_KEYWORDS:
        for stopped_address in addresses:
            store_opt_out(context, callback.channel, stopped_address)
        for contact in contacts:
            withdraw_consent(context, contact, callback.channel)
    elif keyword in START_KEYWORDS:
        for started_address in addresses:
            lift_opt_out(context, callback.channel, started_address)


def receive_message(context: CompanyContext, callback: InboundCallback) -> None:
    address = get_sender_address(callback)
    # Two messages from one unknown sender must create one lead.
    context.acquire_lock(f"inbound:{context.company_id}:{address}")
    duplicates = select(Message.id).filter_by(
        company_id=context.company_id, direction=Direction.IN, provider_id=callback.provider_id
    )
    if context.session.scalar(duplicates):
        return
    contacts = lock_sender_contacts(context, callback) or [capture_sender(context, callback, address)]
    contact = contacts[0]
    apply_keyword(context, callback, address, contacts)
    if not is_opted_out(context, callback.channel, address):
        grant_consent(context, contact, callback.channel, ConsentSource.INBOUND_MESSAGE)
    message = Message(
        channel=callback.channel,
        direction=Direction.IN,
        body=callback.body,
        status=MessageStatus.DELIVERED,
        provider_id=callback.provider_id,
        attachment=None,
    )
    append_message(context, contact, message)
    announce_message(context, contact, message)
