from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from triveni.core.addresses import Email, Identifier
from triveni.core.schemas import Name, Schema, constrain_text

Language = Literal["en", "hi"]
Password = Annotated[str, StringConstraints(max_length=256)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=256)]


class SignupRequest(Schema):
    name: Name
    email: Email
    password: NewPassword


class LoginRequest(Schema):
    email: Email
    password: Password


class OtpRequest(Schema):
    identifier: Identifier
    language: Language = "en"


class OtpProof(Schema):
    identifier: Identifier
    code: Annotated[str, constrain_text(12)]


class OtpLoginRequest(OtpProof):
    name: Name | None = None
    new_password: NewPassword | None = None


class RefreshRequest(Schema):
    refresh_token: Annotated[str, constrain_text(1000)]


class PasswordChange(Schema):
    current_password: Password | None = None
    new_password: NewPassword


class ProfileUpdate(Schema):
    name: Name


class UserRead(Schema):
    id: UUID
    name: str
    email: str | None
    is_email_verified: bool
    phone: str | None
    has_password: bool
    needs_new_password: bool


class SessionRead(Schema):
    access_token: str
    refresh_token: str
    user: UserRead
