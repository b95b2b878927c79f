from typing import Annotated

from fastapi import APIRouter, Query, Response
from fastapi.responses import StreamingResponse

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page, PageQuery
from triveni.exports import service
from triveni.exports.schemas import ExportCreate, ExportRead
from triveni.runtime.dependencies import RuntimeDep

router = APIRouter(prefix=f"{COMPANY_PATH}/exports", tags=["exports"], route_class=CompanyRoute)


@router.get("")
def list_exports(context: CompanyContext, query: Annotated[PageQuery, Query()]) -> Page[ExportRead]:
    return Page[ExportRead].model_validate(service.list_exports(context, query))


@router.post("", status_code=201)
def create_export(
    context: CompanyContext, runtime: RuntimeDep, payload: ExportCreate, response: Response
) -> ExportRead:
    result = service.create_export(context, runtime.rate_limiter, payload)
    response.status_code = result.status
    return ExportRead.model_validate(result.record)


@router.get("/{id}")
def get_export(context: CompanyContext, export_id: RecordId) -> ExportRead:
    return ExportRead.model_validate(service.get_export(context, export_id))


@router.get("/{id}/content", response_class=Response)
def download_export(context: CompanyContext, runtime: RuntimeDep, export_id: RecordId) -> Response:
    export = service.get_export(context, export_id)
    chunks = service.open_content(runtime.gateways.file_storage, export)
    headers = {
        "Content-Disposition": f'attachment; filename="{export.file_name}"',
        "Content-Length": str(export.byte_count),
        "Cache-Control": "no-store",
    }
    return StreamingResponse(chunks, headers=headers, media_type=export.content_type)
