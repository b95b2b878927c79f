import datetime as dt
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from triveni.core.money import ZERO, Money, Percentage
from triveni.core.pagination import SearchQuery
from triveni.core.schemas import Date, OptionalShortText, Schema
from triveni.insurance.schemas import MAX_BULK_COUNT


class CommissionRead(Schema):
    id: UUID
    policy_id: UUID
    policy_no: str
    insurer: str
    customer_name: str
    premium_payment_id: UUID | None
    agent_id: UUID
    agent_name: str
    date: dt.date
    premium: Decimal
    amount: Decimal
    received: bool
    received_date: dt.date | None
    received_amount: Decimal
    tds_amount: Decimal
    shortfall: Decimal
    is_invoiced: bool
    is_opening: bool = Field(description="It was received before Triveni, and has no ledger entry.")


class CommissionQuery(SearchQuery):
    policy_id: UUID | None = None
    agent_id: UUID | None = None
    insurer: OptionalShortText = None
    month: Date | None = Field(default=None, description="Any date of the month.")
    received: bool | None = Field(default=None, description="False leaves out commissions of zero.")
    has_shortfall: bool = False


class CommissionSelection(Schema):
    commission_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_BULK_COUNT)]


class CommissionReceipt(CommissionSelection):
    """One payment from an insurer. `amount` is what reached the bank, by default the balance less `tdsAmount`."""

    date: Date
    amount: Money | None = None
    tds_amount: Money = ZERO
    is_invoiced: bool = False
    previously_received: Money = Field(
        default=ZERO,
        description="The sum of these commissions' earlier receipts, with TDS. It makes a repeated request fail.",
    )


class ShareUpdate(Schema):
    share_pct: Percentage | None


class PerformanceQuery(Schema):
    month: Date | None = Field(default=None, description="Any date of the month. The default is today.")


class Performance(Schema):
    """`earned` is `received`, which includes TDS, plus `outstanding` and `shortfall`, less any excess received."""

    premium: Decimal
    earned: Decimal
    received: Decimal
    outstanding: Decimal
    shortfall: Decimal


class AgentPerformance(Performance):
    agent_id: UUID
    agent_name: str
    expiring_count: int = Field(description="The agent's policies that end in the month.")
    renewed_count: int = Field(description="Those of them that have been renewed.")
    share_pct: Decimal | None
    share_amount: Decimal | None


class MonthlyCommission(Schema):
    month: dt.date
    earned: Decimal


class PerformanceReport(Schema):
    total: Performance
    agents: list[AgentPerformance]
    trend: list[MonthlyCommission]


class InsurerBalance(Schema):
    insurer: str
    outstanding_count: int
    outstanding: Decimal
    shortfall: Decimal
