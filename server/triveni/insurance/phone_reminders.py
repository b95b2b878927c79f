"""Without a chat gateway, a member sends each reminder from the phone's own messenger."""

from uuid import UUID

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.channels import Channel
from triveni.core.pagination import count_rows
from triveni.core.records import get_record
from triveni.customers.models import Customer
from triveni.insurance.models import Policy, ReminderChannel, ReminderKind
from triveni.insurance.reminders import (
    TEMPLATE_PURPOSES,
    build_reminder_message,
    record_reminder,
    remind_customers,
    select_unreminded_policies,
)
from triveni.insurance.renewals import DUE_DATE_COLUMNS, match_remindable
from triveni.insurance.schemas import PhoneQueue, PhoneReminder, ReminderReference, ReminderRequest, ReminderResult
from triveni.insurance.visibility import select_visible_policies
from triveni.messaging.channels import is_channel_connected
from triveni.messaging.consent_sql import match_consent
from triveni.messaging.schemas import MessageTarget
from triveni.messaging.sending import log_manual_message, preview_message
from triveni.messaging.templates import get_built_in_template
from triveni.records.models import RecordType


def build_phone_reminder(context: CompanyContext, policy: Policy, kind: ReminderKind) -> PhoneReminder:
    template = get_built_in_template(context, TEMPLATE_PURPOSES[kind])
    return PhoneReminder(
        policy_id=policy.id,
        kind=kind,
        customer_name=policy.customer_name,
        phone=policy.customer_phone,
        body=preview_message(context, build_reminder_message(policy, template, Channel.CHAT)).body,
    )


def find_phone_reminder(context: CompanyContext, policy_id: UUID, kind: ReminderKind) -> PhoneReminder | None:
    if is_channel_connected(context, Channel.CHAT):
        return None
    policy = context.session.scalar(
        select_visible_policies(context)
        .join_from(Policy, Customer)
        .where(Policy.id == policy_id, match_remindable(kind), match_consent(Channel.CHAT), Customer.phone.is_not(None))
    )
    return build_phone_reminder(context, policy, kind) if policy else None


def send_requested_reminders(context: CompanyContext, payload: ReminderRequest) -> ReminderResult:
    sent_count = remind_customers(context, payload.policy_ids, payload.kind)
    policy_count = len(set(payload.policy_ids))
    return ReminderResult(
        sent_count=sent_count,
        skipped_count=policy_count - sent_count,
        phone_reminder=find_phone_reminder(context, payload.policy_ids[0], payload.kind) if policy_count == 1 else None,
    )


def get_phone_queue(context: CompanyContext, kind: ReminderKind, skip_count: int) -> PhoneQueue:
    """Return how many chat reminders are waiting and the most urgent one after the first `skip_count`."""
    context.require_permission(Permission.POLICY_WRITE)
    if is_channel_connected(context, Channel.CHAT):
        return PhoneQueue(count=0, next_reminder=None)
    policies = select_unreminded_policies(context, kind, ReminderChannel.CHAT).where(Customer.phone.is_not(None))
    policy = context.session.scalar(policies.order_by(DUE_DATE_COLUMNS[kind], Policy.id).offset(skip_count).limit(1))
    return PhoneQueue(
        count=count_rows(context.session, policies),
        next_reminder=build_phone_reminder(context, policy, kind) if policy else None,
    )


def log_phone_reminder(context: CompanyContext, payload: ReminderReference) -> None:
    context.require_permission(Permission.POLICY_WRITE)
    policy = get_record(
        context, select_visible_policies(context).where(match_remindable(payload.kind)), payload.policy_id
    )
    record_reminder(context, policy, payload.kind, ReminderChannel.CHAT)
    log_manual_message(
        context,
        MessageTarget(
            customer_id=policy.customer_id, channel=Channel.CHAT, record_type=RecordType.POLICY, record_id=policy.id
        ),
    )
