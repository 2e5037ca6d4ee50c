import time
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from alongside.error_handlers import build_error_response
from alongside.errors import ErrorCode

logger = structlog.get_logger()


class RequestLoggingMiddleware:
    """Gives each request an id and logs its operation id, since a URL can hold a name."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        # Stays bound until the request's task ends, so that uvicorn's exception log has it too.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            if status is None:
                response = build_error_response(
                    HTTPStatus.INTERNAL_SERVER_ERROR,
                    ErrorCode.SERVICE_UNAVAILABLE,
                    f"request_id={request_id} raised an unhandled exception",
                )
                await response(scope, receive, send_with_request_id)
            raise
        finally:
            logger.info(
                "request_finished",
                method=scope["method"],
                operation_id=getattr(scope.get("route"), "name", None),
                status=status,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
