from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from triveni.activity.deletion import DeletionPolicy
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError
from triveni.core.pagination import PageQuery, RowPage, SortOrder, count_rows, fetch_page
from triveni.core.records import CreateResult, apply_changes, find_replay, get_record, lock_record
from triveni.messaging.default_templates import DEFAULT_TEMPLATES
from triveni.messaging.models import MessageTemplate, TemplatePurpose
from triveni.messaging.rendering import list_variable_names
from triveni.messaging.schemas import TemplateCreate, TemplateUpdate
from triveni.messaging.variables import VARIABLES
from triveni.messaging.visibility import select_visible_templates
from triveni.records.models import RecordType

NAME_ORDER = SortOrder(MessageTemplate.name, MessageTemplate.id)


def describe_template(template: MessageTemplate) -> Subject:
    return Subject(RecordType.TEMPLATE, template.id, template.name)


def add_missing_built_ins(context: CompanyContext) -> None:
    """Run on first use and not at sign-up, so that a template added in a later release reaches every company."""
    if count_rows(context.session, select_visible_templates(context).filter_by(is_built_in=True)) == len(
        DEFAULT_TEMPLATES
    ):
        return
    common_values = {
        "company_id": context.company_id,
        "created_by_id": context.user_id,
        "created_at": context.now,
        "is_built_in": True,
    }
    rows = [
        common_values | template._asdict() | {"id": uuid4(), "purpose": purpose, "language": language}
        for (purpose, language), template in DEFAULT_TEMPLATES.items()
    ]
    context.session.execute(insert(MessageTemplate).values(rows).on_conflict_do_nothing())


def get_built_in_template(context: CompanyContext, purpose: TemplatePurpose) -> MessageTemplate:
    """Return the template for `purpose` in the company's message language."""
    add_missing_built_ins(context)
    templates = select_visible_templates(context).filter_by(
        is_built_in=True, purpose=purpose, language=context.company.message_language
    )
    return context.session.scalars(templates).one()


def get_template(context: CompanyContext, template_id: UUID) -> MessageTemplate:
    return get_record(context, select_visible_templates(context), template_id)


def check_template_purpose(
    context: CompanyContext, field_name: str, template_id: UUID, purposes: Sequence[TemplatePurpose]
) -> None:
    """Refuse the request field `field_name` unless the template exists and has one of `purposes`."""
    template = context.session.scalar(select_visible_templates(context).filter_by(id=template_id))
    if template is None or template.purpose not in purposes:
        message = f"{field_name}={template_id} is not a template for one of {', '.join(purposes)}"
        raise InvalidInputError({field_name: FieldErrorCode.TEMPLATE_UNSUITABLE}, message)


def list_templates(context: CompanyContext, query: PageQuery) -> RowPage[MessageTemplate]:
    add_missing_built_ins(context)
    return fetch_page(context.session, select_visible_templates(context), NAME_ORDER, query)


def check_variables(template: MessageTemplate) -> None:
    known_names = {variable.name for variable in VARIABLES if template.purpose in variable.purposes}
    for field_name, text in {"subject": template.subject or "", "body": template.body}.items():
        if unknown_names := set(list_variable_names(text)) - known_names:
            raise InvalidInputError(
                {field_name: FieldErrorCode.VARIABLE_UNKNOWN},
                f"purpose={template.purpose} has no variables {sorted(unknown_names)}",
            )


def create_template(context: CompanyContext, payload: TemplateCreate) -> CreateResult[MessageTemplate]:
    context.require_permission(Permission.TEMPLATE_MANAGE)
    if replay := find_replay(context, select_visible_templates(context), payload.id):
        return replay
    template = MessageTemplate(**payload.model_dump())
    check_variables(template)
    context.insert_record(template)
    log_activity(context, Action.CREATED, describe_template(template))
    return CreateResult(template)


def update_template(context: CompanyContext, template_id: UUID, payload: TemplateUpdate) -> MessageTemplate:
    context.require_permission(Permission.TEMPLATE_MANAGE)
    template = lock_record(context, select_visible_templates(context), template_id)
    changes = apply_changes(template, payload.model_dump(exclude_unset=True))
    check_variables(template)
    log_update(context, describe_template(template), changes)
    return template


def refuse_built_in(context: CompanyContext, template: MessageTemplate) -> None:
    if template.is_built_in:
        raise ConflictError(ErrorCode.TEMPLATE_BUILT_IN, f"template id={template.id} is built in")


TEMPLATE_DELETION = DeletionPolicy(
    model=MessageTemplate,
    select_rows=select_visible_templates,
    describe=describe_template,
    on_delete=refuse_built_in,
    # Sent messages refer to their template.
    is_purged=False,
)
