from fastapi.responses import HTMLResponse, Response
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope

from alongside.settings import Settings
from alongside.templating import render_template

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
        "font-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
}


def render_page(settings: Settings, template_name: str) -> HTMLResponse:
    html = render_template(
        template_name,
        support_email=settings.support_email,
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
    )
    return HTMLResponse(html, headers=PAGE_HEADERS)


class CacheableStaticFiles(StaticFiles):
    """Overrides the server's default of `Cache-Control: no-store`."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=3600"
        return response
