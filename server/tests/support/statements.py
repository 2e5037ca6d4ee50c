"""Measures the database work of a request without timing it."""

from contextlib import contextmanager

from sqlalchemy import event, text

SCANNED_ROW_COUNT_QUERY = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = :name"
)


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
