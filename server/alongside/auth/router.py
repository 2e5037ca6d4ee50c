from http import HTTPStatus
from typing import Annotated
from urllib.parse import quote, urlencode

from fastapi import APIRouter, Form
from fastapi.responses import RedirectResponse

from alongside.auth.dependencies import CurrentUser
from alongside.auth.email_requests import queue_sign_in_email
from alongside.auth.email_verification import sign_in_with_code, sign_in_with_link_token
from alongside.auth.providers import PROVIDER_CALLBACK_PATH, sign_in_with_credential
from alongside.auth.schemas import (
    ProviderCallbackForm,
    ProviderCredential,
    SignInEmailRequest,
    SignInEmailVerification,
    SignInResponse,
)
from alongside.auth.sessions import revoke_sessions
from alongside.dependencies import Context, DbSession
from alongside.errors import ErrorCode, InvalidInputError
from alongside.models.user import UserSession

APP_RETURN_URL = "alongside://oauth"

router = APIRouter(tags=["auth"])


@router.post("/auth/email", status_code=HTTPStatus.NO_CONTENT)
async def request_sign_in_email(body: SignInEmailRequest, session: DbSession) -> None:
    """The answer is the same whether or not the address has an account."""
    await queue_sign_in_email(session, body.email)


@router.post("/auth/email/verify")
async def verify_sign_in_email(body: SignInEmailVerification, context: Context) -> SignInResponse:
    """`sign_in_expired` calls for a new email, and `sign_in_code_locked` for the link."""
    if body.token:
        return await sign_in_with_link_token(context, body.token)
    if body.email and body.code:
        return await sign_in_with_code(context, body.email, body.code)
    raise InvalidInputError(ErrorCode.INVALID_REQUEST, "expected either token, or email and code")


@router.post("/auth/oauth")
async def sign_in_with_provider(body: ProviderCredential, context: Context) -> SignInResponse:
    return await sign_in_with_credential(context, body)


@router.post(PROVIDER_CALLBACK_PATH, include_in_schema=False)
async def redirect_provider_callback(
    form: Annotated[ProviderCallbackForm, Form()],
) -> RedirectResponse:
    """Pass the provider's form post on to the app, which cannot receive a POST."""
    query = urlencode(form.model_dump(exclude_none=True), quote_via=quote)
    return RedirectResponse(f"{APP_RETURN_URL}?{query}", HTTPStatus.SEE_OTHER)


@router.delete("/auth/sessions/current", status_code=HTTPStatus.NO_CONTENT)
async def revoke_current_session(user: CurrentUser, session: DbSession) -> None:
    await revoke_sessions(session, user.id, UserSession.id == user.session_id)


@router.delete("/auth/sessions/others", status_code=HTTPStatus.NO_CONTENT)
async def revoke_other_sessions(user: CurrentUser, session: DbSession) -> None:
    await revoke_sessions(session, user.id, UserSession.id != user.session_id)
