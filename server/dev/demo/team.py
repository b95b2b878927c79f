"""The demo company and one login per role. `dev/README.md` in the project root lists them."""

import datetime as dt
from dataclasses import dataclass, replace

from triveni.auth.identities import set_verified_identifier
from triveni.auth.models import User
from triveni.auth.passwords import register_user
from triveni.auth.schemas import SignupRequest
from triveni.companies.context import CompanyContext, build_company_context
from triveni.companies.memberships import add_membership
from triveni.companies.models import Company, Mode, Role
from triveni.companies.schemas import CompanyCreate
from triveni.companies.service import create_workspace
from triveni.core.context import Context

DEMO_PASSWORD = "triveni-demo"
NAME_BY_ROLE = {
    Role.ADMIN: "Asha Kulkarni",
    Role.MANAGER: "Nikhil Patil",
    Role.AGENT: "Vikram Joshi",
    Role.ACCOUNTANT: "Farida Sheikh",
    Role.SUPPORT: "Deepa Menon",
}


def get_demo_email(role: Role) -> str:
    return f"{role}@example.com"


@dataclass(frozen=True)
class DemoTeam:
    context: Context
    company: Company
    users: dict[Role, User]

    def build_context(self, role: Role, days_ago: float = 0) -> CompanyContext:
        """Return the context of the member with `role`, acting `days_ago` days before now."""
        context = replace(self.context, now=self.context.now - dt.timedelta(days=days_ago))
        return build_company_context(context, self.company.id, self.company.time_zone, self.users[role].id, role)


def create_demo_team(context: Context) -> DemoTeam:
    signup_context = replace(context, now=context.now - dt.timedelta(days=150))
    users = {}
    for role, name in NAME_BY_ROLE.items():
        email = get_demo_email(role)
        users[role] = register_user(signup_context, SignupRequest(name=name, email=email, password=DEMO_PASSWORD))
        set_verified_identifier(users[role], email)
    details = CompanyCreate(name="Kulkarni Associates", state_code="27", gstin="27AAKFK4821M1ZY", modes=list(Mode))
    company = create_workspace(signup_context, users[Role.ADMIN], details)
    for role in (Role.MANAGER, Role.AGENT, Role.ACCOUNTANT, Role.SUPPORT):
        add_membership(signup_context, company, users[role].id, role)
    return DemoTeam(context, company, users)
