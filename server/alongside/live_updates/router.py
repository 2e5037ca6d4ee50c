import asyncio
from contextlib import suppress
from typing import Annotated

from fastapi import APIRouter, Depends, WebSocket, WebSocketDisconnect, status
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.exc import DBAPIError

from alongside.auth.sessions import verify_session
from alongside.context import AppContext
from alongside.dependencies import Context
from alongside.errors import UnauthorizedError
from alongside.gateways.live_update_bus import Topic
from alongside.live_updates.dispatcher import LiveUpdateDispatcher
from alongside.live_updates.topic_queue import TopicQueue

router = APIRouter()

INVALID_SESSION_CLOSE_CODE = 4401

OptionalBearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


@router.websocket("/live")
async def stream_live_updates(
    websocket: WebSocket, bearer: OptionalBearerCredentials, context: Context
) -> None:
    token = bearer.credentials if bearer else ""
    dispatcher: LiveUpdateDispatcher = websocket.app.state.live_update_dispatcher
    with suppress(WebSocketDisconnect):
        try:
            user = await verify_session(context, token)
        except UnauthorizedError:
            # A close code reaches the client only after the handshake is accepted.
            await accept_handshake(websocket)
            await websocket.close(INVALID_SESSION_CLOSE_CODE)
            return

        # The app refetches as soon as the socket opens, so the queue must exist by then.
        with dispatcher.open_queue(user.id) as queue:
            # Detects a revocation that was published before the queue existed.
            queue.add_topic(Topic.SESSIONS)
            await accept_handshake(websocket)
            await forward_topics(websocket, queue, context, token)


async def accept_handshake(websocket: WebSocket) -> None:
    try:
        await websocket.accept()
    # The client has disconnected. Starlette converts this error only after the handshake.
    except OSError as error:
        raise WebSocketDisconnect(status.WS_1006_ABNORMAL_CLOSURE) from error


async def forward_topics(
    websocket: WebSocket, queue: TopicQueue, context: AppContext, token: str
) -> None:
    disconnect_task = asyncio.create_task(stop_queue_on_disconnect(websocket, queue))
    try:
        async for topic in queue:
            if topic is Topic.SESSIONS:
                await verify_session(context, token)
            else:
                await websocket.send_json({"topic": topic})
    except UnauthorizedError:
        await websocket.close(INVALID_SESSION_CLOSE_CODE)
    except (OSError, DBAPIError):
        # The session could not be verified; the app reconnects without signing out.
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
    finally:
        disconnect_task.cancel()


async def stop_queue_on_disconnect(websocket: WebSocket, queue: TopicQueue) -> None:
    """Discard client frames, which the protocol does not use, until the socket closes."""
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    queue.stop_iteration()
