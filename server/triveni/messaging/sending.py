"""Queues one outbound message. `bulk_sending` queues many."""

import datetime as dt
from collections.abc import Mapping
from dataclasses import replace
from uuid import UUID

from triveni.activity.models import Action
from triveni.activity.service import log_activity
from triveni.attachments.service import get_attachment
from triveni.companies.context import CompanyContext
from triveni.core.channels import Channel
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.outbox import JobQueue, enqueue_job
from triveni.core.records import Change, CreateResult, find_replay, lock_record
from triveni.customers.models import Contact
from triveni.gateways.protocols import RegisteredTemplate
from triveni.messaging.channels import describe_contact, require_connected_channel, require_consent
from triveni.messaging.models import SUBJECT_RECORD_TYPES, Direction, Message, MessageStatus, MessageTemplate
from triveni.messaging.queries import select_messages_with_attachment
from triveni.messaging.rendering import list_parameters, render_text
from triveni.messaging.schemas import MessageContent, MessageCreate, MessageTarget
from triveni.messaging.statuses import set_status
from triveni.messaging.templates import get_template
from triveni.messaging.threads import append_message, get_contact
from triveni.messaging.variables import load_values
from triveni.records.visibility import require_visible_record

DELIVER_MESSAGE_JOB = "messaging.deliver_message"


def enqueue_delivery(context: CompanyContext, message: Message, delay: dt.timedelta | None = None) -> None:
    queue = JobQueue.BULK if message.is_automatic else JobQueue.DEFAULT
    enqueue_job(context, DELIVER_MESSAGE_JOB, {"id": str(message.id)}, delay, queue)


def check_subject_record(context: CompanyContext, target: MessageTarget) -> None:
    if target.record_type and target.record_id:
        require_visible_record(context, target.record_type, target.record_id)
    elif target.record_type or target.record_id:
        raise InvalidInputError({"recordId": FieldErrorCode.INVALID}, "recordType and recordId must be given together")


def fill_from_template(message: Message, template: MessageTemplate, values: Mapping[str, str]) -> None:
    message.body = render_text(template.body, values, message.channel)
    if message.channel == Channel.EMAIL and template.subject:
        message.subject = render_text(template.subject, values, message.channel)
    registered_names = {Channel.CHAT: template.chat_template_name, Channel.SMS: template.dlt_template_id}
    if registered_name := registered_names.get(message.channel):
        parameters = list_parameters(template.body, values, message.channel)
        message.registered_template = RegisteredTemplate(
            name=registered_name, language=template.language, parameters=parameters
        ).model_dump()


def build_message(
    context: CompanyContext, contact: Contact, payload: MessageCreate, extra_values: Mapping[str, str]
) -> Message:
    if payload.record_type and payload.record_type not in SUBJECT_RECORD_TYPES:
        reason = f"recordType={payload.record_type} is not one of {', '.join(SUBJECT_RECORD_TYPES)}"
        raise InvalidInputError({"recordType": FieldErrorCode.INVALID}, reason)
    check_subject_record(context, payload)
    message = Message(**payload.model_dump(), direction=Direction.OUT, status=MessageStatus.QUEUED)
    message.attachment = get_attachment(context, payload.attachment_id) if payload.attachment_id else None
    if payload.template_id:
        template = get_template(context, payload.template_id)
        fill_from_template(
            message, template, {**load_values(context, contact, payload, template.language), **extra_values}
        )
    elif payload.body or payload.attachment_id:
        message.body = payload.body or ""
    else:
        raise InvalidInputError({"body": FieldErrorCode.REQUIRED}, "body, templateId or attachmentId is required")
    return message


def preview_message(context: CompanyContext, payload: MessageCreate) -> MessageContent:
    return MessageContent.model_validate(build_message(context, get_contact(context, payload), payload, {}))


def send_message(
    context: CompanyContext,
    payload: MessageCreate,
    extra_values: Mapping[str, str] | None = None,
    *,
    is_promotional: bool = False,
) -> CreateResult[Message]:
    """`extra_values` adds to or overrides the template variables that the contact and the record provide."""
    if replay := find_replay(context, select_messages_with_attachment(context), payload.id):
        return replay
    contact = get_contact(context, payload)
    require_consent(context, contact, payload.channel)
    require_connected_channel(context, payload.channel)
    message = build_message(context, contact, payload, extra_values or {})
    message.is_promotional = is_promotional
    append_message(context, contact, message)
    enqueue_delivery(context, message)
    return CreateResult(message)


def requeue_message(context: CompanyContext, message: Message) -> None:
    message.retry_count += 1
    message.attempt_count = 0
    message.provider_id = None
    set_status(context, message, MessageStatus.QUEUED)
    enqueue_delivery(context, message)


def retry_message(context: CompanyContext, message_id: UUID) -> Message:
    """Queue a failed message again. A message in any other status is left as it is."""
    message = lock_record(context, select_messages_with_attachment(context), message_id)
    if message.status == MessageStatus.FAILED:
        require_consent(context, get_contact(context, message), message.channel)
        require_connected_channel(context, message.channel)
        requeue_message(context, message)
    return message


def log_manual_message(context: CompanyContext, target: MessageTarget) -> None:
    """Log that the user opened the phone's own app to write to the contact. No message is reported as sent."""
    check_subject_record(context, target)
    subject = replace(
        describe_contact(get_contact(context, target)), parent_type=target.record_type, parent_id=target.record_id
    )
    log_activity(context, Action.MESSAGED, subject, {"channel": Change(None, target.channel)})
