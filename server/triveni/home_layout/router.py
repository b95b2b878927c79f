from fastapi import APIRouter

from triveni.companies.dependencies import COMPANY_PATH, CompanyContextDep
from triveni.home_layout import service
from triveni.home_layout.schemas import HomeLayout

router = APIRouter(prefix=f"{COMPANY_PATH}/home-layout", tags=["home layout"])


@router.get("")
def get_home_layout(context: CompanyContextDep) -> HomeLayout:
    return service.get_layout(context)


@router.put("")
def save_home_layout(context: CompanyContextDep, layout: HomeLayout) -> HomeLayout:
    service.save_layout(context, layout)
    return layout
