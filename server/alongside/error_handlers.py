from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError, OperationalError
from starlette.exceptions import HTTPException

from alongside.errors import ApplicationError, ErrorCode
from alongside.schemas import ErrorResponse

logger = structlog.get_logger()

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.INVALID_SESSION,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}


def build_error_response(
    status: int, code: ErrorCode, detail: str, retry_after_seconds: int | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, detail=detail, retry_after_seconds=retry_after_seconds)
    headers = {"Retry-After": str(retry_after_seconds)} if retry_after_seconds else None
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), status, headers)


def is_transient_error(error: DBAPIError) -> bool:
    """OperationalError includes a server that is starting or full, and a deadlock."""
    return error.connection_invalidated or isinstance(error, OperationalError)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApplicationError)
    async def handle_application_error(request: Request, error: ApplicationError) -> JSONResponse:
        return build_error_response(
            error.status, error.code, error.detail, error.retry_after_seconds
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        detail = f"{'.'.join(map(str, first_error['loc']))}: {first_error['msg']}"
        return build_error_response(
            HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.INVALID_REQUEST, detail
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OSError)
    @app.exception_handler(DBAPIError)
    async def handle_storage_error(request: Request, error: Exception) -> JSONResponse:
        if isinstance(error, DBAPIError) and not is_transient_error(error):
            raise error
        logger.error("storage_unavailable", exc_info=error)
        detail = f"database or disk access raised {type(error).__name__}"
        return build_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, detail
        )
