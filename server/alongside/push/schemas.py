from typing import Annotated
from uuid import UUID

from pydantic import Field

from alongside.models.push import Platform, PushMessageKind
from alongside.schemas import STORABLE_TEXT, ApiModel

MAX_TOKEN_LENGTH = 4096
MAX_ACKNOWLEDGED_MESSAGE_COUNT = 1000


class PushTokenRegistration(ApiModel):
    token: Annotated[str, Field(min_length=1, max_length=MAX_TOKEN_LENGTH), STORABLE_TEXT]
    platform: Platform


class PushMessage(ApiModel):
    id: UUID
    kind: PushMessageKind
    team_id: UUID
    story_id: UUID | None = None


class PushAcknowledgement(ApiModel):
    message_ids: list[UUID] = Field(max_length=MAX_ACKNOWLEDGED_MESSAGE_COUNT)
