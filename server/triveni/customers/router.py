from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.dependencies import COMPANY_PATH, CompanyContextDep, RecordId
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

router = APIRouter(prefix=f"{COMPANY_PATH}/customers", tags=["customers"])


@router.get("")
def list_customers(context: CompanyContextDep, query: Annotated[CustomerQuery, Query()]) -> Page[CustomerRead]:
    return Page[CustomerRead].model_validate(service.list_customers(context, query))


@router.post("", status_code=201)
def create_customer(context: CompanyContextDep, payload: CustomerCreate, response: Response) -> CustomerRead:
    result = service.create_customer(context, payload)
    response.status_code = result.status
    return CustomerRead.model_validate(result.record)


@router.get("/directory", response_model_exclude_none=True)
def read_customer_directory(context: CompanyContextDep, query: Annotated[DirectoryQuery, Query()]) -> DirectoryPage:
    """Customers changed at or after `since`, without null fields. Pass the first page's `nextSince` next time."""
    return directory.read_directory(context, query)


@router.get("/tags")
def list_customer_tags(context: CompanyContextDep) -> CustomerTags:
    return CustomerTags(items=service.list_tags(context))


@router.get("/{id}")
def get_customer(context: CompanyContextDep, customer_id: RecordId) -> CustomerRead:
    return CustomerRead.model_validate(service.get_customer(context, customer_id))


@router.patch("/{id}")
def update_customer(context: CompanyContextDep, customer_id: RecordId, payload: CustomerUpdate) -> CustomerRead:
    return CustomerRead.model_validate(service.update_customer(context, customer_id, payload))
