"""Socket tokens are short-lived and single-use, because a URL can end up in a proxy's log."""

import datetime as dt
from uuid import UUID, uuid4

import jwt

from triveni.auth.tokens import ALGORITHM, AccessClaims, decode_token, load_signing_key
from triveni.core.context import Context
from triveni.core.errors import ErrorCode, UnauthorizedError
from triveni.runtime.resources import Runtime

SOCKET_TOKEN_LIFETIME = dt.timedelta(seconds=60)


def issue_socket_token(context: Context, claims: AccessClaims) -> str:
    token_claims = {
        "aud": "socket",
        "jti": uuid4().hex,
        "sub": str(claims.user_id),
        "sid": str(claims.device_session_id),
        "exp": context.now + SOCKET_TOKEN_LIFETIME,
    }
    return jwt.encode(token_claims, load_signing_key(context.settings.secret_key), ALGORITHM)


def redeem_socket_token(runtime: Runtime, token: str) -> AccessClaims:
    claims = decode_token(runtime.settings.secret_key, token, "socket")
    is_expired = claims["exp"] <= runtime.gateways.clock.get_current_time().timestamp()
    redeemed_key = f"{runtime.settings.redis_key_prefix}:socket_tokens:{claims['jti']}"
    if is_expired or not runtime.redis.set(redeemed_key, 1, nx=True, ex=SOCKET_TOKEN_LIFETIME):
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "socket token has expired or was already used")
    return AccessClaims(UUID(claims["sub"]), UUID(claims["sid"]))
