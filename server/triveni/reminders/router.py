from fastapi import APIRouter

from triveni.auth.dependencies import ClaimsDep
from triveni.companies.dependencies import COMPANY_PATH, CompanyContextDep
from triveni.reminders import service
from triveni.reminders.schemas import DeviceSchedule, UpcomingReminders
from triveni.runtime.dependencies import ContextDep

router = APIRouter(tags=["reminders"])


@router.get(f"{COMPANY_PATH}/upcoming-reminders")
def list_upcoming_reminders(context: CompanyContextDep) -> UpcomingReminders:
    return service.list_upcoming_reminders(context)


@router.put("/me/device-reminders", status_code=204)
def store_device_schedule(claims: ClaimsDep, context: ContextDep, payload: DeviceSchedule) -> None:
    """Report the reminders that this phone has scheduled. It then gets no push for them."""
    service.store_device_schedule(context, claims, payload)
