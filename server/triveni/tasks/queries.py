from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_

from triveni.companies.context import CompanyContext
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import get_record
from triveni.core.text_search import match_search_text
from triveni.leads.queries import list_customer_lead_ids
from triveni.tasks.models import Task
from triveni.tasks.schemas import TaskQuery
from triveni.tasks.visibility import select_visible_tasks

EARLIEST_DUE_FIRST = SortOrder(Task.sort_due, Task.id)
LATEST_COMPLETED_FIRST = SortOrder(Task.completed_at, Task.id, descending=True)


def select_open_tasks(context: CompanyContext) -> Select[Task]:
    return select_visible_tasks(context).where(Task.completed_at.is_(None))


def get_task(context: CompanyContext, task_id: UUID) -> Task:
    return get_record(context, select_visible_tasks(context), task_id)


def match_customer_tasks(context: CompanyContext, customer_id: UUID) -> ColumnElement[bool]:
    return or_(Task.customer_id == customer_id, Task.lead_id.in_(list_customer_lead_ids(context, customer_id)))


def select_listed_tasks(context: CompanyContext, query: TaskQuery) -> Select[Task]:
    tasks = select_visible_tasks(context).filter_by(
        **query.model_dump(include={"assignee_id", "project_id", "record_id"}, exclude_none=True)
    )
    if query.q:
        tasks = tasks.where(match_search_text(Task.search_text, query.q))
    if query.priority:
        tasks = tasks.where(Task.priority.in_(query.priority))
    if query.customer_id:
        tasks = tasks.where(match_customer_tasks(context, query.customer_id))
    return tasks.where(Task.completed_at.is_not(None) if query.done else Task.completed_at.is_(None))


def get_task_order(query: TaskQuery) -> SortOrder:
    return LATEST_COMPLETED_FIRST if query.done else EARLIEST_DUE_FIRST


def list_tasks(context: CompanyContext, query: TaskQuery) -> RowPage[Task]:
    return fetch_page(context.session, select_listed_tasks(context, query), get_task_order(query), query)
