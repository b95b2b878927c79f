import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from triveni.core.pagination import PageQuery
from triveni.core.schemas import OMITTED, CreateSchema, Label, OptionalLongText, Schema
from triveni.lead_capture.models import CaptureErrorCode, CaptureKind, LeadDeliveryStatus
from triveni.leads.models import LeadSource

BUILT_IN_FORM_FIELDS = ("email", "note")

# Printable ASCII, because a page token is sent in a header.
Credential = Annotated[str, StringConstraints(strip_whitespace=True, max_length=1000, pattern=r"^[!-~]+$")]


class LeadSourceFields(Schema):
    enabled: bool = True
    assignee_ids: Annotated[list[UUID], Field(max_length=200)] = Field(default_factory=list)
    form_fields: Annotated[list[Label], Field(max_length=50)] = Field(
        default_factory=lambda: list(BUILT_IN_FORM_FIELDS),
        description="The form's questions after name and phone, in order: `email`, `note` or a custom field's id.",
    )
    form_intro: OptionalLongText = None
    page_token: Credential | None = Field(default=None, description="Stored encrypted and never returned.")
    app_secret: Credential | None = Field(default=None, description="Stored encrypted and never returned.")


class LeadSourceCreate(LeadSourceFields, CreateSchema):
    """`name` and `source` default by `kind`."""

    kind: CaptureKind
    name: Label | None = None
    source: LeadSource | None = None


class LeadSourceUpdate(LeadSourceFields):
    name: Label = OMITTED
    source: LeadSource = OMITTED


class StoredLeadSource(Schema):
    id: UUID
    kind: CaptureKind
    name: str
    source: LeadSource
    enabled: bool
    assignee_ids: list[UUID]
    form_fields: list[str]
    form_intro: str | None
    has_page_token: bool
    has_app_secret: bool
    last_delivery_at: dt.datetime | None
    last_error_at: dt.datetime | None
    last_error_code: CaptureErrorCode | None


class LeadSourceRead(StoredLeadSource):
    url: str
    verify_token: str | None


class LeadDeliveryQuery(PageQuery):
    status: LeadDeliveryStatus | None = None


class LeadDeliveryRead(Schema):
    id: UUID
    created_at: dt.datetime
    status: LeadDeliveryStatus
    error_code: CaptureErrorCode | None
    can_retry: bool
    payload: str
    lead_id: UUID | None
    lead_name: str | None
