from sqlalchemy import func, select

from triveni.billing.models import ISSUED_STATUSES, Invoice, InvoiceLine
from triveni.billing.schemas import BilledItem
from triveni.billing.visibility import select_visible_invoices
from triveni.companies.context import CompanyContext
from triveni.ledger.models import Account

SCANNED_INVOICE_COUNT = 1000
MAX_ITEM_COUNT = 300


def list_billed_items(context: CompanyContext) -> list[BilledItem]:
    """Return the distinct items of recent invoices with their latest rates, most recently billed first."""
    recent_invoices = (
        select_visible_invoices(context)
        .with_only_columns(Invoice.id, Invoice.date, Invoice.created_at)
        .where(Invoice.status.in_(ISSUED_STATUSES), ~Invoice.is_opening)
        # A rental invoice's lines name one period, and cannot be billed again.
        .where(Invoice.income_account != Account.RENTAL_INCOME)
        .order_by(Invoice.date.desc(), Invoice.created_at.desc())
        .limit(SCANNED_INVOICE_COUNT)
        .subquery()
    )
    recency_rank = func.row_number().over(
        partition_by=func.lower(InvoiceLine.desc),
        order_by=[recent_invoices.c.date.desc(), recent_invoices.c.created_at.desc()],
    )
    lines = (
        select(InvoiceLine, recent_invoices.c.date, recency_rank.label("recency_rank"))
        .join(recent_invoices, recent_invoices.c.id == InvoiceLine.invoice_id)
        .subquery()
    )
    latest_lines = select(lines).where(lines.c.recency_rank == 1).order_by(lines.c.date.desc(), lines.c.line_index)
    return [BilledItem.model_validate(row) for row in context.session.execute(latest_lines.limit(MAX_ITEM_COUNT))]
