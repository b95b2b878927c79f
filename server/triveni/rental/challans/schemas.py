import datetime as dt
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from triveni.billing.schemas import MAX_LINE_COUNT
from triveni.core.money import Money, Percentage, PositiveMoney
from triveni.core.pagination import SearchQuery
from triveni.core.schemas import BlankAsNone, CreateSchema, Date, Label, OptionalLongText, Schema
from triveni.custom_fields.schemas import remove_duplicates
from triveni.ledger.models import PaymentMode
from triveni.rental.assets.schemas import IdleStatus, Rate
from triveni.rental.models import AssetStatus, Basis, ChallanActionKind, ChallanStatus

Accessories = Annotated[list[Label], Field(max_length=20), AfterValidator(remove_duplicates)]


class ChallanLineCreate(Schema):
    asset_id: UUID
    accessories: Accessories = Field(default_factory=list)
    rate: Rate | None = Field(default=None, description="Defaults to the asset's daily or monthly rate.")
    start_date: Date | None = Field(default=None, description="Defaults to the challan's date.")
    billed_up_to: Date | None = Field(default=None, description="The last day that was billed before Triveni.")


class DepositCreate(Schema):
    amount: PositiveMoney
    mode: PaymentMode


class ChallanUpdate(Schema):
    delivery_address: OptionalLongText = None
    eway_bill_no: Annotated[Label | None, BlankAsNone] = None
    terms: OptionalLongText = None
    gst_pct: Percentage | None = Field(default=None, description="Defaults to 18, or 0 without a company GSTIN.")


class RentalCreate(ChallanUpdate, CreateSchema):
    """`contractEnd` and `contractAmount` are required by the contract basis, and ignored by the others."""

    customer_id: UUID
    date: Date
    basis: Basis
    lines: Annotated[list[ChallanLineCreate], Field(min_length=1, max_length=MAX_LINE_COUNT)]
    contract_end: Date | None = None
    contract_amount: Money | None = None


class ChallanCreate(RentalCreate):
    deposit: DepositCreate | None = None


class EndingFields(CreateSchema):
    date: Date
    asset_status: IdleStatus = Field(default=AssetStatus.AVAILABLE, description="Of the asset that comes back.")
    note: OptionalLongText = None


class LineReturn(EndingFields):
    missing_accessories: Accessories = Field(default_factory=list)


class LineReplacement(LineReturn):
    new_asset_id: UUID


class LineUpgrade(LineReplacement):
    rate: Rate | None = Field(default=None, description="Defaults to the new asset's rate.")


class ReturnedLine(Schema):
    line_id: UUID
    missing_accessories: Accessories = Field(default_factory=list)


class ChallanReturn(EndingFields):
    lines: Annotated[list[ReturnedLine], Field(min_length=1, max_length=MAX_LINE_COUNT)]


class ContractExtension(CreateSchema):
    contract_end: Date
    contract_amount: Money = Field(description="The price of the added term alone.")


class ActionPreviewRequest(Schema):
    kind: Literal[ChallanActionKind.RETURN, ChallanActionKind.REPLACE, ChallanActionKind.UPGRADE]
    date: Date
    line_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_LINE_COUNT)]
    rate: Rate | None = Field(default=None, description="An upgrade's new rate.")


class BillPart(Schema):
    day_count: int
    amount: Decimal


class ActionPreview(Schema):
    """The effect on the calendar month or contract month that contains the action's date, before GST."""

    amount_before: Decimal
    outgoing: BillPart
    incoming: BillPart
    credit_amount: Decimal = Field(description="What was billed for days after the action, in any month.")


class LineAsset(Schema):
    category: str
    model: str
    serial: str


class ChallanLineRead(Schema):
    id: UUID
    asset_id: UUID
    asset: LineAsset
    accessories: list[str]
    missing_accessories: list[str]
    rate: Decimal
    start_date: dt.date
    end_date: dt.date | None
    end_reason: ChallanActionKind | None
    ended_by_id: UUID | None
    replaced_by_id: UUID | None
    billed_up_to: dt.date | None


class ChallanActionRead(Schema):
    id: UUID
    kind: ChallanActionKind
    date: dt.date
    note: str | None
    contract_end: dt.date | None
    contract_amount: Decimal | None


class DepositRead(Schema):
    id: UUID
    amount: Decimal
    balance: Decimal


class ChallanRead(Schema):
    id: UUID
    customer_id: UUID
    customer_name: str
    number: str
    status: ChallanStatus
    date: dt.date
    basis: Basis
    contract_end: dt.date | None
    contract_amount: Decimal | None
    gst_pct: Decimal | None
    delivery_address: str | None
    eway_bill_no: str | None
    terms: str | None
    declared_value: Decimal
    is_invoiced: bool = Field(description="An invoiced challan cannot be cancelled.")
    deposit: DepositRead | None
    lines: list[ChallanLineRead]
    actions: list[ChallanActionRead]


class ChallanQuery(SearchQuery):
    customer_id: UUID | None = None
    invoice_id: UUID | None = Field(default=None, description="Only the challans that this invoice bills.")
    status: list[ChallanStatus] = Field(default_factory=list)
    is_ending: bool = Field(default=False, description="Only open contracts that end within 30 days or have ended.")
