from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import JSONResponse, PlainTextResponse

from triveni.companies.context import CompanyContext
from triveni.core.body_limit import check_body_size
from triveni.core.errors import ErrorCode, ForbiddenError, NotFoundError
from triveni.lead_capture.deliveries import decode_payload, find_open_source, store_delivery
from triveni.lead_capture.meta import has_valid_signature, is_valid_handshake, list_leadgen_ids
from triveni.lead_capture.models import CaptureErrorCode, CaptureKind, CaptureSource
from triveni.lead_capture.payloads import find_external_id
from triveni.runtime.dependencies import ContextDep

MAX_PAYLOAD_BYTES = 64 * 1024

router = APIRouter(include_in_schema=False)


async def read_payload(request: Request) -> bytes:
    """Return the body or, without one, the query string, in which JustDial may send its fields."""
    body = b""
    async for chunk in request.stream():
        body += chunk
        check_body_size(len(body), MAX_PAYLOAD_BYTES)
    return body or request.url.query.encode()


# List this before `ContextDep`, so that a slow sender holds no database connection.
PayloadDep = Annotated[bytes, Depends(read_payload)]


def answer_meta_handshake(context: CompanyContext, source: CaptureSource, request: Request) -> Response:
    if not is_valid_handshake(context.settings, source, request.query_params.get("hub.verify_token", "")):
        raise ForbiddenError(ErrorCode.INVALID_TOKEN, "hub.verify_token is not this source's verifyToken")
    return PlainTextResponse(
        request.query_params.get("hub.challenge", ""), headers={"X-Content-Type-Options": "nosniff"}
    )


def receive_meta_notification(context: CompanyContext, source: CaptureSource, body: bytes, signature: str) -> Response:
    payload = decode_payload(body)
    if not has_valid_signature(context.settings, source, body, signature):
        store_delivery(context, source, payload, error_code=CaptureErrorCode.SIGNATURE_INVALID)
        # Raising would roll back the delivery, which is how the admin learns that the app secret is wrong.
        message = "X-Hub-Signature-256 does not match the source's app secret"
        return JSONResponse({"code": ErrorCode.INVALID_SIGNATURE, "message": message}, 401)
    leadgen_ids = list_leadgen_ids(payload)
    for leadgen_id in leadgen_ids:
        store_delivery(context, source, payload, leadgen_id)
    if not leadgen_ids:
        store_delivery(context, source, payload, error_code=CaptureErrorCode.UNREADABLE)
    return PlainTextResponse("RECEIVED")


@router.api_route("/hooks/leads/{token}", methods=["GET", "POST"])
def receive_lead(token: str, request: Request, body: PayloadDep, context: ContextDep) -> Response:
    match = find_open_source(context, token)
    if match is None or match[1].kind == CaptureKind.WEB_FORM:
        raise NotFoundError("no enabled lead source has this URL")
    company_context, source = match
    if source.kind == CaptureKind.META and request.method == "GET":
        return answer_meta_handshake(company_context, source, request)
    if source.kind == CaptureKind.META:
        return receive_meta_notification(company_context, source, body, request.headers.get("X-Hub-Signature-256", ""))
    # An empty request is a provider checking the URL.
    if payload := decode_payload(body):
        store_delivery(company_context, source, payload, find_external_id(source.kind, payload))
    return PlainTextResponse("RECEIVED", headers={"Cache-Control": "no-store"})
