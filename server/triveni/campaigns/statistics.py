"""A campaign's counts, and the recipients behind each. Both use `match_group`, so they agree."""

from sqlalchemy import ColumnElement, and_, func, or_, select

from triveni.campaigns.models import Campaign, CampaignRecipient, CampaignStatus, RecipientState
from triveni.campaigns.schemas import CampaignCounts, CampaignStatsEvent, RecipientGroup, RecipientQuery, RecipientRead
from triveni.campaigns.visibility import select_visible_recipients
from triveni.companies.context import CompanyContext
from triveni.core.channels import Channel
from triveni.core.context import Context
from triveni.core.live_events import RecordReference, publish_event
from triveni.core.pagination import Page, SortOrder, fetch_page
from triveni.messaging.models import Message, MessageStatus
from triveni.messaging.statuses import clear_status_changes
from triveni.records.models import RecordType

NAME_ORDER = SortOrder(CampaignRecipient.name, CampaignRecipient.id)
MESSAGE_STATUSES = {
    RecipientGroup.WAITING: [MessageStatus.QUEUED],
    RecipientGroup.SENT: [MessageStatus.SENT, MessageStatus.DELIVERED, MessageStatus.READ],
    RecipientGroup.DELIVERED: [MessageStatus.DELIVERED, MessageStatus.READ],
    RecipientGroup.READ: [MessageStatus.READ],
    RecipientGroup.FAILED: [MessageStatus.FAILED],
}
UNREPORTED_GROUPS = {
    Channel.CHAT: [],
    Channel.EMAIL: [RecipientGroup.DELIVERED, RecipientGroup.READ],
    Channel.SMS: [RecipientGroup.READ],
}


def match_recipient_message(campaign: Campaign) -> ColumnElement[bool]:
    return and_(Message.id == CampaignRecipient.message_id, Message.campaign_id == campaign.id)


def match_group(group: RecipientGroup) -> ColumnElement[bool]:
    """The enclosing statement joins recipients to their messages."""
    state = CampaignRecipient.state
    if group == RecipientGroup.SKIPPED:
        return state.in_(sorted(set(RecipientState) - {RecipientState.PENDING, RecipientState.MESSAGED}))
    has_status = and_(state == RecipientState.MESSAGED, Message.status.in_(MESSAGE_STATUSES[group]))
    return or_(state == RecipientState.PENDING, has_status) if group == RecipientGroup.WAITING else has_status


def count_recipients(context: Context, campaign: Campaign) -> CampaignCounts:
    statement = (
        select(*(func.count().filter(match_group(group)).label(group.value) for group in RecipientGroup))
        .outerjoin_from(CampaignRecipient, Message, match_recipient_message(campaign))
        .where(CampaignRecipient.campaign_id == campaign.id)
    )
    counts = dict(context.session.execute(statement).mappings().one())
    return CampaignCounts.model_validate(counts | dict.fromkeys(UNREPORTED_GROUPS[campaign.channel]))


def refresh_counts(context: Context, campaign: Campaign) -> None:
    """Recount the locked `campaign`, finish it if nothing is waiting, and publish the result."""
    clear_status_changes(context, campaign.id)
    counts = count_recipients(context, campaign)
    campaign.counts = counts.model_dump()
    if counts.waiting == 0:
        campaign.status = CampaignStatus.DONE
        campaign.next_batch_at = None
    event = CampaignStatsEvent(
        company_id=campaign.company_id,
        campaign_id=campaign.id,
        status=campaign.status,
        stop_reason=campaign.stop_reason,
        counts=counts,
    )
    record = RecordReference(record_type=RecordType.CAMPAIGN, record_id=campaign.id)
    publish_event(context, campaign.company_id, event, [record])


def list_recipients(context: CompanyContext, campaign: Campaign, query: RecipientQuery) -> Page[RecipientRead]:
    recipients = (
        select_visible_recipients(context, campaign)
        .outerjoin(Message, match_recipient_message(campaign))
        .where(match_group(query.group))
    )
    page = fetch_page(context.session, recipients, NAME_ORDER, query)
    items_by_id = {recipient.id: RecipientRead.model_validate(recipient) for recipient in page.items}
    outcomes = (
        select(CampaignRecipient.id, Message.status, Message.failure_reason, Message.updated_at)
        .join_from(CampaignRecipient, Message)
        .where(CampaignRecipient.id.in_(items_by_id), CampaignRecipient.state == RecipientState.MESSAGED)
    )
    for recipient_id, status, failure_reason, updated_at in context.session.execute(outcomes):
        item = items_by_id[recipient_id]
        item.message_status, item.failure_reason, item.updated_at = status, failure_reason, updated_at
    return Page(items=list(items_by_id.values()), next_cursor=page.next_cursor)
