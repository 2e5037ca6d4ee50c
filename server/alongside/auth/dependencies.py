from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from alongside.auth.sessions import AuthenticatedUser, authenticate_token, verify_session
from alongside.dependencies import Context, DbSession

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def get_current_user(
    bearer: BearerCredentials, session: DbSession, context: Context
) -> AuthenticatedUser:
    return await authenticate_token(session, context.settings, bearer.credentials)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]


async def get_detached_user(bearer: BearerCredentials, context: Context) -> AuthenticatedUser:
    return await verify_session(context, bearer.credentials)


# Unlike CurrentUser, releases its database connection before the route runs.
DetachedUser = Annotated[AuthenticatedUser, Depends(get_detached_user)]
