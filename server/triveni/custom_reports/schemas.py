import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from triveni.core.pagination import PageQuery
from triveni.core.schemas import OMITTED, CreateSchema, Label, Schema
from triveni.datasets.models import DatasetName
from triveni.datasets.schemas import FieldKey, FieldType, RecordSelection, Vocabulary
from triveni.records.models import RecordType


class Aggregate(StrEnum):
    COUNT = auto()
    SUM = auto()
    AVERAGE = auto()


class ReportPresetName(StrEnum):
    CONVERSION_BY_SOURCE = auto()
    CONVERSION_BY_AGENT = auto()
    SALES_BY_MONTH = auto()
    RENEWAL_RATE_BY_INSURER = auto()
    RENT_BY_CATEGORY = auto()


class ReportDefinition(RecordSelection):
    group_by: FieldKey = Field(description="A date field groups by month, in the company's time zone.")
    aggregate: Aggregate
    value_field: FieldKey | None = Field(default=None, description="Required for a sum or an average.")


class ReportGroup(Schema):
    key: str = Field(description="The value of an `is` filter that selects the group. Empty for records with no value.")
    label: str | None
    record_count: int
    value: Decimal | None = Field(description="Null for the average of no values.")


class ReportResult(Schema):
    """The totals cover every group, including those past the limit of `groups`."""

    groups: list[ReportGroup]
    group_count: int
    record_count: int
    value: Decimal | None


class ReportRecordQuery(RecordSelection, PageQuery):
    value_field: FieldKey | None = None


class ReportRecord(Schema):
    id: str = Field(description="Identifies the row. Several rows can open the same record.")
    record_type: RecordType
    record_id: UUID
    title: str
    subtitle: str | None
    date: dt.date | None
    value: Decimal | None


class DatasetFieldRead(Schema):
    key: str
    type: FieldType
    is_groupable: bool
    vocabulary: Vocabulary | None
    label: str | None


class DatasetRead(Schema):
    name: DatasetName
    fields: list[DatasetFieldRead]


class ReportPreset(Schema):
    name: ReportPresetName
    definition: ReportDefinition


class ReportCatalog(Schema):
    datasets: list[DatasetRead]
    presets: list[ReportPreset]


class SavedReportCreate(CreateSchema):
    name: Label
    definition: ReportDefinition
    is_shared: bool = False


class SavedReportUpdate(Schema):
    name: Label = OMITTED
    definition: ReportDefinition = OMITTED
    is_shared: bool = OMITTED


class SavedReportRead(Schema):
    id: UUID
    name: str
    definition: ReportDefinition
    is_shared: bool
    is_editable: bool


class SavedReportList(Schema):
    items: list[SavedReportRead]
