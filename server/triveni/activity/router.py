from typing import Annotated

from fastapi import APIRouter, Query

from triveni.activity import service
from triveni.activity.schemas import ActivityQuery, ActivityRead
from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute
from triveni.core.pagination import Page

router = APIRouter(prefix=f"{COMPANY_PATH}/activities", tags=["activity"], route_class=CompanyRoute)


@router.get("")
def list_activities(context: CompanyContext, query: Annotated[ActivityQuery, Query()]) -> Page[ActivityRead]:
    return Page[ActivityRead].model_validate(service.list_activities(context, query))
