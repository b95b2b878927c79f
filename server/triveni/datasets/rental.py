from sqlalchemy import Subquery, func, select, tuple_

from triveni.billing.models import CreditNote, CreditNoteLine, InvoiceLine
from triveni.billing.proration import prorate_over_rows
from triveni.companies.context import CompanyContext
from triveni.core.pagination import SortOrder
from triveni.custom_fields.models import CustomEntity
from triveni.datasets.fields import (
    Dataset,
    define_category,
    define_customer,
    define_date,
    define_instant,
    define_money,
    define_number,
    define_text,
)
from triveni.datasets.schemas import Vocabulary
from triveni.records.models import RecordType
from triveni.rental.models import IS_BILLED, Asset, Challan, ChallanLine, ChallanStatus, RentalCharge
from triveni.rental.visibility import select_visible_assets, select_visible_challans, select_visible_lines


def build_asset_dataset(context: CompanyContext) -> Dataset:
    return Dataset(
        rows=select_visible_assets(context),
        order=SortOrder(Asset.sort_model, Asset.sort_serial),
        record_type=RecordType.ASSET,
        record_id=Asset.id,
        title=Asset.model,
        subtitle=Asset.serial,
        custom_entity=CustomEntity.ASSET,
        fields=[
            define_text("serial", Asset.serial),
            define_category("category", Asset.category, Vocabulary.ASSET_CATEGORY),
            define_category("model", Asset.model),
            define_category("status", Asset.status, Vocabulary.ASSET_STATUS),
            define_money("monthlyRate", Asset.monthly_rate),
            define_money("dailyRate", Asset.daily_rate),
            define_money("declaredValue", Asset.declared_value),
            define_text("hsn", Asset.hsn),
            define_text("sac", Asset.sac),
            define_instant(context, "createdAt", Asset.created_at),
            define_text("note", Asset.note),
        ],
    )


def build_challan_dataset(context: CompanyContext) -> Dataset:
    line_count = select(func.count()).where(ChallanLine.challan_id == Challan.id).correlate(Challan)
    return Dataset(
        rows=select_visible_challans(context).where(Challan.status != ChallanStatus.CANCELLED),
        order=SortOrder(Challan.date, Challan.number, descending=True),
        record_type=RecordType.CHALLAN,
        record_id=Challan.id,
        title=Challan.customer_name,
        subtitle=Challan.number,
        fields=[
            define_text("number", Challan.number),
            define_date("date", Challan.date),
            define_customer(Challan.customer_id),
            define_category("status", Challan.status, Vocabulary.CHALLAN_STATUS),
            define_category("basis", Challan.basis, Vocabulary.RENTAL_BASIS),
            define_number("rentedCount", line_count.where(ChallanLine.end_date.is_(None)).scalar_subquery()),
            define_date("contractEnd", Challan.contract_end),
            define_money("contractAmount", Challan.contract_amount),
            define_text("deliveryAddress", Challan.delivery_address),
            define_text("ewayBillNo", Challan.eway_bill_no),
        ],
    )


def select_net_rents(context: CompanyContext) -> Subquery:
    """Share what is left of each credited invoice line between its charges. A manual credit note names no charge."""
    credits = (
        select(CreditNote.invoice_id, CreditNoteLine.line_index, func.sum(CreditNoteLine.amount).label("amount"))
        .join_from(CreditNote, CreditNoteLine)
        .where(CreditNote.company_id == context.company_id, CreditNote.cancelled_at.is_(None))
        .group_by(CreditNote.invoice_id, CreditNoteLine.line_index)
        .subquery()
    )
    line_key = [credits.c.invoice_id, credits.c.line_index]
    net_rent = prorate_over_rows(
        InvoiceLine.amount - credits.c.amount, RentalCharge.amount, partition_by=line_key, order_by=RentalCharge.id
    )
    return (
        select(RentalCharge.id, net_rent.label("amount"))
        .select_from(credits)
        .join(InvoiceLine, tuple_(InvoiceLine.invoice_id, InvoiceLine.line_index) == tuple_(*line_key))
        .join(RentalCharge, tuple_(RentalCharge.invoice_id, RentalCharge.invoice_line_index) == tuple_(*line_key))
        .where(IS_BILLED)
        .subquery()
    )


def build_rental_charge_dataset(context: CompanyContext) -> Dataset:
    """The rent that has been invoiced, less credit notes and before GST."""
    net_rents = select_net_rents(context)
    rows = (
        select_visible_lines(context)
        .join(RentalCharge, RentalCharge.line_id == ChallanLine.id)
        .join(Asset, Asset.id == ChallanLine.asset_id)
        .outerjoin(net_rents, net_rents.c.id == RentalCharge.id)
        .where(RentalCharge.company_id == context.company_id, IS_BILLED)
    )
    return Dataset(
        rows=rows,
        order=SortOrder(RentalCharge.last_day, RentalCharge.id, descending=True),
        record_type=RecordType.INVOICE,
        record_id=RentalCharge.invoice_id,
        title=Challan.customer_name,
        subtitle=Asset.serial,
        fields=[
            define_category("category", Asset.category, Vocabulary.ASSET_CATEGORY),
            define_category("model", Asset.model),
            define_customer(Challan.customer_id),
            define_category("basis", RentalCharge.basis, Vocabulary.RENTAL_BASIS),
            define_date("date", RentalCharge.first_day),
            define_money("rent", func.coalesce(net_rents.c.amount, RentalCharge.amount)),
        ],
    )
