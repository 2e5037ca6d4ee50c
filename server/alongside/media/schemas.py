from uuid import UUID

from alongside.models.media import MediaType
from alongside.schemas import ApiModel


class UploadedMedia(ApiModel):
    key: UUID
    media_type: MediaType
