"""Lets another list be searched by its customer or lead. The caller applies visibility."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, or_, select, union_all

from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_ids
from triveni.core.records import has_row
from triveni.core.text_search import find_rare_matches, match_search_results, match_search_text
from triveni.customers.models import Customer
from triveni.customers.visibility import match_permitted_customer
from triveni.leads.models import Lead
from triveni.leads.visibility import select_visible_leads


def select_contact_ids(context: CompanyContext, model: type[Customer | Lead], search_text: str) -> Select[UUID]:
    has_text = match_search_text(model.search_text, search_text)
    contact_ids = select(model.id).where(model.company_id == context.company_id, has_text)
    # A name that is common in the company can be rare among one agent's customers.
    return contact_ids.where(match_permitted_customer(context, Customer.id)) if model is Customer else contact_ids


def match_contact_search(
    context: CompanyContext,
    model: type[Customer | Lead],
    contact_id: SQLColumnExpression[UUID | None],
    search_text: str,
) -> ColumnElement[bool]:
    return match_search_results(context.session, contact_id, select_contact_ids(context, model, search_text))


def match_customer_or_lead_search(
    context: CompanyContext,
    customer_id: SQLColumnExpression[UUID | None],
    lead_id: SQLColumnExpression[UUID | None],
    search_text: str,
) -> ColumnElement[bool]:
    """Like `match_contact_search` for each column, with one statement that tells whether the term is rare."""
    leads = select_visible_leads(context).where(match_search_text(Lead.search_text, search_text))
    customer_ids, lead_ids = select_contact_ids(context, Customer, search_text), leads.with_only_columns(Lead.id)
    rare_ids = find_rare_matches(context.session, union_all(customer_ids, lead_ids))
    if rare_ids is not None:
        return or_(match_ids(customer_id, rare_ids), match_ids(lead_id, rare_ids))
    return or_(
        has_row(customer_ids.where(Customer.id == customer_id)),
        and_(lead_id.is_not(None), has_row(lead_ids.where(Lead.id == lead_id))),
    )
