import datetime as dt
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Computed,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    literal_column,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.schema import SchemaItem

from triveni.core.channels import Channel
from triveni.core.database import Base, build_summary_index, build_trash_index
from triveni.core.text_search import build_compact_name_column, build_search_index
from triveni.custom_fields.models import CustomizableRecord

CONTACT_SEARCH_SQL = "name || ' ' || coalesce(phone, '') || ' ' || coalesce(email, '')"


class Contact(CustomizableRecord):
    """The columns that leads and customers share."""

    __abstract__ = True

    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    # The chat provider's id of a sender who may not have revealed a phone number.
    chat_id: Mapped[str | None]
    note: Mapped[str | None]
    updated_at: Mapped[dt.datetime]
    # Maps each consented channel to when, how and by whom the consent was recorded.
    consents: Mapped[dict[str, dict[str, str]]] = mapped_column(JSONB)
    sort_name: Mapped[str] = mapped_column(Computed("lower(name)", persisted=True))

    @hybrid_property
    def consent_channels(self) -> list[str]:
        return sorted(self.consents)

    @consent_channels.inplace.expression
    @classmethod
    def select_consent_channels(cls) -> ColumnElement[list[str]]:
        cases = ", ".join(f"CASE WHEN consents ? '{channel}' THEN '{channel}' END" for channel in sorted(Channel))
        return literal_column(f"array_remove(ARRAY[{cases}], NULL)")

    def get_address(self, channel: Channel) -> str | None:
        return {Channel.CHAT: self.phone or self.chat_id, Channel.EMAIL: self.email, Channel.SMS: self.phone}[channel]


def build_contact_constraints() -> tuple[SchemaItem, ...]:
    return (
        UniqueConstraint("id", "company_id"),
        CheckConstraint("num_nonnulls(phone, email, chat_id) > 0", name="reachable"),
        Index(None, "company_id", "sort_name", "id", postgresql_include=["search_text", "deleted_at"]),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "phone"),
        Index(None, "company_id", "email", postgresql_where=text("email IS NOT NULL")),
        Index(None, "company_id", "chat_id", postgresql_where=text("chat_id IS NOT NULL")),
        Index(None, "company_id", "compact_name"),
        build_search_index(),
        build_trash_index(),
    )


class OptOut(Base):
    """A STOP. It belongs to an address, so it outlasts and overrides every record with that address."""

    __tablename__ = "opt_outs"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    channel: Mapped[Channel] = mapped_column(primary_key=True)
    address: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[dt.datetime]


class Customer(Contact):
    __tablename__ = "customers"
    __table_args__ = (
        *build_contact_constraints(),
        Index(None, "company_id", "updated_at", "id"),
        Index(None, "company_id", "created_by_id"),
        Index(None, "company_id", "birthday_key", postgresql_where=text("birthday_key IS NOT NULL")),
        build_summary_index("ix_customers_count", [], []),
        build_summary_index("ix_customers_tagged", [], [], "cardinality(tags) > 0"),
        Index(None, "tags", postgresql_using="gin"),
    )

    gstin: Mapped[str | None]
    state_code: Mapped[str]
    address: Mapped[str | None]
    city: Mapped[str | None]
    dob: Mapped[dt.date | None]
    # 321 for 21 March.
    birthday_key: Mapped[int | None] = mapped_column(
        Computed("(date_part('month', dob) * 100 + date_part('day', dob))::integer", persisted=True), deferred=True
    )
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text, dimensions=1))
    compact_name: Mapped[str] = build_compact_name_column()
    # Holds back an imported customer's birthday wishes until the import's reminders are started.
    wishes_paused: Mapped[bool] = mapped_column(default=False, server_default=text("false"))
    search_text: Mapped[str] = mapped_column(
        Computed(f"lower({CONTACT_SEARCH_SQL} || ' ' || coalesce(gstin, ''))", persisted=True), deferred=True
    )
