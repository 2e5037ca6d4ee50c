"""No input gives a 5xx. Requests are authorized and hold real ids, so they reach the services."""

import json
from datetime import timedelta
from itertools import product
from urllib.parse import urlencode

import pytest

from alongside.middleware.body_limit import MAX_BODY_BYTES
from tests.support.authorization import INVITE_CODE, Caller, create_caller_accounts
from tests.support.responses import get_error
from tests.support.routes import OPENAPI_DOCUMENT, PATH_PARAMETERS, ROUTES

EXAMPLE_COUNT = 10
REAL_VALUES = PATH_PARAMETERS | {"code": INVITE_CODE, "timezone": "Pacific/Kiritimati"}
NIL_UUID = "00000000-0000-0000-0000-000000000000"
EDGE_VALUES = [
    "",
    "\0",
    "a\0b@example.org",
    "abc\ud800",
    ["\0", "\udfff"],
    "a" * 10_000,
    10**30,
    float("nan"),
    None,
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    # Cursors
    f"00010101T000000000000_{NIL_UUID}",
    f"99991231T235959999999_{NIL_UUID}",
    "20270301T080000000000_",
]
MALFORMED_BODIES = [b"", b"{", b"\xff\xfe\xfd", b'{"\\ud800": 1}', b"[" * 100_000, b"9" * 10_000]


def list_body_fields(route):
    if route.body is None:
        return []
    reference = route.operation["requestBody"]["content"]["application/json"]["schema"]["$ref"]
    return list(OPENAPI_DOCUMENT["components"]["schemas"][reference.split("/")[-1]]["properties"])


def list_query_fields(route):
    parameters = route.operation.get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


# The first row of each operation. The media tests cover malformed uploads.
FIRST_ROUTES = {str(route): route for route in reversed(ROUTES) if not route.files}.values()
BODY_ROUTES = [route for route in FIRST_ROUTES if route.body]
FIELD_ROUTES = [route for route in FIRST_ROUTES if route.body or list_query_fields(route)]
PARAMETER_ROUTES = [route for route in FIRST_ROUTES if "{" in route.path]


def generate_cases(route, mode):
    # These imports take seconds, which at module level every xdist worker would spend.
    import hypothesis
    import schemathesis

    operation = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)[route.path][route.method]
    cases = []

    @hypothesis.seed(0)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(schemathesis.GenerationMode(mode)))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def substitute_real_values(fields):
    if not isinstance(fields, dict):
        return fields
    return fields | {name: str(REAL_VALUES[name]) for name in fields.keys() & REAL_VALUES.keys()}


@pytest.fixture
async def send_request(client, factory, identity_server, frozen_clock):
    accounts = await create_caller_accounts(factory)

    async def send_request(route, query, body, path=None):
        # Keeps the hourly limits from answering in place of the service.
        frozen_clock.shift(timedelta(hours=1))
        caller = Caller.GOER if Caller.GOER in route.allowed_callers else Caller.SENDER
        return await client.request(
            route.method,
            f"{path or route.build_path()}?{urlencode(query or {}, errors='surrogatepass')}",
            content=body if isinstance(body, bytes) else json.dumps(body),
            headers=accounts[caller].headers | {"Content-Type": "application/json"},
        )

    return send_request


@pytest.mark.parametrize("route", FIELD_ROUTES, ids=str)
async def test_generated_request_is_authorized_and_gives_no_server_error(send_request, route):
    for case in generate_cases(route, "positive") + generate_cases(route, "negative"):
        query = substitute_real_values(case.query)
        body = substitute_real_values(case.body) if route.body else None

        response = await send_request(route, query, body)

        assert response.status_code not in (401, 403, *range(500, 600)), (query, body)


@pytest.mark.parametrize("route", FIELD_ROUTES, ids=str)
async def test_edge_value_in_any_field_gives_no_server_error(send_request, route):
    for name, value in product(list_query_fields(route) + list_body_fields(route), EDGE_VALUES):
        query = route.query if route.body else route.query | {name: value}
        body = route.build_body() | {name: value} if route.body else None

        response = await send_request(route, query, body)

        assert response.status_code < 500, (name, value)


async def test_malformed_body_gives_no_server_error(send_request):
    for route, body in product(BODY_ROUTES, MALFORMED_BODIES):
        response = await send_request(route, None, body)

        assert response.status_code < 500, (str(route), body[:20])


async def test_invalid_path_parameter_gives_a_client_error(send_request):
    for route, value in product(PARAMETER_ROUTES, ["%00", "%ED%A0%80", NIL_UUID]):
        path = route.path.format_map(dict.fromkeys(PATH_PARAMETERS, value))

        response = await send_request(route, route.query, route.build_body(), path)

        assert response.is_client_error, path


async def test_oversized_body_is_refused_by_every_route(send_request):
    body = b" " * (MAX_BODY_BYTES + 1)

    responses = [await send_request(route, None, body) for route in BODY_ROUTES]

    assert set(map(get_error, responses)) == {(413, "request_too_large")}


@pytest.mark.parametrize("local_date", ["0001-01-01", "9999-12-31"])
async def test_stored_extreme_date_can_be_read(client, post_event, sender, local_date):
    await post_event(localDate=local_date)

    response = await client.get("/stretches", headers=sender.headers)

    assert [event["localDate"] for event in response.json()["prayerEvents"]] == [local_date]
