"""Writes all of a company's data as a zip of `tables/`, `logs/`, `files/<attachment id>/<name>` and the logo."""

import re
import shutil
import tempfile
from contextlib import suppress
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy import Table, select
from sqlalchemy.orm import Session

from triveni.attachments.models import Attachment
from triveni.companies.context import CompanyContext
from triveni.companies.models import Company
from triveni.core.engine import create_database_engine
from triveni.exports.company_tables import list_exported_tables, select_table_rows
from triveni.exports.csv_file import write_csv
from triveni.exports.workbook import write_workbook
from triveni.gateways.protocols import FileStorage

FETCH_BATCH_SIZE = 2000
# These hold most of a company's rows, and CSV is many times faster to write than xlsx.
LOG_TABLE_NAMES = {"activities", "conversations", "ledger_entries", "messages", "notifications"}
# What a file name cannot hold on Windows. The upload has already removed directories and control characters.
UNSAFE_NAME_PATTERN = re.compile(r'[:*?"<>|]')


def add_table(archive: ZipFile, context: CompanyContext, snapshot: Session, table: Table) -> int:
    rows = snapshot.execute(select_table_rows(context, table).execution_options(yield_per=FETCH_BATCH_SIZE))
    # A workbook is itself a zip, whose headers need a seekable file.
    with tempfile.NamedTemporaryFile() as table_file:
        if table.name in LOG_TABLE_NAMES:
            row_count = write_csv(table_file, list(rows.keys()), rows)
            archive.write(table_file.name, f"logs/{table.name}.csv", ZIP_DEFLATED)
        else:
            row_count = write_workbook(table_file, list(rows.keys()), rows)
            table_file.flush()
            archive.write(table_file.name, f"tables/{table.name}.xlsx")
    return row_count


def add_files(archive: ZipFile, context: CompanyContext, snapshot: Session, storage: FileStorage) -> None:
    if logo := snapshot.scalar(select(Company.logo_png).filter_by(id=context.company_id)):
        archive.writestr("logo.png", logo)
    attachments = select(Attachment).filter_by(company_id=context.company_id)
    for attachment in snapshot.scalars(attachments.execution_options(yield_per=FETCH_BATCH_SIZE)):
        path = f"files/{attachment.id}/{UNSAFE_NAME_PATTERN.sub('_', attachment.file_name)}"
        # A deleted file can be purged while the export runs.
        with (
            suppress(FileNotFoundError),
            storage.open_file(attachment.storage_key, "rb") as source,
            archive.open(path, "w") as target,
        ):
            shutil.copyfileobj(source, target)


def write_company_archive(context: CompanyContext, storage: FileStorage, file: IO[bytes]) -> int:
    """Return the row count. Every table is read from one snapshot, so that invoices, payments and the ledger agree."""
    settings = context.settings
    engine = create_database_engine(
        settings.database_url, statement_timeout_seconds=settings.job_statement_timeout_seconds
    )
    try:
        with (
            Session(engine.execution_options(isolation_level="REPEATABLE READ")) as snapshot,
            ZipFile(file, "w") as archive,
        ):
            add_files(archive, context, snapshot, storage)
            return sum(add_table(archive, context, snapshot, table) for table in list_exported_tables())
    finally:
        engine.dispose()
