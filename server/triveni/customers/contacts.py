"""Rules that apply to leads and customers alike."""

from collections.abc import Iterable

from triveni.companies.context import CompanyContext
from triveni.core.channels import Channel
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.records import Change, apply_changes
from triveni.customers.models import Contact
from triveni.customers.schemas import ContactFields

CONTACT_FIELD_NAMES = set(ContactFields.model_fields)


def check_reachable(contact: Contact) -> None:
    if not (contact.phone or contact.email):
        raise InvalidInputError({"phone": FieldErrorCode.CONTACT_REQUIRED}, "phone or email is required")


def set_consent(context: CompanyContext, contact: Contact, channels: Iterable[Channel]) -> None:
    """Make `channels` the consented ones. A channel that stays keeps its original record."""
    existing_consents = contact.consents or {}
    new_consent = {"granted_at": context.now.isoformat(), "source": "form", "recorded_by_id": str(context.user_id)}
    contact.consents = {channel.value: existing_consents.get(channel, new_consent) for channel in channels}


def initialize_contact(context: CompanyContext, contact: Contact, payload: ContactFields) -> None:
    contact.phone = payload.phone
    contact.email = payload.email
    contact.note = payload.note
    check_reachable(contact)
    set_consent(context, contact, payload.consent_channels)


def update_contact(context: CompanyContext, contact: Contact, payload: ContactFields) -> dict[str, Change]:
    changes = apply_changes(contact, payload.model_dump(include={"phone", "email", "note"}, exclude_unset=True))
    check_reachable(contact)
    old_channels = contact.consent_channels
    if "consent_channels" in payload.model_fields_set and set(payload.consent_channels) != set(old_channels):
        set_consent(context, contact, payload.consent_channels)
        changes["consent_channels"] = Change(old_channels, contact.consent_channels)
    return changes
