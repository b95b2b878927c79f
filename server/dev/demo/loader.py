"""Builds the demo company through the service functions, with dates relative to today. All names are invented."""

from sqlalchemy import select

from dev.demo.automations import load_automations
from dev.demo.billing import load_billing
from dev.demo.campaigns import load_campaigns
from dev.demo.custom_reports import load_custom_reports
from dev.demo.customers import load_customers
from dev.demo.expenses import load_expenses
from dev.demo.imports import load_imports
from dev.demo.insurance import load_insurance
from dev.demo.lead_sources import load_lead_sources
from dev.demo.leads import load_leads
from dev.demo.messages import load_messages
from dev.demo.notes import load_notes
from dev.demo.rental import load_rental
from dev.demo.settings import load_settings
from dev.demo.tasks import load_tasks
from dev.demo.team import create_demo_team, get_demo_email
from dev.demo.tickets import load_tickets
from dev.demo.trash import load_trash
from dev.environment import DevEnvironment
from dev.gateways import build_dev_gateways
from triveni.auth.models import User
from triveni.companies.models import Role
from triveni.runtime.resources import Runtime

LOADERS = [
    load_settings,
    load_customers,
    load_leads,
    load_billing,
    load_expenses,
    load_messages,
    load_insurance,
    load_rental,
    load_lead_sources,
    load_notes,
    load_tasks,
    load_tickets,
    load_custom_reports,
    load_imports,
    load_trash,
    load_campaigns,
    # Last, so that the rules do not fire for the records above.
    load_automations,
]


def load_demo_data(environment: DevEnvironment) -> None:
    """Load the demo company unless the database already has it."""
    runtime = Runtime(environment.build_settings(), build_dev_gateways(environment))
    with runtime.begin_transaction() as context:
        if not context.session.scalar(select(User.id).where(User.email.in_([get_demo_email(role) for role in Role]))):
            team = create_demo_team(context)
            for load_feature in LOADERS:
                load_feature(team)
    runtime.engine.dispose()
