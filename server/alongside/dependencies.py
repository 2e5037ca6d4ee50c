from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import BackgroundTasks, Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_request_session(
    request: Request, context: Context, background_tasks: BackgroundTasks
) -> AsyncIterator[AsyncSession]:
    async with context.open_session(autocommit=request.method == "GET") as session:
        # Background tasks run after the response, and only if the route and the commit succeeded.
        background_tasks.add_task(context.send_commit_effects, session)
        yield session


# scope="function" commits before the response, so a failed commit is never answered with 200.
DbSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
