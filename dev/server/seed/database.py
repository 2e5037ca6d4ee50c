"""Inserts the demo described in content.toml, dated relative to the current time."""

from datetime import timedelta
from random import Random

from sqlalchemy import NullPool, select
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.clock import get_current_time
from alongside.database import create_database_engine
from alongside.models.story import Story, StoryKind, StoryStatus
from alongside.models.team import InviteCode, Membership, MembershipStatus, Role, Team
from alongside.models.user import User
from dev.server.seed.content import SeedContent, SeedStory, SeedTeam, load_seed_content
from dev.server.seed.prayers import build_active_stretch, build_prayer_events

TEAM_AGE_DAYS = 45
STRETCH_SENDER_EMAIL = "sender@example.org"


def build_story(team: Team, index: int, seed_story: SeedStory) -> Story:
    return Story(
        team_id=team.id,
        status=StoryStatus.PUBLISHED,
        order=index if seed_story.kind == StoryKind.STARTER else None,
        published_at=get_current_time() - timedelta(days=seed_story.age_days),
        **seed_story.model_dump(exclude={"age_days", "notes"}),
    )


def build_memberships(team: Team, members: list[User]) -> list[Membership]:
    return [
        Membership(
            team_id=team.id,
            user_id=member.id,
            role=Role.GOER if member.id == team.goer_user_id else Role.SENDER,
            status=MembershipStatus.ACTIVE,
            joined_at=team.created_at + timedelta(days=index),
        )
        for index, member in enumerate(members)
    ]


async def insert_team(
    session: AsyncSession, seed_team: SeedTeam, goer: User, senders: list[User]
) -> list[Story]:
    """Insert the team with its members, invite code and stories, and return the stories."""
    created_at = get_current_time() - timedelta(days=TEAM_AGE_DAYS)
    team = Team(name=seed_team.name, goer_user_id=goer.id, created_at=created_at)
    session.add(team)
    await session.flush()

    stories = [build_story(team, index, story) for index, story in enumerate(seed_team.stories)]
    session.add_all([*stories, *build_memberships(team, [goer, *senders])])
    session.add(InviteCode(code=seed_team.invite_code, team_id=team.id, uses=len(senders)))
    await session.flush()
    return stories


async def insert_seed_content(session: AsyncSession, content: SeedContent) -> None:
    random = Random(0)
    users_by_email = {
        email: User(email=email, display_name=display_name)
        for email, display_name in content.display_names_by_email.items()
    }
    other_users = [
        User(email=f"sender{number}@example.org", display_name=display_name)
        for number, display_name in enumerate(content.sender_names, start=1)
    ]
    session.add_all([*users_by_email.values(), *other_users])
    await session.flush()

    for seed_team in content.teams:
        other_senders = random.sample(other_users, seed_team.other_sender_count)
        senders = [users_by_email[email] for email in seed_team.sender_emails] + other_senders
        goer = users_by_email[seed_team.goer_email]
        stories = await insert_team(session, seed_team, goer, senders)
        for story, seed_story in zip(stories, seed_team.stories, strict=True):
            session.add_all(build_prayer_events(story, other_senders, seed_story.notes))
        if seed_team is content.teams[0]:
            session.add_all(build_active_stretch(users_by_email[STRETCH_SENDER_EMAIL], stories))


async def seed_empty_database(database_url: str) -> None:
    engine = create_database_engine(database_url, poolclass=NullPool)
    async with AsyncSession(engine) as session, session.begin():
        if await session.scalar(select(User.id).limit(1)) is None:
            await insert_seed_content(session, load_seed_content())
