"""A backup is a tar of `database.dump` and `files/…`, encrypted with age."""

import io
import tarfile
import tempfile
from contextlib import suppress
from pathlib import Path

import fsspec
import pyrage
from sqlalchemy import inspect

from triveni.backups.postgres_tools import run_postgres_tool
from triveni.core.engine import create_database_engine
from triveni.exports.models import EXPORT_KEY_PREFIX
from triveni.gateways.protocols import FileStorage

DUMP_NAME = "database.dump"
FILES_PREFIX = "files/"


class RestoreError(Exception):
    pass


def add_stored_files(archive: tarfile.TarFile, storage: FileStorage) -> None:
    for key in storage.list_keys():
        if key.startswith(EXPORT_KEY_PREFIX):
            continue
        # A file can be purged while the backup runs.
        with suppress(FileNotFoundError):
            content = storage.read_file(key)
            member = tarfile.TarInfo(FILES_PREFIX + key)
            member.size = len(content)
            archive.addfile(member, io.BytesIO(content))


def write_archive(database_url: str, storage: FileStorage, archive_url: str, public_key: str) -> None:
    recipient = pyrage.x25519.Recipient.from_str(public_key)
    with tempfile.TemporaryDirectory() as work_directory, tempfile.TemporaryFile() as plain_file:
        dump_path = Path(work_directory, DUMP_NAME)
        # A file is stored before its row commits, so dumping first means that every dumped row has its file.
        run_postgres_tool("pg_dump", database_url, "--format=custom", f"--file={dump_path}")
        with tarfile.open(fileobj=plain_file, mode="w") as archive:
            archive.add(dump_path, DUMP_NAME)
            add_stored_files(archive, storage)
        plain_file.seek(0)
        with fsspec.open(archive_url, "wb") as encrypted_file:
            pyrage.encrypt_io(plain_file, encrypted_file, [recipient])


def require_empty_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    table_count = len(inspect(engine).get_table_names())
    engine.dispose()
    if table_count:
        raise RestoreError(f"DATABASE_URL must name an empty database, but it has table_count={table_count}")


def restore_archive(database_url: str, storage: FileStorage, archive_url: str, private_key: str) -> None:
    require_empty_database(database_url)
    with tempfile.TemporaryDirectory() as work_directory, tempfile.TemporaryFile() as plain_file:
        try:
            with fsspec.open(archive_url, "rb") as encrypted_file:
                pyrage.decrypt_io(encrypted_file, plain_file, [pyrage.x25519.Identity.from_str(private_key)])
        except (pyrage.DecryptError, pyrage.IdentityError, OSError) as error:
            raise RestoreError(f"archive cannot be read with this key: {error}") from None
        plain_file.seek(0)
        with tarfile.open(fileobj=plain_file) as archive:
            archive.extractall(work_directory, filter="data")
        files_directory = Path(work_directory, FILES_PREFIX)
        for path in filter(Path.is_file, files_directory.rglob("*")):
            storage.write_file(path.relative_to(files_directory).as_posix(), path.read_bytes())
        run_postgres_tool("pg_restore", database_url, "--single-transaction", str(Path(work_directory, DUMP_NAME)))
