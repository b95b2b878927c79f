from uuid import UUID

from sqlalchemy import ColumnElement, update

from triveni.companies.context import CompanyContext
from triveni.tasks.models import Task


def transfer_open_tasks(
    context: CompanyContext, matches_record: ColumnElement[bool], old_owner_id: UUID | None, new_owner_id: UUID | None
) -> None:
    """Move the old owner's tasks with their lead or policy, because that owner may no longer see them.

    Without `new_owner_id` they go to the caller."""
    context.session.execute(
        update(Task)
        .filter_by(company_id=context.company_id, assignee_id=old_owner_id, completed_at=None)
        .where(matches_record)
        .values(assignee_id=new_owner_id or context.user_id)
    )
