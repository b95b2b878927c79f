from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page
from triveni.tickets import queries, service
from triveni.tickets.schemas import TicketCreate, TicketQuery, TicketRead, TicketUpdate

router = APIRouter(prefix=f"{COMPANY_PATH}/tickets", tags=["tickets"], route_class=CompanyRoute)


@router.get("")
def list_tickets(context: CompanyContext, query: Annotated[TicketQuery, Query()]) -> Page[TicketRead]:
    return queries.list_tickets(context, query)


@router.post("", status_code=201)
def create_ticket(context: CompanyContext, payload: TicketCreate, response: Response) -> TicketRead:
    result = service.create_ticket(context, payload)
    response.status_code = result.status
    return queries.read_ticket(context, result.record)


@router.get("/{id}")
def get_ticket(context: CompanyContext, ticket_id: RecordId) -> TicketRead:
    return queries.read_ticket(context, queries.get_ticket(context, ticket_id))


@router.patch("/{id}")
def update_ticket(context: CompanyContext, ticket_id: RecordId, payload: TicketUpdate) -> TicketRead:
    return queries.read_ticket(context, service.update_ticket(context, ticket_id, payload))
