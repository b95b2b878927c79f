from sqlalchemy import Select, select

from triveni.companies.context import CompanyContext
from triveni.core.records import select_company_rows
from triveni.customers.models import Customer
from triveni.customers.visibility import match_permitted_customer
from triveni.tickets.models import Ticket


def select_visible_tickets(context: CompanyContext, *, deleted: bool = False) -> Select[Ticket]:
    """A ticket is as visible as its customer."""
    # Few customers are deleted, so excluding those is cheaper than joining all the others.
    deleted_customers = select(Customer.id).where(
        Customer.company_id == context.company_id, Customer.match_deleted(True), Customer.id == Ticket.customer_id
    )
    return select_company_rows(Ticket, context.company_id, deleted).where(
        match_permitted_customer(context, Ticket.customer_id),
        ~deleted_customers.correlate(Ticket).exists(),
    )
