import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Numeric, UniqueConstraint, func, select, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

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
from triveni.customers.models import Customer
from triveni.leads.models import Lead
from triveni.ledger.models import Account, PaymentMode
from triveni.records.models import RecordType


class InvoiceKind(StrEnum):
    INVOICE = auto()
    QUOTE = auto()


class InvoiceStatus(StrEnum):
    DRAFT = auto()
    ISSUED = auto()
    PARTIAL = auto()
    PAID = auto()
    CANCELLED = auto()


UNPAID_STATUSES = (InvoiceStatus.ISSUED, InvoiceStatus.PARTIAL)
ISSUED_STATUSES = (*UNPAID_STATUSES, InvoiceStatus.PAID)


class Unit(StrEnum):
    NOS = auto()
    PCS = auto()
    SET = auto()
    BOX = auto()
    PACK = auto()
    BAG = auto()
    DOZEN = auto()
    KG = auto()
    GRAM = auto()
    TONNE = auto()
    LITRE = auto()
    METRE = auto()
    SQFT = auto()
    HOUR = auto()
    DAY = auto()
    MONTH = auto()


class AdvanceKind(StrEnum):
    ADVANCE = auto()
    DEPOSIT = auto()

    @property
    def account(self) -> Account:
        return Account.DEPOSITS if self is AdvanceKind.DEPOSIT else Account.CUSTOMER_ADVANCES


class PublicLinkMixin:
    # The public link's signature covers this number, so incrementing it revokes the link.
    link_version: Mapped[int] = mapped_column(server_default="0")


class NumberSearchMixin:
    search_text: Mapped[str] = mapped_column(
        Computed("lower(number || ' ' || regexp_replace(number, '[^A-Za-z0-9]', '', 'g'))", persisted=True),
        # A draft has no number.
        nullable=True,
        deferred=True,
    )


class InvoiceLine(Base):
    __tablename__ = "invoice_lines"
    __table_args__ = (build_company_foreign_key("invoice_id", "invoices", ondelete="CASCADE"),)

    invoice_id: Mapped[UUID] = mapped_column(primary_key=True)
    line_index: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[UUID]
    desc: Mapped[str]
    hsn_sac: Mapped[str | None]
    qty: Mapped[Decimal] = mapped_column(Numeric(12, 3))
    unit: Mapped[Unit | None]
    rate: Mapped[Decimal]
    discount: Mapped[Decimal]
    gst_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    amount: Mapped[Decimal]


