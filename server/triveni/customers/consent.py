"""Whether a lead or customer may be sent a message on a channel."""

from enum import StrEnum, auto

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from triveni.companies.context import CompanyContext
from triveni.core.channels import Channel
from triveni.customers.models import Contact, OptOut


class ConsentState(StrEnum):
    GRANTED = auto()
    NO_ADDRESS = auto()
    NO_CONSENT = auto()
    OPTED_OUT = auto()


class ConsentSource(StrEnum):
    FORM = auto()
    IMPORT = auto()
    INBOUND_MESSAGE = auto()


def is_opted_out(context: CompanyContext, channel: Channel, address: str) -> bool:
    opt_outs = select(OptOut.address).filter_by(company_id=context.company_id, channel=channel, address=address)
    return context.session.scalar(opt_outs) is not None


def get_consent_state(context: CompanyContext, contact: Contact, channel: Channel) -> ConsentState:
    address = contact.get_address(channel)
    if address is None:
        return ConsentState.NO_ADDRESS
    if is_opted_out(context, channel, address):
        return ConsentState.OPTED_OUT
    return ConsentState.GRANTED if channel in contact.consents else ConsentState.NO_CONSENT


def grant_consent(context: CompanyContext, contact: Contact, channel: Channel, source: ConsentSource) -> None:
    """A channel that already has consent keeps its original record."""
    if channel in contact.consents:
        return
    recorder = {} if context.is_automatic else {"recorded_by_id": str(context.user_id)}
    contact.consents = contact.consents | {
        channel.value: {"granted_at": context.now.isoformat(), "source": source.value, **recorder}
    }
    contact.updated_at = context.now


def withdraw_consent(context: CompanyContext, contact: Contact, channel: Channel) -> None:
    contact.consents = {name: record for name, record in contact.consents.items() if name != channel}
    contact.updated_at = context.now


def store_opt_out(context: CompanyContext, channel: Channel, address: str) -> None:
    opt_out = insert(OptOut).values(
        company_id=context.company_id, channel=channel, address=address, created_at=context.now
    )
    context.session.execute(opt_out.on_conflict_do_nothing())


def lift_opt_out(context: CompanyContext, channel: Channel, address: str | None) -> None:
    context.session.execute(delete(OptOut).filter_by(company_id=context.company_id, channel=channel, address=address))


def renew_consent(context: CompanyContext, contact: Contact, channel: Channel) -> None:
    """Record that an existing contact has newly agreed, which also ends an earlier STOP."""
    lift_opt_out(context, channel, contact.get_address(channel))
    withdraw_consent(context, contact, channel)
    grant_consent(context, contact, channel, ConsentSource.FORM)
