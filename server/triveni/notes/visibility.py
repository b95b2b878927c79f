from sqlalchemy import Select, select

from triveni.companies.context import CompanyContext
from triveni.notes.models import Note
from triveni.records.visibility import is_record_visible


def select_visible_notes(context: CompanyContext) -> Select[Note]:
    return select(Note).where(
        Note.company_id == context.company.id, is_record_visible(context, Note.record_type, Note.record_id)
    )
