from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, computed_field
from pydantic_core import PydanticCustomError

from triveni.auth.schemas import Language, UserRead
from triveni.companies.models import Mode, Role
from triveni.companies.permissions import PERMISSIONS_BY_ROLE, Permission
from triveni.core.addresses import OptionalEmail, OptionalPhone
from triveni.core.gstin import OptionalGstin, StateCode
from triveni.core.money import Percentage
from triveni.core.schemas import OMITTED, BlankAsNone, CreateSchema, Name, OptionalLongText, OptionalShortText, Schema

STATUTORY_GST_RATES = {Decimal(rate) for rate in ("0", "0.25", "3", "5", "12", "18", "28", "40")}


def sort_modes(modes: list[Mode]) -> list[Mode]:
    return [mode for mode in Mode if mode in modes]


def check_statutory_rates(rates: list[Decimal]) -> list[Decimal]:
    for rate in rates:
        if rate not in STATUTORY_GST_RATES:
            raise PydanticCustomError("gst_rate_not_allowed", "{rate} is not a statutory GST rate", {"rate": str(rate)})
    return sorted(set(rates))


def constrain_code(pattern: str) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, to_upper=True, pattern=pattern)


Modes = Annotated[list[Mode], Field(min_length=1), AfterValidator(sort_modes)]
GstRates = Annotated[list[Percentage], Field(min_length=1), AfterValidator(check_statutory_rates)]
InvoicePrefix = Annotated[str, constrain_code(r"^[A-Za-z1-9][A-Za-z0-9/-]{0,15}$")]
BankAccountNo = Annotated[str, constrain_code(r"^[A-Za-z0-9]{6,20}$")]
Ifsc = Annotated[str, constrain_code(r"^[A-Za-z]{4}0[A-Za-z0-9]{6}$")]
SmsSenderId = Annotated[str, constrain_code(r"^[A-Za-z0-9]{3,11}$")]
DltId = Annotated[str, constrain_code(r"^[0-9]{10,25}$")]
UpiId = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9._-]{2,100}@[A-Za-z0-9.]{2,64}$")]


class CompanyUpdate(Schema):
    name: Name = OMITTED
    gstin: OptionalGstin = None
    state_code: StateCode = OMITTED
    address: OptionalLongText = None
    phone: OptionalPhone = None
    email: OptionalEmail = None
    modes: Modes = OMITTED
    gst_rates: GstRates = OMITTED
    invoice_prefix: InvoicePrefix = OMITTED
    rounds_total: bool = OMITTED
    bank_name: OptionalShortText = None
    bank_account_no: Annotated[BankAccountNo | None, BlankAsNone] = None
    bank_ifsc: Annotated[Ifsc | None, BlankAsNone] = None
    upi_id: Annotated[UpiId | None, BlankAsNone] = None
    default_terms: OptionalLongText = None
    limits_agent_customers: bool = OMITTED
    message_language: Language = OMITTED
    sms_sender_id: Annotated[SmsSenderId | None, BlankAsNone] = None
    dlt_entity_id: Annotated[DltId | None, BlankAsNone] = None


class LogoRead(Schema):
    data_uri: str | None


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
    phone: str | None
    email: str | None
    bank_name: str | None
    bank_account_no: str | None
    bank_ifsc: str | None
    upi_id: str | None
    default_terms: str | None
    message_language: Language
    sms_sender_id: str | None
    dlt_entity_id: str | None
    limits_agent_customers: bool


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
    def permissions(self) -> list[Permission]:
        return sorted(PERMISSIONS_BY_ROLE[self.role])
