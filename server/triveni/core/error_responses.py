"""Converts every failure to the API's error body."""

import logging
from collections.abc import Sequence

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from triveni.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidInputError
from triveni.core.schemas import Schema

MAX_REPORTED_FIELD_COUNT = 50

FIELD_CODE_BY_PYDANTIC_TYPE = {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "decimal_parsing": FieldErrorCode.AMOUNT_INVALID,
    "decimal_max_places": FieldErrorCode.AMOUNT_INVALID,
    "date_from_datetime_parsing": FieldErrorCode.DATE_INVALID,
} | {code.value: code for code in FieldErrorCode}

CODE_BY_HTTP_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.BODY_TOO_LARGE}


class ErrorBody(Schema):
    code: ErrorCode
    message: str
    fields: dict[str, FieldErrorCode] | None = None


def convert_validation_errors(errors: Sequence[ErrorDetails], path_start_index: int) -> InvalidInputError:
    """`path_start_index` is the number of leading location parts, such as `body`, that are not field names."""
    fields: dict[str, FieldErrorCode] = {}
    messages = []
    for error in errors[:MAX_REPORTED_FIELD_COUNT]:
        location = error["loc"][path_start_index:] or error["loc"][-1:]
        path = ".".join(str(part) for part in location)
        fields[path] = FIELD_CODE_BY_PYDANTIC_TYPE.get(error["type"], FieldErrorCode.INVALID)
        messages.append(f"{path}: {error['msg']}")
    return InvalidInputError(fields, "; ".join(messages))


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorBody.model_validate(error).model_dump(mode="json", exclude_none=True)
    return JSONResponse(body, error.status, error.headers)


def register_error_handlers(api: FastAPI) -> None:
    @api.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @api.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_errors(error.errors(), path_start_index=1))

    @api.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_INPUT)
        response = build_error_response(ApiError(error.status_code, code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @api.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: OperationalError) -> JSONResponse:
        logging.getLogger(__name__).error("database operation failed", exc_info=error)
        return build_error_response(ApiError(503, ErrorCode.INTERNAL_ERROR, "the database is unavailable or timed out"))

    @api.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(ApiError(500, ErrorCode.INTERNAL_ERROR, "unexpected server error"))
