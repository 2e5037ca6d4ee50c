"""Calls every route as every kind of caller. A new route needs a row in ROUTES."""

import json
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path
from uuid import uuid4

import pytest

from tests.support.authorization import (
    DRAFT_COVER_KEY,
    DRAFT_ID,
    DRAFT_TEXT,
    EVENT_ID,
    GOER_AVATAR_KEY,
    GOER_NAME,
    INVITE_CODE,
    MEMBERSHIP_ID,
    NOTE,
    OTHER_TEAM_ID,
    SENDER_AVATAR_KEY,
    SENDER_NAME,
    SENDER_STATES,
    STORY_ID,
    STORY_TEXT,
    STRETCH_ID,
    TEAM_ID,
    TEAM_NAME,
    VIDEO_KEY,
    Caller,
    create_caller_accounts,
    prepare_caller,
    store_push_messages,
)
from tests.support.media_files import build_photo

OPENAPI_PATHS = json.loads((Path(__file__).parents[1] / "openapi.json").read_bytes())["paths"]

NOBODY = set()
GOER = {Caller.GOER}
OTHER_GOER = {Caller.OTHER_GOER}
ANY_GOER = GOER | OTHER_GOER
SENDERS = {Caller.SENDER, Caller.OTHER_SENDER}
MEMBERS = GOER | SENDERS
EVERYONE = set(Caller)
SIGNED_IN = EVERYONE - {Caller.ANONYMOUS}
INVITABLE = SIGNED_IN - {Caller.REMOVED, Caller.CLOSED_TEAM_SENDER}

PATH_PARAMETERS = {
    "teamId": TEAM_ID,
    "membershipId": MEMBERSHIP_ID,
    "storyId": STORY_ID,
    "stretchId": STRETCH_ID,
    "key": VIDEO_KEY,
    "variant": "card.jpg",
}
MEDIA_PATH = "/media/{key}/{variant}"

CREDENTIAL = {"provider": "google", "idToken": "invalid", "nonce": "invalid"}
NEW_TEAM = {"name": "New Team", "displayName": "Sparrow"}
SELECTION = {"membershipIds": [str(MEMBERSHIP_ID)]}
STORY = {"status": "published", "title": "A", "steps": ["B"], "prayerPrompt": "C", "scene": "city"}
OTHER_TEAM = {"teamId": OTHER_TEAM_ID}
UPLOAD = {"file": build_photo()}
RANGE = {"Range": "bytes=0-1"}


def build_email_request():
    return {"email": f"{uuid4().hex}@example.org"}


def build_team_row(**fields):
    return {"id": str(uuid4()), "teamId": str(TEAM_ID), **fields}


def build_story():
    return build_team_row(kind="update", **STORY)


def build_event():
    return build_team_row(
        storyId=str(STORY_ID), prayedAt="2027-03-01T08:00:00Z", localDate="2027-03-01"
    )


def build_stretch():
    dates = {"startDate": "2099-04-01", "endDate": "2099-04-07"}
    return build_team_row(cadence="daily", reminderTime="08:00", timezone="UTC", **dates)


@dataclass
class Route:
    method: str
    path: str
    allowed_callers: set[Caller]
    # A function where each request needs a new id or address.
    body: dict | Callable[[], dict] | None = None
    query: dict = field(default_factory=dict)
    path_overrides: dict = field(default_factory=dict)
    headers: dict = field(default_factory=dict)
    files: dict | None = None
    refusal_statuses: tuple[int, ...] = (403, 404)

    @property
    def operation(self):
        return OPENAPI_PATHS[self.path][self.method.lower()]

    def __str__(self):
        return f"{self.method} {self.path}"


