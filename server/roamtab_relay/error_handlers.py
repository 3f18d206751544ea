"""Turns each exception that leaves a route into an `ErrorResponse`."""

import re

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from roamtab_relay.errors import ApiError, ErrorCode, ErrorResponse
from roamtab_relay.failures import BACKEND_ERRORS, is_outage, log_failure
from roamtab_relay.schemas import MESSAGES_BY_PATTERN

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
    if field_name == "body":
        cause = "It should be a JSON object, sent with Content-Type: application/json"
    elif first["type"] == "string_pattern_mismatch":
        cause = MESSAGES_BY_PATTERN[first["ctx"]["pattern"]]
    else:
        cause = re.sub("^(String|Input) ", "It ", first["msg"].removeprefix("Value error, "))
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
        message = "The server has no such address." if code == ErrorCode.NOT_FOUND else None
        return create_error_response(ApiError(code, message, headers=dict(error.headers or {})))

    async def handle_failure(_: Request, error: Exception) -> JSONResponse:
        log_failure("request", error)
        code = ErrorCode.SERVICE_UNAVAILABLE if is_outage(error) else ErrorCode.INTERNAL_ERROR
        return create_error_response(ApiError(code))

    # Starlette raises an error again after the handler of `Exception`, but not after the others.
    for error_type in (*BACKEND_ERRORS, Exception):
        app.add_exception_handler(error_type, handle_failure)
