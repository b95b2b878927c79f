from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page
from triveni.expenses import queries, service
from triveni.expenses.schemas import (
    ExpenseCreate,
    ExpenseFilter,
    ExpenseQuery,
    ExpenseRead,
    ExpenseTotals,
    ExpenseUpdate,
)

router = APIRouter(prefix=f"{COMPANY_PATH}/expenses", tags=["expenses"], route_class=CompanyRoute)


@router.get("")
def list_expenses(context: CompanyContext, query: Annotated[ExpenseQuery, Query()]) -> Page[ExpenseRead]:
    return Page[ExpenseRead].model_validate(queries.list_expenses(context, query))


@router.post("", status_code=201)
def create_expense(context: CompanyContext, payload: ExpenseCreate, response: Response) -> ExpenseRead:
    result = service.create_expense(context, payload)
    response.status_code = result.status
    return ExpenseRead.model_validate(result.record)


@router.get("/totals")
def sum_expenses(context: CompanyContext, query: Annotated[ExpenseFilter, Query()]) -> ExpenseTotals:
    return queries.sum_expenses(context, query)


@router.get("/{id}")
def get_expense(context: CompanyContext, expense_id: RecordId) -> ExpenseRead:
    return ExpenseRead.model_validate(queries.get_expense(context, expense_id))


@router.patch("/{id}")
def update_expense(context: CompanyContext, expense_id: RecordId, payload: ExpenseUpdate) -> ExpenseRead:
    return ExpenseRead.model_validate(service.update_expense(context, expense_id, payload))
