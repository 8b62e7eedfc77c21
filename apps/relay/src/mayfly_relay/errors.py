"""The relay's refusals and their HTTP form."""

from enum import StrEnum
from typing import Any

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema
from starlette.exceptions import HTTPException

from mayfly_relay.schemas import DeviceId, Schema


class ErrorCode(StrEnum):
    OWN_CODE = "own_code"
    ALREADY_PAIRED = "already_paired"
    UNAUTHENTICATED = "unauthenticated"
    NONCE_EXPIRED = "nonce_expired"
    NOT_PAIRED = "not_paired"
    NOT_FOUND = "not_found"
    CODE_NOT_FOUND = "code_not_found"
    MEDIA_NOT_FOUND = "media_not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    REQUEST_TIMEOUT = "request_timeout"
    CODE_ALREADY_USED = "code_already_used"
    CODE_NOT_CLAIMED = "code_not_claimed"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    MEDIA_QUOTA_EXCEEDED = "media_quota_exceeded"
    INVALID_REQUEST = "invalid_request"
    RATE_LIMITED = "rate_limited"
    TOO_MANY_CODES = "too_many_codes"
    INTERNAL_ERROR = "internal_error"
    UNAVAILABLE = "unavailable"
    STORAGE_FULL = "storage_full"


HTTP_STATUS = {
    ErrorCode.OWN_CODE: 400,
    ErrorCode.ALREADY_PAIRED: 400,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.NONCE_EXPIRED: 401,
    ErrorCode.NOT_PAIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.CODE_NOT_FOUND: 404,
    ErrorCode.MEDIA_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.REQUEST_TIMEOUT: 408,
    ErrorCode.CODE_ALREADY_USED: 409,
    ErrorCode.CODE_NOT_CLAIMED: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.MEDIA_QUOTA_EXCEEDED: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.TOO_MANY_CODES: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.UNAVAILABLE: 503,
    ErrorCode.STORAGE_FULL: 507,
}
# What any route that reads a body can answer.
BODY_ERRORS = (ErrorCode.REQUEST_TIMEOUT, ErrorCode.PAYLOAD_TOO_LARGE)


class ErrorBody(Schema):
    code: ErrorCode
    message: str
    device_id: DeviceId | SkipJsonSchema[None] = Field(
        default_factory=lambda: None,
        description="The peer's device ID. Present only with `already_paired`.",
    )


class RelayError(HTTPException):
    """A refusal with a stable code. `message` is sent to the caller and never logged."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        retry_after_seconds: int | None = None,
        device_id: str | None = None,
    ) -> None:
        headers = None if retry_after_seconds is None else {"Retry-After": str(retry_after_seconds)}
        super().__init__(HTTP_STATUS[code], message, headers)
        self.body = ErrorBody(code=code, message=message, device_id=device_id)


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI responses for `codes` and for the errors that any route can return."""
    codes_by_status: dict[int, list[str]] = {}
    for code in (*codes, ErrorCode.INVALID_REQUEST, ErrorCode.RATE_LIMITED, ErrorCode.UNAVAILABLE):
        codes_by_status.setdefault(HTTP_STATUS[code], []).append(f"`{code}`")
    return {
        status: {"model": ErrorBody, "description": ", ".join(names)}
        for status, names in sorted(codes_by_status.items())
    }


def describe_authenticated_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    return describe_errors(ErrorCode.UNAUTHENTICATED, ErrorCode.NONCE_EXPIRED, *codes)
