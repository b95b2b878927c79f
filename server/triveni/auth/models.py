import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from triveni.core.database import Record


class User(Record):
    __tablename__ = "users"

    # Empty after a sign-up by OTP, until the user enters it.
    name: Mapped[str]
    email: Mapped[str | None] = mapped_column(unique=True)
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    # Stored only after its owner has verified it.
    phone: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    needs_new_password: Mapped[bool] = mapped_column(default=False)

    @property
    def is_erased(self) -> bool:
        return self.email is None and self.phone is None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class DeviceSession(Record):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "device_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The number of times that the refresh token has rotated.
    generation: Mapped[int]
    expires_at: Mapped[dt.datetime]


class OtpChallenge(Record):
    __tablename__ = "otp_challenges"

    identifier: Mapped[str] = mapped_column(unique=True)
    # None until the delivery job generates the code.
    code_hash: Mapped[str | None]
    attempt_count: Mapped[int]
    expires_at: Mapped[dt.datetime]
