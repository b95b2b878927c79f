import datetime as dt
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from triveni.core.money import ZERO, Money
from triveni.core.schemas import CreateSchema, Date, OptionalShortText, Schema, constrain_text
from triveni.ledger.models import JournalKind

MAX_JOURNAL_LINE_COUNT = 100

AccountName = Annotated[str, constrain_text(80, min_length=1), AfterValidator(str.lower)]


class JournalLineWrite(Schema):
    account: AccountName
    debit: Money = ZERO
    credit: Money = ZERO


class JournalCreate(CreateSchema):
    """With `kind=opening`, the difference between debits and credits is posted to opening equity."""

    kind: JournalKind = JournalKind.MANUAL
    date: Date
    note: OptionalShortText = None
    lines: Annotated[list[JournalLineWrite], Field(min_length=1, max_length=MAX_JOURNAL_LINE_COUNT)]


class JournalLineRead(Schema):
    account: str
    debit: Decimal
    credit: Decimal


class JournalRead(Schema):
    id: UUID
    kind: JournalKind
    date: dt.date
    note: str | None
    lines: list[JournalLineRead]
    amount: Decimal
    reversed_at: dt.datetime | None


class BookLock(Schema):
    locked_through_date: Date | None
