import datetime as dt

from sqlalchemy import CheckConstraint, Computed, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from triveni.core.database import build_trash_index
from triveni.core.text_search import build_search_index
from triveni.custom_fields.models import CustomizableRecord

CONTACT_SEARCH_SQL = "name || ' ' || coalesce(phone, '') || ' ' || coalesce(email, '')"


class Contact(CustomizableRecord):
    """The columns that leads and customers share."""

    __abstract__ = True

    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    note: Mapped[str | None]
    # Maps each consented channel to when, how and by whom the consent was recorded.
    consents: Mapped[dict[str, dict[str, str]]] = mapped_column(JSONB)
    sort_name: Mapped[str] = mapped_column(Computed("lower(name)", persisted=True))

    @property
    def consent_channels(self) -> list[str]:
        return sorted(self.consents)


class Customer(Contact):
    __tablename__ = "customers"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        CheckConstraint("phone IS NOT NULL OR email IS NOT NULL", name="reachable"),
        Index(None, "company_id", "sort_name", "id"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "updated_at", "id"),
        Index(None, "company_id", "phone"),
        Index(None, "company_id", "created_by_id"),
        build_search_index(),
        build_trash_index(),
    )

    gstin: Mapped[str | None]
    state_code: Mapped[str]
    address: Mapped[str | None]
    city: Mapped[str | None]
    dob: Mapped[dt.date | None]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    updated_at: Mapped[dt.datetime]
    search_text: Mapped[str] = mapped_column(
        Computed(f"lower({CONTACT_SEARCH_SQL} || ' ' || coalesce(gstin, ''))", persisted=True), deferred=True
    )
