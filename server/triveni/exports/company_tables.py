"""Decides from the metadata what a company's export holds, so that a new table is included without an edit here."""

from typing import Any

from sqlalchemy import (
    Boolean,
    Column,
    ColumnElement,
    Date,
    DateTime,
    Float,
    Integer,
    Numeric,
    Select,
    Table,
    Text,
    cast,
    select,
)

from triveni.companies.context import CompanyContext
from triveni.companies.models import Membership
from triveni.core.database import Base
from triveni.datasets.fields import convert_to_local_time

# Each maps a name to the reason why it is left out.
OMITTED_TABLES = {
    "applied_mutations": "the phones' sync state",
    "backups": "belongs to the operator",
    "daily_totals": "derived from ledger_entries",
    "device_reminders": "the phones' state",
    "device_sessions": "credentials",
    "exports": "temporary",
    "import_batches": "temporary",
    "otp_challenges": "credentials",
    "outbox_jobs": "temporary",
    "push_devices": "credentials",
    "unimported_rows": "temporary",
    "workspaces": "shared with other companies",
}
OMITTED_COLUMNS = {
    "companies.logo_png": "exported as a file",
    "imports.workbook": "temporary",
    "invitations.code_hash": "credential",
    "lead_deliveries.payload_hash": "derived from payload",
    "lead_sources.encrypted_app_secret": "credential",
    "lead_sources.encrypted_page_token": "credential",
    "lead_sources.url_token": "credential",
}
# An account belongs to its user, so a new column of `users` is left out unless it is listed here.
EXPORTED_USER_COLUMNS = ("id", "name", "email", "phone")


def list_exported_tables() -> list[Table]:
    return [table for name, table in sorted(Base.metadata.tables.items()) if name not in OMITTED_TABLES]


def list_exported_columns(table: Table) -> list[Column[Any]]:
    """`company_id` and generated columns, such as search and sort keys, add no information and are left out."""
    if table.name == "users":
        return [table.c[name] for name in EXPORTED_USER_COLUMNS]
    return [
        column
        for column in table.c
        if column.name != "company_id"
        and column.computed is None
        and f"{table.name}.{column.name}" not in OMITTED_COLUMNS
    ]


def match_company_rows(context: CompanyContext, table: Table) -> ColumnElement[bool]:
    if table.name == "companies":
        return table.c.id == context.company_id
    if table.name == "users":
        return table.c.id.in_(select(Membership.user_id).filter_by(company_id=context.company_id))
    if "company_id" not in table.c:
        raise LookupError(f"table={table.name} has no company_id and is not in OMITTED_TABLES")
    return table.c.company_id == context.company_id


def build_cell_value(context: CompanyContext, column: Column[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return convert_to_local_time(context, column)
    return column if isinstance(column.type, Boolean | Date | Float | Integer | Numeric) else cast(column, Text)


def select_table_rows(context: CompanyContext, table: Table) -> Select[Any]:
    values = [build_cell_value(context, column).label(column.name) for column in list_exported_columns(table)]
    return select(*values).where(match_company_rows(context, table))
