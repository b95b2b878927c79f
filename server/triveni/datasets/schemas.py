from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field, StringConstraints

from triveni.core.schemas import Date, Schema
from triveni.datasets.models import DatasetName

MAX_FILTER_COUNT = 50

FieldKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9-]{1,36}$")]
RecordFilter = Annotated[str, StringConstraints(max_length=2100, pattern=r"^[A-Za-z0-9-]{1,36}:(is|min|max):[^\x00]*$")]


class FieldType(StrEnum):
    TEXT = auto()
    MEMBER = auto()
    CUSTOMER = auto()
    DATE = auto()
    MONEY = auto()
    NUMBER = auto()
    # 100 or 0 for each record, so that the average is the percentage of records that meet a condition.
    RATE = auto()


class Vocabulary(StrEnum):
    """A set of stored values that the app translates."""

    ASSET_CATEGORY = auto()
    ASSET_STATUS = auto()
    BOOLEAN = auto()
    CHALLAN_STATUS = auto()
    CLAIM_STATUS = auto()
    EXPENSE_CATEGORY = auto()
    INVOICE_STATUS = auto()
    LEAD_SOURCE = auto()
    LEAD_STAGE = auto()
    PAYMENT_MODE = auto()
    POLICY_STATUS = auto()
    POLICY_TYPE = auto()
    PRIORITY = auto()
    RENTAL_BASIS = auto()
    STATE = auto()
    TASK_STATUS = auto()
    TICKET_STATUS = auto()


class RelativePeriod(StrEnum):
    THIS_MONTH = "thisMonth"
    LAST_MONTH = "lastMonth"
    THIS_QUARTER = "thisQuarter"
    LAST_QUARTER = "lastQuarter"
    THIS_FINANCIAL_YEAR = "thisFinancialYear"
    LAST_FINANCIAL_YEAR = "lastFinancialYear"
    LAST_12_MONTHS = "last12Months"


class RecordSelection(Schema):
    dataset: DatasetName
    filters: list[RecordFilter] = Field(
        default_factory=list,
        max_length=MAX_FILTER_COUNT,
        description="`<field>:is:<group key>`, `<field>:min:<number>` or `<field>:max:<number>`. "
        "Several `is` filters on one field are alternatives.",
    )
    date_field: FieldKey | None = Field(default=None, description="Defaults to the dataset's first date field.")
    period: RelativePeriod | None = Field(default=None, description="Replaces `startDate` and `endDate`.")
    start_date: Date | None = None
    end_date: Date | None = None
