"""The record that each trigger is about, and what a rule can do with it."""

from typing import NamedTuple

from triveni.automations.models import AutomationTrigger
from triveni.automations.schemas import ActionType
from triveni.companies.permissions import Permission
from triveni.messaging.models import TemplatePurpose
from triveni.messaging.variables import CONTACT_PURPOSES, INVOICE_PURPOSES
from triveni.records.models import RecordType

COMMON_ACTION_TYPES = [
    ActionType.SEND_TEMPLATE,
    ActionType.CREATE_TASK,
    ActionType.CREATE_FOLLOW_UP,
    ActionType.NOTIFY_USER,
]


class TriggerDefinition(NamedTuple):
    record_type: RecordType
    action_types: list[ActionType]
    template_purposes: list[TemplatePurpose]
    # What a member needs in order to be assigned the record.
    assignee_permission: Permission | None = None


# Only customers have tags, and only leads, policies and tickets have an assignee.
TRIGGERS = {
    AutomationTrigger.LEAD_CREATED: TriggerDefinition(
        RecordType.LEAD, [*COMMON_ACTION_TYPES, ActionType.ASSIGN], CONTACT_PURPOSES, Permission.LEAD_ACCESS
    ),
    AutomationTrigger.POLICY_DUE: TriggerDefinition(
        RecordType.POLICY, list(ActionType), [TemplatePurpose.RENEWAL, *CONTACT_PURPOSES], Permission.POLICY_WRITE
    ),
    AutomationTrigger.BIRTHDAY: TriggerDefinition(
        RecordType.CUSTOMER, [*COMMON_ACTION_TYPES, ActionType.ADD_TAG], CONTACT_PURPOSES
    ),
    AutomationTrigger.INVOICE_OVERDUE: TriggerDefinition(
        RecordType.INVOICE, [*COMMON_ACTION_TYPES, ActionType.ADD_TAG], [*INVOICE_PURPOSES, *CONTACT_PURPOSES]
    ),
    AutomationTrigger.TICKET_CREATED: TriggerDefinition(
        RecordType.TICKET, list(ActionType), [TemplatePurpose.TICKET, *CONTACT_PURPOSES]
    ),
}
