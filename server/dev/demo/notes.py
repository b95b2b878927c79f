from dev.demo.team import DemoTeam
from triveni.companies.models import Role
from triveni.leads.queries import select_listed_leads
from triveni.leads.schemas import LeadQuery
from triveni.notes.models import CallOutcome
from triveni.notes.schemas import NoteCreate
from triveni.notes.service import create_note
from triveni.records.models import RecordType

# lead, days ago, call outcome, text
NOTES = [
    ("Rohan Mehta", 1.9, CallOutcome.INTERESTED, "The branch opens next month. Wants a quote with on-site support."),
    ("Rohan Mehta", 1.2, None, "Prefers a call after 4 pm."),
    ("Imran Shaikh", 2, CallOutcome.NO_ANSWER, None),
    ("Neha Chopra", 17.5, CallOutcome.INTERESTED, "Wants a quote for family health cover."),
]


def load_notes(team: DemoTeam) -> None:
    for lead_name, days_ago, call_outcome, body in NOTES:
        context = team.build_context(Role.ADMIN, days_ago)
        lead = context.session.scalars(select_listed_leads(context, LeadQuery(q=lead_name))).one()
        create_note(
            context, NoteCreate(record_type=RecordType.LEAD, record_id=lead.id, call_outcome=call_outcome, body=body)
        )
