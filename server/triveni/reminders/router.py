from fastapi import APIRouter

from triveni.auth.dependencies import ClaimsDep
from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute
from triveni.reminders import service
from triveni.reminders.schemas import DeviceSchedule, UpcomingReminders
from triveni.runtime.dependencies import ContextDep

router = APIRouter(tags=["reminders"], route_class=CompanyRoute)


@router.get(f"{COMPANY_PATH}/upcoming-reminders")
def list_upcoming_reminders(context: CompanyContext) -> UpcomingReminders:
    return service.list_upcoming_reminders(context)


@router.put("/me/device-reminders", status_code=204)
def store_device_schedule(claims: ClaimsDep, context: ContextDep, payload: DeviceSchedule) -> None:
    """Report the reminders that this phone has scheduled. It then gets no push for them."""
    service.store_device_schedule(context, claims, payload)
