"""Finds the events that fire a rule, and stores a run for each.

A dated event counts if its day began, or its record was entered, after the rule was enabled.
"""

import datetime as dt
from collections.abc import Callable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Select, SQLColumnExpression, cast, func, literal, or_, select
from sqlalchemy.dialects.postgresql import JSONB, insert

from triveni.automations.models import Automation, AutomationRun, AutomationTrigger
from triveni.automations.schemas import AutomationRead, RuleAction, RunStep, SendTemplateAction, StepStatus
from triveni.automations.triggers import TRIGGERS
from triveni.billing.models import UNPAID_STATUSES, Invoice
from triveni.billing.visibility import select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.core.records import get_selected_model
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.insurance.models import Policy, ReminderKind
from triveni.insurance.renewals import match_remindable
from triveni.insurance.rules import SENDING_HOURS, list_greeted_days
from triveni.insurance.visibility import select_visible_policies
from triveni.leads.models import Lead
from triveni.leads.visibility import select_visible_leads
from triveni.messaging.sending_hours import find_time_within_hours
from triveni.tickets.models import Ticket
from triveni.tickets.visibility import select_visible_tickets

# The record's id and title, the event's date, and the contact's id.
Events = Select[UUID, str, dt.date, Any]


def build_events(
    records: Select[Any],
    title: SQLColumnExpression[str],
    date: SQLColumnExpression[dt.date],
    contact_id: SQLColumnExpression[Any],
) -> Events:
    return records.with_only_columns(
        get_selected_model(records).id.label("record_id"),
        title.label("record_title"),
        date.label("event_date"),
        contact_id.label("contact_id"),
    )


def select_creation_event(context: CompanyContext, automation: Automation, record_id: UUID) -> Events:
    if automation.trigger == AutomationTrigger.LEAD_CREATED:
        leads = select_visible_leads(context).where(Lead.id == record_id)
        return build_events(leads, Lead.name, cast(Lead.created_at, Date), Lead.id)
    tickets = select_visible_tickets(context).where(Ticket.id == record_id)
    title = func.concat_ws(" · ", Ticket.customer_name, Ticket.number)
    return build_events(tickets, title, cast(Ticket.created_at, Date), Ticket.customer_id)


def get_enabled_date(context: CompanyContext, automation: Automation) -> dt.date:
    return automation.enabled_at.astimezone(context.time_zone).date()


def select_due_policies(context: CompanyContext, automation: Automation, *, paused: bool = False) -> Events:
    window = dt.timedelta(days=automation.days_before_expiry)
    policies = select_visible_policies(context).where(
        match_remindable(ReminderKind.EXPIRY),
        Policy.reminders_paused == paused,
        Policy.end_date.between(context.today, context.today + window),
        or_(
            Policy.end_date > get_enabled_date(context, automation) + window, Policy.created_at > automation.enabled_at
        ),
    )
    title = func.concat_ws(" · ", Policy.customer_name, Policy.policy_no)
    return build_events(policies, title, Policy.end_date, Policy.customer_id)


def select_birthdays(context: CompanyContext, automation: Automation, *, paused: bool = False) -> Events:
    today = context.today
    customers = select_visible_customers(context).where(
        literal(today > get_enabled_date(context, automation)),
        Customer.birthday_key.in_([today.month * 100 + day for day in list_greeted_days(today)]),
        Customer.wishes_paused == paused,
        Customer.created_at < dt.datetime.combine(today, dt.time.min, context.time_zone),
    )
    return build_events(customers, Customer.name, literal(today), Customer.id)


def select_overdue_invoices(context: CompanyContext, automation: Automation) -> Events:
    entry_date = cast(func.timezone(context.company.time_zone, Invoice.created_at), Date)
    invoices = select_visible_invoices(context).where(
        Invoice.status.in_(UNPAID_STATUSES),
        Invoice.due_date < context.today,
        or_(Invoice.due_date >= get_enabled_date(context, automation), Invoice.created_at > automation.enabled_at),
        # Balances that are imported as of today are due today by default, and would all be chased tomorrow.
        or_(~Invoice.is_opening, Invoice.due_date > entry_date),
    )
    title = func.concat_ws(" · ", Invoice.customer_name, Invoice.number)
    return build_events(invoices, title, Invoice.due_date, Invoice.customer_id)


DATED_EVENT_SELECTORS: dict[AutomationTrigger, Callable[[CompanyContext, Automation], Events]] = {
    AutomationTrigger.POLICY_DUE: select_due_policies,
    AutomationTrigger.BIRTHDAY: select_birthdays,
    AutomationTrigger.INVOICE_OVERDUE: select_overdue_invoices,
}


def plan_step(context: CompanyContext, action: RuleAction) -> RunStep:
    due_at = context.now + dt.timedelta(minutes=action.delay_minutes)
    # An immediate reply is welcome at night. A delayed message is not.
    if action.delay_minutes and isinstance(action, SendTemplateAction):
        due_at = find_time_within_hours(context, SENDING_HOURS, due_at)
    return RunStep(action=action, status=StepStatus.WAITING, at=due_at)


def insert_runs(context: CompanyContext, automation: Automation, events: Events) -> Sequence[UUID]:
    """Store a run for each of `events` that has none, and return the new runs' ids."""
    event = events.subquery().c
    steps = [plan_step(context, action) for action in AutomationRead.model_validate(automation).actions]
    contact_column_name = "lead_id" if automation.trigger == AutomationTrigger.LEAD_CREATED else "customer_id"
    columns: dict[str, SQLColumnExpression[Any]] = {
        "id": func.gen_random_uuid(),
        "created_at": literal(context.now),
        "company_id": literal(automation.company_id),
        "automation_id": literal(automation.id),
        "record_type": literal(TRIGGERS[automation.trigger].record_type.value),
        "record_id": event.record_id,
        "record_title": event.record_title,
        "event_date": event.event_date,
        contact_column_name: event.contact_id,
        "steps": literal([step.model_dump(mode="json") for step in steps], JSONB),
        "next_step_at": literal(context.now),
    }
    earlier_runs = select(AutomationRun.id).filter_by(
        automation_id=automation.id, record_id=event.record_id, event_date=event.event_date
    )
    new_runs = insert(AutomationRun).from_select(list(columns), select(*columns.values()).where(~earlier_runs.exists()))
    return context.session.scalars(new_runs.on_conflict_do_nothing().returning(AutomationRun.id)).all()
