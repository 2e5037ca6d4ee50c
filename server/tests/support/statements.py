"""Measures the database work of a request without timing it."""

from contextlib import contextmanager

from sqlalchemy import event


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
    """Run a recorded SELECT again, and return the number of `table_name` rows that it reads."""
    sql, parameters = statement
    async with context.engine.connect() as connection:
        result = await connection.exec_driver_sql(
            f"EXPLAIN (ANALYZE, FORMAT JSON) {sql}", parameters
        )
    [explanation] = result.scalar_one()
    return sum(
        (node["Actual Rows"] + node.get("Rows Removed by Filter", 0)) * node["Actual Loops"]
        for node in iterate_plan_nodes(explanation["Plan"])
        if node.get("Relation Name") == table_name
    )


def iterate_plan_nodes(node):
    yield node
    for child_node in node.get("Plans", []):
        yield from iterate_plan_nodes(child_node)
