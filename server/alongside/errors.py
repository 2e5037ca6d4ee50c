from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    """Stable identifiers that the app maps to user text."""

    INVALID_REQUEST = auto()
    INVALID_SESSION = auto()
    NOT_FOUND = auto()
    ID_CONFLICT = auto()
    REQUEST_TOO_LARGE = auto()
    SERVICE_UNAVAILABLE = auto()

    SIGN_IN_EMAIL_RATE_LIMITED = auto()
    SIGN_IN_CODE_INCORRECT = auto()
    SIGN_IN_CODE_LOCKED = auto()
    SIGN_IN_EXPIRED = auto()
    ID_TOKEN_INVALID = auto()

    MEMBERSHIP_NOT_ACTIVE = auto()
    GOER_ROLE_REQUIRED = auto()
    SENDER_ROLE_REQUIRED = auto()
    TEAM_ALREADY_EXISTS = auto()

    NO_PUBLISHED_STORY = auto()
    INVITE_CODE_NOT_ACTIVE = auto()
    INVITE_CODE_RATE_LIMITED = auto()
    DISPLAY_NAME_REQUIRED = auto()

    STORY_NOT_FOUND = auto()
    STORY_INCOMPLETE = auto()
    STARTER_SET_FULL = auto()
    STARTER_SET_AT_MINIMUM = auto()
    STARTER_ORDER_STALE = auto()

    STRETCH_NOT_FOUND = auto()
    STRETCH_ALREADY_ACTIVE = auto()

    MEDIA_NOT_FOUND = auto()
    MEDIA_UNSUPPORTED = auto()
    PHOTO_TOO_LARGE = auto()
    VIDEO_TOO_LONG = auto()
    STORAGE_LIMIT_REACHED = auto()


class ApplicationError(Exception):
    """An expected failure. `detail` is for developers and holds no user text or secret."""

    status: HTTPStatus

    def __init__(
        self, code: ErrorCode, detail: str, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.retry_after_seconds = retry_after_seconds


class UnauthorizedError(ApplicationError):
    """Reserved for an invalid session token, because the app signs out on this status."""

    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApplicationError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApplicationError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(ApplicationError):
    status = HTTPStatus.CONFLICT


class InvalidInputError(ApplicationError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApplicationError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ApplicationError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
