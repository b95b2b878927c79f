"""Stores a campaign's recipients and turns them into messages. A recipient and its message commit together."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, insert, literal, select

from triveni.campaigns.models import Campaign, CampaignRecipient, RecipientState
from triveni.campaigns.schemas import Segment
from triveni.campaigns.segments import (
    CONTACT_MODELS,
    build_recipient_state,
    select_matching_policies,
    select_segment_contacts,
)
from triveni.companies.context import CompanyContext
from triveni.customers.models import Contact
from triveni.insurance.models import Policy
from triveni.messaging.bulk_sending import Recipient, send_template_messages
from triveni.messaging.models import Message, MessageStatus, MessageTemplate, TemplatePurpose
from triveni.messaging.policy_values import build_policy_values
from triveni.messaging.sending import requeue_message
from triveni.records.models import RecordType


def store_recipients(context: CompanyContext, campaign: Campaign) -> None:
    """Copy the segment inside PostgreSQL, so that the worker's memory does not grow with it."""
    segment = Segment.model_validate(campaign.segment)
    model = CONTACT_MODELS[segment.contact_type]
    rows = select_segment_contacts(context, segment).with_only_columns(
        func.gen_random_uuid(),
        model.company_id,
        literal(campaign.id),
        model.id,
        model.name,
        build_recipient_state(segment, campaign.channel),
    )
    column_names = ["id", "company_id", "campaign_id", f"{segment.contact_type}_id", "name", "state"]
    context.session.execute(insert(CampaignRecipient).from_select(column_names, rows))


def build_renewal_recipients(
    context: CompanyContext, segment: Segment, contacts: Sequence[Contact], language: str
) -> list[Recipient]:
    """A customer with several matching policies is told of the one that expires first."""
    first_policies = (
        select_matching_policies(context, segment)
        .where(Policy.customer_id.in_([contact.id for contact in contacts]))
        .order_by(Policy.end_date, Policy.id)
    )
    policies_by_customer_id: dict[UUID, Policy] = {}
    for matching_policy in context.session.scalars(first_policies):
        policies_by_customer_id.setdefault(matching_policy.customer_id, matching_policy)
    return [
        Recipient(contact, build_policy_values(policy, language), RecordType.POLICY, policy.id)
        for contact in contacts
        if (policy := policies_by_customer_id.get(contact.id))
    ]


def queue_new_messages(
    context: CompanyContext, campaign: Campaign, template: MessageTemplate, batch: Sequence[CampaignRecipient]
) -> None:
    """The segment and consent are checked again, because an SMS campaign can pause overnight."""
    segment = Segment.model_validate(campaign.segment)
    rows_by_contact_id = {row.contact_id: row for row in batch}
    contact_states = context.session.execute(
        select_segment_contacts(context, segment)
        .add_columns(build_recipient_state(segment, campaign.channel))
        .where(CONTACT_MODELS[segment.contact_type].id.in_(rows_by_contact_id))
    ).all()
    contacts = [contact for contact, state in contact_states if state == RecipientState.PENDING]
    skip_states = {contact.id: state for contact, state in contact_states if state != RecipientState.PENDING}
    if template.purpose == TemplatePurpose.RENEWAL:
        recipients = build_renewal_recipients(context, segment, contacts, template.language)
    else:
        recipients = [Recipient(contact) for contact in contacts]
    messages = send_template_messages(context, template, campaign.channel, recipients, campaign.id)
    message_ids = {message.customer_id or message.lead_id: message.id for message in messages if message}
    for contact_id, row in rows_by_contact_id.items():
        if contact_id in message_ids:
            row.state, row.message_id = RecipientState.MESSAGED, message_ids[contact_id]
        else:
            row.state = RecipientState(skip_states.get(contact_id, RecipientState.UNMATCHED))


def requeue_failed_messages(context: CompanyContext, batch: Sequence[CampaignRecipient]) -> None:
    """A message that a late receipt has marked as delivered is not sent again."""
    failed_messages = select(Message).where(
        Message.id.in_([row.message_id for row in batch]), Message.status == MessageStatus.FAILED
    )
    for message in context.session.scalars(failed_messages.with_for_update(key_share=True)).all():
        requeue_message(context, message)
    for row in batch:
        row.state = RecipientState.MESSAGED
