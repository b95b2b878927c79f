import datetime as dt
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from triveni.companies.models import Role
from triveni.core.database import CompanyRecord

EXPORT_LIFETIME = dt.timedelta(hours=24)
EXPORT_KEY_PREFIX = "exports/"
XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


class ExportKind(StrEnum):
    LEADS = auto()
    CUSTOMERS = auto()
    POLICIES = auto()
    RENEWALS = auto()
    PREMIUMS_DUE = auto()
    CLAIMS = auto()
    ASSETS = auto()
    CHALLANS = auto()
    INVOICES = auto()
    QUOTES = auto()
    PAYMENTS = auto()
    EXPENSES = auto()
    TASKS = auto()
    TICKETS = auto()
    REPORT_RECORDS = auto()
    COMPANY = auto()


class ExportStatus(StrEnum):
    PENDING = auto()
    READY = auto()
    FAILED = auto()


class Export(CompanyRecord):
    __tablename__ = "exports"
    __table_args__ = (Index(None, "company_id", "created_by_id", "created_at"),)

    kind: Mapped[ExportKind]
    # The requester's role at the time. The file holds what that role can see.
    role: Mapped[Role]
    query: Mapped[dict[str, Any]] = mapped_column(JSONB)
    labels: Mapped[dict[str, Any]] = mapped_column(JSONB)
    file_name: Mapped[str]
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING)
    row_count: Mapped[int | None]
    byte_count: Mapped[int | None] = mapped_column(BigInteger)

    @property
    def storage_key(self) -> str:
        return f"{EXPORT_KEY_PREFIX}{self.company_id}/{self.id}"

    @property
    def content_type(self) -> str:
        return "application/zip" if self.kind == ExportKind.COMPANY else XLSX_TYPE
