import asyncio
import json
from uuid import uuid4

from websockets.asyncio.client import connect

from alongside.gateways.live_update_bus import LiveUpdate, Topic

TIMEOUT_SECONDS = 30


def open_websocket(base_url, headers):
    url = f"{base_url.replace('http', 'ws', 1)}/live"
    return connect(url, additional_headers=headers, proxy=None)


async def receive_topic(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))["topic"]


async def receive_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


async def publish_topic(context, topic, *user_ids):
    update = LiveUpdate(topic=topic, user_ids=user_ids)
    await context.gateways.live_update_bus.publish_update(update)


async def wait_for_subscription(app):
    """Return once `app` has subscribed to Redis, and so will not send every topic for that."""
    user_id = uuid4()
    with app.state.live_update_dispatcher.open_queue(user_id) as queue:
        await publish_topic(app.state.context, Topic.TEAMS, user_id)
        await asyncio.wait_for(anext(aiter(queue)), TIMEOUT_SECONDS)
