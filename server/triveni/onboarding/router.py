from fastapi import APIRouter

from triveni.companies.dependencies import COMPANY_PATH, CompanyContextDep
from triveni.onboarding import checklist, support
from triveni.onboarding.schemas import SetupChecklist, SupportRequestCreate, SupportStatus
from triveni.runtime.dependencies import RuntimeDep

router = APIRouter(prefix=COMPANY_PATH, tags=["onboarding"])


@router.get("/setup-checklist")
def get_setup_checklist(context: CompanyContextDep) -> SetupChecklist:
    return checklist.compute_checklist(context)


@router.get("/support")
def get_support_status(context: CompanyContextDep) -> SupportStatus:
    return SupportStatus(is_available=bool(context.settings.support_email))


@router.post("/support/requests", status_code=204)
def send_support_request(context: CompanyContextDep, runtime: RuntimeDep, payload: SupportRequestCreate) -> None:
    support.send_support_request(context, runtime.rate_limiter, payload)
