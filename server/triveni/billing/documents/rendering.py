"""Renders invoices, quotations, credit notes and receipts. The caller has checked access to the record."""

from fastapi.responses import HTMLResponse

from triveni.billing.documents.formats import build_upi_uri
from triveni.billing.documents.layout import TEMPLATE_DIRECTORY, Heading, render_document
from triveni.billing.gst import is_service_code, parse_tax_groups
from triveni.billing.issuing import load_current_buyer
from triveni.billing.models import CreditNote, Invoice, InvoiceKind, InvoiceStatus, Payment
from triveni.billing.schemas import Party
from triveni.companies.models import Company
from triveni.core.context import Context

Document = Invoice | CreditNote | Payment

STAMPS_BY_STATUS = {InvoiceStatus.DRAFT: "Draft", InvoiceStatus.PAID: "Paid", InvoiceStatus.CANCELLED: "Cancelled"}


def get_invoice_title(company: Company, invoice: Invoice) -> str:
    if invoice.kind == InvoiceKind.QUOTE:
        return "Quotation"
    if invoice.is_opening:
        return "Invoice Balance"
    return "Tax Invoice" if Party.model_validate(invoice.seller or company).gstin else "Invoice"


def get_invoice_stamp(invoice: Invoice) -> str | None:
    if invoice.credited and invoice.credited == invoice.total:
        return "Credited"
    return STAMPS_BY_STATUS.get(invoice.status)


def find_upi_uri(company: Company, invoice: Invoice) -> str | None:
    if company.upi_id and invoice.number and invoice.amount_due:
        return build_upi_uri(company.upi_id, company.name, invoice.amount_due, invoice.number)
    return None


def render_invoice(context: Context, company: Company, invoice: Invoice) -> HTMLResponse:
    context.session.refresh(invoice, ["lines"])
    return render_document(
        company,
        f"{TEMPLATE_DIRECTORY}/invoice.html",
        Heading(get_invoice_title(company, invoice), invoice.number, get_invoice_stamp(invoice), invoice.seller),
        invoice=invoice,
        buyer=invoice.buyer or load_current_buyer(context, invoice),
        tax_groups=parse_tax_groups(invoice.tax_groups),
        upi_uri=find_upi_uri(company, invoice),
        is_service_code=is_service_code,
    )


def render_credit_note(context: Context, company: Company, note: CreditNote) -> HTMLResponse:
    context.session.refresh(note, ["lines"])
    invoice = context.session.get_one(Invoice, note.invoice_id)
    heading = Heading("Credit Note", note.number, "Cancelled" if note.cancelled_at else None, invoice.seller)
    return render_document(
        company,
        f"{TEMPLATE_DIRECTORY}/credit_note.html",
        heading,
        note=note,
        invoice=invoice,
        tax_groups=parse_tax_groups(note.tax_groups),
    )


def render_receipt(context: Context, company: Company, payment: Payment) -> HTMLResponse:
    invoice = context.session.get_one(Invoice, payment.invoice_id)
    heading = Heading(
        "Payment Receipt", f"For {invoice.number}", "Reversed" if payment.reversed_at else None, invoice.seller
    )
    return render_document(company, f"{TEMPLATE_DIRECTORY}/receipt.html", heading, payment=payment, invoice=invoice)


def render_record(context: Context, document: Document) -> HTMLResponse:
    company = context.session.get_one(Company, document.company_id)
    if isinstance(document, Invoice):
        return render_invoice(context, company, document)
    if isinstance(document, CreditNote):
        return render_credit_note(context, company, document)
    return render_receipt(context, company, document)
