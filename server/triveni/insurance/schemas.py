"""Policies, renewals and reminders."""

import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from triveni.core.money import Money, Percentage, PositiveMoney
from triveni.core.pagination import SearchQuery
from triveni.core.schemas import OMITTED, CreateSchema, Date, Name, OptionalLongText, OptionalShortText, Schema
from triveni.custom_fields.schemas import CustomFilters, CustomValues
from triveni.customers.schemas import CustomerRead
from triveni.insurance.models import PolicyStatus, PolicyType, PremiumFrequency, ReminderKind
from triveni.insurance.rules import compact_identifier
from triveni.messaging.models import MessageStatus

MAX_BULK_COUNT = 200


def normalize_vehicle_no(text: str | None) -> str | None:
    vehicle_no = compact_identifier(text or "")
    if text and not vehicle_no:
        raise ValueError("vehicleNo has no Latin letter or digit")
    return vehicle_no or None


OptionalVehicleNo = Annotated[OptionalShortText, AfterValidator(normalize_vehicle_no)]


class PolicyFields(Schema):
    agent_id: UUID = OMITTED
    plan_name: OptionalShortText = None
    premium_gst: Money | None = None
    sum_insured: Money | None = None
    vehicle_no: OptionalVehicleNo = None
    third_party_premium: Money | None = None
    third_party_commission_pct: Percentage | None = None
    no_claim_bonus_pct: Percentage | None = None
    premium_frequency: PremiumFrequency | None = None
    renewal_commission_pct: Percentage | None = None
    premiums_paid_through: Date = OMITTED
    last_premium_date: Date | None = None
    not_renewing_reason: OptionalShortText = None
    reminders_paused: bool = False
    note: OptionalLongText = None
    custom: CustomValues = Field(default_factory=dict)


class PolicyCreate(PolicyFields, CreateSchema):
    """`agentId` defaults to the caller, and `premiumsPaidThrough` to yesterday."""

    customer_id: UUID
    type: PolicyType
    insurer: Name
    policy_no: Name
    start_date: Date
    end_date: Date
    premium: PositiveMoney
    commission_pct: Percentage
    renewed_from_id: UUID | None = None
    is_commission_received: bool = Field(
        default=False, description="The first commission was received before Triveni, so it posts nothing."
    )


class PolicyUpdate(PolicyFields):
    customer_id: UUID = OMITTED
    type: PolicyType = OMITTED
    insurer: Name = OMITTED
    policy_no: Name = OMITTED
    start_date: Date = OMITTED
    end_date: Date = OMITTED
    premium: PositiveMoney = OMITTED
    commission_pct: Percentage = OMITTED


class PolicyRenewal(CreateSchema):
    """`insurer`, `commissionPct` and `sumInsured` default to those of the renewed policy."""

    policy_no: Name
    start_date: Date
    end_date: Date
    premium: PositiveMoney
    insurer: Name | None = None
    commission_pct: Percentage | None = None
    sum_insured: Money | None = None
    premium_gst: Money | None = None
    third_party_premium: Money | None = None
    no_claim_bonus_pct: Percentage | None = None


class UnreachableReason(StrEnum):
    NO_ADDRESS = auto()
    NO_CONSENT = auto()
    NO_GATEWAY = auto()
    OPTED_OUT = auto()


class LastReminder(Schema):
    at: dt.datetime
    status: MessageStatus | None = Field(description="Null if it was opened in the phone's own messenger.")


class PolicyRead(Schema):
    """Only `/renewals` and `/premiums-due` fill `lastReminder` and `unreachableReason`."""

    id: UUID
    created_at: dt.datetime
    customer_id: UUID
    customer_name: str
    customer_phone: str | None = None
    agent_id: UUID
    agent_name: str
    type: PolicyType
    insurer: str
    policy_no: str
    plan_name: str | None = None
    start_date: dt.date
    end_date: dt.date
    status: PolicyStatus
    premium: Decimal
    premium_gst: Decimal | None = None
    total_premium: Decimal
    sum_insured: Decimal | None = None
    commission_pct: Decimal
    vehicle_no: str | None = None
    third_party_premium: Decimal | None = None
    third_party_commission_pct: Decimal | None = None
    no_claim_bonus_pct: Decimal | None = None
    premium_frequency: PremiumFrequency | None = None
    renewal_commission_pct: Decimal | None = None
    premiums_paid_through: dt.date
    last_premium_date: dt.date | None = None
    next_premium_date: dt.date | None = None
    renewed_from_id: UUID | None = None
    not_renewing_reason: str | None = None
    reminders_paused: bool
    note: str | None = None
    custom: dict[str, str]
    last_reminder: LastReminder | None = None
    unreachable_reason: UnreachableReason | None = None


class PolicySort(StrEnum):
    NEWEST = auto()
    END_DATE = auto()


class PolicyFilter(Schema):
    type: list[PolicyType] = Field(default_factory=list)
    insurer: OptionalShortText = None
    agent_id: UUID | None = None


class PolicyQuery(SearchQuery, PolicyFilter):
    status: list[PolicyStatus] = Field(default_factory=list)
    customer_id: UUID | None = None
    custom: CustomFilters = Field(default_factory=list)
    sort: PolicySort = PolicySort.NEWEST


class RenewalGroup(StrEnum):
    LAPSED = auto()
    EXPIRED = auto()
    WITHIN_7_DAYS = auto()
    WITHIN_30_DAYS = auto()


class DuePolicyQuery(SearchQuery, PolicyFilter):
    pass


class RenewalQuery(DuePolicyQuery):
    group: list[RenewalGroup] = Field(default_factory=list, description="The default is every group but `lapsed`.")


class RenewalTotal(Schema):
    group: RenewalGroup
    count: int
    total_premium: Decimal


class SuggestionQuery(Schema):
    """The values of a policy form. `policyId` is the policy that it edits."""

    policy_id: UUID | None = None
    policy_no: OptionalShortText = None
    customer_id: UUID | None = None
    customer_name: OptionalShortText = None
    type: PolicyType | None = None
    vehicle_no: OptionalVehicleNo = None
    start_date: Date | None = None


class PolicySuggestions(Schema):
    duplicate_policy: PolicyRead | None
    customer: CustomerRead | None
    renewed_policy: PolicyRead | None


class ReminderRequest(Schema):
    policy_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_BULK_COUNT)]
    kind: ReminderKind = ReminderKind.EXPIRY


class ReminderReference(Schema):
    policy_id: UUID
    kind: ReminderKind


class PhoneReminder(ReminderReference):
    """A reminder for the member to send from the phone's own messenger."""

    customer_name: str
    phone: str
    body: str


class ReminderResult(Schema):
    sent_count: int
    skipped_count: int
    phone_reminder: PhoneReminder | None = Field(description="Set for a single policy when chat has no gateway.")


class PhoneQueueQuery(Schema):
    kind: ReminderKind = ReminderKind.EXPIRY
    skip_count: int = Field(default=0, ge=0, le=100_000)


class PhoneQueue(Schema):
    count: int
    next_reminder: PhoneReminder | None


class InsuranceSwitches(Schema):
    sends_renewal_reminders: bool = True
    sends_birthday_wishes: bool = True


class InsuranceSummary(Schema):
    has_policies: bool
    live_policy_count: int
    renewals: list[RenewalTotal]
    premium_due_count: int


class CustomerPolicySummary(Schema):
    count: int
    next_renewal_date: dt.date | None
