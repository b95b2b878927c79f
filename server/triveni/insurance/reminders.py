"""Sends renewal and instalment reminders to customers, and alerts to agents."""

import datetime as dt
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, case, select

from triveni.companies.context import CompanyContext
from triveni.companies.models import Membership
from triveni.companies.permissions import Permission
from triveni.core.channels import Channel
from triveni.core.errors import NotFoundError
from triveni.core.formatting import format_date
from triveni.core.live_events import RecordReference
from triveni.core.pagination import count_rows
from triveni.customers.models import Customer
from triveni.insurance.models import Policy, PolicyReminder, ReminderChannel, ReminderKind
from triveni.insurance.reachability import list_connected_channels
from triveni.insurance.renewals import DUE_DATE_COLUMNS, match_remindable
from triveni.insurance.rules import REMINDER_STAGES, find_reminder_stage
from triveni.insurance.visibility import select_visible_policies
from triveni.messaging.bulk_sending import Recipient, send_template_messages
from triveni.messaging.consent_sql import match_consent
from triveni.messaging.models import MessageTemplate, TemplatePurpose
from triveni.messaging.policy_values import build_policy_values
from triveni.messaging.schemas import MessageCreate
from triveni.messaging.templates import get_built_in_template
from triveni.notifications.models import NotificationKind
from triveni.notifications.service import NotificationDraft, send_notifications
from triveni.records.models import RecordType

TEMPLATE_PURPOSES = {ReminderKind.EXPIRY: TemplatePurpose.RENEWAL, ReminderKind.INSTALMENT: TemplatePurpose.PREMIUM}
ALERT_KINDS = {
    ReminderKind.EXPIRY: NotificationKind.POLICY_EXPIRING,
    ReminderKind.INSTALMENT: NotificationKind.PREMIUM_DUE,
}
# A member's repeated request within this time is a double tap or a retry.
REPEAT_INTERVAL = dt.timedelta(minutes=10)


def lock_reminders(context: CompanyContext) -> None:
    """Make concurrent senders wait, so that each sees what the other has recorded."""
    context.acquire_lock(f"reminders:{context.company_id}")


def get_due_date(policy: Policy, kind: ReminderKind) -> dt.date:
    due_date: dt.date = getattr(policy, DUE_DATE_COLUMNS[kind].key)
    return due_date


def select_unreminded_policies(
    context: CompanyContext, kind: ReminderKind, channel: ReminderChannel, *, paused: bool = False
) -> Select[Policy]:
    """Select the policies whose current stage is unsent on `channel` and, for a customer's channel, has consent."""
    due_date = DUE_DATE_COLUMNS[kind]
    last_dates = {stage: context.today + dt.timedelta(days=stage) for stage in REMINDER_STAGES}
    reminders = select(PolicyReminder.id).where(
        PolicyReminder.policy_id == Policy.id,
        PolicyReminder.kind == kind,
        PolicyReminder.due_date == due_date,
        PolicyReminder.stage == case(*((due_date <= last_date, stage) for stage, last_date in last_dates.items())),
        PolicyReminder.channel == channel,
    )
    policies = select_visible_policies(context).where(
        match_remindable(kind),
        Policy.reminders_paused == paused,
        due_date.between(context.today, max(last_dates.values())),
        ~reminders.exists(),
    )
    if channel == ReminderChannel.AGENT_ALERT:
        return policies
    return policies.join_from(Policy, Customer).where(match_consent(Channel(channel)))


def record_reminder(
    context: CompanyContext,
    policy: Policy,
    kind: ReminderKind,
    channel: ReminderChannel,
    message_id: UUID | None = None,
) -> None:
    due_date = get_due_date(policy, kind)
    # Unlike `insert_record`, this does not flush, which saves the daily job one flush per reminder.
    context.session.add(
        PolicyReminder(
            company_id=context.company_id,
            created_by_id=context.user_id,
            created_at=context.now,
            policy_id=policy.id,
            kind=kind,
            due_date=due_date,
            stage=find_reminder_stage(due_date, context.today),
            channel=channel,
            is_automatic=context.is_automatic,
            message_id=message_id,
        )
    )


