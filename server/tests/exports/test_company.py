import csv
import io
import re
from zipfile import ZipFile

import pytest
from sqlalchemy import LargeBinary, func, select

from tests.exports.builders import download_export, read_rows
from tests.imports.builders import build_xlsx, import_file
from tests.support.datasets import create_records_of_every_type
from tests.support.member import read_json
from tests.support.records import create_customer, upload_attachment
from triveni.core.database import Base
from triveni.exports.company_archive import LOG_TABLE_NAMES
from triveni.exports.company_tables import OMITTED_COLUMNS, OMITTED_TABLES, list_exported_columns, list_exported_tables

SECRET_NAME_PATTERN = re.compile(r"token|secret|password|hash|encrypted|api_key")


def download_archive(admin):
    return ZipFile(io.BytesIO(download_export(admin, "company")))


def read_table(archive, table_name):
    if table_name in LOG_TABLE_NAMES:
        return list(csv.DictReader(io.StringIO(archive.read(f"logs/{table_name}.csv").decode("utf-8-sig"))))
    return read_rows(archive.read(f"tables/{table_name}.xlsx"))


def test_every_table_is_scoped_to_a_company_or_explicitly_omitted():
    assert [table.name for table in list_exported_tables() if "company_id" not in table.c] == ["companies", "users"]


def test_only_derived_and_temporary_company_tables_are_omitted():
    assert [name for name in OMITTED_TABLES if "company_id" in Base.metadata.tables[name].c] == [
        "daily_totals",
        "exports",
        "import_batches",
        "unimported_rows",
    ]


def test_omitted_columns_exist():
    assert OMITTED_COLUMNS.keys() <= {str(column) for table in Base.metadata.tables.values() for column in table.c}


def test_no_exported_column_is_binary_or_named_like_a_secret():
    columns = [column for table in list_exported_tables() for column in list_exported_columns(table)]

    assert [
        str(column)
        for column in columns
        if SECRET_NAME_PATTERN.search(column.name) or isinstance(column.type, LargeBinary)
    ] == []


def test_archive_has_every_row_of_the_company_and_no_other(server, admin):
    create_records_of_every_type(admin)
    create_records_of_every_type(server.create_company())
    server.run_outbox_jobs()

    archive = download_archive(admin)

    for table in list_exported_tables():
        if "company_id" in table.c:
            [(row_count,)] = server.execute_statement(
                select(func.count()).where(table.c.company_id == admin.company_id)
            )
            assert len(read_table(archive, table.name)) == row_count, table.name
    assert [row["id"] for row in read_table(archive, "companies")] == [admin.company_id]


def test_users_are_the_members_without_their_credentials(server, admin):
    server.create_company()

    assert read_table(download_archive(admin), "users") == [
        {"id": admin.user_id, "name": "Asha Kulkarni", "email": admin.email, "phone": None}
    ]


@pytest.mark.parametrize(("name", "expected_cell"), [("=1+1", "'=1+1"), ('आशा, "A"', 'आशा, "A"')])
def test_log_keeps_text_as_text(admin, name, expected_cell):
    create_customer(admin, name=name)

    assert expected_cell in [row["title"] for row in read_table(download_archive(admin), "activities")]


def test_attachments_are_included_under_a_safe_name(admin):
    attachment = read_json(upload_attachment(admin, "customer", create_customer(admin), file_name="a:b?.pdf"))

    assert download_archive(admin).read(f"files/{attachment['id']}/a_b_.pdf") == b"%PDF-1.7"


def test_import_is_listed_without_its_workbook(admin):
    rows = [["Name", "Phone"], ["Rohan Mehta", "9000000001"]]
    import_file(admin, "customers", build_xlsx(Current=rows, Former=rows))

    [row] = read_table(download_archive(admin), "imports")

    assert (row["sheet_name"], row["created_count"]) == ("Current", 1)
    assert "workbook" not in row


def test_tables_come_from_one_snapshot(admin, monkeypatch):
    def list_tables_after_a_write():
        create_customer(admin)
        return list_exported_tables()

    monkeypatch.setattr("triveni.exports.company_archive.list_exported_tables", list_tables_after_a_write)

    assert read_table(download_archive(admin), "customers") == []
