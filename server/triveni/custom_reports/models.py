from typing import Any

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from triveni.core.database import CompanyRecord


class SavedReport(CompanyRecord):
    """Holds a `ReportDefinition` and never a result, which each viewer computes with their own role."""

    __tablename__ = "saved_reports"
    __table_args__ = (Index(None, "company_id"),)

    name: Mapped[str]
    definition: Mapped[dict[str, Any]] = mapped_column(JSONB)
    is_shared: Mapped[bool]
