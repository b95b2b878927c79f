"""Search conditions that ignore the case, spacing and separators of serials and numbers."""

from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, or_, select, union_all

from triveni.companies.context import CompanyContext
from triveni.core.text_search import match_search_results, match_words_or_identifier
from triveni.customers.models import Customer
from triveni.customers.search import match_contact_search
from triveni.rental.models import Asset, Challan, ChallanLine


def match_asset_search(search_text: str) -> ColumnElement[bool]:
    """Match by serial, model or category."""
    return match_words_or_identifier(Asset.search_text, search_text)


def match_challan_search(context: CompanyContext, search_text: str) -> ColumnElement[bool]:
    """Match by number, e-way bill, customer or asset. A union, unlike OR, lets each branch use its own index."""
    challan_ids = select(Challan.id).where(Challan.company_id == context.company_id).correlate(None)
    matching_ids: CompoundSelect[UUID] = union_all(
        challan_ids.where(match_words_or_identifier(Challan.search_text, search_text)),
        challan_ids.join(Challan.lines).join(ChallanLine.asset).where(match_asset_search(search_text)),
    )
    return or_(
        match_search_results(context.session, Challan.id, matching_ids),
        match_contact_search(context, Customer, Challan.customer_id, search_text),
    )
