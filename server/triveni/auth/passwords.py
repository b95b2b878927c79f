"""Sign-up, sign-in and password changes."""

from passlib.context import CryptContext
from sqlalchemy import select

from triveni.auth.models import User
from triveni.auth.schemas import LoginRequest, PasswordChange, SignupRequest
from triveni.auth.sessions import get_session_user, revoke_sessions
from triveni.auth.tokens import AccessClaims
from triveni.core.context import Context
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError, UnauthorizedError

# Plain bcrypt ignores everything after 72 bytes, which is 24 Devanagari characters.
password_hasher = CryptContext(schemes=["bcrypt_sha256"])


def set_password(user: User, password: str) -> None:
    user.password_hash = password_hasher.hash(password)
    user.needs_new_password = False


def register_user(context: Context, payload: SignupRequest) -> User:
    context.acquire_lock(f"identifier:{payload.email}")
    if context.session.scalar(select(User.id).where(User.email == payload.email)):
        raise ConflictError(ErrorCode.EMAIL_TAKEN, f"email={payload.email} already has an account")
    user = User(name=payload.name, email=payload.email, created_at=context.now)
    set_password(user, payload.password)
    context.session.add(user)
    context.session.flush()
    return user


def authenticate_user(context: Context, payload: LoginRequest) -> User:
    # The shared lock makes a concurrent password reset wait, so that it also revokes the session started here.
    user = context.session.scalar(select(User).where(User.email == payload.email).with_for_update(read=True))
    # With no hash, passlib verifies a dummy one, so the response time does not reveal whether the account exists.
    is_correct = password_hasher.verify(payload.password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return user


def check_current_password(user: User, current_password: str | None) -> None:
    if user.has_password and not password_hasher.verify(current_password or "", user.password_hash):
        raise InvalidInputError({"currentPassword": FieldErrorCode.PASSWORD_INCORRECT}, "currentPassword is incorrect")


def change_password(context: Context, claims: AccessClaims, payload: PasswordChange) -> User:
    user = get_session_user(context, claims)
    check_current_password(user, payload.current_password)
    set_password(user, payload.new_password)
    revoke_sessions(context, user, except_id=claims.device_session_id)
    return user
