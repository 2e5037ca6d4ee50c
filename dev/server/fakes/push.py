from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from alongside.gateways.push import PushPayload
from alongside.models.push import PushToken


@dataclass(frozen=True)
class PushDelivery:
    user_ids: set[UUID]
    payload: PushPayload


class FakePushGateway:
    """Records tokens and deliveries. `deliver` raises while `is_failing` is true."""

    def __init__(self) -> None:
        self.tokens: list[PushToken] = []
        self.deliveries: list[PushDelivery] = []
        self.is_failing = False

    async def register(self, session: AsyncSession, token: PushToken) -> None:
        self.tokens.append(token)

    async def deliver(
        self, session: AsyncSession, user_ids: Sequence[UUID], payload: PushPayload
    ) -> None:
        if self.is_failing:
            raise ConnectionError("FakePushGateway.is_failing is true")
        self.deliveries.append(PushDelivery(set(user_ids), payload))
