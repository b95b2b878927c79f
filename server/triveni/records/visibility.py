"""Lets a row that refers to a record of any type take that record's visibility."""

from collections.abc import Callable, Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, case

from triveni.billing.visibility import (
    select_visible_advances,
    select_visible_credit_notes,
    select_visible_invoices,
    select_visible_payments,
    select_visible_quotes,
)
from triveni.campaigns.visibility import select_visible_campaigns
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import NotFoundError
from triveni.core.records import get_record, get_selected_model
from triveni.customers.visibility import select_visible_customers
from triveni.expenses.visibility import select_visible_expenses
from triveni.insurance.visibility import select_visible_claims, select_visible_policies
from triveni.leads.visibility import select_visible_leads
from triveni.ledger.visibility import select_visible_journals
from triveni.records.models import RecordType
from triveni.rental.visibility import select_visible_assets, select_visible_challans
from triveni.tasks.visibility import select_visible_projects, select_visible_tasks
from triveni.tickets.visibility import select_visible_tickets

VISIBLE_ROW_SELECTORS: dict[RecordType, Callable[[CompanyContext], Select[Any]]] = {
    RecordType.CUSTOMER: select_visible_customers,
    RecordType.EXPENSE: select_visible_expenses,
    RecordType.INVOICE: select_visible_invoices,
    RecordType.LEAD: select_visible_leads,
    RecordType.PAYMENT: select_visible_payments,
    RecordType.ADVANCE: select_visible_advances,
    RecordType.DEPOSIT: select_visible_advances,
    RecordType.CREDIT_NOTE: select_visible_credit_notes,
    RecordType.JOURNAL: select_visible_journals,
    RecordType.QUOTE: select_visible_quotes,
    RecordType.POLICY: select_visible_policies,
    RecordType.CLAIM: select_visible_claims,
    RecordType.ASSET: select_visible_assets,
    RecordType.CHALLAN: select_visible_challans,
    RecordType.PROJECT: select_visible_projects,
    RecordType.TASK: select_visible_tasks,
    RecordType.TICKET: select_visible_tickets,
    RecordType.CAMPAIGN: select_visible_campaigns,
}


# The types that some roles can read but not write.
WRITE_PERMISSIONS = {
    RecordType.INVOICE: Permission.INVOICE_WRITE,
    RecordType.PAYMENT: Permission.PAYMENT_CREATE,
    RecordType.ADVANCE: Permission.PAYMENT_CREATE,
    RecordType.DEPOSIT: Permission.PAYMENT_CREATE,
    RecordType.QUOTE: Permission.INVOICE_WRITE,
    RecordType.POLICY: Permission.POLICY_WRITE,
    RecordType.CLAIM: Permission.POLICY_WRITE,
    RecordType.ASSET: Permission.RENTAL_WRITE,
    RecordType.CHALLAN: Permission.RENTAL_WRITE,
}


def require_visible_record(context: CompanyContext, record_type: RecordType, record_id: UUID) -> None:
    if record_type not in VISIBLE_ROW_SELECTORS:
        raise NotFoundError(f"recordType={record_type} has no timeline, files or links")
    get_record(context, VISIBLE_ROW_SELECTORS[record_type](context), record_id)


def require_writable_record(context: CompanyContext, record_type: RecordType, record_id: UUID) -> None:
    require_visible_record(context, record_type, record_id)
    if record_type in WRITE_PERMISSIONS:
        context.require_permission(WRITE_PERMISSIONS[record_type])


def match_visible_record(
    context: CompanyContext,
    type_column: SQLColumnExpression[RecordType | None],
    id_column: SQLColumnExpression[UUID | None],
    record_types: Iterable[RecordType] = VISIBLE_ROW_SELECTORS,
) -> ColumnElement[bool]:
    """Return the condition that the two columns name a record of `record_types` that the member can see.

    Each type adds a subquery to build and to plan, so pass only those that `type_column` can hold.
    """
    visible_ids = {}
    for record_type in record_types:
        visible_rows = VISIBLE_ROW_SELECTORS[record_type](context)
        record_id = get_selected_model(visible_rows).id
        visible_ids[record_type.value] = (
            visible_rows.with_only_columns(record_id).where(record_id == id_column).scalar_subquery()
        )
    return case(visible_ids, value=type_column).is_not(None)
