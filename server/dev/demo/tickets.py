from dev.demo.customers import get_demo_customer
from dev.demo.team import DemoTeam
from triveni.companies.models import Role
from triveni.insurance.queries import list_policies
from triveni.insurance.schemas import PolicyQuery
from triveni.notes.schemas import NoteCreate
from triveni.notes.service import create_note
from triveni.records.models import RecordType
from triveni.tickets.schemas import TicketCreate, TicketUpdate
from triveni.tickets.service import create_ticket, update_ticket

# subject, customer, days ago, priority, status, comment
TICKETS = [
    ("Needs a copy of last year's invoice", "Patel Textiles", 9, "low", "resolved", "Sent by email."),
    ("Printer jams on every page", "Sahyadri Tools", 2.3, "high", "open", "The engineer will visit with a new roller."),
    ("Wrong address on the policy", "Sunita Deshpande", 1.2, "medium", "pending", "Asked the insurer to endorse it."),
    ("Laptop does not charge", "Nimbus Labs", 0.2, "medium", "open", None),
]


def load_tickets(team: DemoTeam) -> None:
    for subject, customer_name, days_ago, priority, status, comment in TICKETS:
        context = team.build_context(Role.SUPPORT, days_ago)
        payload = TicketCreate(
            subject=subject, customer_id=get_demo_customer(team, customer_name).id, priority=priority
        )
        if "policy" in subject:
            payload.record_type = RecordType.POLICY
            payload.record_id = list_policies(context, PolicyQuery(customer_id=payload.customer_id)).items[0].id
        ticket = create_ticket(context, payload).record
        later = team.build_context(Role.SUPPORT, days_ago - 0.1)
        if comment:
            create_note(later, NoteCreate(record_type=RecordType.TICKET, record_id=ticket.id, body=comment))
        update_ticket(later, ticket.id, TicketUpdate(status=status))
