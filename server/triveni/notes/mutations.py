from typing import Literal

from triveni.companies.context import CompanyContext
from triveni.companies.mutations import BaseMutation
from triveni.notes.schemas import NoteCreate
from triveni.notes.service import create_note


class NoteMutation(BaseMutation):
    type: Literal["note.create"]
    payload: NoteCreate

    def apply_write(self, context: CompanyContext) -> int:
        return create_note(context, self.add_record_id(self.payload)).status
