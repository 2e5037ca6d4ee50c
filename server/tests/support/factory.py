from dataclasses import dataclass
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import select, update

from alongside.auth.sessions import create_session_token
from alongside.clock import get_current_time
from alongside.invites.codes import generate_code
from alongside.media.storage import get_variant_directory
from alongside.media.variants import MediaVariant
from alongside.models.media import Media, MediaPurpose, MediaType
from alongside.models.prayer_event import PrayerEvent
from alongside.models.story import Scene, Story, StoryKind, StoryStatus
from alongside.models.stretch import Cadence, Stretch
from alongside.models.team import InviteCode, Membership, MembershipStatus, Role, Team
from alongside.models.user import User


@dataclass
class Account:
    id: UUID
    email: str
    headers: dict[str, str]
    membership_id: UUID | None = None


class Factory:
    """Arranges and inspects rows without the API. Keyword arguments override column values."""

    def __init__(self, context):
        self.context = context

    async def insert_row(self, row):
        async with self.context.open_session() as session:
            session.add(row)
        return row

    async def list_rows(self, model, **column_values):
        async with self.context.open_session() as session:
            return list(await session.scalars(select(model).filter_by(**column_values)))

    async def update_row(self, model, row_id, **column_values):
        async with self.context.open_session() as session:
            await session.execute(update(model).filter_by(id=row_id).values(**column_values))

    async def create_session_headers(self, user_id):
        async with self.context.open_session() as session:
            token = await create_session_token(session, self.context.settings, user_id)
        return {"Authorization": f"Bearer {token}"}

    async def create_account(self, **overrides):
        defaults = {"email": f"{uuid4().hex}@example.org", "display_name": "Ruth"}
        user = await self.insert_row(User(**defaults | overrides))
        return Account(user.id, user.email, await self.create_session_headers(user.id))

    async def create_membership(self, team, account, **overrides):
        defaults = {"role": Role.SENDER, "status": MembershipStatus.ACTIVE}
        membership = Membership(team_id=team.id, user_id=account.id, **defaults | overrides)
        account.membership_id = (await self.insert_row(membership)).id
        return membership

    async def create_team(self, goer, **overrides):
        defaults = {"name": "Highland Clinic"}
        team = await self.insert_row(Team(goer_user_id=goer.id, **defaults | overrides))
        await self.create_membership(team, goer, role=Role.GOER)
        return team

    async def create_sender(self, team, status=MembershipStatus.ACTIVE, **overrides):
        account = await self.create_account(**overrides)
        await self.create_membership(team, account, status=status)
        return account

    async def create_invite_code(self, team, **overrides):
        defaults = {"code": generate_code()}
        return await self.insert_row(InviteCode(team_id=team.id, **defaults | overrides))

    async def create_media(self, uploader, **overrides):
        """Insert the row of an upload, without its files."""
        defaults = {"purpose": MediaPurpose.STORY, "media_type": MediaType.PHOTO, "byte_count": 1}
        return await self.insert_row(Media(uploader_user_id=uploader.id, **defaults | overrides))

    async def store_media(self, uploader, variants=MediaVariant, **overrides):
        """Arrange an upload's row and files without a conversion, and return its key."""
        key = (await self.create_media(uploader, **overrides)).key
        directory = get_variant_directory(self.context.settings, key)
        directory.mkdir()
        for variant in variants:
            (directory / variant).write_bytes(bytes(10_000))
        return key

    async def create_avatar(self, account, **overrides):
        key = await self.store_media(account, purpose=MediaPurpose.AVATAR, **overrides)
        await self.update_row(User, account.id, avatar_key=key)
        return key

    async def create_story(self, team, **overrides):
        defaults = {
            "kind": StoryKind.STARTER,
            "status": StoryStatus.PUBLISHED,
            "title": "Who I am",
            "steps": ["I am a midwife."],
            "prayer_prompt": "Pray for steady hands.",
            "scene": Scene.COAST,
            "order": 0,
            "published_at": get_current_time(),
        }
        return await self.insert_row(Story(team_id=team.id, **defaults | overrides))

    async def create_prayer_event(self, story, sender, **overrides):
        now = get_current_time()
        defaults = {"team_id": story.team_id, "prayed_at": now, "local_date": now.date()}
        return await self.insert_row(
            PrayerEvent(story_id=story.id, sender_user_id=sender.id, **defaults | overrides)
        )

    async def create_stretch(self, team, sender, **overrides):
        defaults = {
            "start_date": date(2099, 3, 1),
            "end_date": date(2099, 3, 7),
            "cadence": Cadence.DAILY,
            "reminder_time": "08:00",
            "timezone": "UTC",
        }
        return await self.insert_row(
            Stretch(team_id=team.id, sender_user_id=sender.id, **defaults | overrides)
        )
