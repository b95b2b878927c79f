"""Rules that apply to leads and customers alike."""

from triveni.companies.context import CompanyContext
from triveni.core.channels import Channel
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.records import Change, apply_changes
from triveni.customers.consent import ConsentSource, grant_consent, renew_consent, withdraw_consent
from triveni.customers.models import Contact
from triveni.customers.schemas import ContactFields

CONTACT_FIELD_NAMES = set(ContactFields.model_fields)


def check_reachable(contact: Contact) -> None:
    if not (contact.phone or contact.email or contact.chat_id):
        raise InvalidInputError({"phone": FieldErrorCode.CONTACT_REQUIRED}, "phone or email is required")


def initialize_contact(
    context: CompanyContext,
    contact: Contact,
    payload: ContactFields,
    consent_source: ConsentSource = ConsentSource.FORM,
) -> None:
    """A new record's consent does not end a STOP: whoever enters or imports it cannot know that there was one."""
    contact.phone = payload.phone
    contact.email = payload.email
    contact.note = payload.note
    contact.updated_at = context.now
    contact.consents = {}
    check_reachable(contact)
    for channel in payload.consent_channels:
        grant_consent(context, contact, channel, consent_source)


def update_consent(context: CompanyContext, contact: Contact, channels: list[Channel]) -> dict[str, Change]:
    old_channels = contact.consent_channels
    for channel in Channel:
        if channel not in channels:
            withdraw_consent(context, contact, channel)
        elif channel not in old_channels:
            renew_consent(context, contact, channel)
    is_changed = contact.consent_channels != old_channels
    return {"consent_channels": Change(old_channels, contact.consent_channels)} if is_changed else {}


def update_contact(context: CompanyContext, contact: Contact, payload: ContactFields) -> dict[str, Change]:
    changes = apply_changes(contact, payload.model_dump(include={"phone", "email", "note"}, exclude_unset=True))
    check_reachable(contact)
    contact.updated_at = context.now
    if "consent_channels" in payload.model_fields_set:
        changes |= update_consent(context, contact, payload.consent_channels)
    return changes
