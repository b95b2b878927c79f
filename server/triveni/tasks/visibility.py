from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, or_

from triveni.companies.context import CompanyContext
from triveni.core.records import get_selected_model, select_company_rows
from triveni.customers.visibility import select_visible_customers
from triveni.insurance.visibility import select_visible_policies
from triveni.leads.visibility import select_visible_leads
from triveni.tasks.models import Project, Task


def select_visible_projects(context: CompanyContext, *, deleted: bool = False) -> Select[Project]:
    return select_company_rows(Project, context.company_id, deleted)


def select_visible_tasks(context: CompanyContext, *, deleted: bool = False) -> Select[Task]:
    """A task is as visible as the customer, lead and policy that it belongs to."""
    return select_company_rows(Task, context.company_id, deleted).where(
        match_visible_parent(Task.customer_id, select_visible_customers(context)),
        match_visible_parent(Task.lead_id, select_visible_leads(context)),
        match_visible_parent(Task.policy_id, select_visible_policies(context)),
    )


def match_visible_parent(parent_id: SQLColumnExpression[UUID | None], visible_rows: Select[Any]) -> ColumnElement[bool]:
    row_id = get_selected_model(visible_rows).id
    # PostgreSQL may answer an EXISTS under OR by hashing the whole table. A scalar subquery is one index lookup.
    visible_id = visible_rows.with_only_columns(row_id).where(row_id == parent_id).correlate(Task).scalar_subquery()
    return or_(parent_id.is_(None), visible_id.is_not(None))
