import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from triveni.core.pagination import PageQuery
from triveni.core.schemas import Schema
from triveni.records.models import RecordType


class AgendaKind(StrEnum):
    FOLLOW_UP = auto()
    TASK = auto()
    RENEWAL = auto()
    PREMIUM = auto()
    DUE = auto()
    BIRTHDAY = auto()


class AgendaPeriod(StrEnum):
    OVERDUE = auto()
    TODAY = auto()
    UPCOMING = auto()


class AgendaFilter(Schema):
    kind: list[AgendaKind] = Field(default_factory=list)


class AgendaQuery(AgendaFilter, PageQuery):
    period: AgendaPeriod | None = None


class AgendaItem(Schema):
    """`dueAt` is the start of the day for the kinds that have only a date."""

    id: str
    kind: AgendaKind
    period: AgendaPeriod
    due_at: dt.datetime
    record_type: RecordType
    record_id: UUID
    title: str
    detail: str | None = None
    amount: Decimal | None = None
    phone: str | None = None
    customer_id: UUID | None = None


class AgendaCounts(Schema):
    """Each count stops at 100."""

    overdue: int
    today: int
    upcoming: int
