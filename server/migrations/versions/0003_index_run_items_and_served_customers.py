"""Index billing run items and served customers"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "billing_run_items",
        sa.Column("has_no_error", sa.Boolean(), sa.Computed("error_code IS NULL", persisted=True), nullable=False),
    )
    op.create_index(
        op.f("ix_billing_run_items_run_id_has_no_error_item_index"),
        "billing_run_items",
        ["run_id", "has_no_error", "item_index"],
        unique=False,
    )
    op.create_index(
        "ix_billing_run_items_waiting",
        "billing_run_items",
        ["run_id", "item_index"],
        unique=False,
        postgresql_where=sa.text("NOT is_done"),
    )
    op.create_index(
        "ix_leads_served_customers",
        "leads",
        ["company_id", "assignee_id", "customer_id"],
        postgresql_where=sa.text("deleted_at IS NULL AND customer_id IS NOT NULL"),
    )
    op.create_index(
        "ix_policies_served_customers",
        "policies",
        ["company_id", "agent_id", "customer_id"],
        postgresql_where=sa.text("deleted_at IS NULL AND true"),
    )
