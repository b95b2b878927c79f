import re
from dataclasses import dataclass
from urllib.parse import unquote

from fastapi import UploadFile

from triveni.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidInputError

MAX_UPLOAD_BYTES = 15 * 1024 * 1024
MAX_FILE_NAME_LENGTH = 150


@dataclass(frozen=True)
class Upload:
    file_name: str
    content: bytes


def sanitize_file_name(file_name: str | None) -> str:
    """Remove any directory and control characters. A long name keeps its end, which has the extension."""
    # React Native percent-encodes the name of an uploaded file.
    base_name = re.split(r"[/\\]", unquote(file_name or ""))[-1]
    printable_name = "".join(character for character in base_name if character.isprintable())
    return printable_name[-MAX_FILE_NAME_LENGTH:].strip(" .") or "file"


def read_upload(file: UploadFile) -> Upload:
    content = file.file.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise ApiError(413, ErrorCode.BODY_TOO_LARGE, f"file exceeds max_bytes={MAX_UPLOAD_BYTES}")
    if not content:
        raise InvalidInputError({"file": FieldErrorCode.FILE_EMPTY}, "file has 0 bytes")
    return Upload(sanitize_file_name(file.filename), content)
