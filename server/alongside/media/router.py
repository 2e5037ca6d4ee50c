from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from alongside.auth.dependencies import CurrentUser, DetachedUser
from alongside.dependencies import Context, DbSession
from alongside.errors import ErrorCode, NotFoundError
from alongside.media.access import require_readable_media
from alongside.media.multipart import FILE_FIELD_NAME, stream_file_field
from alongside.media.schemas import UploadedMedia
from alongside.media.service import store_upload
from alongside.media.storage import get_variant_path
from alongside.media.variants import MediaVariant
from alongside.models.media import MediaPurpose

router = APIRouter(tags=["media"])

BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "properties": {FILE_FIELD_NAME: BINARY_SCHEMA},
                "required": [FILE_FIELD_NAME],
            }
        }
    },
}
MEDIA_RESPONSE = {
    "content": {"image/jpeg": {"schema": BINARY_SCHEMA}, "video/mp4": {"schema": BINARY_SCHEMA}}
}


# An `UploadFile` parameter would read the body before authentication.
@router.post("/media", openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def upload_media(
    purpose: MediaPurpose, request: Request, user: DetachedUser, context: Context
) -> UploadedMedia:
    media = await store_upload(context, user.id, purpose, stream_file_field(request))
    return UploadedMedia.model_validate(media)


@router.get("/media/{key}/{variant}", response_class=FileResponse, responses={200: MEDIA_RESPONSE})
async def get_media(
    key: UUID, variant: MediaVariant, user: CurrentUser, session: DbSession, context: Context
) -> FileResponse:
    await require_readable_media(session, user.id, key)
    path = get_variant_path(context.settings, key, variant)
    if not await aiofiles.os.path.exists(path):
        raise NotFoundError(ErrorCode.MEDIA_NOT_FOUND, f"key={key} has no variant={variant}")
    return FileResponse(
        path,
        media_type="video/mp4" if variant is MediaVariant.VIDEO else "image/jpeg",
        # The app has its own media caches, which it can clear when access ends.
        headers={"Cache-Control": "private, no-store"},
    )
