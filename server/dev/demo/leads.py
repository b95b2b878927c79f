import datetime as dt

from dev.demo.team import DemoTeam
from triveni.companies.models import Role
from triveni.core.channels import Channel
from triveni.leads.conversion import convert_lead
from triveni.leads.schemas import LeadConversion, LeadCreate, LeadUpdate
from triveni.leads.service import create_lead, update_lead

# name, source, stage, value, assignee, days until the follow-up, note
LEADS = [
    ("Rohan Mehta", "facebook", "qualified", 85000, Role.ADMIN, -1, "Wants 4 laptops for a new branch."),
    ("Priya Nair", "directory", "proposal", 240000, Role.AGENT, 0, "Group health cover for 22 staff."),
    ("Imran Shaikh", "messenger", "contacted", 36500, Role.ADMIN, 3, "Asked for printer rental rates."),
    ("Kavita Rao", "instagram", "new", 18000, Role.AGENT, None, None),
    ("Deccan Logistics", "linkedin", "qualified", 310000, Role.MANAGER, 2, "Fleet of 14 trucks."),
    ("Sanjay Bhosale", "manual", "new", 12500, Role.AGENT, 1, "Referred by Sunita Deshpande."),
    ("Aarti Jain", "facebook", "new", None, Role.ADMIN, None, None),
    ("Greenleaf Clinics", "directory", "contacted", 96000, Role.MANAGER, 5, "Maintenance for 30 desktops."),
    ("Joseph D'Souza", "messenger", "new", 22000, Role.AGENT, None, None),
    ("Tanvi Kapoor", "instagram", "contacted", 15000, Role.AGENT, 4, None),
    ("Shree Ganesh Traders", "directory", "new", 54000, Role.MANAGER, 6, None),
    ("Bluepeak Studios", "linkedin", "proposal", 168000, Role.ADMIN, 2, "Six workstations for six months."),
    ("Manish Agarwal", "manual", "qualified", 42000, Role.AGENT, 8, None),
    ("Zoya Khan", "facebook", "contacted", 9800, Role.ADMIN, None, None),
    ("Ritu Saxena", "manual", "new", 27000, Role.MANAGER, None, None),
    ("Prakash Hegde", "directory", "won", 64000, Role.AGENT, None, None),
    ("Neha Chopra", "instagram", "won", 21000, Role.ADMIN, None, None),
    ("Sunrise Bakers", "manual", "won", 38000, Role.MANAGER, None, None),
    ("Uday Trivedi", "facebook", "lost", 30000, Role.AGENT, None, None),
]


def load_leads(team: DemoTeam) -> None:
    current = team.build_context(Role.ADMIN)
    afternoon = dt.datetime.combine(current.today, dt.time(16), current.time_zone)
    for index, (name, source, stage, value, role, follow_up_days, note) in enumerate(LEADS):
        payload = LeadCreate(
            name=name,
            phone=f"90000000{index + 1:02d}",
            source=source,
            value=value,
            note=note,
            next_follow_up=None if follow_up_days is None else afternoon + dt.timedelta(days=follow_up_days),
            consent_channels=[Channel.CHAT, Channel.SMS],
        )
        lead = create_lead(team.build_context(role, days_ago=index + 2), payload).record
        next_day = team.build_context(role, days_ago=index + 1)
        if stage == "won":
            convert_lead(next_day, lead.id, LeadConversion())
        else:
            update_lead(
                next_day, lead.id, LeadUpdate(stage=stage, lost_reason="Price too high" if stage == "lost" else None)
            )
