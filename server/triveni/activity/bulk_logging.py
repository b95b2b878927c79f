from collections.abc import Callable, Sequence

from triveni.activity.models import Action, Activity
from triveni.activity.service import Subject
from triveni.companies.context import CompanyContext
from triveni.core.bulk_copy import copy_rows
from triveni.core.records import RecordT


def copy_logged_records(
    context: CompanyContext, records: Sequence[RecordT], describe_record: Callable[[RecordT], Subject]
) -> None:
    """Insert `records` as created now by this member, each with its activity entry.

    They are of one model, have their ids, and stay outside the session.
    """
    if not records:
        return
    shared_values = {"company_id": context.company_id, "created_at": context.now}
    record_values = shared_values | {"created_by_id": context.user_id}
    activity_values = shared_values | {"actor_id": context.user_id, "action": Action.CREATED, "changes": []}
    copy_rows(context.session, type(records[0]), [vars(record) | record_values for record in records])
    copy_rows(context.session, Activity, [vars(describe_record(record)) | activity_values for record in records])
