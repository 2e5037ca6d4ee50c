import pytest


@pytest.fixture
async def invitee(factory):
    """A signed-in account with no membership."""
    return await factory.create_account()
