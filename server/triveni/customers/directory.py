"""The feed from which the app keeps its offline copy of the customers."""

import datetime as dt

from triveni.companies.context import CompanyContext
from triveni.core.pagination import SortOrder, fetch_page
from triveni.customers.models import Customer
from triveni.customers.schemas import CustomerRead, DirectoryPage, DirectoryQuery
from triveni.customers.visibility import select_visible_customers

RECENTLY_UPDATED_FIRST = SortOrder(Customer.updated_at, Customer.id, descending=True)

# `updated_at` is a transaction's start time, so a row can commit after a later refresh. The overlap covers it.
REFRESH_OVERLAP = dt.timedelta(minutes=5)


def read_directory(context: CompanyContext, query: DirectoryQuery) -> DirectoryPage:
    customers = select_visible_customers(context)
    if query.since:
        customers = customers.where(Customer.updated_at >= query.since)
    page = fetch_page(context.session, customers, RECENTLY_UPDATED_FIRST, query)
    return DirectoryPage(
        items=[CustomerRead.model_validate(customer) for customer in page.items],
        next_cursor=page.next_cursor,
        next_since=context.now - REFRESH_OVERLAP,
    )
