import pytest

APPLE_ASSOCIATION_PATH = "/.well-known/apple-app-site-association"
ANDROID_ASSOCIATION_PATH = "/.well-known/assetlinks.json"


async def test_apple_association_claims_the_join_and_sign_in_paths(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_team_id", "TEAM123456")

    response = await client.get(APPLE_ASSOCIATION_PATH)

    assert response.json()["applinks"]["details"] == [
        {
            "appIDs": ["TEAM123456.app.alongside.mobile"],
            "components": [{"/": "/join"}, {"/": "/sign-in"}],
        }
    ]


async def test_android_association_lists_each_fingerprint(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_certificate_sha256", "AA:01, bb:02")

    response = await client.get(ANDROID_ASSOCIATION_PATH)

    assert response.json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.alongside.mobile",
                "sha256_cert_fingerprints": ["AA:01", "BB:02"],
            },
        }
    ]


@pytest.mark.parametrize(
    ("path", "expected_body"),
    [(APPLE_ASSOCIATION_PATH, {"applinks": {"details": []}}), (ANDROID_ASSOCIATION_PATH, [])],
)
async def test_association_without_its_setting_names_no_app(client, path, expected_body):
    response = await client.get(path)

    assert response.json() == expected_body


@pytest.mark.parametrize("path", [APPLE_ASSOCIATION_PATH, ANDROID_ASSOCIATION_PATH])
async def test_association_is_served_as_json(client, path):
    response = await client.get(path)

    assert response.headers["Content-Type"] == "application/json"
