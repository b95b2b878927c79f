import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from triveni.billing.schemas import Party
from triveni.core.pagination import PageQuery
from triveni.core.schemas import Date, Schema
from triveni.ledger.chart import AccountType
from triveni.ledger.schemas import AccountName
from triveni.records.models import RecordType


class ReportName(StrEnum):
    BALANCE_SHEET = auto()
    DUES = auto()
    EQUIPMENT = auto()
    EXPENSES = auto()
    GST_SUMMARY = auto()
    LEDGER = auto()
    PAYMENTS = auto()
    PENDING_BILLING = auto()
    PROFIT_AND_LOSS = auto()
    STATEMENT = auto()
    TRIAL_BALANCE = auto()


class PeriodQuery(Schema):
    start_date: Date | None = Field(default=None, description="Defaults to the start of endDate's financial year.")
    end_date: Date | None = Field(default=None, description="Defaults to today.")


class ReportFilter(PeriodQuery):
    account: AccountName | None = Field(default=None, description="Required by the ledger.")
    customer_id: UUID | None = Field(default=None, description="Required by the statement.")


class ReportQuery(ReportFilter, PageQuery):
    pass


# A term is an identifier that the app translates, such as an account or a payment mode.
CellType = Literal["text", "term", "date", "money", "number"]
# Where a phone's list shows the cell. A `section` cell is the date that heads its rows. Exports show every column.
CellPosition = Literal["section", "title", "detail", "amount", "footnote", "export_only"]


class ReportColumn(Schema):
    term: str
    type: CellType
    position: CellPosition


class ReportRow(Schema):
    cells: list[str | None]
    section: str | None = None
    is_total: bool = False
    # What the row opens: a record, or an account's ledger.
    record_type: RecordType | None = None
    record_id: UUID | None = None
    account: str | None = None


class ReportFigure(Schema):
    term: str
    amount: Decimal


class ReportTable(Schema):
    party: Party | None = None
    # Both cover the whole report, whatever the page.
    figures: list[ReportFigure]
    breakdown: list[ReportFigure] = Field(default_factory=list)
    columns: list[ReportColumn]
    items: list[ReportRow]
    next_cursor: str | None


class AccountBalance(Schema):
    account: str
    type: AccountType
    balance: Decimal


class BalanceSheet(Schema):
    as_of: dt.date
    total_assets: Decimal
    total_liabilities: Decimal
    total_equity: Decimal
    accounts: list[AccountBalance]


class Gstr1Sheet(Schema):
    name: str
    headers: list[str]
    cell_types: list[CellType]
    totals: list[str | None]
    rows: list[list[str | None]]


class Gstr1Workbook(Schema):
    sheets: list[Gstr1Sheet]
    missing_hsn_count: int = Field(description="Lines without an HSN or SAC code, which the portal asks for.")
