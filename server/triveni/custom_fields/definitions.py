from collections.abc import Sequence
from uuid import UUID

from triveni.activity.deletion import DeletionPolicy
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError
from triveni.core.records import CreateResult, apply_changes, find_replay, lock_record
from triveni.custom_fields.models import CustomEntity, CustomField, CustomFieldType
from triveni.custom_fields.schemas import (
    MAX_FIELD_COUNT_PER_ENTITY,
    CustomFieldCreate,
    CustomFieldOrder,
    CustomFieldUpdate,
)
from triveni.custom_fields.visibility import select_visible_custom_fields
from triveni.records.models import RecordType


def describe_field(field: CustomField) -> Subject:
    return Subject(RecordType.CUSTOM_FIELD, field.id, field.label)


def list_fields(context: CompanyContext, entity: CustomEntity | None = None) -> Sequence[CustomField]:
    fields = select_visible_custom_fields(context).order_by(CustomField.sort_index, CustomField.id)
    return context.session.scalars(fields.where(CustomField.entity == entity) if entity else fields).all()


def check_definition(field: CustomField, entity_fields: Sequence[CustomField]) -> None:
    if field.type == CustomFieldType.SELECT and not field.options:
        raise InvalidInputError({"options": FieldErrorCode.REQUIRED}, "a select field needs at least one option")
    if any(other is not field and other.label.lower() == field.label.lower() for other in entity_fields):
        raise InvalidInputError({"label": FieldErrorCode.DUPLICATE}, f"label={field.label!r} is already in use")


def create_field(context: CompanyContext, payload: CustomFieldCreate) -> CreateResult[CustomField]:
    context.require_permission(Permission.COMPANY_MANAGE)
    if replay := find_replay(context, select_visible_custom_fields(context), payload.id):
        return replay
    entity_fields = list_fields(context, payload.entity)
    if len(entity_fields) >= MAX_FIELD_COUNT_PER_ENTITY:
        raise ConflictError(
            ErrorCode.LIMIT_REACHED, f"entity={payload.entity} has {MAX_FIELD_COUNT_PER_ENTITY} custom fields"
        )
    field = CustomField(**payload.model_dump(), sort_index=entity_fields[-1].sort_index + 1 if entity_fields else 0)
    check_definition(field, entity_fields)
    context.insert_record(field)
    log_activity(context, Action.CREATED, describe_field(field))
    return CreateResult(field)


def update_field(context: CompanyContext, field_id: UUID, payload: CustomFieldUpdate) -> CustomField:
    context.require_permission(Permission.COMPANY_MANAGE)
    field = lock_record(context, select_visible_custom_fields(context), field_id)
    changes = apply_changes(field, payload.model_dump(exclude_unset=True))
    check_definition(field, list_fields(context, field.entity))
    log_update(context, describe_field(field), changes)
    return field


def reorder_fields(context: CompanyContext, order: CustomFieldOrder) -> None:
    """Fields that `order.ids` leaves out move to the end."""
    context.require_permission(Permission.COMPANY_MANAGE)
    for field in list_fields(context, order.entity):
        field.sort_index = order.ids.index(field.id) if field.id in order.ids else len(order.ids)


CUSTOM_FIELD_DELETION = DeletionPolicy(
    model=CustomField,
    select_rows=select_visible_custom_fields,
    describe=describe_field,
    permission=Permission.COMPANY_MANAGE,
    # A phone's queue may hold values of the field for any length of time.
    is_purged=False,
)
