"""Facebook and Instagram lead ads. The webhook names a lead, and the Graph API has its answers."""

import hmac
import re
from typing import Annotated

import httpx2
from pydantic import BaseModel, Field, ValidationError

from triveni.core.settings import Settings
from triveni.gateways.signed_http import RETRYABLE_CLIENT_STATUSES, sign_body
from triveni.lead_capture.credentials import decrypt_credential, derive_verify_token
from triveni.lead_capture.deliveries import decode_payload
from triveni.lead_capture.models import CaptureErrorCode, CaptureSource
from triveni.lead_capture.payloads import CaptureError, Enquiry, build_enquiry, clean_text
from triveni.leads.models import LeadSource

GRAPH_TIMEOUT_SECONDS = 10
# The Graph API reports a rate limit with status 400 or 403 and one of these codes.
RATE_LIMIT_CODES = {4, 17, 32, 341, 613}
# A question's key depends on the form's author and language: `phone_number`, `phone`, `work_phone_number`.
NAME_QUESTION_PATTERN = re.compile(r"(?:full_|your_)?name|(?:पूरा_)?नाम")
PHONE_QUESTION_PATTERN = re.compile(
    r"(?:\w+_)?(?:phone|mobile|whatsapp|contact|फ़ोन|मोबाइल)_(?:number|no|नंबर)\W*|phone|mobile"
)
EMAIL_QUESTION_PATTERN = re.compile(r"(?:work_)?email(?:_address|_id)?|ईमेल")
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


class GraphError(BaseModel):
    code: int
    is_transient: bool = False


class GraphErrorResponse(BaseModel):
    error: GraphError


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


def is_temporary_failure(response: httpx2.Response) -> bool:
    if not response.is_client_error or response.status_code in RETRYABLE_CLIENT_STATUSES:
        return True
    try:
        error = GraphErrorResponse.model_validate_json(response.content).error
    except ValidationError:
        return False
    return error.is_transient or error.code in RATE_LIMIT_CODES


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
    if response.is_success:
        return decode_payload(response.content)
    raise CaptureError(
        CaptureErrorCode.FETCH_FAILED if is_temporary_failure(response) else CaptureErrorCode.TOKEN_REFUSED
    )


def pop_answers(answers: dict[str, str], question_pattern: re.Pattern[str]) -> list[str]:
    return [answers.pop(question) for question in list(answers) if question_pattern.fullmatch(question)]


def parse_graph_lead(payload: str) -> Enquiry:
    try:
        lead = GraphLead.model_validate_json(payload)
    except ValidationError:
        raise CaptureError(CaptureErrorCode.UNREADABLE) from None
    answers = {
        clean_text(answer.name).lower().replace(" ", "_"): clean_text(", ".join(answer.values))
        for answer in lead.field_data
        if answer.values
    }
    joined_name = f"{answers.pop('first_name', '')} {answers.pop('last_name', '')}".strip()
    name = next(iter(pop_answers(answers, NAME_QUESTION_PATTERN)), joined_name)
    phones = pop_answers(answers, PHONE_QUESTION_PATTERN)
    emails = pop_answers(answers, EMAIL_QUESTION_PATTERN)
    note_lines = [f"{question.replace('_', ' ')}: {answer}" for question, answer in answers.items()]
    enquiry = build_enquiry(name, phones, emails, note_lines)
    enquiry.source = LeadSource.INSTAGRAM if lead.platform in INSTAGRAM_PLATFORMS else LeadSource.FACEBOOK
    return enquiry
