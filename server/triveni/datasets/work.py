from sqlalchemy import Numeric, extract, func

from triveni.companies.context import CompanyContext
from triveni.core.pagination import SortOrder
from triveni.custom_fields.models import CustomEntity
from triveni.datasets.fields import (
    Dataset,
    define_category,
    define_customer,
    define_instant,
    define_member,
    define_number,
    define_rate,
    define_text,
)
from triveni.datasets.schemas import Vocabulary
from triveni.records.models import RecordType
from triveni.tasks.models import Task
from triveni.tasks.visibility import select_visible_tasks
from triveni.tickets.models import Ticket
from triveni.tickets.visibility import select_visible_tickets

SECONDS_PER_HOUR = 3600


def build_task_dataset(context: CompanyContext) -> Dataset:
    return Dataset(
        rows=select_visible_tasks(context),
        order=SortOrder(Task.created_at, Task.id, descending=True),
        record_type=RecordType.TASK,
        record_id=Task.id,
        title=Task.title,
        subtitle=Task.assignee_name,
        fields=[
            define_text("title", Task.title),
            define_category("status", Task.status, Vocabulary.TASK_STATUS),
            define_category("priority", Task.priority, Vocabulary.PRIORITY),
            define_member("assigneeId", Task.assignee_id),
            define_category("projectId", Task.project_name),
            define_text("recordId", Task.record_title),
            define_instant(context, "createdAt", Task.created_at),
            define_instant(context, "dueAt", Task.due_at),
            define_instant(context, "completedAt", Task.completed_at),
            define_text("note", Task.note),
            define_rate("completionRate", Task.completed_at.is_not(None)),
        ],
    )


def build_ticket_dataset(context: CompanyContext) -> Dataset:
    resolution_hours = extract("epoch", Ticket.resolved_at - Ticket.created_at) / SECONDS_PER_HOUR
    return Dataset(
        rows=select_visible_tickets(context),
        order=SortOrder(Ticket.created_at, Ticket.id, descending=True),
        record_type=RecordType.TICKET,
        record_id=Ticket.id,
        title=Ticket.subject,
        subtitle=Ticket.customer_name,
        custom_entity=CustomEntity.TICKET,
        fields=[
            define_text("number", Ticket.number),
            define_text("subject", Ticket.subject),
            define_category("status", Ticket.status, Vocabulary.TICKET_STATUS),
            define_category("priority", Ticket.priority, Vocabulary.PRIORITY),
            define_customer(Ticket.customer_id),
            define_text("phone", Ticket.customer_phone),
            define_member("assigneeId", Ticket.assignee_id),
            define_instant(context, "createdAt", Ticket.created_at),
            define_instant(context, "resolvedAt", Ticket.resolved_at),
            define_number("resolutionHours", func.round(resolution_hours, 2, type_=Numeric())),
            define_text("note", Ticket.note),
        ],
    )
