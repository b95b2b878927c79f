from typing import Annotated

from fastapi import APIRouter, Query

from triveni.companies.context import CompanyContext
from triveni.companies.routing import CompanyRoute, RecordId
from triveni.core.pagination import Page
from triveni.insurance.commissions import receipts, reports, shares
from triveni.insurance.commissions.schemas import (
    CommissionQuery,
    CommissionRead,
    CommissionReceipt,
    CommissionSelection,
    InsurerBalance,
    PerformanceQuery,
    PerformanceReport,
    ShareUpdate,
)

router = APIRouter(prefix="/commissions", route_class=CompanyRoute)


@router.get("")
def list_commissions(context: CompanyContext, query: Annotated[CommissionQuery, Query()]) -> Page[CommissionRead]:
    return Page[CommissionRead].model_validate(reports.list_commissions(context, query))


@router.get("/performance")
def get_performance_report(context: CompanyContext, query: Annotated[PerformanceQuery, Query()]) -> PerformanceReport:
    return reports.build_performance_report(context, query)


@router.get("/outstanding")
def list_insurer_balances(context: CompanyContext) -> Page[InsurerBalance]:
    return Page(items=reports.list_insurer_balances(context), next_cursor=None)


@router.post("/receipts", status_code=204)
def record_commission_receipt(context: CompanyContext, payload: CommissionReceipt) -> None:
    receipts.record_receipt(context, payload)


@router.post("/opening-receipts", status_code=204)
def record_opening_receipt(context: CompanyContext, payload: CommissionSelection) -> None:
    """Marks commissions as received in full before Triveni. Nothing is posted to the ledger."""
    receipts.record_opening_receipt(context, payload)


@router.post("/{id}/reverse-receipt", status_code=204)
def reverse_commission_receipt(context: CompanyContext, commission_id: RecordId) -> None:
    receipts.reverse_receipt(context, commission_id)


@router.put("/shares/{id}", status_code=204)
def set_commission_share(context: CompanyContext, agent_id: RecordId, payload: ShareUpdate) -> None:
    """`id` is the member's user id."""
    shares.set_commission_share(context, agent_id, payload)
