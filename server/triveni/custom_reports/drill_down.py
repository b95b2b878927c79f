"""Lists the records behind a report's group."""

from typing import Any

from sqlalchemy import Date, cast, null
from sqlalchemy.orm import Bundle

from triveni.companies.context import CompanyContext
from triveni.core.pagination import Page, fetch_page
from triveni.custom_reports.schemas import ReportRecord, ReportRecordQuery
from triveni.datasets.fields import SUMMABLE_TYPES, Dataset, Expression, build_field_error
from triveni.datasets.registry import load_dataset
from triveni.datasets.selection import get_date_field, select_records


def get_record_value(dataset: Dataset, key: str | None) -> Expression:
    if key is None:
        return null()
    field = dataset.get_field(key, "valueField")
    if field.type not in SUMMABLE_TYPES:
        raise build_field_error("valueField", key, "is not numeric")
    return field.value


def list_report_records(context: CompanyContext, query: ReportRecordQuery) -> Page[ReportRecord]:
    dataset = load_dataset(context, query.dataset)
    columns: Bundle[Any] = Bundle(
        "record",
        *dataset.order.columns,
        dataset.record_id.label("listed_id"),
        dataset.title.label("listed_title"),
        dataset.subtitle.label("listed_subtitle"),
        cast(get_date_field(dataset, query).value, Date).label("listed_date"),
        get_record_value(dataset, query.value_field).label("listed_value"),
    )
    records = select_records(context, dataset, query).with_only_columns(columns, maintain_column_froms=True)
    page = fetch_page(context.session, records, dataset.order, query)
    items = [
        ReportRecord(
            id=dataset.order.encode_cursor(row),
            record_type=dataset.record_type,
            record_id=row.listed_id,
            title=row.listed_title,
            subtitle=row.listed_subtitle,
            date=row.listed_date,
            value=row.listed_value,
        )
        for row in page.items
    ]
    return Page(items=items, next_cursor=page.next_cursor)
