"""One failure in the hourly cleanup must not leave other deleted data in place."""

from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import uuid4

from alongside.clock import get_current_time
from alongside.jobs.service import run_cleanup
from alongside.models.user import User, UserSession
from tests.support.statements import execute_statement


@asynccontextmanager
async def prevent_deletion(context, model, row_id):
    """Reference the row from a new table, so that deleting it violates a foreign key."""
    table_name = model.__tablename__
    await execute_statement(context, f"CREATE TABLE dependents (id uuid REFERENCES {table_name})")
    try:
        await execute_statement(context, f"INSERT INTO dependents VALUES ('{row_id}')")
        yield
    finally:
        await execute_statement(context, "DROP TABLE dependents")


async def test_failing_step_does_not_block_the_purge(context, factory, goer):
    [user_session] = await factory.list_rows(UserSession)
    await factory.update_row(UserSession, user_session.id, expires_at=get_current_time())
    await factory.create_account(deletion_requested_at=get_current_time())

    async with prevent_deletion(context, UserSession, user_session.id):
        await run_cleanup(context)

    assert [user.id for user in await factory.list_rows(User)] == [goer.id]


async def test_failing_purge_does_not_block_that_of_another_account(context, factory):
    failing_account = await factory.create_account(deletion_requested_at=get_current_time())
    await factory.create_account(deletion_requested_at=get_current_time())

    async with prevent_deletion(context, User, failing_account.id):
        await run_cleanup(context)

    assert [user.id for user in await factory.list_rows(User)] == [failing_account.id]


async def test_failing_file_deletion_does_not_block_the_others(
    context, factory, goer, frozen_clock
):
    media_directory = context.settings.media_directory
    # `rmtree` raises for a path that is not a directory.
    failing_path = media_directory / str(uuid4())
    failing_path.touch()
    for _ in range(5):
        await factory.store_media(goer)
    frozen_clock.shift(timedelta(days=2))

    await run_cleanup(context)

    assert list(media_directory.iterdir()) == [failing_path]
