from fastapi import APIRouter

from alongside.auth.router import router as auth_router
from alongside.health.router import router as health_router
from alongside.invites.router import router as invites_router
from alongside.live_updates.router import router as live_updates_router
from alongside.media.router import router as media_router
from alongside.memberships.router import router as memberships_router
from alongside.pages.router import router as pages_router
from alongside.prayer_events.router import router as prayer_events_router
from alongside.push.router import router as push_router
from alongside.reports.router import router as reports_router
from alongside.schemas import ErrorResponse
from alongside.stories.router import router as stories_router
from alongside.stretches.router import router as stretches_router
from alongside.teams.router import router as teams_router
from alongside.users.router import router as users_router

FEATURE_ROUTERS = (
    health_router,
    teams_router,
    prayer_events_router,
    stories_router,
    stretches_router,
    users_router,
    media_router,
    push_router,
    invites_router,
    memberships_router,
    auth_router,
    reports_router,
    live_updates_router,
    pages_router,
)


router = APIRouter(
    generate_unique_id_function=lambda route: route.name,
    responses={"4XX": {"model": ErrorResponse}, "503": {"model": ErrorResponse}},
)
for feature_router in FEATURE_ROUTERS:
    router.include_router(feature_router)
