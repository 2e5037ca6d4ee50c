import pytest
from httpx import ASGITransport, AsyncClient

from tests.support.loopback_server import create_app_with_overrides
from tests.support.responses import get_error
from tests.support.tcp_proxy import TcpProxy


async def get_during_outage(settings, setting_name, path):
    """Request `path` from an app whose `setting_name` is an address that refuses connections."""
    refusing_url = TcpProxy(getattr(settings, setting_name)).url
    app = create_app_with_overrides(settings, **{setting_name: refusing_url})
    async with app.router.lifespan_context(app):
        client = AsyncClient(transport=ASGITransport(app), base_url=settings.public_url)
        return await client.get(path)


@pytest.mark.parametrize("path", ["/health", "/ready"])
async def test_status_is_ok_without_a_session(client, path):
    assert (await client.get(path)).json() == {"status": "ok"}


@pytest.mark.parametrize("setting_name", ["database_url", "redis_url"])
async def test_health_does_not_depend_on_other_services(settings, setting_name):
    assert (await get_during_outage(settings, setting_name, "/health")).status_code == 200


async def test_readiness_is_degraded_without_redis(settings):
    response = await get_during_outage(settings, "redis_url", "/ready")

    assert (response.status_code, response.json()) == (200, {"status": "degraded"})


async def test_readiness_fails_without_postgresql(settings):
    response = await get_during_outage(settings, "database_url", "/ready")

    assert get_error(response) == (503, "service_unavailable")
