import datetime as dt
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from triveni.billing.models import AdvanceKind
from triveni.core.money import PositiveMoney
from triveni.core.pagination import SearchQuery
from triveni.core.schemas import CreateSchema, Date, OptionalShortText, Schema
from triveni.ledger.models import PaymentMode


class AdvanceCreate(CreateSchema):
    customer_id: UUID
    kind: AdvanceKind = AdvanceKind.ADVANCE
    amount: PositiveMoney
    date: Date
    mode: PaymentMode
    ref: OptionalShortText = None


class AdvanceApplication(CreateSchema):
    invoice_id: UUID
    amount: PositiveMoney
    date: Date | None = None


class AdvanceRefund(CreateSchema):
    amount: PositiveMoney
    date: Date
    mode: PaymentMode


class AllocationRead(Schema):
    id: UUID
    invoice_id: UUID | None
    invoice_number: str | None
    amount: Decimal
    date: dt.date
    mode: PaymentMode | None
    reversed_at: dt.datetime | None


class AdvanceRead(Schema):
    id: UUID
    customer_id: UUID
    customer_name: str
    credit_note_id: UUID | None
    kind: AdvanceKind
    amount: Decimal
    balance: Decimal
    date: dt.date
    mode: PaymentMode | None
    ref: str | None
    reversed_at: dt.datetime | None
    allocations: list[AllocationRead]


class AdvanceQuery(SearchQuery):
    customer_id: UUID | None = None
    invoice_id: UUID | None = Field(default=None, description="Only advances that were applied to this invoice.")
    is_held: bool = Field(default=False, description="Only advances with a balance.")
