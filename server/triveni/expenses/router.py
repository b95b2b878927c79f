from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.dependencies import COMPANY_PATH, CompanyContextDep, RecordId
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

router = APIRouter(prefix=f"{COMPANY_PATH}/expenses", tags=["expenses"])


@router.get("")
def list_expenses(context: CompanyContextDep, query: Annotated[ExpenseQuery, Query()]) -> Page[ExpenseRead]:
    return Page[ExpenseRead].model_validate(queries.list_expenses(context, query))


@router.post("", status_code=201)
def create_expense(context: CompanyContextDep, payload: ExpenseCreate, response: Response) -> ExpenseRead:
    result = service.create_expense(context, payload)
    response.status_code = result.status
    return ExpenseRead.model_validate(result.record)


@router.get("/totals")
def sum_expenses(context: CompanyContextDep, query: Annotated[ExpenseFilter, Query()]) -> ExpenseTotals:
    return queries.sum_expenses(context, query)


@router.get("/{id}")
def get_expense(context: CompanyContextDep, expense_id: RecordId) -> ExpenseRead:
    return ExpenseRead.model_validate(queries.get_expense(context, expense_id))


@router.patch("/{id}")
def update_expense(context: CompanyContextDep, expense_id: RecordId, payload: ExpenseUpdate) -> ExpenseRead:
    return ExpenseRead.model_validate(service.update_expense(context, expense_id, payload))
