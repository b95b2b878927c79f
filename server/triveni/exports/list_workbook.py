"""Writes a filtered list, or the records of a report's group, as a workbook."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from typing import IO, Any

from pydantic import ValidationError

from triveni.companies.context import CompanyContext
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.schemas import Schema
from triveni.datasets.fields import Dataset, Expression
from triveni.datasets.registry import load_dataset
from triveni.datasets.schemas import FieldType, RecordSelection
from triveni.datasets.selection import select_records
from triveni.exports.list_sources import LIST_SOURCES
from triveni.exports.models import Export, ExportKind
from triveni.exports.schemas import ColumnLabels
from triveni.exports.workbook import write_workbook

FETCH_BATCH_SIZE = 2000


def parse_list_query(kind: ExportKind, parameters: Mapping[str, Any]) -> Schema:
    query_class = RecordSelection if kind == ExportKind.REPORT_RECORDS else LIST_SOURCES[kind].query_class
    try:
        return query_class.model_validate(parameters)
    except ValidationError as error:
        paths = [".".join(map(str, ["query", *detail["loc"]])) for detail in error.errors()]
        raise InvalidInputError(
            dict.fromkeys(paths, FieldErrorCode.INVALID), f"invalid for kind={kind}: {', '.join(paths)}"
        ) from None


def load_listed_dataset(context: CompanyContext, kind: ExportKind, query: Schema) -> Dataset:
    """Return the dataset with the rows and order of `query`. Raise an `ApiError` if the member cannot list them."""
    if isinstance(query, RecordSelection):
        dataset = load_dataset(context, query.dataset)
        return replace(dataset, rows=select_records(context, dataset, query))
    source = LIST_SOURCES[kind]
    dataset = load_dataset(context, source.dataset_name)
    return replace(dataset, rows=source.select_rows(context, query), order=source.get_order(query))


def translate_row(row: Sequence[Any], labels: Sequence[ColumnLabels]) -> list[Any]:
    return [
        column.values.get(value, value) if column.values else value for value, column in zip(row, labels, strict=True)
    ]


def write_list_workbook(context: CompanyContext, export: Export, file: IO[bytes]) -> int:
    """Return the row count."""
    dataset = load_listed_dataset(context, export.kind, parse_list_query(export.kind, export.query))
    fields = [field for field in dataset.fields if field.type != FieldType.RATE]
    labels = [
        ColumnLabels.model_validate(export.labels.get(field.key, {"title": field.label or field.key}))
        for field in fields
    ]
    columns: list[Expression] = [
        field.build_display_value(field.value).label(f"column_{index}") for index, field in enumerate(fields)
    ]
    statement = dataset.rows.with_only_columns(*columns, maintain_column_froms=True).order_by(*dataset.order.clauses)
    rows = context.session.execute(statement.execution_options(yield_per=FETCH_BATCH_SIZE))
    return write_workbook(file, [column.title for column in labels], (translate_row(row, labels) for row in rows))
