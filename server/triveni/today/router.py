from typing import Annotated

from fastapi import APIRouter, Query

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute
from triveni.core.pagination import Page
from triveni.today import service
from triveni.today.schemas import AgendaCounts, AgendaFilter, AgendaItem, AgendaQuery

router = APIRouter(prefix=f"{COMPANY_PATH}/today", tags=["today"], route_class=CompanyRoute)


@router.get("")
def list_agenda(context: CompanyContext, query: Annotated[AgendaQuery, Query()]) -> Page[AgendaItem]:
    return service.list_agenda(context, query)


@router.get("/counts")
def count_agenda(context: CompanyContext, filters: Annotated[AgendaFilter, Query()]) -> AgendaCounts:
    return service.count_agenda(context, filters)
