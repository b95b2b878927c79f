import datetime as dt
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from triveni.core.errors import ErrorCode
from triveni.core.pagination import Page, PageQuery
from triveni.core.schemas import CreateSchema, Date, Schema
from triveni.rental.assets.schemas import AssetCounts
from triveni.rental.models import Basis, ChallanActionKind

MAX_RUN_CUSTOMER_COUNT = 10_000


class PendingBillingFilter(Schema):
    period_end: Date | None = Field(default=None, description="The last day to bill. Defaults to the month's last.")
    customer_id: UUID | None = None


class PendingBillingQuery(PageQuery, PendingBillingFilter):
    pass


class PendingCharge(Schema):
    """`amount` is `rate` times `dayCount` over `rateDayCount`. A credit is negative and names its invoice."""

    line_id: UUID
    challan_id: UUID
    challan_number: str
    model: str
    serial: str
    basis: Basis
    rate: Decimal
    first_day: dt.date
    last_day: dt.date
    day_count: int
    rate_day_count: int
    amount: Decimal
    end_reason: ChallanActionKind | None = Field(description="Set if the line ends with these days.")
    credited_invoice_id: UUID | None


class PendingCustomer(Schema):
    customer_id: UUID
    customer_name: str
    amount: Decimal
    contract_end: dt.date | None = Field(description="The earliest end of the customer's open contracts.")
    charges: list[PendingCharge]


class PendingBillingTotals(Schema):
    amount: Decimal
    customer_count: int


class PendingBilling(Page[PendingCustomer]):
    """A page of the report. `amount` covers every page."""

    amount: Decimal


class RentalInvoiceCreate(CreateSchema):
    customer_id: UUID
    period_end: Date


class BillingRunCreate(CreateSchema):
    period_end: Date
    customer_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_RUN_CUSTOMER_COUNT)] | None = Field(
        default=None, description="Defaults to every customer with pending billing."
    )


class BillingRunItemRead(Schema):
    customer_id: UUID
    customer_name: str
    is_done: bool
    invoice_id: UUID | None
    amount: Decimal | None
    error_code: ErrorCode | None


class BillingRunRead(Schema):
    id: UUID
    period_end: dt.date
    customer_count: int
    waiting_count: int = Field(description="0 once the run has finished.")
    failed_count: int
    amount: Decimal = Field(description="Billed so far, before GST and net of credits.")


class RentalSummary(Schema):
    assets: AssetCounts
    has_challans: bool
    pending_amount: Decimal = Field(description="Through the end of this month, before GST.")
    pending_customer_count: int
    ending_contract_count: int
