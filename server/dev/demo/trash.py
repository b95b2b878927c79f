from dev.demo.team import DemoTeam
from triveni.companies.models import Role
from triveni.leads.schemas import LeadCreate
from triveni.leads.service import create_lead
from triveni.soft_deletion.policies import Collection
from triveni.soft_deletion.service import delete_record


def load_trash(team: DemoTeam) -> None:
    lead = create_lead(team.build_context(Role.AGENT, days_ago=5), LeadCreate(name="Ajay Verma", phone="9000000099"))
    delete_record(team.build_context(Role.AGENT, days_ago=4), Collection.LEADS, lead.record.id)
