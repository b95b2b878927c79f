from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page, PageQuery
from triveni.rental.assets import queries, service
from triveni.rental.assets.schemas import (
    AssetBatchCreate,
    AssetBatchResult,
    AssetCounts,
    AssetCreate,
    AssetEarnings,
    AssetQuery,
    AssetRead,
    AssetRental,
    AssetUpdate,
)

router = APIRouter(prefix=f"{COMPANY_PATH}/assets", tags=["rental"], route_class=CompanyRoute)


@router.get("")
def list_assets(context: CompanyContext, query: Annotated[AssetQuery, Query()]) -> Page[AssetRead]:
    return queries.list_assets(context, query)


@router.post("", status_code=201)
def create_asset(context: CompanyContext, payload: AssetCreate, response: Response) -> AssetRead:
    result = service.create_asset(context, payload)
    response.status_code = result.status
    return queries.build_asset_reads(context, [result.record])[0]


@router.post("/batch", status_code=201)
def create_asset_batch(context: CompanyContext, payload: AssetBatchCreate, response: Response) -> AssetBatchResult:
    response.status_code = service.create_asset_batch(context, payload).status
    return AssetBatchResult(created_count=len(payload.serials))


@router.get("/counts")
def count_assets(context: CompanyContext) -> AssetCounts:
    return queries.count_assets(context)


@router.get("/{id}")
def get_asset(context: CompanyContext, asset_id: RecordId) -> AssetRead:
    return queries.build_asset_reads(context, [queries.get_asset(context, asset_id)])[0]


@router.patch("/{id}")
def update_asset(context: CompanyContext, asset_id: RecordId, payload: AssetUpdate) -> AssetRead:
    return queries.build_asset_reads(context, [service.update_asset(context, asset_id, payload)])[0]


@router.get("/{id}/rentals")
def list_asset_rentals(
    context: CompanyContext, asset_id: RecordId, query: Annotated[PageQuery, Query()]
) -> Page[AssetRental]:
    return Page[AssetRental].model_validate(queries.list_asset_rentals(context, asset_id, query))


@router.get("/{id}/earnings")
def get_asset_earnings(context: CompanyContext, asset_id: RecordId) -> AssetEarnings:
    return AssetEarnings(billed_amount=queries.sum_asset_earnings(context, asset_id))
