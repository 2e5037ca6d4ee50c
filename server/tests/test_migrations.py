from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from alongside.models.base import Base


def compare_schema_with_models(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


async def test_migrations_build_the_schema_that_the_models_declare(context):
    async with context.engine.connect() as connection:
        differences = await connection.run_sync(compare_schema_with_models)

    assert differences == []
