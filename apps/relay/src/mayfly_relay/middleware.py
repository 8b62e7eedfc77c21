"""What applies to every HTTP request: limits, error bodies, cache control and the access log."""

import asyncio
import logging
import time
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from mayfly_relay.database import DATABASE_ERRORS
from mayfly_relay.errors import ErrorCode, RelayError

logger = logging.getLogger(__name__)

MAX_JSON_BODY_BYTES = 64 * 1024
BODY_IDLE_TIMEOUT_SECONDS = 15
ROUTING_ERROR_CODES = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}


def build_error_response(error: RelayError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(exclude_none=True), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        if isinstance(error, RelayError):
            return build_error_response(error)
        code = ROUTING_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = build_error_response(RelayError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
        )
        return build_error_response(RelayError(ErrorCode.INVALID_REQUEST, message))


def limit_json_body(receive: Receive) -> Receive:
    size_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal size_bytes
        message = await receive()
        size_bytes += len(message.get("body", b""))
        if size_bytes > MAX_JSON_BODY_BYTES:
            raise RelayError(
                ErrorCode.PAYLOAD_TOO_LARGE,
                f"the body exceeds MAX_JSON_BODY_BYTES={MAX_JSON_BODY_BYTES}",
            )
        return message

    return receive_within_limit


def limit_idle_time(receive: Receive) -> Receive:
    async def receive_within_timeout() -> Message:
        try:
            async with asyncio.timeout(BODY_IDLE_TIMEOUT_SECONDS):
                return await receive()
        except TimeoutError:
            raise RelayError(
                ErrorCode.REQUEST_TIMEOUT,
                f"the body stalled for BODY_IDLE_TIMEOUT_SECONDS={BODY_IDLE_TIMEOUT_SECONDS}",
            ) from None

    return receive_within_timeout


def get_route_name(scope: Scope) -> str:
    """The log names the route, because the path holds codes and IDs."""
    return getattr(scope.get("endpoint"), "__name__", "unmatched")


class HttpMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        started_at = time.perf_counter()

        async def send_response(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers["Cache-Control"] = "no-store"
                if message["status"] == HTTPStatus.NO_CONTENT:
                    del headers["Content-Type"]
                duration_ms = (time.perf_counter() - started_at) * 1000
                logger.debug("%s %d %.1f ms", get_route_name(scope), message["status"], duration_ms)
            await send(message)

        receive = limit_idle_time(receive)
        # Uploads apply their own, larger limit.
        if not scope["path"].startswith("/media/"):
            receive = limit_json_body(receive)
        if error := await self._handle_request(scope, receive, send_response):
            await build_error_response(error)(scope, receive, send_response)

    async def _handle_request(
        self, scope: Scope, receive: Receive, send: Send
    ) -> RelayError | None:
        """Return the error to answer with, if the application did not answer."""
        try:
            await self._app(scope, receive, send)
        except RelayError as error:
            return error
        except ClientDisconnect:
            return RelayError(ErrorCode.INVALID_REQUEST, "the body is incomplete")
        except DATABASE_ERRORS:
            logger.warning("%s failed", get_route_name(scope), exc_info=True)
            return RelayError(
                ErrorCode.UNAVAILABLE, "the relay's storage is unavailable", retry_after_seconds=2
            )
        except Exception:
            logger.exception("%s failed", get_route_name(scope))
            return RelayError(ErrorCode.INTERNAL_ERROR, "the relay failed to handle the request")
        return None
