import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint, select, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from triveni.core.database import Base, CompanyRecord, DeletableRecord, build_company_foreign_key, build_trash_index
from triveni.core.money import ZERO
from triveni.customers.models import Customer
from triveni.ledger.models import PaymentMode


class InvoiceKind(StrEnum):
    INVOICE = auto()


class InvoiceStatus(StrEnum):
    DRAFT = auto()
    ISSUED = auto()
    PARTIAL = auto()
    PAID = auto()
    CANCELLED = auto()


UNPAID_STATUSES = (InvoiceStatus.ISSUED, InvoiceStatus.PARTIAL)


class InvoiceLine(Base):
    __tablename__ = "invoice_lines"
    __table_args__ = (build_company_foreign_key("invoice_id", "invoices", ondelete="CASCADE"),)

    invoice_id: Mapped[UUID] = mapped_column(primary_key=True)
    line_index: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[UUID]
    desc: Mapped[str]
    hsn_sac: Mapped[str | None]
    qty: Mapped[Decimal] = mapped_column(Numeric(12, 3))
    rate: Mapped[Decimal]
    discount: Mapped[Decimal]
    gst_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    amount: Mapped[Decimal]


class Invoice(DeletableRecord):
    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("company_id", "kind", "number"),
        build_company_foreign_key("customer_id", "customers"),
        CheckConstraint("paid BETWEEN 0 AND total", name="paid_within_total"),
        CheckConstraint("(status = 'draft') = (number IS NULL)", name="numbered_when_issued"),
        Index(None, "company_id", "date", "created_at", "id"),
        Index(None, "company_id", "status", "date", "created_at", "id"),
        Index(None, "company_id", "due_date", "id"),
        Index(
            "ix_invoices_unpaid",
            "company_id",
            "due_date",
            "id",
            postgresql_where=text("status IN ('issued', 'partial')"),
        ),
        Index(None, "customer_id"),
        build_trash_index(),
        Index(None, "number", postgresql_using="gin", postgresql_ops={"number": "gin_trgm_ops"}),
    )

    customer_id: Mapped[UUID] = mapped_column()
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
    # Payments plus the TDS withheld from them.
    paid: Mapped[Decimal]

    # Both parties' details as they were at issue. None on a draft.
    seller: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    buyer: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    lines: Mapped[list[InvoiceLine]] = relationship(
        lazy="raise", cascade="all, delete-orphan", order_by=InvoiceLine.line_index
    )
    customer_name: Mapped[str] = column_property(
        select(Customer.name).where(Customer.id == customer_id).correlate_except(Customer).scalar_subquery(),
        expire_on_flush=False,
    )

    @property
    def amount_due(self) -> Decimal:
        return ZERO if self.status == InvoiceStatus.CANCELLED else self.total - self.paid


class Payment(CompanyRecord):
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


class DocumentCounter(Base):
    __tablename__ = "document_counters"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)
    # The calendar year in which the financial year starts.
    financial_year: Mapped[int] = mapped_column(primary_key=True)
    last_number: Mapped[int]
