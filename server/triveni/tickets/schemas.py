import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from triveni.core.pagination import SearchQuery
from triveni.core.schemas import OMITTED, CreateSchema, Name, OptionalLongText, Schema
from triveni.custom_fields.schemas import CustomFilters, CustomValues
from triveni.records.models import RecordType
from triveni.tasks.models import Priority
from triveni.tickets.models import TicketStatus


class TicketFields(Schema):
    note: OptionalLongText = None
    priority: Priority = Priority.MEDIUM
    status: TicketStatus = TicketStatus.OPEN
    assignee_id: UUID | None = None
    record_type: RecordType | None = None
    record_id: UUID | None = None
    custom: CustomValues = Field(default_factory=dict)


class TicketCreate(TicketFields, CreateSchema):
    """`assigneeId` defaults to the caller; an explicit null leaves the ticket unassigned."""

    customer_id: UUID
    subject: Name


class TicketUpdate(TicketFields):
    subject: Name = OMITTED


class TicketRead(Schema):
    """The three `record` fields are null for a caller who cannot see the linked record."""

    id: UUID
    created_at: dt.datetime
    number: str
    customer_id: UUID
    customer_name: str
    customer_phone: str | None = None
    subject: str
    note: str | None = None
    priority: Priority
    status: TicketStatus
    assignee_id: UUID | None = None
    assignee_name: str | None = None
    resolved_at: dt.datetime | None = None
    reopen_count: int
    record_type: RecordType | None = None
    record_id: UUID | None = None
    record_title: str | None = None
    custom: dict[str, str]


class TicketSort(StrEnum):
    NEWEST = auto()
    OLDEST = auto()


class TicketQuery(SearchQuery):
    status: list[TicketStatus] = Field(default_factory=list)
    priority: list[Priority] = Field(default_factory=list)
    assignee_id: UUID | None = None
    customer_id: UUID | None = None
    custom: CustomFilters = Field(default_factory=list)
    sort: TicketSort = TicketSort.NEWEST


class TicketSummary(Schema):
    has_tickets: bool
    open_count: int
    oldest_open_at: dt.datetime | None
