"""Runs plain SQL, and measures the database work of a request without timing it."""

from contextlib import contextmanager

from sqlalchemy import event, text

from alongside.models.base import Base

DELETE_STATEMENTS = " ".join(
    f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables)
)
SCANNED_ROW_COUNT_QUERY = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = :name"
)


async def execute_statement(context, statement):
    async with context.open_session() as session:
        await session.execute(text(statement))


async def delete_all_rows(context):
    """One round trip. On small tables, DELETE is much faster than TRUNCATE."""
    await execute_statement(context, f"DO $$ BEGIN {DELETE_STATEMENTS} END $$")


@contextmanager
def record_statements(context):
    """Yield a list that collects the `(sql, parameters)` of each statement run inside the block."""
    statements = []

    def record_statement(statement, parameters, **_):
        statements.append((statement, parameters))

    listener = (context.engine.sync_engine, "before_cursor_execute", record_statement)
    event.listen(*listener, named=True)
    try:
        yield statements
    finally:
        event.remove(*listener)


async def count_scanned_rows(context, statement, table_name):
    """Run a recorded SELECT again, and return the most `table_name` rows that it can read.

    After five runs, PostgreSQL may switch a prepared statement to a generic plan, which ignores
    the parameter values, so both kinds of plan are measured.
    """
    counter_query = SCANNED_ROW_COUNT_QUERY.bindparams(name=table_name)
    row_counts = []
    for plan_cache_mode in ("force_custom_plan", "force_generic_plan"):
        async with context.engine.connect() as connection:
            await connection.execute(text(f"SET LOCAL plan_cache_mode = {plan_cache_mode}"))
            initial_row_count = await connection.scalar(counter_query)
            await connection.exec_driver_sql(*statement)
            row_counts.append(await connection.scalar(counter_query) - initial_row_count)
    return max(row_counts)
