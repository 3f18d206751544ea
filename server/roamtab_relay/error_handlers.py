"""Turns each exception that leaves a route into an `ErrorResponse`."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from limits.errors import StorageError
from redis.exceptions import RedisError
from sqlalchemy.exc import DataError, IntegrityError, ProgrammingError
from starlette.exceptions import HTTPException

from roamtab_relay.database import DATABASE_ERRORS
from roamtab_relay.errors import ApiError, ErrorCode, ErrorResponse
from roamtab_relay.schemas import SINGLE_LINE_PATTERN

logger = structlog.get_logger(__name__)

CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    challenge = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else {}
    return JSONResponse(body.model_dump(), error.status_code, error.headers | challenge)


def describe_validation_error(error: RequestValidationError) -> str:
    """Names the first invalid field and the cause, and never repeats its value."""
    first = error.errors()[0]
    field_name = next(part for part in reversed(first["loc"]) if isinstance(part, str))
    cause = first["msg"].removeprefix("Value error, ")
    if first["type"] == "string_pattern_mismatch":
        is_line = first["ctx"]["pattern"] == SINGLE_LINE_PATTERN
        cause = "Line breaks and control characters are not allowed" if is_line else "Wrong format"
    return f"Check the {field_name}. {cause.rstrip('.')}."


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = describe_validation_error(error)
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(ApiError(code, headers=dict(error.headers or {})))

    async def handle_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("backend_unavailable", error_type=type(error).__name__)
        return create_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE))

    async def handle_defect(_: Request, error: Exception) -> JSONResponse:
        logger.error("request_failed", exc_info=error)
        return create_error_response(ApiError(ErrorCode.INTERNAL_ERROR))

    for outage_type in (*DATABASE_ERRORS, RedisError, StorageError):
        app.add_exception_handler(outage_type, handle_outage)
    # The most specific type wins, so these database errors are not reported as an outage.
    for defect_type in (DataError, IntegrityError, ProgrammingError, Exception):
        app.add_exception_handler(defect_type, handle_defect)
