from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page
from triveni.leads import conversion, queries, service
from triveni.leads.schemas import LeadAssignment, LeadConversion, LeadCreate, LeadQuery, LeadRead, LeadUpdate

router = APIRouter(prefix=f"{COMPANY_PATH}/leads", tags=["leads"], route_class=CompanyRoute)


@router.get("", response_model=Page[LeadRead])
def list_leads(context: CompanyContext, query: Annotated[LeadQuery, Query()]) -> Response:
    return Response(queries.list_leads_as_json(context, query), media_type="application/json")


@router.post("", status_code=201)
def create_lead(context: CompanyContext, payload: LeadCreate, response: Response) -> LeadRead:
    result = service.create_lead(context, payload)
    response.status_code = result.status
    return LeadRead.model_validate(result.record)


@router.post("/assign", status_code=204)
def assign_leads(context: CompanyContext, payload: LeadAssignment) -> None:
    service.assign_leads(context, payload)


@router.get("/{id}")
def get_lead(context: CompanyContext, lead_id: RecordId) -> LeadRead:
    return LeadRead.model_validate(queries.get_lead(context, lead_id))


@router.patch("/{id}")
def update_lead(context: CompanyContext, lead_id: RecordId, payload: LeadUpdate) -> LeadRead:
    return LeadRead.model_validate(service.update_lead(context, lead_id, payload))


@router.post("/{id}/convert")
def convert_lead(context: CompanyContext, lead_id: RecordId, payload: LeadConversion | None = None) -> LeadRead:
    return LeadRead.model_validate(conversion.convert_lead(context, lead_id, payload or LeadConversion()))
