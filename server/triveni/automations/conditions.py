"""Validates and evaluates conditions. Text and tags are compared without case."""

import operator
from collections.abc import Callable, Mapping, Sequence
from typing import Any
from uuid import UUID

from triveni.automations.fields import PRESENCE_OPERATORS, RuleField
from triveni.automations.schemas import Condition, ConditionFieldType, ConditionOperator
from triveni.automations.targets import Target
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.custom_fields.values import DATE_ADAPTER, NUMBER_ADAPTER

COMPARISONS: dict[ConditionOperator, Callable[[Any, Any], bool]] = {
    ConditionOperator.EQUALS: operator.eq,
    ConditionOperator.NOT_EQUALS: operator.ne,
    ConditionOperator.CONTAINS: operator.contains,
    ConditionOperator.NOT_CONTAINS: lambda actual, expected: expected not in actual,
    ConditionOperator.GREATER_THAN: operator.gt,
    ConditionOperator.LESS_THAN: operator.lt,
}
# The operators that an empty field satisfies.
NEGATIVE_OPERATORS = (ConditionOperator.IS_EMPTY, ConditionOperator.NOT_EQUALS, ConditionOperator.NOT_CONTAINS)


def parse_value(field_type: ConditionFieldType, value: object) -> Any:
    """Return the form in which values of `field_type` are compared, or raise ValueError."""
    if isinstance(value, list):
        return [parse_value(field_type, item) for item in value]
    if field_type in (ConditionFieldType.NUMBER, ConditionFieldType.MONEY):
        return NUMBER_ADAPTER.validate_python(value)
    if field_type == ConditionFieldType.DATE:
        return DATE_ADAPTER.validate_python(value)
    return UUID(str(value)) if field_type == ConditionFieldType.MEMBER else str(value).casefold()


def check_condition(path: str, condition: Condition, fields: Mapping[str, RuleField]) -> None:
    def build_error(name: str, reason: str, code: FieldErrorCode = FieldErrorCode.INVALID) -> InvalidInputError:
        return InvalidInputError({f"{path}.{name}": code}, f"{path}.{name}={getattr(condition, name)} {reason}")

    field = fields.get(condition.field)
    if field is None:
        raise build_error("field", "is not a field of this trigger")
    if condition.operator not in field.operators:
        raise build_error("operator", f"does not apply to type={field.type}")
    if condition.operator in PRESENCE_OPERATORS:
        return
    if condition.value is None:
        raise build_error("value", "is required", FieldErrorCode.REQUIRED)
    if field.type == ConditionFieldType.SELECT and condition.value not in field.options:
        raise build_error("value", "is not an option of the field")
    try:
        parse_value(field.type, condition.value)
    except ValueError:
        raise build_error("value", f"is not of type={field.type}") from None


def is_condition_met(condition: Condition, field: RuleField, target: Target) -> bool:
    value = field.read_value(target)
    if value in (None, "", []):
        return condition.operator in NEGATIVE_OPERATORS
    if condition.operator in PRESENCE_OPERATORS:
        return condition.operator == ConditionOperator.IS_SET
    return COMPARISONS[condition.operator](parse_value(field.type, value), parse_value(field.type, condition.value))


def find_unmet_condition(
    conditions: Sequence[Condition], fields: Mapping[str, RuleField], target: Target
) -> Condition | None:
    """A condition on a removed custom field is never met, so removing the field cannot widen a rule."""
    for condition in conditions:
        field = fields.get(condition.field)
        if field is None or not is_condition_met(condition, field, target):
            return condition
    return None
