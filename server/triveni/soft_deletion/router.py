from typing import Annotated

from fastapi import APIRouter, Query

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page, PageQuery
from triveni.soft_deletion import service
from triveni.soft_deletion.policies import Collection
from triveni.soft_deletion.schemas import RestoredRecord, TrashItem

router = APIRouter(prefix=COMPANY_PATH, tags=["trash"], route_class=CompanyRoute)


@router.get("/trash")
def list_trash(context: CompanyContext, query: Annotated[PageQuery, Query()]) -> Page[TrashItem]:
    """The records that the caller can restore, most recently deleted first."""
    return service.list_trash(context, query)


@router.delete("/{collection}/{id}", status_code=204)
def delete_record(context: CompanyContext, collection: Collection, record_id: RecordId) -> None:
    """Hide the record. It can be restored for 30 days and is then purged."""
    service.delete_record(context, collection, record_id)


@router.post("/{collection}/{id}/restore")
def restore_record(context: CompanyContext, collection: Collection, record_id: RecordId) -> RestoredRecord:
    service.restore_record(context, collection, record_id)
    return RestoredRecord(id=record_id)
