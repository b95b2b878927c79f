from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute
from triveni.core.pagination import Page
from triveni.notes import service
from triveni.notes.schemas import NoteCreate, NoteQuery, NoteRead

router = APIRouter(prefix=f"{COMPANY_PATH}/notes", tags=["notes"], route_class=CompanyRoute)


@router.get("")
def list_notes(context: CompanyContext, query: Annotated[NoteQuery, Query()]) -> Page[NoteRead]:
    return Page[NoteRead].model_validate(service.list_notes(context, query))


@router.post("", status_code=201)
def create_note(context: CompanyContext, payload: NoteCreate, response: Response) -> NoteRead:
    result = service.create_note(context, payload)
    response.status_code = result.status
    return NoteRead.model_validate(result.record)
