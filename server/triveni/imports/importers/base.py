from abc import ABC, abstractmethod
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from triveni.companies.context import CompanyContext
from triveni.core.errors import FieldErrorCode
from triveni.custom_fields.models import CustomEntity
from triveni.custom_fields.schemas import CustomValue
from triveni.custom_fields.values import check_optional, normalize_value
from triveni.customers.models import Customer
from triveni.imports.problems import RefusedRowError
from triveni.imports.rows import ImportPlan, RowValues

CUSTOM_VALUE_ADAPTER: TypeAdapter[str] = TypeAdapter(CustomValue)


class Insertion(NamedTuple):
    new_customers: Sequence[Customer] = ()
    # The new policies or leads whose reminders wait for the user's agreement.
    held_record_ids: Sequence[UUID] = ()

    def list_held_ids(self) -> list[UUID]:
        return [*self.held_record_ids, *(customer.id for customer in self.new_customers if customer.wishes_paused)]


class Importer(ABC):
    """Imports one batch. The constructor loads the existing records that `rows` may refer to."""

    def __init__(self, context: CompanyContext, plan: ImportPlan, rows: Sequence[RowValues]) -> None:
        self.context = context
        self.plan = plan
        self.options = plan.options

    @abstractmethod
    def add_row(self, values: RowValues) -> None:
        """Complete `values` with defaults and accept the row, or raise and keep nothing of it. Writes nothing."""

    @abstractmethod
    def insert_records(self) -> Insertion:
        """Insert the accepted rows."""


def collect_values(rows: Sequence[RowValues], key: str) -> set[str]:
    return {values[key] for values in rows if key in values}


def build_custom_values(
    plan: ImportPlan, entity: CustomEntity, values: RowValues, *, checks_required: bool = True
) -> dict[str, str]:
    stored_values = {}
    for field in plan.fields:
        definition = field.custom_field
        if definition is None or definition.entity != entity:
            continue
        if field.key in values:
            try:
                text = CUSTOM_VALUE_ADAPTER.validate_python(str(values[field.key]))
            except ValidationError:
                raise RefusedRowError(field.key, FieldErrorCode.TOO_LONG) from None
            stored_values[str(definition.id)] = normalize_value(definition, text)
        elif checks_required:
            check_optional(definition)
    return stored_values
