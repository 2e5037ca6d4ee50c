from datetime import datetime

import pytest

from alongside.clock import get_current_time
from alongside.models.team import MembershipStatus


@pytest.fixture
def list_members(client, goer, team):
    async def list_members(**params):
        path = f"/teams/{team.id}/members"
        return (await client.get(path, params=params, headers=goer.headers)).json()

    return list_members


def get_names(page):
    return [member["displayName"] for member in page["items"]]


@pytest.mark.parametrize("listed_status", ["active", "pending", "removed"])
async def test_list_holds_the_senders_with_the_requested_status(
    list_members, factory, team, listed_status
):
    for status in MembershipStatus:
        await factory.create_sender(team, status, display_name=status.value)

    assert get_names(await list_members(status=listed_status)) == [listed_status]


async def test_list_excludes_senders_of_another_team(list_members, factory):
    await factory.create_sender(await factory.create_team(await factory.create_account()))

    assert get_names(await list_members()) == []


async def test_list_excludes_deleted_accounts(list_members, factory, team):
    await factory.create_sender(team, "removed", deletion_requested_at=get_current_time())

    assert get_names(await list_members(status="removed")) == []


async def test_pages_run_from_newest_to_oldest(list_members, factory, team):
    for name in ["First", "Second", "Third"]:
        await factory.create_sender(team, display_name=name)

    first_page = await list_members(limit=2)
    last_page = await list_members(limit=2, cursor=first_page["nextCursor"])

    assert get_names(first_page) + get_names(last_page) == ["Third", "Second", "First"]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("search", "name"),
    [
        ("mary", "Mary Ann"),
        ("  ANN   ma ", "Mary Ann"),
        ("an\0n", "Mary Ann"),
        ("éLO", "Élodie"),
        ("%", "100% Tom"),
        ("_", "tom_b"),
        ("\\", "Tom\\Sue"),
        ("/", "Tom/Sue"),
    ],
)
async def test_search_matches_literal_words_in_any_case(list_members, factory, team, search, name):
    await factory.create_sender(team, display_name="Ruth")
    await factory.create_sender(team, display_name=name)

    assert get_names(await list_members(search=search)) == [name]


@pytest.mark.parametrize(
    ("search", "name"),
    [
        ("jose", "José"),
        ("JOSÉ", "Jose"),
        ("josé", "Jose\N{COMBINING ACUTE ACCENT}"),
        ("nguyen duc", "Nguyễn Đức"),
        ("soren", "Søren"),
        ("Łuk", "Lukasz"),
        ("o\N{RIGHT SINGLE QUOTATION MARK}con", "O'Connell"),
        ("민준", "김민준"),
    ],
)
async def test_search_ignores_diacritics(list_members, factory, team, search, name):
    await factory.create_sender(team, display_name="Joshua")
    await factory.create_sender(team, display_name=name)

    assert get_names(await list_members(search=search)) == [name]


@pytest.mark.parametrize(
    "params",
    [{"status": "left"}, {"limit": 0}, {"limit": 2001}, {"cursor": "x"}, {"search": "a" * 201}],
)
async def test_invalid_filter_is_refused(list_members, params):
    assert (await list_members(**params))["code"] == "invalid_request"


@pytest.mark.parametrize("status", MembershipStatus)
async def test_goer_reads_a_member_in_any_status(client, factory, goer, team, status):
    joined_at = "2027-01-02T03:04:05Z"
    membership = await factory.create_membership(
        team,
        await factory.create_account(display_name="Ruth"),
        status=status,
        joined_at=datetime.fromisoformat(joined_at),
    )

    response = await client.get(f"/memberships/{membership.id}", headers=goer.headers)

    assert response.json() == {
        "membershipId": str(membership.id),
        "displayName": "Ruth",
        "avatarKey": None,
        "status": status,
        "joinedAt": joined_at,
    }


async def test_member_with_a_deleted_account_is_not_found(client, factory, goer, team):
    sender = await factory.create_sender(team, "left", deletion_requested_at=get_current_time())

    response = await client.get(f"/memberships/{sender.membership_id}", headers=goer.headers)

    assert response.status_code == 404
