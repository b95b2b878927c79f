"""Queues one template for many contacts in a fixed number of statements."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import delete, select

from triveni.companies.context import CompanyContext
from triveni.core.channels import Channel
from triveni.core.context import Context
from triveni.core.outbox import JobQueue, enqueue_job
from triveni.customers.models import Contact
from triveni.messaging.channels import require_connected_channel
from triveni.messaging.consent_sql import match_consent
from triveni.messaging.models import Direction, Message, MessageStatus, MessageTemplate
from triveni.messaging.sending import DELIVER_MESSAGE_JOB, fill_from_template
from triveni.messaging.threads import address_message, append_messages
from triveni.messaging.variables import build_contact_values
from triveni.records.models import RecordType


@dataclass(frozen=True)
class Recipient:
    contact: Contact
    # The template variables other than the contact's and the company's names.
    values: Mapping[str, str] = field(default_factory=dict)
    record_type: RecordType | None = None
    record_id: UUID | None = None


def load_consenting_ids(context: CompanyContext, contacts: Sequence[Contact], channel: Channel) -> set[UUID]:
    consenting_ids: set[UUID] = set()
    for model in {type(contact) for contact in contacts}:
        contact_ids = [contact.id for contact in contacts if isinstance(contact, model)]
        consenting_ids.update(
            context.session.scalars(select(model.id).where(model.id.in_(contact_ids), match_consent(channel, model)))
        )
    return consenting_ids


def build_template_message(
    context: CompanyContext, template: MessageTemplate, channel: Channel, recipient: Recipient
) -> Message:
    message = Message(
        channel=channel,
        direction=Direction.OUT,
        status=MessageStatus.QUEUED,
        template_id=template.id,
        record_type=recipient.record_type,
        record_id=recipient.record_id,
        attachment=None,
    )
    address_message(message, recipient.contact)
    fill_from_template(message, template, {**build_contact_values(context, recipient.contact), **recipient.values})
    return message


def send_template_messages(
    context: CompanyContext,
    template: MessageTemplate,
    channel: Channel,
    recipients: Sequence[Recipient],
    campaign_id: UUID | None = None,
) -> list[Message | None]:
    """Return each recipient's message, or None where consent is missing. The caller has checked visibility."""
    require_connected_channel(context, channel)
    consenting_ids = load_consenting_ids(context, [recipient.contact for recipient in recipients], channel)
    results = [
        build_template_message(context, template, channel, recipient)
        if recipient.contact.id in consenting_ids
        else None
        for recipient in recipients
    ]
    messages = [message for message in results if message]
    for message in messages:
        message.campaign_id = campaign_id
        message.is_promotional = campaign_id is not None
    append_messages(context, messages)
    for message in messages:
        enqueue_job(context, DELIVER_MESSAGE_JOB, {"id": str(message.id)}, queue=JobQueue.BULK)
    return results


def withdraw_queued_messages(context: Context, campaign_id: UUID) -> None:
    """Delete the campaign's unsent messages. One that a worker is sending is locked, and so stays."""
    context.session.execute(delete(Message).filter_by(campaign_id=campaign_id, status=MessageStatus.QUEUED))
