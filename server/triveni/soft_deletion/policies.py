from enum import StrEnum
from typing import Any

from triveni.activity.deletion import DeletionPolicy
from triveni.attachments.service import ATTACHMENT_DELETION
from triveni.automations.service import AUTOMATION_DELETION
from triveni.billing.drafts import DRAFT_DELETION
from triveni.campaigns.service import CAMPAIGN_DELETION
from triveni.custom_fields.definitions import CUSTOM_FIELD_DELETION
from triveni.customers.deletion import CUSTOMER_DELETION
from triveni.expenses.service import EXPENSE_DELETION
from triveni.insurance.claims.service import CLAIM_DELETION
from triveni.insurance.policies import POLICY_DELETION
from triveni.insurance.premiums.service import PREMIUM_PAYMENT_DELETION
from triveni.lead_capture.sources import LEAD_SOURCE_DELETION
from triveni.leads.service import LEAD_DELETION
from triveni.messaging.templates import TEMPLATE_DELETION
from triveni.rental.assets.service import ASSET_DELETION
from triveni.tasks.projects import PROJECT_DELETION
from triveni.tasks.service import TASK_DELETION
from triveni.tickets.service import TICKET_DELETION


class Collection(StrEnum):
    """The URL segments of the records that can be deleted."""

    ASSETS = "assets"
    ATTACHMENTS = "attachments"
    AUTOMATIONS = "automations"
    CAMPAIGNS = "campaigns"
    CUSTOM_FIELDS = "custom-fields"
    CUSTOMERS = "customers"
    EXPENSES = "expenses"
    INVOICES = "invoices"
    LEADS = "leads"
    CLAIMS = "claims"
    POLICIES = "policies"
    PREMIUM_PAYMENTS = "premium-payments"
    TEMPLATES = "templates"
    LEAD_SOURCES = "lead-sources"
    PROJECTS = "projects"
    TASKS = "tasks"
    TICKETS = "tickets"


# In purge order: a record comes before those that it refers to.
DELETION_POLICIES: dict[Collection, DeletionPolicy[Any]] = {
    Collection.ATTACHMENTS: ATTACHMENT_DELETION,
    Collection.AUTOMATIONS: AUTOMATION_DELETION,
    Collection.CAMPAIGNS: CAMPAIGN_DELETION,
    Collection.CUSTOM_FIELDS: CUSTOM_FIELD_DELETION,
    Collection.ASSETS: ASSET_DELETION,
    Collection.EXPENSES: EXPENSE_DELETION,
    Collection.INVOICES: DRAFT_DELETION,
    Collection.TEMPLATES: TEMPLATE_DELETION,
    Collection.LEAD_SOURCES: LEAD_SOURCE_DELETION,
    Collection.TASKS: TASK_DELETION,
    Collection.PROJECTS: PROJECT_DELETION,
    Collection.TICKETS: TICKET_DELETION,
    Collection.CLAIMS: CLAIM_DELETION,
    Collection.PREMIUM_PAYMENTS: PREMIUM_PAYMENT_DELETION,
    Collection.POLICIES: POLICY_DELETION,
    Collection.LEADS: LEAD_DELETION,
    Collection.CUSTOMERS: CUSTOMER_DELETION,
}
