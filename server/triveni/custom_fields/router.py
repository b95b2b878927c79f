from fastapi import APIRouter, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page
from triveni.custom_fields import definitions
from triveni.custom_fields.models import CustomEntity
from triveni.custom_fields.schemas import CustomFieldCreate, CustomFieldOrder, CustomFieldRead, CustomFieldUpdate

router = APIRouter(prefix=f"{COMPANY_PATH}/custom-fields", tags=["custom fields"], route_class=CompanyRoute)


@router.get("")
def list_custom_fields(context: CompanyContext, entity: CustomEntity | None = None) -> Page[CustomFieldRead]:
    """Every definition in display order, as one page."""
    return Page[CustomFieldRead](items=definitions.list_fields(context, entity), next_cursor=None)


@router.post("", status_code=201)
def create_custom_field(context: CompanyContext, payload: CustomFieldCreate, response: Response) -> CustomFieldRead:
    result = definitions.create_field(context, payload)
    response.status_code = result.status
    return CustomFieldRead.model_validate(result.record)


@router.put("/order", status_code=204)
def reorder_custom_fields(context: CompanyContext, payload: CustomFieldOrder) -> None:
    definitions.reorder_fields(context, payload)


@router.patch("/{id}")
def update_custom_field(context: CompanyContext, field_id: RecordId, payload: CustomFieldUpdate) -> CustomFieldRead:
    return CustomFieldRead.model_validate(definitions.update_field(context, field_id, payload))
