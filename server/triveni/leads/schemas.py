import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from triveni.core.money import Money
from triveni.core.pagination import SearchQuery
from triveni.core.schemas import OMITTED, CreateSchema, EventSchema, Instant, Name, OptionalShortText, Schema
from triveni.custom_fields.schemas import CustomFilters
from triveni.customers.schemas import ContactFields, ContactRead
from triveni.leads.models import LeadSource, LeadStage


class LeadFields(ContactFields):
    source: LeadSource = LeadSource.MANUAL
    stage: LeadStage = LeadStage.NEW
    lost_reason: OptionalShortText = Field(default=None, description="Kept only while the stage is `lost`.")
    assignee_id: UUID | None = None
    value: Money | None = None
    next_follow_up: Instant | None = None


class LeadCreate(LeadFields, CreateSchema):
    """`assigneeId` defaults to the caller; an explicit null leaves the lead unassigned."""

    name: Name


class LeadUpdate(LeadFields):
    name: Name = OMITTED


class LeadConversion(Schema):
    """`customerId` chooses among the customers who share the lead's phone; the default is the oldest."""

    customer_id: UUID | None = None


class LeadAssignment(Schema):
    """A null `assigneeId` leaves the leads unassigned."""

    ids: Annotated[list[UUID], Field(min_length=1, max_length=200)]
    assignee_id: UUID | None


class LeadRead(ContactRead):
    source: LeadSource
    source_name: str | None = None
    stage: LeadStage
    lost_reason: str | None = None
    assignee_id: UUID | None = None
    assignee_name: str | None = None
    value: Decimal | None = None
    next_follow_up: dt.datetime | None = None
    customer_id: UUID | None = None


class LeadSort(StrEnum):
    NEWEST = auto()
    FOLLOW_UP = auto()
    VALUE = auto()
    NAME = auto()


class LeadQuery(SearchQuery):
    stage: list[LeadStage] = Field(default_factory=list)
    source: list[LeadSource] = Field(default_factory=list)
    assignee_id: UUID | None = None
    customer_id: UUID | None = None
    unassigned: bool = False
    follow_up_due: bool = Field(default=False, description="Only open leads to follow up today or earlier.")
    custom: CustomFilters = Field(default_factory=list)
    sort: LeadSort = LeadSort.NEWEST


class StageTotal(Schema):
    stage: LeadStage
    count: int
    value: Decimal


class Pipeline(Schema):
    stages: list[StageTotal]
    open_count: int
    open_value: Decimal


class LeadAssignedEvent(EventSchema):
    type: Literal["lead.assigned"] = "lead.assigned"
    company_id: UUID
    lead_id: UUID
    assignee_id: UUID | None
