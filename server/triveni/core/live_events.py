"""Events for open WebSockets. They are published to Redis after the commit, and lost if Redis is down."""

from typing import Any
from uuid import UUID

from pydantic import ConfigDict
from sqlalchemy.orm import Session

from triveni.core.context import Context
from triveni.core.schemas import Schema
from triveni.core.settings import Settings
from triveni.records.models import RecordType


class RecordReference(Schema):
    model_config = ConfigDict(frozen=True)

    record_type: RecordType
    record_id: UUID


class LiveEnvelope(Schema):
    company_id: UUID
    # Limits the event to one member.
    user_id: UUID | None
    # The event reaches only members who can see all of these.
    records: list[RecordReference]
    # None only makes the sockets check that their user is still a member.
    event: dict[str, Any] | None


def get_event_channel(settings: Settings) -> str:
    # Redis pub/sub ignores the database number, so the prefix is what separates installations.
    return f"{settings.redis_key_prefix}:events"


def get_pending_envelopes(session: Session) -> list[LiveEnvelope]:
    """Return the mutable list of events to publish after `session` commits."""
    envelopes: list[LiveEnvelope] = session.info.setdefault("pending_envelopes", [])
    return envelopes


def publish_event(
    context: Context,
    company_id: UUID,
    event: Schema | None,
    records: list[RecordReference],
    user_id: UUID | None = None,
) -> None:
    event_fields = event.model_dump(mode="json", by_alias=True) if event else None
    get_pending_envelopes(context.session).append(
        LiveEnvelope(company_id=company_id, user_id=user_id, records=records, event=event_fields)
    )
