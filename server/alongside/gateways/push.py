from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from alongside.models.push import PushMessageKind, PushToken


@dataclass(frozen=True)
class PushPayload:
    kind: PushMessageKind
    team_id: UUID
    story_id: UUID | None = None


class PushGateway(Protocol):
    async def register(self, session: AsyncSession, token: PushToken) -> None: ...

    async def deliver(
        self, session: AsyncSession, user_ids: Sequence[UUID], payload: PushPayload
    ) -> None: ...
