from http import HTTPStatus

from fastapi import APIRouter

from alongside.auth.dependencies import CurrentUser
from alongside.dependencies import Context, DbSession
from alongside.models.push import PushToken
from alongside.push import service
from alongside.push.schemas import PushAcknowledgement, PushMessage, PushTokenRegistration
from alongside.row_locks import lock_user_session

router = APIRouter(prefix="/push", tags=["push"])


@router.put("/token", status_code=HTTPStatus.NO_CONTENT)
async def register_push_token(
    registration: PushTokenRegistration, user: CurrentUser, session: DbSession, context: Context
) -> None:
    await lock_user_session(session, user.session_id)
    token = PushToken(session_id=user.session_id, user_id=user.id, **registration.model_dump())
    await context.gateways.push.register(session, token)


@router.get("/messages")
async def list_push_messages(user: CurrentUser, session: DbSession) -> list[PushMessage]:
    return await service.list_newest_messages(session, user)


@router.post("/messages/acknowledge", status_code=HTTPStatus.NO_CONTENT)
async def acknowledge_push_messages(
    acknowledgement: PushAcknowledgement, user: CurrentUser, session: DbSession
) -> None:
    await service.acknowledge_messages(session, user, acknowledgement.message_ids)
