"""Computes a report's groups and totals in one statement."""

from typing import Any

from sqlalchemy import ColumnElement, Date, Select, Subquery, Text, Uuid, cast, func, literal, select

from triveni.companies.context import CompanyContext
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.custom_reports.schemas import Aggregate, ReportDefinition, ReportGroup, ReportResult
from triveni.datasets.fields import (
    REFERENCED_MODELS,
    SUMMABLE_TYPES,
    Dataset,
    DatasetField,
    Expression,
    build_field_error,
)
from triveni.datasets.registry import load_dataset
from triveni.datasets.schemas import FieldType
from triveni.datasets.selection import get_groupable_field, select_records

MAX_GROUP_COUNT = 200
VALUE_TYPES = {Aggregate.SUM: SUMMABLE_TYPES, Aggregate.AVERAGE: (*SUMMABLE_TYPES, FieldType.RATE)}


def get_operand(dataset: Dataset, definition: ReportDefinition) -> Expression:
    """Return what each record adds to its group. A count is a sum of ones."""
    if definition.aggregate == Aggregate.COUNT:
        return literal(1)
    if definition.value_field is None:
        raise InvalidInputError(
            {"valueField": FieldErrorCode.REQUIRED}, f"aggregate={definition.aggregate} requires valueField"
        )
    field = dataset.get_field(definition.value_field, "valueField")
    if field.type not in VALUE_TYPES[definition.aggregate]:
        raise build_field_error("valueField", field.key, f"does not support aggregate={definition.aggregate}")
    return field.value


def select_subtotals(records: Select[Any], field: DatasetField, operand: Expression) -> Subquery:
    """Total each distinct value first, so that group keys are computed per value and not per record."""
    raw_value = cast(field.value, Date) if field.type == FieldType.DATE else field.value
    values = records.with_only_columns(
        raw_value.label("raw_value"), operand.label("operand"), maintain_column_froms=True
    ).subquery()
    return (
        select(
            field.build_group_key(values.c.raw_value).label("key"),
            cast(values.c.raw_value, Text).label("raw_text"),
            func.count().label("record_count"),
            func.count(values.c.operand).label("operand_count"),
            func.sum(values.c.operand).label("operand_sum"),
        )
        .group_by(values.c.raw_value)
        .subquery()
    )


def build_value(aggregate: Aggregate, operand_sum: Expression, operand_count: Expression) -> ColumnElement[Any]:
    if aggregate == Aggregate.AVERAGE:
        return func.round(operand_sum / func.nullif(operand_count, 0), 2)
    return func.coalesce(operand_sum, 0)


def select_groups(context: CompanyContext, definition: ReportDefinition) -> Select[*tuple[Any, ...]]:
    """Raise an `ApiError` if the member cannot run `definition`."""
    dataset = load_dataset(context, definition.dataset)
    field = get_groupable_field(dataset, definition.group_by, "groupBy")
    subtotals = select_subtotals(
        select_records(context, dataset, definition), field, get_operand(dataset, definition)
    ).c
    record_count = func.sum(subtotals.record_count)
    operand_sum, operand_count = func.sum(subtotals.operand_sum), func.sum(subtotals.operand_count)
    value = build_value(definition.aggregate, operand_sum, operand_count).label("value")
    total_value = build_value(definition.aggregate, func.sum(operand_sum).over(), func.sum(operand_count).over())
    # Of several spellings, the C collation picks one in capitals on every server.
    first_spelling = func.min(subtotals.raw_text.collate("C"))
    label = (
        field.build_display_value(cast(func.nullif(subtotals.key, ""), Uuid))
        if field.type in REFERENCED_MODELS
        else first_spelling
    )
    return (
        select(
            subtotals.key,
            label.label("label"),
            record_count.label("record_count"),
            value,
            func.count().over().label("group_count"),
            func.sum(record_count).over().label("total_record_count"),
            total_value.label("total_value"),
        )
        .group_by(subtotals.key)
        .order_by(subtotals.key.desc() if field.type == FieldType.DATE else value.desc().nulls_last(), subtotals.key)
        .limit(MAX_GROUP_COUNT)
    )


def compute_report(context: CompanyContext, definition: ReportDefinition) -> ReportResult:
    """Months come latest first, and other groups largest first."""
    rows = context.session.execute(select_groups(context, definition)).all()
    if not rows:
        return ReportResult(
            groups=[], group_count=0, record_count=0, value=None if definition.aggregate == Aggregate.AVERAGE else 0
        )
    return ReportResult(
        groups=[ReportGroup.model_validate(row) for row in rows],
        group_count=rows[0].group_count,
        record_count=rows[0].total_record_count,
        value=rows[0].total_value,
    )
