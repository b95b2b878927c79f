from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.billing.schemas import InvoiceRead
from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page, PageQuery
from triveni.rental.invoicing import generation, queries, runs
from triveni.rental.invoicing.schemas import (
    BillingRunCreate,
    BillingRunItemRead,
    BillingRunRead,
    PendingBillingFilter,
    PendingBillingQuery,
    PendingBillingTotals,
    PendingCustomer,
    RentalInvoiceCreate,
    RentalSummary,
)

router = APIRouter(prefix=COMPANY_PATH, tags=["rental"], route_class=CompanyRoute)


@router.get("/pending-billing")
def list_pending_billing(
    context: CompanyContext, query: Annotated[PendingBillingQuery, Query()]
) -> Page[PendingCustomer]:
    return queries.list_pending_customers(context, query)


@router.get("/pending-billing/totals")
def summarize_pending_billing(
    context: CompanyContext, query: Annotated[PendingBillingFilter, Query()]
) -> PendingBillingTotals:
    return queries.summarize_pending_billing(context, query)


@router.post("/pending-billing/invoices", status_code=201)
def generate_rental_invoice(context: CompanyContext, payload: RentalInvoiceCreate, response: Response) -> InvoiceRead:
    """Also issues the pending credits as credit notes. With only credits, it returns 200 and the credited invoice."""
    result = generation.bill_customer(context, payload)
    response.status_code = 201 if result.is_new_invoice else 200
    return InvoiceRead.model_validate(result.invoice)


@router.get("/challans/{id}/invoices")
def list_challan_invoices(
    context: CompanyContext, challan_id: RecordId, query: Annotated[PageQuery, Query()]
) -> Page[InvoiceRead]:
    """The uncancelled invoices that bill days of the challan, newest first."""
    return Page[InvoiceRead].model_validate(queries.list_challan_invoices(context, challan_id, query))


@router.post("/billing-runs", status_code=201)
def start_billing_run(context: CompanyContext, payload: BillingRunCreate, response: Response) -> BillingRunRead:
    result = runs.start_billing_run(context, payload)
    response.status_code = result.status
    return runs.summarize_billing_run(context, result.record)


@router.get("/billing-runs/{id}")
def get_billing_run(context: CompanyContext, run_id: RecordId) -> BillingRunRead:
    return runs.summarize_billing_run(context, runs.get_billing_run(context, run_id))


@router.get("/billing-runs/{id}/items")
def list_billing_run_items(
    context: CompanyContext, run_id: RecordId, query: Annotated[PageQuery, Query()]
) -> Page[BillingRunItemRead]:
    """The run's customers by name, with the refused ones first."""
    return Page[BillingRunItemRead].model_validate(runs.list_run_items(context, run_id, query))


@router.get("/rental-summary")
def get_rental_summary(context: CompanyContext) -> RentalSummary:
    return queries.summarize_rentals(context)
