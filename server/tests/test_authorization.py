"""Calls every route as every kind of caller. A new route needs a row in ROUTES."""

import pytest

from tests.support.authorization import (
    DRAFT_TEXT,
    GOER_AVATAR_KEY,
    GOER_NAME,
    INVITE_CODE,
    NOTE,
    SENDER_NAME,
    SENDER_STATES,
    STORY_ID,
    STORY_TEXT,
    STRETCH_ID,
    TEAM_NAME,
    Caller,
    create_caller_accounts,
    prepare_caller,
    store_push_messages,
)
from tests.support.routes import GOER, MEMBERS, OPENAPI_PATHS, ROUTES

# Who may find each of the team's values in a response body.
READERS_BY_VALUE = {
    TEAM_NAME: MEMBERS | {Caller.PENDING},
    GOER_NAME: MEMBERS | {Caller.PENDING},
    GOER_AVATAR_KEY: MEMBERS,
    STORY_ID: MEMBERS,
    STORY_TEXT: MEMBERS,
    DRAFT_TEXT: GOER,
    INVITE_CODE: GOER,
    NOTE: GOER,
    SENDER_NAME: GOER | SENDER_STATES,
    STRETCH_ID: {Caller.SENDER},
}

# The routes that answer an outsider with content, less those where a code grants the names.
OUTSIDER_ROUTES = [
    route
    for route in ROUTES
    if route.allowed_callers & {Caller.NON_MEMBER, Caller.OTHER_GOER}
    and "200" in route.operation["responses"]
    and not route.path.startswith("/codes/")
]


@pytest.fixture
async def call_route(client, context, factory):
    accounts = await create_caller_accounts(factory)

    async def call_route(route, caller):
        caller_headers = await prepare_caller(context, accounts, caller)
        if route.path == "/push/messages":
            await store_push_messages(context)
        return await client.request(
            route.method,
            route.build_path(),
            params=route.query,
            json=route.build_body(),
            files=route.files,
            headers=route.headers | caller_headers,
        )

    return call_route


def get_expected_statuses(route, caller):
    if caller in route.allowed_callers:
        return (200, 204, 206)
    if caller is Caller.ANONYMOUS and "security" in route.operation:
        return (401,)
    return route.refusal_statuses


def find_team_values(response):
    return {value for value in READERS_BY_VALUE if str(value) in response.text}


def get_readable_values(caller):
    return {value for value, readers in READERS_BY_VALUE.items() if caller in readers}


def test_table_lists_every_route_in_the_openapi_document():
    operations = {
        f"{method.upper()} {path}" for path, methods in OPENAPI_PATHS.items() for method in methods
    }

    assert set(map(str, ROUTES)) == operations


@pytest.mark.parametrize("route", ROUTES, ids=str)
async def test_route_succeeds_for_exactly_its_allowed_callers(call_route, route):
    statuses = {caller: (await call_route(route, caller)).status_code for caller in Caller}

    unexpected_statuses = {
        caller: status
        for caller, status in statuses.items()
        if status not in get_expected_statuses(route, caller)
    }
    assert unexpected_statuses == {}


@pytest.mark.parametrize("route", OUTSIDER_ROUTES, ids=str)
async def test_response_holds_no_value_that_the_caller_may_not_read(call_route, route):
    leaked_values = [
        (caller, value)
        for caller in Caller
        for value in find_team_values(await call_route(route, caller)) - get_readable_values(caller)
    ]

    assert leaked_values == []


@pytest.mark.parametrize("caller", [Caller.SENDER, Caller.GOER])
async def test_member_finds_every_readable_value(call_route, caller):
    """Proves that the values exist, so that their absence from other responses is meaningful."""
    responses = [await call_route(route, caller) for route in ROUTES if route.method == "GET"]

    assert set().union(*map(find_team_values, responses)) == get_readable_values(caller)
