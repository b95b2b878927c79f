from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, column_property, mapped_column

from triveni.auth.models import User
from triveni.core.database import CompanyRecord
from triveni.insurance.models import select_related_value
from triveni.records.models import RecordType


class CallOutcome(StrEnum):
    INTERESTED = auto()
    WILL_RENEW = auto()
    WILL_PAY = auto()
    SPOKE = auto()
    CALL_BACK = auto()
    NO_ANSWER = auto()
    NOT_INTERESTED = auto()
    WRONG_NUMBER = auto()


class Note(CompanyRecord):
    """A note on a record, a ticket's comment or, with `call_outcome`, a logged call."""

    __tablename__ = "notes"
    __table_args__ = (
        CheckConstraint("num_nonnulls(body, call_outcome) > 0", name="content"),
        Index(None, "record_id", "created_at", "id"),
    )

    record_type: Mapped[RecordType]
    record_id: Mapped[UUID]
    body: Mapped[str | None]
    call_outcome: Mapped[CallOutcome | None]
    # Declared again so that `author_name` can refer to it.
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

    author_name: Mapped[str] = column_property(select_related_value(User.name, created_by_id))
