"""The operator's `triveni` command."""

from pathlib import Path

import click
import pyrage

from triveni.backups.archive import RestoreError, restore_archive
from triveni.backups.service import create_backup
from triveni.core.schema_migration import migrate_database
from triveni.core.settings import Settings
from triveni.gateways.file_storage import UrlFileStorage
from triveni.gateways.production import build_gateways
from triveni.runtime.resources import Runtime

database_url_option = click.option("--database-url", envvar="DATABASE_URL", show_envvar=True, required=True)


@click.group()
def main() -> None:
    """Operate a Triveni server."""


@main.command("migrate")
@database_url_option
def run_migrations(database_url: str) -> None:
    """Bring the database's schema up to date."""
    migrate_database(database_url)


@main.command("generate-backup-key")
@click.argument("key_file", type=click.Path(path_type=Path))
def generate_backup_key(key_file: Path) -> None:
    """Write a private key to KEY_FILE and print the BACKUP_PUBLIC_KEY that goes with it."""
    if key_file.exists():
        raise click.ClickException(f"key_file={key_file} exists; backups made with it would become unreadable")
    identity = pyrage.x25519.Identity.generate()
    key_file.touch(mode=0o600)
    key_file.write_text(f"{identity}\n")
    click.echo(identity.to_public())


@main.command("backup")
def run_backup() -> None:
    """Make a backup now and print its URL."""
    settings = Settings()
    runtime = Runtime(settings, build_gateways(settings))
    with runtime.begin_transaction() as context:
        click.echo(create_backup(context, runtime.gateways.file_storage))


@main.command("restore")
@click.argument("archive_url")
@click.argument("key_file", type=click.Path(exists=True, path_type=Path))
@database_url_option
@click.option("--file-storage-url", envvar="FILE_STORAGE_URL", show_envvar=True, required=True)
def restore_backup(archive_url: str, key_file: Path, database_url: str, file_storage_url: str) -> None:
    """Restore ARCHIVE_URL into an empty database and the file storage."""
    try:
        restore_archive(database_url, UrlFileStorage(file_storage_url), archive_url, key_file.read_text().strip())
    except RestoreError as error:
        raise click.ClickException(str(error)) from None
