from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field

from triveni.auth.schemas import UserRead
from triveni.companies.models import Mode, Role
from triveni.companies.permissions import PERMISSIONS_BY_ROLE, Permission
from triveni.core.gstin import OptionalGstin, StateCode
from triveni.core.schemas import CreateSchema, Name, Schema


def sort_modes(modes: list[Mode]) -> list[Mode]:
    return [mode for mode in Mode if mode in modes]


Modes = Annotated[list[Mode], Field(min_length=1), AfterValidator(sort_modes)]


class CompanyCreate(CreateSchema):
    name: Name
    state_code: StateCode
    modes: Modes
    gstin: OptionalGstin = None


class CompanyRead(Schema):
    id: UUID
    workspace_id: UUID
    name: str
    gstin: str | None
    state_code: str
    address: str | None
    modes: list[Mode]
    time_zone: str
    gst_rates: list[Decimal]
    invoice_prefix: str
    rounds_total: bool


class WorkspaceRead(Schema):
    id: UUID
    company: CompanyRead


class MembershipRead(Schema):
    id: UUID
    company_id: UUID
    user_id: UUID
    role: Role
    active: bool
    company: CompanyRead

    @computed_field
    def permissions(self) -> list[Permission]:
        return sorted(PERMISSIONS_BY_ROLE[self.role])


class AccountRead(UserRead):
    memberships: list[MembershipRead]


class MemberProfile(Schema):
    name: str
    email: str | None
    phone: str | None


class MemberRead(Schema):
    id: UUID
    user_id: UUID
    role: Role
    active: bool
    user: MemberProfile

    @computed_field
    def can_own_leads(self) -> bool:
        return self.active and Permission.LEAD_ACCESS in PERMISSIONS_BY_ROLE[self.role]