class Invoice(NumberSearchMixin, PublicLinkMixin, DeletableRecord):
    """An invoice or a quotation. A quotation's `due_date` is the last day of its validity."""

    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        # An opening invoice's number was chosen elsewhere, and must never block the company's own series.
        Index(
            "uq_invoices_number",
            "company_id",
            "kind",
            "number",
            "is_opening",
            unique=True,
            postgresql_where=text("NOT is_opening OR status <> 'cancelled'"),
        ),
        build_company_foreign_key("lead_id", "leads"),
        build_company_foreign_key("converted_invoice_id", "invoices"),
        build_company_foreign_key("customer_id", "customers"),
        CheckConstraint("paid >= 0 AND credited >= 0 AND paid + credited <= total", name="paid_within_total"),
        CheckConstraint("customer_id IS NOT NULL OR (kind = 'quote' AND lead_id IS NOT NULL)", name="has_buyer"),
        CheckConstraint("(status = 'draft') = (number IS NULL)", name="numbered_when_issued"),
        Index(None, "company_id", "kind", "date", "created_at", "id"),
        Index(None, "company_id", "status", "date", "created_at", "id"),
        Index(None, "company_id", "due_date", "id"),
        Index(
            "ix_invoices_unpaid",
            "company_id",
            "due_date",
            "id",
            postgresql_where=text("status IN ('issued', 'partial')"),
        ),
        build_summary_index(
            "ix_invoices_dues",
            ["customer_id"],
            ["due_date", "total", "paid", "credited"],
            "kind = 'invoice' AND status IN ('issued', 'partial')",
        ),
        Index(None, "customer_id"),
        Index(None, "lead_id", postgresql_where=text("lead_id IS NOT NULL")),
        Index(None, "converted_invoice_id", postgresql_where=text("converted_invoice_id IS NOT NULL")),
        build_search_index(),
        build_trash_index(),
    )

    customer_id: Mapped[UUID | None] = mapped_column()
    lead_id: Mapped[UUID | None] = mapped_column()
    converted_invoice_id: Mapped[UUID | None]
    is_opening: Mapped[bool] = mapped_column(server_default="false")
    income_account: Mapped[Account] = mapped_column(server_default=Account.SALES.value)
    kind: Mapped[InvoiceKind]
    status: Mapped[InvoiceStatus]
    number: Mapped[str | None]
    date: Mapped[dt.date]
    due_date: Mapped[dt.date]
    place_of_supply: Mapped[str]
    notes: Mapped[str | None]
    terms: Mapped[str | None]

    tax_groups: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    taxable: Mapped[Decimal]
    cgst: Mapped[Decimal]
    sgst: Mapped[Decimal]
    igst: Mapped[Decimal]
    round_off: Mapped[Decimal]
    total: Mapped[Decimal]
    # Payments, the TDS withheld from them, and applied advances.
    paid: Mapped[Decimal]
    # The part of the credit notes that reduced the amount due.
    credited: Mapped[Decimal] = mapped_column(server_default="0")

    # Both parties' details as they were at issue. None on a draft.
    seller: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    buyer: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    lines: Mapped[list[InvoiceLine]] = relationship(
        lazy="raise", cascade="all, delete-orphan", order_by=InvoiceLine.line_index
    )
    customer_name: Mapped[str] = column_property(
        func.coalesce(
            select(Customer.name).where(Customer.id == customer_id).correlate_except(Customer).scalar_subquery(),
            select(Lead.name).where(Lead.id == lead_id).correlate_except(Lead).scalar_subquery(),
        ),
        expire_on_flush=False,
    )

    @property
    def amount_due(self) -> Decimal:
        if self.kind == InvoiceKind.QUOTE or self.status == InvoiceStatus.CANCELLED:
            return ZERO
        return self.total - self.paid - self.credited

    @property
    def record_type(self) -> RecordType:
        return RecordType(self.kind)


AMOUNT_DUE = Invoice.total - Invoice.paid - Invoice.credited


class Payment(PublicLinkMixin, CompanyRecord):
    __tablename__ = "payments"
    __table_args__ = (
        build_company_foreign_key("invoice_id", "invoices"),
        CheckConstraint("amount >= 0 AND tds_amount >= 0 AND amount + tds_amount > 0", name="positive"),
        Index(None, "company_id", "date", "created_at", "id"),
    )

    invoice_id: Mapped[UUID] = mapped_column(index=True)
    amount: Mapped[Decimal]
    tds_amount: Mapped[Decimal]
    date: Mapped[dt.date]
    mode: Mapped[PaymentMode]
    ref: Mapped[str | None]
    reversed_at: Mapped[dt.datetime | None]

    invoice_number: Mapped[str | None] = column_property(
        select(Invoice.number).where(Invoice.id == invoice_id).correlate_except(Invoice).scalar_subquery()
    )
    customer_name: Mapped[str] = column_property(
        select(Customer.name)
        .where(Invoice.id == invoice_id, Customer.id == Invoice.customer_id)
        .correlate_except(Invoice, Customer)
        .scalar_subquery()
    )

    @property
    def settled_amount(self) -> Decimal:
        return self.amount + self.tds_amount


class CreditNoteLine(Base):
    """Credits the invoice line with the same `line_index`, and copies its description."""

    __tablename__ = "credit_note_lines"
    __table_args__ = (
        build_company_foreign_key("credit_note_id", "credit_notes"),
        CheckConstraint("amount > 0 AND qty >= 0", name="positive"),
    )

    credit_note_id: Mapped[UUID] = mapped_column(primary_key=True)
    line_index: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[UUID]
    desc: Mapped[str]
    hsn_sac: Mapped[str | None]
    # The quantity returned. It is 0 for a price reduction.
    qty: Mapped[Decimal] = mapped_column(Numeric(12, 3))
    unit: Mapped[Unit | None]
    gst_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    amount: Mapped[Decimal]


