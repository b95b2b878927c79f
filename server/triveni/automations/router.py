from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.automations import queries, service
from triveni.automations.schemas import (
    AutomationCreate,
    AutomationRead,
    AutomationRunRead,
    AutomationUpdate,
    TriggerRead,
)
from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page, PageQuery

router = APIRouter(prefix=f"{COMPANY_PATH}/automations", tags=["automations"], route_class=CompanyRoute)


@router.get("")
def list_automations(context: CompanyContext, query: Annotated[PageQuery, Query()]) -> Page[AutomationRead]:
    return Page[AutomationRead].model_validate(queries.list_automations(context, query))


@router.post("", status_code=201)
def create_automation(context: CompanyContext, payload: AutomationCreate, response: Response) -> AutomationRead:
    result = service.create_automation(context, payload)
    response.status_code = result.status
    return AutomationRead.model_validate(result.record)


@router.get("/triggers")
def list_automation_triggers(context: CompanyContext) -> Page[TriggerRead]:
    return Page(items=queries.list_triggers(context), next_cursor=None)


@router.get("/{id}")
def get_automation(context: CompanyContext, automation_id: RecordId) -> AutomationRead:
    return AutomationRead.model_validate(queries.get_automation(context, automation_id))


@router.patch("/{id}")
def update_automation(context: CompanyContext, automation_id: RecordId, payload: AutomationUpdate) -> AutomationRead:
    return AutomationRead.model_validate(service.update_automation(context, automation_id, payload))


@router.get("/{id}/runs")
def list_automation_runs(
    context: CompanyContext, automation_id: RecordId, query: Annotated[PageQuery, Query()]
) -> Page[AutomationRunRead]:
    return queries.list_runs(context, automation_id, query)
