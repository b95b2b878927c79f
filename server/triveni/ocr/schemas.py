import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto

from pydantic import Field

from triveni.core.schemas import Schema
from triveni.insurance.models import PolicyType


class PolicyScan(Schema):
    """A field that was not read is null."""

    policy_no: str | None = None
    start_date: dt.date | None = None
    end_date: dt.date | None = None
    premium: Decimal | None = Field(default=None, description="Before GST.")
    name: str | None = None
    total_premium: Decimal | None = None
    insurer: str | None = None
    type: PolicyType | None = None
    sum_insured: Decimal | None = None
    vehicle_no: str | None = None
    low_confidence_fields: list[str] = Field(description="The fields that have a value which the user should check.")


class IdDocumentType(StrEnum):
    PAN = auto()
    AADHAAR = auto()


class IdCardScan(Schema):
    document_type: IdDocumentType | None
    name: str | None
    dob: dt.date | None
    id_number: str | None = Field(description="An Aadhaar number has only its last 4 digits: `XXXXXXXX1234`.")
