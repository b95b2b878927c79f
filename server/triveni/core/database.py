import datetime as dt
import enum
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    MetaData,
    Numeric,
    Text,
    text,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

RESTORE_PERIOD = dt.timedelta(days=30)


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            Decimal: Numeric(16, 2),
            dt.datetime: DateTime(timezone=True),
            # Stored as text, so that a new member needs no migration.
            enum.StrEnum: Enum(enum.StrEnum, native_enum=False, length=40, values_callable=list_enum_values),
        },
    )


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[dt.datetime]


class CompanyRecord(Record):
    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), sort_order=-1)
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class DeletableRecord(CompanyRecord):
    """A record that is hidden when deleted, can be restored for `RESTORE_PERIOD` and is then purged."""

    __abstract__ = True

    deleted_at: Mapped[dt.datetime | None]

    @classmethod
    def match_deleted(cls, deleted: bool) -> ColumnElement[bool]:
        return cls.deleted_at.is_not(None) if deleted else cls.deleted_at.is_(None)


def build_trash_index() -> Index:
    return Index(None, "company_id", "deleted_at", postgresql_where=text("deleted_at IS NOT NULL"))


def build_summary_index(name: str, key_names: list[str], value_names: list[str], condition: str = "true") -> Index:
    """Return an index from which the undeleted rows can be counted and summed without reading the table."""
    where = text(f"deleted_at IS NULL AND {condition}")
    return Index(name, "company_id", *key_names, postgresql_include=value_names, postgresql_where=where)


def build_company_foreign_key(column_name: str, table_name: str, ondelete: str | None = None) -> ForeignKeyConstraint:
    """Return a foreign key that includes `company_id`, so that it cannot refer to another company's row."""
    return ForeignKeyConstraint(
        [column_name, "company_id"], [f"{table_name}.id", f"{table_name}.company_id"], ondelete=ondelete
    )
