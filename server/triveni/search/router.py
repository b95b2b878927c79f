from typing import Annotated

from fastapi import APIRouter, Query

from triveni.companies.dependencies import COMPANY_PATH, CompanyContextDep
from triveni.search import service
from triveni.search.schemas import GlobalSearchQuery, SearchResults

router = APIRouter(prefix=COMPANY_PATH, tags=["search"])


@router.get("/search")
def search_records(context: CompanyContextDep, query: Annotated[GlobalSearchQuery, Query()]) -> SearchResults:
    return service.search_records(context, query)
