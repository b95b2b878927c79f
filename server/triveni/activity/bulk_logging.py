from collections.abc import Callable, Sequence

from triveni.activity.models import Action, Activity
from triveni.activity.service import Subject
from triveni.companies.context import CompanyContext
from triveni.core.bulk_copy import copy_records
from triveni.core.records import RecordT


def copy_logged_records(
    context: CompanyContext, records: Sequence[RecordT], describe_record: Callable[[RecordT], Subject]
) -> None:
    """Insert `records`, which have ids, as created now by this member, each with its activity entry."""
    for record in records:
        record.company_id, record.created_by_id, record.created_at = context.company.id, context.user_id, context.now
    activities = [
        Activity(
            **vars(describe_record(record)),
            company_id=context.company.id,
            actor_id=context.user_id,
            created_at=context.now,
            action=Action.CREATED,
            changes=[],
        )
        for record in records
    ]
    copy_records(context.session, records)
    copy_records(context.session, activities)
