import asyncio
from collections.abc import AsyncIterator
from uuid import UUID, uuid4

import aiofiles.os
import aiofiles.tempfile
from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.context import AppContext
from alongside.errors import ConflictError, ErrorCode, ForbiddenError
from alongside.media.conversion import ConversionResult, convert_upload
from alongside.media.storage import delete_variants, get_variant_directory
from alongside.models.media import Media, MediaPurpose
from alongside.models.team import Team
from alongside.row_locks import lock_user
from alongside.settings import Settings

# Replaced avatars count until the cleanup deletes them.
MAX_STORED_AVATAR_COUNT = 20


async def store_upload(
    context: AppContext, user_id: UUID, purpose: MediaPurpose, file_chunks: AsyncIterator[bytes]
) -> Media:
    """Receive, convert and record an upload, holding no database connection in between."""
    settings = context.settings
    media = Media(key=uuid4(), uploader_user_id=user_id, purpose=purpose, byte_count=0)
    async with context.open_session() as session:
        await require_upload_allowed(session, settings, media)

    try:
        result = await receive_upload(settings, media, file_chunks)
        media.media_type = result.media_type
        media.byte_count = result.byte_count
        async with context.open_session() as session:
            # Serializes one user's uploads, so that concurrent ones cannot exceed a limit.
            await lock_user(session, user_id)
            await require_upload_allowed(session, settings, media)
            session.add(media)
    except BaseException:
        await asyncio.to_thread(delete_variants, settings, media.key)
        raise
    return media


async def receive_upload(
    settings: Settings, media: Media, file_chunks: AsyncIterator[bytes]
) -> ConversionResult:
    await aiofiles.os.makedirs(settings.media_directory, exist_ok=True)
    # The original can hold a location. An unnamed file disappears even if the process is killed.
    async with aiofiles.tempfile.TemporaryFile("wb+", dir=settings.media_directory) as original:
        async for chunk in file_chunks:
            await original.write(chunk)
        await original.flush()
        output_directory = get_variant_directory(settings, media.key)
        return await convert_upload(original.fileno(), media.purpose, output_directory)


async def require_upload_allowed(session: AsyncSession, settings: Settings, media: Media) -> None:
    if media.purpose is MediaPurpose.AVATAR:
        await require_avatar_capacity(session, media.uploader_user_id)
    else:
        await require_goer(session, media.uploader_user_id)
        await require_team_capacity(session, media, settings.team_storage_limit_bytes)


async def require_goer(session: AsyncSession, user_id: UUID) -> None:
    is_goer = exists().where(Team.goer_user_id == user_id, ~Team.archived)
    if not await session.scalar(select(is_goer)):
        raise ForbiddenError(ErrorCode.GOER_ROLE_REQUIRED, "purpose=story requires role=goer")


async def require_avatar_capacity(session: AsyncSession, user_id: UUID) -> None:
    result = await session.execute(
        select(func.count()).where(
            Media.uploader_user_id == user_id, Media.purpose == MediaPurpose.AVATAR
        )
    )
    if result.scalar_one() >= MAX_STORED_AVATAR_COUNT:
        raise ConflictError(
            ErrorCode.STORAGE_LIMIT_REACHED, f"avatar uploads reached {MAX_STORED_AVATAR_COUNT=}"
        )


async def require_team_capacity(session: AsyncSession, media: Media, limit_bytes: int) -> None:
    stored_byte_count = await session.scalar(
        select(func.sum(Media.byte_count)).where(
            Media.uploader_user_id == media.uploader_user_id, Media.purpose == MediaPurpose.STORY
        )
    )
    total_byte_count = (stored_byte_count or 0) + media.byte_count
    if total_byte_count >= limit_bytes:
        raise ConflictError(
            ErrorCode.STORAGE_LIMIT_REACHED,
            f"total_byte_count={total_byte_count} reaches TEAM_STORAGE_LIMIT_BYTES={limit_bytes}",
        )
