from typing import Annotated

from fastapi import APIRouter, Query

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute
from triveni.search import service
from triveni.search.schemas import GlobalSearchQuery, SearchResults

router = APIRouter(prefix=COMPANY_PATH, tags=["search"], route_class=CompanyRoute)


@router.get("/search")
def search_records(context: CompanyContext, query: Annotated[GlobalSearchQuery, Query()]) -> SearchResults:
    return service.search_records(context, query)
