from uuid import UUID

from sqlalchemy import delete

from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity
from triveni.companies.context import CompanyContext
from triveni.core.context import Context
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import Change, CreateResult, find_replay
from triveni.leads.queries import list_customer_lead_ids
from triveni.notes.models import Note
from triveni.notes.schemas import NoteCreate, NoteQuery
from triveni.notes.visibility import select_visible_notes
from triveni.records.links import get_link
from triveni.records.models import RecordType
from triveni.records.visibility import require_visible_record
from triveni.tasks.service import complete_follow_up_tasks

NEWEST_FIRST = SortOrder(Note.created_at, Note.id, descending=True)


def list_notes(context: CompanyContext, query: NoteQuery) -> RowPage[Note]:
    """Notes stay on a lead after conversion, so a customer's notes include those of its visible leads."""
    require_visible_record(context, query.record_type, query.record_id)
    record_ids = [query.record_id]
    if query.record_type == RecordType.CUSTOMER:
        record_ids += list_customer_lead_ids(context, query.record_id)
    notes = select_visible_notes(context).where(Note.record_id.in_(record_ids))
    return fetch_page(context.session, notes, NEWEST_FIRST, query)


def create_note(context: CompanyContext, payload: NoteCreate) -> CreateResult[Note]:
    if replay := find_replay(context, select_visible_notes(context), payload.id):
        return replay
    link = get_link(context, payload.record_type, payload.record_id)
    content = payload.model_dump(include={"body", "call_outcome"}, exclude_none=True)
    if not content:
        raise InvalidInputError({"body": FieldErrorCode.REQUIRED}, "body or callOutcome is required")
    note = Note(**payload.model_dump())
    context.insert_record(note)
    if note.call_outcome:
        complete_follow_up_tasks(context, note.record_id)
    log_activity(
        context,
        Action.CALLED if note.call_outcome else Action.NOTED,
        Subject(note.record_type, note.record_id, link.record_title, customer_id=link.customer_id),
        {name: Change(None, value) for name, value in content.items()},
    )
    return CreateResult(note)


def purge_notes(context: Context, record_id: UUID) -> None:
    context.session.execute(delete(Note).filter_by(record_id=record_id))
