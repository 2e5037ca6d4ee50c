from uuid import uuid4

from alongside.limits import MAX_INVITE_USES
from alongside.middleware.body_limit import MAX_BODY_BYTES
from tests.support.responses import get_error


async def test_body_over_the_limit_is_refused_with_a_json_error(client):
    response = await client.post("/auth/email", json={"email": "a" * MAX_BODY_BYTES})

    assert get_error(response) == (413, "request_too_large")


async def test_chunked_body_over_the_limit_is_refused(client):
    async def generate_body():
        yield b" " * MAX_BODY_BYTES
        yield b"{}"

    response = await client.post("/auth/email", content=generate_body())

    assert get_error(response) == (413, "request_too_large")


async def test_largest_valid_body_is_accepted(client, goer, team):
    selection = {"membershipIds": [str(uuid4()) for _ in range(MAX_INVITE_USES)]}

    response = await client.post(
        f"/teams/{team.id}/members/approve", json=selection, headers=goer.headers
    )

    assert response.status_code == 204
