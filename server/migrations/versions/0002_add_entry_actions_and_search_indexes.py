"""Add entry actions, opening commissions and search indexes"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_index(
        op.f("ix_advance_allocations_company_id_date_created_at_id"),
        "advance_allocations",
        ["company_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_assets_counts",
        "assets",
        ["company_id", "status", "category"],
        unique=False,
        postgresql_include=[],
        postgresql_where=sa.text("deleted_at IS NULL AND true"),
    )
    op.add_column(
        "claims",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("lower(claim_no || ' ' || regexp_replace(claim_no, '[^A-Za-z0-9]', '', 'g'))", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        op.f("ix_claims_search_text"),
        "claims",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.add_column("commissions", sa.Column("insurer", sa.Text()))
    op.execute("UPDATE commissions SET insurer = policies.insurer FROM policies WHERE policies.id = policy_id")
    op.alter_column("commissions", "insurer", nullable=False)
    op.add_column("commissions", sa.Column("is_opening", sa.Boolean(), server_default="false", nullable=False))
    op.create_index(
        "ix_commissions_shortfall",
        "commissions",
        ["company_id", "date", "id"],
        unique=False,
        postgresql_where=sa.text("shortfall > 0"),
    )
    op.drop_index(
        op.f("ix_invoices_number"),
        table_name="invoices",
        postgresql_ops={"number": "gin_trgm_ops"},
        postgresql_using="gin",
    )
    op.create_index(
        "ix_invoices_dues",
        "invoices",
        ["company_id", "customer_id"],
        unique=False,
        postgresql_include=["due_date", "total", "paid", "credited"],
        postgresql_where=sa.text("deleted_at IS NULL AND kind = 'invoice' AND status IN ('issued', 'partial')"),
    )
    op.add_column(
        "ledger_entries",
        sa.Column(
            "action",
            sa.Enum("applied", "refunded", "restored", "reversed", name="entryaction", native_enum=False, length=40),
            nullable=True,
        ),
    )
    op.create_index(
        "ix_ledger_entries_commission",
        "ledger_entries",
        ["company_id", "date"],
        unique=False,
        postgresql_where=sa.text("source_type = 'commission'"),
    )
    op.create_index(
        "ix_policies_insurer_key", "policies", ["company_id", sa.literal_column("lower(insurer)")], unique=False
    )
    op.drop_index(
        op.f("ix_rental_charges_rounding"), table_name="rental_charges", postgresql_where="(rounding <> (0)::numeric)"
    )
    op.create_index(
        "ix_rental_charges_rounding",
        "rental_charges",
        ["line_id"],
        unique=False,
        postgresql_where=sa.text("rounding <> 0"),
    )
    for table_name in ("customers", "leads"):
        index_name = f"ix_{table_name}_company_id_sort_name_id"
        op.drop_index(index_name, table_name=table_name)
        op.create_index(
            index_name, table_name, ["company_id", "sort_name", "id"], postgresql_include=["search_text", "deleted_at"]
        )
