from fastapi import APIRouter

from alongside.auth.accounts import complete_sign_in, get_or_create_user
from alongside.auth.schemas import SignInEmailRequest, SignInResponse
from alongside.dependencies import Context, DbSession
from alongside.models.sign_in import Provider
from alongside.schemas import ApiModel
from dev.server.fakes.identity_provider import create_fake_id_token

router = APIRouter(prefix="/dev", tags=["dev"])


class IdTokenRequest(ApiModel):
    provider: Provider
    nonce: str


class IdTokenResponse(ApiModel):
    id_token: str


@router.post("/sessions")
async def create_session(
    body: SignInEmailRequest, session: DbSession, context: Context
) -> SignInResponse:
    """Sign in as `email` without verification, creating the account if needed."""
    user = await get_or_create_user(session, body.email)
    return await complete_sign_in(session, context.settings, user)


@router.post("/id-tokens")
async def create_id_token(body: IdTokenRequest) -> IdTokenResponse:
    """Sign an ID token in place of Apple or Google."""
    return IdTokenResponse(id_token=create_fake_id_token(body.provider, body.nonce))
