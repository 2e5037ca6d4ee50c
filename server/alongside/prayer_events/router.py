from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from alongside.auth.dependencies import CurrentUser
from alongside.dependencies import DbSession
from alongside.memberships.access import require_team_access
from alongside.models.team import Role
from alongside.prayer_events import activity, service
from alongside.prayer_events.schemas import ActivityPage, ActivityQuery, PrayerEventCreate

router = APIRouter(tags=["activity"])


@router.post("/events", status_code=HTTPStatus.NO_CONTENT)
async def create_prayer_event(
    body: PrayerEventCreate, user: CurrentUser, session: DbSession
) -> None:
    """Idempotent by `id`. A `prayedAt` in the future or over a year ago is stored as now."""
    sender = await require_team_access(session, user.id, body.team_id, Role.SENDER)
    await service.create_prayer_event(session, sender, body)


@router.get("/activity")
async def list_activity(
    query: Annotated[ActivityQuery, Query()], user: CurrentUser, session: DbSession
) -> ActivityPage:
    """The team's prayer events, newest first, for its goer."""
    await require_team_access(session, user.id, query.team_id, Role.GOER)
    return await activity.list_activity(session, query)
