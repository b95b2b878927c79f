from contextlib import suppress
from uuid import UUID

from sqlalchemy import Select, delete, or_, select, union_all
from sqlalchemy.exc import IntegrityError

from triveni.activity.service import purge_activities
from triveni.attachments.service import purge_attachments
from triveni.core.context import Context
from triveni.core.database import RESTORE_PERIOD, DeletableRecord
from triveni.insurance.models import Claim
from triveni.notes.service import purge_notes
from triveni.notifications.service import purge_notifications
from triveni.runtime.resources import Runtime
from triveni.soft_deletion.policies import DELETION_POLICIES
from triveni.tasks.models import Task
from triveni.tickets.models import Ticket


def select_expired_ids(context: Context, model: type[DeletableRecord]) -> Select[UUID]:
    return select(model.id).where(model.deleted_at <= context.now - RESTORE_PERIOD)


def list_cascaded_ids(context: Context, record_id: UUID) -> list[UUID]:
    """Return the ids of the claims, tickets and tasks that a foreign key deletes with the record."""
    cascaded_ids = union_all(
        select(Claim.id).filter_by(policy_id=record_id),
        select(Ticket.id).filter_by(customer_id=record_id),
        select(Task.id).where(
            or_(Task.customer_id == record_id, Task.lead_id == record_id, Task.policy_id == record_id)
        ),
    )
    return list(context.session.scalars(cascaded_ids))


def purge_dependent_rows(context: Context, record_id: UUID) -> None:
    """These tables refer to records of any type, so no foreign key deletes their rows."""
    purge_attachments(context, record_id)
    purge_activities(context, record_id)
    purge_notes(context, record_id)
    purge_notifications(context, record_id)


def purge_record(runtime: Runtime, model: type[DeletableRecord], record_id: UUID) -> None:
    # A foreign key refuses to purge a record that a document or ledger entry refers to. That record stays hidden.
    with suppress(IntegrityError), runtime.begin_transaction() as context:
        if context.session.scalar(select_expired_ids(context, model).where(model.id == record_id).with_for_update()):
            for purged_id in [record_id, *list_cascaded_ids(context, record_id)]:
                purge_dependent_rows(context, purged_id)
            context.session.execute(delete(model).where(model.id == record_id))


def purge_deleted_records(runtime: Runtime) -> None:
    for model in [policy.model for policy in DELETION_POLICIES.values() if policy.is_purged]:
        with runtime.begin_transaction() as context:
            record_ids = context.session.scalars(select_expired_ids(context, model)).all()
        for record_id in record_ids:
            purge_record(runtime, model, record_id)
