from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import CompanyRoute, RecordId
from triveni.core.pagination import Page
from triveni.insurance.claims import service
from triveni.insurance.claims.schemas import ClaimCreate, ClaimQuery, ClaimRead, ClaimTotal, ClaimUpdate

router = APIRouter(prefix="/claims", route_class=CompanyRoute)


@router.get("")
def list_claims(context: CompanyContext, query: Annotated[ClaimQuery, Query()]) -> Page[ClaimRead]:
    return Page[ClaimRead].model_validate(service.list_claims(context, query))


@router.get("/totals")
def summarize_claims(context: CompanyContext) -> Page[ClaimTotal]:
    return Page(items=service.summarize_claims(context), next_cursor=None)


@router.post("", status_code=201)
def create_claim(context: CompanyContext, payload: ClaimCreate, response: Response) -> ClaimRead:
    result = service.create_claim(context, payload)
    response.status_code = result.status
    return ClaimRead.model_validate(result.record)


@router.get("/{id}")
def get_claim(context: CompanyContext, claim_id: RecordId) -> ClaimRead:
    return ClaimRead.model_validate(service.get_claim(context, claim_id))


@router.patch("/{id}")
def update_claim(context: CompanyContext, claim_id: RecordId, payload: ClaimUpdate) -> ClaimRead:
    return ClaimRead.model_validate(service.update_claim(context, claim_id, payload))
