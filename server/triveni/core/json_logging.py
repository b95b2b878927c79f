"""One JSON object per line. No line holds a URL, a header, a body or an exception's message, which can quote data."""

import datetime as dt
import json
import logging
import traceback
from contextvars import ContextVar
from typing import Any

request_id_variable: ContextVar[str | None] = ContextVar("request_id", default=None)

# At INFO these log full URLs, which can hold tokens and search text.
URL_LOGGER_NAMES = ["uvicorn", "uvicorn.error", "uvicorn.access", "httpx2"]


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, Any] = {
            "time": dt.datetime.fromtimestamp(record.created, dt.UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "requestId": request_id_variable.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and (error := record.exc_info[1]):
            frames = traceback.extract_tb(error.__traceback__)
            entry["exception"] = type(error).__name__
            entry["cause"] = type(error.__cause__).__name__ if error.__cause__ else None
            entry["stack"] = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames]
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    for name in URL_LOGGER_NAMES:
        library_logger = logging.getLogger(name)
        library_logger.handlers.clear()
        library_logger.propagate = True
        library_logger.setLevel(logging.WARNING)
