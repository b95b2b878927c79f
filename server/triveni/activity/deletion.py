"""How a feature declares that its records can be deleted, restored and purged. `soft_deletion` applies it."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Generic, Protocol, TypeVar

from sqlalchemy import ColumnElement, Select

from triveni.activity.service import Subject
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.database import DeletableRecord

DeletableT = TypeVar("DeletableT", bound=DeletableRecord)
DeletableT_co = TypeVar("DeletableT_co", bound=DeletableRecord, covariant=True)


class RowSelector(Protocol[DeletableT_co]):
    def __call__(self, context: CompanyContext, *, deleted: bool = False) -> Select[DeletableT_co]: ...


@dataclass(frozen=True)
class OwnerRule:
    """Lets a member with `permission` delete and restore the rows that `match_rows` selects."""

    permission: Permission
    match_rows: Callable[[CompanyContext], ColumnElement[bool]]


@dataclass(frozen=True)
class DeletionPolicy(Generic[DeletableT]):
    model: type[DeletableT]
    select_rows: RowSelector[DeletableT]
    describe: Callable[[DeletableT], Subject]
    permission: Permission = Permission.RECORD_DELETE
    owner_rule: OwnerRule | None = None
    # These run on the locked record before it changes. They may refuse by raising.
    on_delete: Callable[[CompanyContext, DeletableT], None] | None = None
    on_restore: Callable[[CompanyContext, DeletableT], None] | None = None
    is_purged: bool = True
