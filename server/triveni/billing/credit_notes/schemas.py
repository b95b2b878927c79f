import datetime as dt
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from triveni.billing.models import Unit
from triveni.billing.schemas import MAX_LINE_COUNT, TaxGroupRead
from triveni.core.money import PositiveMoney, Quantity
from triveni.core.pagination import SearchQuery
from triveni.core.schemas import CreateSchema, Date, OptionalShortText, Schema


class CreditNoteLineWrite(Schema):
    line_index: int = Field(ge=0, description="The index of the credited line in the invoice's lines.")
    amount: PositiveMoney = Field(description="The taxable value to credit.")
    qty: Quantity | None = Field(
        default=None, description="The quantity returned. A line credited in full returns all."
    )


class CreditNoteCreate(CreateSchema):
    invoice_id: UUID
    lines: Annotated[list[CreditNoteLineWrite], Field(min_length=1, max_length=MAX_LINE_COUNT)]
    date: Date | None = None
    reason: OptionalShortText = None


class CreditNoteLineRead(Schema):
    line_index: int
    desc: str
    hsn_sac: str | None
    qty: Decimal
    unit: Unit | None
    gst_pct: Decimal
    amount: Decimal


class CreditedInvoice(Schema):
    number: str
    customer_id: UUID
    customer_name: str
    place_of_supply: str


class CreditNoteRead(Schema):
    id: UUID
    invoice_id: UUID
    invoice: CreditedInvoice
    number: str
    date: dt.date
    reason: str | None
    lines: list[CreditNoteLineRead]
    tax_groups: list[TaxGroupRead]
    taxable: Decimal
    cgst: Decimal
    sgst: Decimal
    igst: Decimal
    round_off: Decimal
    total: Decimal
    excess: Decimal
    cancelled_at: dt.datetime | None


class CreditNoteQuery(SearchQuery):
    invoice_id: UUID | None = None
