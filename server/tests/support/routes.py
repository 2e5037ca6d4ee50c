"""A valid request for every route, with the callers for whom it succeeds."""

import json
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path
from uuid import uuid4

from tests.support.authorization import (
    DRAFT_COVER_KEY,
    DRAFT_ID,
    EVENT_ID,
    GOER_AVATAR_KEY,
    INVITE_CODE,
    MEMBERSHIP_ID,
    OTHER_TEAM_ID,
    SENDER_AVATAR_KEY,
    SENDER_STATES,
    STORY_ID,
    STRETCH_ID,
    TEAM_ID,
    VIDEO_KEY,
    Caller,
)
from tests.support.media_files import build_photo
from tests.support.request_bodies import STORY_CONTENT, build_event_body, build_story_body

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
OPENAPI_PATHS = OPENAPI_DOCUMENT["paths"]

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
OTHER_TEAM = {"teamId": OTHER_TEAM_ID}
UPLOAD = {"file": build_photo()}
RANGE = {"Range": "bytes=0-1"}


def build_email_request():
    return {"email": f"{uuid4().hex}@example.org"}


def build_stretch_body():
    return {
        "id": str(uuid4()),
        "teamId": str(TEAM_ID),
        "startDate": "2099-04-01",
        "endDate": "2099-04-07",
        "cadence": "daily",
        "reminderTime": "08:00",
        "timezone": "UTC",
    }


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

    def build_path(self):
        return self.path.format_map(PATH_PARAMETERS | self.path_overrides)

    def build_body(self):
        return self.body() if callable(self.body) else self.body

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
    Route("POST", "/stories", GOER, lambda: build_story_body(TEAM_ID)),
    Route("PUT", "/stories/{storyId}", GOER, STORY_CONTENT),
    Route("DELETE", "/stories/{storyId}", GOER),
    Route("PUT", "/teams/{teamId}/starter-order", GOER, {"storyIds": [str(DRAFT_ID)]}),
    # Prayers and stretches
    Route("POST", "/events", SENDERS, lambda: build_event_body(TEAM_ID, STORY_ID)),
    Route("GET", "/activity", GOER, query={"teamId": TEAM_ID}),
    Route("GET", "/activity", OTHER_GOER, query=OTHER_TEAM | {"storyId": STORY_ID}),
    Route("GET", "/activity", OTHER_GOER, query=OTHER_TEAM | {"membershipId": MEMBERSHIP_ID}),
    Route("GET", "/stretches", SIGNED_IN),
    Route("POST", "/stretches", SENDERS, build_stretch_body),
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
