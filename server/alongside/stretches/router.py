from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from alongside.auth.dependencies import CurrentUser
from alongside.dependencies import DbSession
from alongside.memberships.access import require_team_access
from alongside.models.team import Role
from alongside.stretches import listing, service
from alongside.stretches.schemas import Stretch, StretchCreate, StretchList, StretchUpdate

router = APIRouter(tags=["stretches"])


@router.get("/stretches")
async def list_stretches(user: CurrentUser, session: DbSession) -> StretchList:
    """The caller's newest stretch per team, with the events that progress and reminders need."""
    return StretchList(
        stretches=await listing.list_newest_stretches(session, user.id),
        prayer_events=await listing.list_daily_prayer_events(session, user.id),
    )


@router.post("/stretches")
async def create_stretch(body: StretchCreate, user: CurrentUser, session: DbSession) -> Stretch:
    """Idempotent by `id`. Past dates are valid, because an offline phone syncs late."""
    sender = await require_team_access(session, user.id, body.team_id, Role.SENDER)
    return Stretch.model_validate(await service.create_stretch(session, sender, body))


@router.patch("/stretches/{stretchId}")
async def update_stretch(
    stretch_id: Annotated[UUID, Path(alias="stretchId")],
    body: StretchUpdate,
    user: CurrentUser,
    session: DbSession,
) -> Stretch:
    stretch = await service.require_own_stretch(session, user.id, stretch_id)
    await require_team_access(session, user.id, stretch.team_id, Role.SENDER)
    service.update_stretch(session, stretch, body)
    return Stretch.model_validate(stretch)
