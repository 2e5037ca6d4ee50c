import re

import pytest

from tests.support.sign_in import REVEALING_WORD_PATTERN

POLICY_PATHS = ["/privacy", "/terms", "/delete-account"]

each_page = pytest.mark.parametrize("path", ["/", "/join", "/sign-in", *POLICY_PATHS])


@each_page
@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_page_is_public_html(client, path, method):
    response = await client.request(method, path)

    assert response.status_code == 200
    assert response.headers["Content-Type"] == "text/html; charset=utf-8"


@pytest.mark.parametrize(
    ("header_name", "expected_directive"),
    [
        ("Content-Security-Policy", "default-src 'none'; script-src 'self';"),
        ("Content-Security-Policy", "frame-ancestors 'none'"),
        ("Referrer-Policy", "no-referrer"),
        ("X-Robots-Tag", "noindex"),
    ],
)
async def test_page_sets_privacy_headers(client, header_name, expected_directive):
    response = await client.get("/join")

    assert expected_directive in response.headers[header_name]


@each_page
async def test_page_does_not_reveal_the_purpose(client, path):
    response = await client.get(path)

    assert REVEALING_WORD_PATTERN.findall(response.text) == []


@each_page
async def test_page_refers_to_no_other_host(client, path):
    response = await client.get(path)

    assert "//" not in response.text


@each_page
async def test_every_link_and_resource_is_served(client, path):
    urls = set(re.findall(r'(?:href|src)="(/[^"]*)"', (await client.get(path)).text))

    assert {(await client.get(url)).status_code for url in urls} == {200}


@pytest.mark.parametrize("stylesheet", ["theme.css", "layout.css"])
async def test_every_font_and_image_of_a_stylesheet_is_served(client, stylesheet):
    urls = re.findall(r"url\('(.*?)'\)", (await client.get(f"/static/{stylesheet}")).text)

    assert {(await client.get(f"/static/{url}")).status_code for url in urls} == {200}


async def test_static_file_is_cacheable(client):
    response = await client.get("/static/theme.css")

    assert response.headers["Cache-Control"] == "public, max-age=3600"


@pytest.mark.parametrize("path", POLICY_PATHS)
async def test_policy_page_shows_the_support_address(client, path):
    response = await client.get(path)

    assert ">support@alongside.example</a>" in response.text


@pytest.mark.parametrize("path", POLICY_PATHS)
async def test_policy_page_says_that_the_operator_can_read_stored_data(client, path):
    response = await client.get(path)

    assert "the operator of this service, can read what is stored" in response.text


@pytest.mark.parametrize("setting_name", ["app_store_url", "play_store_url"])
async def test_join_page_links_to_a_configured_store(client, settings, monkeypatch, setting_name):
    monkeypatch.setattr(settings, setting_name, "https://store.example/app?id=1&hl=en")

    response = await client.get("/join")

    assert 'href="https://store.example/app?id=1&amp;hl=en"' in response.text
