"""Keeps the planner's statistics current while large batches fill a small table.

A plan made for a nearly empty table scans all of a company's rows, and is kept until the table is analyzed.
"""

import logging

from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from triveni.runtime.resources import Runtime

SELECT_DOUBLED_TABLES = text("""
    SELECT oid::regclass::text FROM pg_class
    WHERE relkind = 'r' AND relnamespace = current_schema()::regnamespace
        AND pg_relation_size(oid) / current_setting('block_size')::integer > 2 * greatest(relpages, 2)
""")

logger = logging.getLogger(__name__)


def analyze_doubled_tables(runtime: Runtime) -> None:
    """Analyze each table that has doubled in size since it was last analyzed."""
    try:
        with runtime.begin_transaction() as context:
            if table_names := context.session.scalars(SELECT_DOUBLED_TABLES).all():
                context.session.execute(text(f"ANALYZE (SKIP_LOCKED) {', '.join(table_names)}"))
    except OperationalError:
        logger.warning("ANALYZE failed or timed out; autovacuum will refresh the statistics")
