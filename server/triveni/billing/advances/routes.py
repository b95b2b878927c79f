from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.billing.advances import allocations, queries, service
from triveni.billing.advances.schemas import AdvanceApplication, AdvanceCreate, AdvanceQuery, AdvanceRead, AdvanceRefund
from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page

router = APIRouter(prefix=COMPANY_PATH, tags=["billing"], route_class=CompanyRoute)


@router.get("/advances")
def list_advances(context: CompanyContext, query: Annotated[AdvanceQuery, Query()]) -> Page[AdvanceRead]:
    return Page[AdvanceRead].model_validate(queries.list_advances(context, query))


@router.post("/advances", status_code=201)
def create_advance(context: CompanyContext, payload: AdvanceCreate, response: Response) -> AdvanceRead:
    result = service.record_advance(context, payload)
    response.status_code = result.status
    return AdvanceRead.model_validate(result.record)


@router.get("/advances/{id}")
def get_advance(context: CompanyContext, advance_id: RecordId) -> AdvanceRead:
    return AdvanceRead.model_validate(queries.get_advance(context, advance_id))


@router.post("/advances/{id}/apply")
def apply_advance(context: CompanyContext, advance_id: RecordId, payload: AdvanceApplication) -> AdvanceRead:
    return AdvanceRead.model_validate(allocations.apply_advance(context, advance_id, payload))


@router.post("/advances/{id}/refund")
def refund_advance(context: CompanyContext, advance_id: RecordId, payload: AdvanceRefund) -> AdvanceRead:
    return AdvanceRead.model_validate(allocations.refund_advance(context, advance_id, payload))


@router.post("/advances/{id}/reverse")
def reverse_advance(context: CompanyContext, advance_id: RecordId) -> AdvanceRead:
    return AdvanceRead.model_validate(service.reverse_advance(context, advance_id))


@router.post("/advance-allocations/{id}/reverse")
def reverse_allocation(context: CompanyContext, allocation_id: RecordId) -> AdvanceRead:
    return AdvanceRead.model_validate(allocations.reverse_allocation(context, allocation_id))
