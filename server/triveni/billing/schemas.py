import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from triveni.billing.models import InvoiceKind, InvoiceStatus, Unit
from triveni.core.gstin import StateCode
from triveni.core.money import ZERO, Money, Percentage, PositiveMoney, Quantity
from triveni.core.pagination import SearchQuery
from triveni.core.schemas import (
    OMITTED,
    BlankAsNone,
    CreateSchema,
    Date,
    Label,
    OptionalLongText,
    OptionalShortText,
    Schema,
    constrain_text,
)
from triveni.ledger.models import PaymentMode

MAX_LINE_COUNT = 2000

HsnSac = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{2,8}$")]


class InvoiceLineWrite(Schema):
    desc: Annotated[str, constrain_text(500, min_length=1)]
    hsn_sac: Annotated[HsnSac | None, BlankAsNone] = None
    qty: Quantity
    unit: Unit | None = None
    rate: Money
    discount: Money = ZERO
    gst_pct: Percentage


InvoiceLines = Annotated[list[InvoiceLineWrite], Field(min_length=1, max_length=MAX_LINE_COUNT)]


class InvoiceCreate(CreateSchema):
    """`customerId` is required, except that a quotation may give `leadId` in its place."""

    customer_id: UUID | None = None
    lead_id: UUID | None = None
    lines: InvoiceLines
    kind: InvoiceKind = InvoiceKind.INVOICE
    date: Date | None = None
    due_date: Date | None = None
    place_of_supply: StateCode | None = None
    notes: OptionalLongText = None
    terms: OptionalLongText = None


class InvoiceUpdate(Schema):
    customer_id: UUID = OMITTED
    lines: InvoiceLines = OMITTED
    date: Date = OMITTED
    due_date: Date = OMITTED
    place_of_supply: StateCode = OMITTED
    notes: OptionalLongText = None
    terms: OptionalLongText = None


class OpeningInvoiceCreate(CreateSchema):
    customer_id: UUID
    number: Label
    date: Date
    due_date: Date | None = None
    amount: PositiveMoney = Field(description="The amount that is still unpaid.")


class BilledItem(Schema):
    desc: str
    hsn_sac: str | None
    unit: Unit | None
    rate: Decimal
    gst_pct: Decimal


class DocumentLink(Schema):
    url: str


class ReminderBatch(Schema):
    sent_count: int
    already_reminded_count: int
    unreachable_count: int
    next_cursor: str | None


class InvoiceLineRead(Schema):
    desc: str
    hsn_sac: str | None = None
    qty: Decimal
    unit: Unit | None = None
    rate: Decimal
    discount: Decimal
    gst_pct: Decimal
    amount: Decimal


class TaxGroupRead(Schema):
    gst_pct: Decimal
    taxable: Decimal
    cgst: Decimal
    sgst: Decimal
    igst: Decimal


class Party(Schema):
    name: str
    gstin: str | None
    state_code: str
    address: str | None
    city: str | None = None


class InvoiceRead(Schema):
    id: UUID
    created_at: dt.datetime
    created_by_id: UUID
    customer_id: UUID | None = None
    lead_id: UUID | None = None
    converted_invoice_id: UUID | None = None
    customer_name: str
    is_opening: bool
    kind: InvoiceKind
    status: InvoiceStatus
    number: str | None = None
    date: dt.date
    due_date: dt.date
    place_of_supply: str
    notes: str | None = None
    terms: str | None = None
    lines: list[InvoiceLineRead]
    tax_groups: list[TaxGroupRead]
    taxable: Decimal
    cgst: Decimal
    sgst: Decimal
    igst: Decimal
    round_off: Decimal
    total: Decimal
    paid: Decimal
    credited: Decimal
    amount_due: Decimal
    seller: Party | None = None
    buyer: Party | None = None


class InvoiceSort(StrEnum):
    NEWEST = auto()
    DUE_DATE = auto()


class InvoiceQuery(SearchQuery):
    kind: InvoiceKind = InvoiceKind.INVOICE
    lead_id: UUID | None = None
    status: list[InvoiceStatus] = Field(default_factory=list)
    customer_id: UUID | None = None
    due_by: Date | None = Field(default=None, description="Only unpaid invoices due on or before this date.")
    sort: InvoiceSort = InvoiceSort.NEWEST


class Dues(Schema):
    invoice_count: int
    amount: Decimal
    overdue_amount: Decimal


class PaymentCreate(CreateSchema):
    invoice_id: UUID
    amount: Money
    tds_amount: Money = ZERO
    date: Date
    mode: PaymentMode
    ref: OptionalShortText = None


class PaymentRead(Schema):
    id: UUID
    created_at: dt.datetime
    invoice_id: UUID
    invoice_number: str
    customer_name: str
    amount: Decimal
    tds_amount: Decimal
    date: dt.date
    mode: PaymentMode
    ref: str | None = None
    reversed_at: dt.datetime | None = None


class PaymentQuery(SearchQuery):
    customer_id: UUID | None = None
    invoice_id: UUID | None = None
    start_date: Date | None = None
    end_date: Date | None = None
