"""Performs one action through the service of the feature that it belongs to."""

import datetime as dt
from typing import NamedTuple
from uuid import UUID

from pydantic import ValidationError

from triveni.automations.models import AutomationTrigger
from triveni.automations.schemas import (
    AddTagAction,
    AssignAction,
    AutomationRead,
    CreateFollowUpAction,
    CreateTaskAction,
    NotifyUserAction,
    RuleAction,
    SendTemplateAction,
    StepReason,
    StepStatus,
)
from triveni.automations.targets import Target
from triveni.billing.reminders import CHANNEL_PREFERENCE
from triveni.companies.context import CompanyContext
from triveni.core.errors import InvalidInputError
from triveni.core.live_events import RecordReference
from triveni.core.records import lock_record
from triveni.customers.consent import ConsentState, get_consent_state
from triveni.customers.schemas import CustomerUpdate
from triveni.customers.service import update_customer
from triveni.customers.visibility import select_visible_customers
from triveni.insurance.policies import update_policy
from triveni.insurance.schemas import PolicyUpdate
from triveni.leads.models import Lead
from triveni.leads.schemas import LeadUpdate
from triveni.leads.service import update_lead
from triveni.messaging.channels import is_channel_connected
from triveni.messaging.models import MessageTemplate, TemplatePurpose
from triveni.messaging.schemas import MessageCreate
from triveni.messaging.sending import send_message
from triveni.messaging.unsubscribing import is_unsubscribed
from triveni.notifications.models import MutedNotification, NotificationKind
from triveni.notifications.service import notify_user
from triveni.records.links import check_assignee_access
from triveni.records.models import RecordType
from triveni.tasks.schemas import TaskCreate
from triveni.tasks.service import create_task
from triveni.tickets.schemas import TicketUpdate
from triveni.tickets.service import update_ticket

PROMOTIONAL_PURPOSES = (TemplatePurpose.BIRTHDAY, TemplatePurpose.BIRTHDAY_MONTH, TemplatePurpose.CROSS_SELL)


class Outcome(NamedTuple):
    status: StepStatus
    reason: StepReason | None = None
    message_id: UUID | None = None


DONE = Outcome(StepStatus.DONE)
ALREADY_DONE = Outcome(StepStatus.SKIPPED, StepReason.ALREADY_DONE)


def get_responsible_user_id(context: CompanyContext, target: Target) -> UUID:
    """Return the record's owner or, if it has none who can open it, the admin in whose name jobs act."""
    try:
        check_assignee_access(context, target.owner_id, target.record_type, target.record.id)
    except InvalidInputError:
        return context.user_id
    return target.owner_id or context.user_id


def send_template(context: CompanyContext, rule: AutomationRead, target: Target, action: SendTemplateAction) -> Outcome:
    contact = target.contact
    template = context.session.get_one(MessageTemplate, action.template_id)
    if template.deleted_at:
        return Outcome(StepStatus.FAILED, StepReason.TEMPLATE_DELETED)
    is_promotional = rule.trigger == AutomationTrigger.BIRTHDAY or template.purpose in PROMOTIONAL_PURPOSES
    if is_promotional and is_unsubscribed(context, contact.company_id, contact.email):
        return Outcome(StepStatus.SKIPPED, StepReason.UNSUBSCRIBED)
    states = {
        channel: get_consent_state(context, contact, channel)
        for channel in ([action.channel] if action.channel else CHANNEL_PREFERENCE)
        if is_channel_connected(context, channel)
    }
    if not states:
        return Outcome(StepStatus.FAILED, StepReason.CHANNEL_NOT_CONNECTED)
    channels = [channel for channel, state in states.items() if state == ConsentState.GRANTED]
    if not channels:
        has_address = set(states.values()) != {ConsentState.NO_ADDRESS}
        return Outcome(StepStatus.SKIPPED, StepReason.NO_CONSENT if has_address else StepReason.NO_ADDRESS)
    contact_reference = {"lead_id" if isinstance(contact, Lead) else "customer_id": contact.id}
    payload = MessageCreate(**contact_reference, channel=channels[0], template_id=template.id)
    if target.record is not contact:
        payload.record_type, payload.record_id = target.record_type, target.record.id
    return Outcome(StepStatus.DONE, message_id=send_message(context, payload, is_promotional=is_promotional).record.id)


