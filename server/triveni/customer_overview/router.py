from fastapi import APIRouter

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.customer_overview import service
from triveni.customer_overview.schemas import CustomerOverview

router = APIRouter(prefix=COMPANY_PATH, tags=["customers"], route_class=CompanyRoute)


@router.get("/customers/{id}/overview")
def get_customer_overview(context: CompanyContext, customer_id: RecordId) -> CustomerOverview:
    return service.build_overview(context, customer_id)
