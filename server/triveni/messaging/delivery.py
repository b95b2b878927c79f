"""Hands queued messages to the gateways."""

import datetime as dt
import logging
from uuid import uuid4

from triveni.auth.models import User
from triveni.companies.context import CompanyContext
from triveni.companies.models import Company
from triveni.companies.permissions import Permission
from triveni.core.channels import Channel
from triveni.core.errors import ConflictError, ErrorCode, NotFoundError
from triveni.customers.consent import ConsentState, get_consent_state
from triveni.gateways.protocols import (
    CompanyEnvelope,
    DeliveryError,
    Gateways,
    OutgoingFile,
    PermanentDeliveryError,
)
from triveni.messaging.channels import require_connected_channel
from triveni.messaging.models import FailureReason, Message, MessageStatus
from triveni.messaging.sending import enqueue_delivery
from triveni.messaging.sending_hours import find_promotion_time
from triveni.messaging.statuses import parse_failure_reason, set_status
from triveni.messaging.threads import get_contact
from triveni.messaging.unsubscribing import append_unsubscribe_link, build_unsubscribe_url, is_unsubscribed

RETRY_DELAYS = [dt.timedelta(seconds=30), dt.timedelta(minutes=2), dt.timedelta(minutes=10), dt.timedelta(minutes=30)]
TEST_MESSAGE_BODY = "This is a test message from Triveni."

logger = logging.getLogger(__name__)


def build_envelope(gateways: Gateways, company: Company, message: Message) -> CompanyEnvelope:
    file = None
    if attachment := message.attachment:
        content = gateways.file_storage.read_file(attachment.storage_key)
        file = OutgoingFile(file_name=attachment.file_name, content_type=attachment.content_type, content=content)
    return CompanyEnvelope(
        message_id=message.id,
        company_id=company.id,
        company_name=company.name,
        reply_email=company.email,
        sms_sender_id=company.sms_sender_id,
        dlt_entity_id=company.dlt_entity_id,
        template=message.registered_template,
        attachment=file,
        retry_count=message.retry_count or None,
    )


def transmit_message(context: CompanyContext, gateways: Gateways, message: Message, address: str) -> str | None:
    """Return the provider's id, which email does not have."""
    company = context.company
    envelope = build_envelope(gateways, company, message)
    if message.channel == Channel.EMAIL:
        body = message.body
        if message.is_promotional:
            envelope.unsubscribe_url = build_unsubscribe_url(context, address)
            body = append_unsubscribe_link(body, envelope.unsubscribe_url, company.message_language)
        gateways.mailer.send(address, message.subject or company.name, body, envelope)
        return None
    if gateways.messenger is None:
        raise PermanentDeliveryError("MESSENGER_URL is not set", FailureReason.GATEWAY_UNAVAILABLE)
    return gateways.messenger.send(message.channel, address, message.body, envelope)


def find_consented_address(context: CompanyContext, message: Message) -> str | None:
    """Check again, because the contact may have withdrawn consent or been deleted since the message was queued."""
    try:
        contact = get_contact(context, message)
    except NotFoundError:
        return None
    if message.is_promotional and is_unsubscribed(context, contact.company_id, contact.email):
        return None
    is_granted = get_consent_state(context, contact, message.channel) == ConsentState.GRANTED
    return contact.get_address(message.channel) if is_granted else None


def handle_failure(context: CompanyContext, message: Message, error: DeliveryError) -> None:
    logger.warning("message id=%s attempt_count=%d failed: %s", message.id, message.attempt_count, error)
    if isinstance(error, PermanentDeliveryError):
        set_status(context, message, MessageStatus.FAILED, parse_failure_reason(error.reason))
    elif message.attempt_count > len(RETRY_DELAYS):
        set_status(context, message, MessageStatus.FAILED, FailureReason.GATEWAY_UNAVAILABLE)
    else:
        enqueue_delivery(context, message, RETRY_DELAYS[message.attempt_count - 1])


def deliver_message(context: CompanyContext, gateways: Gateways, message: Message) -> None:
    if message.is_promotional and (delay := find_promotion_time(context, message.channel, context.now) - context.now):
        enqueue_delivery(context, message, delay)
        return
    address = find_consented_address(context, message)
    if address is None:
        set_status(context, message, MessageStatus.FAILED, FailureReason.CONSENT_MISSING)
        return
    message.attempt_count += 1
    try:
        message.provider_id = transmit_message(context, gateways, message, address)
    except DeliveryError as error:
        handle_failure(context, message, error)
    else:
        set_status(context, message, MessageStatus.SENT)


def send_to_caller(context: CompanyContext, gateways: Gateways, message: Message) -> None:
    """Send at once, and only to the caller's own address, so that the result is known and no consent is needed."""
    channel = message.channel
    require_connected_channel(context, channel)
    user = context.session.get_one(User, context.user_id)
    address = user.email if channel == Channel.EMAIL else user.phone
    if address is None:
        raise ConflictError(ErrorCode.OWN_ADDRESS_MISSING, f"user id={user.id} has no address for channel={channel}")
    try:
        transmit_message(context, gateways, message, address)
    except DeliveryError as error:
        raise ConflictError(ErrorCode.DELIVERY_FAILED, str(error)) from error


def send_test_message(context: CompanyContext, gateways: Gateways, channel: Channel) -> None:
    context.require_permission(Permission.COMPANY_MANAGE)
    send_to_caller(context, gateways, Message(id=uuid4(), channel=channel, body=TEST_MESSAGE_BODY))
