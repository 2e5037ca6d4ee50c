from typing import Annotated

from fastapi import Depends

from alongside.auth.dependencies import BearerCredentials
from alongside.auth.sessions import AuthenticatedUser, authenticate_token
from alongside.dependencies import Context


async def get_detached_user(bearer: BearerCredentials, context: Context) -> AuthenticatedUser:
    async with context.open_session() as session:
        return await authenticate_token(session, context.settings, bearer.credentials)


# Unlike CurrentUser, releases its database connection before the route runs.
DetachedUser = Annotated[AuthenticatedUser, Depends(get_detached_user)]
