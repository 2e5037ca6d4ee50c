"""Queues sign-in emails within the per-address limits. It never reads the users table."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.auth.accounts import lock_sign_in_identifier
from alongside.clock import get_current_time
from alongside.commit_effects import queue_job
from alongside.context import AppContext
from alongside.errors import ErrorCode, RateLimitError
from alongside.models.job import JobKind
from alongside.models.sign_in import SignInEmail

MAX_EMAIL_COUNTS_BY_WINDOW = {timedelta(hours=1): 5, timedelta(days=1): 20}
LONGEST_WINDOW = max(MAX_EMAIL_COUNTS_BY_WINDOW)


def compute_retry_delay(request_times: Sequence[datetime], now: datetime) -> timedelta:
    """Return the time until every window admits an email. `request_times` is newest first."""
    delays = [
        request_times[max_count - 1] + window - now
        for window, max_count in MAX_EMAIL_COUNTS_BY_WINDOW.items()
        if len(request_times) >= max_count
    ]
    return max([timedelta(0), *delays])


async def queue_sign_in_email(session: AsyncSession, email: str) -> None:
    await lock_sign_in_identifier(session, email)
    now = get_current_time()
    request_times = await session.scalars(
        select(SignInEmail.created_at)
        .where(SignInEmail.email == email)
        .order_by(SignInEmail.created_at.desc())
    )
    if retry_delay := compute_retry_delay(request_times.all(), now):
        raise RateLimitError(
            ErrorCode.SIGN_IN_EMAIL_RATE_LIMITED,
            "email reached its hourly or daily limit of sign-in emails",
            retry_after_seconds=math.ceil(retry_delay.total_seconds()),
        )

    await session.execute(
        update(SignInEmail)
        .where(SignInEmail.email == email, SignInEmail.invalidated_at.is_(None))
        .values(invalidated_at=now)
    )
    sign_in_email = SignInEmail(email=email)
    session.add(sign_in_email)
    await session.flush()
    queue_job(session, JobKind.SEND_SIGN_IN_EMAIL, sign_in_email.id)


async def delete_old_sign_in_emails(context: AppContext) -> None:
    """Delete the rows that no longer count toward a limit."""
    async with context.open_transaction() as session:
        await session.execute(
            delete(SignInEmail).where(SignInEmail.created_at <= get_current_time() - LONGEST_WINDOW)
        )
