from itertools import compress
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select

from triveni.activity.deletion import DeletableT, DeletionPolicy
from triveni.activity.models import Action
from triveni.activity.service import log_activity
from triveni.companies.context import CompanyContext
from triveni.core.database import RESTORE_PERIOD
from triveni.core.errors import ErrorCode, ForbiddenError
from triveni.core.pagination import Page, PageQuery, SortOrder, fetch_page
from triveni.core.records import lock_record
from triveni.soft_deletion.policies import DELETION_POLICIES, Collection
from triveni.soft_deletion.schemas import TrashItem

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
    flags = context.session.execute(SELECT_HAS_DELETED_ROWS, {"company_id": context.company.id}).one()
    return list(compress(DELETION_POLICIES, flags))


def list_trash(context: CompanyContext, query: PageQuery) -> Page[TrashItem]:
    """Merge one page of each collection. They all sort by `(deleted_at, id)`, so they share a cursor."""
    items: list[TrashItem] = []
    cursors_by_id: dict[UUID, str] = {}
    has_more_rows = False
    for collection in list_collections_with_deletions(context):
        policy = DELETION_POLICIES[collection]
        rows = select_permitted_rows(context, policy, deleted=True)
        if rows is None:
            continue
        order = SortOrder(policy.model.deleted_at, policy.model.id, descending=True)
        page = fetch_page(context.session, rows, order, query)
        has_more_rows = has_more_rows or page.next_cursor is not None
        items += [build_trash_item(collection, record) for record in page.items]
        cursors_by_id |= {record.id: order.encode_cursor(record) for record in page.items}
    page_items = sorted(items, key=lambda item: (item.deleted_at, item.id), reverse=True)[: query.limit]
    has_next_page = has_more_rows or len(items) > query.limit
    return Page(items=page_items, next_cursor=cursors_by_id[page_items[-1].id] if has_next_page else None)
