from uuid import UUID

from sqlalchemy import delete

from triveni.companies.context import CompanyContext
from triveni.core.context import Context
from triveni.core.live_events import publish_event
from triveni.messaging.models import CampaignStatusChange, Conversation, FailureReason, Message, MessageStatus
from triveni.messaging.schemas import MessageStatusEvent
from triveni.messaging.threads import list_message_records
from triveni.notifications.models import NotificationKind
from triveni.notifications.service import notify_user

# A receipt outranks a failure, so any order of the same callbacks ends in the same status.
STATUS_ORDER = [
    MessageStatus.QUEUED,
    MessageStatus.SENT,
    MessageStatus.FAILED,
    MessageStatus.DELIVERED,
    MessageStatus.READ,
]


def parse_failure_reason(reason: str) -> FailureReason:
    return FailureReason(reason) if reason in list(FailureReason) else FailureReason.REJECTED


def set_status(
    context: CompanyContext, message: Message, status: MessageStatus, failure_reason: FailureReason | None = None
) -> None:
    message.status = status
    message.failure_reason = failure_reason if status == MessageStatus.FAILED else None
    message.updated_at = context.now
    if message.campaign_id:
        context.session.add(
            CampaignStatusChange(company_id=message.company_id, campaign_id=message.campaign_id, created_at=context.now)
        )
        return
    records = list_message_records(message)
    event = MessageStatusEvent(
        company_id=message.company_id, message_id=message.id, status=status, failure_reason=message.failure_reason
    )
    publish_event(context, message.company_id, event, records)
    if status == MessageStatus.FAILED and not message.is_automatic:
        contact_name = context.session.get_one(Conversation, message.conversation_id).contact_name
        notify_user(context, message.created_by_id, NotificationKind.MESSAGE_FAILED, records[0], contact_name)


def clear_status_changes(context: Context, campaign_id: UUID) -> None:
    """Call this before counting the campaign's messages, so that a later change marks it as stale again."""
    context.session.execute(delete(CampaignStatusChange).filter_by(campaign_id=campaign_id))


def advance_status(
    context: CompanyContext, message: Message, status: MessageStatus, failure_reason: FailureReason | None = None
) -> None:
    if STATUS_ORDER.index(status) > STATUS_ORDER.index(message.status):
        set_status(context, message, status, failure_reason)
