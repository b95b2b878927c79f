from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from triveni.billing.credit_notes.queries import get_credit_note
from triveni.billing.documents import links
from triveni.billing.documents.layout import TEMPLATE_DIRECTORY
from triveni.billing.documents.rendering import render_record
from triveni.billing.queries import get_invoice, get_payment
from triveni.billing.schemas import DocumentLink
from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pages import render_page
from triveni.runtime.dependencies import ContextDep

router = APIRouter(prefix=COMPANY_PATH, tags=["billing"], route_class=CompanyRoute)
public_router = APIRouter(include_in_schema=False)


@router.get("/invoices/{id}/document", response_class=HTMLResponse)
def get_invoice_document(context: CompanyContext, invoice_id: RecordId) -> HTMLResponse:
    return render_record(context, get_invoice(context, invoice_id))


@router.get("/credit-notes/{id}/document", response_class=HTMLResponse)
def get_credit_note_document(context: CompanyContext, note_id: RecordId) -> HTMLResponse:
    return render_record(context, get_credit_note(context, note_id))


@router.get("/payments/{id}/document", response_class=HTMLResponse)
def get_payment_document(context: CompanyContext, payment_id: RecordId) -> HTMLResponse:
    return render_record(context, get_payment(context, payment_id))


@router.get("/document-links/{id}")
def get_document_link(context: CompanyContext, record_id: RecordId) -> DocumentLink:
    return DocumentLink(url=links.get_document_url(context, record_id))


@router.post("/document-links/{id}/revoke")
def revoke_document_link(context: CompanyContext, record_id: RecordId) -> DocumentLink:
    return DocumentLink(url=links.revoke_document_link(context, record_id))


@public_router.get("/d/{token}")
def show_linked_document(context: ContextDep, token: str) -> HTMLResponse:
    if document := links.find_linked_document(context, token):
        return render_record(context, document)
    return render_page(f"{TEMPLATE_DIRECTORY}/invalid_link.html", 404)
