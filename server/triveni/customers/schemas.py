import datetime as dt
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from triveni.core.addresses import OptionalEmail, OptionalPhone
from triveni.core.channels import Channel
from triveni.core.gstin import OptionalGstin, StateCode
from triveni.core.pagination import Page, PageQuery, SearchQuery
from triveni.core.schemas import (
    OMITTED,
    CreateSchema,
    Date,
    Instant,
    Label,
    Name,
    OptionalLongText,
    OptionalShortText,
    Schema,
)
from triveni.custom_fields.schemas import CustomFilters, CustomValues


class ContactFields(Schema):
    phone: OptionalPhone = None
    email: OptionalEmail = None
    note: OptionalLongText = None
    consent_channels: list[Channel] = Field(default_factory=list)
    custom: CustomValues = Field(default_factory=dict)


class ContactRead(Schema):
    id: UUID
    name: str
    phone: str | None = None
    email: str | None = None
    chat_id: str | None = None
    note: str | None = None
    consent_channels: list[Channel]
    custom: dict[str, str]
    created_at: dt.datetime


class CustomerFields(ContactFields):
    gstin: OptionalGstin = None
    state_code: StateCode | None = None
    address: OptionalLongText = None
    city: OptionalShortText = None
    dob: Date | None = None
    tags: Annotated[list[Label], Field(max_length=30)] = Field(default_factory=list)


class CustomerCreate(CustomerFields, CreateSchema):
    name: Name


class CustomerUpdate(CustomerFields):
    name: Name = OMITTED


class CustomerRead(ContactRead):
    gstin: str | None = None
    state_code: str
    address: str | None = None
    city: str | None = None
    dob: dt.date | None = None
    tags: list[str]


class CustomerSort(StrEnum):
    NAME = auto()
    NEWEST = auto()


class CustomerQuery(SearchQuery):
    phone: OptionalPhone = None
    has_gstin: bool | None = None
    tag: Label | None = None
    custom: CustomFilters = Field(default_factory=list)
    sort: CustomerSort = CustomerSort.NAME


class CustomerTags(Schema):
    items: list[str]


class DirectoryQuery(PageQuery):
    limit: int = Field(default=1000, ge=1, le=1000)
    since: Instant | None = None


class DirectoryPage(Page[CustomerRead]):
    """Unless `isIncremental`, the pages hold every customer and replace the client's copy."""

    next_since: dt.datetime
    is_incremental: bool
    removed_ids: list[UUID]
