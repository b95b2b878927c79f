"""Lookup, idempotent creation and partial update of company records."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache, lru_cache
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select, true

from triveni.core.context import Context
from triveni.core.database import CompanyRecord
from triveni.core.errors import ConflictError, ErrorCode, NotFoundError

RecordT = TypeVar("RecordT", bound=CompanyRecord)


@dataclass(frozen=True)
class CreateResult(Generic[RecordT]):
    record: RecordT
    is_replay: bool = False

    @property
    def status(self) -> int:
        return 200 if self.is_replay else 201


class Change(NamedTuple):
    old_value: Any
    new_value: Any


@lru_cache(maxsize=512)
def select_company_rows(model: Any, company_id: UUID, deleted: bool) -> Select[Any]:
    """`model` is a `DeletableRecord` class. Statements are immutable, so requests can share one."""
    return select(model).where(model.company_id == company_id, model.match_deleted(deleted))


def get_selected_model(statement: Select[RecordT]) -> type[RecordT]:
    model: type[RecordT] = statement.column_descriptions[0]["entity"]
    return model


def get_record(context: Context, visible_rows: Select[RecordT], record_id: UUID) -> RecordT:
    model = get_selected_model(visible_rows)
    record = context.session.scalar(visible_rows.where(model.id == record_id))
    if record is None:
        raise NotFoundError(f"{model.__name__} id={record_id} does not exist or is not visible")
    return record


def lock_record(context: Context, visible_rows: Select[RecordT], record_id: UUID) -> RecordT:
    """Return the record's latest committed state and block other writers until the transaction ends."""
    locked_rows = visible_rows.with_for_update(of=get_selected_model(visible_rows), key_share=True)
    return get_record(context, locked_rows.execution_options(populate_existing=True), record_id)


@cache
def select_record_id(model: Any) -> Select[UUID]:
    return select(model.id).where(model.id == bindparam("id"))


def find_replay(
    context: Context, visible_rows: Select[RecordT], client_id: UUID | None
) -> CreateResult[RecordT] | None:
    """Return the result of an earlier create with `client_id`, if there was one."""
    if client_id is None:
        return None
    model = get_selected_model(visible_rows)
    context.acquire_lock(f"create:{client_id}")
    if context.session.scalar(select_record_id(model), {"id": client_id}) is None:
        return None
    record = context.session.scalar(visible_rows.where(model.id == client_id))
    if record is None:
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={client_id} is already in use")
    return CreateResult(record, is_replay=True)


def apply_changes(record: object, values: Mapping[str, Any]) -> dict[str, Change]:
    """Set the attributes in `values` and return those whose value differed."""
    changes = {}
    for name, new_value in values.items():
        old_value = getattr(record, name)
        if old_value != new_value:
            setattr(record, name, new_value)
            changes[name] = Change(old_value, new_value)
    return changes


def has_row(correlated_rows: Select[Any]) -> ColumnElement[bool]:
    """Like EXISTS, but always one lookup per outer row. PostgreSQL may answer EXISTS by hashing the whole table."""
    return correlated_rows.with_only_columns(true(), maintain_column_froms=True).limit(1).scalar_subquery().is_not(None)
