from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer

from triveni.auth.models import User
from triveni.auth.sessions import get_session_user
from triveni.auth.tokens import AccessClaims, decode_access_token
from triveni.core.errors import ErrorCode, UnauthorizedError
from triveni.runtime.dependencies import ContextDep, RuntimeDep, get_runtime


class AccessTokenBearer(HTTPBearer):
    async def __call__(self, request: Request) -> AccessClaims:  # type: ignore[override]
        bearer = await super().__call__(request)
        if bearer is None:
            raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "Authorization header has no Bearer token")
        runtime = await get_runtime(request)
        return decode_access_token(runtime.settings, bearer.credentials, runtime.gateways.clock.get_current_time())


read_access_claims = AccessTokenBearer(scheme_name="HTTPBearer", auto_error=False)
ClaimsDep = Annotated[AccessClaims, Depends(read_access_claims)]


def get_current_user(claims: ClaimsDep, context: ContextDep) -> User:
    return get_session_user(context, claims)


UserDep = Annotated[User, Depends(get_current_user)]


def limit_client_address(request: Request, runtime: RuntimeDep) -> None:
    client_address = request.client.host if request.client else "unknown"
    runtime.rate_limiter.count_attempt(runtime.settings.auth_limit_per_address, f"address:{client_address}")


AddressRateLimit = Depends(limit_client_address)
