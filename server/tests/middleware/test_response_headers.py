import pytest


async def test_api_response_is_not_cacheable(client, goer, team):
    response = await client.get(f"/activity?teamId={team.id}", headers=goer.headers)

    assert response.raise_for_status().headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", ["/me", "/unknown"])
async def test_error_response_is_not_cacheable(client, path):
    assert (await client.get(path)).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"), [("gzip", "gzip"), ("identity", None)]
)
async def test_json_is_compressed_if_the_client_accepts_it(
    client, factory, goer, team, accept_encoding, expected_encoding
):
    await factory.create_story(team, steps=["a" * 300] * 5)

    response = await client.get(
        "/stories", headers=goer.headers | {"Accept-Encoding": accept_encoding}
    )

    assert response.headers.get("Content-Encoding") == expected_encoding


async def test_each_response_has_its_own_request_id(client):
    responses = [await client.get("/health"), await client.get("/health")]

    assert len({response.headers["X-Request-ID"] for response in responses}) == 2
