"""Reminds customers of all overdue invoices, one page of invoices per call."""

import datetime as dt
from collections import Counter
from typing import Literal

from sqlalchemy import select

from triveni.billing.models import UNPAID_STATUSES, Invoice
from triveni.billing.queries import INVOICE_SORT_ORDERS
from triveni.billing.schemas import InvoiceSort, ReminderBatch
from triveni.billing.visibility import select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.channels import Channel
from triveni.core.pagination import PageQuery, fetch_page
from triveni.customers.consent import ConsentState, get_consent_state
from triveni.customers.models import Customer
from triveni.messaging.channels import is_channel_connected
from triveni.messaging.models import Message, MessageStatus, MessageTemplate, TemplatePurpose
from triveni.messaging.schemas import MessageCreate
from triveni.messaging.sending import send_message
from triveni.messaging.templates import get_built_in_template
from triveni.records.models import RecordType

CHANNEL_PREFERENCE = [Channel.CHAT, Channel.SMS, Channel.EMAIL]


def find_reminder_channel(context: CompanyContext, customer: Customer) -> Channel | None:
    for channel in CHANNEL_PREFERENCE:
        if (
            is_channel_connected(context, channel)
            and get_consent_state(context, customer, channel) == ConsentState.GRANTED
        ):
            return channel
    return None


def has_reminder_today(context: CompanyContext, invoice: Invoice) -> bool:
    reminders = (
        select(Message.id)
        .join(MessageTemplate)
        .where(
            Message.record_id == invoice.id,
            Message.created_at >= dt.datetime.combine(context.today, dt.time.min, context.time_zone),
            Message.status != MessageStatus.FAILED,
            MessageTemplate.purpose == TemplatePurpose.PAYMENT_REMINDER,
        )
    )
    return bool(context.session.scalar(select(reminders.exists())))


def send_reminder(
    context: CompanyContext, invoice: Invoice, template: MessageTemplate
) -> Literal["sent", "already_reminded", "unreachable"]:
    if has_reminder_today(context, invoice):
        return "already_reminded"
    customer = context.session.get_one(Customer, invoice.customer_id)
    channel = None if customer.deleted_at else find_reminder_channel(context, customer)
    if channel is None:
        return "unreachable"
    message = MessageCreate(
        customer_id=customer.id,
        channel=channel,
        template_id=template.id,
        record_type=RecordType.INVOICE,
        record_id=invoice.id,
    )
    send_message(context, message)
    return "sent"


def send_overdue_reminders(context: CompanyContext, query: PageQuery) -> ReminderBatch:
    context.require_permission(Permission.INVOICE_WRITE)
    # Two members who start this at once must not both remind the same customer.
    context.acquire_lock(f"payment_reminders:{context.company_id}")
    overdue_invoices = select_visible_invoices(context).where(
        Invoice.status.in_(UNPAID_STATUSES), Invoice.due_date < context.today
    )
    page = fetch_page(context.session, overdue_invoices, INVOICE_SORT_ORDERS[InvoiceSort.DUE_DATE], query)
    template = get_built_in_template(context, TemplatePurpose.PAYMENT_REMINDER)
    outcomes = Counter(send_reminder(context, invoice, template) for invoice in page.items)
    return ReminderBatch(
        sent_count=outcomes["sent"],
        already_reminded_count=outcomes["already_reminded"],
        unreachable_count=outcomes["unreachable"],
        next_cursor=page.next_cursor,
    )