def build_reminder_message(policy: Policy, template: MessageTemplate, channel: Channel) -> MessageCreate:
    return MessageCreate(
        customer_id=policy.customer_id,
        channel=channel,
        template_id=template.id,
        record_type=RecordType.POLICY,
        record_id=policy.id,
    )


def send_reminders(
    context: CompanyContext, policies: Sequence[Policy], kind: ReminderKind, template: MessageTemplate, channel: Channel
) -> set[UUID]:
    """Return the ids of the policies whose customer `channel` reaches."""
    customers = select(Customer).where(Customer.id.in_([policy.customer_id for policy in policies]))
    customers_by_id = {customer.id: customer for customer in context.session.scalars(customers)}
    recipients = [
        Recipient(
            customers_by_id[policy.customer_id],
            build_policy_values(policy, template.language),
            RecordType.POLICY,
            policy.id,
        )
        for policy in policies
    ]
    reminded_ids = set()
    for policy, message in zip(policies, send_template_messages(context, template, channel, recipients), strict=True):
        if message:
            record_reminder(context, policy, kind, ReminderChannel(channel), message.id)
            reminded_ids.add(policy.id)
    return reminded_ids


def build_alert(policy: Policy, kind: ReminderKind, today: dt.date) -> NotificationDraft:
    due_date = get_due_date(policy, kind)
    return NotificationDraft(
        record=RecordReference(record_type=RecordType.POLICY, record_id=policy.id),
        title=f"{policy.customer_name} · {policy.policy_no} · {format_date(due_date)}",
        deduplication_key=f"policy:{policy.id}:{kind}:{due_date}:{find_reminder_stage(due_date, today)}",
    )


def alert_agents(context: CompanyContext, policies: Sequence[Policy], kind: ReminderKind) -> None:
    """The admin in whose name jobs act gets the alerts of an agent who has left."""
    active_user_ids = set(
        context.session.scalars(select(Membership.user_id).filter_by(company_id=context.company_id, active=True))
    )
    alerts_by_user = defaultdict(list)
    for policy in policies:
        user_id = policy.agent_id if policy.agent_id in active_user_ids else context.user_id
        alerts_by_user[user_id].append(build_alert(policy, kind, context.today))
        record_reminder(context, policy, kind, ReminderChannel.AGENT_ALERT)
    for user_id, alerts in alerts_by_user.items():
        send_notifications(context, user_id, ALERT_KINDS[kind], alerts)


def send_stage_reminders(
    context: CompanyContext, policy_ids: Sequence[UUID], kind: ReminderKind, channel: ReminderChannel
) -> None:
    """Send the current stage of those `policy_ids` that still need it."""
    lock_reminders(context)
    policies = context.session.scalars(
        select_unreminded_policies(context, kind, channel).where(Policy.id.in_(policy_ids))
    ).all()
    if channel == ReminderChannel.AGENT_ALERT:
        alert_agents(context, policies, kind)
        return
    template = get_built_in_template(context, TEMPLATE_PURPOSES[kind])
    send_reminders(context, policies, kind, template, Channel(channel))


def remind_customers(context: CompanyContext, policy_ids: Sequence[UUID], kind: ReminderKind) -> int:
    """Remind now on every channel that reaches the customer, and return the number of policies reminded."""
    context.require_permission(Permission.POLICY_WRITE)
    lock_reminders(context)
    requested_policies = select_visible_policies(context).where(Policy.id.in_(policy_ids))
    if count_rows(context.session, requested_policies) < len(set(policy_ids)):
        raise NotFoundError("policyIds has a policy that does not exist or is not visible")
    recent_reminders = select(PolicyReminder.policy_id).where(
        PolicyReminder.policy_id.in_(policy_ids),
        PolicyReminder.kind == kind,
        PolicyReminder.message_id.is_not(None),
        PolicyReminder.created_at > context.now - REPEAT_INTERVAL,
    )
    reminded_ids = set(context.session.scalars(recent_reminders))
    policies = context.session.scalars(
        requested_policies.where(match_remindable(kind), Policy.id.not_in(reminded_ids))
    ).all()
    template = get_built_in_template(context, TEMPLATE_PURPOSES[kind])
    for channel in list_connected_channels(context):
        reminded_ids |= send_reminders(context, policies, kind, template, channel)
    return len(reminded_ids)
