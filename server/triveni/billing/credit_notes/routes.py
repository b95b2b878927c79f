from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.billing.credit_notes import queries, service
from triveni.billing.credit_notes.schemas import CreditNoteCreate, CreditNoteLineRead, CreditNoteQuery, CreditNoteRead
from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page

router = APIRouter(prefix=COMPANY_PATH, tags=["billing"], route_class=CompanyRoute)


@router.get("/credit-notes")
def list_credit_notes(context: CompanyContext, query: Annotated[CreditNoteQuery, Query()]) -> Page[CreditNoteRead]:
    return Page[CreditNoteRead].model_validate(queries.list_credit_notes(context, query))


@router.post("/credit-notes", status_code=201)
def create_credit_note(context: CompanyContext, payload: CreditNoteCreate, response: Response) -> CreditNoteRead:
    result = service.issue_credit_note(context, payload)
    response.status_code = result.status
    return CreditNoteRead.model_validate(result.record)


@router.get("/credit-notes/{id}")
def get_credit_note(context: CompanyContext, note_id: RecordId) -> CreditNoteRead:
    return CreditNoteRead.model_validate(queries.get_credit_note(context, note_id))


@router.post("/credit-notes/{id}/cancel")
def cancel_credit_note(context: CompanyContext, note_id: RecordId) -> CreditNoteRead:
    return CreditNoteRead.model_validate(service.cancel_credit_note(context, note_id))


@router.get("/invoices/{id}/uncredited-lines")
def list_uncredited_lines(context: CompanyContext, invoice_id: RecordId) -> Page[CreditNoteLineRead]:
    return Page(items=queries.list_uncredited_lines(context, invoice_id), next_cursor=None)
