"""The feed from which the app keeps its offline copy of the customers."""

import datetime as dt

from sqlalchemy import func

from triveni.companies.context import CompanyContext
from triveni.core.database import RESTORE_PERIOD
from triveni.core.json_pages import build_json_object, encode_json_page, fetch_json_page
from triveni.core.pagination import SortOrder
from triveni.customers.models import Customer
from triveni.customers.schemas import CustomerRead, DirectoryQuery
from triveni.customers.visibility import is_limited_to_served_customers, select_visible_customers

RECENTLY_UPDATED_FIRST = SortOrder(Customer.updated_at, Customer.id, descending=True)

# `updated_at` is a transaction's start time, so a row can commit after a later refresh. The overlap covers it.
REFRESH_OVERLAP = dt.timedelta(minutes=5)


def can_list_changes(context: CompanyContext, since: dt.datetime | None) -> bool:
    """A purge leaves no trace, and neither does a reassignment that changes which customers an agent serves."""
    return since is not None and since > context.now - RESTORE_PERIOD and not is_limited_to_served_customers(context)


def read_directory_as_json(context: CompanyContext, query: DirectoryQuery) -> str:
    customers = select_visible_customers(context)
    is_incremental = can_list_changes(context, query.since)
    removed_ids = []
    if is_incremental:
        customers = customers.where(Customer.updated_at >= query.since)
        removed_customers = select_visible_customers(context, deleted=True).where(Customer.updated_at >= query.since)
        removed_ids = list(context.session.scalars(removed_customers.with_only_columns(Customer.id)))
    json_object = func.json_strip_nulls(build_json_object(Customer, CustomerRead))
    page = fetch_json_page(context.session, customers, RECENTLY_UPDATED_FIRST, query, json_object)
    next_since = context.now - REFRESH_OVERLAP
    return encode_json_page(page, nextSince=next_since, isIncremental=is_incremental, removedIds=removed_ids)
