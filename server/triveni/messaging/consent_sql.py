"""`get_consent_state` as SQL, so that a job or a list needs no query per contact."""

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, or_, select

from triveni.core.channels import Channel
from triveni.customers.consent import ConsentState
from triveni.customers.models import Contact, Customer, OptOut


def build_consent_state(channel: Channel, model: type[Contact] = Customer) -> ColumnElement[str]:
    """Return the state of the `model` row of the enclosing statement."""
    addresses: dict[Channel, SQLColumnExpression[str | None]] = {
        Channel.CHAT: func.coalesce(model.phone, model.chat_id),
        Channel.EMAIL: model.email,
        Channel.SMS: model.phone,
    }
    opt_outs = select(OptOut.address).where(
        OptOut.company_id == model.company_id, OptOut.channel == channel, OptOut.address == addresses[channel]
    )
    return case(
        (or_(addresses[channel].is_(None), model.deleted_at.is_not(None)), ConsentState.NO_ADDRESS.value),
        (opt_outs.exists(), ConsentState.OPTED_OUT.value),
        (model.consents.has_key(channel.value), ConsentState.GRANTED.value),
        else_=ConsentState.NO_CONSENT.value,
    )


def match_consent(channel: Channel, model: type[Contact] = Customer) -> ColumnElement[bool]:
    return build_consent_state(channel, model) == ConsentState.GRANTED.value
