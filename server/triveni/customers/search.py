"""Lets another list be searched by its customer or lead. The caller applies visibility."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select

from triveni.companies.context import CompanyContext
from triveni.core.text_search import match_search_results, match_search_text
from triveni.customers.models import Customer
from triveni.leads.models import Lead


def select_contact_ids(context: CompanyContext, model: type[Customer | Lead], search_text: str) -> Select[UUID]:
    has_text = match_search_text(model.search_text, search_text)
    return select(model.id).where(model.company_id == context.company_id, has_text)


def match_contact_search(
    context: CompanyContext,
    model: type[Customer | Lead],
    contact_id: SQLColumnExpression[UUID | None],
    search_text: str,
) -> ColumnElement[bool]:
    return match_search_results(context.session, contact_id, select_contact_ids(context, model, search_text))
