import datetime as dt
from collections.abc import Sequence
from decimal import Decimal

from triveni.billing.drafts import check_due_date
from triveni.billing.models import Invoice
from triveni.billing.opening_invoices import create_opening_invoices, select_numbered_invoices
from triveni.billing.schemas import OpeningInvoiceCreate
from triveni.companies.book_lock import require_open_period
from triveni.companies.context import CompanyContext
from triveni.core.errors import ConflictError, FieldErrorCode
from triveni.core.money import ZERO
from triveni.imports.importers.base import Importer, Insertion, collect_values
from triveni.imports.importers.customer_linking import CustomerLinker
from triveni.imports.problems import RefusedRowError, RowReason, SkippedRowError
from triveni.imports.rows import ImportPlan, RowValues


class OpeningInvoiceImporter(Importer):
    def __init__(self, context: CompanyContext, plan: ImportPlan, rows: Sequence[RowValues]) -> None:
        super().__init__(context, plan, rows)
        self.linker = CustomerLinker(context, plan, rows)
        self.payloads: list[OpeningInvoiceCreate] = []
        invoices = context.session.execute(
            select_numbered_invoices(context, collect_values(rows, "number")).with_only_columns(
                Invoice.number, Invoice.customer_id, Invoice.total
            )
        )
        self.details_by_number = {number: (customer_id, total) for number, customer_id, total in invoices}

    def calculate_unpaid_amount(self, values: RowValues) -> Decimal:
        if "amount" in values:
            return Decimal(values["amount"])
        # A blank balance may mean paid, so the total does not replace it.
        if "total" not in values or ("amount" in self.plan.mapping and "paid" not in values):
            raise RefusedRowError("amount", FieldErrorCode.REQUIRED)
        return Decimal(values["total"] - values.get("paid", ZERO))

    def add_row(self, values: RowValues) -> None:
        values["amount"] = self.calculate_unpaid_amount(values)
        if values["amount"] == 0:
            raise SkippedRowError(RowReason.NOTHING_DUE)
        values.setdefault("date", self.options.date)
        values.setdefault("dueDate", values["date"] + dt.timedelta(days=self.options.due_day_count))
        link = self.linker.link_customer(values)
        payload = OpeningInvoiceCreate.model_validate(values | {"customerId": link.id})
        if self.details_by_number.get(payload.number) == (link.id, payload.amount):
            raise SkippedRowError(RowReason.ALREADY_EXISTS)
        if payload.number in self.details_by_number:
            raise RefusedRowError("number", FieldErrorCode.DUPLICATE)
        check_due_date(Invoice(date=payload.date, due_date=payload.due_date))
        try:
            require_open_period(self.context.company, payload.date)
        except ConflictError:
            raise RefusedRowError("date", RowReason.BOOKS_LOCKED) from None
        self.payloads.append(payload)
        self.details_by_number[payload.number] = (link.id, payload.amount)
        self.linker.accept_link(link)

    def insert_records(self) -> Insertion:
        new_customers = self.linker.insert_customers()
        create_opening_invoices(self.context, self.payloads)
        return Insertion(new_customers)
