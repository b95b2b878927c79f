from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page, PageQuery
from triveni.ledger import journals, locking
from triveni.ledger.schemas import BookLock, JournalCreate, JournalRead

router = APIRouter(prefix=COMPANY_PATH, tags=["ledger"], route_class=CompanyRoute)


@router.get("/journals")
def list_journals(context: CompanyContext, query: Annotated[PageQuery, Query()]) -> Page[JournalRead]:
    return Page[JournalRead].model_validate(journals.list_journals(context, query))


@router.post("/journals", status_code=201)
def create_journal(context: CompanyContext, payload: JournalCreate, response: Response) -> JournalRead:
    result = journals.create_journal(context, payload)
    response.status_code = result.status
    return JournalRead.model_validate(result.record)


@router.get("/journals/{id}")
def get_journal(context: CompanyContext, journal_id: RecordId) -> JournalRead:
    return JournalRead.model_validate(journals.get_journal(context, journal_id))


@router.post("/journals/{id}/reverse")
def reverse_journal(context: CompanyContext, journal_id: RecordId) -> JournalRead:
    return JournalRead.model_validate(journals.reverse_journal(context, journal_id))


@router.get("/book-lock")
def get_book_lock(context: CompanyContext) -> BookLock:
    return BookLock.model_validate(context.company)


@router.patch("/book-lock")
def update_book_lock(context: CompanyContext, payload: BookLock) -> BookLock:
    locking.update_book_lock(context, payload)
    return BookLock.model_validate(context.company)
