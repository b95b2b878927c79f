"""Keeps PostgreSQL's planner statistics in step with a large import.

Until autovacuum runs, the planner takes a new company to have one row, and answers each batch's duplicate
check by reading all of the company's rows. The import's time would then grow with the square of its size.
"""

from sqlalchemy import text

from triveni.core.context import Context
from triveni.imports.models import ImportEntity

ANALYZED_BATCH_INDEXES = (1, 4, 16)
TABLE_NAMES = {
    ImportEntity.CUSTOMERS: "customers",
    ImportEntity.LEADS: "leads",
    ImportEntity.POLICIES: "customers, policies",
    ImportEntity.ASSETS: "assets",
    ImportEntity.RENTALS: "customers, assets, challans, challan_lines",
    ImportEntity.OPENING_INVOICES: "customers, invoices, ledger_entries",
}


def refresh_statistics(context: Context, entity: ImportEntity, batch_index: int) -> None:
    if batch_index in ANALYZED_BATCH_INDEXES:
        context.session.execute(text(f"ANALYZE (SKIP_LOCKED) {TABLE_NAMES[entity]}"))
