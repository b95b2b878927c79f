from sqlalchemy import Select, or_, select

from triveni.companies.context import CompanyContext
from triveni.core.records import has_row, select_company_rows
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.leads.models import Lead
from triveni.leads.visibility import select_visible_leads
from triveni.messaging.models import SUBJECT_RECORD_TYPES, Message, MessageTemplate
from triveni.records.visibility import match_visible_record


def select_visible_messages(context: CompanyContext) -> Select[Message]:
    has_visible_contact = or_(
        has_row(select_visible_customers(context).where(Customer.id == Message.customer_id)),
        has_row(select_visible_leads(context).where(Lead.id == Message.lead_id)),
    )
    has_visible_subject = or_(
        Message.record_id.is_(None),
        match_visible_record(context, Message.record_type, Message.record_id, SUBJECT_RECORD_TYPES),
    )
    return select(Message).where(Message.company_id == context.company_id, has_visible_contact, has_visible_subject)


def select_visible_templates(context: CompanyContext, *, deleted: bool = False) -> Select[MessageTemplate]:
    return select_company_rows(MessageTemplate, context.company_id, deleted)
