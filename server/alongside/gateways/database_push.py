from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.clock import get_current_time
from alongside.commit_effects import queue_live_update
from alongside.gateways.live_update_bus import Topic
from alongside.gateways.push import PushPayload
from alongside.models.push import PushMessage, PushToken


class DatabasePushGateway:
    """Push without a vendor: stores one message per token, which the app then collects."""

    async def register(self, session: AsyncSession, token: PushToken) -> None:
        values = {
            "token": token.token,
            "platform": token.platform,
            "updated_at": get_current_time(),
        }
        await session.execute(
            insert(PushToken)
            .values(session_id=token.session_id, user_id=token.user_id, **values)
            .on_conflict_do_update(index_elements=[PushToken.session_id], set_=values)
        )

    async def deliver(
        self, session: AsyncSession, user_ids: Sequence[UUID], payload: PushPayload
    ) -> None:
        messages = (
            select(
                PushToken.session_id,
                literal(payload.kind.value),
                literal(payload.team_id, Uuid),
                literal(payload.story_id, Uuid),
            )
            .where(PushToken.user_id.in_(user_ids))
            # Skips a token that a concurrent sign-out deletes, instead of failing for everyone.
            .with_for_update(read=True, key_share=True)
        )
        await session.execute(
            insert(PushMessage).from_select(["session_id", "kind", "team_id", "story_id"], messages)
        )
        queue_live_update(session, Topic.PUSH, user_ids)
