"""The team and the callers of the authorization matrix."""

from enum import StrEnum, auto
from uuid import uuid4

from sqlalchemy import select, update

from alongside.auth.sessions import create_session_token
from alongside.gateways.push import PushPayload
from alongside.models.media import MediaType
from alongside.models.push import PushMessageKind, PushToken
from alongside.models.story import StoryKind, StoryStatus
from alongside.models.team import Membership, MembershipStatus, Team
from alongside.models.user import UserSession

TEAM_ID = uuid4()
OTHER_TEAM_ID = uuid4()
MEMBERSHIP_ID = uuid4()
STORY_ID = uuid4()
DRAFT_ID = uuid4()
EVENT_ID = uuid4()
STRETCH_ID = uuid4()
VIDEO_KEY = uuid4()
DRAFT_COVER_KEY = uuid4()
GOER_AVATAR_KEY = uuid4()
SENDER_AVATAR_KEY = uuid4()

TEAM_NAME = "Highland Clinic"
GOER_NAME = "Hannah"
SENDER_NAME = "Margaret"
STORY_TEXT = "The road reopened"
DRAFT_TEXT = "An unfinished story"
NOTE = "Praying for the clinic"
INVITE_CODE = "K7MQ4XRA"


class Caller(StrEnum):
    """In calling order. The goer is last, because the goer's requests can delete the team."""

    ANONYMOUS = auto()
    NON_MEMBER = auto()
    OTHER_GOER = auto()
    PENDING = auto()
    REMOVED = auto()
    LEFT = auto()
    CLOSED_TEAM_SENDER = auto()
    SENDER = auto()
    OTHER_SENDER = auto()
    GOER = auto()


MEMBERSHIP_STATUSES = {
    Caller.PENDING: MembershipStatus.PENDING,
    Caller.REMOVED: MembershipStatus.REMOVED,
    Caller.LEFT: MembershipStatus.LEFT,
}
# One account, which owns MEMBERSHIP_ID, EVENT_ID and STRETCH_ID, calls in each of these states.
SENDER_STATES = {*MEMBERSHIP_STATUSES, Caller.CLOSED_TEAM_SENDER, Caller.SENDER}


async def create_caller_accounts(factory):
    """Create the team with one row of every kind, and return the accounts by Caller."""
    goer = await factory.create_account(display_name=GOER_NAME)
    sender = await factory.create_account(display_name=SENDER_NAME)
    other_goer = await factory.create_account()
    await factory.create_team(other_goer, id=OTHER_TEAM_ID, name="River School")
    team = await factory.create_team(goer, id=TEAM_ID, name=TEAM_NAME)
    await factory.create_invite_code(team, code=INVITE_CODE)
    await factory.create_membership(team, sender, id=MEMBERSHIP_ID)
    await factory.create_avatar(goer, key=GOER_AVATAR_KEY)
    await factory.create_avatar(sender, key=SENDER_AVATAR_KEY)

    await factory.store_media(goer, key=DRAFT_COVER_KEY)
    await factory.create_story(
        team, id=DRAFT_ID, status=StoryStatus.DRAFT, title=DRAFT_TEXT, cover_key=DRAFT_COVER_KEY
    )
    await factory.store_media(goer, key=VIDEO_KEY, media_type=MediaType.VIDEO)
    story = await factory.create_story(
        team, id=STORY_ID, kind=StoryKind.UPDATE, order=None, title=STORY_TEXT, media_key=VIDEO_KEY
    )
    await factory.create_prayer_event(story, sender, id=EVENT_ID, note=NOTE)
    await factory.create_stretch(team, sender, id=STRETCH_ID)

    return dict.fromkeys(SENDER_STATES, sender) | {
        Caller.NON_MEMBER: await factory.create_account(),
        Caller.OTHER_GOER: other_goer,
        Caller.OTHER_SENDER: await factory.create_sender(team),
        Caller.GOER: goer,
    }


async def prepare_caller(context, accounts, caller):
    """Put the membership and team in the state of `caller`, and return its request headers."""
    if caller is Caller.ANONYMOUS:
        return {}
    status = MEMBERSHIP_STATUSES.get(caller, MembershipStatus.ACTIVE)
    archived = caller is Caller.CLOSED_TEAM_SENDER
    async with context.open_session() as session:
        await session.execute(update(Membership).filter_by(id=MEMBERSHIP_ID).values(status=status))
        await session.execute(update(Team).filter_by(id=TEAM_ID).values(archived=archived))
        # A new session each time, because the previous request may have signed the account out.
        token = await create_session_token(session, context.settings, accounts[caller].id)
    return {"Authorization": f"Bearer {token}"}


async def store_push_messages(context):
    """Give every session a message about STORY_ID, whatever the membership of its user."""
    async with context.open_session() as session:
        user_sessions = (await session.scalars(select(UserSession))).all()
        for row in user_sessions:
            token = PushToken(session_id=row.id, user_id=row.user_id, token="a", platform="ios")
            await context.gateways.push.register(session, token)
        payload = PushPayload(PushMessageKind.UPDATE, TEAM_ID, STORY_ID)
        user_ids = [row.user_id for row in user_sessions]
        await context.gateways.push.deliver(session, user_ids, payload)
