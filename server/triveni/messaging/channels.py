"""Whether a message can be sent on a channel."""

from triveni.activity.service import Subject, log_update
from triveni.companies.context import CompanyContext
from triveni.core.channels import Channel
from triveni.core.errors import ConflictError, ErrorCode
from triveni.core.records import Change
from triveni.customers.consent import ConsentState, get_consent_state, renew_consent
from triveni.customers.models import Contact
from triveni.messaging.schemas import ChannelState, ContactChannel, ContactReference
from triveni.messaging.threads import get_contact, get_contact_reference


def is_channel_connected(context: CompanyContext, channel: Channel) -> bool:
    return channel == Channel.EMAIL or bool(context.settings.messenger_url)


def require_connected_channel(context: CompanyContext, channel: Channel) -> None:
    if not is_channel_connected(context, channel):
        raise ConflictError(ErrorCode.CHANNEL_NOT_CONNECTED, f"channel={channel} has no gateway")


def require_consent(context: CompanyContext, contact: Contact, channel: Channel) -> None:
    state = get_consent_state(context, contact, channel)
    if state == ConsentState.NO_ADDRESS and channel in contact.consents:
        raise ConflictError(ErrorCode.ADDRESS_MISSING, f"contact id={contact.id} has no address for channel={channel}")
    if state != ConsentState.GRANTED:
        raise ConflictError(
            ErrorCode.CONSENT_MISSING, f"contact id={contact.id} has state={state} for channel={channel}"
        )


def list_channel_states(context: CompanyContext, reference: ContactReference) -> list[ChannelState]:
    contact = get_contact(context, reference) if reference.customer_id or reference.lead_id else None
    return [
        ChannelState(
            channel=channel,
            is_connected=is_channel_connected(context, channel),
            consent=get_consent_state(context, contact, channel) if contact else None,
        )
        for channel in Channel
    ]


def describe_contact(contact: Contact) -> Subject:
    return Subject(get_contact_reference(contact).record_type, contact.id, contact.name)


def record_consent(context: CompanyContext, payload: ContactChannel) -> None:
    contact = get_contact(context, payload)
    context.session.refresh(contact, ["consents"], with_for_update={"key_share": True})
    old_channels = contact.consent_channels
    renew_consent(context, contact, payload.channel)
    log_update(context, describe_contact(contact), {"consent_channels": Change(old_channels, contact.consent_channels)})
