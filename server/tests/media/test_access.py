import pytest

from alongside.clock import get_current_time
from alongside.errors import InvalidInputError
from alongside.media.access import require_own_media
from alongside.models.media import MediaPurpose
from alongside.models.story import StoryStatus
from alongside.models.team import MembershipStatus, Team
from alongside.models.user import User

OUTSIDER_STATUSES = {
    "anonymous": 401,
    "non_member": 404,
    "pending": 404,
    "removed": 404,
    "left": 404,
    "other_team_goer": 404,
    "other_team_sender": 404,
}


@pytest.fixture
async def get_statuses(client, factory, goer, team, sender):
    """A function that requests `key` as each kind of caller, and returns their status codes."""
    other_goer = await factory.create_account()
    other_team = await factory.create_team(other_goer)
    accounts = {
        "goer": goer,
        "sender": sender,
        "other_sender": await factory.create_sender(team),
        "non_member": await factory.create_account(),
        "pending": await factory.create_sender(team, MembershipStatus.PENDING),
        "removed": await factory.create_sender(team, MembershipStatus.REMOVED),
        "left": await factory.create_sender(team, MembershipStatus.LEFT),
        "other_team_goer": other_goer,
        "other_team_sender": await factory.create_sender(other_team),
    }
    headers_by_caller = {name: account.headers for name, account in accounts.items()}

    async def get_statuses(key):
        return {
            name: (await client.get(f"/media/{key}/card.jpg", headers=headers)).status_code
            for name, headers in (headers_by_caller | {"anonymous": {}}).items()
        }

    return get_statuses


@pytest.mark.parametrize("column_name", ["cover_key", "media_key"])
async def test_published_story_media_is_readable_by_active_members_only(
    factory, get_statuses, goer, team, column_name
):
    key = await factory.store_media(goer)
    await factory.create_story(team, **{column_name: key})

    statuses = await get_statuses(key)

    assert statuses == {"goer": 200, "sender": 200, "other_sender": 200, **OUTSIDER_STATUSES}


@pytest.mark.parametrize("status", [StoryStatus.DRAFT, StoryStatus.DELETED])
async def test_unpublished_story_media_is_readable_by_its_uploader_only(
    factory, get_statuses, goer, team, story, status
):
    key = await factory.store_media(goer)
    await factory.create_story(team, cover_key=key, status=status)

    statuses = await get_statuses(key)

    assert statuses == {"goer": 200, "sender": 404, "other_sender": 404, **OUTSIDER_STATUSES}


async def test_goer_avatar_is_readable_by_active_members_only(factory, get_statuses, goer):
    statuses = await get_statuses(await factory.create_avatar(goer))

    assert statuses == {"goer": 200, "sender": 200, "other_sender": 200, **OUTSIDER_STATUSES}


async def test_sender_avatar_is_readable_by_that_sender_and_their_goer_only(
    factory, get_statuses, sender
):
    statuses = await get_statuses(await factory.create_avatar(sender))

    assert statuses == {"goer": 200, "sender": 200, "other_sender": 404, **OUTSIDER_STATUSES}


async def test_goer_can_read_the_avatar_of_a_pending_sender(factory, get_statuses, team):
    key = await factory.create_avatar(await factory.create_sender(team, MembershipStatus.PENDING))

    assert (await get_statuses(key))["goer"] == 200


async def test_replaced_avatar_is_not_readable_by_others(factory, get_statuses, goer):
    replaced_key = await factory.create_avatar(goer)
    await factory.create_avatar(goer)

    assert (await get_statuses(replaced_key))["sender"] == 404


async def test_avatar_of_a_deleted_account_is_not_readable(factory, get_statuses, sender):
    key = await factory.create_avatar(sender)
    await factory.update_row(User, sender.id, deletion_requested_at=get_current_time())

    assert (await get_statuses(key))["goer"] == 404


async def test_story_media_of_a_closed_team_is_not_readable(factory, get_statuses, goer, team):
    key = await factory.store_media(goer)
    await factory.create_story(team, cover_key=key)
    await factory.update_row(Team, team.id, archived=True)

    assert (await get_statuses(key))["sender"] == 404


async def test_goer_avatar_of_a_closed_team_is_not_readable(factory, get_statuses, goer, team):
    key = await factory.create_avatar(goer)
    await factory.update_row(Team, team.id, archived=True)

    assert (await get_statuses(key))["sender"] == 404


async def test_range_request_by_a_removed_member_is_refused(client, factory, goer, team):
    key = await factory.store_media(goer)
    await factory.create_story(team, media_key=key)
    removed_sender = await factory.create_sender(team, MembershipStatus.REMOVED)

    response = await client.get(
        f"/media/{key}/video.mp4", headers=removed_sender.headers | {"Range": "bytes=0-1"}
    )

    assert response.status_code == 404


async def test_upload_of_another_user_cannot_be_attached(context, factory, goer, sender):
    key = await factory.store_media(sender, purpose="avatar")

    async with context.open_session() as session:
        with pytest.raises(InvalidInputError):
            await require_own_media(session, goer.id, key, MediaPurpose.AVATAR)


async def test_upload_cannot_be_attached_for_another_purpose(context, factory, goer):
    key = await factory.store_media(goer, purpose="avatar")

    async with context.open_session() as session:
        with pytest.raises(InvalidInputError):
            await require_own_media(session, goer.id, key, MediaPurpose.STORY)
