"""Lets another list be searched by its customer or lead. The caller applies visibility."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select

from triveni.companies.context import CompanyContext
from triveni.core.text_search import match_search_results, match_search_text
from triveni.customers.models import Customer
from triveni.customers.visibility import match_permitted_customer
from triveni.leads.models import Lead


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