class CreditNote(NumberSearchMixin, PublicLinkMixin, CompanyRecord):
    __tablename__ = "credit_notes"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("company_id", "number"),
        build_company_foreign_key("invoice_id", "invoices"),
        CheckConstraint("excess BETWEEN 0 AND total", name="excess_within_total"),
        build_search_index(),
        Index(None, "company_id", "date", "created_at", "id"),
    )

    invoice_id: Mapped[UUID] = mapped_column(index=True)
    number: Mapped[str]
    date: Mapped[dt.date]
    reason: Mapped[str | None]
    tax_groups: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    taxable: Mapped[Decimal]
    cgst: Mapped[Decimal]
    sgst: Mapped[Decimal]
    igst: Mapped[Decimal]
    round_off: Mapped[Decimal]
    total: Mapped[Decimal]
    # The part of `total` above the invoice's amount due, which became an advance.
    excess: Mapped[Decimal]
    cancelled_at: Mapped[dt.datetime | None]

    lines: Mapped[list[CreditNoteLine]] = relationship(lazy="raise", order_by=CreditNoteLine.line_index)
    invoice: Mapped[Invoice] = relationship(lazy="raise", viewonly=True)


class AdvanceAllocation(CompanyRecord):
    """A part of an advance that was applied to an invoice or, with a `mode`, refunded."""

    __tablename__ = "advance_allocations"
    __table_args__ = (
        build_company_foreign_key("advance_id", "advances"),
        build_company_foreign_key("invoice_id", "invoices"),
        CheckConstraint("amount > 0", name="positive"),
        CheckConstraint("num_nonnulls(invoice_id, mode) = 1", name="applied_or_refunded"),
        Index(None, "company_id", "date", "created_at", "id"),
    )

    advance_id: Mapped[UUID] = mapped_column(index=True)
    invoice_id: Mapped[UUID | None] = mapped_column(index=True)
    amount: Mapped[Decimal]
    date: Mapped[dt.date]
    mode: Mapped[PaymentMode | None]
    reversed_at: Mapped[dt.datetime | None]

    invoice_number: Mapped[str | None] = column_property(
        select(Invoice.number).where(Invoice.id == invoice_id).correlate_except(Invoice).scalar_subquery()
    )


class Advance(CompanyRecord):
    """Money held for a customer."""

    __tablename__ = "advances"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        build_company_foreign_key("customer_id", "customers"),
        build_company_foreign_key("credit_note_id", "credit_notes"),
        CheckConstraint("amount > 0 AND balance BETWEEN 0 AND amount", name="balance_within_amount"),
        CheckConstraint("num_nonnulls(credit_note_id, mode) = 1", name="received_or_credited"),
        Index(None, "company_id", "date", "created_at", "id"),
    )

    customer_id: Mapped[UUID] = mapped_column(index=True)
    credit_note_id: Mapped[UUID | None] = mapped_column(unique=True)
    kind: Mapped[AdvanceKind]
    amount: Mapped[Decimal]
    balance: Mapped[Decimal]
    date: Mapped[dt.date]
    mode: Mapped[PaymentMode | None]
    ref: Mapped[str | None]
    reversed_at: Mapped[dt.datetime | None]

    allocations: Mapped[list[AdvanceAllocation]] = relationship(
        lazy="raise", viewonly=True, order_by=AdvanceAllocation.created_at
    )
    customer_name: Mapped[str] = column_property(
        select(Customer.name).where(Customer.id == customer_id).correlate_except(Customer).scalar_subquery()
    )


class DocumentCounter(Base):
    __tablename__ = "document_counters"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)
    # The calendar year in which the financial year starts.
    financial_year: Mapped[int] = mapped_column(primary_key=True)
    last_number: Mapped[int]
