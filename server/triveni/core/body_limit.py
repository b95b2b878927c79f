from fastapi import HTTPException
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from triveni.core.uploads import MAX_UPLOAD_BYTES

MAX_JSON_BYTES = 1024 * 1024
# The allowance covers the part headers and the other form fields.
MAX_MULTIPART_BYTES = MAX_UPLOAD_BYTES + 64 * 1024


class BodyLimitMiddleware:
    """Refuses an oversized body from its Content-Length or, without one, as soon as the limit is passed."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        max_bytes = MAX_MULTIPART_BYTES if is_multipart else MAX_JSON_BYTES
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(declared_bytes, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def check_body_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        # FastAPI reports any other exception raised while it reads the body as a 400.
        raise HTTPException(413, f"request body exceeds max_bytes={max_bytes}")
