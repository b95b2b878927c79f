from sqlalchemy import Select, false, or_, select

from triveni.campaigns.models import Campaign, CampaignRecipient
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.records import has_row, select_company_rows
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.leads.models import Lead
from triveni.leads.visibility import select_visible_leads


def select_visible_campaigns(context: CompanyContext, *, deleted: bool = False) -> Select[Campaign]:
    campaigns = select_company_rows(Campaign, context.company_id, deleted)
    if context.has_permission(Permission.CAMPAIGN_ACCESS_ALL):
        return campaigns
    if context.has_permission(Permission.CAMPAIGN_ACCESS):
        return campaigns.where(Campaign.created_by_id == context.user_id)
    return campaigns.where(false())


def select_visible_recipients(context: CompanyContext, campaign: Campaign) -> Select[CampaignRecipient]:
    """A recipient is as visible as its contact is now."""
    has_visible_contact = or_(
        has_row(select_visible_customers(context).where(Customer.id == CampaignRecipient.customer_id)),
        has_row(select_visible_leads(context).where(Lead.id == CampaignRecipient.lead_id)),
    )
    return select(CampaignRecipient).where(CampaignRecipient.campaign_id == campaign.id, has_visible_contact)
