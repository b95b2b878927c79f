from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from triveni.companies.system_context import find_system_context
from triveni.core.context import Context
from triveni.gateways.protocols import Gateways
from triveni.messaging.delivery import deliver_message
from triveni.messaging.models import Message, MessageStatus
from triveni.messaging.sending import DELIVER_MESSAGE_JOB


def deliver_queued_message(context: Context, gateways: Gateways, payload: dict[str, Any]) -> None:
    # The lock makes a status callback wait until the provider's id is stored.
    queued_message = (
        select(Message)
        .filter_by(id=UUID(payload["id"]), status=MessageStatus.QUEUED)
        .with_for_update(of=Message, key_share=True)
    )
    message = context.session.scalar(queued_message.options(joinedload(Message.attachment)))
    if message and (company_context := find_system_context(context, message.company_id)):
        deliver_message(company_context, gateways, message)


JOB_HANDLERS = {DELIVER_MESSAGE_JOB: deliver_queued_message}
