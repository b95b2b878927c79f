"""Searches invoices by number or buyer, in the form that fills a sorted page soonest."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, or_, select, union_all

from triveni.billing.models import Invoice, InvoiceKind
from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_ids
from triveni.core.records import has_row
from triveni.core.text_search import TRIGRAM_LENGTH, find_rare_matches, match_words_or_identifier
from triveni.customers.models import Customer
from triveni.customers.search import select_contact_ids
from triveni.leads.models import Lead


class InvoiceSearch(NamedTuple):
    condition: ColumnElement[bool]
    # A rare term's invoices are fetched by id. A common term is tested on each row until the page is full.
    is_rare: bool


def build_invoice_search(context: CompanyContext, kind: InvoiceKind, search_text: str) -> InvoiceSearch:
    has_number = match_words_or_identifier(Invoice.search_text, search_text)
    buyers = {Invoice.customer_id: select_contact_ids(context, Customer, search_text)}
    if kind == InvoiceKind.QUOTE:
        buyers[Invoice.lead_id] = select_contact_ids(context, Lead, search_text)
    # The matching buyers are counted in place of their invoices, which would take a lookup each.
    matches = union_all(
        select(Invoice.id).where(Invoice.company_id == context.company_id, has_number), *buyers.values()
    )
    # One or two digits occur in most numbers, and the trigram index cannot find them.
    if not (search_text.isdigit() and len(search_text) < TRIGRAM_LENGTH):
        matching_ids = find_rare_matches(context.session, matches)
        if matching_ids is not None:
            return InvoiceSearch(
                or_(*(match_ids(column, matching_ids) for column in [Invoice.id, *buyers])), is_rare=True
            )
    buyer_conditions = [has_row(buyer_ids.filter_by(id=column)) for column, buyer_ids in buyers.items()]
    return InvoiceSearch(or_(has_number, *buyer_conditions), is_rare=False)


def match_invoice_search(
    context: CompanyContext, invoice_id: SQLColumnExpression[UUID], search_text: str
) -> ColumnElement[bool]:
    """Match the rows of another table by the invoice in their `invoice_id`."""
    search = build_invoice_search(context, InvoiceKind.INVOICE, search_text)
    invoice_ids = select(Invoice.id).where(search.condition)
    return invoice_id.in_(invoice_ids) if search.is_rare else has_row(invoice_ids.where(Invoice.id == invoice_id))
