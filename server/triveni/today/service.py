"""Merges the sources into one list: overdue rows, latest first, then today's and upcoming rows, earliest first."""

import base64
import datetime as dt
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import DateTime, Select, func, literal, select, tuple_, union_all

from triveni.companies.context import CompanyContext
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.pagination import Page
from triveni.core.records import get_selected_model
from triveni.core.schemas import MIN_YEAR, Instant
from triveni.today.schemas import AgendaCounts, AgendaFilter, AgendaItem, AgendaKind, AgendaPeriod, AgendaQuery
from triveni.today.sources import UPCOMING_DAY_COUNT, AgendaSource, list_agenda_sources

MAX_PERIOD_COUNT = 100


class SortKey(NamedTuple):
    due_at: Instant
    row_id: UUID
    # A policy's renewal and premium can fall on one date.
    kind: AgendaKind


CURSOR_ADAPTER = TypeAdapter(SortKey)


def encode_cursor(key: SortKey) -> str:
    return base64.urlsafe_b64encode(CURSOR_ADAPTER.dump_json(key)).decode()


def decode_cursor(cursor: str) -> SortKey:
    try:
        return CURSOR_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError({"cursor": FieldErrorCode.INVALID}, "cursor is not a nextCursor of this list") from None


def get_period_dates(period: AgendaPeriod, today: dt.date) -> tuple[dt.date, dt.date]:
    one_day = dt.timedelta(days=1)
    return {
        AgendaPeriod.OVERDUE: (dt.date(MIN_YEAR + 1, 1, 1), today - one_day),
        AgendaPeriod.TODAY: (today, today),
        AgendaPeriod.UPCOMING: (today + one_day, today + UPCOMING_DAY_COUNT * one_day),
    }[period]


def get_period(date: dt.date, today: dt.date) -> AgendaPeriod:
    if date == today:
        return AgendaPeriod.TODAY
    return AgendaPeriod.OVERDUE if date < today else AgendaPeriod.UPCOMING


def has_time(source: AgendaSource) -> bool:
    return isinstance(source.due.type, DateTime)


def select_dated_rows(
    context: CompanyContext, source: AgendaSource, first_date: dt.date, last_date: dt.date
) -> Select[Any]:
    if not has_time(source):
        return source.rows.where(source.due.between(first_date, last_date))
    start_time = dt.datetime.combine(first_date, dt.time.min, context.time_zone)
    end_time = dt.datetime.combine(last_date, dt.time.max, context.time_zone)
    return source.rows.where(source.due.between(start_time, end_time))


def select_period_rows(
    context: CompanyContext, source: AgendaSource, period: AgendaPeriod, last_key: SortKey | None
) -> Select[*tuple[Any, ...]]:
    """Select the source's rows of `period` that follow `last_key`, in list order."""
    is_descending = period == AgendaPeriod.OVERDUE
    first_date, last_date = get_period_dates(period, context.today)
    row_id = get_selected_model(source.rows).id
    due_at = source.due if has_time(source) else func.timezone(context.company.time_zone, source.due.cast(DateTime))
    conditions = []
    if last_key:
        # The narrower range lets the index skip the earlier pages, which the comparison of `sort_key` cannot.
        cursor_date = last_key.due_at.astimezone(context.time_zone).date()
        first_date, last_date = (first_date, cursor_date) if is_descending else (cursor_date, last_date)
        sort_key = tuple_(due_at, row_id, literal(source.kind.value))
        last_values = tuple_(literal(last_key.due_at), literal(last_key.row_id), literal(last_key.kind.value))
        conditions.append(sort_key < last_values if is_descending else sort_key > last_values)
    columns = {"row_id": row_id, "record_id": row_id, "due_at": due_at} | source.columns
    return (
        select_dated_rows(context, source, first_date, last_date)
        .where(*conditions)
        .with_only_columns(*(column.label(name) for name, column in columns.items()))
        .order_by(*(column.desc() if is_descending else column.asc() for column in (source.due, row_id)))
    )


def list_period_items(
    context: CompanyContext, sources: list[AgendaSource], period: AgendaPeriod, last_key: SortKey | None, limit: int
) -> list[tuple[SortKey, AgendaItem]]:
    entries = []
    for source in sources:
        statement = select_period_rows(context, source, period, last_key).limit(limit)
        for row in context.session.execute(statement).mappings():
            item = AgendaItem(id=f"{source.kind}:{row['row_id']}", kind=source.kind, period=period, **row)
            entries.append((SortKey(item.due_at, row["row_id"], source.kind), item))
    return sorted(entries, key=lambda entry: entry[0], reverse=period == AgendaPeriod.OVERDUE)[:limit]


def list_agenda(context: CompanyContext, query: AgendaQuery) -> Page[AgendaItem]:
    periods = list(AgendaPeriod)
    last_keys: dict[AgendaPeriod, SortKey] = {}
    if query.cursor:
        last_key = decode_cursor(query.cursor)
        cursor_period = get_period(last_key.due_at.astimezone(context.time_zone).date(), context.today)
        periods = periods[periods.index(cursor_period) :]
        last_keys[cursor_period] = last_key

    sources = list_agenda_sources(context, query)
    entries: list[tuple[SortKey, AgendaItem]] = []
    for period in periods:
        # One row past the limit shows whether there is a next page.
        missing_count = query.limit + 1 - len(entries)
        if missing_count > 0 and query.period in (None, period):
            entries += list_period_items(context, sources, period, last_keys.get(period), missing_count)
    next_cursor = encode_cursor(entries[query.limit - 1][0]) if len(entries) > query.limit else None
    return Page(items=[item for _, item in entries[: query.limit]], next_cursor=next_cursor)


def count_agenda(context: CompanyContext, filters: AgendaFilter) -> AgendaCounts:
    sources = list_agenda_sources(context, filters)
    counts = {}
    for period in AgendaPeriod:
        dates = get_period_dates(period, context.today)
        selects = [
            select_dated_rows(context, source, *dates).with_only_columns(get_selected_model(source.rows).id)
            for source in sources
        ]
        rows = union_all(*selects).limit(MAX_PERIOD_COUNT).subquery()
        counts[period.value] = context.session.execute(select(func.count()).select_from(rows)).scalar_one()
    return AgendaCounts(**counts)
