from typing import Literal

from triveni.companies.context import CompanyContext
from triveni.companies.mutations import BaseMutation
from triveni.messaging.schemas import MessageCreate, MessageTarget
from triveni.messaging.sending import log_manual_message, send_message


class MessageCreateMutation(BaseMutation):
    type: Literal["message.create"]
    payload: MessageCreate

    def apply_write(self, context: CompanyContext) -> int:
        return send_message(context, self.add_record_id(self.payload)).status


class ManualMessageLogMutation(BaseMutation):
    type: Literal["manual_message.log"]
    payload: MessageTarget

    def apply_write(self, context: CompanyContext) -> int:
        log_manual_message(context, self.payload)
        return 204


MessagingMutation = MessageCreateMutation | ManualMessageLogMutation
