from uuid import UUID

from sqlalchemy.orm import selectinload

from triveni.activity.models import Action
from triveni.activity.service import log_activity
from triveni.billing.drafts import create_draft, describe_invoice
from triveni.billing.issuing import issue_invoice
from triveni.billing.models import Invoice, InvoiceStatus
from triveni.billing.queries import get_invoice
from triveni.billing.schemas import InvoiceCreate, InvoiceLineWrite
from triveni.billing.settlement import require_issued
from triveni.billing.visibility import select_visible_quotes
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.records import lock_record
from triveni.leads.conversion import convert_lead
from triveni.leads.schemas import LeadConversion


def convert_quote(context: CompanyContext, quote_id: UUID) -> Invoice:
    """Return a draft invoice with the quotation's lines, converting its lead. Converting again returns the same one."""
    context.require_permission(Permission.INVOICE_WRITE)
    quote = lock_record(context, select_visible_quotes(context).options(selectinload(Invoice.lines)), quote_id)
    if quote.converted_invoice_id:
        return get_invoice(context, quote.converted_invoice_id)
    if quote.status == InvoiceStatus.DRAFT:
        issue_invoice(context, quote.id)
    require_issued(quote)
    if quote.lead_id and not quote.customer_id:
        quote.customer_id = convert_lead(context, quote.lead_id, LeadConversion()).customer_id
    payload = InvoiceCreate(
        customer_id=quote.customer_id,
        lines=[InvoiceLineWrite.model_validate(line) for line in quote.lines],
        place_of_supply=quote.place_of_supply,
        notes=quote.notes,
        terms=quote.terms,
    )
    invoice = create_draft(context, payload).record
    quote.converted_invoice_id = invoice.id
    log_activity(context, Action.CONVERTED, describe_invoice(quote))
    return invoice
