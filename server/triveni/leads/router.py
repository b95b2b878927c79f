from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.dependencies import COMPANY_PATH, CompanyContextDep, RecordId
from triveni.core.pagination import Page
from triveni.leads import conversion, queries, service
from triveni.leads.schemas import LeadAssignment, LeadConversion, LeadCreate, LeadQuery, LeadRead, LeadUpdate

router = APIRouter(prefix=f"{COMPANY_PATH}/leads", tags=["leads"])


@router.get("")
def list_leads(context: CompanyContextDep, query: Annotated[LeadQuery, Query()]) -> Page[LeadRead]:
    return Page[LeadRead].model_validate(queries.list_leads(context, query))


@router.post("", status_code=201)
def create_lead(context: CompanyContextDep, payload: LeadCreate, response: Response) -> LeadRead:
    result = service.create_lead(context, payload)
    response.status_code = result.status
    return LeadRead.model_validate(result.record)


@router.post("/assign", status_code=204)
def assign_leads(context: CompanyContextDep, payload: LeadAssignment) -> None:
    service.assign_leads(context, payload)


@router.get("/{id}")
def get_lead(context: CompanyContextDep, lead_id: RecordId) -> LeadRead:
    return LeadRead.model_validate(queries.get_lead(context, lead_id))


@router.patch("/{id}")
def update_lead(context: CompanyContextDep, lead_id: RecordId, payload: LeadUpdate) -> LeadRead:
    return LeadRead.model_validate(service.update_lead(context, lead_id, payload))


@router.post("/{id}/convert")
def convert_lead(context: CompanyContextDep, lead_id: RecordId, payload: LeadConversion | None = None) -> LeadRead:
    return LeadRead.model_validate(conversion.convert_lead(context, lead_id, payload or LeadConversion()))
