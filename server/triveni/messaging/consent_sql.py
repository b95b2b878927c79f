"""`get_consent_state` as SQL, so that a job or a list needs no query per contact.

Each expression is about the `model` row of the enclosing statement.
"""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, func, or_, select

from triveni.core.channels import Channel
from triveni.customers.consent import ConsentState
from triveni.customers.models import Contact, Customer, OptOut


def list_address_columns(channel: Channel, model: type[Contact]) -> list[SQLColumnExpression[str | None]]:
    """The first of these that is not null is the address."""
    if channel == Channel.EMAIL:
        return [model.email]
    return [model.phone, model.chat_id] if channel == Channel.CHAT else [model.phone]


def match_address(channel: Channel, model: type[Contact]) -> ColumnElement[bool]:
    has_address = or_(*(column.is_not(None) for column in list_address_columns(channel, model)))
    return and_(has_address, model.deleted_at.is_(None))


def match_opt_out(channel: Channel, model: type[Contact]) -> ColumnElement[bool]:
    address = func.coalesce(*list_address_columns(channel, model))
    opt_outs = select(OptOut.address).where(OptOut.company_id == model.company_id, OptOut.channel == channel)
    return opt_outs.where(OptOut.address == address).exists()


def match_consent(channel: Channel, model: type[Contact] = Customer) -> ColumnElement[bool]:
    """Filter by this and not by `build_consent_state`: the planner cannot estimate how many rows a CASE matches."""
    return and_(match_address(channel, model), model.consents.has_key(channel.value), ~match_opt_out(channel, model))


def build_consent_state(channel: Channel, model: type[Contact] = Customer) -> ColumnElement[str]:
    return case(
        (match_consent(channel, model), ConsentState.GRANTED.value),
        (~match_address(channel, model), ConsentState.NO_ADDRESS.value),
        (match_opt_out(channel, model), ConsentState.OPTED_OUT.value),
        else_=ConsentState.NO_CONSENT.value,
    )
