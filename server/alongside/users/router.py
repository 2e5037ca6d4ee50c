from http import HTTPStatus

from fastapi import APIRouter

from alongside.auth.dependencies import CurrentUser
from alongside.dependencies import Context, DbSession
from alongside.users import service
from alongside.users.deletion import deactivate_account
from alongside.users.schemas import Profile, ProfileUpdate

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_profile(user: CurrentUser, session: DbSession) -> Profile:
    return await service.get_profile(session, user.id)


@router.patch("/me")
async def update_profile(body: ProfileUpdate, user: CurrentUser, session: DbSession) -> Profile:
    return await service.update_profile(session, user.id, body)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(user: CurrentUser, session: DbSession, context: Context) -> None:
    await deactivate_account(session, context.settings, user.id)
