from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import selectinload

from triveni.billing.advances.schemas import AdvanceQuery
from triveni.billing.models import Advance, AdvanceAllocation
from triveni.billing.visibility import select_visible_advances
from triveni.companies.context import CompanyContext
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import get_record, lock_record
from triveni.core.text_search import match_search_text
from triveni.customers.models import Customer

ADVANCE_SORT_ORDER = SortOrder(Advance.date, Advance.created_at, Advance.id, descending=True)


def select_advances_with_allocations(context: CompanyContext) -> Select[Advance]:
    return select_visible_advances(context).options(selectinload(Advance.allocations))


def get_advance(context: CompanyContext, advance_id: UUID) -> Advance:
    # Reloads `allocations`, to which this transaction may have added.
    advances = select_advances_with_allocations(context).execution_options(populate_existing=True)
    return get_record(context, advances, advance_id)


def lock_advance(context: CompanyContext, advance_id: UUID) -> Advance:
    return lock_record(context, select_advances_with_allocations(context), advance_id)


def list_advances(context: CompanyContext, query: AdvanceQuery) -> RowPage[Advance]:
    advances = select_advances_with_allocations(context)
    if query.q:
        advances = advances.join(Customer).where(match_search_text(Customer.search_text, query.q))
    if query.customer_id:
        advances = advances.where(Advance.customer_id == query.customer_id)
    if query.invoice_id:
        advances = advances.where(Advance.allocations.any(AdvanceAllocation.invoice_id == query.invoice_id))
    if query.is_held:
        advances = advances.where(Advance.balance > 0)
    return fetch_page(context.session, advances, ADVANCE_SORT_ORDER, query)
