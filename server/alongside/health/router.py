from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from alongside.dependencies import Context
from alongside.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok", "degraded"]


@router.get("/health")
async def get_health() -> HealthResponse:
    return HealthResponse(status="ok")


@router.get("/ready")
async def get_readiness(context: Context) -> HealthResponse:
    """503 without PostgreSQL. `degraded` without Redis, since reading and praying still work."""
    async with context.open_session() as session:
        await session.execute(select(1))
    try:
        await context.gateways.live_update_bus.check_connection()
    except RedisError:
        return HealthResponse(status="degraded")
    return HealthResponse(status="ok")
