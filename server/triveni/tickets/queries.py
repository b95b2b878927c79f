from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, or_, select

from triveni.companies.context import CompanyContext
from triveni.core.pagination import Page, SortOrder, fetch_page
from triveni.core.records import get_record, get_selected_model
from triveni.core.text_search import match_search_text
from triveni.custom_fields.models import CustomEntity
from triveni.custom_fields.values import match_custom_filters
from triveni.customers.models import Customer
from triveni.customers.search import match_contact_search
from triveni.records.visibility import VISIBLE_ROW_SELECTORS
from triveni.tickets.models import UNRESOLVED_STATUSES, Ticket
from triveni.tickets.schemas import TicketQuery, TicketRead, TicketSort, TicketSummary
from triveni.tickets.visibility import select_visible_tickets

SORT_ORDERS = {
    TicketSort.NEWEST: SortOrder(Ticket.created_at, Ticket.id, descending=True),
    TicketSort.OLDEST: SortOrder(Ticket.created_at, Ticket.id),
}


def select_unresolved_tickets(context: CompanyContext) -> Select[Ticket]:
    return select_visible_tickets(context).where(Ticket.status.in_(UNRESOLVED_STATUSES))


def get_ticket(context: CompanyContext, ticket_id: UUID) -> Ticket:
    return get_record(context, select_visible_tickets(context), ticket_id)


def find_visible_link_ids(context: CompanyContext, tickets: Sequence[Ticket]) -> set[UUID]:
    record_ids = [ticket.record_id for ticket in tickets if ticket.record_id]
    visible_ids: set[UUID] = set()
    for record_type in {ticket.record_type for ticket in tickets if ticket.record_type}:
        rows = VISIBLE_ROW_SELECTORS[record_type](context)
        row_id = get_selected_model(rows).id
        visible_ids.update(context.session.scalars(rows.with_only_columns(row_id).where(row_id.in_(record_ids))))
    return visible_ids


def read_tickets(context: CompanyContext, tickets: Sequence[Ticket]) -> list[TicketRead]:
    """Leave out each link to a record that the member cannot see, such as another agent's policy."""
    visible_ids = find_visible_link_ids(context, tickets)
    items = [TicketRead.model_validate(ticket) for ticket in tickets]
    for item in items:
        if item.record_id not in visible_ids:
            item.record_type = item.record_id = item.record_title = None
    return items


def read_ticket(context: CompanyContext, ticket: Ticket) -> TicketRead:
    return read_tickets(context, [ticket])[0]


def select_listed_tickets(context: CompanyContext, query: TicketQuery) -> Select[Ticket]:
    tickets = (
        select_visible_tickets(context)
        .filter_by(**query.model_dump(include={"assignee_id", "customer_id"}, exclude_none=True))
        .where(*match_custom_filters(context, CustomEntity.TICKET, Ticket, query.custom))
    )
    if query.q:
        tickets = tickets.where(
            or_(
                match_search_text(Ticket.search_text, query.q),
                match_contact_search(context, Customer, Ticket.customer_id, query.q),
            )
        )
    if query.status:
        tickets = tickets.where(Ticket.status.in_(query.status))
    if query.priority:
        tickets = tickets.where(Ticket.priority.in_(query.priority))
    return tickets


def list_tickets(context: CompanyContext, query: TicketQuery) -> Page[TicketRead]:
    page = fetch_page(context.session, select_listed_tickets(context, query), SORT_ORDERS[query.sort], query)
    return Page(items=read_tickets(context, page.items), next_cursor=page.next_cursor)


def summarize_tickets(context: CompanyContext) -> TicketSummary:
    open_count, oldest_open_at = context.session.execute(
        select_unresolved_tickets(context).with_only_columns(func.count(), func.min(Ticket.created_at))
    ).one()
    has_tickets = open_count > 0 or context.session.scalar(select(select_visible_tickets(context).exists()))
    return TicketSummary(has_tickets=has_tickets, open_count=open_count, oldest_open_at=oldest_open_at)
