from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, or_, select, true, union_all

from triveni.companies.context import CompanyContext
from triveni.companies.models import Role
from triveni.core.records import select_company_rows
from triveni.customers.models import Customer
from triveni.insurance.models import Policy
from triveni.leads.models import Lead

MAX_JOINED_CUSTOMER_COUNT = 1500
# Aliases, because the enclosing statement can select from the same tables.
OWN_CUSTOMERS = Customer.__table__.alias("own_customers")
OWN_POLICIES = Policy.__table__.alias("own_policies")
OWN_LEADS = Lead.__table__.alias("own_leads")


def is_limited_to_served_customers(context: CompanyContext) -> bool:
    return context.role == Role.AGENT and context.company.limits_agent_customers


def list_served_id_selections(context: CompanyContext) -> list[Select[Any]]:
    """An agent serves the customers that they created, and those of their leads and policies."""
    company_id, user_id = context.company_id, context.user_id
    return [
        select(OWN_CUSTOMERS.c.id).filter_by(company_id=company_id, created_by_id=user_id),
        select(OWN_POLICIES.c.customer_id).filter_by(company_id=company_id, agent_id=user_id, deleted_at=None),
        select(OWN_LEADS.c.customer_id)
        .filter_by(company_id=company_id, assignee_id=user_id, deleted_at=None)
        .where(OWN_LEADS.c.customer_id.is_not(None)),
    ]


def has_many_served_customers(context: CompanyContext) -> bool:
    """Counted once per session. The answer chooses between equivalent conditions, so a stale one is harmless."""
    key = ("has_many_served_customers", context.company_id, context.user_id)
    if key not in context.session.info:
        served_ids = union_all(*list_served_id_selections(context))
        context.session.info[key] = context.session.scalar(served_ids.offset(MAX_JOINED_CUSTOMER_COUNT).limit(1))
    return bool(context.session.info[key])


def match_permitted_customer(
    context: CompanyContext, customer_id: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    """Return the condition that the member may see the records of the customer in `customer_id`.

    With IN, PostgreSQL fetches every record of every served customer, which is fastest for a few customers.
    With EXISTS, it tests each record in turn, and stops when a page is full.
    """
    if not is_limited_to_served_customers(context):
        return true()
    selections = list_served_id_selections(context)
    if not has_many_served_customers(context):
        return customer_id.in_(union_all(*selections))
    matches = [selection.where(selection.selected_columns[0] == customer_id) for selection in selections]
    return or_(*(match.correlate_except(OWN_CUSTOMERS, OWN_POLICIES, OWN_LEADS).exists() for match in matches))


def select_visible_customers(context: CompanyContext, *, deleted: bool = False) -> Select[Customer]:
    customers = select_company_rows(Customer, context.company_id, deleted)
    if is_limited_to_served_customers(context):
        return customers.where(match_permitted_customer(context, Customer.id))
    return customers
