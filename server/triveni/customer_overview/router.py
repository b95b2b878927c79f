from fastapi import APIRouter

from triveni.companies.dependencies import COMPANY_PATH, CompanyContextDep, RecordId
from triveni.customer_overview import service
from triveni.customer_overview.schemas import CustomerOverview

router = APIRouter(prefix=COMPANY_PATH, tags=["customers"])


@router.get("/customers/{id}/overview")
def get_customer_overview(context: CompanyContextDep, customer_id: RecordId) -> CustomerOverview:
    return service.build_overview(context, customer_id)
