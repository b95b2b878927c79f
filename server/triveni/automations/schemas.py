import datetime as dt
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from triveni.automations.models import AutomationTrigger
from triveni.companies.permissions import Permission
from triveni.core.channels import Channel
from triveni.core.schemas import OMITTED, CreateSchema, Label, Name, OptionalShortText, Schema
from triveni.messaging.models import MessageStatus, TemplatePurpose
from triveni.records.models import RecordType

MINUTES_PER_DAY = 24 * 60

Minutes = Annotated[int, Field(ge=0, le=365 * MINUTES_PER_DAY)]


class ConditionFieldType(StrEnum):
    TEXT = auto()
    NUMBER = auto()
    MONEY = auto()
    DATE = auto()
    SELECT = auto()
    MEMBER = auto()
    TAGS = auto()


class ConditionOperator(StrEnum):
    EQUALS = auto()
    NOT_EQUALS = auto()
    CONTAINS = auto()
    NOT_CONTAINS = auto()
    GREATER_THAN = auto()
    LESS_THAN = auto()
    IS_SET = auto()
    IS_EMPTY = auto()


class Condition(Schema):
    field: Label = Field(description="The `key` of one of the trigger's fields.")
    operator: ConditionOperator
    value: OptionalShortText = None


class ConditionField(Schema):
    key: str = Field(description="A built-in field's name, or a custom field's id.")
    label: str | None = Field(description="Null for a built-in field, which the app names.")
    type: ConditionFieldType
    operators: list[ConditionOperator]
    options: list[str]


class ActionType(StrEnum):
    SEND_TEMPLATE = auto()
    CREATE_TASK = auto()
    CREATE_FOLLOW_UP = auto()
    ASSIGN = auto()
    ADD_TAG = auto()
    NOTIFY_USER = auto()


class ActionFields(Schema):
    delay_minutes: Minutes = Field(default=0, description="Counted from the start of the run.")


class SendTemplateAction(ActionFields):
    type: Literal[ActionType.SEND_TEMPLATE]
    template_id: UUID
    channel: Channel | None = Field(default=None, description="Null is the first of chat, SMS and email with consent.")


class CreateTaskAction(ActionFields):
    type: Literal[ActionType.CREATE_TASK]
    title: Name
    user_id: UUID | None = Field(default=None, description="Null is the record's owner.")
    due_in_minutes: Minutes = MINUTES_PER_DAY


class CreateFollowUpAction(ActionFields):
    type: Literal[ActionType.CREATE_FOLLOW_UP]
    due_in_minutes: Minutes = MINUTES_PER_DAY


class AssignAction(ActionFields):
    type: Literal[ActionType.ASSIGN]
    user_id: UUID


class AddTagAction(ActionFields):
    type: Literal[ActionType.ADD_TAG]
    tag: Label


class NotifyUserAction(ActionFields):
    type: Literal[ActionType.NOTIFY_USER]
    user_id: UUID | None = Field(default=None, description="Null is the record's owner.")


RuleAction = Annotated[
    SendTemplateAction | CreateTaskAction | CreateFollowUpAction | AssignAction | AddTagAction | NotifyUserAction,
    Field(discriminator="type"),
]
Actions = Annotated[list[RuleAction], Field(min_length=1, max_length=10)]
Conditions = Annotated[list[Condition], Field(max_length=10)]
DaysBeforeExpiry = Annotated[int, Field(ge=1, le=180)]


class AutomationCreate(CreateSchema):
    name: Label
    trigger: AutomationTrigger
    days_before_expiry: DaysBeforeExpiry = 30
    conditions: Conditions = Field(default_factory=list)
    actions: Actions
    enabled: bool = True
    recipe_key: Label | None = None


class AutomationUpdate(Schema):
    name: Label = OMITTED
    days_before_expiry: DaysBeforeExpiry = OMITTED
    conditions: Conditions = OMITTED
    actions: Actions = OMITTED
    enabled: bool = OMITTED


class AutomationRead(Schema):
    id: UUID
    name: str
    trigger: AutomationTrigger
    days_before_expiry: int
    conditions: list[Condition]
    actions: list[RuleAction]
    enabled: bool
    recipe_key: str | None
    last_run_at: dt.datetime | None


class TriggerRead(Schema):
    """What a rule with this trigger can use."""

    trigger: AutomationTrigger
    fields: list[ConditionField]
    action_types: list[ActionType]
    template_purposes: list[TemplatePurpose]
    assignee_permission: Permission | None


class StepStatus(StrEnum):
    WAITING = auto()
    DONE = auto()
    SKIPPED = auto()
    FAILED = auto()


class StepReason(StrEnum):
    """Why a step was skipped or failed."""

    ALREADY_DONE = auto()
    CHANNEL_NOT_CONNECTED = auto()
    CONDITION_NOT_MET = auto()
    DATE_CHANGED = auto()
    INTERNAL_ERROR = auto()
    INVOICE_SETTLED = auto()
    LEAD_CLOSED = auto()
    MEMBER_UNAVAILABLE = auto()
    NOTIFICATION_MUTED = auto()
    NO_ADDRESS = auto()
    NO_CONSENT = auto()
    POLICY_CLOSED = auto()
    RECORD_DELETED = auto()
    REMINDERS_PAUSED = auto()
    RULE_CHANGED = auto()
    RULE_DISABLED = auto()
    TAG_LIMIT_REACHED = auto()
    TEMPLATE_DELETED = auto()
    TICKET_RESOLVED = auto()
    UNSUBSCRIBED = auto()


class RunStep(Schema):
    action: RuleAction
    status: StepStatus
    at: dt.datetime = Field(description="When the step is due or, unless it is waiting, when it ran.")
    reason: StepReason | None = None
    unmet_condition: Condition | None = None
    message_id: UUID | None = None


class RunStepRead(RunStep):
    message_status: MessageStatus | None = None


class AutomationRunRead(Schema):
    id: UUID
    created_at: dt.datetime
    record_type: RecordType
    record_id: UUID
    record_title: str
    steps: list[RunStepRead]
