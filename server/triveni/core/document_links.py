"""Public links to documents. A token is the record's id and a signature, so building one stores nothing."""

import base64
from uuid import UUID

from triveni.core.settings import Settings
from triveni.core.signing import derive_secret

ID_BYTE_COUNT = 16
# The Base64 of 32 bytes never ends in `-` or `_`, which messaging apps would leave out of the link.
SIGNATURE_BYTE_COUNT = 16


def build_link_token(settings: Settings, record_id: UUID, link_version: int) -> str:
    signature = derive_secret(settings, "document_link", f"{record_id}:{link_version}")
    return base64.urlsafe_b64encode(record_id.bytes + signature[:SIGNATURE_BYTE_COUNT]).decode().rstrip("=")


def build_document_url(settings: Settings, record_id: UUID, link_version: int) -> str:
    return settings.build_public_url(f"/d/{build_link_token(settings, record_id, link_version)}")


def parse_record_id(token: str) -> UUID | None:
    """The signature is not checked here."""
    try:
        return UUID(bytes=base64.urlsafe_b64decode(f"{token}=")[:ID_BYTE_COUNT])
    except ValueError:
        return None
