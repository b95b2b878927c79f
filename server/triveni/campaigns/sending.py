"""Runs a campaign as a chain of batch jobs.

Each job queues its successor behind its own deliveries, so the queue holds about one batch at a time.
"""

import datetime as dt

from sqlalchemy import select, update

from triveni.campaigns.batches import queue_new_messages, requeue_failed_messages, store_recipients
from triveni.campaigns.models import Campaign, CampaignRecipient, CampaignStatus, RecipientState, StopReason
from triveni.campaigns.ownership import find_owner_context
from triveni.campaigns.statistics import refresh_counts
from triveni.companies.context import CompanyContext
from triveni.core.context import Context
from triveni.core.outbox import JobQueue, enqueue_job
from triveni.messaging.bulk_sending import withdraw_queued_messages
from triveni.messaging.channels import is_channel_connected
from triveni.messaging.models import MessageTemplate
from triveni.messaging.sending_hours import find_promotion_time

SEND_BATCH_JOB = "campaigns.send_batch"
BATCH_SIZE = 100
# After this time without a batch, the scheduler starts a new chain. A second chain is harmless.
BATCH_TIMEOUT = dt.timedelta(minutes=10)


def enqueue_batch(context: Context, campaign: Campaign) -> None:
    campaign.next_batch_at = context.now + BATCH_TIMEOUT
    enqueue_job(context, SEND_BATCH_JOB, {"id": str(campaign.id)}, queue=JobQueue.BULK)


def start_campaign(owner_context: CompanyContext, campaign: Campaign) -> None:
    campaign.status = CampaignStatus.RUNNING
    store_recipients(owner_context, campaign)
    refresh_counts(owner_context, campaign)


def stop_campaign(context: Context, campaign: Campaign, reason: StopReason) -> None:
    withdraw_queued_messages(context, campaign.id)
    recipients = update(CampaignRecipient).filter_by(campaign_id=campaign.id)
    unsent_recipients = recipients.where(
        CampaignRecipient.state.in_([RecipientState.PENDING, RecipientState.MESSAGED]),
        CampaignRecipient.message_id.is_(None),
    )
    context.session.execute(unsent_recipients.values(state=RecipientState.CANCELLED))
    # The rest were waiting for a retry, and count as failed again.
    context.session.execute(recipients.filter_by(state=RecipientState.PENDING).values(state=RecipientState.MESSAGED))
    campaign.stop_reason = reason
    refresh_counts(context, campaign)


def send_batch(context: CompanyContext, campaign: Campaign, template: MessageTemplate) -> None:
    permitted_time = find_promotion_time(context, campaign.channel, context.now)
    if permitted_time > context.now:
        campaign.next_batch_at = permitted_time
        return
    if campaign.counts is None:
        start_campaign(context, campaign)
    pending_rows = select(CampaignRecipient).filter_by(campaign_id=campaign.id, state=RecipientState.PENDING)
    batch = context.session.scalars(pending_rows.order_by(CampaignRecipient.name).limit(BATCH_SIZE)).all()
    if retried_rows := [row for row in batch if row.message_id]:
        requeue_failed_messages(context, retried_rows)
    if new_rows := [row for row in batch if not row.message_id]:
        queue_new_messages(context, campaign, template, new_rows)
    if len(batch) == BATCH_SIZE:
        enqueue_batch(context, campaign)
    else:
        campaign.next_batch_at = None
        refresh_counts(context, campaign)


def continue_campaign(context: Context, campaign: Campaign) -> None:
    """Send the next batch of the locked `campaign`, or stop it if it can no longer be sent."""
    owner_context = find_owner_context(context, campaign)
    template = context.session.get_one(MessageTemplate, campaign.template_id)
    if owner_context is None:
        stop_campaign(context, campaign, StopReason.OWNER_INACTIVE)
    elif template.deleted_at:
        stop_campaign(context, campaign, StopReason.TEMPLATE_DELETED)
    elif not is_channel_connected(owner_context, campaign.channel):
        stop_campaign(context, campaign, StopReason.CHANNEL_NOT_CONNECTED)
    else:
        send_batch(owner_context, campaign, template)
