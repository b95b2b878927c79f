from typing import Annotated
from urllib.parse import quote

from fastapi import APIRouter, Form, Query, Response

from triveni.attachments import service
from triveni.attachments.schemas import AttachmentForm, AttachmentQuery, AttachmentRead
from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page
from triveni.core.uploads import read_upload
from triveni.runtime.dependencies import RuntimeDep

router = APIRouter(prefix=f"{COMPANY_PATH}/attachments", tags=["attachments"], route_class=CompanyRoute)


@router.get("")
def list_attachments(context: CompanyContext, query: Annotated[AttachmentQuery, Query()]) -> Page[AttachmentRead]:
    return Page[AttachmentRead].model_validate(service.list_attachments(context, query))


@router.post("", status_code=201)
def create_attachment(
    context: CompanyContext,
    runtime: RuntimeDep,
    form: Annotated[AttachmentForm, Form(media_type="multipart/form-data")],
    response: Response,
) -> AttachmentRead:
    result = service.create_attachment(context, runtime.gateways.file_storage, form, read_upload(form.file))
    response.status_code = result.status
    return AttachmentRead.model_validate(result.record)


@router.get("/{id}/content", response_class=Response)
def download_attachment(context: CompanyContext, runtime: RuntimeDep, attachment_id: RecordId) -> Response:
    attachment = service.get_attachment(context, attachment_id)
    headers = {
        # An uploaded HTML or SVG file must never render on the API's origin.
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(attachment.file_name)}",
        "X-Content-Type-Options": "nosniff",
        "Cache-Control": "no-store",
    }
    content = runtime.gateways.file_storage.read_file(attachment.storage_key)
    return Response(content, headers=headers, media_type=attachment.content_type)