def build_task(context: CompanyContext, target: Target, title: str, due_in_minutes: int) -> TaskCreate:
    due_at = context.now + dt.timedelta(minutes=due_in_minutes)
    return TaskCreate(
        title=title, due_at=due_at, remind_at=due_at, record_type=target.record_type, record_id=target.record.id
    )


def add_task(context: CompanyContext, target: Target, action: CreateTaskAction) -> Outcome:
    task = build_task(context, target, action.title, action.due_in_minutes)
    task.assignee_id = action.user_id or get_responsible_user_id(context, target)
    create_task(context, task)
    return DONE


def add_follow_up(
    context: CompanyContext, rule: AutomationRead, target: Target, action: CreateFollowUpAction
) -> Outcome:
    """A lead holds its own follow-up time. Any other record gets a follow-up task."""
    task = build_task(context, target, rule.name, action.due_in_minutes)
    if isinstance(target.record, Lead):
        if target.record.next_follow_up:
            return ALREADY_DONE
        update_lead(context, target.record.id, LeadUpdate(next_follow_up=task.due_at))
    else:
        task.assignee_id, task.is_follow_up = get_responsible_user_id(context, target), True
        create_task(context, task)
    return DONE


def assign_record(context: CompanyContext, target: Target, action: AssignAction) -> Outcome:
    if target.owner_id == action.user_id:
        return ALREADY_DONE
    if target.record_type == RecordType.LEAD:
        update_lead(context, target.record.id, LeadUpdate(assignee_id=action.user_id))
    elif target.record_type == RecordType.POLICY:
        update_policy(context, target.record.id, PolicyUpdate(agent_id=action.user_id))
    else:
        update_ticket(context, target.record.id, TicketUpdate(assignee_id=action.user_id))
    return DONE


def add_tag(context: CompanyContext, target: Target, action: AddTagAction) -> Outcome:
    customer = lock_record(context, select_visible_customers(context), target.contact.id)
    if action.tag.casefold() in map(str.casefold, customer.tags):
        return ALREADY_DONE
    try:
        payload = CustomerUpdate(tags=[*customer.tags, action.tag])
    except ValidationError:
        return Outcome(StepStatus.FAILED, StepReason.TAG_LIMIT_REACHED)
    update_customer(context, customer.id, payload)
    return DONE


def notify_member(context: CompanyContext, rule: AutomationRead, target: Target, action: NotifyUserAction) -> Outcome:
    user_id = action.user_id or get_responsible_user_id(context, target)
    check_assignee_access(context, user_id, target.record_type, target.record.id)
    if context.session.get(MutedNotification, (user_id, context.company_id, NotificationKind.AUTOMATION_ALERT)):
        return Outcome(StepStatus.SKIPPED, StepReason.NOTIFICATION_MUTED)
    record = RecordReference(record_type=target.record_type, record_id=target.record.id)
    notify_user(context, user_id, NotificationKind.AUTOMATION_ALERT, record, f"{rule.name} · {target.contact.name}")
    return DONE


def perform_action(context: CompanyContext, rule: AutomationRead, target: Target, action: RuleAction) -> Outcome:
    match action:
        case SendTemplateAction():
            return send_template(context, rule, target, action)
        case CreateTaskAction():
            return add_task(context, target, action)
        case CreateFollowUpAction():
            return add_follow_up(context, rule, target, action)
        case AssignAction():
            return assign_record(context, target, action)
        case AddTagAction():
            return add_tag(context, target, action)
        case NotifyUserAction():
            return notify_member(context, rule, target, action)
