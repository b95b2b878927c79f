from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import CompanyRoute
from triveni.core.pagination import Page
from triveni.insurance.premiums import service
from triveni.insurance.premiums.schemas import PremiumPaymentCreate, PremiumPaymentQuery, PremiumPaymentRead

router = APIRouter(prefix="/premium-payments", route_class=CompanyRoute)


@router.get("")
def list_premium_payments(
    context: CompanyContext, query: Annotated[PremiumPaymentQuery, Query()]
) -> Page[PremiumPaymentRead]:
    return Page[PremiumPaymentRead].model_validate(service.list_premium_payments(context, query))


@router.post("", status_code=201)
def record_premium_payment(
    context: CompanyContext, payload: PremiumPaymentCreate, response: Response
) -> PremiumPaymentRead:
    result = service.record_premium_payment(context, payload)
    response.status_code = result.status
    return PremiumPaymentRead.model_validate(result.record)
