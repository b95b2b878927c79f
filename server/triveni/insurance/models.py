import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    ScalarSelect,
    SQLColumnExpression,
    UniqueConstraint,
    select,
    text,
)
from sqlalchemy.orm import InstrumentedAttribute, Mapped, column_property, mapped_column

from triveni.auth.models import User
from triveni.core.database import (
    Base,
    CompanyRecord,
    DeletableRecord,
    build_company_foreign_key,
    build_summary_index,
    build_trash_index,
)
from triveni.core.money import ZERO
from triveni.core.text_search import build_search_index
from triveni.custom_fields.models import CustomizableRecord
from triveni.customers.models import Customer
from triveni.ledger.models import PaymentMode


class PolicyType(StrEnum):
    MOTOR = auto()
    HEALTH = auto()
    LIFE = auto()
    TRAVEL = auto()
    WC = auto()


class PolicyStatus(StrEnum):
    ACTIVE = auto()
    DUE = auto()
    EXPIRED = auto()
    RENEWED = auto()
    LAPSED = auto()


class PremiumFrequency(StrEnum):
    YEARLY = auto()
    HALF_YEARLY = auto()
    QUARTERLY = auto()
    MONTHLY = auto()


class ClaimStatus(StrEnum):
    FILED = auto()
    REVIEW = auto()
    APPROVED = auto()
    SETTLED = auto()
    REJECTED = auto()


class ReminderKind(StrEnum):
    EXPIRY = auto()
    INSTALMENT = auto()


class ReminderChannel(StrEnum):
    CHAT = auto()
    EMAIL = auto()
    AGENT_ALERT = auto()


LIVE_STATUSES = (PolicyStatus.ACTIVE, PolicyStatus.DUE)
CLOSED_CLAIM_STATUSES = (ClaimStatus.SETTLED, ClaimStatus.REJECTED)
NUMBER_KEY_SQL = "upper(regexp_replace(policy_no, '[^A-Za-z0-9]', '', 'g'))"
POLICY_SEARCH_SQL = f"lower(policy_no || ' ' || {NUMBER_KEY_SQL} || ' ' || coalesce(vehicle_no, '') || ' ' || insurer)"
CLAIM_SEARCH_SQL = "lower(claim_no || ' ' || regexp_replace(claim_no, '[^A-Za-z0-9]', '', 'g'))"


def build_agent_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(["agent_id", "company_id"], ["memberships.user_id", "memberships.company_id"])


def select_related_value(column: InstrumentedAttribute[Any], record_id: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    model: Any = column.class_
    return select(column).where(model.id == record_id).correlate_except(model).scalar_subquery()


class Policy(CustomizableRecord):
    __tablename__ = "policies"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        build_company_foreign_key("customer_id", "customers"),
        build_company_foreign_key("renewed_from_id", "policies", ondelete="SET NULL (renewed_from_id)"),
        build_agent_foreign_key(),
        CheckConstraint("start_date <= end_date", name="period"),
        CheckConstraint("coalesce(third_party_premium, 0) BETWEEN 0 AND premium", name="premium"),
        Index("uq_policies_renewal", "renewed_from_id", unique=True, postgresql_where=text("deleted_at IS NULL")),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "end_date", "id"),
        Index(None, "company_id", "status", "end_date"),
        Index(None, "company_id", "agent_id", "end_date", "id"),
        Index(None, "company_id", "next_premium_date", "id", postgresql_where=text("next_premium_date IS NOT NULL")),
        build_summary_index("ix_policies_statuses", ["status"], []),
        build_summary_index("ix_policies_insurers", ["insurer"], []),
        build_summary_index("ix_policies_served_customers", ["agent_id", "customer_id"], []),
        Index("ix_policies_insurer_key", "company_id", text("lower(insurer)")),
        build_summary_index(
            "ix_policies_renewable",
            ["end_date"],
            ["total_premium"],
            "not_renewing_reason IS NULL AND status <> 'renewed'",
        ),
        Index(None, "company_id", "number_key"),
        Index(None, "company_id", "vehicle_no", postgresql_where=text("vehicle_no IS NOT NULL")),
        Index(None, "customer_id"),
        build_search_index(),
        build_trash_index(),
    )

    customer_id: Mapped[UUID] = mapped_column()
    agent_id: Mapped[UUID] = mapped_column()
    type: Mapped[PolicyType]
    insurer: Mapped[str]
    policy_no: Mapped[str]
    plan_name: Mapped[str | None]
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
    status: Mapped[PolicyStatus]
    # Before GST. With a frequency, it is one instalment.
    premium: Mapped[Decimal]
    premium_gst: Mapped[Decimal | None]
    sum_insured: Mapped[Decimal | None]
    commission_pct: Mapped[Decimal]
    note: Mapped[str | None]

    vehicle_no: Mapped[str | None]
    third_party_premium: Mapped[Decimal | None]
    third_party_commission_pct: Mapped[Decimal | None]
    no_claim_bonus_pct: Mapped[Decimal | None]

    premium_frequency: Mapped[PremiumFrequency | None]
    renewal_commission_pct: Mapped[Decimal | None]
    # Instalments due on or before this date count as paid without a payment record.
    premiums_paid_through: Mapped[dt.date]
    # Set when the premiums end before the cover does.
    last_premium_date: Mapped[dt.date | None]
    # The due date of the first unpaid instalment.
    next_premium_date: Mapped[dt.date | None]

    renewed_from_id: Mapped[UUID | None]
    not_renewing_reason: Mapped[str | None]
    # Stops this policy's automatic reminders and alerts. It stays on the Renewals list.
    reminders_paused: Mapped[bool] = mapped_column(default=False)

    number_key: Mapped[str] = mapped_column(Computed(NUMBER_KEY_SQL, persisted=True), deferred=True)
    search_text: Mapped[str] = mapped_column(Computed(POLICY_SEARCH_SQL, persisted=True), deferred=True)
    total_premium: Mapped[Decimal] = mapped_column(Computed("premium + coalesce(premium_gst, 0)", persisted=True))
    customer_name: Mapped[str] = column_property(select_related_value(Customer.name, customer_id))
    customer_phone: Mapped[str | None] = column_property(select_related_value(Customer.phone, customer_id))
    agent_name: Mapped[str] = column_property(select_related_value(User.name, agent_id))


