from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.campaigns import audience, service, statistics
from triveni.campaigns.schemas import (
    AudienceContact,
    AudiencePreview,
    AudienceQuery,
    AudienceRequest,
    CampaignCreate,
    CampaignQuery,
    CampaignRead,
    CampaignSchedule,
    CampaignTest,
    CampaignUpdate,
    RecipientQuery,
    RecipientRead,
)
from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page
from triveni.runtime.dependencies import RuntimeDep

router = APIRouter(prefix=f"{COMPANY_PATH}/campaigns", tags=["campaigns"], route_class=CompanyRoute)


@router.get("")
def list_campaigns(context: CompanyContext, query: Annotated[CampaignQuery, Query()]) -> Page[CampaignRead]:
    return Page[CampaignRead].model_validate(service.list_campaigns(context, query))


@router.post("", status_code=201)
def create_campaign(context: CompanyContext, payload: CampaignCreate, response: Response) -> CampaignRead:
    """Create a draft. Nothing is sent until it is scheduled."""
    result = service.create_campaign(context, payload)
    response.status_code = result.status
    return CampaignRead.model_validate(result.record)


@router.post("/preview")
def preview_audience(context: CompanyContext, payload: AudienceRequest) -> AudiencePreview:
    return audience.preview_audience(context, payload)


@router.get("/audience")
def list_audience(context: CompanyContext, query: Annotated[AudienceQuery, Query()]) -> Page[AudienceContact]:
    """The contacts behind one count of the preview."""
    return Page[AudienceContact].model_validate(audience.list_audience(context, query))


@router.post("/test", status_code=204)
def send_campaign_test(context: CompanyContext, runtime: RuntimeDep, payload: CampaignTest) -> None:
    runtime.rate_limiter.count_attempt(context.settings.test_message_limit_per_user, f"test_message:{context.user_id}")
    service.send_campaign_test(context, runtime.gateways, payload)


@router.get("/{id}")
def get_campaign(context: CompanyContext, campaign_id: RecordId) -> CampaignRead:
    return CampaignRead.model_validate(service.get_campaign(context, campaign_id))


@router.patch("/{id}")
def update_campaign(context: CompanyContext, campaign_id: RecordId, payload: CampaignUpdate) -> CampaignRead:
    return CampaignRead.model_validate(service.update_campaign(context, campaign_id, payload))


@router.post("/{id}/schedule")
def schedule_campaign(context: CompanyContext, campaign_id: RecordId, payload: CampaignSchedule) -> CampaignRead:
    return CampaignRead.model_validate(service.schedule_campaign(context, campaign_id, payload))


@router.post("/{id}/cancel")
def cancel_campaign(context: CompanyContext, campaign_id: RecordId) -> CampaignRead:
    return CampaignRead.model_validate(service.cancel_campaign(context, campaign_id))


@router.post("/{id}/retry")
def retry_campaign(context: CompanyContext, campaign_id: RecordId) -> CampaignRead:
    """Send the failed messages again."""
    return CampaignRead.model_validate(service.retry_failed_messages(context, campaign_id))


@router.get("/{id}/recipients")
def list_campaign_recipients(
    context: CompanyContext, campaign_id: RecordId, query: Annotated[RecipientQuery, Query()]
) -> Page[RecipientRead]:
    return statistics.list_recipients(context, service.get_campaign(context, campaign_id), query)
