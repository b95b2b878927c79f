import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from triveni.core.gstin import OptionalGstin
from triveni.core.money import ZERO, Money, PositiveMoney
from triveni.core.pagination import PageQuery
from triveni.core.schemas import OMITTED, CreateSchema, Date, Label, OptionalLongText, OptionalShortText, Schema
from triveni.ledger.models import PaymentMode


class ExpenseFields(Schema):
    gst_amount: Money = ZERO
    mode: PaymentMode = PaymentMode.CASH
    note: OptionalLongText = None
    supplier_name: OptionalShortText = None
    supplier_gstin: OptionalGstin = None
    bill_no: OptionalShortText = None
    claims_input_credit: bool = True


class ExpenseCreate(ExpenseFields, CreateSchema):
    category: Label
    amount: PositiveMoney
    date: Date


class ExpenseUpdate(ExpenseFields):
    category: Label = OMITTED
    amount: PositiveMoney = OMITTED
    date: Date = OMITTED


class ExpenseRead(Schema):
    id: UUID
    created_at: dt.datetime
    created_by_id: UUID
    category: str
    amount: Decimal
    gst_amount: Decimal
    date: dt.date
    mode: PaymentMode
    note: str | None = None
    supplier_name: str | None = None
    supplier_gstin: str | None = None
    bill_no: str | None = None
    claims_input_credit: bool
    input_credit: Decimal


class ExpenseFilter(Schema):
    q: OptionalShortText = None
    category: list[Label] = Field(default_factory=list)
    start_date: Date | None = None
    end_date: Date | None = None


class ExpenseSort(StrEnum):
    NEWEST = auto()
    OLDEST = auto()


class ExpenseQuery(ExpenseFilter, PageQuery):
    sort: ExpenseSort = ExpenseSort.NEWEST


class DayTotal(Schema):
    date: dt.date
    amount: Decimal


class ExpenseTotals(Schema):
    amount: Decimal
    gst_amount: Decimal
    days: list[DayTotal]
