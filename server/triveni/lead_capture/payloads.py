"""Reads each provider's payload. The functions are pure."""

from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from typing import Any, NamedTuple
from urllib.parse import parse_qsl

from pydantic_core import from_json

from triveni.core.addresses import normalize_email, normalize_phone
from triveni.core.signing import hash_text
from triveni.lead_capture.models import CaptureErrorCode, CaptureKind
from triveni.leads.models import LeadSource

MAX_NAME_LENGTH = 200
MAX_NOTE_LENGTH = 2000


class CaptureError(Exception):
    def __init__(self, code: CaptureErrorCode) -> None:
        super().__init__(f"delivery failed with code={code}")
        self.code = code


@dataclass
class Enquiry:
    name: str
    phone: str | None
    email: str | None
    note: str | None
    # Overrides the `source` of the `CaptureSource`.
    source: LeadSource | None = None
    custom: dict[str, str] = field(default_factory=dict)
    has_consent: bool = False


def parse_fields(payload: str) -> dict[str, Any]:
    """Read a JSON object, or the `name=value` pairs of a form or query string."""
    try:
        fields = from_json(payload) if payload.lstrip().startswith("{") else dict(parse_qsl(payload))
    except ValueError:
        fields = None
    if not fields:
        raise CaptureError(CaptureErrorCode.UNREADABLE)
    return fields


def clean_text(text: str) -> str:
    # PostgreSQL cannot store the NUL character, which JSON can escape.
    return text.replace("\x00", "").strip()


def get_text(fields: Mapping[str, Any], name: str) -> str:
    """Providers send numbers for ids and phones, and null for what is absent."""
    value = fields.get(name)
    return clean_text(str(value)) if isinstance(value, str | int) else ""


def choose_address(normalize: Callable[[str], str], candidates: Sequence[str]) -> tuple[str | None, list[str]]:
    """Return the first valid candidate in its stored form, and the other candidates as they were sent."""
    for candidate in candidates:
        with suppress(ValueError):
            return normalize(candidate), [other for other in candidates if other != candidate]
    return None, list(candidates)


def build_enquiry(name: str, phones: Sequence[str], emails: Sequence[str], note_lines: Sequence[str]) -> Enquiry:
    """One valid address is enough. Further and invalid ones go into the note, where a person can still read them."""
    phone, other_phones = choose_address(normalize_phone, phones)
    email, other_emails = choose_address(normalize_email, emails)
    address = phone or email
    if address is None:
        raise CaptureError(CaptureErrorCode.CONTACT_MISSING)
    note = "\n".join(filter(None, [*note_lines, *other_phones, *other_emails]))[:MAX_NOTE_LENGTH]
    return Enquiry((name or address)[:MAX_NAME_LENGTH], phone, email, note or None)


def parse_indiamart_fields(payload: str) -> dict[str, Any]:
    response = parse_fields(payload).get("RESPONSE")
    if not isinstance(response, dict):
        raise CaptureError(CaptureErrorCode.UNREADABLE)
    return response | {"QUERY_MESSAGE": get_text(response, "QUERY_MESSAGE").replace("<br>", "\n")}


def parse_justdial_fields(payload: str) -> dict[str, Any]:
    fields = parse_fields(payload)
    for name in ("mobile", "phone"):
        number = get_text(fields, name)
        is_do_not_call = number and get_text(fields, f"dnc{name}") == "1"
        fields[f"dnc{name}"] = f"{number} is on the Do Not Call list." if is_do_not_call else ""
    return fields


class PayloadFormat(NamedTuple):
    """The names of a provider's fields."""

    parse_payload: Callable[[str], dict[str, Any]]
    external_id: str
    name: str
    phones: list[str]
    emails: list[str]
    note_lines: list[str]


PAYLOAD_FORMATS = {
    CaptureKind.INDIAMART: PayloadFormat(
        parse_indiamart_fields,
        external_id="UNIQUE_QUERY_ID",
        name="SENDER_NAME",
        phones=["SENDER_MOBILE", "SENDER_MOBILE_ALT", "SENDER_PHONE", "SENDER_PHONE_ALT"],
        emails=["SENDER_EMAIL", "SENDER_EMAIL_ALT"],
        note_lines=["QUERY_PRODUCT_NAME", "QUERY_MESSAGE", "SENDER_COMPANY", "SENDER_CITY"],
    ),
    CaptureKind.JUSTDIAL: PayloadFormat(
        parse_justdial_fields,
        external_id="leadid",
        name="name",
        phones=["mobile", "phone"],
        emails=["email"],
        note_lines=["dncmobile", "dncphone", "category", "area", "city"],
    ),
    CaptureKind.WEBHOOK: PayloadFormat(
        parse_fields, external_id="externalId", name="name", phones=["phone"], emails=["email"], note_lines=["note"]
    ),
}


def find_external_id(kind: CaptureKind, payload: str) -> str | None:
    payload_format = PAYLOAD_FORMATS[kind]
    try:
        external_id = get_text(payload_format.parse_payload(payload), payload_format.external_id)
    except CaptureError:
        return None
    # An index entry has a size limit.
    return hash_text(external_id) if len(external_id) > MAX_NAME_LENGTH else external_id or None


def parse_enquiry(kind: CaptureKind, payload: str) -> Enquiry:
    payload_format = PAYLOAD_FORMATS[kind]
    fields = payload_format.parse_payload(payload)
    return build_enquiry(
        get_text(fields, payload_format.name),
        [get_text(fields, name) for name in payload_format.phones],
        [get_text(fields, name) for name in payload_format.emails],
        [get_text(fields, name) for name in payload_format.note_lines],
    )
