from uuid import UUID

from alongside.gateways.live_update_bus import LiveUpdate, Topic


class FakeLiveUpdateBus:
    """Records published updates."""

    def __init__(self) -> None:
        self.updates: list[LiveUpdate] = []

    async def publish_update(self, update: LiveUpdate) -> None:
        self.updates.append(update)

    def get_topics(self, user_id: UUID) -> set[Topic]:
        return {update.topic for update in self.updates if user_id in update.user_ids}
