from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from alongside.limits import MAX_UPLOAD_BYTES

# The largest JSON body, a selection of 2,000 membership ids, is about 80 kB.
MAX_BODY_BYTES = 256_000
UPLOAD_PATH = "/media"


def check_body_size(byte_count: int, max_byte_count: int) -> None:
    if byte_count > max_byte_count:
        # FastAPI turns any other exception that is raised while it reads a body into a 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            f"byte_count={byte_count} exceeds max_byte_count={max_byte_count}",
        )


class BodyLimitMiddleware:
    """Limits request bodies. Starlette's own middleware answers in plain text, without a `code`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_byte_count = MAX_BODY_BYTES + (MAX_UPLOAD_BYTES if scope["path"] == UPLOAD_PATH else 0)
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(declared_byte_count, max_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(received_byte_count, max_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)
