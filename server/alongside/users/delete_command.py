"""For a deletion request sent to support: `python -m alongside.users.delete_command EMAIL`."""

import argparse
import asyncio

from sqlalchemy import select

from alongside.context import open_task_context
from alongside.gateways.factory import create_gateways
from alongside.models.user import User
from alongside.settings import Settings, load_settings
from alongside.users.deletion import deactivate_account


async def delete_account_by_email(settings: Settings, email: str) -> bool:
    """Return whether `email` had an account."""
    async with (
        open_task_context(settings, create_gateways(settings)) as context,
        context.open_transaction() as session,
    ):
        user_id = await session.scalar(select(User.id).where(User.email == email.strip().lower()))
        if user_id is not None:
            await deactivate_account(session, settings, user_id)
    return user_id is not None


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description="Delete an account, as DELETE /me does.")
    parser.add_argument("email")
    arguments = parser.parse_args()
    if not asyncio.run(delete_account_by_email(load_settings(), arguments.email)):
        raise SystemExit(f"No account has email={arguments.email}")
    print("The account is deleted. The hourly cleanup will purge it.")
