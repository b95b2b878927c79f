import datetime as dt
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from triveni.core.money import Money, PositiveMoney
from triveni.core.pagination import SearchQuery
from triveni.core.schemas import OMITTED, CreateSchema, Date, Name, OptionalLongText, Schema
from triveni.insurance.models import ClaimStatus, PolicyType


class ClaimFields(Schema):
    """`settledAmount` applies to a settled claim and defaults to `amount`."""

    status: ClaimStatus = ClaimStatus.FILED
    settled_amount: Money | None = None
    note: OptionalLongText = None


class ClaimCreate(ClaimFields, CreateSchema):
    policy_id: UUID
    claim_no: Name
    date: Date
    amount: PositiveMoney


class ClaimUpdate(ClaimFields):
    claim_no: Name = OMITTED
    date: Date = OMITTED
    amount: PositiveMoney = OMITTED


class ClaimRead(Schema):
    id: UUID
    policy_id: UUID
    policy_no: str
    policy_type: PolicyType
    insurer: str
    customer_name: str
    claim_no: str
    date: dt.date
    amount: Decimal
    status: ClaimStatus
    settled_amount: Decimal | None = None
    note: str | None = None


class ClaimQuery(SearchQuery):
    status: list[ClaimStatus] = Field(default_factory=list)
    policy_id: UUID | None = None


class ClaimTotal(Schema):
    status: ClaimStatus
    count: int
