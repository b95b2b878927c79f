from typing import Any
from uuid import UUID

from sqlalchemy import select

from triveni.campaigns.models import Campaign, CampaignStatus
from triveni.campaigns.sending import SEND_BATCH_JOB, continue_campaign, enqueue_batch
from triveni.campaigns.statistics import refresh_counts
from triveni.core.context import Context
from triveni.core.records import lock_record
from triveni.gateways.protocols import Gateways
from triveni.messaging.models import CampaignStatusChange
from triveni.runtime.resources import Runtime


def send_next_batch(context: Context, gateways: Gateways, payload: dict[str, Any]) -> None:
    campaign = lock_record(context, select(Campaign), UUID(payload["id"]))
    # The campaign may have been cancelled or rescheduled since the job was written.
    is_due = campaign.scheduled_at is not None and campaign.scheduled_at <= context.now
    if campaign.status == CampaignStatus.RUNNING or (campaign.status == CampaignStatus.SCHEDULED and is_due):
        continue_campaign(context, campaign)


def advance_campaigns(runtime: Runtime) -> None:
    """Dispatch the campaigns that are due, and publish one `campaign.stats` for each whose messages have changed."""
    with runtime.begin_transaction() as context:
        due_campaigns = select(Campaign).where(Campaign.next_batch_at <= context.now)
        for campaign in context.session.scalars(due_campaigns.with_for_update(key_share=True, skip_locked=True)).all():
            enqueue_batch(context, campaign)
        stale_ids = context.session.scalars(select(CampaignStatusChange.campaign_id).distinct()).all()
    for campaign_id in stale_ids:
        with runtime.begin_transaction() as context:
            refresh_counts(context, lock_record(context, select(Campaign), campaign_id))


JOB_HANDLERS = {SEND_BATCH_JOB: send_next_batch}
