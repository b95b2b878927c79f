from fastapi import APIRouter

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute
from triveni.home_layout import service
from triveni.home_layout.schemas import HomeLayout

router = APIRouter(prefix=f"{COMPANY_PATH}/home-layout", tags=["home layout"], route_class=CompanyRoute)


@router.get("")
def get_home_layout(context: CompanyContext) -> HomeLayout:
    return service.get_layout(context)


@router.put("")
def save_home_layout(context: CompanyContext, layout: HomeLayout) -> HomeLayout:
    service.save_layout(context, layout)
    return layout
