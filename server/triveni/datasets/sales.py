"""Invoices and their credit notes, each on its own date, so that a period agrees with profit and loss."""

from typing import Any

from sqlalchemy import Select, select, union_all

from triveni.billing.models import ISSUED_STATUSES, CreditNote, Invoice
from triveni.billing.visibility import select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.core.pagination import SortOrder
from triveni.datasets.fields import (
    Dataset,
    define_category,
    define_customer,
    define_date,
    define_member,
    define_money,
    define_text,
)
from triveni.datasets.schemas import Vocabulary
from triveni.records.models import RecordType


def select_sales(documents: Select[Any], model: type[Invoice | CreditNote]) -> Select[*tuple[Any, ...]]:
    return documents.with_only_columns(
        model.id,
        model.number,
        model.date,
        model.created_at,
        (-model.taxable if model is CreditNote else model.taxable).label("taxable"),
        Invoice.id.label("invoice_id"),
        Invoice.customer_id,
        Invoice.place_of_supply,
        Invoice.created_by_id,
    )


def build_sales_dataset(context: CompanyContext) -> Dataset:
    invoices = select_visible_invoices(context).where(Invoice.status.in_(ISSUED_STATUSES), ~Invoice.is_opening)
    notes = invoices.join(CreditNote).where(CreditNote.cancelled_at.is_(None))
    rows = union_all(select_sales(invoices, Invoice), select_sales(notes, CreditNote)).subquery()
    sales: Any = rows.c
    customer = define_customer(sales.customer_id)
    return Dataset(
        rows=select(rows),
        order=SortOrder(sales.date, sales.created_at, sales.id, descending=True),
        record_type=RecordType.INVOICE,
        record_id=sales.invoice_id,
        title=customer.build_display_value(sales.customer_id),
        subtitle=sales.number,
        fields=[
            define_text("number", sales.number),
            define_date("date", sales.date),
            customer,
            define_money("netSales", sales.taxable),
            define_category("placeOfSupply", sales.place_of_supply, Vocabulary.STATE),
            define_member("createdById", sales.created_by_id),
        ],
    )
