from uuid import UUID, uuid4

from sqlalchemy import update

from triveni.activity.deletion import DeletionPolicy, OwnerRule
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.campaigns.audience import count_audience
from triveni.campaigns.models import Campaign, CampaignRecipient, CampaignStatus, RecipientState, StopReason
from triveni.campaigns.ownership import get_owner_context
from triveni.campaigns.schemas import (
    CampaignCreate,
    CampaignQuery,
    CampaignSchedule,
    CampaignTest,
    CampaignUpdate,
    RecipientGroup,
    Segment,
)
from triveni.campaigns.segments import check_segment
from triveni.campaigns.sending import enqueue_batch, stop_campaign
from triveni.campaigns.statistics import match_group, match_recipient_message, refresh_counts
from triveni.campaigns.visibility import select_visible_campaigns
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import CreateResult, apply_changes, find_replay, get_record, lock_record
from triveni.gateways.protocols import Gateways
from triveni.messaging.channels import require_connected_channel
from triveni.messaging.delivery import send_to_caller
from triveni.messaging.models import Message, TemplatePurpose
from triveni.messaging.sending import fill_from_template
from triveni.messaging.sending_hours import find_promotion_time
from triveni.messaging.templates import check_template_purpose, get_template
from triveni.messaging.variables import CONTACT_PURPOSES, VARIABLES
from triveni.records.models import RecordType

NEWEST_FIRST = SortOrder(Campaign.created_at, Campaign.id, descending=True)


def describe_campaign(campaign: Campaign) -> Subject:
    return Subject(RecordType.CAMPAIGN, campaign.id, campaign.name)


def get_campaign(context: CompanyContext, campaign_id: UUID) -> Campaign:
    context.require_permission(Permission.CAMPAIGN_ACCESS)
    return get_record(context, select_visible_campaigns(context), campaign_id)


def lock_campaign(context: CompanyContext, campaign_id: UUID) -> Campaign:
    context.require_permission(Permission.CAMPAIGN_ACCESS)
    return lock_record(context, select_visible_campaigns(context), campaign_id)


def list_campaigns(context: CompanyContext, query: CampaignQuery) -> RowPage[Campaign]:
    context.require_permission(Permission.CAMPAIGN_ACCESS)
    campaigns = select_visible_campaigns(context)
    if query.status:
        campaigns = campaigns.where(Campaign.status == query.status)
    if query.q:
        campaigns = campaigns.where(Campaign.name.icontains(query.q, autoescape=True))
    return fetch_page(context.session, campaigns, NEWEST_FIRST, query)


def check_content(context: CompanyContext, campaign: Campaign) -> None:
    segment = Segment.model_validate(campaign.segment)
    check_segment(segment)
    # Only a renewal window gives each recipient the policy that a renewal template names.
    purposes = [*CONTACT_PURPOSES, TemplatePurpose.RENEWAL] if segment.renewal_within_days else CONTACT_PURPOSES
    check_template_purpose(context, "templateId", campaign.template_id, purposes)


def check_sendable(context: CompanyContext, campaign: Campaign) -> None:
    check_content(context, campaign)
    require_connected_channel(context, campaign.channel)


def require_unstarted(campaign: Campaign) -> None:
    if campaign.has_started:
        raise ConflictError(ErrorCode.CAMPAIGN_STARTED, f"campaign id={campaign.id} has status={campaign.status}")


def create_campaign(context: CompanyContext, payload: CampaignCreate) -> CreateResult[Campaign]:
    context.require_permission(Permission.CAMPAIGN_ACCESS)
    if replay := find_replay(context, select_visible_campaigns(context), payload.id):
        return replay
    campaign = Campaign(**payload.model_dump(), status=CampaignStatus.DRAFT)
    check_content(context, campaign)
    context.insert_record(campaign)
    log_activity(context, Action.CREATED, describe_campaign(campaign))
    return CreateResult(campaign)


def revert_to_draft(context: CompanyContext, campaign: Campaign) -> None:
    require_unstarted(campaign)
    campaign.status = CampaignStatus.DRAFT
    campaign.next_batch_at = None
    log_update(context, describe_campaign(campaign), apply_changes(campaign, {"scheduled_at": None}))


