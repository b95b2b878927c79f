"""Chooses the members who are told of an inbound message. At least the admins always qualify."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from triveni.companies.context import CompanyContext, build_member_context
from triveni.companies.memberships import find_membership
from triveni.companies.models import Role
from triveni.customers.models import Contact
from triveni.leads.models import Lead
from triveni.messaging.models import Message
from triveni.messaging.threads import get_contact_reference
from triveni.notifications.models import NotificationKind
from triveni.notifications.recipients import list_user_ids_by_role
from triveni.notifications.service import notify_user
from triveni.records.links import find_link
from triveni.tickets.models import UNRESOLVED_STATUSES, Ticket

FALLBACK_ROLES = (Role.ADMIN, Role.MANAGER, Role.SUPPORT)


def can_open_thread(context: CompanyContext, user_id: UUID, contact: Contact) -> bool:
    membership = find_membership(context, context.company_id, user_id)
    if membership is None or not membership.active:
        return False
    member_context = build_member_context(context, membership)
    return find_link(member_context, get_contact_reference(contact).record_type, contact.id) is not None


def filter_permitted_ids(context: CompanyContext, contact: Contact, user_ids: Iterable[UUID | None]) -> list[UUID]:
    return [user_id for user_id in user_ids if user_id and can_open_thread(context, user_id, contact)]


def list_responsible_ids(context: CompanyContext, contact: Contact, message: Message) -> set[UUID]:
    """Return the lead's assignee or else the thread's last author, plus the assignees of unresolved tickets."""
    last_author_id = context.session.scalar(
        select(Message.created_by_id)
        .filter_by(conversation_id=message.conversation_id, is_automatic=False)
        .order_by(Message.created_at.desc())
        .limit(1)
    )
    lead_assignee_id = contact.assignee_id if isinstance(contact, Lead) else None
    thread_owner_ids = filter_permitted_ids(context, contact, [lead_assignee_id, last_author_id])[:1]
    ticket_assignee_ids = context.session.scalars(
        select(Ticket.assignee_id)
        .where(Ticket.customer_id == contact.id, Ticket.status.in_(UNRESOLVED_STATUSES), Ticket.deleted_at.is_(None))
        .distinct()
    ).all()
    return {*thread_owner_ids, *filter_permitted_ids(context, contact, ticket_assignee_ids)}


def announce_message(context: CompanyContext, contact: Contact, message: Message) -> None:
    user_ids = list_responsible_ids(context, contact, message) or filter_permitted_ids(
        context, contact, list_user_ids_by_role(context, FALLBACK_ROLES)
    )
    for user_id in user_ids:
        notify_user(context, user_id, NotificationKind.MESSAGE_RECEIVED, get_contact_reference(contact), contact.name)
