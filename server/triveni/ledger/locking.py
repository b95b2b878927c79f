from triveni.activity.service import Subject, log_update
from triveni.companies.book_lock import set_lock_date
from triveni.companies.context import CompanyContext
from triveni.ledger.schemas import BookLock
from triveni.records.models import RecordType


def update_book_lock(context: CompanyContext, payload: BookLock) -> None:
    changes = set_lock_date(context, payload.locked_through_date)
    log_update(context, Subject(RecordType.COMPANY, context.company_id, context.company.name), changes)
