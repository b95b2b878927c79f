from collections.abc import Sequence
from uuid import UUID

from triveni.activity.deletion import DeletionPolicy
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity
from triveni.automations.conditions import check_condition
from triveni.automations.fields import filter_fields, load_fields
from triveni.automations.models import Automation, AutomationTrigger
from triveni.automations.schemas import (
    AssignAction,
    AutomationCreate,
    AutomationUpdate,
    Condition,
    CreateTaskAction,
    NotifyUserAction,
    RuleAction,
    SendTemplateAction,
)
from triveni.automations.triggers import TRIGGERS
from triveni.automations.visibility import select_visible_automations
from triveni.companies.context import CompanyContext
from triveni.companies.memberships import require_permitted_member
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError
from triveni.core.pagination import count_rows
from triveni.core.records import CreateResult, apply_changes, find_replay, lock_record
from triveni.messaging.templates import check_template_purpose
from triveni.records.models import RecordType

MAX_AUTOMATION_COUNT = 50
# The audit log shows the old and new value of these. Other changes are logged without values.
AUDITED_FIELD_NAMES = {"name", "enabled"}


def describe_automation(automation: Automation) -> Subject:
    return Subject(RecordType.AUTOMATION, automation.id, automation.name)


def check_conditions(context: CompanyContext, trigger: AutomationTrigger, conditions: Sequence[Condition]) -> None:
    fields = filter_fields(load_fields(context), trigger)
    for index, condition in enumerate(conditions):
        check_condition(f"conditions.{index}", condition, fields)


def check_actions(context: CompanyContext, trigger: AutomationTrigger, actions: Sequence[RuleAction]) -> None:
    definition = TRIGGERS[trigger]
    for index, action in enumerate(actions):
        path = f"actions.{index}"
        if action.type not in definition.action_types:
            message = f"{path}.type={action.type} does not apply to trigger={trigger}"
            raise InvalidInputError({f"{path}.type": FieldErrorCode.INVALID}, message)
        if isinstance(action, SendTemplateAction):
            check_template_purpose(context, f"{path}.templateId", action.template_id, definition.template_purposes)
        elif isinstance(action, AssignAction):
            require_permitted_member(context, f"{path}.userId", action.user_id, definition.assignee_permission)
        elif isinstance(action, CreateTaskAction | NotifyUserAction) and action.user_id:
            require_permitted_member(context, f"{path}.userId", action.user_id)


def check_capacity(context: CompanyContext) -> None:
    context.acquire_lock(f"automations:{context.company_id}")
    if count_rows(context.session, select_visible_automations(context)) >= MAX_AUTOMATION_COUNT:
        raise ConflictError(ErrorCode.LIMIT_REACHED, f"the company has max_count={MAX_AUTOMATION_COUNT} automations")


def create_automation(context: CompanyContext, payload: AutomationCreate) -> CreateResult[Automation]:
    context.require_permission(Permission.COMPANY_MANAGE)
    if replay := find_replay(context, select_visible_automations(context), payload.id):
        return replay
    check_capacity(context)
    check_conditions(context, payload.trigger, payload.conditions)
    check_actions(context, payload.trigger, payload.actions)
    actions = [action.model_dump(mode="json") for action in payload.actions]
    automation = Automation(**payload.model_dump(exclude={"actions"}), actions=actions, enabled_at=context.now)
    context.insert_record(automation)
    log_activity(context, Action.CREATED, describe_automation(automation))
    return CreateResult(automation)


def update_automation(context: CompanyContext, automation_id: UUID, payload: AutomationUpdate) -> Automation:
    context.require_permission(Permission.COMPANY_MANAGE)
    automation = lock_record(context, select_visible_automations(context), automation_id)
    check_conditions(context, automation.trigger, payload.conditions or [])
    check_actions(context, automation.trigger, payload.actions or [])
    changes = apply_changes(automation, payload.model_dump(mode="json", include=payload.model_fields_set))
    # A wider expiry window must not fire for the policies that are already inside it.
    if changes.keys() & {"enabled", "days_before_expiry"}:
        automation.enabled_at = context.now
    if changes:
        audited_changes = {name: change for name, change in changes.items() if name in AUDITED_FIELD_NAMES}
        log_activity(context, Action.UPDATED, describe_automation(automation), audited_changes)
    return automation


def prepare_restoration(context: CompanyContext, automation: Automation) -> None:
    check_capacity(context)
    automation.enabled_at = context.now


AUTOMATION_DELETION = DeletionPolicy(
    model=Automation,
    select_rows=select_visible_automations,
    describe=describe_automation,
    permission=Permission.COMPANY_MANAGE,
    on_restore=prepare_restoration,
)
