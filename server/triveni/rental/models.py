import datetime as dt
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Computed, Index, Numeric, Text, UniqueConstraint, and_, func, select, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, ExcludeConstraint
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from triveni.billing.models import Advance, CreditNote, Invoice, InvoiceStatus
from triveni.core.database import Base, CompanyRecord, build_company_foreign_key, build_summary_index, build_trash_index
from triveni.core.money import ZERO
from triveni.core.text_search import build_search_index
from triveni.custom_fields.models import CustomizableRecord
from triveni.customers.models import Customer

# A serial or number is also searchable without these characters.
SEPARATORS = " -/._"
ASSET_SEARCH_SQL = f"lower(serial || ' ' || translate(serial, '{SEPARATORS}', '') || ' ' || model || ' ' || category)"
CHALLAN_SEARCH_SQL = (
    f"lower(number || ' ' || translate(number, '{SEPARATORS}', '') || ' ' || "
    f"translate(coalesce(eway_bill_no, ''), '{SEPARATORS}', ''))"
)
# A literal, because PostgreSQL cannot match a bound parameter to the partial index.
HAS_ROUNDING = text("rounding <> 0")


class AssetStatus(StrEnum):
    AVAILABLE = auto()
    RENTED = auto()
    REPAIR = auto()
    RETIRED = auto()


class Basis(StrEnum):
    DAILY = auto()
    MONTHLY = auto()
    CONTRACT = auto()


class ChallanStatus(StrEnum):
    OPEN = auto()
    CLOSED = auto()
    CANCELLED = auto()


class ChallanActionKind(StrEnum):
    RETURN = auto()
    REPLACE = auto()
    UPGRADE = auto()
    EXTEND = auto()


class Asset(CustomizableRecord):
    __tablename__ = "assets"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        Index(
            "uq_assets_serial", "company_id", "sort_serial", unique=True, postgresql_where=text("deleted_at IS NULL")
        ),
        Index(None, "company_id", "sort_model", "sort_serial"),
        Index(None, "company_id", "status", "sort_model", "sort_serial"),
        build_summary_index("ix_assets_counts", ["status", "category"], []),
        build_search_index(),
        build_trash_index(),
    )

    category: Mapped[str]
    model: Mapped[str]
    serial: Mapped[str]
    status: Mapped[AssetStatus]
    monthly_rate: Mapped[Decimal]
    daily_rate: Mapped[Decimal]
    # What the asset is worth, as declared on a challan.
    declared_value: Mapped[Decimal | None]
    # None takes the code of the category.
    hsn: Mapped[str | None]
    sac: Mapped[str | None]
    note: Mapped[str | None]
    sort_model: Mapped[str] = mapped_column(Computed("lower(model)", persisted=True))
    sort_serial: Mapped[str] = mapped_column(Computed("lower(serial)", persisted=True))
    search_text: Mapped[str] = mapped_column(Computed(ASSET_SEARCH_SQL, persisted=True), deferred=True)


