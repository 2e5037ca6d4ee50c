"""Apple and Google sign-in, and the removal of those identities."""

from uuid import UUID

import httpx
import structlog
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.auth.accounts import complete_sign_in, get_or_create_user, lock_sign_in_identifier
from alongside.auth.schemas import ProviderCredential, SignInResponse
from alongside.commit_effects import queue_job
from alongside.context import AppContext
from alongside.errors import ErrorCode, InvalidInputError
from alongside.gateways.identity import IdentityProvider, VerifiedIdentity
from alongside.models.job import JobKind
from alongside.models.sign_in import Provider, ProviderIdentity
from alongside.models.user import User

logger = structlog.get_logger()

PROVIDER_CALLBACK_PATH = "/auth/oauth/callback"


def get_identity_provider(context: AppContext, provider: Provider) -> IdentityProvider:
    if provider not in context.gateways.identity_providers:
        raise InvalidInputError(
            ErrorCode.ID_TOKEN_INVALID, f"provider={provider} is not configured"
        )
    return context.gateways.identity_providers[provider]


async def sign_in_with_credential(
    context: AppContext, credential: ProviderCredential
) -> SignInResponse:
    # Both provider requests end before the transaction takes a database connection.
    identity_provider = get_identity_provider(context, credential.provider)
    identity = await identity_provider.verify_id_token(credential.id_token, credential.nonce)
    refresh_token = await exchange_authorization_code(context, credential)

    async with context.open_transaction() as session:
        await lock_sign_in_identifier(session, f"{identity.provider}:{identity.subject}")
        user = await find_linked_user(session, identity) or await link_identity(session, identity)
        user.display_name = user.display_name or credential.display_name or None
        if refresh_token:
            await session.execute(
                update(ProviderIdentity)
                .filter_by(provider=identity.provider, subject=identity.subject)
                .values(refresh_token=refresh_token)
            )
        return await complete_sign_in(session, context.settings, user)


async def exchange_authorization_code(
    context: AppContext, credential: ProviderCredential
) -> str | None:
    """Return the refresh token, if any. Only revocation needs it, so a failure is just logged."""
    token_client = get_identity_provider(context, credential.provider).token_client
    if token_client is None or credential.authorization_code is None:
        return None
    redirect_uri = f"{context.settings.public_url}{PROVIDER_CALLBACK_PATH}"
    try:
        return await token_client.fetch_refresh_token(credential.authorization_code, redirect_uri)
    except httpx.HTTPError as error:
        logger.warning("authorization_code_not_exchanged", error_type=type(error).__name__)
        return None


async def find_linked_user(session: AsyncSession, identity: VerifiedIdentity) -> User | None:
    result = await session.scalars(
        select(User)
        .join(ProviderIdentity)
        .filter_by(provider=identity.provider, subject=identity.subject)
        # Waits for a concurrent account deletion, and then skips that account.
        .where(User.deletion_requested_at.is_(None))
        .with_for_update(of=User)
    )
    return result.first()


async def link_identity(session: AsyncSession, identity: VerifiedIdentity) -> User:
    user = await get_or_create_user(session, identity.verified_email)
    session.add(
        ProviderIdentity(user_id=user.id, provider=identity.provider, subject=identity.subject)
    )
    return user


async def detach_provider_identities(session: AsyncSession, user_id: UUID) -> None:
    for identity in await session.scalars(select(ProviderIdentity).filter_by(user_id=user_id)):
        if identity.refresh_token is None:
            await session.delete(identity)
        else:
            identity.subject = None
            queue_job(session, JobKind.REVOKE_PROVIDER_TOKEN, identity.id)


async def revoke_provider_token(
    context: AppContext, session: AsyncSession, identity_id: UUID
) -> None:
    identity = await session.get(ProviderIdentity, identity_id)
    if identity is None:
        return
    token_client = get_identity_provider(context, identity.provider).token_client
    if token_client and identity.refresh_token:
        await token_client.revoke_refresh_token(identity.refresh_token)
    await session.delete(identity)
