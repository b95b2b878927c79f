from typing import Annotated

from fastapi import APIRouter, Query

from triveni.activity import service
from triveni.activity.schemas import ActivityQuery, ActivityRead
from triveni.companies.dependencies import COMPANY_PATH, CompanyContextDep
from triveni.core.pagination import Page

router = APIRouter(prefix=f"{COMPANY_PATH}/activities", tags=["activity"])


@router.get("")
def list_activities(context: CompanyContextDep, query: Annotated[ActivityQuery, Query()]) -> Page[ActivityRead]:
    return Page[ActivityRead].model_validate(service.list_activities(context, query))