class RentalCharge(Base):
    """Consecutive days of one challan line on one invoice. `rules.cycles.Charge` describes the fields."""

    __tablename__ = "rental_charges"
    __table_args__ = (
        build_company_foreign_key("line_id", "challan_lines", ondelete="CASCADE"),
        build_company_foreign_key("invoice_id", "invoices"),
        build_company_foreign_key("credit_note_id", "credit_notes"),
        Index(None, "line_id", "last_day"),
        Index(None, "company_id", "last_day"),
        Index(None, "credit_note_id", postgresql_where=text("credit_note_id IS NOT NULL")),
        Index("ix_rental_charges_rounding", "line_id", postgresql_where=HAS_ROUNDING),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[UUID]
    line_id: Mapped[UUID]
    # The line that the invoice names. It differs from `line_id` once a replacement has taken the days over.
    invoiced_line_id: Mapped[UUID]
    invoice_id: Mapped[UUID] = mapped_column(index=True)
    invoice_line_index: Mapped[int]
    credit_note_id: Mapped[UUID | None]

    basis: Mapped[Basis]
    rate: Mapped[Decimal]
    rate_day_count: Mapped[int]
    cycle_first_day: Mapped[dt.date]
    first_day: Mapped[dt.date]
    last_day: Mapped[dt.date]
    amount: Mapped[Decimal]
    rounding: Mapped[Decimal]


IS_INVOICE_CANCELLED = (
    select(Invoice.id)
    .where(
        Invoice.id == RentalCharge.invoice_id,
        Invoice.company_id == RentalCharge.company_id,
        Invoice.status == InvoiceStatus.CANCELLED,
    )
    .correlate_except(Invoice)
    .exists()
)
IS_CREDITED = (
    select(CreditNote.id)
    .where(CreditNote.id == RentalCharge.credit_note_id, CreditNote.cancelled_at.is_(None))
    .correlate_except(CreditNote)
    .exists()
)
IS_BILLED = and_(~IS_INVOICE_CANCELLED, ~IS_CREDITED)


class ChallanLine(Base):
    __tablename__ = "challan_lines"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("challan_id", "line_index"),
        build_company_foreign_key("challan_id", "challans"),
        build_company_foreign_key("asset_id", "assets"),
        build_company_foreign_key("ended_by_id", "challan_actions"),
        build_company_foreign_key("replaced_by_id", "challan_lines", ondelete="SET NULL (replaced_by_id)"),
        CheckConstraint("end_date >= start_date", name="ends_after_start"),
        ExcludeConstraint(
            ("asset_id", "="), (text("daterange(start_date, end_date)"), "&&"), name="ex_challan_lines_period"
        ),
        Index(None, "asset_id", "start_date"),
        Index("ix_challan_lines_delivery_order", "company_id", "start_date", "challan_id", "line_index"),
        Index(None, "ended_by_id", postgresql_where=text("ended_by_id IS NOT NULL")),
        Index(None, "replaced_by_id", postgresql_where=text("replaced_by_id IS NOT NULL")),
        Index("ix_challan_lines_unsettled", "company_id", postgresql_where=text("unsettled_from IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[UUID]
    challan_id: Mapped[UUID]
    line_index: Mapped[int]
    asset_id: Mapped[UUID]
    accessories: Mapped[list[str]] = mapped_column(ARRAY(Text))
    missing_accessories: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    basis: Mapped[Basis]
    # On a contract it weights the line's share, and is the monthly rate for days outside every term.
    rate: Mapped[Decimal]
    # One `rules.contracts.ContractShare` per term.
    contract_shares: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date | None]
    end_reason: Mapped[ChallanActionKind | None]
    ended_by_id: Mapped[UUID | None]
    replaced_by_id: Mapped[UUID | None]
    # The last day that was billed before Triveni.
    opening_billed_up_to: Mapped[dt.date | None] = mapped_column()
    # Pending billing skips earlier days, unless their document was cancelled. None once an ended line is settled.
    unsettled_from: Mapped[dt.date | None]

    asset: Mapped[Asset] = relationship(lazy="raise", viewonly=True)
    challan: Mapped["Challan"] = relationship(lazy="raise", viewonly=True)
    billed_up_to: Mapped[dt.date | None] = column_property(
        func.greatest(
            opening_billed_up_to,
            select(RentalCharge.last_day)
            .where(RentalCharge.line_id == id, IS_BILLED)
            .order_by(RentalCharge.last_day.desc())
            .limit(1)
            .correlate_except(RentalCharge)
            .scalar_subquery(),
        )
    )
    # Credited days count too, because their invoice still names the line.
    is_invoiced: Mapped[bool] = column_property(
        select(RentalCharge.id)
        .where(RentalCharge.line_id == id, ~IS_INVOICE_CANCELLED)
        .limit(1)
        .correlate_except(RentalCharge)
        .scalar_subquery()
        .is_not(None)
    )

    def reopen_billing(self, date: dt.date) -> None:
        """Make pending billing check the days from `date` again."""
        self.unsettled_from = min(self.unsettled_from or date, date)


class ChallanAction(CompanyRecord):
    __tablename__ = "challan_actions"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("challan_id", "action_index"),
        build_company_foreign_key("challan_id", "challans"),
    )

    challan_id: Mapped[UUID]
    action_index: Mapped[int]
    kind: Mapped[ChallanActionKind]
    date: Mapped[dt.date]
    note: Mapped[str | None]
    # An extension's term runs from `date` through `contract_end`.
    contract_end: Mapped[dt.date | None]
    contract_amount: Mapped[Decimal | None]


class Challan(CompanyRecord):
    __tablename__ = "challans"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("company_id", "number"),
        build_company_foreign_key("customer_id", "customers"),
        build_company_foreign_key("deposit_id", "advances"),
        CheckConstraint(
            "num_nonnulls(contract_end, contract_amount) = CASE basis WHEN 'contract' THEN 2 ELSE 0 END",
            name="contract_has_terms",
        ),
        Index(None, "company_id", "date", "number"),
        Index(None, "company_id", "status", "date", "number"),
        build_search_index(),
    )

    customer_id: Mapped[UUID] = mapped_column(index=True)
    number: Mapped[str]
    status: Mapped[ChallanStatus]
    date: Mapped[dt.date]
    basis: Mapped[Basis]
    # Both include every extension.
    contract_end: Mapped[dt.date | None]
    contract_amount: Mapped[Decimal | None]
    # None takes the company's default when an invoice is generated.
    gst_pct: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    delivery_address: Mapped[str | None]
    eway_bill_no: Mapped[str | None]
    terms: Mapped[str | None]
    deposit_id: Mapped[UUID | None]
    search_text: Mapped[str] = mapped_column(Computed(CHALLAN_SEARCH_SQL, persisted=True), deferred=True)

    lines: Mapped[list[ChallanLine]] = relationship(lazy="raise", viewonly=True, order_by=ChallanLine.line_index)
    actions: Mapped[list[ChallanAction]] = relationship(
        lazy="raise", viewonly=True, order_by=ChallanAction.action_index
    )
    deposit: Mapped[Advance | None] = relationship(lazy="raise", viewonly=True)
    customer_name: Mapped[str] = column_property(
        select(Customer.name).where(Customer.id == customer_id).correlate_except(Customer).scalar_subquery()
    )

    @property
    def delivered_lines(self) -> list[ChallanLine]:
        """The lines that went out with the challan itself, and not with a later swap."""
        swapped_in_ids = {line.replaced_by_id for line in self.lines}
        return [line for line in self.lines if line.id not in swapped_in_ids]

    @property
    def is_invoiced(self) -> bool:
        return any(line.is_invoiced for line in self.lines)

    @property
    def declared_value(self) -> Decimal:
        return sum((line.asset.declared_value or ZERO for line in self.delivered_lines), ZERO)


class BillingRunItem(Base):
    __tablename__ = "billing_run_items"
    __table_args__ = (
        build_company_foreign_key("run_id", "billing_runs"),
        build_company_foreign_key("customer_id", "customers"),
        build_company_foreign_key("invoice_id", "invoices"),
        Index(None, "run_id", "has_no_error", "item_index"),
        Index("ix_billing_run_items_waiting", "run_id", "item_index", postgresql_where=text("NOT is_done")),
    )

    run_id: Mapped[UUID] = mapped_column(primary_key=True)
    item_index: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[UUID]
    customer_id: Mapped[UUID]
    customer_name: Mapped[str]
    is_done: Mapped[bool] = mapped_column(default=False)
    # The new invoice, or the credited one if there were only credits.
    invoice_id: Mapped[UUID | None]
    # Before GST, and net of credits.
    amount: Mapped[Decimal | None]
    error_code: Mapped[str | None]
    has_no_error: Mapped[bool] = mapped_column(Computed("error_code IS NULL", persisted=True))


class BillingRun(CompanyRecord):
    """Generates the invoices of many customers in the background."""

    __tablename__ = "billing_runs"
    __table_args__ = (UniqueConstraint("id", "company_id"),)

    period_end: Mapped[dt.date]
