import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from triveni.core.database import Base


class AppliedMutation(Base):
    """Written in the mutation's own transaction and never purged: a phone may replay after any delay."""

    __tablename__ = "applied_mutations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[int]
    applied_at: Mapped[dt.datetime]
