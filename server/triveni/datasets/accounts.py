from sqlalchemy import case, func, select

from triveni.billing.models import AMOUNT_DUE, ISSUED_STATUSES, CreditNote, Invoice, InvoiceStatus, Payment
from triveni.billing.visibility import select_visible_invoices, select_visible_payments, select_visible_quotes
from triveni.companies.context import CompanyContext
from triveni.core.money import ZERO
from triveni.core.pagination import SortOrder
from triveni.datasets.fields import (
    Dataset,
    DatasetField,
    convert_to_local_time,
    define_category,
    define_customer,
    define_date,
    define_member,
    define_money,
    define_rate,
    define_text,
)
from triveni.datasets.schemas import FieldType, Vocabulary
from triveni.expenses.models import Expense
from triveni.expenses.visibility import select_visible_expenses
from triveni.records.models import RecordType


def build_invoice_dataset(context: CompanyContext) -> Dataset:
    credited_taxable = (
        select(func.coalesce(func.sum(CreditNote.taxable), ZERO))
        .where(CreditNote.invoice_id == Invoice.id, CreditNote.cancelled_at.is_(None))
        .correlate(Invoice)
        .scalar_subquery()
    )
    credited_ids = select(CreditNote.invoice_id).filter_by(company_id=context.company_id)
    is_issued = Invoice.status.in_(ISSUED_STATUSES)
    net_sales = case(
        (Invoice.is_opening | ~is_issued, None),
        # One hashed set spares most invoices the subquery.
        (Invoice.id.in_(credited_ids), Invoice.taxable - credited_taxable),
        else_=Invoice.taxable,
    )
    return Dataset(
        rows=select_visible_invoices(context).where(is_issued),
        order=SortOrder(Invoice.date, Invoice.created_at, Invoice.id, descending=True),
        record_type=RecordType.INVOICE,
        record_id=Invoice.id,
        title=Invoice.customer_name,
        subtitle=Invoice.number,
        fields=[
            define_text("number", Invoice.number),
            define_date("date", Invoice.date),
            define_customer(Invoice.customer_id),
            define_category("status", Invoice.status, Vocabulary.INVOICE_STATUS),
            define_date("dueDate", Invoice.due_date),
            define_money("total", Invoice.total),
            define_money("taxable", Invoice.taxable),
            define_money("gstAmount", Invoice.cgst + Invoice.sgst + Invoice.igst),
            define_money("paid", Invoice.paid),
            define_money("credited", Invoice.credited),
            define_money("amountDue", case((is_issued, AMOUNT_DUE))),
            define_money("netSales", net_sales),
            define_category("placeOfSupply", Invoice.place_of_supply, Vocabulary.STATE),
            define_category("isOpening", Invoice.is_opening, Vocabulary.BOOLEAN),
            define_member("createdById", Invoice.created_by_id),
        ],
    )


def build_quote_dataset(context: CompanyContext) -> Dataset:
    is_converted = Invoice.converted_invoice_id.is_not(None)
    status = case(
        (is_converted, "converted"),
        (Invoice.status != InvoiceStatus.ISSUED, Invoice.status),
        (Invoice.due_date < context.today, "expired"),
        else_="open",
    )
    return Dataset(
        rows=select_visible_quotes(context).where(is_converted | (Invoice.status == InvoiceStatus.ISSUED)),
        order=SortOrder(Invoice.date, Invoice.created_at, Invoice.id, descending=True),
        record_type=RecordType.QUOTE,
        record_id=Invoice.id,
        title=Invoice.customer_name,
        subtitle=Invoice.number,
        fields=[
            define_text("number", Invoice.number),
            define_date("date", Invoice.date),
            define_text("customerName", Invoice.customer_name),
            define_category("status", status, Vocabulary.INVOICE_STATUS),
            define_date("validUntil", Invoice.due_date),
            define_money("total", Invoice.total),
            define_money("taxable", Invoice.taxable),
            define_member("createdById", Invoice.created_by_id),
            define_rate("conversionRate", is_converted),
        ],
    )


def build_payment_dataset(context: CompanyContext) -> Dataset:
    customer_id = select(Invoice.customer_id).where(Invoice.id == Payment.invoice_id).correlate(Payment)
    return Dataset(
        rows=select_visible_payments(context).where(Payment.reversed_at.is_(None)),
        order=SortOrder(Payment.date, Payment.created_at, Payment.id, descending=True),
        record_type=RecordType.PAYMENT,
        record_id=Payment.id,
        title=Payment.customer_name,
        subtitle=Payment.invoice_number,
        fields=[
            define_date("date", Payment.date),
            define_customer(customer_id.scalar_subquery()),
            define_text("invoiceNumber", Payment.invoice_number),
            define_money("amount", Payment.amount),
            define_money("tdsAmount", Payment.tds_amount),
            define_category("mode", Payment.mode, Vocabulary.PAYMENT_MODE),
            define_text("ref", Payment.ref),
            define_member("createdById", Payment.created_by_id),
            # Only the list's export has reversed payments, so this is not groupable.
            DatasetField("reversedAt", convert_to_local_time(context, Payment.reversed_at), FieldType.DATE),
        ],
    )


def build_expense_dataset(context: CompanyContext) -> Dataset:
    return Dataset(
        rows=select_visible_expenses(context),
        order=SortOrder(Expense.date, Expense.created_at, Expense.id, descending=True),
        record_type=RecordType.EXPENSE,
        record_id=Expense.id,
        title=Expense.category,
        subtitle=func.coalesce(Expense.note, Expense.supplier_name),
        fields=[
            define_category("category", Expense.category, Vocabulary.EXPENSE_CATEGORY),
            define_date("date", Expense.date),
            define_money("amount", Expense.amount),
            define_money("gstAmount", Expense.gst_amount),
            define_category("mode", Expense.mode, Vocabulary.PAYMENT_MODE),
            define_category("supplierName", Expense.supplier_name),
            define_text("supplierGstin", Expense.supplier_gstin),
            define_text("billNo", Expense.bill_no),
            define_member("createdById", Expense.created_by_id),
            define_text("note", Expense.note),
        ],
    )
