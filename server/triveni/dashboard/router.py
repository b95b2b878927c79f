from fastapi import APIRouter

from triveni.companies.dependencies import COMPANY_PATH, CompanyContextDep
from triveni.dashboard import service
from triveni.dashboard.schemas import Dashboard

router = APIRouter(prefix=COMPANY_PATH, tags=["dashboard"])


@router.get("/dashboard")
def get_dashboard(context: CompanyContextDep) -> Dashboard:
    return service.build_dashboard(context)
