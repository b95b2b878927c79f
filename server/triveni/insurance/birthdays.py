from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, extract, or_, select

from triveni.companies.context import CompanyContext
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.insurance.models import BirthdayWish
from triveni.insurance.reachability import (
    list_connected_channels,
    list_reachable_channels,
    load_consent_states,
)
from triveni.insurance.reminders import lock_reminders
from triveni.insurance.rules import list_greeted_days
from triveni.messaging.consent_sql import match_consent
from triveni.messaging.models import TemplatePurpose
from triveni.messaging.schemas import MessageCreate
from triveni.messaging.sending import send_message
from triveni.messaging.templates import get_built_in_template
from triveni.messaging.unsubscribing import match_unsubscribed


def select_ungreeted_customer_ids(context: CompanyContext, *, paused: bool = False) -> Select[UUID]:
    """Select the reachable customers whose birthday is today and who have had no wish this year."""
    today = context.today
    wishes = select(BirthdayWish.year).where(BirthdayWish.customer_id == Customer.id, BirthdayWish.year == today.year)
    return (
        select_visible_customers(context)
        .with_only_columns(Customer.id)
        .where(
            extract("month", Customer.dob) == today.month,
            extract("day", Customer.dob).in_(list_greeted_days(today)),
            or_(*map(match_consent, list_connected_channels(context))),
            ~match_unsubscribed(Customer),
            Customer.wishes_paused == paused,
            ~wishes.exists(),
        )
    )


def greet_customers(context: CompanyContext, customer_ids: Sequence[UUID]) -> None:
    """Send one wish to each of `customer_ids` who still needs it: by chat or, failing that, by email."""
    lock_reminders(context)
    ungreeted_ids = context.session.scalars(
        select_ungreeted_customer_ids(context).where(Customer.id.in_(customer_ids))
    ).all()
    template = get_built_in_template(context, TemplatePurpose.BIRTHDAY)
    for customer_id, states in load_consent_states(context, ungreeted_ids).items():
        if channels := list_reachable_channels(context, states):
            wish = MessageCreate(customer_id=customer_id, channel=channels[0], template_id=template.id)
            send_message(context, wish, is_promotional=True)
            context.session.add(
                BirthdayWish(company_id=context.company_id, customer_id=customer_id, year=context.today.year)
            )
