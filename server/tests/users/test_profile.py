import pytest

from alongside.gateways.live_update_bus import Topic
from alongside.models.team import MembershipStatus


async def patch_profile(client, account, **changes):
    return await client.patch("/me", json=changes, headers=account.headers)


async def get_profile(client, account):
    return (await client.get("/me", headers=account.headers)).json()


async def test_new_account_has_an_empty_profile(client, factory):
    account = await factory.create_account(display_name=None)

    assert await get_profile(client, account) == {
        "id": str(account.id),
        "email": account.email,
        "displayName": None,
        "avatarKey": None,
        "hasMembershipHistory": False,
    }


@pytest.mark.parametrize("status", MembershipStatus)
async def test_any_membership_counts_as_history(client, factory, team, status):
    account = await factory.create_sender(team, status)

    assert (await get_profile(client, account))["hasMembershipHistory"] is True


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [("  Mary Ann ", "Mary Ann"), ("Ru\0th M", "Ruth M"), ("🌄" * 40, "🌄" * 40)],
)
async def test_display_name_is_cleaned_and_stored(client, sender, display_name, expected_name):
    await patch_profile(client, sender, displayName=display_name)

    assert (await get_profile(client, sender))["displayName"] == expected_name


@pytest.mark.parametrize("display_name", ["", "   ", "R" * 41])
async def test_blank_or_long_display_name_is_refused(client, sender, display_name):
    response = await patch_profile(client, sender, displayName=display_name)

    assert response.json()["code"] == "invalid_request"


async def test_omitted_avatar_keeps_its_value(client, sender, factory):
    avatar_key = str(await factory.store_media(sender, purpose="avatar"))
    await patch_profile(client, sender, avatarKey=avatar_key)

    response = await patch_profile(client, sender, displayName="Mary")

    assert response.json()["avatarKey"] == avatar_key


async def test_omitted_display_name_keeps_its_value(client, sender):
    response = await patch_profile(client, sender, avatarKey=None)

    assert response.json()["displayName"] == "Ruth"


async def test_null_removes_the_avatar(client, sender, factory):
    avatar_key = str(await factory.store_media(sender, purpose="avatar"))
    await patch_profile(client, sender, avatarKey=avatar_key)

    response = await patch_profile(client, sender, avatarKey=None)

    assert response.json()["avatarKey"] is None


async def test_another_users_upload_cannot_be_the_avatar(client, goer, sender, factory):
    avatar_key = str(await factory.store_media(goer, purpose="avatar"))

    response = await patch_profile(client, sender, avatarKey=avatar_key)

    assert response.json()["code"] == "media_not_found"


@pytest.mark.usefixtures("team")
async def test_story_photo_cannot_be_the_avatar(client, goer, factory):
    avatar_key = str(await factory.store_media(goer, purpose="story"))

    response = await patch_profile(client, goer, avatarKey=avatar_key)

    assert response.json()["code"] == "media_not_found"


async def test_goers_change_signals_the_senders(client, goer, sender, live_update_bus):
    await patch_profile(client, goer, displayName="H.")

    assert live_update_bus.get_topics(sender.id) == {Topic.TEAMS}


async def test_senders_change_signals_the_goer(client, goer, sender, live_update_bus):
    await patch_profile(client, sender, displayName="R.")

    assert live_update_bus.get_topics(goer.id) == {Topic.MEMBERSHIPS, Topic.ACTIVITY}
