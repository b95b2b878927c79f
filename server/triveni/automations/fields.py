"""The built-in and custom fields that a condition can test."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from triveni.automations.models import AutomationTrigger
from triveni.automations.schemas import ConditionFieldType as FieldType
from triveni.automations.schemas import ConditionOperator as Operator
from triveni.automations.targets import Target
from triveni.automations.triggers import TRIGGERS
from triveni.companies.context import CompanyContext
from triveni.custom_fields.models import CustomField
from triveni.custom_fields.visibility import select_visible_custom_fields
from triveni.insurance.models import PolicyType
from triveni.leads.models import OPEN_STAGES, LeadSource
from triveni.records.models import RecordType
from triveni.tasks.models import Priority
from triveni.tickets.models import UNRESOLVED_STATUSES

EQUALITY_OPERATORS = [Operator.EQUALS, Operator.NOT_EQUALS]
CONTAINMENT_OPERATORS = [Operator.CONTAINS, Operator.NOT_CONTAINS]
ORDER_OPERATORS = [Operator.GREATER_THAN, Operator.LESS_THAN, Operator.EQUALS]
PRESENCE_OPERATORS = [Operator.IS_SET, Operator.IS_EMPTY]
OPERATORS_BY_TYPE = {
    FieldType.TEXT: EQUALITY_OPERATORS + CONTAINMENT_OPERATORS,
    FieldType.NUMBER: ORDER_OPERATORS,
    FieldType.MONEY: ORDER_OPERATORS,
    FieldType.DATE: ORDER_OPERATORS,
    FieldType.SELECT: EQUALITY_OPERATORS,
    FieldType.MEMBER: EQUALITY_OPERATORS,
    FieldType.TAGS: CONTAINMENT_OPERATORS,
}


@dataclass(frozen=True)
class RuleField:
    key: str
    record_type: RecordType
    # None for a custom field.
    attribute_name: str | None
    type: FieldType
    options: Sequence[str] = ()
    label: str | None = None

    @property
    def operators(self) -> list[Operator]:
        return OPERATORS_BY_TYPE[self.type] + PRESENCE_OPERATORS

    def read_value(self, target: Target) -> Any:
        record: Any = target.contact if self.record_type == RecordType.CUSTOMER else target.record
        return getattr(record, self.attribute_name) if self.attribute_name else record.custom.get(self.key)


BUILT_IN_FIELDS = [
    RuleField("lead_source", RecordType.LEAD, "source", FieldType.SELECT, list(LeadSource)),
    RuleField("lead_source_name", RecordType.LEAD, "source_name", FieldType.TEXT),
    RuleField("lead_stage", RecordType.LEAD, "stage", FieldType.SELECT, OPEN_STAGES),
    RuleField("lead_value", RecordType.LEAD, "value", FieldType.MONEY),
    RuleField("lead_assignee", RecordType.LEAD, "assignee_id", FieldType.MEMBER),
    RuleField("lead_note", RecordType.LEAD, "note", FieldType.TEXT),
    RuleField("policy_type", RecordType.POLICY, "type", FieldType.SELECT, list(PolicyType)),
    RuleField("policy_insurer", RecordType.POLICY, "insurer", FieldType.TEXT),
    RuleField("policy_premium", RecordType.POLICY, "total_premium", FieldType.MONEY),
    RuleField("policy_agent", RecordType.POLICY, "agent_id", FieldType.MEMBER),
    RuleField("invoice_total", RecordType.INVOICE, "total", FieldType.MONEY),
    RuleField("invoice_amount_due", RecordType.INVOICE, "amount_due", FieldType.MONEY),
    RuleField("ticket_priority", RecordType.TICKET, "priority", FieldType.SELECT, list(Priority)),
    RuleField("ticket_status", RecordType.TICKET, "status", FieldType.SELECT, UNRESOLVED_STATUSES),
    RuleField("ticket_subject", RecordType.TICKET, "subject", FieldType.TEXT),
    RuleField("ticket_assignee", RecordType.TICKET, "assignee_id", FieldType.MEMBER),
    RuleField("customer_tags", RecordType.CUSTOMER, "tags", FieldType.TAGS),
    RuleField("customer_city", RecordType.CUSTOMER, "city", FieldType.TEXT),
    RuleField("customer_gstin", RecordType.CUSTOMER, "gstin", FieldType.TEXT),
]


def load_fields(context: CompanyContext) -> list[RuleField]:
    custom_fields = context.session.scalars(select_visible_custom_fields(context).order_by(CustomField.sort_index))
    return BUILT_IN_FIELDS + [
        RuleField(str(field.id), RecordType(field.entity), None, FieldType(field.type), field.options, field.label)
        for field in custom_fields
    ]


def filter_fields(fields: Sequence[RuleField], trigger: AutomationTrigger) -> dict[str, RuleField]:
    """Return, by key, the fields of the trigger's record and of its customer. A new lead has no customer."""
    record_type = TRIGGERS[trigger].record_type
    record_types = {record_type} if record_type == RecordType.LEAD else {record_type, RecordType.CUSTOMER}
    return {field.key: field for field in fields if field.record_type in record_types}
