import pytest
from click.testing import CliRunner
from sqlalchemy import delete, select

from dev.services import create_database, drop_database
from tests.support.member import read_json
from tests.support.records import issue_invoice, post_payment, upload_attachment
from triveni.backups.jobs import create_nightly_backup
from triveni.backups.models import Backup
from triveni.cli import main
from triveni.core.database import Base
from triveni.core.engine import create_database_engine


def run_command(*arguments):
    return CliRunner().invoke(main, [str(argument) for argument in arguments], catch_exceptions=False)


def read_all_rows(database_url):
    engine = create_database_engine(database_url)
    tables = [table for table in Base.metadata.tables.values() if table.name != "backups"]
    with engine.connect() as connection:
        rows_by_table = {
            table.name: connection.execute(select(table).order_by(*table.primary_key)).all() for table in tables
        }
    engine.dispose()
    return rows_by_table


def list_archives(tmp_path):
    return sorted((tmp_path / "backups").iterdir())


def restore_latest(tmp_path, database_url, key_name="key"):
    options = [f"--database-url={database_url}", f"--file-storage-url={tmp_path / 'restored'}"]
    return run_command("restore", list_archives(tmp_path)[-1], tmp_path / key_name, *options)


@pytest.fixture(autouse=True)
def backup_settings(server, tmp_path):
    public_key = run_command("generate-backup-key", tmp_path / "key").output.strip()
    server.override_settings(
        backup_url=str(tmp_path / "backups"), backup_public_key=public_key, backup_retention_days=1
    )
    server.execute_statement(delete(Backup).returning(Backup.id))


@pytest.fixture
def empty_database_url(settings):
    database_url = settings.database_url.replace("triveni_test_", "triveni_test_restored_")
    create_database(database_url)
    yield database_url
    drop_database(database_url)


def test_restored_database_has_the_same_rows(server, settings, admin, tmp_path, empty_database_url):
    post_payment(admin, issue_invoice(admin), "500")
    create_nightly_backup(server.runtime)

    restore_latest(tmp_path, empty_database_url)

    assert read_all_rows(empty_database_url) == read_all_rows(settings.database_url)


def test_restore_brings_back_the_files(server, admin, tmp_path, empty_database_url):
    attachment = read_json(upload_attachment(admin, "invoice", issue_invoice(admin), content=b"signed copy"))
    create_nightly_backup(server.runtime)

    restore_latest(tmp_path, empty_database_url)

    assert (tmp_path / "restored" / admin.company_id / "attachments" / attachment["id"]).read_bytes() == b"signed copy"


def test_another_key_cannot_read_the_archive(server, tmp_path, empty_database_url):
    create_nightly_backup(server.runtime)
    run_command("generate-backup-key", tmp_path / "other_key")

    assert "cannot be read with this key" in restore_latest(tmp_path, empty_database_url, "other_key").output


def test_restore_refuses_a_database_with_tables(server, settings, tmp_path):
    create_nightly_backup(server.runtime)

    assert "must name an empty database" in restore_latest(tmp_path, settings.database_url).output


def test_one_backup_is_made_per_night(server, tmp_path):
    for time in ["15T10:00", "15T23:00", "16T01:59", "16T02:00", "16T03:00"]:
        server.clock.set_time(f"2026-06-{time}+05:30")
        create_nightly_backup(server.runtime)

    assert [path.name for path in list_archives(tmp_path)] == [
        "triveni-20260615T043000Z.tar.age",
        "triveni-20260615T203000Z.tar.age",
    ]


def test_backup_past_its_retention_is_deleted(server, tmp_path):
    create_nightly_backup(server.runtime)
    server.clock.advance_time(days=2)

    create_nightly_backup(server.runtime)

    assert [path.name for path in list_archives(tmp_path)] == ["triveni-20260617T043000Z.tar.age"]


def test_admin_sees_the_time_of_the_last_backup(server, admin):
    create_nightly_backup(server.runtime)

    assert admin.get_json("backup-status") == {"lastBackupAt": "2026-06-15T04:30:00Z"}
