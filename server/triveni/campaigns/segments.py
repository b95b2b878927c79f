"""Turns a segment into SQL over the contacts that the member may send a campaign to."""

import datetime as dt
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Select, case, union_all

from triveni.campaigns.models import RecipientState
from triveni.campaigns.schemas import ContactType, Segment
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.channels import Channel
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.customers.models import Contact, Customer
from triveni.customers.visibility import select_visible_customers
from triveni.insurance.models import Policy, PolicyType, ReminderKind
from triveni.insurance.renewals import match_remindable
from triveni.insurance.visibility import select_visible_policies
from triveni.leads.models import Lead
from triveni.leads.visibility import select_visible_leads
from triveni.messaging.consent_sql import match_address, match_consent
from triveni.messaging.unsubscribing import match_unsubscribed

CONTACT_MODELS: dict[ContactType, type[Contact]] = {ContactType.CUSTOMER: Customer, ContactType.LEAD: Lead}
LEAD_FILTER_NAMES = ["lead_stages"]
CUSTOMER_FILTER_NAMES = ["tags", "held_policy_types", "missing_policy_types", "birthday_month", "renewal_within_days"]


def check_segment(segment: Segment) -> None:
    """Refuse a filter of the other contact type, because ignoring it would widen the audience."""
    for name in CUSTOMER_FILTER_NAMES if segment.contact_type == ContactType.LEAD else LEAD_FILTER_NAMES:
        if getattr(segment, name):
            path = f"segment.{to_camel(name)}"
            message = f"{path} does not apply to contactType={segment.contact_type}"
            raise InvalidInputError({path: FieldErrorCode.INVALID}, message)


def select_held_policies(context: CompanyContext, policy_types: list[PolicyType]) -> Select[Policy]:
    """An empty `policy_types` means every type."""
    policies = select_visible_policies(context).where(Policy.end_date >= context.today)
    return policies.where(Policy.type.in_(policy_types)) if policy_types else policies


def select_matching_policies(context: CompanyContext, segment: Segment) -> Select[Policy]:
    """One policy must be of a held type and in the renewal window, when the segment sets both."""
    policies = select_held_policies(context, segment.held_policy_types)
    if segment.renewal_within_days:
        last_date = context.today + dt.timedelta(days=segment.renewal_within_days)
        policies = policies.where(match_remindable(ReminderKind.EXPIRY), Policy.end_date <= last_date)
    return policies


def match_policyholder(policies: Select[Policy]) -> ColumnElement[bool]:
    return policies.with_only_columns(Policy.id).where(Policy.customer_id == Customer.id).exists()


def select_segment_customers(context: CompanyContext, segment: Segment) -> Select[Customer]:
    customers = select_visible_customers(context)
    if not context.has_permission(Permission.CAMPAIGN_ACCESS_ALL):
        lead_customer_ids = select_visible_leads(context).with_only_columns(Lead.customer_id)
        policyholder_ids = select_visible_policies(context).with_only_columns(Policy.customer_id)
        customers = customers.where(Customer.id.in_(union_all(lead_customer_ids, policyholder_ids)))
    if segment.tags:
        customers = customers.where(Customer.tags.overlap(segment.tags))
    if month := segment.birthday_month:
        customers = customers.where(Customer.birthday_key.between(month * 100 + 1, month * 100 + 31))
    if segment.held_policy_types or segment.renewal_within_days:
        customers = customers.where(match_policyholder(select_matching_policies(context, segment)))
    if segment.missing_policy_types:
        customers = customers.where(~match_policyholder(select_held_policies(context, segment.missing_policy_types)))
    return customers


def select_segment_leads(context: CompanyContext, segment: Segment) -> Select[Lead]:
    """A converted lead is reached as a customer."""
    leads = select_visible_leads(context).where(Lead.customer_id.is_(None))
    return leads.where(Lead.stage.in_(segment.lead_stages)) if segment.lead_stages else leads


def select_segment_contacts(context: CompanyContext, segment: Segment) -> Select[Any]:
    if segment.contact_type == ContactType.LEAD:
        return select_segment_leads(context, segment)
    return select_segment_customers(context, segment)


def build_recipient_state(segment: Segment, channel: Channel) -> ColumnElement[str]:
    """Return `pending`, or the reason to skip, for each row of `select_segment_contacts`."""
    model = CONTACT_MODELS[segment.contact_type]
    return case(
        (~match_address(channel, model), RecipientState.NO_ADDRESS.value),
        (~match_consent(channel, model), RecipientState.NO_CONSENT.value),
        (match_unsubscribed(model), RecipientState.UNSUBSCRIBED.value),
        else_=RecipientState.PENDING.value,
    )
