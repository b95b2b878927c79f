"""What a task, note or ticket needs to know about the record that it is linked to."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func

from triveni.billing.models import Invoice
from triveni.companies.context import CompanyContext, build_member_context
from triveni.companies.memberships import find_membership
from triveni.core.errors import FieldErrorCode, InvalidInputError, NotFoundError
from triveni.core.records import get_selected_model
from triveni.customers.models import Customer
from triveni.insurance.models import Policy
from triveni.leads.models import Lead
from triveni.records.models import RecordType
from triveni.records.visibility import VISIBLE_ROW_SELECTORS
from triveni.rental.models import Asset, Challan
from triveni.tickets.models import Ticket


class RecordLink(NamedTuple):
    """The three ids name the records whose visibility the linked record has."""

    record_title: str | None = None
    customer_id: UUID | None = None
    lead_id: UUID | None = None
    policy_id: UUID | None = None


# The types that can be linked, each with the columns that fill a `RecordLink`.
LINK_COLUMNS: dict[RecordType, dict[str, SQLColumnExpression[Any]]] = {
    RecordType.ASSET: {"record_title": func.concat_ws(" · ", Asset.model, Asset.serial)},
    RecordType.CHALLAN: {"record_title": Challan.number, "customer_id": Challan.customer_id},
    RecordType.CUSTOMER: {"record_title": Customer.name, "customer_id": Customer.id},
    RecordType.INVOICE: {"record_title": Invoice.number, "customer_id": Invoice.customer_id},
    RecordType.LEAD: {"record_title": Lead.name, "lead_id": Lead.id},
    RecordType.POLICY: {"record_title": Policy.policy_no, "customer_id": Policy.customer_id, "policy_id": Policy.id},
    RecordType.TICKET: {"record_title": Ticket.subject, "customer_id": Ticket.customer_id},
}


def find_link(context: CompanyContext, record_type: RecordType, record_id: UUID) -> RecordLink | None:
    columns: list[ColumnElement[Any]] = [column.label(name) for name, column in LINK_COLUMNS[record_type].items()]
    rows = VISIBLE_ROW_SELECTORS[record_type](context)
    statement = rows.where(get_selected_model(rows).id == record_id).with_only_columns(*columns)
    row = context.session.execute(statement).mappings().first()
    return RecordLink(**row) if row else None


def get_link(context: CompanyContext, record_type: RecordType | None, record_id: UUID | None) -> RecordLink:
    """Return an empty link when both arguments are None."""
    if record_type is None and record_id is None:
        return RecordLink()
    if record_type is None or record_type not in LINK_COLUMNS:
        message = f"recordType={record_type} is not one of {', '.join(LINK_COLUMNS)}"
        raise InvalidInputError({"recordType": FieldErrorCode.INVALID}, message)
    if record_id is None:
        raise InvalidInputError({"recordId": FieldErrorCode.REQUIRED}, f"recordType={record_type} needs a recordId")
    link = find_link(context, record_type, record_id)
    if link is None:
        raise NotFoundError(f"{record_type} id={record_id} does not exist or is not visible")
    return link


def get_assignee_context(context: CompanyContext, field_name: str, user_id: UUID) -> CompanyContext:
    """Return the context of `user_id`, and refuse the request field `field_name` unless they are an active member."""
    membership = find_membership(context, context.company_id, user_id)
    if membership is None or not membership.active:
        message = f"{field_name}={user_id} is not an active member"
        raise InvalidInputError({field_name: FieldErrorCode.MEMBER_INVALID}, message)
    return build_member_context(context, membership)


def check_assignee_access(
    context: CompanyContext, assignee_id: UUID | None, record_type: RecordType | None, record_id: UUID | None
) -> None:
    """Refuse an assignee who could not open the work, because its record is hidden from them."""
    if assignee_id is None or assignee_id == context.user_id:
        return
    assignee_context = get_assignee_context(context, "assigneeId", assignee_id)
    if record_type and record_id and find_link(assignee_context, record_type, record_id) is None:
        message = f"assigneeId={assignee_id} cannot see {record_type} id={record_id}"
        raise InvalidInputError({"assigneeId": FieldErrorCode.MEMBER_INVALID}, message)
