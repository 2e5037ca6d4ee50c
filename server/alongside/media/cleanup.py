import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.clock import get_current_time
from alongside.context import AppContext
from alongside.failure_isolation import isolate_failure
from alongside.media.storage import delete_variants, list_stored_keys
from alongside.models.media import Media
from alongside.models.story import Story
from alongside.models.user import User

# How long an upload may wait for the request that attaches it to a story or profile.
UNREFERENCED_GRACE_PERIOD = timedelta(days=1)
# How long a conversion may take between creating its directory and inserting its row.
ORPHAN_GRACE_PERIOD = timedelta(minutes=30)


async def delete_unused_media(context: AppContext) -> None:
    # Rows go first: after an interruption, the next run finds their files as orphans.
    async with context.open_session() as session:
        deleted_keys = await delete_unreferenced_rows(session)
    for key in deleted_keys | await list_orphaned_keys(context):
        with isolate_failure("media_deletion_failed", media_key=str(key)):
            await asyncio.to_thread(delete_variants, context.settings, key)


async def delete_unreferenced_rows(session: AsyncSession) -> set[UUID]:
    unreferenced_keys = (
        select(Media.key)
        .where(
            ~exists().where(Story.cover_key == Media.key),
            ~exists().where(Story.media_key == Media.key),
            ~exists().where(User.avatar_key == Media.key),
            or_(
                Media.created_at < get_current_time() - UNREFERENCED_GRACE_PERIOD,
                ~exists().where(User.id == Media.uploader_user_id),
            ),
        )
        # `require_own_media` locks a row that is about to be referenced.
        .with_for_update(skip_locked=True)
    )
    statement = delete(Media).where(Media.key.in_(unreferenced_keys)).returning(Media.key)
    return set(await session.scalars(statement))


async def list_orphaned_keys(context: AppContext) -> set[UUID]:
    """Return the keys that have files but no row, as a killed process leaves them."""
    modified_before = get_current_time() - ORPHAN_GRACE_PERIOD
    stored_keys = await asyncio.to_thread(list_stored_keys, context.settings, modified_before)
    async with context.open_session() as session:
        return stored_keys.difference(await session.scalars(select(Media.key)))
