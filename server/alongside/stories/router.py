from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from alongside.auth.dependencies import CurrentUser
from alongside.dependencies import DbSession
from alongside.memberships.access import require_team_access
from alongside.memberships.dependencies import GoerMembership
from alongside.models.team import Role
from alongside.stories import listing, service
from alongside.stories.schemas import StarterOrder, Story, StoryCreate, StoryUpdate

router = APIRouter(tags=["stories"])

StoryId = Annotated[UUID, Path(alias="storyId")]


@router.get("/stories")
async def list_stories(user: CurrentUser, session: DbSession) -> list[Story]:
    """The stories of all of the caller's teams. Only a team's goer gets its drafts."""
    return await listing.list_stories(session, user.id)


@router.post("/stories")
async def create_story(body: StoryCreate, user: CurrentUser, session: DbSession) -> Story:
    """Idempotent by `id`: a retry saves its content, and an update notifies the senders once."""
    goer = await require_team_access(session, user.id, body.team_id, Role.GOER)
    return Story.model_validate(await service.create_story(session, goer, body))


@router.put("/stories/{storyId}")
async def update_story(
    story_id: StoryId, body: StoryUpdate, user: CurrentUser, session: DbSession
) -> Story:
    goer = await service.require_story_goer(session, user.id, story_id)
    return Story.model_validate(await service.update_story(session, goer, story_id, body))


@router.delete("/stories/{storyId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_story(story_id: StoryId, user: CurrentUser, session: DbSession) -> None:
    goer = await service.require_story_goer(session, user.id, story_id)
    await service.delete_story(session, goer, story_id)


@router.put("/teams/{teamId}/starter-order", status_code=HTTPStatus.NO_CONTENT)
async def reorder_starter_stories(
    body: StarterOrder, goer: GoerMembership, session: DbSession
) -> None:
    await service.reorder_starter_stories(session, goer.team_id, body.story_ids)
