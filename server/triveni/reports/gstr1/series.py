"""The `docs` sheet: the numbers issued in a period, cancelled ones included."""

from typing import Any

from sqlalchemy import BigInteger, ColumnElement, Select, cast, func, select

from triveni.billing.models import CreditNote, Invoice, InvoiceStatus
from triveni.billing.numbering import format_counter
from triveni.billing.visibility import select_visible_credit_notes, select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.rental.models import Challan, ChallanStatus
from triveni.rental.visibility import select_visible_challans
from triveni.reports.gstr1.layout import SheetRow
from triveni.reports.tables import Period

CHALLAN_NATURE = "Delivery Challan in case other than by way of supply (excluding at S no. 9 to 11)"


def select_number_ranges(
    documents: Select[Any], is_cancelled: ColumnElement[bool], period: Period
) -> Select[str, int, int, int]:
    """Select each consecutive range's prefix, its first and last counter, and its count of cancelled documents."""
    number, date = documents.selected_columns.number, documents.selected_columns.date
    prefix = func.rtrim(number, "0123456789").collate("C")
    counter = cast(func.substr(number, func.length(prefix) + 1), BigInteger)
    numbers = (
        documents.where(date.between(*period))
        .with_only_columns(
            prefix.label("prefix"),
            counter.label("counter"),
            # Consecutive counters have the same offset from their rank.
            (counter - func.row_number().over(partition_by=prefix, order_by=counter)).label("rank_offset"),
            is_cancelled.label("is_cancelled"),
        )
        .subquery()
        .c
    )
    return (
        select(
            numbers.prefix,
            func.min(numbers.counter),
            func.max(numbers.counter),
            func.count().filter(numbers.is_cancelled),
        )
        .group_by(numbers.prefix, numbers.rank_offset)
        .order_by(numbers.prefix, numbers.rank_offset)
    )


def summarize_series(context: CompanyContext, period: Period) -> list[SheetRow]:
    invoices = select_visible_invoices(context).where(Invoice.status != InvoiceStatus.DRAFT, ~Invoice.is_opening)
    notes, challans = select_visible_credit_notes(context), select_visible_challans(context)
    ranges_by_nature = {
        "Invoices for outward supply": select_number_ranges(
            invoices, Invoice.status == InvoiceStatus.CANCELLED, period
        ),
        "Credit Note": select_number_ranges(notes, CreditNote.cancelled_at.is_not(None), period),
        CHALLAN_NATURE: select_number_ranges(challans, Challan.status == ChallanStatus.CANCELLED, period),
    }
    return [
        {
            "Nature of Document": nature,
            "Sr. No. From": prefix + format_counter(first_counter),
            "Sr. No. To": prefix + format_counter(last_counter),
            "Total Number": last_counter - first_counter + 1,
            "Cancelled": cancelled_count,
        }
        for nature, ranges in ranges_by_nature.items()
        for prefix, first_counter, last_counter, cancelled_count in context.session.execute(ranges)
    ]
