import datetime as dt
import itertools

from sqlalchemy import select

from dev.demo.team import DemoTeam
from triveni.campaigns.models import Campaign
from triveni.campaigns.schemas import CampaignCreate, CampaignSchedule, SegmentWrite
from triveni.campaigns.sending import continue_campaign
from triveni.campaigns.service import create_campaign, schedule_campaign
from triveni.campaigns.statistics import refresh_counts
from triveni.companies.context import CompanyContext
from triveni.companies.models import Role
from triveni.core.channels import Channel
from triveni.messaging.models import FailureReason, Message, MessageStatus, TemplatePurpose
from triveni.messaging.statuses import set_status
from triveni.messaging.templates import get_built_in_template

CHAT_STATUSES = ["read", "read", "delivered", "read", "failed", "read", "delivered", "read", "sent"]


def add_draft(
    context: CompanyContext, name: str, channel: Channel, purpose: TemplatePurpose, segment: SegmentWrite
) -> Campaign:
    template_id = get_built_in_template(context, purpose).id
    return create_campaign(
        context, CampaignCreate(name=name, channel=channel, segment=segment, template_id=template_id)
    ).record


def send_campaign(context: CompanyContext, campaign: Campaign, statuses: list[str]) -> None:
    continue_campaign(context, schedule_campaign(context, campaign.id, CampaignSchedule()))
    messages = context.session.scalars(select(Message).filter_by(campaign_id=campaign.id).order_by(Message.body)).all()
    for message, status in zip(messages, itertools.cycle(statuses)):
        set_status(context, message, MessageStatus(status), FailureReason.ADDRESS_INVALID)
    refresh_counts(context, campaign)


def load_campaigns(team: DemoTeam) -> None:
    context = team.build_context(Role.ADMIN, days_ago=9)
    renewals = add_draft(
        context, "Renewals due soon", Channel.EMAIL, TemplatePurpose.RENEWAL, SegmentWrite(renewal_within_days=60)
    )
    send_campaign(context, renewals, ["sent"])

    context = team.build_context(Role.ADMIN, days_ago=4)
    uninsured = SegmentWrite(missing_policy_types=["health"])
    send_campaign(
        context,
        add_draft(context, "Health cover offer", Channel.CHAT, TemplatePurpose.CROSS_SELL, uninsured),
        CHAT_STATUSES,
    )

    context = team.build_context(Role.ADMIN, days_ago=1)
    motorists = SegmentWrite(held_policy_types=["motor"], missing_policy_types=["health"])
    cross_sell = add_draft(context, "Offer for car owners", Channel.SMS, TemplatePurpose.CROSS_SELL, motorists)
    start_time = dt.datetime.combine(context.today + dt.timedelta(days=4), dt.time(11), context.time_zone)
    schedule_campaign(context, cross_sell.id, CampaignSchedule(scheduled_at=start_time))

    new_leads = SegmentWrite(contact_type="lead", lead_stages=["new"])
    add_draft(
        team.build_context(Role.AGENT, days_ago=12),
        "Greet new enquiries",
        Channel.CHAT,
        TemplatePurpose.GENERAL,
        new_leads,
    )
