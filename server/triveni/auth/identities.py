"""What a verified email address or phone number does to an account."""

from sqlalchemy import select

from triveni.auth.models import User
from triveni.auth.passwords import set_password
from triveni.auth.schemas import OtpLoginRequest
from triveni.auth.sessions import revoke_sessions
from triveni.core.addresses import is_email
from triveni.core.context import Context
from triveni.core.errors import ConflictError, ErrorCode


def lock_identifier_owner(context: Context, identifier: str) -> User | None:
    context.acquire_lock(f"identifier:{identifier}")
    column = User.email if is_email(identifier) else User.phone
    return context.session.scalar(select(User).where(column == identifier).with_for_update(key_share=True))


def set_verified_identifier(user: User, identifier: str) -> None:
    if is_email(identifier):
        user.email = identifier
        user.is_email_verified = True
    else:
        user.phone = identifier


def reclaim_account(context: Context, user: User) -> None:
    """Remove every credential of whoever registered the address, who may not have been its owner."""
    user.password_hash = None
    user.phone = None
    user.needs_new_password = True
    revoke_sessions(context, user)


def resolve_verified_user(context: Context, payload: OtpLoginRequest) -> User:
    """Return the account of an identifier that was verified outside any session, creating it if needed."""
    user = lock_identifier_owner(context, payload.identifier)
    if user is None:
        user = User(name=payload.name or "", created_at=context.now)
        context.session.add(user)
    elif is_email(payload.identifier) and not user.is_email_verified:
        reclaim_account(context, user)
    set_verified_identifier(user, payload.identifier)
    context.session.flush()
    if payload.new_password:
        set_password(user, payload.new_password)
        revoke_sessions(context, user)
    return user


def attach_identifier(context: Context, user: User, identifier: str) -> None:
    """Give `user` an identifier that was verified inside their own session."""
    owner = lock_identifier_owner(context, identifier)
    if owner is not None and owner.id != user.id:
        raise ConflictError(ErrorCode.IDENTIFIER_TAKEN, f"identifier={identifier} belongs to another account")
    set_verified_identifier(user, identifier)


def erase_user(context: Context, user: User) -> None:
    """The row stays, because the records that the user created refer to it."""
    user.name = "Former member"
    user.email = user.phone = user.password_hash = None
    revoke_sessions(context, user)
