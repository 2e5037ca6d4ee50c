import pytest

from alongside.models.media import Media, MediaPurpose, MediaType
from alongside.models.team import MembershipStatus, Team
from alongside.models.user import User


@pytest.fixture(autouse=True)
async def goer_avatar(factory, goer):
    avatar = await factory.insert_row(
        Media(
            uploader_user_id=goer.id,
            purpose=MediaPurpose.AVATAR,
            media_type=MediaType.PHOTO,
            byte_count=1,
        )
    )
    await factory.update_row(User, goer.id, avatar_key=avatar.key)
    return avatar


async def list_teams(client, account):
    return (await client.get("/teams", headers=account.headers)).json()


def get_identifying_fields(team):
    return team["name"], team["goerName"], team["goerAvatarKey"]


async def test_active_sender_sees_the_names_and_avatar(client, sender, goer_avatar):
    [team] = await list_teams(client, sender)

    assert get_identifying_fields(team) == ("Highland Clinic", "Hannah", str(goer_avatar.key))


async def test_team_includes_the_membership_of_the_caller(client, sender):
    [team] = await list_teams(client, sender)

    assert (team["membershipId"], team["role"]) == (str(sender.membership_id), "sender")


async def test_pending_sender_sees_no_avatar(client, factory, team):
    sender = await factory.create_sender(team, MembershipStatus.PENDING)

    [listed_team] = await list_teams(client, sender)

    assert get_identifying_fields(listed_team) == ("Highland Clinic", "Hannah", None)


async def test_archived_team_is_nameless(client, factory, team, sender):
    await factory.update_row(Team, team.id, archived=True)

    [listed_team] = await list_teams(client, sender)

    assert get_identifying_fields(listed_team) == (None, None, None)


async def test_archived_team_stays_listed_after_its_goer_is_purged(client, factory, team, sender):
    await factory.update_row(Team, team.id, archived=True, name=None, goer_user_id=None)

    assert [team["archived"] for team in await list_teams(client, sender)] == [True]


@pytest.mark.parametrize("status", [MembershipStatus.LEFT, MembershipStatus.REMOVED])
async def test_former_sender_has_no_teams(client, factory, team, status):
    sender = await factory.create_sender(team, status)

    assert await list_teams(client, sender) == []
