from datetime import datetime, timedelta
from itertools import zip_longest
from random import Random

from alongside.clock import get_current_time
from alongside.models.prayer_event import PrayerEvent
from alongside.models.story import Story
from alongside.models.stretch import Cadence, Stretch
from alongside.models.user import User

HISTORY_DURATION = timedelta(weeks=2)
STRETCH_LENGTH_DAYS = 14
# Days before today on which the stretch's sender prayed. The first is the start date.
STRETCH_PRAYER_AGES_DAYS = (5, 4, 2, 1)


def build_prayer_event(
    story: Story, sender: User, prayed_at: datetime, note: str | None = None
) -> PrayerEvent:
    return PrayerEvent(
        team_id=story.team_id,
        story_id=story.id,
        sender_user_id=sender.id,
        note=note,
        prayed_at=prayed_at,
        local_date=prayed_at.astimezone().date(),
    )


def build_prayer_events(story: Story, senders: list[User], notes: list[str]) -> list[PrayerEvent]:
    """Return a recent prayer from about a third of `senders`, using each of `notes` once."""
    random = Random(story.title)
    now = get_current_time()
    max_age = min(HISTORY_DURATION, now - (story.published_at or now))
    praying_senders = random.sample(senders, len(senders) // 3 + 1)
    return [
        build_prayer_event(story, sender, now - max_age * random.random(), note)
        for sender, note in zip_longest(praying_senders, notes)
    ]


def build_active_stretch(sender: User, stories: list[Story]) -> list[Stretch | PrayerEvent]:
    """Return a stretch in progress for the team of `stories`, and its prayers so far."""
    now = get_current_time().astimezone()
    prayer_times = [now - timedelta(days=age_days) for age_days in STRETCH_PRAYER_AGES_DAYS]
    start_date = prayer_times[0].date()
    stretch = Stretch(
        team_id=stories[0].team_id,
        sender_user_id=sender.id,
        start_date=start_date,
        end_date=start_date + timedelta(days=STRETCH_LENGTH_DAYS - 1),
        cadence=Cadence.DAILY,
        reminder_time="08:00",
        # The app replaces this with the phone's zone.
        timezone="UTC",
    )
    prayer_events = [
        build_prayer_event(story, sender, prayed_at)
        for story, prayed_at in zip(stories, prayer_times, strict=False)
    ]
    return [stretch, *prayer_events]
