import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import ConfigDict, Field

from triveni.core.channels import Channel
from triveni.core.errors import ErrorCode
from triveni.core.gstin import StateCode
from triveni.core.money import ZERO, Percentage
from triveni.core.pagination import PageQuery
from triveni.core.schemas import Date, Label, Name, Schema
from triveni.imports.models import ImportEntity, ImportReminderStatus, ImportStatus, RowOutcome
from triveni.imports.problems import RowProblem
from triveni.insurance.models import PolicyType
from triveni.leads.models import LeadSource, LeadStage
from triveni.rental.assets.schemas import Rate
from triveni.rental.models import Basis

ColumnMapping = dict[Label, Annotated[int, Field(ge=0)]]


class CellKind(StrEnum):
    TEXT = auto()
    # Text in which every character counts, such as a policy number.
    IDENTIFIER = auto()
    PHONE = auto()
    EMAIL = auto()
    GSTIN = auto()
    STATE = auto()
    DATE = auto()
    MONEY = auto()
    NUMBER = auto()
    PERCENTAGE = auto()
    CHOICE = auto()
    LIST = auto()
    MEMBER = auto()


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()
    MIXED = auto()
    # Every date of the column fits both orders, so the option `reads_month_first` decides.
    AMBIGUOUS = auto()
    # Excel has read the day-first dates of the column as month first wherever it could.
    SWAPPED = auto()


class ImportForm(Schema):
    entity: ImportEntity
    file: UploadFile


class SheetChoice(Schema):
    sheet_name: Annotated[str, Field(max_length=200)]


class ImportOptions(Schema):
    """An option with the name of a field is its default, for a missing column or a blank cell."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    consent_channels: list[Channel] = Field(default_factory=list, description="Recorded on new contacts only.")
    reads_month_first: bool = Field(default=False, description="Read 05/07 as 7 May in a column that fits both orders.")
    state_code: StateCode | None = None
    agent_id: UUID | None = Field(default=None, description="Defaults to the caller.")

    source: LeadSource = LeadSource.MANUAL
    stage: LeadStage = LeadStage.NEW

    type: PolicyType | None = None
    insurer: Name | None = None
    term_month_count: int = Field(default=12, ge=1, le=1200, description="Gives a missing start or end date.")
    commission_pct: Percentage = ZERO
    reads_fractions: bool = Field(default=True, description="Read 0.15 as 15% in a column of numbers up to 1.")
    premium_includes_gst: bool = False
    premium_gst_pct: Percentage = Decimal(18)
    settled_up_to: Date | None = Field(default=None, description="Earlier commissions and instalments count as paid.")
    links_renewals: bool = True

    category: Label | None = None
    monthly_rate: Rate | None = None
    basis: Basis = Basis.MONTHLY
    billed_up_to: Date | None = None

    date: Date | None = None
    due_day_count: int = Field(default=0, ge=0, le=365)


class ImportSettings(Schema):
    """What is left out keeps its suggested value."""

    mapping: ColumnMapping | None = Field(default=None, description="Maps a field's key to a column's index.")
    options: ImportOptions | None = None


class ImportColumn(Schema):
    header: str
    samples: list[str]
    has_blanks: bool
    date_order: DateOrder
    has_fractions: bool = Field(description="It has a plain number between 0 and 1.")
    has_numbers_above_one: bool
    is_row_counter: bool


class ImportFieldRead(Schema):
    key: str
    kind: CellKind
    label: str | None = Field(description="Set for a custom field.")
    choice_names: list[str]


class ImportRowRead(Schema):
    row_number: int
    outcome: RowOutcome
    cells: list[str]
    problems: list[RowProblem]


class ImportRowQuery(PageQuery):
    limit: int = Field(default=50, ge=1, le=2000)
    outcome: RowOutcome = RowOutcome.REFUSED


class ImportSummary(Schema):
    id: UUID
    created_at: dt.datetime
    created_by_name: str
    entity: ImportEntity
    status: ImportStatus
    file_name: str
    sheet_name: str
    other_sheet_names: list[str]
    row_count: int
    created_count: int
    skipped_count: int
    refused_count: int
    new_customer_count: int
    reminder_status: ImportReminderStatus | None
    failure_code: ErrorCode | None
    is_purged: bool


class ImportRead(ImportSummary):
    columns: list[ImportColumn]
    fields: list[ImportFieldRead]
    mapping: dict[str, int]
    options: ImportOptions
    missing_fields: list[str] = Field(description="The required fields that have neither a column nor a default.")
    can_open_sheets: bool
    errors: list[ImportRowRead] = Field(description="The first 50 refused rows. `/rows` lists them all.")


class PreviewRow(ImportRowRead):
    values: dict[str, str] = Field(description="The values that would be stored, defaults included.")


class ImportPreview(Schema):
    """The result that the first `checkedCount` rows would have."""

    checked_count: int
    created_count: int
    skipped_count: int
    refused_count: int
    rows: list[PreviewRow] = Field(description="The first few rows of each outcome.")


class ImportReminders(Schema):
    """What starting the reminders of an import would send."""

    message_count: int = Field(description="Renewal and premium reminders and birthday wishes that are due now.")
    automation_run_count: int = Field(description="Runs of enabled rules that would start now, before conditions.")
    automation_message_count: int = Field(description="The most messages that those runs would send.")
    alert_count: int = Field(description="Alerts to agents that are due now.")
    policy_count: int = Field(description="Policies that would be reminded when they fall due.")
    birthday_count: int = Field(description="Customers with a date of birth.")
    follow_up_count: int = Field(description="Leads with a follow-up ahead.")
