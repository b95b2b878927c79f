from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, SQLColumnExpression, select, true, union_all

from triveni.companies.context import CompanyContext
from triveni.companies.models import Role
from triveni.core.records import select_company_rows
from triveni.customers.models import Customer
from triveni.insurance.models import Policy
from triveni.leads.models import Lead


def is_limited_to_served_customers(context: CompanyContext) -> bool:
    return context.role == Role.AGENT and context.company.limits_agent_customers


def match_permitted_customer(
    context: CompanyContext, customer_id: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    """Return the condition that the member may see the records of the customer in `customer_id`."""
    if not is_limited_to_served_customers(context):
        return true()
    company_id, user_id = context.company_id, context.user_id
    served_ids: CompoundSelect[UUID] = union_all(
        select(Customer.id).filter_by(company_id=company_id, created_by_id=user_id).correlate(None),
        select(Lead.customer_id).filter_by(company_id=company_id, assignee_id=user_id, deleted_at=None).correlate(None),
        select(Policy.customer_id).filter_by(company_id=company_id, agent_id=user_id, deleted_at=None).correlate(None),
    )
    return customer_id.in_(served_ids)


def select_visible_customers(context: CompanyContext, *, deleted: bool = False) -> Select[Customer]:
    customers = select_company_rows(Customer, context.company_id, deleted)
    if is_limited_to_served_customers(context):
        return customers.where(match_permitted_customer(context, Customer.id))
    return customers
