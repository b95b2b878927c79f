"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    create_tables()
    create_ledger_triggers()


def create_tables() -> None:
    op.create_table(
        "backups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_backups")),
    )
    op.create_table(
        "daily_totals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("account", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("net_debit", sa.Numeric(), nullable=False),
        sa.Column("is_merged", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_daily_totals")),
    )
    op.create_index(
        op.f("ix_daily_totals_company_id_account_date"), "daily_totals", ["company_id", "account", "date"], unique=False
    )
    op.create_index(
        "ix_daily_totals_unmerged", "daily_totals", ["id"], unique=False, postgresql_where=sa.text("NOT is_merged")
    )
    op.create_table(
        "otp_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_otp_challenges")),
        sa.UniqueConstraint("identifier", name=op.f("uq_otp_challenges_identifier")),
    )
    op.create_table(
        "outbox_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column(
            "queue",
            sa.Enum("default", "bulk", "exports", name="jobqueue", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_jobs")),
    )
    op.create_index(op.f("ix_outbox_jobs_lease_expires_at"), "outbox_jobs", ["lease_expires_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("is_email_verified", sa.Boolean(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("needs_new_password", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "workspaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workspaces")),
    )
    op.create_table(
        "applied_mutations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Integer(), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_applied_mutations_user_id")),
        sa.PrimaryKeyConstraint("user_id", "mutation_id", name=op.f("pk_applied_mutations")),
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("gstin", sa.Text(), nullable=True),
        sa.Column("state_code", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("modes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("gst_rates", postgresql.ARRAY(sa.Numeric(precision=5, scale=2)), nullable=False),
        sa.Column("invoice_prefix", sa.Text(), nullable=False),
        sa.Column("rounds_total", sa.Boolean(), nullable=False),
        sa.Column("locked_through_date", sa.Date(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("bank_name", sa.Text(), nullable=True),
        sa.Column("bank_account_no", sa.Text(), nullable=True),
        sa.Column("bank_ifsc", sa.Text(), nullable=True),
        sa.Column("upi_id", sa.Text(), nullable=True),
        sa.Column("default_terms", sa.Text(), nullable=True),
        sa.Column("message_language", sa.Text(), nullable=False),
        sa.Column("sms_sender_id", sa.Text(), nullable=True),
        sa.Column("dlt_entity_id", sa.Text(), nullable=True),
        sa.Column("logo_png", sa.LargeBinary(), nullable=True),
        sa.Column("limits_agent_customers", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["workspace_id"], ["workspaces.id"], name=op.f("fk_companies_workspace_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_index(op.f("ix_companies_workspace_id"), "companies", ["workspace_id"], unique=False)
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
    )
    op.create_index(op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False)
    op.create_table(
        "activities",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "applied",
                "called",
                "cancelled",
                "completed",
                "converted",
                "created",
                "deleted",
                "extended",
                "issued",
                "link_revoked",
                "messaged",
                "noted",
                "received",
                "refunded",
                "renewed",
                "replaced",
                "reopened",
                "resolved",
                "restored",
                "exported",
                "returned",
                "reversed",
                "undone",
                "updated",
                "upgraded",
                name="action",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "record_type",
            sa.Enum(
                "advance",
                "asset",
                "attachment",
                "automation",
                "campaign",
                "claim",
                "commission",
                "challan",
                "company",
                "credit_note",
                "customer",
                "custom_field",
                "expense",
                "invitation",
                "invoice",
                "journal",
                "lead",
                "lead_source",
                "member",
                "payment",
                "policy",
                "premium_payment",
                "project",
                "quote",
                "task",
                "template",
                "ticket",
                name="recordtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "parent_type",
            sa.Enum(
                "advance",
                "asset",
                "attachment",
                "automation",
                "campaign",
                "claim",
                "commission",
                "challan",
                "company",
                "credit_note",
                "customer",
                "custom_field",
                "expense",
                "invitation",
                "invoice",
                "journal",
                "lead",
                "lead_source",
                "member",
                "payment",
                "policy",
                "premium_payment",
                "project",
                "quote",
                "task",
                "template",
                "ticket",
                name="recordtype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_activities_actor_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_activities_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activities")),
    )
    op.create_index(
        op.f("ix_activities_company_id_created_at_id"), "activities", ["company_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_activities_customer_id"),
        "activities",
        ["customer_id"],
        unique=False,
        postgresql_where=sa.text("customer_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_activities_parent_id"),
        "activities",
        ["parent_id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_activities_record_id"), "activities", ["record_id"], unique=False)
    op.create_table(
        "assets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("serial", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("available", "rented", "repair", "retired", name="assetstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("monthly_rate", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("daily_rate", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("declared_value", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("hsn", sa.Text(), nullable=True),
        sa.Column("sac", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("sort_model", sa.Text(), sa.Computed("lower(model)", persisted=True), nullable=False),
        sa.Column("sort_serial", sa.Text(), sa.Computed("lower(serial)", persisted=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(serial || ' ' || translate(serial, ' -/._', '') || ' ' || model || ' ' || category)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("custom", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_assets_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_assets_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assets")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_assets_id_company_id")),
    )
    op.create_index(
        op.f("ix_assets_company_id_deleted_at"),
        "assets",
        ["company_id", "deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_assets_company_id_sort_model_sort_serial"),
        "assets",
        ["company_id", "sort_model", "sort_serial"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assets_company_id_status_sort_model_sort_serial"),
        "assets",
        ["company_id", "status", "sort_model", "sort_serial"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assets_search_text"),
        "assets",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "uq_assets_serial",
        "assets",
        ["company_id", "sort_serial"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum(
                "advance",
                "asset",
                "attachment",
                "automation",
                "campaign",
                "claim",
                "commission",
                "challan",
                "company",
                "credit_note",
                "customer",
                "custom_field",
                "expense",
                "invitation",
                "invoice",
                "journal",
                "lead",
                "lead_source",
                "member",
                "payment",
                "policy",
                "premium_payment",
                "project",
                "quote",
                "task",
                "template",
                "ticket",
                name="recordtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_attachments_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_attachments_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_attachments_id_company_id")),
    )
    op.create_index(
        op.f("ix_attachments_company_id_deleted_at"),
        "attachments",
        ["company_id", "deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_attachments_record_id_created_at_id"), "attachments", ["record_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "automations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "trigger",
            sa.Enum(
                "lead_created",
                "policy_due",
                "birthday",
                "invoice_overdue",
                "ticket_created",
                name="automationtrigger",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("days_before_expiry", sa.Integer(), nullable=False),
        sa.Column("conditions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("actions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("enabled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipe_key", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_automations_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_automations_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_automations")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_automations_id_company_id")),
    )
    op.create_index(
        op.f("ix_automations_company_id_deleted_at"),
        "automations",
        ["company_id", "deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_automations_company_id_trigger"), "automations", ["company_id", "trigger"], unique=False)
    op.create_table(
        "billing_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_billing_runs_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_billing_runs_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_billing_runs")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_billing_runs_id_company_id")),
    )
    op.create_table(
        "custom_fields",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum("lead", "customer", "policy", "asset", "ticket", name="customentity", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("text", "number", "date", "select", name="customfieldtype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("options", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("required", sa.Boolean(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_custom_fields_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_custom_fields_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_custom_fields")),
    )
    op.create_index(op.f("ix_custom_fields_company_id_entity"), "custom_fields", ["company_id", "entity"], unique=False)
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("gstin", sa.Text(), nullable=True),
        sa.Column("state_code", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column(
            "birthday_key",
            sa.Integer(),
            sa.Computed("(date_part('month', dob) * 100 + date_part('day', dob))::integer", persisted=True),
            nullable=True,
        ),
        sa.Column("tags", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column(
            "compact_name",
            sa.Text(collation="C"),
            sa.Computed("lower(replace(name, ' ', ''))", persisted=True),
            nullable=False,
        ),
        sa.Column("wishes_paused", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(name || ' ' || coalesce(phone, '') || ' ' || coalesce(email, '') || ' ' || coalesce(gstin, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("chat_id", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("consents", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sort_name", sa.Text(), sa.Computed("lower(name)", persisted=True), nullable=False),
        sa.Column("custom", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("num_nonnulls(phone, email, chat_id) > 0", name=op.f("ck_customers_reachable")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_customers_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_customers_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_customers_id_company_id")),
    )
    op.create_index(
        op.f("ix_customers_company_id_birthday_key"),
        "customers",
        ["company_id", "birthday_key"],
        unique=False,
        postgresql_where=sa.text("birthday_key IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_customers_company_id_chat_id"),
        "customers",
        ["company_id", "chat_id"],
        unique=False,
        postgresql_where=sa.text("chat_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_customers_company_id_compact_name"), "customers", ["company_id", "compact_name"], unique=False
    )
    op.create_index(
        op.f("ix_customers_company_id_created_at_id"), "customers", ["company_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_customers_company_id_created_by_id"), "customers", ["company_id", "created_by_id"], unique=False
    )
    op.create_index(
        op.f("ix_customers_company_id_deleted_at"),
        "customers",
        ["company_id", "deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_customers_company_id_email"),
        "customers",
        ["company_id", "email"],
        unique=False,
        postgresql_where=sa.text("email IS NOT NULL"),
    )
    op.create_index(op.f("ix_customers_company_id_phone"), "customers", ["company_id", "phone"], unique=False)
    op.create_index(
        op.f("ix_customers_company_id_sort_name_id"), "customers", ["company_id", "sort_name", "id"], unique=False
    )
    op.create_index(
        op.f("ix_customers_company_id_updated_at_id"), "customers", ["company_id", "updated_at", "id"], unique=False
    )
    op.create_index(
        "ix_customers_count",
        "customers",
        ["company_id"],
        unique=False,
        postgresql_include=[],
        postgresql_where=sa.text("deleted_at IS NULL AND true"),
    )
    op.create_index(
        op.f("ix_customers_search_text"),
        "customers",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_customers_tagged",
        "customers",
        ["company_id"],
        unique=False,
        postgresql_include=[],
        postgresql_where=sa.text("deleted_at IS NULL AND cardinality(tags) > 0"),
    )
    op.create_index(op.f("ix_customers_tags"), "customers", ["tags"], unique=False, postgresql_using="gin")
    op.create_table(
        "device_reminders",
        sa.Column("device_session_id", sa.Uuid(), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=False),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_session_id"],
            ["device_sessions.id"],
            name=op.f("fk_device_reminders_device_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_session_id", "deduplication_key", name=op.f("pk_device_reminders")),
    )
    op.create_table(
        "document_counters",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("financial_year", sa.Integer(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_document_counters_company_id")),
        sa.PrimaryKeyConstraint("company_id", "kind", "financial_year", name=op.f("pk_document_counters")),
    )
    op.create_table(
        "expenses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("gst_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("cash", "upi", "bank", "cheque", "card", name="paymentmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("supplier_name", sa.Text(), nullable=True),
        sa.Column("supplier_gstin", sa.Text(), nullable=True),
        sa.Column("bill_no", sa.Text(), nullable=True),
        sa.Column("claims_input_credit", sa.Boolean(), nullable=False),
        sa.Column("input_credit", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(category || ' ' || coalesce(note, '') || ' ' || coalesce(supplier_name, '') || ' ' || coalesce(bill_no, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("gst_amount >= 0 AND gst_amount < amount", name=op.f("ck_expenses_gst_within_amount")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_expenses_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_expenses_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expenses")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_expenses_id_company_id")),
    )
    op.create_index(
        op.f("ix_expenses_company_id_created_by_id_date_created_at_id"),
        "expenses",
        ["company_id", "created_by_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_company_id_date_created_at_id"),
        "expenses",
        ["company_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_company_id_deleted_at"),
        "expenses",
        ["company_id", "deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_expenses_search_text"),
        "expenses",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "leads",
                "customers",
                "policies",
                "renewals",
                "premiums_due",
                "claims",
                "assets",
                "challans",
                "invoices",
                "quotes",
                "payments",
                "expenses",
                "tasks",
                "tickets",
                "report_records",
                "company",
                name="exportkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("admin", "manager", "agent", "accountant", "support", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("query", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("labels", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "ready", "failed", name="exportstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("row_count", sa.Integer(), nullable=True),
        sa.Column("byte_count", sa.BigInteger(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_exports_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_exports_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exports")),
    )
    op.create_index(
        op.f("ix_exports_company_id_created_by_id_created_at"),
        "exports",
        ["company_id", "created_by_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "home_layouts",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("cards", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_home_layouts_company_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_home_layouts_user_id")),
        sa.PrimaryKeyConstraint("company_id", "user_id", name=op.f("pk_home_layouts")),
    )
    op.create_table(
        "imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "customers",
                "leads",
                "policies",
                "assets",
                "rentals",
                "opening_invoices",
                name="importentity",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("preview", "running", "done", "failed", name="importstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("sheet_name", sa.Text(), nullable=False),
        sa.Column("other_sheet_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("workbook", sa.LargeBinary(), nullable=True),
        sa.Column("columns", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("mapping", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("created_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column("refused_count", sa.Integer(), nullable=False),
        sa.Column("new_customer_count", sa.Integer(), nullable=False),
        sa.Column(
            "failure_code",
            sa.Enum(
                "address_missing",
                "advance_exceeded",
                "advance_in_use",
                "already_member",
                "asset_already_rented",
                "asset_on_rent",
                "asset_unavailable",
                "batch_too_large",
                "body_too_large",
                "books_locked",
                "campaign_empty",
                "campaign_owner_inactive",
                "campaign_started",
                "channel_not_connected",
                "claim_closed",
                "commission_received",
                "consent_missing",
                "contract_not_open",
                "customer_has_dues",
                "customer_has_policies",
                "customer_has_rentals",
                "delivery_failed",
                "duplicate_serial",
                "email_taken",
                "identifier_taken",
                "id_conflict",
                "import_started",
                "import_unfinished",
                "instalment_already_paid",
                "internal_error",
                "invalid_credentials",
                "invalid_input",
                "invalid_otp",
                "invalid_signature",
                "invalid_token",
                "invitation_invalid",
                "invoice_has_credit_notes",
                "invoice_has_payments",
                "invoice_not_draft",
                "invoice_not_issued",
                "last_admin",
                "later_action_exists",
                "lead_converted",
                "limit_reached",
                "membership_required",
                "nothing_to_bill",
                "not_attempted",
                "not_found",
                "number_too_long",
                "ocr_unavailable",
                "overpayment",
                "own_address_missing",
                "permission_denied",
                "policy_already_renewed",
                "rate_limited",
                "rental_billed",
                "rental_ended",
                "report_too_large",
                "sms_unavailable",
                "support_unavailable",
                "template_built_in",
                "template_value_missing",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "reminder_status",
            sa.Enum("held", "started", name="importreminderstatus", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("is_purged", sa.Boolean(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_imports_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_imports_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_imports")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_imports_id_company_id")),
    )
    op.create_index(
        op.f("ix_imports_company_id_created_at_id"), "imports", ["company_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "insurance_settings",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sends_renewal_reminders", sa.Boolean(), nullable=False),
        sa.Column("sends_birthday_wishes", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_insurance_settings_company_id")),
        sa.PrimaryKeyConstraint("company_id", name=op.f("pk_insurance_settings")),
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "manager", "agent", "accountant", "support", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["accepted_by_id"], ["users.id"], name=op.f("fk_invitations_accepted_by_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_invitations_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_invitations_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invitations_code_hash")),
    )
    op.create_index(
        op.f("ix_invitations_company_id_created_at_id"), "invitations", ["company_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "journals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("manual", "opening", name="journalkind", native_enum=False, length=40), nullable=False
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_journals_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_journals_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_journals")),
    )
    op.create_index(
        op.f("ix_journals_company_id_date_created_at_id"),
        "journals",
        ["company_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "lead_sources",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "indiamart", "justdial", "meta", "webhook", "web_form", name="capturekind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "facebook",
                "instagram",
                "linkedin",
                "directory",
                "messenger",
                "manual",
                name="leadsource",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("url_token", sa.Text(), nullable=False),
        sa.Column("assignee_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("assigned_count", sa.Integer(), nullable=False),
        sa.Column("form_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("form_intro", sa.Text(), nullable=True),
        sa.Column("encrypted_page_token", sa.LargeBinary(), nullable=True),
        sa.Column("encrypted_app_secret", sa.LargeBinary(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_lead_sources_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_lead_sources_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lead_sources")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_lead_sources_id_company_id")),
        sa.UniqueConstraint("url_token", name=op.f("uq_lead_sources_url_token")),
    )
    op.create_index(
        op.f("ix_lead_sources_company_id_created_at_id"),
        "lead_sources",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "manager", "agent", "accountant", "support", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_memberships_company_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("user_id", "company_id", name=op.f("uq_memberships_user_id_company_id")),
    )
    op.create_index(op.f("ix_memberships_company_id"), "memberships", ["company_id"], unique=False)
    op.create_table(
        "message_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "general",
                "invoice",
                "payment_reminder",
                "document",
                "renewal",
                "premium",
                "birthday",
                "birthday_month",
                "cross_sell",
                "ticket",
                name="templatepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("chat_template_name", sa.Text(), nullable=True),
        sa.Column("dlt_template_id", sa.Text(), nullable=True),
        sa.Column("is_built_in", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_message_templates_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_message_templates_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message_templates")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_message_templates_id_company_id")),
    )
    op.create_index(
        op.f("ix_message_templates_company_id_name_id"), "message_templates", ["company_id", "name", "id"], unique=False
    )
    op.create_index(
        op.f("ix_message_templates_company_id_purpose_language"),
        "message_templates",
        ["company_id", "purpose", "language"],
        unique=True,
        postgresql_where=sa.text("is_built_in"),
    )
    op.create_table(
        "muted_notifications",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "automation_alert",
                "follow_up_due",
                "lead_assigned",
                "message_failed",
                "message_received",
                "policy_expiring",
                "premium_due",
                "task_assigned",
                "task_due",
                "ticket_assigned",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_muted_notifications_company_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_muted_notifications_user_id")),
        sa.PrimaryKeyConstraint("user_id", "company_id", "kind", name=op.f("pk_muted_notifications")),
    )
    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum(
                "advance",
                "asset",
                "attachment",
                "automation",
                "campaign",
                "claim",
                "commission",
                "challan",
                "company",
                "credit_note",
                "customer",
                "custom_field",
                "expense",
                "invitation",
                "invoice",
                "journal",
                "lead",
                "lead_source",
                "member",
                "payment",
                "policy",
                "premium_payment",
                "project",
                "quote",
                "task",
                "template",
                "ticket",
                name="recordtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column(
            "call_outcome",
            sa.Enum(
                "interested",
                "will_renew",
                "will_pay",
                "spoke",
                "call_back",
                "no_answer",
                "not_interested",
                "wrong_number",
                name="calloutcome",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("num_nonnulls(body, call_outcome) > 0", name=op.f("ck_notes_content")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_notes_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_notes_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
    )
    op.create_index(op.f("ix_notes_record_id_created_at_id"), "notes", ["record_id", "created_at", "id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "automation_alert",
                "follow_up_due",
                "lead_assigned",
                "message_failed",
                "message_received",
                "policy_expiring",
                "premium_due",
                "task_assigned",
                "task_due",
                "ticket_assigned",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "record_type",
            sa.Enum(
                "advance",
                "asset",
                "attachment",
                "automation",
                "campaign",
                "claim",
                "commission",
                "challan",
                "company",
                "credit_note",
                "customer",
                "custom_field",
                "expense",
                "invitation",
                "invoice",
                "journal",
                "lead",
                "lead_source",
                "member",
                "payment",
                "policy",
                "premium_payment",
                "project",
                "quote",
                "task",
                "template",
                "ticket",
                name="recordtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_notifications_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_notifications_created_by_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("user_id", "deduplication_key", name=op.f("uq_notifications_user_id_deduplication_key")),
    )
    op.create_index(op.f("ix_notifications_record_id"), "notifications", ["record_id"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id", "company_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_company_id_created_at_id"),
        "notifications",
        ["user_id", "company_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "opt_outs",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel", sa.Enum("chat", "email", "sms", name="channel", native_enum=False, length=40), nullable=False
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_opt_outs_company_id")),
        sa.PrimaryKeyConstraint("company_id", "channel", "address", name=op.f("pk_opt_outs")),
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_projects_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_projects_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_projects_id_company_id")),
    )
    op.create_index(
        op.f("ix_projects_company_id_created_at_id"), "projects", ["company_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_projects_company_id_deleted_at"),
        "projects",
        ["company_id", "deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "push_devices",
        sa.Column("device_session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_session_id"],
            ["device_sessions.id"],
            name=op.f("fk_push_devices_device_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_push_devices_user_id")),
        sa.PrimaryKeyConstraint("device_session_id", name=op.f("pk_push_devices")),
        sa.UniqueConstraint("token", name=op.f("uq_push_devices_token")),
    )
    op.create_index(op.f("ix_push_devices_user_id"), "push_devices", ["user_id"], unique=False)
    op.create_table(
        "saved_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("definition", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_shared", sa.Boolean(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_saved_reports_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_saved_reports_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_reports")),
    )
    op.create_index(op.f("ix_saved_reports_company_id"), "saved_reports", ["company_id"], unique=False)
    op.create_table(
        "ticket_counters",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_ticket_counters_company_id")),
        sa.PrimaryKeyConstraint("company_id", name=op.f("pk_ticket_counters")),
    )
    op.create_table(
        "unsubscriptions",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_unsubscriptions_company_id")),
        sa.PrimaryKeyConstraint("company_id", "email", name=op.f("pk_unsubscriptions")),
    )
    op.create_table(
        "birthday_wishes",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_birthday_wishes_company_id")),
        sa.ForeignKeyConstraint(
            ["customer_id", "company_id"],
            ["customers.id", "customers.company_id"],
            name=op.f("fk_birthday_wishes_customer_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("customer_id", "year", name=op.f("pk_birthday_wishes")),
    )
    op.create_table(
        "campaigns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "channel", sa.Enum("chat", "email", "sms", name="channel", native_enum=False, length=40), nullable=False
        ),
        sa.Column("segment", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "scheduled", "running", "done", name="campaignstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "stop_reason",
            sa.Enum(
                "cancelled",
                "channel_not_connected",
                "owner_inactive",
                "template_deleted",
                name="stopreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_batch_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("counts", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_campaigns_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_campaigns_created_by_id")),
        sa.ForeignKeyConstraint(
            ["template_id", "company_id"],
            ["message_templates.id", "message_templates.company_id"],
            name=op.f("fk_campaigns_template_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_campaigns_id_company_id")),
    )
    op.create_index(
        op.f("ix_campaigns_company_id_created_at_id"), "campaigns", ["company_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_campaigns_company_id_deleted_at"),
        "campaigns",
        ["company_id", "deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_campaigns_next_batch_at"),
        "campaigns",
        ["next_batch_at"],
        unique=False,
        postgresql_where=sa.text("next_batch_at IS NOT NULL"),
    )
    op.create_table(
        "commission_shares",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("share_pct", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.CheckConstraint("share_pct BETWEEN 0 AND 100", name=op.f("ck_commission_shares_share")),
        sa.ForeignKeyConstraint(
            ["agent_id", "company_id"],
            ["memberships.user_id", "memberships.company_id"],
            name=op.f("fk_commission_shares_agent_id_company_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_commission_shares_company_id")),
        sa.PrimaryKeyConstraint("company_id", "agent_id", name=op.f("pk_commission_shares")),
    )
    op.create_table(
        "import_batches",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("batch_index", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("pending_rows", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("is_deferred", sa.Boolean(), nullable=False),
        sa.Column("held_record_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["import_id", "company_id"],
            ["imports.id", "imports.company_id"],
            name=op.f("fk_import_batches_import_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("import_id", "batch_index", name=op.f("pk_import_batches")),
    )
    op.create_table(
        "leads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "facebook",
                "instagram",
                "linkedin",
                "directory",
                "messenger",
                "manual",
                name="leadsource",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("source_name", sa.Text(), nullable=True),
        sa.Column(
            "stage",
            sa.Enum(
                "new",
                "contacted",
                "qualified",
                "proposal",
                "won",
                "lost",
                name="leadstage",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("lost_reason", sa.Text(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("value", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("next_follow_up", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pending_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "sort_value",
            sa.Numeric(precision=16, scale=2),
            sa.Computed("coalesce(value, 0)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "sort_follow_up",
            sa.DateTime(timezone=True),
            sa.Computed("coalesce(next_follow_up, '9000-01-01 00:00:00+00')", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "compact_name",
            sa.Text(collation="C"),
            sa.Computed("lower(replace(name, ' ', ''))", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("lower(name || ' ' || coalesce(phone, '') || ' ' || coalesce(email, ''))", persisted=True),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("chat_id", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("consents", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sort_name", sa.Text(), sa.Computed("lower(name)", persisted=True), nullable=False),
        sa.Column("custom", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("num_nonnulls(phone, email, chat_id) > 0", name=op.f("ck_leads_reachable")),
        sa.ForeignKeyConstraint(
            ["assignee_id", "company_id"],
            ["memberships.user_id", "memberships.company_id"],
            name=op.f("fk_leads_assignee_id_company_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_leads_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_leads_created_by_id")),
        sa.ForeignKeyConstraint(
            ["customer_id", "company_id"],
            ["customers.id", "customers.company_id"],
            name=op.f("fk_leads_customer_id_company_id"),
            ondelete="SET NULL (customer_id)",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leads")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_leads_id_company_id")),
    )
    op.create_index(
        op.f("ix_leads_company_id_assignee_id_created_at_id"),
        "leads",
        ["company_id", "assignee_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leads_company_id_chat_id"),
        "leads",
        ["company_id", "chat_id"],
        unique=False,
        postgresql_where=sa.text("chat_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_leads_company_id_compact_name"), "leads", ["company_id", "compact_name"], unique=False)
    op.create_index(
        op.f("ix_leads_company_id_created_at_id"), "leads", ["company_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_leads_company_id_deleted_at"),
        "leads",
        ["company_id", "deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_leads_company_id_email"),
        "leads",
        ["company_id", "email"],
        unique=False,
        postgresql_where=sa.text("email IS NOT NULL"),
    )
    op.create_index(op.f("ix_leads_company_id_phone"), "leads", ["company_id", "phone"], unique=False)
    op.create_index(
        op.f("ix_leads_company_id_sort_follow_up_id"), "leads", ["company_id", "sort_follow_up", "id"], unique=False
    )
    op.create_index(op.f("ix_leads_company_id_sort_name_id"), "leads", ["company_id", "sort_name", "id"], unique=False)
    op.create_index(
        op.f("ix_leads_company_id_sort_value_id"), "leads", ["company_id", "sort_value", "id"], unique=False
    )
    op.create_index(
        op.f("ix_leads_company_id_stage_created_at_id"),
        "leads",
        ["company_id", "stage", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_leads_customer_id"), "leads", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_leads_pending_reminder_at"),
        "leads",
        ["pending_reminder_at"],
        unique=False,
        postgresql_where=sa.text("pending_reminder_at IS NOT NULL"),
    )
    op.create_index(
        "ix_leads_pipeline",
        "leads",
        ["company_id", "stage"],
        unique=False,
        postgresql_include=["value"],
        postgresql_where=sa.text("deleted_at IS NULL AND true"),
    )
    op.create_index(
        op.f("ix_leads_search_text"),
        "leads",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("account", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("debit", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("credit", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column(
            "source_type",
            sa.Enum(
                "advance",
                "asset",
                "attachment",
                "automation",
                "campaign",
                "claim",
                "commission",
                "challan",
                "company",
                "credit_note",
                "customer",
                "custom_field",
                "expense",
                "invitation",
                "invoice",
                "journal",
                "lead",
                "lead_source",
                "member",
                "payment",
                "policy",
                "premium_payment",
                "project",
                "quote",
                "task",
                "template",
                "ticket",
                name="recordtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "(debit > 0 AND credit = 0) OR (credit > 0 AND debit = 0)", name=op.f("ck_ledger_entries_one_sided")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_ledger_entries_company_id")),
        sa.ForeignKeyConstraint(
            ["customer_id", "company_id"],
            ["customers.id", "customers.company_id"],
            name=op.f("fk_ledger_entries_customer_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(
        op.f("ix_ledger_entries_company_id_account_date_id"),
        "ledger_entries",
        ["company_id", "account", "date", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_ledger_entries_customer_id"), "ledger_entries", ["customer_id"], unique=False)
    op.create_index(op.f("ix_ledger_entries_source_id"), "ledger_entries", ["source_id"], unique=False)
    op.create_table(
        "policies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("motor", "health", "life", "travel", "wc", name="policytype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("insurer", sa.Text(), nullable=False),
        sa.Column("policy_no", sa.Text(), nullable=False),
        sa.Column("plan_name", sa.Text(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "due", "expired", "renewed", "lapsed", name="policystatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("premium", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("premium_gst", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("sum_insured", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("commission_pct", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("vehicle_no", sa.Text(), nullable=True),
        sa.Column("third_party_premium", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("third_party_commission_pct", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("no_claim_bonus_pct", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column(
            "premium_frequency",
            sa.Enum(
                "yearly", "half_yearly", "quarterly", "monthly", name="premiumfrequency", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("renewal_commission_pct", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("premiums_paid_through", sa.Date(), nullable=False),
        sa.Column("last_premium_date", sa.Date(), nullable=True),
        sa.Column("next_premium_date", sa.Date(), nullable=True),
        sa.Column("renewed_from_id", sa.Uuid(), nullable=True),
        sa.Column("not_renewing_reason", sa.Text(), nullable=True),
        sa.Column("reminders_paused", sa.Boolean(), nullable=False),
        sa.Column(
            "number_key",
            sa.Text(),
            sa.Computed("upper(regexp_replace(policy_no, '[^A-Za-z0-9]', '', 'g'))", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(policy_no || ' ' || upper(regexp_replace(policy_no, '[^A-Za-z0-9]', '', 'g')) || ' ' || coalesce(vehicle_no, '') || ' ' || insurer)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "total_premium",
            sa.Numeric(precision=16, scale=2),
            sa.Computed("premium + coalesce(premium_gst, 0)", persisted=True),
            nullable=False,
        ),
        sa.Column("custom", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("coalesce(third_party_premium, 0) BETWEEN 0 AND premium", name=op.f("ck_policies_premium")),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_policies_period")),
        sa.ForeignKeyConstraint(
            ["agent_id", "company_id"],
            ["memberships.user_id", "memberships.company_id"],
            name=op.f("fk_policies_agent_id_company_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_policies_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_policies_created_by_id")),
        sa.ForeignKeyConstraint(
            ["customer_id", "company_id"],
            ["customers.id", "customers.company_id"],
            name=op.f("fk_policies_customer_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["renewed_from_id", "company_id"],
            ["policies.id", "policies.company_id"],
            name=op.f("fk_policies_renewed_from_id_company_id"),
            ondelete="SET NULL (renewed_from_id)",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_policies")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_policies_id_company_id")),
    )
    op.create_index(
        op.f("ix_policies_company_id_agent_id_end_date_id"),
        "policies",
        ["company_id", "agent_id", "end_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_policies_company_id_created_at_id"), "policies", ["company_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_policies_company_id_deleted_at"),
        "policies",
        ["company_id", "deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_policies_company_id_end_date_id"), "policies", ["company_id", "end_date", "id"], unique=False
    )
    op.create_index(
        op.f("ix_policies_company_id_next_premium_date_id"),
        "policies",
        ["company_id", "next_premium_date", "id"],
        unique=False,
        postgresql_where=sa.text("next_premium_date IS NOT NULL"),
    )
    op.create_index(op.f("ix_policies_company_id_number_key"), "policies", ["company_id", "number_key"], unique=False)
    op.create_index(
        op.f("ix_policies_company_id_status_end_date"), "policies", ["company_id", "status", "end_date"], unique=False
    )
    op.create_index(
        op.f("ix_policies_company_id_vehicle_no"),
        "policies",
        ["company_id", "vehicle_no"],
        unique=False,
        postgresql_where=sa.text("vehicle_no IS NOT NULL"),
    )
    op.create_index(op.f("ix_policies_customer_id"), "policies", ["customer_id"], unique=False)
    op.create_index(
        "ix_policies_insurers",
        "policies",
        ["company_id", "insurer"],
        unique=False,
        postgresql_include=[],
        postgresql_where=sa.text("deleted_at IS NULL AND true"),
    )
    op.create_index(
        "ix_policies_renewable",
        "policies",
        ["company_id", "end_date"],
        unique=False,
        postgresql_include=["total_premium"],
        postgresql_where=sa.text("deleted_at IS NULL AND not_renewing_reason IS NULL AND status <> 'renewed'"),
    )
    op.create_index(
        op.f("ix_policies_search_text"),
        "policies",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_policies_statuses",
        "policies",
        ["company_id", "status"],
        unique=False,
        postgresql_include=[],
        postgresql_where=sa.text("deleted_at IS NULL AND true"),
    )
    op.create_index(
        "uq_policies_renewal",
        "policies",
        ["renewed_from_id"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "priority", sa.Enum("low", "medium", "high", name="priority", native_enum=False, length=40), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("open", "pending", "resolved", "closed", name="ticketstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reopen_count", sa.Integer(), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum(
                "advance",
                "asset",
                "attachment",
                "automation",
                "campaign",
                "claim",
                "commission",
                "challan",
                "company",
                "credit_note",
                "customer",
                "custom_field",
                "expense",
                "invitation",
                "invoice",
                "journal",
                "lead",
                "lead_source",
                "member",
                "payment",
                "policy",
                "premium_payment",
                "project",
                "quote",
                "task",
                "template",
                "ticket",
                name="recordtype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("record_title", sa.Text(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("lower(number || ' ' || replace(number, '-', '') || ' ' || subject)", persisted=True),
            nullable=False,
        ),
        sa.Column("custom", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status IN ('open', 'pending')) = (resolved_at IS NULL)", name=op.f("ck_tickets_resolution")
        ),
        sa.CheckConstraint("(record_type IS NULL) = (record_id IS NULL)", name=op.f("ck_tickets_link")),
        sa.ForeignKeyConstraint(
            ["assignee_id", "company_id"],
            ["memberships.user_id", "memberships.company_id"],
            name=op.f("fk_tickets_assignee_id_company_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_tickets_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_tickets_created_by_id")),
        sa.ForeignKeyConstraint(
            ["customer_id", "company_id"],
            ["customers.id", "customers.company_id"],
            name=op.f("fk_tickets_customer_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
        sa.UniqueConstraint("company_id", "number", name=op.f("uq_tickets_company_id_number")),
    )
    op.create_index(
        op.f("ix_tickets_company_id_assignee_id_created_at_id"),
        "tickets",
        ["company_id", "assignee_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_company_id_created_at_id"), "tickets", ["company_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_tickets_company_id_deleted_at"),
        "tickets",
        ["company_id", "deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tickets_company_id_status_created_at_id"),
        "tickets",
        ["company_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_tickets_customer_id"), "tickets", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_tickets_search_text"),
        "tickets",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "unimported_rows",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum("created", "skipped", "refused", name="rowoutcome", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("row_number", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("cells", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("problems", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["import_id", "company_id"],
            ["imports.id", "imports.company_id"],
            name=op.f("fk_unimported_rows_import_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("import_id", "outcome", "row_number", name=op.f("pk_unimported_rows")),
    )
    op.create_table(
        "automation_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("automation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum(
                "advance",
                "asset",
                "attachment",
                "automation",
                "campaign",
                "claim",
                "commission",
                "challan",
                "company",
                "credit_note",
                "customer",
                "custom_field",
                "expense",
                "invitation",
                "invoice",
                "journal",
                "lead",
                "lead_source",
                "member",
                "payment",
                "policy",
                "premium_payment",
                "project",
                "quote",
                "task",
                "template",
                "ticket",
                name="recordtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("record_title", sa.Text(), nullable=False),
        sa.Column("event_date", sa.Date(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("steps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("next_step_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["automation_id", "company_id"],
            ["automations.id", "automations.company_id"],
            name=op.f("fk_automation_runs_automation_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_automation_runs_company_id")),
        sa.ForeignKeyConstraint(
            ["customer_id", "company_id"],
            ["customers.id", "customers.company_id"],
            name=op.f("fk_automation_runs_customer_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lead_id", "company_id"],
            ["leads.id", "leads.company_id"],
            name=op.f("fk_automation_runs_lead_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_automation_runs")),
        sa.UniqueConstraint(
            "automation_id",
            "record_id",
            "event_date",
            name=op.f("uq_automation_runs_automation_id_record_id_event_date"),
        ),
    )
    op.create_index(
        op.f("ix_automation_runs_automation_id_created_at_id"),
        "automation_runs",
        ["automation_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_automation_runs_customer_id"),
        "automation_runs",
        ["customer_id"],
        unique=False,
        postgresql_where=sa.text("customer_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_automation_runs_lead_id"),
        "automation_runs",
        ["lead_id"],
        unique=False,
        postgresql_where=sa.text("lead_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_automation_runs_next_step_at"),
        "automation_runs",
        ["next_step_at"],
        unique=False,
        postgresql_where=sa.text("next_step_at IS NOT NULL"),
    )
    op.create_table(
        "campaign_status_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id", "company_id"],
            ["campaigns.id", "campaigns.company_id"],
            name=op.f("fk_campaign_status_changes_campaign_id_company_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_campaign_status_changes_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaign_status_changes")),
    )
    op.create_index(
        op.f("ix_campaign_status_changes_campaign_id"), "campaign_status_changes", ["campaign_id"], unique=False
    )
    op.create_table(
        "claims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("policy_id", sa.Uuid(), nullable=False),
        sa.Column("claim_no", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "filed", "review", "approved", "settled", "rejected", name="claimstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("settled_amount", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(status = 'settled') = (settled_amount IS NOT NULL)", name=op.f("ck_claims_settlement")),
        sa.CheckConstraint(
            "amount > 0 AND coalesce(settled_amount, 0) BETWEEN 0 AND amount", name=op.f("ck_claims_amount")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_claims_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_claims_created_by_id")),
        sa.ForeignKeyConstraint(
            ["policy_id", "company_id"],
            ["policies.id", "policies.company_id"],
            name=op.f("fk_claims_policy_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claims")),
    )
    op.create_index(op.f("ix_claims_company_id_date_id"), "claims", ["company_id", "date", "id"], unique=False)
    op.create_index(
        op.f("ix_claims_company_id_deleted_at"),
        "claims",
        ["company_id", "deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_claims_company_id_status_date_id"), "claims", ["company_id", "status", "date", "id"], unique=False
    )
    op.create_index(op.f("ix_claims_policy_id"), "claims", ["policy_id"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("num_nonnulls(lead_id, customer_id) = 1", name=op.f("ck_conversations_one_contact")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_conversations_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_conversations_created_by_id")),
        sa.ForeignKeyConstraint(
            ["customer_id", "company_id"],
            ["customers.id", "customers.company_id"],
            name=op.f("fk_conversations_customer_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lead_id", "company_id"],
            ["leads.id", "leads.company_id"],
            name=op.f("fk_conversations_lead_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("customer_id", name=op.f("uq_conversations_customer_id")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_conversations_id_company_id")),
        sa.UniqueConstraint("lead_id", name=op.f("uq_conversations_lead_id")),
    )
    op.create_index(
        op.f("ix_conversations_company_id_last_message_at_id"),
        "conversations",
        ["company_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("converted_invoice_id", sa.Uuid(), nullable=True),
        sa.Column("is_opening", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "income_account",
            sa.Enum(
                "cash",
                "bank",
                "receivables",
                "tds_receivable",
                "input_cgst",
                "input_sgst",
                "input_igst",
                "output_cgst",
                "output_sgst",
                "output_igst",
                "fixed_assets",
                "customer_advances",
                "deposits",
                "payables",
                "loans",
                "capital",
                "drawings",
                "opening_equity",
                "sales",
                "rental_income",
                "commission_income",
                "other_income",
                "round_off",
                "depreciation",
                name="account",
                native_enum=False,
                length=40,
            ),
            server_default="sales",
            nullable=False,
        ),
        sa.Column(
            "kind", sa.Enum("invoice", "quote", name="invoicekind", native_enum=False, length=40), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "issued", "partial", "paid", "cancelled", name="invoicestatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("place_of_supply", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("terms", sa.Text(), nullable=True),
        sa.Column("tax_groups", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("taxable", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("cgst", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("sgst", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("igst", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("round_off", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("paid", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("credited", sa.Numeric(precision=16, scale=2), server_default="0", nullable=False),
        sa.Column("seller", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("buyer", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("lower(number || ' ' || regexp_replace(number, '[^A-Za-z0-9]', '', 'g'))", persisted=True),
            nullable=True,
        ),
        sa.Column("link_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(status = 'draft') = (number IS NULL)", name=op.f("ck_invoices_numbered_when_issued")),
        sa.CheckConstraint(
            "customer_id IS NOT NULL OR (kind = 'quote' AND lead_id IS NOT NULL)", name=op.f("ck_invoices_has_buyer")
        ),
        sa.CheckConstraint(
            "paid >= 0 AND credited >= 0 AND paid + credited <= total", name=op.f("ck_invoices_paid_within_total")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_invoices_company_id")),
        sa.ForeignKeyConstraint(
            ["converted_invoice_id", "company_id"],
            ["invoices.id", "invoices.company_id"],
            name=op.f("fk_invoices_converted_invoice_id_company_id"),
        ),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_invoices_created_by_id")),
        sa.ForeignKeyConstraint(
            ["customer_id", "company_id"],
            ["customers.id", "customers.company_id"],
            name=op.f("fk_invoices_customer_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["lead_id", "company_id"], ["leads.id", "leads.company_id"], name=op.f("fk_invoices_lead_id_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_invoices_id_company_id")),
    )
    op.create_index(
        op.f("ix_invoices_company_id_deleted_at"),
        "invoices",
        ["company_id", "deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_invoices_company_id_due_date_id"), "invoices", ["company_id", "due_date", "id"], unique=False
    )
    op.create_index(
        op.f("ix_invoices_company_id_kind_date_created_at_id"),
        "invoices",
        ["company_id", "kind", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invoices_company_id_status_date_created_at_id"),
        "invoices",
        ["company_id", "status", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invoices_converted_invoice_id"),
        "invoices",
        ["converted_invoice_id"],
        unique=False,
        postgresql_where=sa.text("converted_invoice_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_invoices_customer_id"), "invoices", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_invoices_lead_id"),
        "invoices",
        ["lead_id"],
        unique=False,
        postgresql_where=sa.text("lead_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_invoices_number"),
        "invoices",
        ["number"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"number": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_invoices_search_text"),
        "invoices",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_invoices_unpaid",
        "invoices",
        ["company_id", "due_date", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('issued', 'partial')"),
    )
    op.create_index(
        "uq_invoices_number",
        "invoices",
        ["company_id", "kind", "number", "is_opening"],
        unique=True,
        postgresql_where=sa.text("NOT is_opening OR status <> 'cancelled'"),
    )
    op.create_table(
        "lead_deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("payload_hash", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "created", "failed", name="leaddeliverystatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "error_code",
            sa.Enum(
                "unreadable",
                "contact_missing",
                "signature_invalid",
                "token_refused",
                "fetch_failed",
                "graph_url_missing",
                name="captureerrorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(status = 'created') = (lead_id IS NOT NULL)", name=op.f("ck_lead_deliveries_result")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_lead_deliveries_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_lead_deliveries_created_by_id")),
        sa.ForeignKeyConstraint(
            ["lead_id", "company_id"],
            ["leads.id", "leads.company_id"],
            name=op.f("fk_lead_deliveries_lead_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["source_id", "company_id"],
            ["lead_sources.id", "lead_sources.company_id"],
            name=op.f("fk_lead_deliveries_source_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lead_deliveries")),
        sa.UniqueConstraint("source_id", "external_id", name=op.f("uq_lead_deliveries_source_id_external_id")),
    )
    op.create_index(
        "ix_lead_deliveries_errors",
        "lead_deliveries",
        ["source_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("error_code IS NOT NULL"),
    )
    op.create_index(op.f("ix_lead_deliveries_lead_id"), "lead_deliveries", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_lead_deliveries_source_id_created_at_id"),
        "lead_deliveries",
        ["source_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lead_deliveries_source_id_payload_hash"),
        "lead_deliveries",
        ["source_id", "payload_hash"],
        unique=False,
    )
    op.create_table(
        "premium_payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("policy_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("cash", "upi", "bank", "cheque", "card", name="paymentmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("ref", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_premium_payments_amount")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_premium_payments_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_premium_payments_created_by_id")),
        sa.ForeignKeyConstraint(
            ["policy_id", "company_id"],
            ["policies.id", "policies.company_id"],
            name=op.f("fk_premium_payments_policy_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_premium_payments")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_premium_payments_id_company_id")),
    )
    op.create_index(
        op.f("ix_premium_payments_company_id_date_id"), "premium_payments", ["company_id", "date", "id"], unique=False
    )
    op.create_index(
        op.f("ix_premium_payments_company_id_deleted_at"),
        "premium_payments",
        ["company_id", "deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_premium_payments_policy_id"), "premium_payments", ["policy_id"], unique=False)
    op.create_index(
        "uq_premium_payments_instalment",
        "premium_payments",
        ["policy_id", "due_date"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "priority", sa.Enum("low", "medium", "high", name="priority", native_enum=False, length=40), nullable=False
        ),
        sa.Column(
            "status", sa.Enum("todo", "doing", "done", name="taskstatus", native_enum=False, length=40), nullable=False
        ),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pending_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_follow_up", sa.Boolean(), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum(
                "advance",
                "asset",
                "attachment",
                "automation",
                "campaign",
                "claim",
                "commission",
                "challan",
                "company",
                "credit_note",
                "customer",
                "custom_field",
                "expense",
                "invitation",
                "invoice",
                "journal",
                "lead",
                "lead_source",
                "member",
                "payment",
                "policy",
                "premium_payment",
                "project",
                "quote",
                "task",
                "template",
                "ticket",
                name="recordtype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("record_title", sa.Text(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("policy_id", sa.Uuid(), nullable=True),
        sa.Column(
            "sort_due",
            sa.DateTime(timezone=True),
            sa.Computed("coalesce(due_at, '9000-01-01 00:00:00+00')", persisted=True),
            nullable=False,
        ),
        sa.Column("search_text", sa.Text(), sa.Computed("lower(title)", persisted=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(status = 'done') = (completed_at IS NOT NULL)", name=op.f("ck_tasks_completion")),
        sa.CheckConstraint("(record_type IS NULL) = (record_id IS NULL)", name=op.f("ck_tasks_link")),
        sa.ForeignKeyConstraint(
            ["assignee_id", "company_id"],
            ["memberships.user_id", "memberships.company_id"],
            name=op.f("fk_tasks_assignee_id_company_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_tasks_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_tasks_created_by_id")),
        sa.ForeignKeyConstraint(
            ["customer_id", "company_id"],
            ["customers.id", "customers.company_id"],
            name=op.f("fk_tasks_customer_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lead_id", "company_id"],
            ["leads.id", "leads.company_id"],
            name=op.f("fk_tasks_lead_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["policy_id", "company_id"],
            ["policies.id", "policies.company_id"],
            name=op.f("fk_tasks_policy_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id", "company_id"],
            ["projects.id", "projects.company_id"],
            name=op.f("fk_tasks_project_id_company_id"),
            ondelete="SET NULL (project_id)",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index(
        op.f("ix_tasks_company_id_assignee_id_sort_due_id"),
        "tasks",
        ["company_id", "assignee_id", "sort_due", "id"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_tasks_company_id_completed_at_id"),
        "tasks",
        ["company_id", "completed_at", "id"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tasks_company_id_deleted_at"),
        "tasks",
        ["company_id", "deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tasks_company_id_sort_due_id"),
        "tasks",
        ["company_id", "sort_due", "id"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_tasks_customer_id"),
        "tasks",
        ["customer_id"],
        unique=False,
        postgresql_where=sa.text("customer_id IS NOT NULL"),
    )
    op.create_index(
        "ix_tasks_follow_ups",
        "tasks",
        ["company_id", "assignee_id", "sort_due", "id"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NULL AND is_follow_up"),
    )
    op.create_index(
        op.f("ix_tasks_lead_id"), "tasks", ["lead_id"], unique=False, postgresql_where=sa.text("lead_id IS NOT NULL")
    )
    op.create_index(
        op.f("ix_tasks_pending_reminder_at"),
        "tasks",
        ["pending_reminder_at"],
        unique=False,
        postgresql_where=sa.text("pending_reminder_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tasks_policy_id"),
        "tasks",
        ["policy_id"],
        unique=False,
        postgresql_where=sa.text("policy_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tasks_project_id"),
        "tasks",
        ["project_id"],
        unique=False,
        postgresql_where=sa.text("project_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tasks_record_id"),
        "tasks",
        ["record_id"],
        unique=False,
        postgresql_where=sa.text("record_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tasks_search_text"),
        "tasks",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "billing_run_items",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("item_index", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("is_done", sa.Boolean(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id", "company_id"],
            ["customers.id", "customers.company_id"],
            name=op.f("fk_billing_run_items_customer_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id", "company_id"],
            ["invoices.id", "invoices.company_id"],
            name=op.f("fk_billing_run_items_invoice_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["run_id", "company_id"],
            ["billing_runs.id", "billing_runs.company_id"],
            name=op.f("fk_billing_run_items_run_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("run_id", "item_index", name=op.f("pk_billing_run_items")),
    )
    op.create_table(
        "commissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("policy_id", sa.Uuid(), nullable=False),
        sa.Column("premium_payment_id", sa.Uuid(), nullable=True),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("premium", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("received_date", sa.Date(), nullable=True),
        sa.Column("received_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("tds_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("is_invoiced", sa.Boolean(), nullable=False),
        sa.Column(
            "shortfall",
            sa.Numeric(precision=16, scale=2),
            sa.Computed(
                "CASE WHEN received_date IS NULL THEN 0 ELSE greatest(amount - received_amount - tds_amount, 0) END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("least(amount, received_amount, tds_amount) >= 0", name=op.f("ck_commissions_amounts")),
        sa.CheckConstraint(
            "received_date IS NOT NULL OR received_amount + tds_amount = 0", name=op.f("ck_commissions_receipt")
        ),
        sa.ForeignKeyConstraint(
            ["agent_id", "company_id"],
            ["memberships.user_id", "memberships.company_id"],
            name=op.f("fk_commissions_agent_id_company_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_commissions_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_commissions_created_by_id")),
        sa.ForeignKeyConstraint(
            ["policy_id", "company_id"],
            ["policies.id", "policies.company_id"],
            name=op.f("fk_commissions_policy_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["premium_payment_id", "company_id"],
            ["premium_payments.id", "premium_payments.company_id"],
            name=op.f("fk_commissions_premium_payment_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commissions")),
        sa.UniqueConstraint("premium_payment_id", name=op.f("uq_commissions_premium_payment_id")),
    )
    op.create_index(
        op.f("ix_commissions_company_id_agent_id_date_id"),
        "commissions",
        ["company_id", "agent_id", "date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_commissions_company_id_date_id"), "commissions", ["company_id", "date", "id"], unique=False
    )
    op.create_index(
        "ix_commissions_outstanding",
        "commissions",
        ["company_id", "date", "id"],
        unique=False,
        postgresql_where=sa.text("received_date IS NULL"),
    )
    op.create_index(op.f("ix_commissions_policy_id"), "commissions", ["policy_id"], unique=False)
    op.create_index(
        "uq_commissions_first",
        "commissions",
        ["policy_id"],
        unique=True,
        postgresql_where=sa.text("premium_payment_id IS NULL"),
    )
    op.create_table(
        "credit_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("tax_groups", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("taxable", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("cgst", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("sgst", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("igst", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("round_off", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("excess", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("lower(number || ' ' || regexp_replace(number, '[^A-Za-z0-9]', '', 'g'))", persisted=True),
            nullable=True,
        ),
        sa.Column("link_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("excess BETWEEN 0 AND total", name=op.f("ck_credit_notes_excess_within_total")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_credit_notes_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_credit_notes_created_by_id")),
        sa.ForeignKeyConstraint(
            ["invoice_id", "company_id"],
            ["invoices.id", "invoices.company_id"],
            name=op.f("fk_credit_notes_invoice_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_notes")),
        sa.UniqueConstraint("company_id", "number", name=op.f("uq_credit_notes_company_id_number")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_credit_notes_id_company_id")),
    )
    op.create_index(
        op.f("ix_credit_notes_company_id_date_created_at_id"),
        "credit_notes",
        ["company_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_credit_notes_invoice_id"), "credit_notes", ["invoice_id"], unique=False)
    op.create_index(
        op.f("ix_credit_notes_search_text"),
        "credit_notes",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "invoice_lines",
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("desc", sa.Text(), nullable=False),
        sa.Column("hsn_sac", sa.Text(), nullable=True),
        sa.Column("qty", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "nos",
                "pcs",
                "set",
                "box",
                "pack",
                "bag",
                "dozen",
                "kg",
                "gram",
                "tonne",
                "litre",
                "metre",
                "sqft",
                "hour",
                "day",
                "month",
                name="unit",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("rate", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("discount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("gst_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["invoice_id", "company_id"],
            ["invoices.id", "invoices.company_id"],
            name=op.f("fk_invoice_lines_invoice_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("invoice_id", "line_index", name=op.f("pk_invoice_lines")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "record_type",
            sa.Enum(
                "advance",
                "asset",
                "attachment",
                "automation",
                "campaign",
                "claim",
                "commission",
                "challan",
                "company",
                "credit_note",
                "customer",
                "custom_field",
                "expense",
                "invitation",
                "invoice",
                "journal",
                "lead",
                "lead_source",
                "member",
                "payment",
                "policy",
                "premium_payment",
                "project",
                "quote",
                "task",
                "template",
                "ticket",
                name="recordtype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column(
            "channel", sa.Enum("chat", "email", "sms", name="channel", native_enum=False, length=40), nullable=False
        ),
        sa.Column("direction", sa.Enum("in", "out", name="direction", native_enum=False, length=40), nullable=False),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=True),
        sa.Column("registered_template", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("is_automatic", sa.Boolean(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=True),
        sa.Column("is_promotional", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued", "sent", "delivered", "read", "failed", name="messagestatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "address_invalid",
                "consent_missing",
                "gateway_unavailable",
                "rejected",
                "template_required",
                name="failurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("provider_id", sa.Text(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id", "company_id"],
            ["attachments.id", "attachments.company_id"],
            name=op.f("fk_messages_attachment_id_company_id"),
            ondelete="SET NULL (attachment_id)",
        ),
        sa.ForeignKeyConstraint(
            ["campaign_id", "company_id"],
            ["campaigns.id", "campaigns.company_id"],
            name=op.f("fk_messages_campaign_id_company_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_messages_company_id")),
        sa.ForeignKeyConstraint(
            ["conversation_id", "company_id"],
            ["conversations.id", "conversations.company_id"],
            name=op.f("fk_messages_conversation_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_messages_created_by_id")),
        sa.ForeignKeyConstraint(
            ["template_id", "company_id"],
            ["message_templates.id", "message_templates.company_id"],
            name=op.f("fk_messages_template_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_messages_id_company_id")),
    )
    op.create_index(
        op.f("ix_messages_attachment_id"),
        "messages",
        ["attachment_id"],
        unique=False,
        postgresql_where=sa.text("attachment_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_campaign_id_status"),
        "messages",
        ["campaign_id", "status"],
        unique=False,
        postgresql_where=sa.text("campaign_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_company_id_created_at_sequence"),
        "messages",
        ["company_id", "created_at", "sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_messages_company_id_updated_at"), "messages", ["company_id", "updated_at"], unique=False)
    op.create_index(
        op.f("ix_messages_conversation_id_created_at_sequence"),
        "messages",
        ["conversation_id", "created_at", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_record_id"),
        "messages",
        ["record_id"],
        unique=False,
        postgresql_where=sa.text("record_id IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["company_id", "conversation_id"],
        unique=False,
        postgresql_where=sa.text("direction = 'in' AND status = 'delivered'"),
    )
    op.create_index(
        "uq_messages_inbound",
        "messages",
        ["company_id", "provider_id"],
        unique=True,
        postgresql_where=sa.text("direction = 'in'"),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("tds_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("cash", "upi", "bank", "cheque", "card", name="paymentmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("ref", sa.Text(), nullable=True),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("link_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "amount >= 0 AND tds_amount >= 0 AND amount + tds_amount > 0", name=op.f("ck_payments_positive")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_payments_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_payments_created_by_id")),
        sa.ForeignKeyConstraint(
            ["invoice_id", "company_id"],
            ["invoices.id", "invoices.company_id"],
            name=op.f("fk_payments_invoice_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(
        op.f("ix_payments_company_id_date_created_at_id"),
        "payments",
        ["company_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_payments_invoice_id"), "payments", ["invoice_id"], unique=False)
    op.create_table(
        "advances",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("credit_note_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind", sa.Enum("advance", "deposit", name="advancekind", native_enum=False, length=40), nullable=False
        ),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("balance", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("cash", "upi", "bank", "cheque", "card", name="paymentmode", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("ref", sa.Text(), nullable=True),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "amount > 0 AND balance BETWEEN 0 AND amount", name=op.f("ck_advances_balance_within_amount")
        ),
        sa.CheckConstraint("num_nonnulls(credit_note_id, mode) = 1", name=op.f("ck_advances_received_or_credited")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_advances_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_advances_created_by_id")),
        sa.ForeignKeyConstraint(
            ["credit_note_id", "company_id"],
            ["credit_notes.id", "credit_notes.company_id"],
            name=op.f("fk_advances_credit_note_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["customer_id", "company_id"],
            ["customers.id", "customers.company_id"],
            name=op.f("fk_advances_customer_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_advances")),
        sa.UniqueConstraint("credit_note_id", name=op.f("uq_advances_credit_note_id")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_advances_id_company_id")),
    )
    op.create_index(
        op.f("ix_advances_company_id_date_created_at_id"),
        "advances",
        ["company_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_advances_customer_id"), "advances", ["customer_id"], unique=False)
    op.create_table(
        "campaign_recipients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "messaged",
                "no_address",
                "no_consent",
                "unsubscribed",
                "unmatched",
                "cancelled",
                name="recipientstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("num_nonnulls(lead_id, customer_id) = 1", name=op.f("ck_campaign_recipients_one_contact")),
        sa.ForeignKeyConstraint(
            ["campaign_id", "company_id"],
            ["campaigns.id", "campaigns.company_id"],
            name=op.f("fk_campaign_recipients_campaign_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_campaign_recipients_company_id")),
        sa.ForeignKeyConstraint(
            ["customer_id", "company_id"],
            ["customers.id", "customers.company_id"],
            name=op.f("fk_campaign_recipients_customer_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["lead_id", "company_id"],
            ["leads.id", "leads.company_id"],
            name=op.f("fk_campaign_recipients_lead_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id", "company_id"],
            ["messages.id", "messages.company_id"],
            name=op.f("fk_campaign_recipients_message_id_company_id"),
            ondelete="SET NULL (message_id)",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaign_recipients")),
    )
    op.create_index(
        op.f("ix_campaign_recipients_campaign_id_state_name_id"),
        "campaign_recipients",
        ["campaign_id", "state", "name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_campaign_recipients_customer_id_campaign_id"),
        "campaign_recipients",
        ["customer_id", "campaign_id"],
        unique=True,
        postgresql_where=sa.text("customer_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_campaign_recipients_lead_id_campaign_id"),
        "campaign_recipients",
        ["lead_id", "campaign_id"],
        unique=True,
        postgresql_where=sa.text("lead_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_campaign_recipients_message_id"),
        "campaign_recipients",
        ["message_id"],
        unique=False,
        postgresql_where=sa.text("message_id IS NOT NULL"),
    )
    op.create_table(
        "credit_note_lines",
        sa.Column("credit_note_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("desc", sa.Text(), nullable=False),
        sa.Column("hsn_sac", sa.Text(), nullable=True),
        sa.Column("qty", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "nos",
                "pcs",
                "set",
                "box",
                "pack",
                "bag",
                "dozen",
                "kg",
                "gram",
                "tonne",
                "litre",
                "metre",
                "sqft",
                "hour",
                "day",
                "month",
                name="unit",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("gst_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.CheckConstraint("amount > 0 AND qty >= 0", name=op.f("ck_credit_note_lines_positive")),
        sa.ForeignKeyConstraint(
            ["credit_note_id", "company_id"],
            ["credit_notes.id", "credit_notes.company_id"],
            name=op.f("fk_credit_note_lines_credit_note_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("credit_note_id", "line_index", name=op.f("pk_credit_note_lines")),
    )
    op.create_table(
        "policy_reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("policy_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("expiry", "instalment", name="reminderkind", native_enum=False, length=40), nullable=False
        ),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("stage", sa.Integer(), nullable=True),
        sa.Column(
            "channel",
            sa.Enum("chat", "email", "agent_alert", name="reminderchannel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_automatic", sa.Boolean(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_policy_reminders_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_policy_reminders_created_by_id")),
        sa.ForeignKeyConstraint(
            ["message_id", "company_id"],
            ["messages.id", "messages.company_id"],
            name=op.f("fk_policy_reminders_message_id_company_id"),
            ondelete="SET NULL (message_id)",
        ),
        sa.ForeignKeyConstraint(
            ["policy_id", "company_id"],
            ["policies.id", "policies.company_id"],
            name=op.f("fk_policy_reminders_policy_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_policy_reminders")),
    )
    op.create_index(op.f("ix_policy_reminders_message_id"), "policy_reminders", ["message_id"], unique=False)
    op.create_index(
        op.f("ix_policy_reminders_policy_id_due_date"), "policy_reminders", ["policy_id", "due_date"], unique=False
    )
    op.create_index(
        "uq_policy_reminders_stage",
        "policy_reminders",
        ["policy_id", "kind", "due_date", "stage", "channel"],
        unique=True,
        postgresql_where=sa.text("is_automatic"),
    )
    op.create_table(
        "advance_allocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("advance_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("cash", "upi", "bank", "cheque", "card", name="paymentmode", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_advance_allocations_positive")),
        sa.CheckConstraint(
            "num_nonnulls(invoice_id, mode) = 1", name=op.f("ck_advance_allocations_applied_or_refunded")
        ),
        sa.ForeignKeyConstraint(
            ["advance_id", "company_id"],
            ["advances.id", "advances.company_id"],
            name=op.f("fk_advance_allocations_advance_id_company_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_advance_allocations_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_advance_allocations_created_by_id")),
        sa.ForeignKeyConstraint(
            ["invoice_id", "company_id"],
            ["invoices.id", "invoices.company_id"],
            name=op.f("fk_advance_allocations_invoice_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_advance_allocations")),
    )
    op.create_index(op.f("ix_advance_allocations_advance_id"), "advance_allocations", ["advance_id"], unique=False)
    op.create_index(op.f("ix_advance_allocations_invoice_id"), "advance_allocations", ["invoice_id"], unique=False)
    op.create_table(
        "challans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "closed", "cancelled", name="challanstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "basis", sa.Enum("daily", "monthly", "contract", name="basis", native_enum=False, length=40), nullable=False
        ),
        sa.Column("contract_end", sa.Date(), nullable=True),
        sa.Column("contract_amount", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("gst_pct", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("delivery_address", sa.Text(), nullable=True),
        sa.Column("eway_bill_no", sa.Text(), nullable=True),
        sa.Column("terms", sa.Text(), nullable=True),
        sa.Column("deposit_id", sa.Uuid(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(number || ' ' || translate(number, ' -/._', '') || ' ' || translate(coalesce(eway_bill_no, ''), ' -/._', ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(contract_end, contract_amount) = CASE basis WHEN 'contract' THEN 2 ELSE 0 END",
            name=op.f("ck_challans_contract_has_terms"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_challans_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_challans_created_by_id")),
        sa.ForeignKeyConstraint(
            ["customer_id", "company_id"],
            ["customers.id", "customers.company_id"],
            name=op.f("fk_challans_customer_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["deposit_id", "company_id"],
            ["advances.id", "advances.company_id"],
            name=op.f("fk_challans_deposit_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challans")),
        sa.UniqueConstraint("company_id", "number", name=op.f("uq_challans_company_id_number")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_challans_id_company_id")),
    )
    op.create_index(
        op.f("ix_challans_company_id_date_number"), "challans", ["company_id", "date", "number"], unique=False
    )
    op.create_index(
        op.f("ix_challans_company_id_status_date_number"),
        "challans",
        ["company_id", "status", "date", "number"],
        unique=False,
    )
    op.create_index(op.f("ix_challans_customer_id"), "challans", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_challans_search_text"),
        "challans",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "challan_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("challan_id", sa.Uuid(), nullable=False),
        sa.Column("action_index", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("return", "replace", "upgrade", "extend", name="challanactionkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("contract_end", sa.Date(), nullable=True),
        sa.Column("contract_amount", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["challan_id", "company_id"],
            ["challans.id", "challans.company_id"],
            name=op.f("fk_challan_actions_challan_id_company_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_challan_actions_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_challan_actions_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challan_actions")),
        sa.UniqueConstraint("challan_id", "action_index", name=op.f("uq_challan_actions_challan_id_action_index")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_challan_actions_id_company_id")),
    )
    op.create_table(
        "challan_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("challan_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("asset_id", sa.Uuid(), nullable=False),
        sa.Column("accessories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("missing_accessories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "basis", sa.Enum("daily", "monthly", "contract", name="basis", native_enum=False, length=40), nullable=False
        ),
        sa.Column("rate", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("contract_shares", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum("return", "replace", "upgrade", "extend", name="challanactionkind", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("ended_by_id", sa.Uuid(), nullable=True),
        sa.Column("replaced_by_id", sa.Uuid(), nullable=True),
        sa.Column("opening_billed_up_to", sa.Date(), nullable=True),
        sa.Column("unsettled_from", sa.Date(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("asset_id"), "="),
            (sa.text("daterange(start_date, end_date)"), "&&"),
            using="gist",
            name="ex_challan_lines_period",
        ),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_challan_lines_ends_after_start")),
        sa.ForeignKeyConstraint(
            ["asset_id", "company_id"],
            ["assets.id", "assets.company_id"],
            name=op.f("fk_challan_lines_asset_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["challan_id", "company_id"],
            ["challans.id", "challans.company_id"],
            name=op.f("fk_challan_lines_challan_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["ended_by_id", "company_id"],
            ["challan_actions.id", "challan_actions.company_id"],
            name=op.f("fk_challan_lines_ended_by_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["replaced_by_id", "company_id"],
            ["challan_lines.id", "challan_lines.company_id"],
            name=op.f("fk_challan_lines_replaced_by_id_company_id"),
            ondelete="SET NULL (replaced_by_id)",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challan_lines")),
        sa.UniqueConstraint("challan_id", "line_index", name=op.f("uq_challan_lines_challan_id_line_index")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_challan_lines_id_company_id")),
    )
    op.create_index(
        op.f("ix_challan_lines_asset_id_start_date"), "challan_lines", ["asset_id", "start_date"], unique=False
    )
    op.create_index(
        "ix_challan_lines_delivery_order",
        "challan_lines",
        ["company_id", "start_date", "challan_id", "line_index"],
        unique=False,
    )
    op.create_index(
        op.f("ix_challan_lines_ended_by_id"),
        "challan_lines",
        ["ended_by_id"],
        unique=False,
        postgresql_where=sa.text("ended_by_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_challan_lines_replaced_by_id"),
        "challan_lines",
        ["replaced_by_id"],
        unique=False,
        postgresql_where=sa.text("replaced_by_id IS NOT NULL"),
    )
    op.create_index(
        "ix_challan_lines_unsettled",
        "challan_lines",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("unsettled_from IS NOT NULL"),
    )
    op.create_table(
        "rental_charges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("line_id", sa.Uuid(), nullable=False),
        sa.Column("invoiced_line_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_line_index", sa.Integer(), nullable=False),
        sa.Column("credit_note_id", sa.Uuid(), nullable=True),
        sa.Column(
            "basis", sa.Enum("daily", "monthly", "contract", name="basis", native_enum=False, length=40), nullable=False
        ),
        sa.Column("rate", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("rate_day_count", sa.Integer(), nullable=False),
        sa.Column("cycle_first_day", sa.Date(), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("rounding", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["credit_note_id", "company_id"],
            ["credit_notes.id", "credit_notes.company_id"],
            name=op.f("fk_rental_charges_credit_note_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id", "company_id"],
            ["invoices.id", "invoices.company_id"],
            name=op.f("fk_rental_charges_invoice_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["line_id", "company_id"],
            ["challan_lines.id", "challan_lines.company_id"],
            name=op.f("fk_rental_charges_line_id_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rental_charges")),
    )
    op.create_index(
        op.f("ix_rental_charges_company_id_last_day"), "rental_charges", ["company_id", "last_day"], unique=False
    )
    op.create_index(
        op.f("ix_rental_charges_credit_note_id"),
        "rental_charges",
        ["credit_note_id"],
        unique=False,
        postgresql_where=sa.text("credit_note_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_rental_charges_invoice_id"), "rental_charges", ["invoice_id"], unique=False)
    op.create_index(op.f("ix_rental_charges_line_id_last_day"), "rental_charges", ["line_id", "last_day"], unique=False)
    op.create_index(
        "ix_rental_charges_rounding",
        "rental_charges",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("rounding <> 0"),
    )


def create_ledger_triggers() -> None:
    op.execute("""
        CREATE FUNCTION check_ledger_balance() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE unbalanced_id uuid;
        BEGIN
            SELECT transaction_id INTO unbalanced_id FROM inserted_entries
            GROUP BY transaction_id HAVING sum(debit) <> sum(credit);
            IF FOUND THEN
                RAISE check_violation USING MESSAGE = 'transaction_id=' || unbalanced_id || ' is not balanced';
            END IF;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER ledger_entries_balanced AFTER INSERT ON ledger_entries
        REFERENCING NEW TABLE AS inserted_entries FOR EACH STATEMENT EXECUTE FUNCTION check_ledger_balance()
    """)
    op.execute("""
        CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE check_violation USING MESSAGE = 'ledger_entries is append-only';
        END $$
    """)
    op.execute("""
        CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE ON ledger_entries
        FOR EACH ROW EXECUTE FUNCTION refuse_ledger_change()
    """)
    op.execute("""
        CREATE FUNCTION append_daily_totals() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO daily_totals (company_id, account, date, net_debit)
            SELECT company_id, account, date, sum(debit - credit) FROM inserted_entries GROUP BY 1, 2, 3;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER ledger_entries_totalled AFTER INSERT ON ledger_entries
        REFERENCING NEW TABLE AS inserted_entries FOR EACH STATEMENT EXECUTE FUNCTION append_daily_totals()
    """)
