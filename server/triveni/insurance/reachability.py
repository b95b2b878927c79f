"""The channels on which customers can be sent a reminder."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import select

from triveni.companies.context import CompanyContext
from triveni.core.channels import Channel
from triveni.customers.consent import ConsentState
from triveni.customers.models import Customer
from triveni.insurance.schemas import UnreachableReason
from triveni.messaging.channels import is_channel_connected
from triveni.messaging.consent_sql import build_consent_state

REMINDER_CHANNELS = (Channel.CHAT, Channel.EMAIL)


def load_consent_states(context: CompanyContext, customer_ids: Iterable[UUID]) -> dict[UUID, dict[Channel, str]]:
    rows = context.session.execute(
        select(Customer.id, *map(build_consent_state, REMINDER_CHANNELS)).where(Customer.id.in_(list(customer_ids)))
    )
    return {customer_id: dict(zip(REMINDER_CHANNELS, states, strict=True)) for customer_id, *states in rows}


def list_connected_channels(context: CompanyContext) -> list[Channel]:
    return [channel for channel in REMINDER_CHANNELS if is_channel_connected(context, channel)]


def list_reachable_channels(context: CompanyContext, states: Mapping[Channel, str]) -> list[Channel]:
    return [channel for channel in list_connected_channels(context) if states[channel] == ConsentState.GRANTED]


def find_unreachable_reason(context: CompanyContext, states: Mapping[Channel, str]) -> UnreachableReason | None:
    if list_reachable_channels(context, states):
        return None
    if ConsentState.GRANTED in states.values():
        return UnreachableReason.NO_GATEWAY
    if ConsentState.OPTED_OUT in states.values():
        return UnreachableReason.OPTED_OUT
    return UnreachableReason.NO_CONSENT if ConsentState.NO_CONSENT in states.values() else UnreachableReason.NO_ADDRESS
