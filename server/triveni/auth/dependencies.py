from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from triveni.auth.models import User
from triveni.auth.sessions import get_session_user
from triveni.auth.tokens import AccessClaims, decode_access_token
from triveni.core.errors import ErrorCode, UnauthorizedError
from triveni.runtime.dependencies import ContextDep, RuntimeDep

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def read_access_claims(runtime: RuntimeDep, bearer: BearerDep) -> AccessClaims:
    if bearer is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "Authorization header has no Bearer token")
    return decode_access_token(runtime.settings, bearer.credentials, runtime.gateways.clock.get_current_time())


ClaimsDep = Annotated[AccessClaims, Depends(read_access_claims)]


def get_current_user(claims: ClaimsDep, context: ContextDep) -> User:
    return get_session_user(context, claims)


UserDep = Annotated[User, Depends(get_current_user)]


def limit_client_address(request: Request, runtime: RuntimeDep) -> None:
    client_address = request.client.host if request.client else "unknown"
    runtime.rate_limiter.count_attempt(runtime.settings.auth_limit_per_address, f"address:{client_address}")


AddressRateLimit = Depends(limit_client_address)
