from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Index, Text, UniqueConstraint, Uuid, select
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column

from triveni.auth.models import User
from triveni.core.database import Base, CompanyRecord, build_company_foreign_key
from triveni.core.errors import ErrorCode


class ImportEntity(StrEnum):
    CUSTOMERS = auto()
    LEADS = auto()
    POLICIES = auto()
    ASSETS = auto()
    RENTALS = auto()
    OPENING_INVOICES = auto()


class ImportStatus(StrEnum):
    PREVIEW = auto()
    RUNNING = auto()
    DONE = auto()
    FAILED = auto()


class ImportReminderStatus(StrEnum):
    HELD = auto()
    STARTED = auto()


class RowOutcome(StrEnum):
    CREATED = auto()
    SKIPPED = auto()
    REFUSED = auto()


class Import(CompanyRecord):
    """One sheet of one uploaded file."""

    __tablename__ = "imports"
    __table_args__ = (UniqueConstraint("id", "company_id"), Index(None, "company_id", "created_at", "id"))

    entity: Mapped[ImportEntity]
    status: Mapped[ImportStatus]
    file_name: Mapped[str]
    sheet_name: Mapped[str]
    other_sheet_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Kept only for a workbook with other sheets, so that they can be imported without another upload.
    workbook: Mapped[bytes | None] = mapped_column(deferred=True)
    has_workbook: Mapped[bool] = column_property(workbook.is_not(None))
    # One `schemas.ImportColumn` per column of the sheet.
    columns: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # Maps a field's key to the index of its column.
    mapping: Mapped[dict[str, int]] = mapped_column(JSONB)
    # A `schemas.ImportOptions`.
    options: Mapped[dict[str, Any]] = mapped_column(JSONB)

    row_count: Mapped[int]
    created_count: Mapped[int] = mapped_column(default=0)
    skipped_count: Mapped[int] = mapped_column(default=0)
    refused_count: Mapped[int] = mapped_column(default=0)
    new_customer_count: Mapped[int] = mapped_column(default=0)
    failure_code: Mapped[ErrorCode | None]
    # None if the import has created no record with a reminder.
    reminder_status: Mapped[ImportReminderStatus | None]
    # True once the sheet's cells have been deleted at the end of their retention period.
    is_purged: Mapped[bool] = mapped_column(default=False)


Import.created_by_name = column_property(select(User.name).where(User.id == Import.created_by_id).scalar_subquery())


class ImportBatch(Base):
    """The rows that one transaction imports."""

    __tablename__ = "import_batches"
    __table_args__ = (build_company_foreign_key("import_id", "imports", ondelete="CASCADE"),)

    import_id: Mapped[UUID] = mapped_column(primary_key=True)
    batch_index: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[UUID]
    # One `[row_number, cells]` pair per row. None once they have all been processed.
    pending_rows: Mapped[list[Any] | None] = mapped_column(JSONB(none_as_null=True))
    # True if `pending_rows` waits until the other batches have created their customers.
    is_deferred: Mapped[bool] = mapped_column(default=False)
    # The created policies, customers and leads whose reminders have not been started.
    held_record_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)


class UnimportedRow(Base):
    """A row that was refused or skipped."""

    __tablename__ = "unimported_rows"
    __table_args__ = (build_company_foreign_key("import_id", "imports", ondelete="CASCADE"),)

    import_id: Mapped[UUID] = mapped_column(primary_key=True)
    outcome: Mapped[RowOutcome] = mapped_column(primary_key=True)
    row_number: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[UUID]
    cells: Mapped[list[str]] = mapped_column(JSONB)
    # One `problems.RowProblem` per reason.
    problems: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
