from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.billing import billed_items, drafts, issuing, opening_invoices, payments, queries, quotes, reminders
from triveni.billing.schemas import (
    BilledItem,
    InvoiceCreate,
    InvoiceQuery,
    InvoiceRead,
    InvoiceUpdate,
    OpeningInvoiceCreate,
    PaymentCreate,
    PaymentQuery,
    PaymentRead,
    ReminderBatch,
)
from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page, PageQuery

router = APIRouter(prefix=COMPANY_PATH, tags=["billing"], route_class=CompanyRoute)


@router.get("/invoices")
def list_invoices(context: CompanyContext, query: Annotated[InvoiceQuery, Query()]) -> Page[InvoiceRead]:
    return Page[InvoiceRead].model_validate(queries.list_invoices(context, query))


@router.post("/invoices", status_code=201)
def create_invoice(context: CompanyContext, payload: InvoiceCreate, response: Response) -> InvoiceRead:
    result = drafts.create_draft(context, payload)
    response.status_code = result.status
    return InvoiceRead.model_validate(result.record)


@router.get("/invoices/{id}")
def get_invoice(context: CompanyContext, invoice_id: RecordId) -> InvoiceRead:
    return InvoiceRead.model_validate(queries.get_invoice(context, invoice_id))


@router.patch("/invoices/{id}")
def update_invoice(context: CompanyContext, invoice_id: RecordId, payload: InvoiceUpdate) -> InvoiceRead:
    return InvoiceRead.model_validate(drafts.update_draft(context, invoice_id, payload))


@router.post("/invoices/{id}/issue")
def issue_invoice(context: CompanyContext, invoice_id: RecordId) -> InvoiceRead:
    return InvoiceRead.model_validate(issuing.issue_invoice(context, invoice_id))


@router.post("/invoices/{id}/cancel")
def cancel_invoice(context: CompanyContext, invoice_id: RecordId) -> InvoiceRead:
    return InvoiceRead.model_validate(issuing.cancel_invoice(context, invoice_id))


@router.post("/invoices/{id}/convert")
def convert_quote(context: CompanyContext, quote_id: RecordId) -> InvoiceRead:
    return InvoiceRead.model_validate(quotes.convert_quote(context, quote_id))


@router.post("/opening-invoices", status_code=201)
def create_opening_invoice(context: CompanyContext, payload: OpeningInvoiceCreate, response: Response) -> InvoiceRead:
    result = opening_invoices.create_opening_invoice(context, payload)
    response.status_code = result.status
    return InvoiceRead.model_validate(result.record)


@router.get("/billed-items")
def list_billed_items(context: CompanyContext) -> Page[BilledItem]:
    return Page(items=billed_items.list_billed_items(context), next_cursor=None)


@router.post("/payment-reminders")
def send_overdue_reminders(context: CompanyContext, payload: PageQuery) -> ReminderBatch:
    return reminders.send_overdue_reminders(context, payload)


@router.get("/payments")
def list_payments(context: CompanyContext, query: Annotated[PaymentQuery, Query()]) -> Page[PaymentRead]:
    return Page[PaymentRead].model_validate(queries.list_payments(context, query))


@router.post("/payments", status_code=201)
def create_payment(context: CompanyContext, payload: PaymentCreate, response: Response) -> PaymentRead:
    result = payments.record_payment(context, payload)
    response.status_code = result.status
    return PaymentRead.model_validate(result.record)


@router.get("/payments/{id}")
def get_payment(context: CompanyContext, payment_id: RecordId) -> PaymentRead:
    return PaymentRead.model_validate(queries.get_payment(context, payment_id))


@router.post("/payments/{id}/reverse")
def reverse_payment(context: CompanyContext, payment_id: RecordId) -> PaymentRead:
    return PaymentRead.model_validate(payments.reverse_payment(context, payment_id))
