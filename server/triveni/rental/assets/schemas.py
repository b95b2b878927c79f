import datetime as dt
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from triveni.billing.schemas import HsnSac
from triveni.core.money import Money, round_money
from triveni.core.pagination import SearchQuery
from triveni.core.schemas import (
    OMITTED,
    BlankAsNone,
    CreateSchema,
    Label,
    Name,
    OptionalLongText,
    OptionalShortText,
    Schema,
)
from triveni.custom_fields.schemas import CustomFilters, CustomValues
from triveni.rental.models import AssetStatus, ChallanActionKind

MAX_BATCH_SERIAL_COUNT = 2000

# Low enough that a month at a daily rate still fits an invoice line.
Rate = Annotated[Decimal, Field(ge=0, lt=10**10, decimal_places=2), AfterValidator(round_money)]
# Only a challan makes an asset rented.
IdleStatus = Literal[AssetStatus.AVAILABLE, AssetStatus.REPAIR, AssetStatus.RETIRED]


class AssetFields(Schema):
    declared_value: Money | None = None
    hsn: Annotated[HsnSac | None, BlankAsNone] = None
    sac: Annotated[HsnSac | None, BlankAsNone] = None
    note: OptionalLongText = None
    custom: CustomValues = Field(default_factory=dict)


class AssetModelFields(AssetFields, CreateSchema):
    category: Label
    model: Name
    monthly_rate: Rate
    daily_rate: Rate


class AssetCreate(AssetModelFields):
    serial: Label


class AssetBatchCreate(AssetModelFields):
    """Many assets of one model. `id` becomes that of the first."""

    serials: Annotated[list[Label], Field(min_length=1, max_length=MAX_BATCH_SERIAL_COUNT)]


class AssetBatchResult(Schema):
    created_count: int


class AssetUpdate(AssetFields):
    category: Label = OMITTED
    model: Name = OMITTED
    serial: Label = OMITTED
    monthly_rate: Rate = OMITTED
    daily_rate: Rate = OMITTED
    status: IdleStatus = OMITTED


class CurrentRental(Schema):
    challan_id: UUID
    challan_number: str
    customer_id: UUID
    customer_name: str
    start_date: dt.date


class AssetRead(Schema):
    id: UUID
    category: str
    model: str
    serial: str
    status: AssetStatus
    monthly_rate: Decimal
    daily_rate: Decimal
    declared_value: Decimal | None = None
    hsn: str | None = None
    sac: str | None = None
    note: str | None = None
    custom: dict[str, str]
    rental: CurrentRental | None = Field(default=None, description="Null if the caller cannot see the customer.")


class AssetQuery(SearchQuery):
    status: list[AssetStatus] = Field(default_factory=list)
    category: list[Label] = Field(default_factory=list)
    serial: OptionalShortText = Field(default=None, description="The whole serial, in any case.")
    custom: CustomFilters = Field(default_factory=list)


class AssetCounts(Schema):
    available: int
    rented: int
    repair: int
    retired: int
    categories: list[str]


class AssetRental(CurrentRental):
    id: UUID
    end_date: dt.date | None
    end_reason: ChallanActionKind | None
    billed_amount: Decimal


class AssetEarnings(Schema):
    billed_amount: Decimal = Field(description="Before GST, and net of credits for early returns.")
