"""What appears on Today. Each function describes one kind of row."""

import datetime as dt
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Date,
    Select,
    SQLColumnExpression,
    and_,
    case,
    false,
    func,
    literal,
    not_,
    or_,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute

from triveni.billing.models import AMOUNT_DUE, UNPAID_STATUSES, Invoice
from triveni.billing.visibility import select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.companies.models import Mode
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.insurance.models import Policy, ReminderKind
from triveni.insurance.renewals import match_remindable
from triveni.insurance.rules import GRACE_DAY_COUNT, list_greeted_days
from triveni.insurance.visibility import select_visible_policies
from triveni.leads.models import Lead
from triveni.leads.queries import select_followed_leads
from triveni.records.models import RecordType
from triveni.tasks.models import Task
from triveni.tasks.queries import select_open_tasks
from triveni.today.schemas import AgendaFilter, AgendaKind

UPCOMING_DAY_COUNT = 7


class AgendaSource(NamedTuple):
    kind: AgendaKind
    rows: Select[Any]
    # A date or an instant, with an index that orders `rows` by it.
    due: ColumnElement[Any] | InstrumentedAttribute[Any]
    # Fields of `AgendaItem`. `record_id` defaults to the row's id.
    columns: dict[str, SQLColumnExpression[Any]]


def build_lead_source(context: CompanyContext) -> AgendaSource:
    leads = select_followed_leads(context).where(or_(Lead.assignee_id == context.user_id, Lead.assignee_id.is_(None)))
    return AgendaSource(
        AgendaKind.FOLLOW_UP,
        leads,
        Lead.sort_follow_up,
        {"record_type": literal(RecordType.LEAD.value), "title": Lead.name, "phone": Lead.phone},
    )


def match_call_task() -> ColumnElement[bool]:
    return and_(Task.is_follow_up, Task.record_id.is_not(None))


def build_call_task_source(context: CompanyContext) -> AgendaSource:
    return AgendaSource(
        AgendaKind.FOLLOW_UP,
        select_open_tasks(context).where(Task.assignee_id == context.user_id, match_call_task()),
        Task.sort_due,
        {
            "record_type": Task.record_type,
            "record_id": Task.record_id,
            # An asset, for one, has no contact.
            "title": func.coalesce(Task.contact_name, Task.title),
            "detail": func.nullif(Task.record_title, Task.contact_name),
            "phone": Task.contact_phone,
        },
    )


def build_task_source(context: CompanyContext) -> AgendaSource:
    return AgendaSource(
        AgendaKind.TASK,
        select_open_tasks(context).where(Task.assignee_id == context.user_id, not_(match_call_task())),
        Task.sort_due,
        {"record_type": literal(RecordType.TASK.value), "title": Task.title, "detail": Task.contact_name},
    )


POLICY_COLUMNS: dict[str, SQLColumnExpression[Any]] = {
    "record_type": literal(RecordType.POLICY.value),
    "title": Policy.customer_name,
    "detail": Policy.policy_no,
    "amount": Policy.total_premium,
    "phone": Policy.customer_phone,
    "customer_id": Policy.customer_id,
}


def select_remindable_policies(context: CompanyContext, kind: ReminderKind) -> Select[Policy]:
    is_enabled = Mode.INSURANCE in context.company.modes
    return select_visible_policies(context).where(match_remindable(kind) if is_enabled else false())


def build_renewal_source(context: CompanyContext) -> AgendaSource:
    is_not_lapsed = Policy.end_date >= context.today - dt.timedelta(days=GRACE_DAY_COUNT)
    policies = select_remindable_policies(context, ReminderKind.EXPIRY).where(is_not_lapsed)
    return AgendaSource(AgendaKind.RENEWAL, policies, Policy.end_date, POLICY_COLUMNS)


def build_premium_source(context: CompanyContext) -> AgendaSource:
    policies = select_remindable_policies(context, ReminderKind.INSTALMENT)
    return AgendaSource(AgendaKind.PREMIUM, policies, Policy.next_premium_date, POLICY_COLUMNS)


def build_invoice_source(context: CompanyContext) -> AgendaSource:
    return AgendaSource(
        AgendaKind.DUE,
        select_visible_invoices(context).where(Invoice.status.in_(UNPAID_STATUSES)),
        Invoice.due_date,
        {
            "record_type": literal(RecordType.INVOICE.value),
            "title": Invoice.customer_name,
            "detail": Invoice.number,
            "amount": AMOUNT_DUE,
            "phone": select(Customer.phone).where(Customer.id == Invoice.customer_id).scalar_subquery(),
            "customer_id": Invoice.customer_id,
        },
    )


def build_birthday_source(context: CompanyContext) -> AgendaSource:
    """A birthday that has passed is not overdue, so only the coming days are mapped to dates."""
    dates = [context.today + dt.timedelta(days=offset) for offset in range(UPCOMING_DAY_COUNT + 1)]
    dates_by_key = {date.month * 100 + day: date for date in dates for day in list_greeted_days(date)}
    return AgendaSource(
        AgendaKind.BIRTHDAY,
        select_visible_customers(context).where(Customer.birthday_key.in_(dates_by_key)),
        case(dates_by_key, value=Customer.birthday_key).cast(Date),
        {
            "record_type": literal(RecordType.CUSTOMER.value),
            "title": Customer.name,
            "phone": Customer.phone,
            "customer_id": Customer.id,
        },
    )


SOURCE_BUILDERS = [
    build_lead_source,
    build_call_task_source,
    build_task_source,
    build_renewal_source,
    build_premium_source,
    build_invoice_source,
    build_birthday_source,
]


def list_agenda_sources(context: CompanyContext, filters: AgendaFilter) -> list[AgendaSource]:
    sources = [build_source(context) for build_source in SOURCE_BUILDERS]
    return [source for source in sources if not filters.kind or source.kind in filters.kind]
