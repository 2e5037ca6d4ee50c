from alongside.models.team import InviteCode, Membership

UNKNOWN_CODE = "AAAAAAAA"


async def preview_code(client, account, code):
    return await client.post("/codes/preview", json={"code": code}, headers=account.headers)


async def get_preview_token(client, account, code):
    return (await preview_code(client, account, code)).json()["previewToken"]


async def redeem_code(client, account, code, **fields):
    body = {"code": code, **fields}
    return await client.post("/codes/redeem", json=body, headers=account.headers)


async def submit_unknown_codes(client, account, attempt_count):
    for _ in range(attempt_count):
        await preview_code(client, account, UNKNOWN_CODE)


async def regenerate_invite(client, goer, team):
    return await client.post(f"/teams/{team.id}/invite/regenerate", headers=goer.headers)


async def get_use_count(factory, code):
    [invite_code] = await factory.list_rows(InviteCode, code=code)
    return invite_code.uses


async def list_membership_statuses(factory, account):
    return [row.status for row in await factory.list_rows(Membership, user_id=account.id)]
