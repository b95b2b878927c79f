"""Access and refresh tokens. Both are JWTs; their audiences keep one from being used as the other."""

import datetime as dt
from collections.abc import Mapping
from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

import jwt
from pydantic import SecretStr

from triveni.auth.models import DeviceSession
from triveni.core.errors import ErrorCode, UnauthorizedError
from triveni.core.settings import Settings

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = dt.timedelta(minutes=15)


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    device_session_id: UUID


@dataclass(frozen=True)
class RefreshClaims:
    device_session_id: UUID
    generation: int


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_access_token(settings: Settings, device_session: DeviceSession, now: dt.datetime) -> str:
    claims = {
        "aud": "access",
        "sub": str(device_session.user_id),
        "sid": str(device_session.id),
        "exp": now + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(settings.secret_key), ALGORITHM)


def encode_refresh_token(settings: Settings, device_session: DeviceSession) -> str:
    """The token depends only on the session and its generation, so it can be returned again without being stored."""
    claims = {"aud": "refresh", "sid": str(device_session.id), "generation": device_session.generation}
    return jwt.encode(claims, load_signing_key(settings.secret_key), ALGORITHM)


# A client presents the same token on every request. Expiry and revocation are checked outside the cache.
@lru_cache(maxsize=4096)
def decode_token(secret_key: SecretStr, token: str, audience: str) -> Mapping[str, Any]:
    try:
        # PyJWT would compare `exp` with the system time; the caller compares it with the server's clock.
        return jwt.decode(
            token, load_signing_key(secret_key), [ALGORITHM], audience=audience, options={"verify_exp": False}
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, f"{audience} token is invalid") from None


def decode_access_token(settings: Settings, token: str, now: dt.datetime) -> AccessClaims:
    claims = decode_token(settings.secret_key, token, "access")
    if claims["exp"] <= now.timestamp():
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "access token has expired")
    return AccessClaims(UUID(claims["sub"]), UUID(claims["sid"]))


def decode_refresh_token(settings: Settings, token: str) -> RefreshClaims:
    claims = decode_token(settings.secret_key, token, "refresh")
    return RefreshClaims(UUID(claims["sid"]), claims["generation"])
