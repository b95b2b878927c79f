from itertools import compress
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select

from triveni.activity.deletion import DeletableT, DeletionPolicy
from triveni.activity.models import Action
from triveni.activity.service import log_activity
from triveni.companies.context import CompanyContext
from triveni.core.database import RESTORE_PERIOD, DeletableRecord
from triveni.core.errors import ErrorCode, ForbiddenError
from triveni.core.pagination import Page, PageQuery, SortOrder, select_page
from triveni.core.records import lock_record
from triveni.soft_deletion.policies import DELETION_POLICIES, Collection
from triveni.soft_deletion.schemas import TrashItem

TRASH_ORDERS = {
    collection: SortOrder(policy.model.deleted_at, policy.model.id, descending=True)
    for collection, policy in DELETION_POLICIES.items()
}
# One boolean for each collection. Building its subqueries takes longer than running them, so that is done once.
SELECT_HAS_DELETED_ROWS = select(
    *(
        exists().where(policy.model.company_id == bindparam("company_id"), policy.model.match_deleted(True))
        for policy in DELETION_POLICIES.values()
    )
)


def select_rows(context: CompanyContext, policy: DeletionPolicy[DeletableT], deleted: bool) -> Select[DeletableT]:
    rows = policy.select_rows(context, deleted=deleted)
    return rows.where(policy.model.deleted_at > context.now - RESTORE_PERIOD) if deleted else rows


def select_permitted_rows(
    context: CompanyContext, policy: DeletionPolicy[DeletableT], deleted: bool
) -> Select[DeletableT] | None:
    """Return the rows that the member may delete or restore, or None if the role may do neither."""
    rows = select_rows(context, policy, deleted)
    if context.has_permission(policy.permission):
        return rows
    if policy.owner_rule and context.has_permission(policy.owner_rule.permission):
        return rows.where(policy.owner_rule.match_rows(context))
    return None


def lock_permitted_record(
    context: CompanyContext, policy: DeletionPolicy[DeletableT], record_id: UUID, deleted: bool
) -> DeletableT:
    refusal = ForbiddenError(
        ErrorCode.PERMISSION_DENIED, f"role={context.role} cannot delete or restore id={record_id}"
    )
    permitted_rows = select_permitted_rows(context, policy, deleted)
    if permitted_rows is None:
        raise refusal
    record = lock_record(context, select_rows(context, policy, deleted), record_id)
    if context.session.scalar(permitted_rows.where(policy.model.id == record_id)) is None:
        raise refusal
    return record


def delete_record(context: CompanyContext, collection: Collection, record_id: UUID) -> None:
    policy = DELETION_POLICIES[collection]
    record = lock_permitted_record(context, policy, record_id, deleted=False)
    if policy.on_delete:
        policy.on_delete(context, record)
    record.deleted_at = context.now
    log_activity(context, Action.DELETED, policy.describe(record))


def restore_record(context: CompanyContext, collection: Collection, record_id: UUID) -> None:
    policy = DELETION_POLICIES[collection]
    record = lock_permitted_record(context, policy, record_id, deleted=True)
    if policy.on_restore:
        policy.on_restore(context, record)
    record.deleted_at = None
    log_activity(context, Action.RESTORED, policy.describe(record))


def build_trash_item(collection: Collection, record: Any) -> TrashItem:
    subject = DELETION_POLICIES[collection].describe(record)
    return TrashItem(
        id=record.id,
        collection=collection,
        record_type=subject.record_type,
        title=subject.title,
        amount=subject.amount,
        deleted_at=record.deleted_at,
        restorable_until=record.deleted_at + RESTORE_PERIOD,
    )


def list_collections_with_deletions(context: CompanyContext) -> list[Collection]:
    """Return the collections in which the company has a deleted row, whoever may see it."""
    flags = context.session.execute(SELECT_HAS_DELETED_ROWS, {"company_id": context.company_id}).one()
    return list(compress(DELETION_POLICIES, flags))


def list_trash(context: CompanyContext, query: PageQuery) -> Page[TrashItem]:
    """Merge one page of each collection. They all sort by `(deleted_at, id)`, so they share a cursor."""
    collections_by_record: dict[DeletableRecord, Collection] = {}
    for collection in list_collections_with_deletions(context):
        rows = select_permitted_rows(context, DELETION_POLICIES[collection], deleted=True)
        if rows is not None:
            page_rows = select_page(rows, TRASH_ORDERS[collection], query)
            collections_by_record |= dict.fromkeys(context.session.scalars(page_rows), collection)
    records = sorted(collections_by_record, key=lambda record: (record.deleted_at, record.id), reverse=True)
    items = [build_trash_item(collections_by_record[record], record) for record in records[: query.limit]]
    if len(records) <= query.limit:
        return Page(items=items, next_cursor=None)
    return Page(items=items, next_cursor=TRASH_ORDERS[items[-1].collection].encode_cursor(items[-1]))
