from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.billing.schemas import InvoiceRead
from triveni.companies.dependencies import COMPANY_PATH, CompanyContextDep, RecordId
from triveni.rental.invoicing import generation, queries, runs
from triveni.rental.invoicing.schemas import (
    BillingRunCreate,
    BillingRunRead,
    PendingBilling,
    PendingBillingQuery,
    RentalInvoiceCreate,
    RentalSummary,
)

router = APIRouter(prefix=COMPANY_PATH, tags=["rental"])


@router.get("/pending-billing")
def list_pending_billing(context: CompanyContextDep, query: Annotated[PendingBillingQuery, Query()]) -> PendingBilling:
    return queries.list_pending_billing(context, query)


@router.post("/pending-billing/invoices", status_code=201)
def generate_rental_invoice(
    context: CompanyContextDep, payload: RentalInvoiceCreate, response: Response
) -> InvoiceRead:
    """Also issues the pending credits as credit notes. With only credits, it returns 200 and the credited invoice."""
    result = generation.bill_customer(context, payload)
    response.status_code = 201 if result.is_new_invoice else 200
    return InvoiceRead.model_validate(result.invoice)


@router.post("/billing-runs", status_code=201)
def start_billing_run(context: CompanyContextDep, payload: BillingRunCreate, response: Response) -> BillingRunRead:
    result = runs.start_billing_run(context, payload)
    response.status_code = result.status
    return BillingRunRead.model_validate(result.record)


@router.get("/billing-runs/{id}")
def get_billing_run(context: CompanyContextDep, run_id: RecordId) -> BillingRunRead:
    return BillingRunRead.model_validate(runs.get_billing_run(context, run_id))


@router.get("/rental-summary")
def get_rental_summary(context: CompanyContextDep) -> RentalSummary:
    return queries.summarize_rentals(context)
