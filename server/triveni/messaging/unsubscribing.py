"""The unsubscribe link of promotional email. Its token holds the address, so it outlasts the contact's record."""

import base64
import hmac
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from triveni.companies.context import CompanyContext
from triveni.companies.models import Company
from triveni.core.context import Context
from triveni.core.settings import Settings
from triveni.core.signing import derive_secret
from triveni.customers.models import Contact
from triveni.messaging.models import Unsubscription
from triveni.messaging.unsubscribe_texts import UNSUBSCRIBE_TEXTS

SIGNATURE_BYTE_COUNT = 16


class Subscriber(NamedTuple):
    company: Company
    email: str


def build_unsubscribe_token(settings: Settings, company_id: UUID, email: str) -> str:
    signature = derive_secret(settings, "unsubscribe", f"{company_id}:{email}")[:SIGNATURE_BYTE_COUNT]
    encoded_email = base64.urlsafe_b64encode(email.encode()).decode().rstrip("=")
    return f"{company_id.hex}.{encoded_email}.{signature.hex()}"


def build_unsubscribe_url(context: CompanyContext, email: str) -> str:
    token = build_unsubscribe_token(context.settings, context.company_id, email)
    return context.settings.build_public_url(f"/unsubscribe/{token}")


def append_unsubscribe_link(body: str, url: str, language: str) -> str:
    return f"{body}\n\n{UNSUBSCRIBE_TEXTS[language].email_footer}\n{url}"


def find_subscriber(context: Context, token: str) -> Subscriber | None:
    try:
        encoded_id, encoded_email, _ = token.split(".")
        company_id, email = UUID(encoded_id), base64.urlsafe_b64decode(f"{encoded_email}==").decode()
    except ValueError:
        return None
    if not hmac.compare_digest(build_unsubscribe_token(context.settings, company_id, email).encode(), token.encode()):
        return None
    company = context.session.get(Company, company_id)
    return Subscriber(company, email) if company else None


def is_unsubscribed(context: Context, company_id: UUID, email: str | None) -> bool:
    return email is not None and context.session.get(Unsubscription, (company_id, email)) is not None


def match_unsubscribed(model: type[Contact]) -> ColumnElement[bool]:
    """`is_unsubscribed` for the `model` row of the enclosing statement."""
    return (
        select(Unsubscription.email)
        .where(Unsubscription.company_id == model.company_id, Unsubscription.email == model.email)
        .exists()
    )


def store_unsubscription(context: Context, subscriber: Subscriber) -> None:
    unsubscription = insert(Unsubscription).values(
        company_id=subscriber.company.id, email=subscriber.email, created_at=context.now
    )
    context.session.execute(unsubscription.on_conflict_do_nothing())


def delete_unsubscription(context: Context, subscriber: Subscriber) -> None:
    context.session.execute(delete(Unsubscription).filter_by(company_id=subscriber.company.id, email=subscriber.email))
