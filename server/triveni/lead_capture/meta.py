"""Facebook and Instagram lead ads. The webhook names a lead, and the Graph API has its answers."""

import hmac
from typing import Annotated

import httpx2
from pydantic import BaseModel, Field, ValidationError

from triveni.core.settings import Settings
from triveni.gateways.signed_http import RETRYABLE_CLIENT_STATUSES, sign_body
from triveni.lead_capture.credentials import decrypt_credential, derive_verify_token
from triveni.lead_capture.deliveries import decode_payload
from triveni.lead_capture.models import CaptureErrorCode, CaptureSource
from triveni.lead_capture.payloads import CaptureError, Enquiry, build_enquiry, get_text
from triveni.leads.models import LeadSource

GRAPH_TIMEOUT_SECONDS = 10
CONTACT_QUESTIONS = {"full_name", "first_name", "last_name", "phone_number", "email"}
INSTAGRAM_PLATFORMS = {"ig", "instagram"}


class ChangeValue(BaseModel):
    # Only digits, because the id becomes a URL path.
    leadgen_id: Annotated[str, Field(coerce_numbers_to_str=True, pattern=r"^[0-9]{1,40}$")] | None = None


class PageChange(BaseModel):
    value: ChangeValue


class PageEntry(BaseModel):
    changes: list[PageChange] = []


class PageNotification(BaseModel):
    entry: list[PageEntry]


class FormAnswer(BaseModel):
    name: str
    values: list[str] = []


class GraphLead(BaseModel):
    field_data: list[FormAnswer]
    platform: str | None = None


def is_valid_handshake(settings: Settings, source: CaptureSource, verify_token: str) -> bool:
    return hmac.compare_digest(verify_token.encode(), derive_verify_token(settings, source).encode())


def has_valid_signature(settings: Settings, source: CaptureSource, body: bytes, signature: str) -> bool:
    app_secret = decrypt_credential(settings, source.encrypted_app_secret)
    return app_secret is not None and hmac.compare_digest(signature.encode(), sign_body(app_secret, body).encode())


def list_leadgen_ids(payload: str) -> list[str]:
    try:
        notification = PageNotification.model_validate_json(payload)
    except ValidationError:
        return []
    values = [change.value for entry in notification.entry for change in entry.changes]
    return [value.leadgen_id for value in values if value.leadgen_id]


def fetch_graph_lead(settings: Settings, source: CaptureSource, leadgen_id: str) -> str:
    """Return the Graph API's response body."""
    if not settings.meta_graph_url:
        raise CaptureError(CaptureErrorCode.GRAPH_URL_MISSING)
    page_token = decrypt_credential(settings, source.encrypted_page_token)
    if page_token is None:
        raise CaptureError(CaptureErrorCode.TOKEN_REFUSED)
    try:
        response = httpx2.get(
            f"{settings.meta_graph_url.rstrip('/')}/{leadgen_id}",
            params={"fields": "field_data,platform"},
            headers={"Authorization": f"Bearer {page_token}"},
            timeout=GRAPH_TIMEOUT_SECONDS,
        )
    except httpx2.RequestError:
        raise CaptureError(CaptureErrorCode.FETCH_FAILED) from None
    if response.is_client_error and response.status_code not in RETRYABLE_CLIENT_STATUSES:
        raise CaptureError(CaptureErrorCode.TOKEN_REFUSED)
    if not response.is_success:
        raise CaptureError(CaptureErrorCode.FETCH_FAILED)
    return decode_payload(response.content)


def parse_graph_lead(payload: str) -> Enquiry:
    try:
        lead = GraphLead.model_validate_json(payload)
    except ValidationError:
        raise CaptureError(CaptureErrorCode.UNREADABLE) from None
    answers = {answer.name.lower(): ", ".join(answer.values) for answer in lead.field_data if answer.values}
    name = get_text(answers, "full_name") or f"{get_text(answers, 'first_name')} {get_text(answers, 'last_name')}"
    note_lines = [
        f"{question.replace('_', ' ')}: {answer}".replace("\x00", "")
        for question, answer in answers.items()
        if question not in CONTACT_QUESTIONS
    ]
    enquiry = build_enquiry(name.strip(), [get_text(answers, "phone_number")], get_text(answers, "email"), note_lines)
    enquiry.source = LeadSource.INSTAGRAM if lead.platform in INSTAGRAM_PLATFORMS else LeadSource.FACEBOOK
    return enquiry