def select_policyholder_name(policy_id: SQLColumnExpression[UUID]) -> ScalarSelect[str]:
    names = select(Customer.name).where(Customer.id == Policy.customer_id, Policy.id == policy_id)
    return names.correlate_except(Customer, Policy).scalar_subquery()


class PremiumPayment(DeletableRecord):
    __tablename__ = "premium_payments"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        build_company_foreign_key("policy_id", "policies", ondelete="CASCADE"),
        CheckConstraint("amount > 0", name="amount"),
        Index(
            "uq_premium_payments_instalment",
            "policy_id",
            "due_date",
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
        Index(None, "policy_id"),
        Index(None, "company_id", "date", "id"),
        build_trash_index(),
    )

    policy_id: Mapped[UUID] = mapped_column()
    # The instalment that this pays. None for a policy without a frequency.
    due_date: Mapped[dt.date | None]
    amount: Mapped[Decimal]
    date: Mapped[dt.date]
    mode: Mapped[PaymentMode]
    ref: Mapped[str | None]

    policy_no: Mapped[str] = column_property(select_related_value(Policy.policy_no, policy_id))
    customer_id: Mapped[UUID] = column_property(select_related_value(Policy.customer_id, policy_id))


class Claim(DeletableRecord):
    __tablename__ = "claims"
    __table_args__ = (
        build_company_foreign_key("policy_id", "policies", ondelete="CASCADE"),
        CheckConstraint("amount > 0 AND coalesce(settled_amount, 0) BETWEEN 0 AND amount", name="amount"),
        CheckConstraint("(status = 'settled') = (settled_amount IS NOT NULL)", name="settlement"),
        Index(None, "company_id", "date", "id"),
        Index(None, "company_id", "status", "date", "id"),
        Index(None, "policy_id"),
        build_search_index(),
        build_trash_index(),
    )

    policy_id: Mapped[UUID] = mapped_column()
    claim_no: Mapped[str]
    date: Mapped[dt.date]
    amount: Mapped[Decimal]
    status: Mapped[ClaimStatus]
    settled_amount: Mapped[Decimal | None]
    note: Mapped[str | None]

    search_text: Mapped[str] = mapped_column(Computed(CLAIM_SEARCH_SQL, persisted=True), deferred=True)
    policy_no: Mapped[str] = column_property(select_related_value(Policy.policy_no, policy_id))
    policy_type: Mapped[PolicyType] = column_property(select_related_value(Policy.type, policy_id))
    insurer: Mapped[str] = column_property(select_related_value(Policy.insurer, policy_id))
    customer_id: Mapped[UUID] = column_property(select_related_value(Policy.customer_id, policy_id))
    customer_name: Mapped[str] = column_property(select_policyholder_name(policy_id))