def update_campaign(context: CompanyContext, campaign_id: UUID, payload: CampaignUpdate) -> Campaign:
    campaign = lock_campaign(context, campaign_id)
    require_unstarted(campaign)
    # `template_id` must be checked before it reaches its foreign key.
    with context.session.no_autoflush:
        changes = apply_changes(campaign, payload.model_dump(include=payload.model_fields_set))
        check_content(context, campaign)
    if changes:
        log_activity(context, Action.UPDATED, describe_campaign(campaign))
    return campaign


def schedule_campaign(context: CompanyContext, campaign_id: UUID, payload: CampaignSchedule) -> Campaign:
    """An SMS campaign's time moves to the next permitted hour. The segment is read when the campaign starts."""
    campaign = lock_campaign(context, campaign_id)
    require_unstarted(campaign)
    owner_context = get_owner_context(context, campaign)
    check_sendable(owner_context, campaign)
    if payload.scheduled_at and payload.scheduled_at < context.now:
        message = f"scheduledAt={payload.scheduled_at.isoformat()} has passed"
        raise InvalidInputError({"scheduledAt": FieldErrorCode.DATE_TOO_EARLY}, message)
    start_time = find_promotion_time(context, campaign.channel, payload.scheduled_at or context.now)
    log_update(context, describe_campaign(campaign), apply_changes(campaign, {"scheduled_at": start_time}))
    if start_time > context.now:
        campaign.status, campaign.next_batch_at = CampaignStatus.SCHEDULED, start_time
        return campaign
    if count_audience(owner_context, Segment.model_validate(campaign.segment), campaign.channel).recipient_count == 0:
        raise ConflictError(ErrorCode.CAMPAIGN_EMPTY, f"campaign id={campaign.id} has recipient_count=0")
    campaign.status = CampaignStatus.RUNNING
    enqueue_batch(context, campaign)
    return campaign


def cancel_campaign(context: CompanyContext, campaign_id: UUID) -> Campaign:
    """A scheduled campaign becomes a draft. A running one ends, and its unsent recipients are skipped."""
    campaign = lock_campaign(context, campaign_id)
    if campaign.status == CampaignStatus.SCHEDULED:
        revert_to_draft(context, campaign)
    elif campaign.status == CampaignStatus.RUNNING:
        stop_campaign(context, campaign, StopReason.CANCELLED)
        log_activity(context, Action.CANCELLED, describe_campaign(campaign))
    return campaign


def retry_failed_messages(context: CompanyContext, campaign_id: UUID) -> Campaign:
    campaign = lock_campaign(context, campaign_id)
    check_sendable(get_owner_context(context, campaign), campaign)
    if campaign.counts is None:
        return campaign
    failed_recipients = update(CampaignRecipient).where(
        match_recipient_message(campaign), match_group(RecipientGroup.FAILED)
    )
    context.session.execute(
        failed_recipients.values(state=RecipientState.PENDING).execution_options(synchronize_session=False)
    )
    campaign.status = CampaignStatus.RUNNING
    enqueue_batch(context, campaign)
    refresh_counts(context, campaign)
    return campaign


def send_campaign_test(context: CompanyContext, gateways: Gateways, payload: CampaignTest) -> None:
    """Send the template to the caller with example values, as the app's preview shows it."""
    context.require_permission(Permission.CAMPAIGN_ACCESS)
    values = {variable.name: variable.example for variable in VARIABLES} | {"company": context.company.name}
    message = Message(id=uuid4(), channel=payload.channel, is_promotional=True)
    fill_from_template(message, get_template(context, payload.template_id), values)
    send_to_caller(context, gateways, message)


# A campaign that has started is the record of what was sent, and cannot be deleted.
CAMPAIGN_DELETION = DeletionPolicy(
    model=Campaign,
    select_rows=select_visible_campaigns,
    describe=describe_campaign,
    owner_rule=OwnerRule(Permission.RECORD_DELETE_OWN, lambda context: Campaign.created_by_id == context.user_id),
    on_delete=revert_to_draft,
)
