async def register_token(client, account, **overrides):
    registration = {"token": "device-token", "platform": "ios"} | overrides
    return await client.put("/push/token", json=registration, headers=account.headers)
