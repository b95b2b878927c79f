from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page
from triveni.customers import directory, service
from triveni.customers.schemas import (
    CustomerCreate,
    CustomerQuery,
    CustomerRead,
    CustomerTags,
    CustomerUpdate,
    DirectoryPage,
    DirectoryQuery,
)

router = APIRouter(prefix=f"{COMPANY_PATH}/customers", tags=["customers"], route_class=CompanyRoute)


@router.get("", response_model=Page[CustomerRead])
def list_customers(context: CompanyContext, query: Annotated[CustomerQuery, Query()]) -> Response:
    return Response(service.list_customers_as_json(context, query), media_type="application/json")


@router.post("", status_code=201)
def create_customer(context: CompanyContext, payload: CustomerCreate, response: Response) -> CustomerRead:
    result = service.create_customer(context, payload)
    response.status_code = result.status
    return CustomerRead.model_validate(result.record)


@router.get("/directory", response_model=DirectoryPage)
def read_customer_directory(context: CompanyContext, query: Annotated[DirectoryQuery, Query()]) -> Response:
    """Customers changed at or after `since`, without null fields. Pass the first page's `nextSince` next time."""
    return Response(directory.read_directory_as_json(context, query), media_type="application/json")


@router.get("/tags")
def list_customer_tags(context: CompanyContext) -> CustomerTags:
    return CustomerTags(items=service.list_tags(context))


@router.get("/{id}")
def get_customer(context: CompanyContext, customer_id: RecordId) -> CustomerRead:
    return CustomerRead.model_validate(service.get_customer(context, customer_id))


@router.patch("/{id}")
def update_customer(context: CompanyContext, customer_id: RecordId, payload: CustomerUpdate) -> CustomerRead:
    return CustomerRead.model_validate(service.update_customer(context, customer_id, payload))
