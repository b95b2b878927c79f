from starlette.datastructures import Headers

from fake_server.state import find_token_account
from triveni.core.error_responses import build_error_response
from triveni.core.errors import ApiError, ErrorCode

CODE_BY_STATUS = {
    401: ErrorCode.INVALID_TOKEN,
    403: ErrorCode.PERMISSION_DENIED,
    404: ErrorCode.NOT_FOUND,
    409: ErrorCode.ID_CONFLICT,
    413: ErrorCode.BODY_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
}


def build_fault_error(fault):
    error = ApiError(fault.status, CODE_BY_STATUS.get(fault.status, ErrorCode.INTERNAL_ERROR), "scripted fault")
    if fault.retry_after:
        error.headers = {"Retry-After": str(fault.retry_after)}
    return error


async def discard_message(message):
    pass


async def break_connection(send):
    """Start a response and never finish it, which makes uvicorn close the socket."""
    await send({"type": "http.response.start", "status": 200, "headers": [(b"content-length", b"1")]})


class FaultMiddleware:
    def __init__(self, app):
        self.app = app

    async def __call__(self, scope, receive, send):
        fault = None
        if scope["type"] == "http" and (account := find_token_account(Headers(scope=scope).get("authorization", ""))):
            account.log.paths.append(scope["path"])
            fault = scope["fault"] = account.pop_fault(scope["path"])

        match fault and fault.kind:
            case "status":
                await build_error_response(build_fault_error(fault))(scope, receive, send)
            case "lose_request":
                await break_connection(send)
            case "lose_response":
                await self.app(scope, receive, discard_message)
                await break_connection(send)
            case "hang":
                while (await receive())["type"] != "http.disconnect":
                    pass
            case _:
                await self.app(scope, receive, send)