ROUTES = [
    Route("GET", "/health", EVERYONE),
    Route("GET", "/ready", EVERYONE),
    # Accounts. A session never replaces a valid sign-in credential.
    Route("POST", "/auth/email", EVERYONE, build_email_request),
    Route("POST", "/auth/email/verify", NOBODY, {"token": "invalid"}, refusal_statuses=(422,)),
    Route("POST", "/auth/oauth", NOBODY, CREDENTIAL, refusal_statuses=(422,)),
    Route("DELETE", "/auth/sessions/current", SIGNED_IN),
    Route("DELETE", "/auth/sessions/others", SIGNED_IN),
    Route("GET", "/me", SIGNED_IN),
    Route("PATCH", "/me", SIGNED_IN, {"displayName": "Sparrow"}),
    Route("DELETE", "/me", SIGNED_IN),
    Route("POST", "/reports", MEMBERS, {"storyId": str(STORY_ID)}),
    Route("POST", "/reports", GOER, {"prayerEventId": str(EVENT_ID)}),
    # Teams and invites
    Route("GET", "/teams", SIGNED_IN),
    Route("POST", "/teams", SIGNED_IN - ANY_GOER, NEW_TEAM, refusal_statuses=(409,)),
    Route("PATCH", "/teams/{teamId}", GOER, {"name": "Valley Clinic"}),
    Route("GET", "/teams/{teamId}/summary", GOER),
    Route("GET", "/teams/{teamId}/invite", GOER),
    Route("PATCH", "/teams/{teamId}/invite", GOER, {"maxUses": 300}),
    Route("POST", "/teams/{teamId}/invite/regenerate", GOER),
    Route("POST", "/codes/preview", INVITABLE, {"code": INVITE_CODE}),
    Route("POST", "/codes/redeem", INVITABLE, {"code": INVITE_CODE}),
    # Memberships
    Route("GET", "/teams/{teamId}/members", GOER),
    Route("POST", "/teams/{teamId}/members/approve", GOER, SELECTION),
    Route("POST", "/teams/{teamId}/members/decline", GOER, SELECTION),
    Route("GET", "/memberships/{membershipId}", GOER),
    Route("DELETE", "/memberships/{membershipId}", GOER | SENDER_STATES),
    Route("POST", "/memberships/{membershipId}/allow-back", GOER),
    # Stories
    Route("GET", "/stories", SIGNED_IN),
    Route("POST", "/stories", GOER, build_story),
    Route("PUT", "/stories/{storyId}", GOER, STORY),
    Route("DELETE", "/stories/{storyId}", GOER),
    Route("PUT", "/teams/{teamId}/starter-order", GOER, {"storyIds": [str(DRAFT_ID)]}),
    # Prayers and stretches
    Route("POST", "/events", SENDERS, build_event),
    Route("GET", "/activity", GOER, query={"teamId": TEAM_ID}),
    Route("GET", "/activity", OTHER_GOER, query=OTHER_TEAM | {"storyId": STORY_ID}),
    Route("GET", "/activity", OTHER_GOER, query=OTHER_TEAM | {"membershipId": MEMBERSHIP_ID}),
    Route("GET", "/stretches", SIGNED_IN),
    Route("POST", "/stretches", SENDERS, build_stretch),
    Route("PATCH", "/stretches/{stretchId}", {Caller.SENDER}, {"reminderTime": "09:00"}),
    # Media
    Route("POST", "/media", SIGNED_IN, query={"purpose": "avatar"}, files=UPLOAD),
    Route("POST", "/media", ANY_GOER, query={"purpose": "story"}, files=UPLOAD),
    Route("GET", MEDIA_PATH, MEMBERS),
    Route("GET", MEDIA_PATH, MEMBERS, path_overrides={"variant": "video.mp4"}, headers=RANGE),
    Route("GET", MEDIA_PATH, GOER, path_overrides={"key": DRAFT_COVER_KEY}),
    Route("GET", MEDIA_PATH, MEMBERS, path_overrides={"key": GOER_AVATAR_KEY}),
    Route("GET", MEDIA_PATH, GOER | SENDER_STATES, path_overrides={"key": SENDER_AVATAR_KEY}),
    # Push
    Route("PUT", "/push/token", SIGNED_IN, {"token": "b", "platform": "ios"}),
    Route("GET", "/push/messages", SIGNED_IN),
    Route("POST", "/push/messages/acknowledge", SIGNED_IN, {"messageIds": []}),
]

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
            route.path.format_map(PATH_PARAMETERS | route.path_overrides),
            params=route.query,
            json=route.body() if callable(route.body) else route.body,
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
