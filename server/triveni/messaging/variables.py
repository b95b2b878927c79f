"""The variables that templates can use, and where their values come from."""

from collections.abc import Callable
from uuid import UUID

from triveni.companies.context import CompanyContext
from triveni.customers.models import Contact
from triveni.messaging.invoice_values import (
    load_credit_note_values,
    load_invoice_values,
    load_quote_values,
    load_receipt_values,
)
from triveni.messaging.models import TemplatePurpose
from triveni.messaging.policy_values import load_policy_values
from triveni.messaging.schemas import MessageTarget, TemplateVariable
from triveni.messaging.ticket_values import load_ticket_values
from triveni.records.models import RecordType

ALL_PURPOSES = list(TemplatePurpose)
# Templates with these purposes need no record besides the contact.
CONTACT_PURPOSES = [
    TemplatePurpose.GENERAL,
    TemplatePurpose.CROSS_SELL,
    TemplatePurpose.BIRTHDAY,
    TemplatePurpose.BIRTHDAY_MONTH,
]
INVOICE_PURPOSES = [TemplatePurpose.INVOICE, TemplatePurpose.PAYMENT_REMINDER]
LINK_PURPOSES = [*INVOICE_PURPOSES, TemplatePurpose.DOCUMENT]
POLICY_PURPOSES = [TemplatePurpose.RENEWAL, TemplatePurpose.PREMIUM]

VARIABLES = [
    TemplateVariable(name="name", example="Sunita Deshpande", purposes=ALL_PURPOSES),
    TemplateVariable(name="company", example="Your company", purposes=ALL_PURPOSES),
    TemplateVariable(name="invoice_number", example="INV/26-27/0042", purposes=INVOICE_PURPOSES),
    TemplateVariable(name="amount", example="₹1,180", purposes=LINK_PURPOSES),
    TemplateVariable(name="link", example="https://example.com/d/k3Xw9", purposes=LINK_PURPOSES),
    TemplateVariable(name="document", example="Quotation QT/26-27/0007", purposes=[TemplatePurpose.DOCUMENT]),
    TemplateVariable(name="amount_due", example="₹680", purposes=INVOICE_PURPOSES),
    TemplateVariable(name="due_date", example="12 Jan 2027", purposes=[*INVOICE_PURPOSES, TemplatePurpose.PREMIUM]),
    TemplateVariable(name="policy_number", example="D104582231", purposes=POLICY_PURPOSES),
    TemplateVariable(name="insurer", example="Go Digit", purposes=POLICY_PURPOSES),
    TemplateVariable(name="expiry_date", example="13 Jan 2027", purposes=POLICY_PURPOSES),
    TemplateVariable(name="premium", example="₹14,220", purposes=POLICY_PURPOSES),
    TemplateVariable(name="ticket_number", example="TKT-0042", purposes=[TemplatePurpose.TICKET]),
]

# Each takes the contact, the record's id and the language, and refuses a record that is not the contact's.
VALUE_LOADERS: dict[RecordType, Callable[[CompanyContext, Contact, UUID, str], dict[str, str]]] = {
    RecordType.INVOICE: load_invoice_values,
    RecordType.CREDIT_NOTE: load_credit_note_values,
    RecordType.PAYMENT: load_receipt_values,
    RecordType.QUOTE: load_quote_values,
    RecordType.POLICY: load_policy_values,
    RecordType.TICKET: load_ticket_values,
}


def build_contact_values(context: CompanyContext, contact: Contact) -> dict[str, str]:
    return {"name": contact.name, "company": context.company.name}


def load_values(context: CompanyContext, contact: Contact, target: MessageTarget, language: str) -> dict[str, str]:
    values = build_contact_values(context, contact)
    if target.record_id and target.record_type in VALUE_LOADERS:
        values |= VALUE_LOADERS[target.record_type](context, contact, target.record_id, language)
    return values
