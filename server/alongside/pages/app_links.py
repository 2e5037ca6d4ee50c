"""The association files that let iOS and Android open this host's links in the app."""

from typing import Any

from alongside.settings import Settings

APP_LINK_PATHS = ("/join", "/sign-in")


def build_apple_association(settings: Settings) -> dict[str, Any]:
    if settings.apple_team_id is None:
        return {"applinks": {"details": []}}
    app_details = {
        "appIDs": [f"{settings.apple_team_id}.{settings.ios_bundle_id}"],
        "components": [{"/": path} for path in APP_LINK_PATHS],
    }
    return {"applinks": {"details": [app_details]}}


def build_android_association(settings: Settings) -> list[dict[str, Any]]:
    """Android takes the paths from the app's manifest. Commas separate several fingerprints."""
    if settings.android_certificate_sha256 is None:
        return []
    fingerprints = settings.android_certificate_sha256.upper().split(",")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package,
        "sha256_cert_fingerprints": [fingerprint.strip() for fingerprint in fingerprints],
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
