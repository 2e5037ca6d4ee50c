from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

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
