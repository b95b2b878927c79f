from sqlalchemy import Select, select

from triveni.companies.context import CompanyContext
from triveni.notes.models import Note
from triveni.records.visibility import match_visible_record


def select_visible_notes(context: CompanyContext) -> Select[Note]:
    return select(Note).where(
        Note.company_id == context.company_id, match_visible_record(context, Note.record_type, Note.record_id)
    )
