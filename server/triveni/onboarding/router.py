from fastapi import APIRouter

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute
from triveni.onboarding import checklist, support
from triveni.onboarding.schemas import SetupChecklist, SupportRequestCreate, SupportStatus
from triveni.runtime.dependencies import RuntimeDep

router = APIRouter(prefix=COMPANY_PATH, tags=["onboarding"], route_class=CompanyRoute)


@router.get("/setup-checklist")
def get_setup_checklist(context: CompanyContext) -> SetupChecklist:
    return checklist.compute_checklist(context)


@router.get("/support")
def get_support_status(context: CompanyContext) -> SupportStatus:
    return SupportStatus(is_available=bool(context.settings.support_email))


@router.post("/support/requests", status_code=204)
def send_support_request(context: CompanyContext, runtime: RuntimeDep, payload: SupportRequestCreate) -> None:
    support.send_support_request(context, runtime.rate_limiter, payload)
