from contextlib import suppress
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.exc import IntegrityError

from triveni.activity.service import purge_activities
from triveni.attachments.service import purge_attachments
from triveni.core.context import Context
from triveni.core.database import RESTORE_PERIOD, DeletableRecord
from triveni.notes.service import purge_notes
from triveni.notifications.service import purge_notifications
from triveni.runtime.resources import Runtime
from triveni.soft_deletion.policies import DELETION_POLICIES


def select_expired_ids(context: Context, model: type[DeletableRecord]) -> Select[UUID]:
    return select(model.id).where(model.deleted_at <= context.now - RESTORE_PERIOD)


def purge_record(runtime: Runtime, model: type[DeletableRecord], record_id: UUID) -> None:
    # A foreign key refuses to purge a record that a document or ledger entry refers to. That record stays hidden.
    with suppress(IntegrityError), runtime.begin_transaction() as context:
        if context.session.scalar(select_expired_ids(context, model).where(model.id == record_id).with_for_update()):
            purge_attachments(context, record_id)
            purge_activities(context, record_id)
            purge_notes(context, record_id)
            purge_notifications(context, record_id)
            context.session.execute(delete(model).where(model.id == record_id))


def purge_deleted_records(runtime: Runtime) -> None:
    for model in [policy.model for policy in DELETION_POLICIES.values() if policy.is_purged]:
        with runtime.begin_transaction() as context:
            record_ids = context.session.scalars(select_expired_ids(context, model)).all()
        for record_id in record_ids:
            purge_record(runtime, model, record_id)
