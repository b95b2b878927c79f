import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, Numeric, false, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from triveni.core.database import Base, CompanyRecord, build_company_foreign_key
from triveni.records.models import RecordType


class Account(StrEnum):
    """The fixed accounts. Each expense category also has one, named `expense:<category>`."""

    CASH = auto()
    BANK = auto()
    RECEIVABLES = auto()
    TDS_RECEIVABLE = auto()
    INPUT_CGST = auto()
    INPUT_SGST = auto()
    INPUT_IGST = auto()
    OUTPUT_CGST = auto()
    OUTPUT_SGST = auto()
    OUTPUT_IGST = auto()
    FIXED_ASSETS = auto()
    CUSTOMER_ADVANCES = auto()
    DEPOSITS = auto()
    PAYABLES = auto()
    LOANS = auto()
    CAPITAL = auto()
    DRAWINGS = auto()
    OPENING_EQUITY = auto()
    SALES = auto()
    RENTAL_INCOME = auto()
    COMMISSION_INCOME = auto()
    OTHER_INCOME = auto()
    ROUND_OFF = auto()
    DEPRECIATION = auto()


class PaymentMode(StrEnum):
    CASH = auto()
    UPI = auto()
    BANK = auto()
    CHEQUE = auto()
    CARD = auto()

    @property
    def account(self) -> Account:
        return Account.CASH if self is PaymentMode.CASH else Account.BANK


class EntryAction(StrEnum):
    """What happened to an entry's source record after it was first posted."""

    APPLIED = auto()
    REFUNDED = auto()
    # An application or a refund was undone, so the amount is held again.
    RESTORED = auto()
    REVERSED = auto()


class LedgerEntry(Base):
    """Database triggers keep this table append-only and each `transaction_id` balanced."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        build_company_foreign_key("customer_id", "customers"),
        CheckConstraint("(debit > 0 AND credit = 0) OR (credit > 0 AND debit = 0)", name="one_sided"),
        Index(None, "company_id", "account", "date", "id"),
        Index(
            "ix_ledger_entries_commission", "company_id", "date", postgresql_where=text("source_type = 'commission'")
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    transaction_id: Mapped[UUID]
    date: Mapped[dt.date]
    account: Mapped[str]
    customer_id: Mapped[UUID | None] = mapped_column(index=True)
    debit: Mapped[Decimal]
    credit: Mapped[Decimal]
    source_type: Mapped[RecordType]
    source_id: Mapped[UUID] = mapped_column(index=True)
    action: Mapped[EntryAction | None]


class DailyTotal(Base):
    """The rows of an account and date sum to its entries, so that a balance reads days instead of entries.

    A trigger appends rows and `merge_daily_totals` merges them, because updating one row would serialize postings.
    """

    __tablename__ = "daily_totals"
    __table_args__ = (
        Index(None, "company_id", "account", "date"),
        Index("ix_daily_totals_unmerged", "id", postgresql_where=text("NOT is_merged")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    company_id: Mapped[UUID]
    account: Mapped[str]
    date: Mapped[dt.date]
    net_debit: Mapped[Decimal] = mapped_column(Numeric())
    is_merged: Mapped[bool] = mapped_column(server_default=false())


class JournalKind(StrEnum):
    MANUAL = auto()
    OPENING = auto()


class Journal(CompanyRecord):
    __tablename__ = "journals"
    __table_args__ = (Index(None, "company_id", "date", "created_at", "id"),)

    kind: Mapped[JournalKind]
    date: Mapped[dt.date]
    note: Mapped[str | None]
    lines: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    # The sum of the debits, which equals the sum of the credits.
    amount: Mapped[Decimal]
    reversed_at: Mapped[dt.datetime | None]
