"""Reads xlsx and xls files within fixed limits of memory and time."""

import io
import subprocess
import sys
import threading
import zipfile

from pydantic_core import from_json

from triveni.core.errors import FieldErrorCode
from triveni.imports.files import workbook_process
from triveni.imports.files.limits import MAX_UNCOMPRESSED_BYTES, PARSER_TIMEOUT_SECONDS
from triveni.imports.files.sheets import Sheet, build_file_error, build_row, clean_cell
from triveni.imports.files.workbook_process import ExitCode

ZIP_SIGNATURE = b"PK\x03\x04"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"

# Bounds the memory of one API process's parsers.
parser_semaphore = threading.BoundedSemaphore(2)


def is_workbook(content: bytes) -> bool:
    return content.startswith((ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE))


def check_uncompressed_size(content: bytes) -> None:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            byte_count = sum(member.file_size for member in archive.infolist())
    except (zipfile.BadZipFile, NotImplementedError, ValueError):
        raise build_file_error(FieldErrorCode.SHEET_INVALID, "file is a damaged zip archive") from None
    if byte_count > MAX_UNCOMPRESSED_BYTES:
        raise build_file_error(
            FieldErrorCode.SHEET_TOO_LARGE, f"file expands to {byte_count} bytes; max_bytes={MAX_UNCOMPRESSED_BYTES}"
        )


def run_parser(content: bytes) -> bytes:
    command = [sys.executable, "-X", "utf8", "-m", workbook_process.__name__]
    try:
        with parser_semaphore:
            process = subprocess.run(command, input=content, capture_output=True, timeout=PARSER_TIMEOUT_SECONDS)
    except subprocess.TimeoutExpired:
        raise build_file_error(
            FieldErrorCode.SHEET_TOO_LARGE, f"file was not parsed within timeout={PARSER_TIMEOUT_SECONDS} s"
        ) from None
    # A failed allocation ends the parser with a signal, which gives a negative code.
    if process.returncode == ExitCode.TOO_LARGE or process.returncode < 0:
        raise build_file_error(FieldErrorCode.SHEET_TOO_LARGE, "file exceeds the parser's memory or cell limit")
    if process.returncode == ExitCode.ENCRYPTED:
        raise build_file_error(FieldErrorCode.SHEET_ENCRYPTED, "file is protected by a password")
    if process.returncode:
        raise build_file_error(FieldErrorCode.SHEET_INVALID, f"the parser ended with exit_code={process.returncode}")
    return process.stdout


def read_workbook(content: bytes) -> list[Sheet]:
    """Return the visible sheets."""
    if content.startswith(ZIP_SIGNATURE):
        check_uncompressed_size(content)
    sheets = []
    for line in io.BytesIO(run_parser(content)):
        entry = from_json(line)
        if isinstance(entry, str):
            sheets.append(Sheet(clean_cell(entry), []))
        elif any((row := build_row(*entry)).cells):
            sheets[-1].rows.append(row)
    return sheets
