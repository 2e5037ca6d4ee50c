"""The rules on a story's text and media that depend on its kind and status."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from alongside.errors import ErrorCode, InvalidInputError
from alongside.limits import MAX_CAPTION_LENGTH
from alongside.media.access import require_own_media
from alongside.models.media import MediaPurpose, MediaType
from alongside.models.story import Story, StoryKind, StoryStatus
from alongside.stories.schemas import StoryUpdate


def set_story_text(story: Story, content: StoryUpdate) -> None:
    non_blank_steps = [step for step in content.steps if step]
    is_published = content.status == StoryStatus.PUBLISHED
    if is_published and not (content.title and non_blank_steps and content.prayer_prompt):
        raise InvalidInputError(
            ErrorCode.STORY_INCOMPLETE, "status=published requires title, steps and prayerPrompt"
        )
    if story.kind == StoryKind.UPDATE:
        validate_caption(non_blank_steps)

    story.title = content.title
    # A draft keeps its blank steps, because each index has its own guiding question.
    story.steps = non_blank_steps if is_published else content.steps
    story.prayer_prompt = content.prayer_prompt


def validate_caption(steps: list[str]) -> None:
    if len(steps) > 1 or any(len(step) > MAX_CAPTION_LENGTH for step in steps):
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST,
            f"kind=update takes one step of at most MAX_CAPTION_LENGTH={MAX_CAPTION_LENGTH}",
        )


async def set_story_media(
    session: AsyncSession, goer_user_id: UUID, story: Story, content: StoryUpdate
) -> None:
    if story.kind == StoryKind.STARTER and content.media_key:
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "kind=starter takes no mediaKey")
    if story.kind == StoryKind.UPDATE and content.cover_key:
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "kind=update takes no coverKey")
    if await get_upload_type(session, goer_user_id, content.cover_key) == MediaType.VIDEO:
        raise InvalidInputError(ErrorCode.MEDIA_UNSUPPORTED, "coverKey must have mediaType=photo")

    story.media_type = await get_upload_type(session, goer_user_id, content.media_key)
    story.media_key = content.media_key
    story.cover_key = content.cover_key
    story.scene = content.scene


async def get_upload_type(session: AsyncSession, goer_user_id: UUID, key: UUID | None) -> MediaType:
    if key is None:
        return MediaType.NONE
    media = await require_own_media(session, goer_user_id, key, MediaPurpose.STORY)
    return media.media_type


def erase_story_content(story: Story) -> None:
    """The periodic cleanup deletes the uploads that this leaves unreferenced."""
    story.title = ""
    story.steps = []
    story.prayer_prompt = ""
    story.cover_key = None
    story.media_key = None
    story.media_type = MediaType.NONE
