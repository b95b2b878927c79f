from uuid import UUID

from sqlalchemy import select

from triveni.activity.models import Action
from triveni.activity.service import log_activity
from triveni.companies.context import CompanyContext
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.customers.models import Customer
from triveni.customers.service import create_customer_from_contact, get_customer
from triveni.leads.models import Lead, LeadStage
from triveni.leads.schemas import LeadConversion
from triveni.leads.service import describe_lead, lock_lead


def convert_lead(context: CompanyContext, lead_id: UUID, payload: LeadConversion) -> Lead:
    """Link the lead to the customer with its phone, or to a new one. Converting again changes nothing."""
    lead = lock_lead(context, lead_id)
    if lead.customer_id:
        return lead
    if payload.customer_id:
        customer = get_chosen_customer(context, lead, payload.customer_id)
    else:
        customer = find_oldest_customer(context, lead.phone) or create_customer_from_contact(context, lead)
    lead.customer_id = customer.id
    lead.stage = LeadStage.WON
    lead.lost_reason = None
    log_activity(context, Action.CONVERTED, describe_lead(lead))
    return lead


def get_chosen_customer(context: CompanyContext, lead: Lead, customer_id: UUID) -> Customer:
    customer = get_customer(context, customer_id)
    if lead.phone is None or customer.phone != lead.phone:
        raise InvalidInputError(
            {"customerId": FieldErrorCode.INVALID}, f"customerId={customer_id} does not have the lead's phone"
        )
    return customer


def find_oldest_customer(context: CompanyContext, phone: str | None) -> Customer | None:
    if phone is None:
        return None
    # Two leads with one phone, converted at once, must not each create a customer.
    context.acquire_lock(f"customer_phone:{context.company_id}:{phone}")
    # The match ignores an agent's customer limit, which would otherwise create a duplicate.
    matches = select(Customer).filter_by(company_id=context.company_id, phone=phone, deleted_at=None)
    return context.session.scalar(matches.order_by(Customer.created_at, Customer.id).limit(1))
