from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page, PageQuery
from triveni.lead_capture import deliveries, form_routes, sources, webhook_routes
from triveni.lead_capture.schemas import (
    LeadDeliveryQuery,
    LeadDeliveryRead,
    LeadSourceCreate,
    LeadSourceRead,
    LeadSourceUpdate,
)

SOURCES_PATH = f"{COMPANY_PATH}/lead-sources"

router = APIRouter(tags=["lead capture"], route_class=CompanyRoute)
router.include_router(form_routes.router)
router.include_router(webhook_routes.router)


@router.get(SOURCES_PATH)
def list_lead_sources(context: CompanyContext, query: Annotated[PageQuery, Query()]) -> Page[LeadSourceRead]:
    return sources.list_sources(context, query)


@router.post(SOURCES_PATH, status_code=201)
def create_lead_source(context: CompanyContext, payload: LeadSourceCreate, response: Response) -> LeadSourceRead:
    result = sources.create_source(context, payload)
    response.status_code = result.status
    return sources.read_source(context, result.record)


@router.get(SOURCES_PATH + "/{id}")
def get_lead_source(context: CompanyContext, source_id: RecordId) -> LeadSourceRead:
    return sources.read_source(context, sources.get_source(context, source_id))


@router.patch(SOURCES_PATH + "/{id}")
def update_lead_source(context: CompanyContext, source_id: RecordId, payload: LeadSourceUpdate) -> LeadSourceRead:
    return sources.read_source(context, sources.update_source(context, source_id, payload))


@router.post(SOURCES_PATH + "/{id}/replace-url")
def replace_lead_source_url(context: CompanyContext, source_id: RecordId) -> LeadSourceRead:
    """The old URL stops working at once."""
    return sources.read_source(context, sources.replace_source_url(context, source_id))


@router.get(SOURCES_PATH + "/{id}/deliveries")
def list_lead_deliveries(
    context: CompanyContext, source_id: RecordId, query: Annotated[LeadDeliveryQuery, Query()]
) -> Page[LeadDeliveryRead]:
    source = sources.get_source(context, source_id)
    return Page[LeadDeliveryRead].model_validate(deliveries.list_deliveries(context, source, query))


@router.post(COMPANY_PATH + "/lead-deliveries/{id}/retry")
def retry_lead_delivery(context: CompanyContext, delivery_id: RecordId) -> LeadDeliveryRead:
    return LeadDeliveryRead.model_validate(deliveries.retry_delivery(context, delivery_id))
