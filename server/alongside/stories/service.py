from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.clock import get_current_time
from alongside.commit_effects import queue_job, queue_live_update
from alongside.errors import ConflictError, ErrorCode, NotFoundError
from alongside.gateways.live_update_bus import Topic
from alongside.memberships.access import TeamAccess, require_team_access
from alongside.memberships.queries import list_member_user_ids
from alongside.models.job import JobKind
from alongside.models.story import Story, StoryKind, StoryStatus
from alongside.models.team import MembershipStatus, Role
from alongside.row_locks import lock_team
from alongside.stories import starter_set
from alongside.stories.content import erase_story_content, set_story_media, set_story_text
from alongside.stories.schemas import StoryCreate, StoryUpdate


async def require_story_goer(session: AsyncSession, user_id: UUID, story_id: UUID) -> TeamAccess:
    team_id = await session.scalar(select(Story.team_id).where(Story.id == story_id))
    if team_id is None:
        raise NotFoundError(ErrorCode.STORY_NOT_FOUND, f"story_id={story_id} is unknown")
    return await require_team_access(session, user_id, team_id, Role.GOER)


async def create_story(session: AsyncSession, goer: TeamAccess, content: StoryCreate) -> Story:
    """A repeated `content.id` updates the story, because a retry can carry corrected text."""
    await lock_team(session, goer.team_id)
    story = await session.get(Story, content.id)
    if story is None:
        story = Story(id=content.id, team_id=goer.team_id, kind=content.kind)
        if story.kind == StoryKind.STARTER:
            story.order = await starter_set.allocate_starter_order(session, goer.team_id)
    elif story.team_id != goer.team_id or story.kind != content.kind:
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={content.id} belongs to another story")
    await save_story(session, goer, story, content)
    return story


async def update_story(
    session: AsyncSession, goer: TeamAccess, story_id: UUID, content: StoryUpdate
) -> Story:
    await lock_team(session, goer.team_id)
    story = await session.get_one(Story, story_id)
    await save_story(session, goer, story, content)
    return story


async def delete_story(session: AsyncSession, goer: TeamAccess, story_id: UUID) -> None:
    """Keep the row without its content, because prayer events refer to it."""
    await lock_team(session, goer.team_id)
    story = await session.get_one(Story, story_id)
    if story.status == StoryStatus.DELETED:
        return
    if story.kind == StoryKind.STARTER:
        await starter_set.require_starter_count_above_minimum(session, goer.team_id)
    if story.status == StoryStatus.PUBLISHED:
        await queue_story_live_update(session, goer.team_id)
    queue_live_update(session, Topic.ACTIVITY, [goer.user_id])
    story.status = StoryStatus.DELETED
    erase_story_content(story)


async def reorder_starter_stories(
    session: AsyncSession, team_id: UUID, story_ids: list[UUID]
) -> None:
    await lock_team(session, team_id)
    await starter_set.set_starter_order(session, team_id, story_ids)
    await queue_story_live_update(session, team_id)


async def save_story(
    session: AsyncSession, goer: TeamAccess, story: Story, content: StoryUpdate
) -> None:
    if story.status == StoryStatus.DELETED:
        raise NotFoundError(ErrorCode.STORY_NOT_FOUND, f"story_id={story.id} is deleted")
    set_story_text(story, content)
    await set_story_media(session, goer.user_id, story, content)
    if StoryStatus.PUBLISHED in (story.status, content.status):
        await queue_story_live_update(session, goer.team_id)

    story.status = content.status
    # `published_at` is never cleared, so publishing a story again sends no second notification.
    if story.status == StoryStatus.PUBLISHED and story.published_at is None:
        story.published_at = get_current_time()
        if story.kind == StoryKind.UPDATE:
            queue_job(session, JobKind.DELIVER_UPDATE, story.id)
    session.add(story)


async def queue_story_live_update(session: AsyncSession, team_id: UUID) -> None:
    member_user_ids = await list_member_user_ids(session, team_id, [MembershipStatus.ACTIVE])
    queue_live_update(session, Topic.STORIES, member_user_ids)
