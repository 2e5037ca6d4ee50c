from datetime import timedelta
from itertools import combinations
from uuid import uuid4

import pytest
from sqlalchemy import Integer, func, insert, literal, select

from alongside.clock import get_current_time
from alongside.models.prayer_event import PrayerEvent
from alongside.models.team import Team
from alongside.pagination import encode_cursor
from tests.support.statements import count_scanned_rows, execute_statement, record_statements

MAX_STATEMENT_COUNT = 3
ACTIVITY_PARAMETER_SETS = [
    names
    for size in range(4)
    for names in combinations(["cursor", "storyId", "membershipId"], size)
]


def build_activity_query(parameter_names, story, sender):
    values = {
        "cursor": encode_cursor((get_current_time() - timedelta(days=30), uuid4())),
        "storyId": story.id,
        "membershipId": sender.membership_id,
    }
    return {name: values[name] for name in parameter_names}


async def insert_events(context, story, sender, count):
    """Insert `count` events, spread evenly over the last 100 days."""
    index = func.generate_series(1, count, type_=Integer).column_valued()
    columns = {
        "id": func.gen_random_uuid(),
        "team_id": literal(story.team_id),
        "story_id": literal(story.id),
        "sender_user_id": literal(sender.id),
        "prayed_at": func.now() - index * literal(timedelta(days=100) / count),
        "local_date": func.current_date(),
    }
    async with context.open_session() as session:
        await session.execute(insert(PrayerEvent).from_select(columns, select(*columns.values())))


@pytest.fixture(scope="module", autouse=True)
async def truncate_events_on_exit(app):
    """DELETE would leave 100,000 dead rows, which every later test would scan."""
    yield
    await execute_statement(app.state.context, "TRUNCATE prayer_events")


@pytest.mark.parametrize("is_retry", [False, True])
async def test_event_takes_at_most_three_statements(post_event, context, is_retry):
    event_id = str(uuid4())
    if is_retry:
        await post_event(id=event_id)

    with record_statements(context) as statements:
        (await post_event(id=event_id)).raise_for_status()

    assert len(statements) <= MAX_STATEMENT_COUNT


@pytest.mark.parametrize("parameter_names", ACTIVITY_PARAMETER_SETS, ids=str)
async def test_activity_takes_at_most_three_statements(
    list_activity_items, context, story, sender, parameter_names
):
    await insert_events(context, story, sender, 100)

    with record_statements(context) as statements:
        await list_activity_items(**build_activity_query(parameter_names, story, sender))

    assert len(statements) <= MAX_STATEMENT_COUNT


async def test_activity_page_reads_under_1000_of_100000_events(
    list_activity_items, context, factory, team, story, sender
):
    # One test covers every query, because inserting the events takes seconds.
    sparse_story = await factory.create_story(team)
    sparse_sender = await factory.create_sender(team)
    await insert_events(context, sparse_story, sparse_sender, 100)
    await insert_events(context, story, sender, 99_900)
    # A generic plan assumes the average team, so the table needs small teams too.
    for _ in range(100):
        small_team = await factory.insert_row(Team())
        await insert_events(context, await factory.create_story(small_team), sender, 20)
    await execute_statement(context, "ANALYZE")
    queries = [
        build_activity_query(parameter_names, *filter_values)
        for parameter_names in ACTIVITY_PARAMETER_SETS
        for filter_values in [(story, sender), (sparse_story, sparse_sender)]
    ]

    scanned_row_counts = []
    for query in queries:
        with record_statements(context) as statements:
            await list_activity_items(**query)
        row_count = await count_scanned_rows(context, statements[-1], PrayerEvent.__tablename__)
        scanned_row_counts.append(row_count)

    assert 50 <= min(scanned_row_counts) <= max(scanned_row_counts) < 1000
