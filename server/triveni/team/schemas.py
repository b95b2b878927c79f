import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from triveni.auth.schemas import Language, Password
from triveni.companies.models import Role
from triveni.companies.schemas import CompanyRead, CompanyUpdate
from triveni.core.addresses import OptionalEmail, OptionalPhone
from triveni.core.schemas import OMITTED, CreateSchema, Label, Schema


class InvitationCreate(CreateSchema):
    role: Role
    email: OptionalEmail = None
    phone: OptionalPhone = None
    language: Language = "en"


class InvitationRead(Schema):
    id: UUID
    code: str
    url: str
    role: Role
    email: str | None
    phone: str | None
    expires_at: dt.datetime


class InvitationAcceptance(Schema):
    code: Label


class MemberUpdate(Schema):
    """`reassignToId` is the user who takes over the member's open work."""

    role: Role = OMITTED
    active: bool = OMITTED
    reassign_to_id: UUID | None = None


class AccountDeletion(Schema):
    current_password: Password | None = None


class CompanySettings(CompanyRead):
    next_invoice_no: int
    next_quote_no: int
    next_credit_note_no: int
    next_challan_no: int


# A two-letter prefix leaves 7 of a document number's 16 characters for the counter.
SeriesCounter = Annotated[int, Field(ge=1, le=9_999_999)]


class CompanySettingsUpdate(CompanyUpdate):
    """Each `next…No` applies to the current financial year. It can be raised and never lowered."""

    next_invoice_no: SeriesCounter = OMITTED
    next_quote_no: SeriesCounter = OMITTED
    next_credit_note_no: SeriesCounter = OMITTED
    next_challan_no: SeriesCounter = OMITTED
