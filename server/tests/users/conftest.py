import pytest


@pytest.fixture
async def stretch(factory, team, sender):
    return await factory.create_stretch(team, sender, timezone="Asia/Kathmandu")


@pytest.fixture
async def apple_sender(provider_sign_in, sender):
    """`sender`, linked to an Apple identity whose refresh token is `refresh-code-1`."""
    claims = {"sub": "apple-subject-1", "email": sender.email}
    await provider_sign_in.post_credential("apple", claims, authorizationCode="code-1")
    return sender
