from uuid import UUID

from triveni.billing.models import Invoice
from triveni.billing.visibility import select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.core.formatting import format_date, format_rupees
from triveni.core.records import get_record
from triveni.customers.models import Contact


def load_invoice_values(context: CompanyContext, contact: Contact, invoice_id: UUID, language: str) -> dict[str, str]:
    issued_invoices = select_visible_invoices(context).where(
        Invoice.customer_id == contact.id, Invoice.number.is_not(None)
    )
    invoice = get_record(context, issued_invoices, invoice_id)
    return {
        "invoice_number": invoice.number or "",
        "amount": format_rupees(invoice.total),
        "amount_due": format_rupees(invoice.amount_due),
        "due_date": format_date(invoice.due_date, language),
    }
