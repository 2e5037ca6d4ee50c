import asyncio
import math
from concurrent.futures import ThreadPoolExecutor
from typing import Any
from uuid import UUID

from limits import RateLimitItemPerHour
from redis import RedisError
from slowapi import Limiter

from alongside.clock import get_current_time
from alongside.errors import ErrorCode, RateLimitError, UnavailableError
from alongside.settings import Settings

ATTEMPT_LIMIT = RateLimitItemPerHour(10)
REDIS_TIMEOUT_SECONDS = 0.5
THREAD_COUNT = 20


class RedisInviteRateLimiter:
    """Counts each user's invite code attempts across all API processes."""

    def __init__(self, settings: Settings) -> None:
        storage_options: dict[str, Any] = {
            "key_prefix": f"{settings.redis_key_prefix}:invite_attempts",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        }
        self._limiter = Limiter(
            # Only slowapi's route decorator calls `key_func`, and it would block the event loop.
            key_func=str,
            strategy="moving-window",
            storage_uri=settings.redis_url,
            storage_options=storage_options,
        ).limiter
        # Not the default executor, which an unresponsive Redis would exhaust for other requests.
        self._executor = ThreadPoolExecutor(THREAD_COUNT)

    async def count_attempt(self, user_id: UUID) -> None:
        """Raise RateLimitError beyond ATTEMPT_LIMIT, and UnavailableError if Redis fails."""
        try:
            await asyncio.wrap_future(self._executor.submit(self._store_attempt, str(user_id)))
        except RedisError as error:
            raise UnavailableError(
                ErrorCode.SERVICE_UNAVAILABLE, f"rate limit storage raised {type(error).__name__}"
            ) from error

    def _store_attempt(self, key: str) -> None:
        if self._limiter.hit(ATTEMPT_LIMIT, key):
            return
        reset_time = self._limiter.get_window_stats(ATTEMPT_LIMIT, key).reset_time
        raise RateLimitError(
            ErrorCode.INVITE_CODE_RATE_LIMITED,
            f"invite code attempts exceed ATTEMPT_LIMIT={ATTEMPT_LIMIT}",
            retry_after_seconds=max(1, math.ceil(reset_time - get_current_time().timestamp())),
        )
