import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from triveni.companies.models import Role
from triveni.core.database import CompanyRecord


class Invitation(CompanyRecord):
    __tablename__ = "invitations"
    __table_args__ = (Index(None, "company_id", "created_at", "id"),)

    code_hash: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    # Where the invitation is delivered. Only the code redeems it.
    email: Mapped[str | None]
    phone: Mapped[str | None]
    # Revoking an invitation expires it at once.
    expires_at: Mapped[dt.datetime]
    accepted_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
