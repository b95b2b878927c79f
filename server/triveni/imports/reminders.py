"""Counts and starts the reminders that an import has held back."""

import itertools
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, literal, select, update

from triveni.automations.forecasts import forecast_runs
from triveni.companies.context import CompanyContext
from triveni.companies.models import Mode
from triveni.core.errors import ConflictError, ErrorCode
from triveni.core.records import lock_record
from triveni.customers.bulk_creation import resume_wishes
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.imports.models import Import, ImportBatch, ImportReminderStatus, ImportStatus
from triveni.imports.schemas import ImportReminders
from triveni.imports.visibility import select_visible_imports
from triveni.insurance.birthdays import select_ungreeted_customer_ids
from triveni.insurance.bulk_creation import resume_reminders
from triveni.insurance.models import LIVE_STATUSES, Policy, ReminderChannel, ReminderKind
from triveni.insurance.reachability import list_connected_channels
from triveni.insurance.reminders import select_unreminded_policies
from triveni.insurance.switches import get_switches
from triveni.insurance.visibility import select_visible_policies
from triveni.leads.bulk_creation import schedule_follow_ups
from triveni.leads.models import OPEN_STAGES, Lead
from triveni.leads.visibility import select_visible_leads


def select_held_ids(record: Import) -> Select[UUID]:
    return select(func.unnest(ImportBatch.held_record_ids)).where(ImportBatch.import_id == record.id)


def select_paused_policies(context: CompanyContext, record: Import) -> Select[Policy]:
    return select_visible_policies(context).where(Policy.id.in_(select_held_ids(record)), Policy.reminders_paused)


def select_paused_customers(context: CompanyContext, record: Import, *, deleted: bool = False) -> Select[Customer]:
    customers = select_visible_customers(context, deleted=deleted)
    return customers.where(Customer.id.in_(select_held_ids(record)), Customer.wishes_paused)


def select_unscheduled_leads(context: CompanyContext, record: Import) -> Select[Lead]:
    return select_visible_leads(context).where(
        Lead.id.in_(select_held_ids(record)),
        Lead.stage.in_(OPEN_STAGES),
        Lead.next_follow_up > context.now,
        Lead.pending_reminder_at.is_(None),
    )


def select_due_reminders(context: CompanyContext, record: Import, channels: list[ReminderChannel]) -> list[Select[Any]]:
    return [
        select_unreminded_policies(context, kind, channel, paused=True).where(Policy.id.in_(select_held_ids(record)))
        for kind, channel in itertools.product(ReminderKind, channels)
    ]


def select_due_messages(context: CompanyContext, record: Import) -> list[Select[Any]]:
    """Return the sending jobs' own selections, applied to the paused records."""
    switches, channels = get_switches(context), list_connected_channels(context)
    selections = []
    if switches.sends_renewal_reminders:
        selections += select_due_reminders(context, record, [ReminderChannel(channel) for channel in channels])
    if switches.sends_birthday_wishes:
        customer_ids = select_ungreeted_customer_ids(context, paused=True)
        selections.append(customer_ids.where(Customer.id.in_(select_held_ids(record))))
    return selections


def build_total_count(selections: Sequence[Select[Any]]) -> ColumnElement[int]:
    total: ColumnElement[int] = literal(0)
    for selection in selections:
        total += select(func.count()).select_from(selection.subquery()).scalar_subquery()
    return total


def count_reminders(context: CompanyContext, record: Import) -> ImportReminders:
    has_insurance = Mode.INSURANCE in context.company.modes
    forecasts = forecast_runs(context, select_held_ids(record))
    selections: dict[str, list[Select[Any]]] = {
        "message_count": select_due_messages(context, record) if has_insurance else [],
        "automation_run_count": [forecast.events for forecast in forecasts],
        "automation_message_count": [forecast.events for forecast in forecasts for _ in forecast.send_actions],
        "alert_count": select_due_reminders(context, record, [ReminderChannel.AGENT_ALERT] if has_insurance else []),
        "policy_count": [select_paused_policies(context, record).where(Policy.status.in_(LIVE_STATUSES))],
        "birthday_count": [select_paused_customers(context, record)],
        "follow_up_count": [select_unscheduled_leads(context, record)],
    }
    counts = select(*(build_total_count(group).label(name) for name, group in selections.items()))
    return ImportReminders.model_validate(context.session.execute(counts).one())


def start_reminders(context: CompanyContext, import_id: UUID) -> Import:
    """The records are released once, so a repeated request does not undo a pause that a member has set since."""
    record = lock_record(context, select_visible_imports(context), import_id)
    if record.status in (ImportStatus.PREVIEW, ImportStatus.RUNNING):
        raise ConflictError(ErrorCode.IMPORT_UNFINISHED, f"Import id={import_id} has status={record.status}")
    resume_reminders(context, select_paused_policies(context, record))
    resume_wishes(context, select_paused_customers(context, record))
    # No other step releases a customer, so one that is restored later would stay paused.
    resume_wishes(context, select_paused_customers(context, record, deleted=True))
    schedule_follow_ups(context, select_unscheduled_leads(context, record))
    context.session.execute(update(ImportBatch).filter_by(import_id=record.id).values(held_record_ids=[]))
    if record.reminder_status:
        record.reminder_status = ImportReminderStatus.STARTED
    return record
