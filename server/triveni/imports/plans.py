"""Combines an import's stored settings with those of a request."""

from dataclasses import replace

from triveni.companies.context import CompanyContext
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.imports.fields import list_fields
from triveni.imports.models import Import, ImportEntity
from triveni.imports.rows import ImportPlan
from triveni.imports.schemas import ImportColumn, ImportOptions, ImportSettings
from triveni.imports.visibility import PERMISSION_BY_ENTITY
from triveni.insurance.policies import check_agent
from triveni.leads.service import check_assignee


def require_import_permission(context: CompanyContext, entity: ImportEntity) -> None:
    if permission := PERMISSION_BY_ENTITY.get(entity):
        context.require_permission(permission)


def load_plan(context: CompanyContext, record: Import) -> ImportPlan:
    """A custom field that was removed after the upload is no longer mapped."""
    fields = list_fields(context, record.entity)
    return ImportPlan(
        entity=record.entity,
        fields=fields,
        columns=[ImportColumn.model_validate(column) for column in record.columns],
        mapping={field.key: record.mapping[field.key] for field in fields if field.key in record.mapping},
        options=ImportOptions.model_validate(record.options),
    )


def check_mapping(plan: ImportPlan) -> None:
    field_keys = {field.key for field in plan.fields}
    for key, column_index in plan.mapping.items():
        if key not in field_keys or column_index >= len(plan.columns):
            raise InvalidInputError(
                {f"mapping.{key}": FieldErrorCode.INVALID},
                f"mapping.{key}={column_index} names no field of entity={plan.entity} or no column of the sheet",
            )


def check_options(context: CompanyContext, plan: ImportPlan) -> None:
    options = plan.options
    if options.agent_id and plan.entity == ImportEntity.POLICIES:
        check_agent(context, options.agent_id)
    if options.agent_id and plan.entity == ImportEntity.LEADS:
        check_assignee(context, options.agent_id)
    if options.settled_up_to and options.settled_up_to > context.today:
        raise InvalidInputError(
            {"options.settledUpTo": FieldErrorCode.DATE_IN_FUTURE},
            f"settledUpTo={options.settled_up_to} is after today={context.today}",
        )


def apply_settings(context: CompanyContext, record: Import, settings: ImportSettings) -> ImportPlan:
    plan = load_plan(context, record)
    if settings.mapping is not None:
        plan = replace(plan, mapping=settings.mapping)
    if settings.options is not None:
        plan = replace(plan, options=plan.options.model_copy(update=settings.options.model_dump(exclude_unset=True)))
    check_mapping(plan)
    check_options(context, plan)
    record.mapping, record.options = plan.mapping, plan.options.model_dump(mode="json")
    return plan
