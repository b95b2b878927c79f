from typing import Annotated

from fastapi import APIRouter, Query, Response
from fastapi.responses import HTMLResponse

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page
from triveni.rental.challans import actions, documents, extension, issuing, preview, queries, undoing
from triveni.rental.challans.schemas import (
    ActionPreview,
    ActionPreviewRequest,
    ChallanCreate,
    ChallanQuery,
    ChallanRead,
    ChallanReturn,
    ChallanUpdate,
    ContractExtension,
    LineReplacement,
    LineReturn,
    LineUpgrade,
)

router = APIRouter(prefix=COMPANY_PATH, tags=["rental"], route_class=CompanyRoute)


@router.get("/challans")
def list_challans(context: CompanyContext, query: Annotated[ChallanQuery, Query()]) -> Page[ChallanRead]:
    return Page[ChallanRead].model_validate(queries.list_challans(context, query))


@router.post("/challans", status_code=201)
def create_challan(context: CompanyContext, payload: ChallanCreate, response: Response) -> ChallanRead:
    result = issuing.create_challan(context, payload)
    response.status_code = result.status
    return ChallanRead.model_validate(result.record)


@router.get("/challans/{id}")
def get_challan(context: CompanyContext, challan_id: RecordId) -> ChallanRead:
    return ChallanRead.model_validate(queries.load_challan(context, challan_id))


@router.patch("/challans/{id}")
def update_challan(context: CompanyContext, challan_id: RecordId, payload: ChallanUpdate) -> ChallanRead:
    return ChallanRead.model_validate(issuing.update_challan(context, challan_id, payload))


@router.get("/challans/{id}/document", response_class=HTMLResponse)
def get_challan_document(context: CompanyContext, challan_id: RecordId) -> HTMLResponse:
    return documents.render_challan(context, challan_id)


@router.post("/challans/{id}/cancel")
def cancel_challan(context: CompanyContext, challan_id: RecordId) -> ChallanRead:
    return ChallanRead.model_validate(undoing.cancel_challan(context, challan_id))


@router.post("/challans/{id}/extend")
def extend_contract(context: CompanyContext, challan_id: RecordId, payload: ContractExtension) -> ChallanRead:
    return ChallanRead.model_validate(extension.extend_contract(context, challan_id, payload))


@router.post("/challans/{id}/preview")
def preview_challan_action(
    context: CompanyContext, challan_id: RecordId, payload: ActionPreviewRequest
) -> ActionPreview:
    return preview.preview_action(context, challan_id, payload)


@router.post("/challans/{id}/return")
def return_challan_lines(context: CompanyContext, challan_id: RecordId, payload: ChallanReturn) -> ChallanRead:
    return ChallanRead.model_validate(actions.return_lines(context, challan_id, payload))


@router.post("/challan-lines/{id}/return")
def return_challan_line(context: CompanyContext, line_id: RecordId, payload: LineReturn) -> ChallanRead:
    return ChallanRead.model_validate(actions.return_line(context, line_id, payload))


@router.post("/challan-lines/{id}/replace")
def replace_challan_line(context: CompanyContext, line_id: RecordId, payload: LineReplacement) -> ChallanRead:
    return ChallanRead.model_validate(actions.swap_asset(context, line_id, payload))


@router.post("/challan-lines/{id}/upgrade")
def upgrade_challan_line(context: CompanyContext, line_id: RecordId, payload: LineUpgrade) -> ChallanRead:
    return ChallanRead.model_validate(actions.swap_asset(context, line_id, payload))


@router.get("/challan-actions/{id}/document", response_class=HTMLResponse)
def get_challan_action_document(context: CompanyContext, action_id: RecordId) -> HTMLResponse:
    return documents.render_action_note(context, action_id)


@router.post("/challan-actions/{id}/undo")
def undo_challan_action(context: CompanyContext, action_id: RecordId) -> ChallanRead:
    return ChallanRead.model_validate(undoing.undo_action(context, action_id))
