from typing import Any

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from alongside.dependencies import Context
from alongside.pages.app_links import build_android_association, build_apple_association
from alongside.pages.responses import CacheableStaticFiles, render_page

# Mail scanners and link checkers send HEAD.
READ_METHODS = ["GET", "HEAD"]

router = APIRouter(include_in_schema=False)
router.mount("/static", CacheableStaticFiles(packages=[("alongside", "static")]))


@router.api_route("/", methods=READ_METHODS)
async def get_home_page(context: Context) -> HTMLResponse:
    return render_page(context.settings, "pages/home.html")


@router.api_route("/join", methods=READ_METHODS)
async def get_join_page(context: Context) -> HTMLResponse:
    return render_page(context.settings, "pages/join.html")


@router.api_route("/sign-in", methods=READ_METHODS)
async def get_sign_in_page(context: Context) -> HTMLResponse:
    return render_page(context.settings, "pages/sign_in.html")


@router.api_route("/privacy", methods=READ_METHODS)
async def get_privacy_page(context: Context) -> HTMLResponse:
    return render_page(context.settings, "pages/privacy.html")


@router.api_route("/terms", methods=READ_METHODS)
async def get_terms_page(context: Context) -> HTMLResponse:
    return render_page(context.settings, "pages/terms.html")


@router.api_route("/delete-account", methods=READ_METHODS)
async def get_delete_account_page(context: Context) -> HTMLResponse:
    return render_page(context.settings, "pages/delete_account.html")


@router.api_route("/.well-known/apple-app-site-association", methods=READ_METHODS)
async def get_apple_association(context: Context) -> dict[str, Any]:
    return build_apple_association(context.settings)


@router.api_route("/.well-known/assetlinks.json", methods=READ_METHODS)
async def get_android_association(context: Context) -> list[dict[str, Any]]:
    return build_android_association(context.settings)
