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


def get_text(fields: Mapping[str, Any], name: str) -> str:
    """Providers send numbers for ids and phones, and null for what is absent."""
    value = fields.get(name)
    return str(value).replace("\x00", "").strip() if isinstance(value, str | int) else ""


def find_valid_address(normalize: Callable[[str], str], candidates: Sequence[str]) -> str | None:
    for candidate in candidates:
        with suppress(ValueError):
            return normalize(candidate)
    return None


def build_enquiry(name: str, phones: Sequence[str], email: str, note_lines: Sequence[str]) -> Enquiry:
    """One valid address is enough. An invalid one goes into the note, where a person can still read it."""
    valid_phone = find_valid_address(normalize_phone, phones)
    valid_email = find_valid_address(normalize_email, [email])
    address = valid_phone or valid_email
    if address is None:
        raise CaptureError(CaptureErrorCode.CONTACT_MISSING)
    lines = [*note_lines, *([] if valid_phone else phones), "" if valid_email else email]
    note = "\n".join(filter(None, lines))[:MAX_NOTE_LENGTH]
    return Enquiry((name or address)[:MAX_NAME_LENGTH], valid_phone, valid_email, note or None)


def parse_indiamart_fields(payload: str) -> dict[str, Any]:
    response = parse_fields(payload).get("RESPONSE")
    if not isinstance(response, dict):
        raise CaptureError(CaptureErrorCode.UNREADABLE)
    return response


def parse_justdial_fields(payload: str) -> dict[str, Any]:
    fields = parse_fields(payload)
    is_do_not_call = get_text(fields, "dncmobile") == "1"
    return fields | {"dncmobile": "This number is on the Do Not Call list." if is_do_not_call else ""}


class PayloadFormat(NamedTuple):
    """The names of a provider's fields."""

    parse_payload: Callable[[str], dict[str, Any]]
    external_id: str
    name: str
    phones: list[str]
    email: str
    note_lines: list[str]


PAYLOAD_FORMATS = {
    CaptureKind.INDIAMART: PayloadFormat(
        parse_indiamart_fields,
        external_id="UNIQUE_QUERY_ID",
        name="SENDER_NAME",
        phones=["SENDER_MOBILE"],
        email="SENDER_EMAIL",
        note_lines=["QUERY_PRODUCT_NAME", "QUERY_MESSAGE", "SENDER_COMPANY", "SENDER_CITY"],
    ),
    CaptureKind.JUSTDIAL: PayloadFormat(
        parse_justdial_fields,
        external_id="leadid",
        name="name",
        phones=["mobile", "phone"],
        email="email",
        note_lines=["dncmobile", "category", "city"],
    ),
    CaptureKind.WEBHOOK: PayloadFormat(
        parse_fields, external_id="externalId", name="name", phones=["phone"], email="email", note_lines=["note"]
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
        get_text(fields, payload_format.email),
        [get_text(fields, name) for name in payload_format.note_lines],
    )
