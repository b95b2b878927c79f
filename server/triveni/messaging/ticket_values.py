from uuid import UUID

from triveni.companies.context import CompanyContext
from triveni.core.records import get_record
from triveni.customers.models import Contact
from triveni.tickets.models import Ticket
from triveni.tickets.visibility import select_visible_tickets


def load_ticket_values(context: CompanyContext, contact: Contact, ticket_id: UUID, language: str) -> dict[str, str]:
    ticket = get_record(context, select_visible_tickets(context).where(Ticket.customer_id == contact.id), ticket_id)
    return {"ticket_number": ticket.number}