class Commission(CompanyRecord):
    """What the insurer owes on a policy's first premium or, with `premium_payment_id`, on a later instalment."""

    __tablename__ = "commissions"
    __table_args__ = (
        build_company_foreign_key("policy_id", "policies", ondelete="CASCADE"),
        build_company_foreign_key("premium_payment_id", "premium_payments", ondelete="CASCADE"),
        build_agent_foreign_key(),
        CheckConstraint("least(amount, received_amount, tds_amount) >= 0", name="amounts"),
        CheckConstraint("received_date IS NOT NULL OR received_amount + tds_amount = 0", name="receipt"),
        Index("uq_commissions_first", "policy_id", unique=True, postgresql_where=text("premium_payment_id IS NULL")),
        Index(None, "policy_id"),
        Index(None, "company_id", "date", "id"),
        Index(None, "company_id", "agent_id", "date", "id"),
        Index("ix_commissions_outstanding", "company_id", "date", "id", postgresql_where=text("received_date IS NULL")),
        Index("ix_commissions_shortfall", "company_id", "date", "id", postgresql_where=text("shortfall > 0")),
    )

    policy_id: Mapped[UUID] = mapped_column()
    premium_payment_id: Mapped[UUID | None] = mapped_column(unique=True)
    agent_id: Mapped[UUID] = mapped_column()
    # A copy of the policy's, so that the totals by insurer need no join.
    insurer: Mapped[str]
    # The commission counts in this date's month.
    date: Mapped[dt.date]
    premium: Mapped[Decimal]
    amount: Mapped[Decimal]
    received_date: Mapped[dt.date | None]
    received_amount: Mapped[Decimal] = mapped_column(default=ZERO)
    tds_amount: Mapped[Decimal] = mapped_column(default=ZERO)
    # An invoice to the insurer has already posted the income, so the receipt posts nothing.
    is_invoiced: Mapped[bool] = mapped_column(default=False)
    # It was received in full before Triveni, so it has no ledger entry.
    is_opening: Mapped[bool] = mapped_column(default=False, server_default="false")
    shortfall: Mapped[Decimal] = mapped_column(
        Computed(
            "CASE WHEN received_date IS NULL THEN 0 ELSE greatest(amount - received_amount - tds_amount, 0) END",
            persisted=True,
        )
    )

    policy_no: Mapped[str] = column_property(select_related_value(Policy.policy_no, policy_id))
    customer_name: Mapped[str] = column_property(select_policyholder_name(policy_id))
    agent_name: Mapped[str] = column_property(select_related_value(User.name, agent_id))

    @property
    def received(self) -> bool:
        return self.received_date is not None


class CommissionShare(Base):
    """The part of the agency's commission that goes to a member."""

    __tablename__ = "commission_shares"
    __table_args__ = (build_agent_foreign_key(), CheckConstraint("share_pct BETWEEN 0 AND 100", name="share"))

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    agent_id: Mapped[UUID] = mapped_column(primary_key=True)
    share_pct: Mapped[Decimal | None]


class PolicyReminder(CompanyRecord):
    __tablename__ = "policy_reminders"
    __table_args__ = (
        build_company_foreign_key("policy_id", "policies", ondelete="CASCADE"),
        build_company_foreign_key("message_id", "messages", ondelete="SET NULL (message_id)"),
        Index(
            "uq_policy_reminders_stage",
            "policy_id",
            "kind",
            "due_date",
            "stage",
            "channel",
            unique=True,
            postgresql_where=text("is_automatic"),
        ),
        Index(None, "policy_id", "due_date"),
        Index(None, "message_id"),
    )

    policy_id: Mapped[UUID]
    kind: Mapped[ReminderKind]
    due_date: Mapped[dt.date]
    # None for a reminder that a member sent before the first stage or after the due date.
    stage: Mapped[int | None]
    channel: Mapped[ReminderChannel]
    is_automatic: Mapped[bool]
    # None for an alert, and for a reminder that was opened in the phone's own messenger.
    message_id: Mapped[UUID | None]


class BirthdayWish(Base):
    __tablename__ = "birthday_wishes"
    __table_args__ = (build_company_foreign_key("customer_id", "customers", ondelete="CASCADE"),)

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    customer_id: Mapped[UUID] = mapped_column(primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)


class InsuranceSettings(Base):
    """A company without a row has both switched on."""

    __tablename__ = "insurance_settings"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    sends_renewal_reminders: Mapped[bool] = mapped_column(default=True)
    sends_birthday_wishes: Mapped[bool] = mapped_column(default=True)
