from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from triveni.activity.deletion import DeletionPolicy
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.automations.models import AutomationTrigger
from triveni.companies.context import CompanyContext
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.live_events import RecordReference
from triveni.core.records import CreateResult, apply_changes, find_replay, lock_record
from triveni.custom_fields.models import CustomEntity
from triveni.custom_fields.values import build_custom_values, update_custom_values
from triveni.customers.service import retain_customer
from triveni.notifications.models import NotificationKind
from triveni.notifications.service import notify_user
from triveni.records.automation_events import trigger_automations
from triveni.records.links import check_assignee_access, get_assignee_context, get_link
from triveni.records.models import RecordType
from triveni.tickets.models import UNRESOLVED_STATUSES, Ticket, TicketCounter
from triveni.tickets.queries import select_unresolved_tickets
from triveni.tickets.schemas import TicketCreate, TicketUpdate
from triveni.tickets.visibility import select_visible_tickets

# What a ticket can be about.
TICKET_LINK_TYPES = (RecordType.ASSET, RecordType.POLICY)


def describe_ticket(ticket: Ticket) -> Subject:
    return Subject(RecordType.TICKET, ticket.id, f"{ticket.number} {ticket.subject}", customer_id=ticket.customer_id)


def notify_assignee(context: CompanyContext, ticket: Ticket) -> None:
    if ticket.assignee_id:
        record = RecordReference(record_type=RecordType.TICKET, record_id=ticket.id)
        notify_user(context, ticket.assignee_id, NotificationKind.TICKET_ASSIGNED, record, ticket.subject)


def allocate_ticket_number(context: CompanyContext) -> str:
    """The counter's row stays locked until the transaction ends, so numbers have no gap."""
    last_number = context.session.scalar(
        insert(TicketCounter)
        .values(company_id=context.company_id, last_number=1)
        .on_conflict_do_update(index_elements=["company_id"], set_={"last_number": TicketCounter.last_number + 1})
        .returning(TicketCounter.last_number)
    )
    return f"TKT-{last_number:04d}"


def link_ticket(context: CompanyContext, ticket: Ticket) -> None:
    if ticket.record_type and ticket.record_type not in TICKET_LINK_TYPES:
        message = f"recordType={ticket.record_type} is not one of {', '.join(TICKET_LINK_TYPES)}"
        raise InvalidInputError({"recordType": FieldErrorCode.INVALID}, message)
    link = get_link(context, ticket.record_type, ticket.record_id)
    if link.customer_id not in (None, ticket.customer_id):
        message = f"recordId={ticket.record_id} does not belong to customerId={ticket.customer_id}"
        raise InvalidInputError({"recordId": FieldErrorCode.INVALID}, message)
    ticket.record_title = link.record_title


def update_resolution(context: CompanyContext, ticket: Ticket) -> Action:
    """Bring `resolved_at` in line with the status, and return what that amounted to."""
    is_unresolved = ticket.status in UNRESOLVED_STATUSES
    if is_unresolved and ticket.resolved_at:
        ticket.resolved_at = None
        ticket.reopen_count += 1
        return Action.REOPENED
    if not is_unresolved and not ticket.resolved_at:
        ticket.resolved_at = context.now
        return Action.RESOLVED
    return Action.UPDATED


def create_ticket(context: CompanyContext, payload: TicketCreate) -> CreateResult[Ticket]:
    if replay := find_replay(context, select_visible_tickets(context), payload.id):
        return replay
    retain_customer(context, payload.customer_id)
    ticket = Ticket(**payload.model_dump(exclude={"custom"}))
    ticket.custom = build_custom_values(context, CustomEntity.TICKET, payload.custom)
    if "assignee_id" not in payload.model_fields_set:
        ticket.assignee_id = context.user_id
    check_assignee_access(context, ticket.assignee_id, RecordType.CUSTOMER, ticket.customer_id)
    link_ticket(context, ticket)
    update_resolution(context, ticket)
    ticket.number = allocate_ticket_number(context)
    context.insert_record(ticket)
    log_activity(context, Action.CREATED, describe_ticket(ticket))
    trigger_automations(context, AutomationTrigger.TICKET_CREATED, ticket.id)
    notify_assignee(context, ticket)
    return CreateResult(ticket)


def update_ticket(context: CompanyContext, ticket_id: UUID, payload: TicketUpdate) -> Ticket:
    ticket = lock_record(context, select_visible_tickets(context), ticket_id)
    # The row satisfies its constraints only at the end of this block.
    with context.session.no_autoflush:
        changes = apply_changes(ticket, payload.model_dump(exclude={"custom"}, exclude_unset=True))
        changes |= update_custom_values(context, CustomEntity.TICKET, ticket, payload.custom)
        if changes.keys() & {"record_type", "record_id"}:
            link_ticket(context, ticket)
        if "assignee_id" in changes:
            check_assignee_access(context, ticket.assignee_id, RecordType.CUSTOMER, ticket.customer_id)
        action = update_resolution(context, ticket)
    if changes:
        log_activity(context, action, describe_ticket(ticket), changes)
    if "assignee_id" in changes or action == Action.REOPENED:
        notify_assignee(context, ticket)
    # The flush expires `assignee_name`, so that the response has the new assignee's.
    context.session.flush()
    return ticket


def reassign_open_tickets(context: CompanyContext, old_assignee_id: UUID, new_assignee_id: UUID) -> None:
    """A ticket that `new_assignee_id` cannot see becomes unassigned."""
    open_tickets = select_unresolved_tickets(context).filter_by(assignee_id=old_assignee_id)
    tickets = context.session.scalars(open_tickets.with_for_update(of=Ticket, key_share=True)).all()
    if not tickets:
        return
    successor_tickets = select_unresolved_tickets(get_assignee_context(context, "reassignToId", new_assignee_id))
    visible_ids = set(
        context.session.scalars(successor_tickets.filter_by(assignee_id=old_assignee_id).with_only_columns(Ticket.id))
    )
    for ticket in tickets:
        assignee_id = new_assignee_id if ticket.id in visible_ids else None
        log_update(context, describe_ticket(ticket), apply_changes(ticket, {"assignee_id": assignee_id}))
    # One notification, not a push for every ticket.
    notify_assignee(context, next((ticket for ticket in tickets if ticket.assignee_id), tickets[0]))


TICKET_DELETION = DeletionPolicy(model=Ticket, select_rows=select_visible_tickets, describe=describe_ticket)
