"""The error body, and the handlers that convert exceptions to it."""

import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any, Literal

import kombu.exceptions
import limits.errors
import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.schema import ApiModel

logger = logging.getLogger(__name__)

ErrorCode = Literal[
    "account_deleted",
    "account_exists",
    "invalid_credentials",
    "invalid_records",
    "invalid_request",
    "invalid_reset_code",
    "invalid_token",
    "rate_limited",
    "service_unavailable",
    "stale_data_generation",
]

STATUS_BY_CODE: Mapping[ErrorCode, HTTPStatus] = {
    "account_deleted": HTTPStatus.UNAUTHORIZED,
    "account_exists": HTTPStatus.CONFLICT,
    "invalid_credentials": HTTPStatus.UNAUTHORIZED,
    "invalid_records": HTTPStatus.UNPROCESSABLE_ENTITY,
    "invalid_request": HTTPStatus.UNPROCESSABLE_ENTITY,
    "invalid_reset_code": HTTPStatus.BAD_REQUEST,
    "invalid_token": HTTPStatus.UNAUTHORIZED,
    "rate_limited": HTTPStatus.TOO_MANY_REQUESTS,
    "service_unavailable": HTTPStatus.SERVICE_UNAVAILABLE,
    "stale_data_generation": HTTPStatus.CONFLICT,
}

OUTAGE_ERRORS = (
    TimeoutError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    limits.errors.StorageError,
    kombu.exceptions.OperationalError,
)


class FieldError(ApiModel):
    index: int | None
    field: str | None
    reason: str


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    errors: list[FieldError]


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.headers = headers


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__("account_deleted", "The token's account was deleted.")


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "The email or the password is incorrect.")


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "The token is missing, malformed, revoked or expired.")


def create_error_response(
    error: ApiError, field_errors: Sequence[FieldError] = (), status_code: int | None = None
) -> JSONResponse:
    body = ErrorBody(code=error.code, message=str(error), errors=list(field_errors))
    return JSONResponse(body.model_dump(), status_code or STATUS_BY_CODE[error.code], error.headers)


def convert_validation_error(error: Mapping[str, Any]) -> FieldError:
    """Keep the location and type of a pydantic `error`. Its input can be a password."""
    if error["type"] == "json_invalid":
        return FieldError(index=None, field=None, reason=error["type"])
    index = None
    _, *path = error["loc"]
    if path and isinstance(path[0], int):
        # The path into a push is the record's index, its `recordType`, then the field.
        index = path[0]
        path = ["recordType"] if error["type"].startswith("union_tag") else path[2:]
    return FieldError(index=index, field=".".join(map(str, path)) or None, reason=error["type"])


def handle_validation_error(error: RequestValidationError) -> JSONResponse:
    field_errors = [convert_validation_error(detail) for detail in error.errors()]
    if any(field_error.index is None for field_error in field_errors):
        return create_error_response(
            ApiError("invalid_request", "The request failed validation."), field_errors
        )
    first_error_by_index: dict[int | None, FieldError] = {}
    for field_error in field_errors:
        first_error_by_index.setdefault(field_error.index, field_error)
    return create_error_response(
        ApiError("invalid_records", "Records failed validation; no record was stored."),
        list(first_error_by_index.values()),
    )


async def handle_exception(request: Request, error: Exception) -> JSONResponse:
    if isinstance(error, ApiError):
        return create_error_response(error)
    if isinstance(error, RequestValidationError):
        return handle_validation_error(error)
    if isinstance(error, HTTPException):
        api_error = ApiError("invalid_request", error.detail, error.headers)
        return create_error_response(api_error, status_code=error.status_code)
    logger.error("A backing service failed during %s", request.url.path, exc_info=error)
    return create_error_response(ApiError("service_unavailable", "PostgreSQL or Redis failed."))


def add_exception_handlers(api: FastAPI) -> None:
    for error_class in (ApiError, RequestValidationError, HTTPException, *OUTAGE_ERRORS):
        api.add_exception_handler(error_class, handle_exception)
