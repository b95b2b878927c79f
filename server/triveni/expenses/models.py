import datetime as dt
from decimal import Decimal

from sqlalchemy import CheckConstraint, Computed, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from triveni.core.database import DeletableRecord, build_trash_index
from triveni.core.text_search import build_search_index
from triveni.ledger.models import PaymentMode

SEARCH_SQL = (
    "lower(category || ' ' || coalesce(note, '') || ' ' || coalesce(supplier_name, '') || ' ' || coalesce(bill_no, ''))"
)


class Expense(DeletableRecord):
    __tablename__ = "expenses"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        CheckConstraint("gst_amount >= 0 AND gst_amount < amount", name="gst_within_amount"),
        Index(None, "company_id", "date", "created_at", "id"),
        Index(None, "company_id", "created_by_id", "date", "created_at", "id"),
        build_search_index(),
        build_trash_index(),
    )

    category: Mapped[str]
    # The total paid, which includes `gst_amount`.
    amount: Mapped[Decimal]
    gst_amount: Mapped[Decimal]
    date: Mapped[dt.date]
    mode: Mapped[PaymentMode]
    note: Mapped[str | None]
    supplier_name: Mapped[str | None]
    supplier_gstin: Mapped[str | None]
    bill_no: Mapped[str | None]
    # False for a bill whose credit the law blocks, such as food.
    claims_input_credit: Mapped[bool]
    # The part of `gst_amount` that is posted as input tax credit.
    input_credit: Mapped[Decimal]
    search_text: Mapped[str] = mapped_column(Computed(SEARCH_SQL, persisted=True), deferred=True)
