from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.errors import ConflictError, ErrorCode
from alongside.limits import MAX_STARTER_STORY_COUNT, MIN_STARTER_STORY_COUNT
from alongside.models.story import Scene, Story, StoryKind, StoryStatus, StoryTemplate

SCENES_BY_TEMPLATE = {
    StoryTemplate.INTRODUCTION: Scene.COAST,
    StoryTemplate.WORK: Scene.TERRACES,
    StoryTemplate.NEEDS: Scene.MOUNTAINS,
}


async def create_starter_drafts(session: AsyncSession, team_id: UUID) -> None:
    """Insert an empty draft per template. The row of `team_id` must already be flushed."""
    session.add_all(
        Story(
            team_id=team_id,
            kind=StoryKind.STARTER,
            status=StoryStatus.DRAFT,
            scene=scene,
            order=order,
            template=template,
        )
        for order, (template, scene) in enumerate(SCENES_BY_TEMPLATE.items())
    )
    await session.flush()


async def list_starter_stories(session: AsyncSession, team_id: UUID) -> Sequence[Story]:
    result = await session.scalars(
        select(Story).where(
            Story.team_id == team_id,
            Story.kind == StoryKind.STARTER,
            Story.status != StoryStatus.DELETED,
        )
    )
    return result.all()


async def allocate_starter_order(session: AsyncSession, team_id: UUID) -> int:
    """Return the `order` of a starter appended to the set, unless the set is full."""
    starters = await list_starter_stories(session, team_id)
    if len(starters) >= MAX_STARTER_STORY_COUNT:
        raise ConflictError(
            ErrorCode.STARTER_SET_FULL,
            f"starter set has reached MAX_STARTER_STORY_COUNT={MAX_STARTER_STORY_COUNT}",
        )
    return max((story.order + 1 for story in starters if story.order is not None), default=0)


async def require_starter_count_above_minimum(session: AsyncSession, team_id: UUID) -> None:
    if len(await list_starter_stories(session, team_id)) <= MIN_STARTER_STORY_COUNT:
        raise ConflictError(
            ErrorCode.STARTER_SET_AT_MINIMUM,
            f"starter set cannot go below MIN_STARTER_STORY_COUNT={MIN_STARTER_STORY_COUNT}",
        )


async def set_starter_order(session: AsyncSession, team_id: UUID, story_ids: list[UUID]) -> None:
    starters = await list_starter_stories(session, team_id)
    if sorted(story_ids) != sorted(story.id for story in starters):
        raise ConflictError(
            ErrorCode.STARTER_ORDER_STALE, "storyIds must list each starter story exactly once"
        )
    for story in starters:
        story.order = story_ids.index(story.id)
