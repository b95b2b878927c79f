"""Starts, rotates and revokes device sessions."""

import datetime as dt
from uuid import UUID

from sqlalchemy import delete, select

from triveni.auth.models import DeviceSession, User
from triveni.auth.schemas import SessionRead, UserRead
from triveni.auth.tokens import AccessClaims, decode_refresh_token, encode_access_token, encode_refresh_token
from triveni.core.context import Context
from triveni.core.errors import ErrorCode, UnauthorizedError

SESSION_IDLE_TIMEOUT = dt.timedelta(days=90)


class RevokedSessionError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_TOKEN, "the token's session has expired or was revoked")


def build_session_response(context: Context, user: User, device_session: DeviceSession) -> SessionRead:
    return SessionRead(
        access_token=encode_access_token(context.settings, device_session, context.now),
        refresh_token=encode_refresh_token(context.settings, device_session),
        user=UserRead.model_validate(user),
    )


def start_session(context: Context, user: User) -> SessionRead:
    device_session = DeviceSession(
        user_id=user.id, generation=0, created_at=context.now, expires_at=context.now + SESSION_IDLE_TIMEOUT
    )
    context.session.add(device_session)
    context.session.flush()
    return build_session_response(context, user, device_session)


def rotate_session(context: Context, refresh_token: str) -> SessionRead | None:
    """Return None on a refusal. Raising would roll back the revocation of a session whose token was reused."""
    claims = decode_refresh_token(context.settings, refresh_token)
    device_session = context.session.get(DeviceSession, claims.device_session_id, with_for_update=True)
    if device_session is None:
        return None
    # The current token's parent is accepted because the response that replaced it may have been lost.
    is_reused = claims.generation < device_session.generation - 1
    if is_reused or device_session.expires_at <= context.now:
        context.session.delete(device_session)
        return None
    if claims.generation == device_session.generation:
        device_session.generation += 1
        device_session.expires_at = context.now + SESSION_IDLE_TIMEOUT
    return build_session_response(context, context.session.get_one(User, device_session.user_id), device_session)


def end_session(context: Context, refresh_token: str) -> None:
    claims = decode_refresh_token(context.settings, refresh_token)
    context.session.execute(delete(DeviceSession).where(DeviceSession.id == claims.device_session_id))


def revoke_sessions(context: Context, user: User, except_id: UUID | None = None) -> None:
    context.session.execute(
        delete(DeviceSession).where(DeviceSession.user_id == user.id, DeviceSession.id != except_id)
    )


def get_session_user(context: Context, claims: AccessClaims) -> User:
    user = context.session.scalar(select(User).join(DeviceSession).where(DeviceSession.id == claims.device_session_id))
    if user is None:
        raise RevokedSessionError
    return user
