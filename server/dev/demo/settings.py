from dev.demo.team import DemoTeam
from triveni.companies.models import Role
from triveni.companies.schemas import CompanyCreate
from triveni.companies.service import create_company
from triveni.custom_fields.definitions import create_field
from triveni.custom_fields.schemas import CustomFieldCreate
from triveni.team.company_settings import update_settings
from triveni.team.invitations import create_invitation
from triveni.team.schemas import CompanySettingsUpdate, InvitationCreate

PROFILE = CompanySettingsUpdate(
    address="302 Sai Chambers, FC Road, Pune 411004",
    phone="9000000900",
    email="office@example.com",
    bank_name="Example Bank, FC Road",
    bank_account_no="000123456789",
    bank_ifsc="EXMP0000123",
    upi_id="kulkarni@example",
    default_terms="Payment is due within 15 days.",
)
CUSTOM_FIELDS = [
    CustomFieldCreate(entity="lead", label="Interested in", type="select", options=["Insurance", "Rental", "Service"]),
    CustomFieldCreate(entity="lead", label="Staff count", type="number"),
    CustomFieldCreate(entity="customer", label="Referred by", type="text"),
    CustomFieldCreate(entity="customer", label="Anniversary", type="date"),
]


def load_settings(team: DemoTeam) -> None:
    context = team.build_context(Role.ADMIN, days_ago=145)
    update_settings(context, PROFILE)
    for field in CUSTOM_FIELDS:
        create_field(context, field)
    branch = CompanyCreate(name="Kulkarni Infotech, Goa", state_code="30", modes=["sales"])
    create_company(context, context.user_id, team.company.workspace_id, branch)
    create_invitation(team.build_context(Role.ADMIN, days_ago=1), InvitationCreate(role=Role.AGENT))
