from fastapi import APIRouter

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute
from triveni.dashboard import service
from triveni.dashboard.schemas import Dashboard

router = APIRouter(prefix=COMPANY_PATH, tags=["dashboard"], route_class=CompanyRoute)


@router.get("/dashboard")
def get_dashboard(context: CompanyContext) -> Dashboard:
    return service.build_dashboard(context)
