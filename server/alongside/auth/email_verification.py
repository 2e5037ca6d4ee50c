import hmac

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.auth.accounts import complete_sign_in, get_or_create_user, lock_sign_in_identifier
from alongside.auth.hashing import compute_keyed_hash, hash_sign_in_code
from alongside.auth.schemas import SignInResponse
from alongside.clock import get_current_time
from alongside.context import AppContext
from alongside.errors import ErrorCode, ForbiddenError, InvalidInputError
from alongside.models.sign_in import SignInEmail, SignInFailureCounter
from alongside.settings import Settings

MAX_ATTEMPTS_PER_CODE = 5
MAX_CONSECUTIVE_FAILURES = 10


async def sign_in_with_link_token(context: AppContext, token: str) -> SignInResponse:
    token_hash = compute_keyed_hash(context.settings, token)
    async with context.open_transaction() as session:
        sign_in_email = await require_valid_email(session, SignInEmail.token_hash == token_hash)
        return await consume_sign_in_email(session, context.settings, sign_in_email)


async def sign_in_with_code(context: AppContext, email: str, code: str) -> SignInResponse:
    settings = context.settings
    email_hash = compute_keyed_hash(settings, email)
    async with context.open_transaction() as session:
        await lock_sign_in_identifier(session, email)
        await require_unlocked_address(session, email_hash)
        sign_in_email = await require_valid_email(
            session, SignInEmail.email == email, SignInEmail.attempt_count < MAX_ATTEMPTS_PER_CODE
        )
        code_hash = hash_sign_in_code(settings, sign_in_email.id, code)
        if hmac.compare_digest(code_hash, sign_in_email.code_hash or ""):
            return await consume_sign_in_email(session, settings, sign_in_email)
        sign_in_email.attempt_count += 1
        await increment_failure_count(session, email_hash)
    # Raised after the commit, because an error inside the transaction rolls both counts back.
    raise InvalidInputError(
        ErrorCode.SIGN_IN_CODE_INCORRECT, "code does not match the newest email"
    )


async def require_unlocked_address(session: AsyncSession, email_hash: str) -> None:
    counter = await session.get(SignInFailureCounter, email_hash)
    if counter is not None and counter.failure_count >= MAX_CONSECUTIVE_FAILURES:
        raise ForbiddenError(
            ErrorCode.SIGN_IN_CODE_LOCKED,
            f"email reached {MAX_CONSECUTIVE_FAILURES=}; only token is accepted",
        )


async def increment_failure_count(session: AsyncSession, email_hash: str) -> None:
    await session.execute(
        insert(SignInFailureCounter)
        .values(email_hash=email_hash, failure_count=1)
        .on_conflict_do_update(
            index_elements=[SignInFailureCounter.email_hash],
            set_={"failure_count": SignInFailureCounter.failure_count + 1},
        )
    )


async def require_valid_email(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> SignInEmail:
    """Lock and return the sent, unused and unexpired email that meets `conditions`."""
    sign_in_email = await session.scalar(
        select(SignInEmail)
        .where(
            SignInEmail.invalidated_at.is_(None),
            SignInEmail.expires_at > get_current_time(),
            *conditions,
        )
        .with_for_update()
    )
    if sign_in_email is None:
        raise InvalidInputError(
            ErrorCode.SIGN_IN_EXPIRED,
            "sign-in email is unknown, expired, used, superseded or out of attempts",
        )
    return sign_in_email


async def consume_sign_in_email(
    session: AsyncSession, settings: Settings, sign_in_email: SignInEmail
) -> SignInResponse:
    sign_in_email.invalidated_at = get_current_time()
    user = await get_or_create_user(session, sign_in_email.email)
    return await complete_sign_in(session, settings, user)
